import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { createImageProcessor } from '../../app/scanning/imageProcessor';
import { createTextRecognizer } from '../../app/scanning/ocr/textRecognizer';
import { createSkiaImageManipulator } from '../skiaImageManipulator';
import { createNodeFiles } from './nodeFiles';
import { loadSkia } from './skia';
import { createWorkerRuntime } from './workerRuntime';

const MODEL_DIRECTORY = path.resolve(__dirname, '../../assets/generated');
const DEFAULT_THREAD_COUNT = 2;

const getModelPath = (modelName) => path.join(MODEL_DIRECTORY, `${modelName}.onnx`);

export const getThreadCount = () => Number(process.env.OCR_THREAD_COUNT || DEFAULT_THREAD_COUNT);

/** The services of the scan pipeline under Node. `dispose` removes their threads and files. */
export const createNodeServices = async () => {
  const rootDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'deckle-'));
  const files = createNodeFiles(rootDirectory);
  const runtime = createWorkerRuntime(getThreadCount(), getModelPath('detection'));

  return {
    files,
    imageManipulator: createSkiaImageManipulator({ loadSkia, files, createUuid: randomUUID }),
    imageProcessor: createImageProcessor({ skia: await loadSkia() }),
    textRecognizer: createTextRecognizer({
      loadRuntime: async () => runtime,
      loadModel: async (modelName) => getModelPath(modelName),
    }),
    device: { createUuid: () => randomUUID(), getRegionCode: () => null },
    dispose: () => Promise.all([runtime.dispose(), files.remove(rootDirectory)]),
  };
};
