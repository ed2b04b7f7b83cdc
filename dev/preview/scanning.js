import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import { Asset } from 'expo-asset';

import { createImageProcessor } from '../../app/scanning/imageProcessor';
import { createTextRecognizer } from '../../app/scanning/ocr/textRecognizer';
import { MODEL_ASSETS } from '../../app/services/modelAssets';
import { createSkiaImageManipulator } from '../skiaImageManipulator';

const loadScript = (url) =>
  new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = url;
    script.onload = resolve;
    script.onerror = () => reject(new Error(`Cannot load ${url}`));
    document.head.append(script);
  });

let skiaPromise;

const loadSkia = () => {
  skiaPromise ??= loadScript('/canvaskit.js')
    .then(() => window.CanvasKitInit())
    .then(JsiSkApi);
  return skiaPromise;
};

const loadRuntime = async () => {
  await loadScript('/ort.wasm.min.js');
  // Inference runs in a worker, as it runs off the JavaScript thread on a phone.
  window.ort.env.wasm.proxy = true;
  return window.ort;
};

const loadModel = async (modelName) =>
  new URL(Asset.fromModule(MODEL_ASSETS[modelName]).uri, window.location.href).href;

/** The real scan pipeline on WebAssembly, which loads on first use. */
export const createPreviewScanning = ({ files, createUuid }) => ({
  imageManipulator: createSkiaImageManipulator({ loadSkia, files, createUuid }),
  imageProcessor: {
    decodeImage: async (bytes) =>
      createImageProcessor({ skia: await loadSkia() }).decodeImage(bytes),
  },
  textRecognizer: createTextRecognizer({ loadRuntime, loadModel }),
});
