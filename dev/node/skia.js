import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

let skiaPromise;

/** Resolves to React Native Skia's API over CanvasKit. */
export const loadSkia = () => {
  skiaPromise ??= initializeCanvasKit().then(JsiSkApi);
  return skiaPromise;
};
