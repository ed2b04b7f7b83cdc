import { createDamagedError } from '../backup/errors';
import { PHOTO_FORMAT } from '../scanning/importPhoto';
import { inspectJpeg } from '../scanning/inspectJpeg';

// Decodes to 64 MB. Deckle's own images and 12-megapixel photos are smaller, and stay unchanged.
const MAX_PIXEL_COUNT = 16_000_000;
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

/** Returns the number of pixels that the header of a JPEG or PNG file declares, or 0. */
function countPixels(bytes, extension) {
  if (extension === 'jpg') {
    const jpeg = inspectJpeg(bytes);
    return jpeg ? jpeg.width * jpeg.height : 0;
  }
  if (bytes.length < PNG_HEIGHT_OFFSET + 4) return 0;
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  return view.getUint32(PNG_WIDTH_OFFSET) * view.getUint32(PNG_HEIGHT_OFFSET);
}

function throwOversizedImage() {
  throw createDamagedError('It holds a very large image that couldn’t be opened.');
}

/**
 * Stores an EmbeddedImage at a path from `createPath(extension)` and returns that path. An image
 * above MAX_PIXEL_COUNT is downscaled, so that no screen or PDF decodes it at full size.
 */
export async function saveRestoredImage({ files, imageManipulator }, image, createPath) {
  const path = createPath(image.extension);
  const uri = files.getDocumentUri(path);
  await files.writeBase64(uri, image.base64);
  if (countPixels(await files.readBytes(uri), image.extension) <= MAX_PIXEL_COUNT) return path;

  const scaled = await imageManipulator
    .transformImage(uri, PHOTO_FORMAT)
    .catch(throwOversizedImage);
  const scaledPath = createPath('jpg');
  await files.move(scaled.uri, files.getDocumentUri(scaledPath));
  await files.remove(uri);
  return scaledPath;
}
