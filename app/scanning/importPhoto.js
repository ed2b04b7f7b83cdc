import { TEMPORARY_DIRECTORY } from '../utils/cacheDirectories';
import { inspectJpeg } from './inspectJpeg';
import { UnreadableImageError } from './UnreadableImageError';

/** A square photo of `maxSide` and its mipmaps just fit in Skia's 32 MiB cache of decoded images. */
export const PHOTO_FORMAT = { maxSide: 2400, quality: 0.92 };
const MAX_COPIED_FILE_BYTES = 2_000_000;

export async function writeTemporaryJpeg({ files, device }, bytes) {
  const uri = files.getCacheUri(`${TEMPORARY_DIRECTORY}/${device.createUuid()}.jpg`);
  await files.writeBytes(uri, bytes);
  return uri;
}

function throwUnreadableImageError(cause) {
  throw new UnreadableImageError({ cause });
}

/**
 * Resolves to { uri, isTruncated }, where `uri` is a temporary JPEG within PHOTO_FORMAT. A small
 * JPEG is copied, which skips a lossy re-encoding.
 */
export async function importPhoto(services, sourceUri) {
  const bytes = await services.files.readBytes(sourceUri).catch(throwUnreadableImageError);
  const jpeg = inspectJpeg(bytes);
  const isTruncated = jpeg?.isTruncated ?? false;
  const isSmallJpeg =
    jpeg !== null &&
    bytes.length <= MAX_COPIED_FILE_BYTES &&
    Math.max(jpeg.width, jpeg.height) <= PHOTO_FORMAT.maxSide;
  if (isSmallJpeg) return { uri: await writeTemporaryJpeg(services, bytes), isTruncated };

  const { uri } = await services.imageManipulator
    .transformImage(sourceUri, PHOTO_FORMAT)
    .catch(throwUnreadableImageError);
  return { uri, isTruncated };
}
