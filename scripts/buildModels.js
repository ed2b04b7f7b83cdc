import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildDetectionModel } from './models/detectionModel';
import { buildCjkModel, buildRecognitionModel, buildScriptModel } from './models/recognitionModels';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/generated');

const BUILDERS = {
  detection: buildDetectionModel,
  recognition: buildRecognitionModel,
  scripts: buildScriptModel,
  cjk: buildCjkModel,
};

async function buildModels() {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [modelName, buildModel] of Object.entries(BUILDERS)) {
    await writeFile(path.join(OUTPUT_DIRECTORY, `${modelName}.onnx`), await buildModel());
  }
}

buildModels().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
