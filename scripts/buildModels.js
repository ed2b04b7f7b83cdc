import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildDetectionModel } from './models/detectionModel';
import { buildRecognitionModel } from './models/recognitionModel';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/generated');

async function buildModels() {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(path.join(OUTPUT_DIRECTORY, 'detection.onnx'), await buildDetectionModel());
  await writeFile(path.join(OUTPUT_DIRECTORY, 'recognition.onnx'), await buildRecognitionModel());
}

buildModels().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
