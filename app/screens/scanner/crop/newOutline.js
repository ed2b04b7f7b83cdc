import {
  containsPoint,
  getBoundingBox,
  getBoxCorners,
  getCenter,
  getDistance,
  interpolatePoint,
} from '../../../scanning/geometry';

const CARD_ASPECT_RATIO = 1.7;
/** As fractions of the photo's short side, and of its width and height. */
const DEFAULT_CARD_WIDTH = 0.4;
const MAX_CARD_EXTENT = 0.9;
/** The positions that are tried on each axis, as fractions of the range that keeps it in the photo. */
const POSITIONS = Array.from({ length: 13 }, (_, index) => index / 12);

const fillsPhoto = (photo, corners) => {
  const { width, height } = getBoundingBox(corners);
  return width > MAX_CARD_EXTENT * photo.width && height > MAX_CARD_EXTENT * photo.height;
};

function createDefaultOutline(photo) {
  const width = DEFAULT_CARD_WIDTH * Math.min(photo.width, photo.height);
  return getBoxCorners({ x: 0, y: 0, width, height: width / CARD_ASPECT_RATIO });
}

/** Counts the points of `corners`, from its center to its corners, that lie in one of `outlines`. */
const countCoveredPoints = (corners, outlines) =>
  corners
    .flatMap((corner) =>
      [0, 0.5, 1].map((part) => interpolatePoint(getCenter(corners), corner, part)),
    )
    .filter((point) => outlines.some((outline) => containsPoint(outline, point))).length;

/** Returns a copy of the first of `outlines` in the most central free area of `photo`. */
export function createNewOutline(photo, outlines) {
  const template = outlines[0] ?? createDefaultOutline(photo);
  const box = getBoundingBox(template);
  const moveTemplate = (column, row) =>
    template.map(([x, y]) => [
      x - box.x + column * (photo.width - box.width),
      y - box.y + row * (photo.height - box.height),
    ]);
  const [best] = POSITIONS.flatMap((row) => POSITIONS.map((column) => moveTemplate(column, row)))
    .map((corners) => ({
      corners,
      coveredCount: countCoveredPoints(corners, outlines),
      offset: getDistance(getCenter(corners), [photo.width / 2, photo.height / 2]),
    }))
    .sort(
      (first, second) => first.coveredCount - second.coveredCount || first.offset - second.offset,
    );
  return best.corners;
}

/** Returns the outline of a photo's single card, unless that is the whole photo, and a new one. */
export function listInitialOutlines(photo) {
  const outlines = fillsPhoto(photo, photo.corners) ? [] : [photo.corners];
  return [...outlines, createNewOutline(photo, outlines)];
}
