import {
  expandBox,
  fitSize,
  getBoundingBox,
  getBoxCorners,
  intersectBoxes,
  roundBox,
} from './geometry';
import { PHOTO_FORMAT, writeTemporaryJpeg } from './importPhoto';
import { isBlurred } from './sharpness';

/** All of a 12-megapixel photo. Eight cards in it have about 1,000 pixels each. */
const DETAIL_FORMAT = { maxSide: 4096, quality: 0.95 };
/** Around a card, as a fraction of its longer side, so that its corners can be adjusted later. */
const MARGIN = 0.12;

/**
 * @typedef {object} Cutout One card of a photo with several, as a photo of its own.
 * @property {string} imageUri A temporary JPEG within PHOTO_FORMAT.
 * @property {number[][]} corners In pixels of that file.
 * @property {import('./scanDraft').Photo['defect']} defect
 */

/** Resolves to the photo's source at up to DETAIL_FORMAT, decoded. The caller disposes of it. */
async function decodeDetail({ files, imageManipulator, imageProcessor }, photo) {
  const decodeFile = async (uri, options) =>
    imageProcessor.decodeImage(await files.readBytes(uri), options);
  const wasDownscaled = Math.max(photo.width, photo.height) >= PHOTO_FORMAT.maxSide - 1;
  if (!wasDownscaled) return decodeFile(photo.imageUri);
  const options = { ...DETAIL_FORMAT, rotation: photo.rotation };
  const { uri } = await imageManipulator.transformImage(photo.sourceUri, options);
  try {
    return await decodeFile(uri, { isLarge: true });
  } finally {
    await files.remove(uri);
  }
}

function cutOutCard(image, corners) {
  const cardBox = getBoundingBox(corners);
  const frame = { x: 0, y: 0, width: image.width, height: image.height };
  const box = roundBox(
    intersectBoxes(expandBox(cardBox, MARGIN * Math.max(cardBox.width, cardBox.height)), frame),
  );
  const size = fitSize(box, PHOTO_FORMAT.maxSide);
  const scale = size.width / box.width;
  return {
    bytes: image.encodeJpeg({ corners: getBoxCorners(box), ...size }, 100 * PHOTO_FORMAT.quality),
    corners: corners.map(([x, y]) => [(x - box.x) * scale, (y - box.y) * scale]),
  };
}

/**
 * Cuts each of the `groupOutlines` of `photo` out of its source, which has more pixels than the
 * imported copy. Calls `registerFile(uri)` for each file that it writes.
 * @param {import('./scanDraft').Photo} photo
 * @returns {Promise<Cutout[]>}
 */
export async function cutOutCards(services, photo, registerFile) {
  const image = await decodeDetail(services, photo);
  try {
    const cutouts = [];
    for (const outline of photo.groupOutlines) {
      const detailCorners = outline.map(([x, y]) => [
        (x * image.width) / photo.width,
        (y * image.height) / photo.height,
      ]);
      const { bytes, corners } = cutOutCard(image, detailCorners);
      const imageUri = await writeTemporaryJpeg(services, bytes);
      registerFile(imageUri);
      const blurDefect = isBlurred(image, detailCorners) ? 'blurred' : null;
      cutouts.push({
        imageUri,
        corners,
        defect: photo.defect === 'truncated' ? photo.defect : blurDefect,
      });
    }
    return cutouts;
  } finally {
    image.dispose();
  }
}
