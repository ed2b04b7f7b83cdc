const MIN_ROW_OVERLAP_RATIO = 0.5;
const ALIGNMENT_TOLERANCE_LINES = 1.2;
const BODY_SIZE_QUANTILE = 0.4;
const LINE_GAP_QUANTILE = 0.3;
const MIN_LINE_GAP_COUNT = 3;
const MIN_COLUMN_GAP_LINES = 2;
const MIN_CUT_GAP_RATIO = 0.8;
// Limits the search for neighbors, so that its time grows linearly with the number of segments.
const NEIGHBOR_WINDOW_LENGTH = 16;

const getRight = ({ box }) => box.x + box.width;
const getBottom = ({ box }) => box.y + box.height;
const getCenterX = ({ box }) => box.x + box.width / 2;
const getCenterY = ({ box }) => box.y + box.height / 2;
const getLineHeight = (first, second) => Math.max(1, Math.min(first.box.height, second.box.height));
const sortByCenterY = (items) =>
  [...items].sort((first, second) => getCenterY(first) - getCenterY(second));

function isSameRow(first, second) {
  const overlap =
    Math.min(getBottom(first), getBottom(second)) - Math.max(first.box.y, second.box.y);
  return overlap > MIN_ROW_OVERLAP_RATIO * getLineHeight(first, second);
}

/** Returns the distance in line heights; negative when the boxes overlap horizontally. */
export function getHorizontalGap(first, second) {
  const gap = Math.max(first.box.x, second.box.x) - Math.min(getRight(first), getRight(second));
  return gap / getLineHeight(first, second);
}

/** Returns the distance in line heights; negative when the boxes overlap vertically. */
export function getVerticalGap(first, second) {
  const gap = Math.max(first.box.y, second.box.y) - Math.min(getBottom(first), getBottom(second));
  return gap / getLineHeight(first, second);
}

/** Whether the left edges, the right edges or the centers line up. */
export function isAligned(first, second) {
  const offset = Math.min(
    Math.abs(first.box.x - second.box.x),
    Math.abs(getRight(first) - getRight(second)),
    Math.abs(getCenterX(first) - getCenterX(second)),
  );
  return offset < ALIGNMENT_TOLERANCE_LINES * getLineHeight(first, second);
}

/** Returns the size of the card's ordinary text. */
export function getBodySize(segments) {
  const sizes = segments.map(({ size }) => size).sort((first, second) => first - second);
  return sizes[Math.floor((sizes.length - 1) * BODY_SIZE_QUANTILE)];
}

/** Returns the usual gap between consecutive lines of one block, in line heights. */
export function getLineGap(neighborsBySegment) {
  const gaps = [...neighborsBySegment]
    .filter(([segment, { below }]) => below && isAligned(segment, below))
    .map(([segment, { below }]) => getVerticalGap(segment, below))
    .sort((first, second) => first - second);
  return gaps.length < MIN_LINE_GAP_COUNT ? 0 : gaps[Math.floor(gaps.length * LINE_GAP_QUANTILE)];
}

/** Of two lines at about the same distance, the aligned one counts as nearer. */
function getColumnDistance(segment, other) {
  const misalignmentCost = isAligned(segment, other) ? 0 : segment.box.height / 2;
  return Math.abs(getCenterY(segment) - getCenterY(other)) + misalignmentCost;
}

/**
 * Returns a Map from each segment to its nearest { above, below, left, right } segments.
 * Vertical neighbors share a column; a direction with no neighbor is undefined.
 */
export function findNeighbors(segments) {
  const neighborsBySegment = new Map(segments.map((segment) => [segment, {}]));
  const keepNearest = (segment, direction, other, getGap) => {
    const neighbors = neighborsBySegment.get(segment);
    const current = neighbors[direction];
    if (!current || getGap(other) < getGap(current)) neighbors[direction] = other;
  };
  const sortedSegments = sortByCenterY(segments);
  sortedSegments.forEach((first, index) => {
    for (const second of sortedSegments.slice(index + 1, index + NEIGHBOR_WINDOW_LENGTH)) {
      if (isSameRow(first, second)) {
        const [left, right] = first.box.x <= second.box.x ? [first, second] : [second, first];
        keepNearest(left, 'right', right, (other) => other.box.x);
        keepNearest(right, 'left', left, (other) => -getRight(other));
      } else if (getHorizontalGap(first, second) < 0) {
        keepNearest(first, 'below', second, (other) => getColumnDistance(first, other));
        keepNearest(second, 'above', first, (other) => getColumnDistance(second, other));
      }
    }
  });
  return neighborsBySegment;
}

/** Returns rows from top to bottom, each sorted from left to right. */
export function groupIntoRows(items) {
  const rows = [];
  for (const item of sortByCenterY(items)) {
    const row = rows.at(-1);
    if (row?.every((other) => isSameRow(other, item))) row.push(item);
    else rows.push([item]);
  }
  return rows.map((row) => row.sort((first, second) => first.box.x - second.box.x));
}

/** Returns the `length` of the widest gap, and the `parts` between the gaps about as wide. */
function cutAtWidestGaps(items, getStart, getEnd) {
  const sortedItems = [...items].sort((first, second) => getStart(first) - getStart(second));
  let end = Infinity;
  const gaps = sortedItems.map((item, index) => {
    const gap = getStart(item) - end;
    end = index === 0 ? getEnd(item) : Math.max(end, getEnd(item));
    return gap;
  });
  const length = Math.max(...gaps);
  const parts = [];
  sortedItems.forEach((item, index) => {
    if (index === 0 || gaps[index] >= MIN_CUT_GAP_RATIO * length) parts.push([]);
    parts.at(-1).push(item);
  });
  return { length, parts };
}

/** Orders by recursive XY-cut, so that a column is read to its end before the next one. */
export function sortInReadingOrder(items) {
  const rows = groupIntoRows(items);
  if (rows.length <= 1) return rows.flat();
  const rowGap = cutAtWidestGaps(items, ({ box }) => box.y, getBottom);
  const columnGap = cutAtWidestGaps(items, ({ box }) => box.x, getRight);
  const lineHeight = Math.min(...items.map(({ box }) => box.height));
  if (columnGap.length > Math.max(rowGap.length, MIN_COLUMN_GAP_LINES * lineHeight)) {
    return columnGap.parts.flatMap(sortInReadingOrder);
  }
  return rowGap.length > 0 ? rowGap.parts.flatMap(sortInReadingOrder) : rows.flat();
}

export function getBoundingBox(items) {
  const x = Math.min(...items.map(({ box }) => box.x));
  const y = Math.min(...items.map(({ box }) => box.y));
  const width = Math.max(...items.map(getRight)) - x;
  return { x, y, width, height: Math.max(...items.map(getBottom)) - y };
}
