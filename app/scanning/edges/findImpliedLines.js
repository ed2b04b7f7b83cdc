import { getBoxCorners } from '../geometry';
import { createLine, createSideLines, getOffset, getPointAt, getSine } from './lineGeometry';

const MAX_CLOSING_LINE_COUNT = 14;
const MAX_PAIR_SINE = 0.35;
const MIN_CORNER_SINE = 0.97;
const MIN_ASPECT_RATIO = 1.35;
const MAX_ASPECT_RATIO = 2.1;
/** Pixels by which a straight side ends before its rounded or blurred corner. */
const CORNER_RADIUS = 2;
const MIN_CLOSING_HALF_LENGTH = 13;

/** A closing line whose ends are both this near, in pixels, to a visible line takes its more exact fit. */
const MAX_SNAP_OFFSET = 1.5;

const getCornerPoint = (line, sign) => getPointAt(line, sign * (line.halfLength + CORNER_RADIUS));

function isCardSide(closingLine, line, otherLine) {
  const ratio = Math.max(line.halfLength, otherLine.halfLength) / closingLine.halfLength;
  const aspectRatio = Math.max(ratio, 1 / ratio);
  const cornerSine =
    (Math.abs(getSine(line, closingLine)) + Math.abs(getSine(otherLine, closingLine))) / 2;
  return (
    closingLine.halfLength >= MIN_CLOSING_HALF_LENGTH &&
    aspectRatio >= MIN_ASPECT_RATIO &&
    aspectRatio <= MAX_ASPECT_RATIO &&
    cornerSine >= MIN_CORNER_SINE
  );
}

/** Where two nearly parallel lines end together, the line that joins their ends. */
function findClosingLines(line, otherLine) {
  if (Math.abs(getSine(line, otherLine)) > MAX_PAIR_SINE) return [];
  const otherSign = Math.sign(
    line.directionX * otherLine.directionX + line.directionY * otherLine.directionY,
  );
  return [-1, 1]
    .map((sign) =>
      createLine(getCornerPoint(line, sign), getCornerPoint(otherLine, sign * otherSign)),
    )
    .filter((closingLine) => isCardSide(closingLine, line, otherLine));
}

function snapToVisibleLine(closingLine, lines) {
  const [startX, startY] = getPointAt(closingLine, -closingLine.halfLength);
  const [endX, endY] = getPointAt(closingLine, closingLine.halfLength);
  const visibleLine = lines.find(
    (line) =>
      Math.abs(getOffset(line, startX, startY)) <= MAX_SNAP_OFFSET &&
      Math.abs(getOffset(line, endX, endY)) <= MAX_SNAP_OFFSET,
  );
  return visibleLine ?? closingLine;
}

function getBorderLines({ width, height }) {
  return createSideLines(getBoxCorners({ x: -0.5, y: -0.5, width, height }));
}

/**
 * Returns lines that can replace one invisible side of a card: closing lines for a side that is
 * covered or matches the background, and the frame's borders for a side outside the photo.
 */
export function findImpliedLines(lines, frameSize) {
  const closingLines = lines
    .flatMap((line, index) =>
      lines.slice(0, index).flatMap((otherLine) => findClosingLines(otherLine, line)),
    )
    .slice(0, MAX_CLOSING_LINE_COUNT)
    .map((closingLine) => snapToVisibleLine(closingLine, lines));
  return [...new Set(closingLines), ...getBorderLines(frameSize)].map((line) => ({
    ...line,
    isImplied: true,
  }));
}
