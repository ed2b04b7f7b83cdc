import { BYTES_PER_PIXEL } from './edges/edgeMap';
import { getColorDistance } from './edges/measureSurround';
import {
  containsPoint,
  createProjection,
  expandBox,
  getBoxCorners,
  getSize,
  shiftCorners,
  transformPoints,
} from './geometry';

/** The box of a line that is cut ends within this fraction of its height from the cut. */
const SIDE_CLEARANCE = 0.1;

/** A strip along a side, as fractions of the outline, and its size and rows in pixels. */
const STRIP_BOX = { x: 0.05, y: -0.2, width: 0.9, height: 0.25 };
const STRIP_SIZE = { width: 96, height: 30 };
const BOUNDARY_ROWS = { first: 20, last: 28 };
/** Color distances, summed over the channels. */
const MAX_PAPER_DISTANCE = 20;
const MIN_INK_DISTANCE = 120;
/** More than a thumb across the side. */
const MIN_CONTINUOUS_SHARE = 0.3;
const MIN_INK_SHARE = 0.015;

/** True if the paper runs across a part of the side without an edge, and there is ink beyond. */
function isPrintedAcross({ data, width }) {
  const getOffset = (column, row) => (row * width + column) * BYTES_PER_PIXEL;
  function isContinuous(column) {
    for (let row = BOUNDARY_ROWS.first; row < BOUNDARY_ROWS.last; row += 1) {
      const distance = getColorDistance(
        data,
        getOffset(column, row),
        getOffset(column, BOUNDARY_ROWS.last),
      );
      if (distance > MAX_PAPER_DISTANCE) return false;
    }
    return true;
  }
  const columns = Array.from({ length: width }, (_, column) => column).filter(isContinuous);
  if (columns.length < MIN_CONTINUOUS_SHARE * width) return false;
  const paperOffset = getOffset(columns[Math.floor(columns.length / 2)], BOUNDARY_ROWS.last);
  const pixelCount = width * BOUNDARY_ROWS.first;
  let inkCount = 0;
  for (let index = 0; index < pixelCount; index += 1) {
    if (getColorDistance(data, index * BYTES_PER_PIXEL, paperOffset) >= MIN_INK_DISTANCE)
      inkCount += 1;
  }
  return inkCount >= MIN_INK_SHARE * pixelCount;
}

/** True if a side of `outline` runs through the card, with print beyond it. */
export const hasPrintBeyondOutline = (image, outline) =>
  outline.some((_, index) => {
    const projection = createProjection({ width: 1, height: 1 }, shiftCorners(outline, index));
    const corners = transformPoints(projection, getBoxCorners(STRIP_BOX));
    return isPrintedAcross(image.readPixels({ corners, ...STRIP_SIZE }));
  });

/** True if the letters of the line at `lineCorners` touch or cross `outline`. */
export function isCutByOutline(lineCorners, outline) {
  const size = getSize(lineCorners);
  const box = expandBox({ x: 0, y: 0, ...size }, SIDE_CLEARANCE * size.height, 0);
  const corners = transformPoints(createProjection(size, lineCorners), getBoxCorners(box));
  return !corners.every((corner) => containsPoint(outline, corner));
}

/** Returns `fieldEvidence` with a reason for each unflagged field that a line with `isCut` holds. */
export function flagCutFields(fieldEvidence, lines) {
  const flagEvidence = (evidence) =>
    !evidence.reason &&
    evidence.source !== 'qr' &&
    evidence.lineIndexes.some((index) => lines[index].isCut)
      ? { ...evidence, reason: 'cutOff' }
      : evidence;
  return Object.fromEntries(
    Object.entries(fieldEvidence).map(([path, evidence]) => [path, flagEvidence(evidence)]),
  );
}
