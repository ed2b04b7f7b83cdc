import fs from 'node:fs/promises';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, 'public');

// The preview loads these with script tags, because Metro rejects their dynamic imports.
const RUNTIME_PATHS = [
  'canvaskit-wasm/bin/full/canvaskit.js',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'onnxruntime-web/dist/ort.wasm.min.js',
  'onnxruntime-web/dist/ort-wasm-simd-threaded.mjs',
  'onnxruntime-web/dist/ort-wasm-simd-threaded.wasm',
];

const copyPreviewRuntime = async () => {
  await fs.mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const runtimePath of RUNTIME_PATHS) {
    await fs.copyFile(
      path.join(__dirname, '../node_modules', runtimePath),
      path.join(OUTPUT_DIRECTORY, path.basename(runtimePath)),
    );
  }
};

copyPreviewRuntime();
