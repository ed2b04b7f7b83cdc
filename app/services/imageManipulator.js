import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { moveToTemporaryDirectory } from './temporaryFiles';

const DEFAULT_QUALITY = 0.9;
const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** Calls `operation` with a native object, then frees its memory. */
const withNativeObject = async (nativeObject, operation) => {
  try {
    return await operation(nativeObject);
  } finally {
    nativeObject.release();
  }
};

const saveImage = (source, { format = 'jpeg', rotation = 0, quality = DEFAULT_QUALITY }) =>
  withNativeObject(ImageManipulator.manipulate(source), async (context) => {
    if (rotation !== 0) context.rotate(rotation);
    return withNativeObject(await context.renderAsync(), (image) =>
      image.saveAsync({ format: SAVE_FORMATS[format], compress: quality }),
    );
  });

export const imageManipulator = {
  /**
   * expo-image downsamples to `maxSide` while it decodes. Given a URI, the manipulator would decode
   * the full size first: 800 MB for 200 megapixels.
   */
  transformImage: async (sourceUri, { maxSide, ...options }) => {
    const source = await Image.loadAsync(sourceUri, { maxWidth: maxSide, maxHeight: maxSide });
    try {
      const { uri, width, height } = await withNativeObject(source, () =>
        saveImage(source, options),
      );
      return { uri: await moveToTemporaryDirectory(uri), width, height };
    } finally {
      // `loadAsync` always caches on disk, where the photo would outlive its contact.
      await Image.clearDiskCache();
    }
  },
};
