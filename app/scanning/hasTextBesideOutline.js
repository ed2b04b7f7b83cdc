import { fitsInCard } from './edges/isSafeCrop';
import {
  containsPoint,
  createProjection,
  expandBox,
  getAngle,
  getBoxCorners,
  getCenter,
  getSize,
  transformPoints,
} from './geometry';
import { createImageView } from './imageView';
import { getAspectRatio } from './ocr/lineMetrics';

/** The searched margin, as a fraction of the outline's longer side. */
const MARGIN = 0.5;
/** Keys and textures give shorter lines. */
const MIN_LINE_ASPECT_RATIO = 3;
/** Print is this parallel to a panel of its card. A page under a card rarely is. */
const MAX_PARALLEL_SINE = 0.03;

function isParallelLine(box) {
  const angle = getAngle(box);
  const axisSine = Math.min(Math.abs(Math.sin(angle)), Math.abs(Math.cos(angle)));
  return getAspectRatio(box) >= MIN_LINE_ASPECT_RATIO && axisSine <= MAX_PARALLEL_SINE;
}

/**
 * Resolves to true if a line of text lies beside the outline of `photo` and parallel to it, as when
 * the outline follows a colored panel of the card. The detector runs only for a single small outline
 * on a background that is not known to be plain.
 * @param {import('./scanDraft').Photo} photo
 */
export async function hasTextBesideOutline(textRecognizer, photo) {
  const { image, corners, leavesOutDetail, groupOutlines } = photo;
  const size = getSize(corners);
  if (leavesOutDetail === false || groupOutlines.length > 0 || !fitsInCard(size, image))
    return false;
  const margin = MARGIN * Math.max(size.width, size.height);
  const box = expandBox({ x: 0, y: 0, ...size }, margin);
  const viewCorners = transformPoints(createProjection(size, corners), getBoxCorners(box));
  const view = createImageView(image, { ...box, corners: viewCorners });
  const outline = getBoxCorners({ x: margin, y: margin, ...size });
  try {
    const boxes = await textRecognizer.detect(view, { isSinglePass: true });
    return boxes.some((line) => isParallelLine(line) && !containsPoint(outline, getCenter(line)));
  } catch {
    // Reading the card reports the recognizer's error.
    return false;
  }
}
