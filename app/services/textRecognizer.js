import { Asset } from 'expo-asset';
import pLimit from 'p-limit';
import { NativeModules } from 'react-native';

import { createTextRecognizer } from '../scanning/ocr/textRecognizer';
import { toFilePath } from './fileUris';
import { MODEL_ASSETS } from './modelAssets';

// The library starts a thread for each run. A second run covers the first one's serial operators
// and its round trip through JavaScript; more would only take memory.
const MAX_CONCURRENT_RUN_COUNT = 2;

/**
 * The library throws on import when its native part fails to install, and Metro reports an error
 * in a lazy `require` as fatal. Installing it first turns that failure into a rejection.
 */
export const loadRuntime = async () => {
  if (!globalThis.OrtApi && !NativeModules.Onnxruntime?.install()) {
    throw new Error('The ONNX Runtime native module failed to install');
  }
  return require('onnxruntime-react-native');
};

/** In a release build, `downloadAsync` only copies the model out of the app package. */
export const loadModel = async (modelName) => {
  const { localUri } = await Asset.fromModule(MODEL_ASSETS[modelName]).downloadAsync();
  return toFilePath(localUri);
};

const { load, detect, recognize } = createTextRecognizer({
  loadRuntime,
  loadModel,
  scheduleRun: pLimit(MAX_CONCURRENT_RUN_COUNT),
});

export const textRecognizer = { load, detect, recognize };
