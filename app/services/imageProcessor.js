import { createImageProcessor } from '../scanning/imageProcessor';

// Importing Skia also starts its React renderer, so the import waits for the first scan.
const loadSkia = () => require('@shopify/react-native-skia').Skia;

export const imageProcessor = {
  decodeImage: (bytes) => createImageProcessor({ skia: loadSkia() }).decodeImage(bytes),
};
