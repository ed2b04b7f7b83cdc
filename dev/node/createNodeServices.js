import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { createImageProcessor } from '../../app/scanning/imageProcessor';
import { createTextRecognizer } from '../../app/scanning/ocr/textRecognizer';
import { createSkiaImageManipulator } from '../skiaImageManipulator';
import { createNodeFiles } from './nodeFiles';
import { loadSkia } from './skia';

const MODEL_DIRECTORY = path.resolve(__dirname, '../../assets/generated');

/** The services of the scan pipeline under Node. `dispose` removes their temporary directory. */
export const createNodeServices = async () => {
  const rootDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'deckle-'));
  const files = createNodeFiles(rootDirectory);
  const threadCount = process.env.OCR_THREAD_COUNT;

  return {
    files,
    imageManipulator: createSkiaImageManipulator({ loadSkia, files, createUuid: randomUUID }),
    imageProcessor: createImageProcessor({ skia: await loadSkia() }),
    textRecognizer: createTextRecognizer({
      loadRuntime: async () => require('onnxruntime-node'),
      loadModel: async (modelName) => path.join(MODEL_DIRECTORY, `${modelName}.onnx`),
      sessionOptions: threadCount ? { intraOpNumThreads: Number(threadCount) } : {},
    }),
    device: { createUuid: () => randomUUID(), getRegionCode: () => null },
    dispose: () => files.remove(rootDirectory),
  };
};
