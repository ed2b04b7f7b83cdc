import { containsPoint, getCenter } from './geometry';
import { getAspectRatio } from './ocr/lineMetrics';

/** Keys and textures give shorter or fewer lines. */
const MIN_LINE_ASPECT_RATIO = 4;
const MIN_LINE_COUNT = 3;

/**
 * Resolves to true if `photo` may have lines of text outside its outline, as of a card whose edges
 * were not found. The detector does not run on a plain background.
 * @param {import('./scanDraft').Photo} photo
 */
export async function hasTextAroundCard(textRecognizer, { image, corners, leavesOutDetail }) {
  if (!leavesOutDetail) return false;
  const isOutsideLine = (box) =>
    getAspectRatio(box) >= MIN_LINE_ASPECT_RATIO && !containsPoint(corners, getCenter(box));
  try {
    return (await textRecognizer.detect(image)).filter(isOutsideLine).length >= MIN_LINE_COUNT;
  } catch {
    // Reading the card reports the recognizer's error.
    return true;
  }
}
