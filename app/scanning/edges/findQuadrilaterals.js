import { getCrossingPosition, getSine } from './lineGeometry';
import { getSupport } from './lineSupport';

/** Perspective makes opposite sides converge, and adjacent sides depart from a right angle. */
const MAX_OPPOSITE_SINE = Math.sin((44 * Math.PI) / 180);
const MIN_ADJACENT_SINE = Math.sin((48 * Math.PI) / 180);
/** In pixels. */
const MIN_SIDE_LENGTH = 26;
const MIN_SIDE_SUPPORT = 0.3;
const MAX_QUADRILATERAL_COUNT = 60;

const canBeOpposite = (line, otherLine) => Math.abs(getSine(line, otherLine)) <= MAX_OPPOSITE_SINE;

/** `crossings[a][b]` is the position on line a of a possible corner with line b, or else null. */
const computeCrossings = (lines) =>
  lines.map((line) =>
    lines.map((otherLine) =>
      Math.abs(getSine(line, otherLine)) >= MIN_ADJACENT_SINE
        ? getCrossingPosition(line, otherLine)
        : null,
    ),
  );

/** Returns the part of line `index` between two other lines, or null if it cannot be a side. */
function createSide({ lines, crossings }, index, fromIndex, toIndex) {
  const from = crossings[index][fromIndex];
  const to = crossings[index][toIndex];
  if (from === null || to === null) return null;
  const length = Math.abs(to - from);
  if (length < MIN_SIDE_LENGTH) return null;
  const support = getSupport(lines[index], from, to);
  return support >= MIN_SIDE_SUPPORT ? { index, line: lines[index], length, support } : null;
}

/** Only lines after `first` are tried, so that each quadrilateral is found once. */
function findConnectingSides(graph, first, second) {
  const sides = [];
  const firstCrossings = graph.crossings[first];
  for (let index = first + 1; index < firstCrossings.length; index += 1) {
    if (firstCrossings[index] === null) continue;
    const side = createSide(graph, index, first, second);
    if (side) sides.push(side);
  }
  return sides;
}

/** Completes the sides `start` and `end` with the opposite lines `first` and `second`. */
function createQuadrilateral(graph, first, second, start, end) {
  const impliedCount = graph.lines[second].isImplied + start.line.isImplied + end.line.isImplied;
  if (impliedCount > 1) return null;
  const firstSide = createSide(graph, first, start.index, end.index);
  const secondSide = firstSide && createSide(graph, second, start.index, end.index);
  if (!secondSide || !canBeOpposite(start.line, end.line)) return null;
  return {
    lines: [firstSide.line, end.line, secondSide.line, start.line],
    support: firstSide.support * end.support * secondSide.support * start.support,
    perimeter: firstSide.length + end.length + secondSide.length + start.length,
  };
}

function findQuadrilateralsBetween(graph, first, second) {
  const sides = findConnectingSides(graph, first, second);
  const quadrilaterals = [];
  for (let start = 0; start < sides.length; start += 1) {
    for (let end = start + 1; end < sides.length; end += 1) {
      const quadrilateral = createQuadrilateral(graph, first, second, sides[start], sides[end]);
      if (quadrilateral) quadrilaterals.push(quadrilateral);
    }
  }
  return quadrilaterals;
}

/**
 * Returns the best supported quadrilaterals of the traced `lines`, whose implied lines come last.
 * Each has its four `lines` in order, the product of their `support`, and its `perimeter`.
 */
export function findQuadrilaterals(lines) {
  const graph = { lines, crossings: computeCrossings(lines) };
  const quadrilaterals = [];
  for (let first = 0; first < lines.length && !lines[first].isImplied; first += 1) {
    for (let second = first + 1; second < lines.length; second += 1) {
      if (canBeOpposite(lines[first], lines[second])) {
        quadrilaterals.push(...findQuadrilateralsBetween(graph, first, second));
      }
    }
  }
  return quadrilaterals
    .sort((first, second) => second.support * second.perimeter - first.support * first.perimeter)
    .slice(0, MAX_QUADRILATERAL_COUNT);
}
