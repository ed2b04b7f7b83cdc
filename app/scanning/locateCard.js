import { clamp } from '../utils/numbers';
import { analyzeEdges } from './edges/analyzeEdges';
import { detectCardOutline } from './edges/detectCardOutline';
import { detectCardGroup } from './edges/detectCardGroup';
import { MIN_CROPPED_ASPECT_RATIO } from './edges/isSafeCrop';
import {
  containsPoint,
  expandBox,
  getBoundingBox,
  getBoxCorners,
  getCenter,
  getDistance,
  getElongation,
  getFullFrameCorners,
  getSize,
  isConvex,
} from './geometry';
import { createImageView } from './imageView';

// The margin around the center of a photo, as a fraction of its width and height.
const CENTER_MARGIN = 0.2;
// As a fraction of the photo's short side. The first pass is reliable for a larger card.
const MAX_DISTANT_CARD_LENGTH = 0.45;

// Moving a corner into the frame would move its sides into the text.
const MAX_CORNER_OVERSHOOT = 0.15;

const containsCenter = (corners, { width, height }) =>
  containsPoint(corners, [width / 2, height / 2]);

function isDistant(corners, image) {
  const { width, height } = getSize(corners);
  return Math.max(width, height) <= MAX_DISTANT_CARD_LENGTH * Math.min(image.width, image.height);
}

function detectInImage(image, analysis = analyzeEdges(image)) {
  const outline = detectCardOutline(analysis);
  const clampCoordinate = (value, length) =>
    clamp(value, -MAX_CORNER_OVERSHOOT * length, (1 + MAX_CORNER_OVERSHOOT) * length);
  const corners = outline?.corners.map(([x, y]) => [
    clampCoordinate(x, image.width),
    clampCoordinate(y, image.height),
  ]);
  return corners && isConvex(corners) ? { ...outline, corners } : null;
}

/** Without zoom, a card in the camera's guide is too small to detect in the whole photo. */
function detectDistantCard(image) {
  const { width, height } = image;
  if (getElongation(image) >= MIN_CROPPED_ASPECT_RATIO) return null;
  const frame = { x: 0, y: 0, width, height };
  const box = expandBox(frame, -CENTER_MARGIN * width, -CENTER_MARGIN * height);
  const view = createImageView(image, { ...box, corners: getBoxCorners(box) });
  const outline = detectInImage(view);
  if (!outline) return null;
  const corners = view.mapToSource(outline.corners);
  return containsCenter(corners, image) && isDistant(corners, image)
    ? { ...outline, corners }
    : null;
}

/** Returns `outlines` in rows from the top, and from left to right in a row. */
function sortInReadingOrder(outlines) {
  const sortAlong = (axis, items) =>
    [...items].sort((first, second) => getCenter(first)[axis] - getCenter(second)[axis]);
  const rows = [];
  for (const outline of sortAlong(1, outlines)) {
    const rowBox = rows.length > 0 && getBoundingBox(rows.at(-1)[0]);
    if (rowBox && getCenter(outline)[1] < rowBox.y + rowBox.height) rows.at(-1).push(outline);
    else rows.push([outline]);
  }
  return rows.flatMap((row) => sortAlong(0, row));
}

function findCentralOutline(outlines, { width, height }) {
  const getOffset = (outline) => getDistance(getCenter(outline), [width / 2, height / 2]);
  return outlines.reduce((best, outline) =>
    getOffset(outline) < getOffset(best) ? outline : best,
  );
}

/**
 * Returns the card's `corners`, which can lie outside `image`: the full frame unless `hasDetectedEdges`. If the
 * image shows several cards, `groupOutlines` holds the corners of each and `corners` are those of
 * the most central one. Otherwise `groupOutlines` is empty. With `hasWeakOutline`, the corners may
 * leave out text. With `mayHaveOtherCards`, the camera was aimed beside the one card that was found.
 * `leavesOutDetail` is true if the background of a single card is not plain.
 */
export function locateCard(image) {
  const analysis = analyzeEdges(image);
  const coarseOutline = detectInImage(image, analysis);
  const groupOutlines = sortInReadingOrder(
    detectCardGroup(image, analysis, coarseOutline?.corners),
  );
  if (groupOutlines.length > 0) {
    const corners = findCentralOutline(groupOutlines, image);
    return { corners, hasDetectedEdges: true, hasWeakOutline: false, groupOutlines };
  }
  const isReliable = coarseOutline !== null && !isDistant(coarseOutline.corners, image);
  const outline = isReliable ? coarseOutline : (detectDistantCard(image) ?? coarseOutline);
  return {
    corners: outline?.corners ?? getFullFrameCorners(image),
    hasDetectedEdges: outline !== null,
    hasWeakOutline: outline?.isWeak ?? false,
    leavesOutDetail: outline?.leavesOutDetail ?? false,
    mayHaveOtherCards:
      outline !== null && outline.leavesOutDetail && !containsCenter(outline.corners, image),
    groupOutlines,
  };
}
