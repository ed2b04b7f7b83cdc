import { getRatio } from '../../utils/numbers';
import { getBoxCorners } from '../geometry';
import {
  createLine,
  createSideLines,
  getOffset,
  getPointAt,
  getPosition,
  getSine,
} from './lineGeometry';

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
  const halfLength = Math.max(line.halfLength, otherLine.halfLength);
  const aspectRatio = getRatio(halfLength, closingLine.halfLength);
  const cornerSine =
    (Math.abs(getSine(line, closingLine)) + Math.abs(getSine(otherLine, closingLine))) / 2;
  return (
    closingLine.halfLength >= MIN_CLOSING_HALF_LENGTH &&
    aspectRatio >= MIN_ASPECT_RATIO &&
    aspectRatio <= MAX_ASPECT_RATIO &&
    cornerSine >= MIN_CORNER_SINE
  );
}

/** A cheap test that rejects most pairs before `findClosingLines`. */
function canBeCardSides(line, otherLine) {
  if (Math.abs(getSine(line, otherLine)) > MAX_PAIR_SINE) return false;
  const length = 2 * Math.max(line.halfLength, otherLine.halfLength);
  const distance = Math.abs(getOffset(line, otherLine.x, otherLine.y));
  const shift = Math.abs(getPosition(line, otherLine.x, otherLine.y));
  return (
    distance > MIN_CLOSING_HALF_LENGTH && distance < 2 * MAX_ASPECT_RATIO * length && shift < length
  );
}

/** Where two nearly parallel lines end together, the line that joins their ends. */
function findClosingLines(line, otherLine) {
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

const markImplied = (line) => ({ ...line, isImplied: true });

/** Returns the frame's borders, which are the implied lines of a side outside the photo. */
export function getBorderLines({ width, height }) {
  return createSideLines(getBoxCorners({ x: -0.5, y: -0.5, width, height })).map(markImplied);
}

/** Returns up to `maxCount` lines for a side of a card that is covered or matches the background. */
export function findImpliedLines(lines, maxCount) {
  const closingLines = [];
  for (let second = 1; second < lines.length && closingLines.length < maxCount; second += 1) {
    for (let first = 0; first < second; first += 1) {
      if (!canBeCardSides(lines[first], lines[second])) continue;
      closingLines.push(...findClosingLines(lines[first], lines[second]));
    }
  }
  const snappedLines = closingLines
    .slice(0, maxCount)
    .map((closingLine) => snapToVisibleLine(closingLine, lines));
  return [...new Set(snappedLines)].map(markImplied);
}
