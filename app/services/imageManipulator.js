import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { fitSize } from '../scanning/geometry';
import { moveToTemporaryDirectory } from './temporaryFiles';

const DEFAULT_QUALITY = 0.9;

/** Calls `operation` with the rendered image, then frees its native bitmap. */
const withRenderedImage = async (context, operation) => {
  const image = await context.renderAsync();
  try {
    return await operation(image);
  } finally {
    image.release();
  }
};

export const imageManipulator = {
  transformImage: async (sourceUri, options = {}) => {
    const { rotation = 0, maxSide = Infinity, quality = DEFAULT_QUALITY } = options;
    const context = ImageManipulator.manipulate(sourceUri);
    try {
      const size = await withRenderedImage(context, ({ width, height }) => ({ width, height }));
      if (Math.max(size.width, size.height) > maxSide) context.resize(fitSize(size, maxSide));
      if (rotation !== 0) context.rotate(rotation);
      const { uri, width, height } = await withRenderedImage(context, (image) =>
        image.saveAsync({ format: SaveFormat.JPEG, compress: quality }),
      );
      return { uri: await moveToTemporaryDirectory(uri), width, height };
    } finally {
      context.release();
    }
  },
};
