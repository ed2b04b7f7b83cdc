import { getBoundingBox } from '../geometry';
import { createSideLines, getOffset, getPixelPoint } from './lineGeometry';

const DEFAULT_POINT_COUNT = 200;
/** Points within this many pixels of an outline are on neither side of it. */
const OUTLINE_MARGIN = 2.5;

/** Returns an even sample of the pixels of fine detail, which stand for the text in the photo. */
export function sampleDetailPoints(detailIndices, width, maxCount = DEFAULT_POINT_COUNT) {
  const spacing = Math.ceil(detailIndices.length / maxCount);
  return detailIndices
    .filter((_, index) => index % spacing === 0)
    .map((index) => getPixelPoint(index, width));
}

/**
 * Counts the `points` that are clearly inside and clearly outside the clockwise `corners`. It runs
 * for every candidate outline, so it inlines `getOffset`.
 */
export function countPoints(corners, points) {
  const sides = createSideLines(corners);
  let insideCount = 0;
  let outsideCount = 0;
  for (let index = 0; index < points.length; index += 1) {
    const x = points[index][0];
    const y = points[index][1];
    let depth = Infinity;
    for (let sideIndex = 0; sideIndex < 4 && depth >= -OUTLINE_MARGIN; sideIndex += 1) {
      const side = sides[sideIndex];
      const offset = (y - side.y) * side.directionX - (x - side.x) * side.directionY;
      if (offset < depth) depth = offset;
    }
    if (depth > OUTLINE_MARGIN) insideCount += 1;
    else if (depth < -OUTLINE_MARGIN) outsideCount += 1;
  }
  return { insideCount, outsideCount };
}

/** Returns the pixel `indices` that are more than `margin` outside the clockwise `corners`. */
export function excludePixels(indices, width, corners, margin) {
  const [top, right, bottom, left] = createSideLines(corners);
  const box = getBoundingBox(corners);
  const firstIndex = Math.floor(box.y - margin) * width;
  const lastIndex = Math.ceil(box.y + box.height + margin + 1) * width;
  return indices.filter((index) => {
    if (index < firstIndex || index >= lastIndex) return true;
    const x = index % width;
    const y = (index - x) / width;
    return (
      getOffset(left, x, y) < -margin ||
      getOffset(right, x, y) < -margin ||
      getOffset(top, x, y) < -margin ||
      getOffset(bottom, x, y) < -margin
    );
  });
}
