import { getCrossingPosition, getSine } from './lineGeometry';
import { getSupport } from './lineSupport';

/** Perspective makes opposite sides converge, and adjacent sides depart from a right angle. */
const MAX_OPPOSITE_SINE = Math.sin((30 * Math.PI) / 180);
const MIN_ADJACENT_SINE = Math.sin((50 * Math.PI) / 180);
/** In pixels. */
const MIN_SIDE_LENGTH = 26;
const MIN_SIDE_SUPPORT = 0.25;
const MAX_QUADRILATERAL_COUNT = 40;

const areOpposite = (line, otherLine) => Math.abs(getSine(line, otherLine)) <= MAX_OPPOSITE_SINE;

/** `crossings[a][b]` is the position on line a of a possible corner with line b, or else null. */
const computeCrossings = (lines) =>
  lines.map((line) =>
    lines.map((otherLine) =>
      Math.abs(getSine(line, otherLine)) >= MIN_ADJACENT_SINE
        ? getCrossingPosition(line, otherLine)
        : null,
    ),
  );

/** Returns the part of `line` between two positions, or null if it is short or barely visible. */
function createSide(line, from, to) {
  const length = from < to ? to - from : from - to;
  if (length < MIN_SIDE_LENGTH) return null;
  const support = getSupport(line, from, to);
  return support >= MIN_SIDE_SUPPORT ? { line, from, to, length, support } : null;
}

/** The sides that lead from line `first` to line `second`, on lines that come after `first`. */
function findConnectingSides(lines, crossings, first, second) {
  const sides = [];
  for (let index = first + 1; index < lines.length; index += 1) {
    const from = crossings[index][first];
    const to = crossings[index][second];
    const side = from !== null && to !== null && createSide(lines[index], from, to);
    if (side) sides.push({ index, side });
  }
  return sides;
}

function collectQuadrilaterals(lines, crossings, first, second, quadrilaterals) {
  const connections = findConnectingSides(lines, crossings, first, second);
  for (let startIndex = 0; startIndex < connections.length; startIndex += 1) {
    for (let endIndex = startIndex + 1; endIndex < connections.length; endIndex += 1) {
      const start = connections[startIndex];
      const end = connections[endIndex];
      const firstSide = createSide(
        lines[first],
        crossings[first][start.index],
        crossings[first][end.index],
      );
      const secondSide =
        firstSide &&
        createSide(lines[second], crossings[second][start.index], crossings[second][end.index]);
      if (secondSide && areOpposite(start.side.line, end.side.line)) {
        const support =
          firstSide.support * secondSide.support * start.side.support * end.side.support;
        const perimeter =
          firstSide.length + secondSide.length + start.side.length + end.side.length;
        quadrilaterals.push({
          sides: [firstSide, end.side, secondSide, start.side],
          rank: support * perimeter,
        });
      }
    }
  }
}

/** Returns the best supported quadrilaterals, each as its four traced lines in order around it. */
export function findQuadrilaterals(lines) {
  const crossings = computeCrossings(lines);
  const quadrilaterals = [];
  for (let first = 0; first < lines.length; first += 1) {
    for (let second = first + 1; second < lines.length; second += 1) {
      if (areOpposite(lines[first], lines[second])) {
        collectQuadrilaterals(lines, crossings, first, second, quadrilaterals);
      }
    }
  }
  return quadrilaterals
    .sort((first, second) => second.rank - first.rank)
    .slice(0, MAX_QUADRILATERAL_COUNT)
    .map(({ sides }) => sides);
}
