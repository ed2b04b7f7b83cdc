import { TEMPORARY_DIRECTORY } from '../utils/cacheDirectories';
import { UnreadableImageError } from './UnreadableImageError';

// A square photo of this size and its mipmaps just fit in Skia's 32 MiB cache of decoded images.
const PHOTO_MAX_SIDE_PX = 2400;
const PHOTO_QUALITY = 0.92;
const MAX_COPIED_FILE_BYTES = 2_000_000;

const isJpeg = (bytes) => bytes[0] === 0xff && bytes[1] === 0xd8;

/**
 * The file operations of a scan. `importPhoto` resolves to {uri, image}: a temporary JPEG of at
 * most PHOTO_MAX_SIDE_PX, and its decoded image, which the caller disposes of.
 */
export function createPhotoFiles({ files, imageManipulator, imageProcessor, device }) {
  async function writeTemporaryJpeg(bytes) {
    const uri = files.getCacheUri(`${TEMPORARY_DIRECTORY}/${device.createUuid()}.jpg`);
    await files.writeBytes(uri, bytes);
    return uri;
  }

  const decodeFile = async (uri) => imageProcessor.decodeImage(await files.readBytes(uri));

  /** Skips the lossy re-encoding of a small JPEG. Resolves to null for other files. */
  async function copySmallJpeg(sourceUri) {
    const byteCount = await files.getSize(sourceUri);
    if (byteCount === null || byteCount > MAX_COPIED_FILE_BYTES) return null;
    const bytes = await files.readBytes(sourceUri);
    if (!isJpeg(bytes)) return null;
    const image = await imageProcessor.decodeImage(bytes);
    let uri = null;
    try {
      const isSmall = Math.max(image.width, image.height) <= PHOTO_MAX_SIDE_PX;
      if (isSmall) uri = await writeTemporaryJpeg(bytes);
    } finally {
      if (!uri) image.dispose();
    }
    return uri && { uri, image };
  }

  async function convertToJpeg(sourceUri) {
    const { uri } = await imageManipulator
      .transformImage(sourceUri, { maxSide: PHOTO_MAX_SIDE_PX, quality: PHOTO_QUALITY })
      .catch((cause) => {
        throw new UnreadableImageError({ cause });
      });
    return { uri, image: await decodeFile(uri) };
  }

  return {
    writeTemporaryJpeg,
    decodeFile,
    importPhoto: async (sourceUri) =>
      (await copySmallJpeg(sourceUri)) ?? (await convertToJpeg(sourceUri)),
    rotateFile: (uri) =>
      imageManipulator.transformImage(uri, { rotation: 90, quality: PHOTO_QUALITY }),
  };
}
