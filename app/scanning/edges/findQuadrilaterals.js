import { getCrossingPosition, getSine } from './lineGeometry';
import { getSupport } from './lineSupport';

/** Perspective makes opposite sides converge, and adjacent sides depart from a right angle. */
const MAX_OPPOSITE_SINE = Math.sin((44 * Math.PI) / 180);
const MIN_ADJACENT_SINE = Math.sin((48 * Math.PI) / 180);
const MIN_SIDE_SUPPORT = 0.3;

/** A corner may lie beyond the visible part of a side, which can match the table in color. */
export const getLocalReach = ({ halfLength }) => 3 * halfLength + 4;

const canBeOpposite = (line, otherLine) => Math.abs(getSine(line, otherLine)) <= MAX_OPPOSITE_SINE;

/**
 * `crossings[a][b]` is the position on line a of a possible corner with line b, or else null.
 * `neighbors[a]` lists those indexes b.
 */
function findCorners(lines, getReach) {
  const crossings = lines.map(() => Array(lines.length).fill(null));
  const neighbors = lines.map(() => []);
  const reaches = lines.map(getReach);
  lines.forEach((line, first) => {
    for (let second = first + 1; second < lines.length; second += 1) {
      const otherLine = lines[second];
      const reach = reaches[first] + reaches[second];
      const distanceX = line.x - otherLine.x;
      const distanceY = line.y - otherLine.y;
      if (distanceX * distanceX + distanceY * distanceY > reach * reach) continue;
      if (Math.abs(getSine(line, otherLine)) < MIN_ADJACENT_SINE) continue;
      const position = getCrossingPosition(line, otherLine);
      const otherPosition = getCrossingPosition(otherLine, line);
      if (Math.abs(position) > reaches[first] || Math.abs(otherPosition) > reaches[second])
        continue;
      crossings[first][second] = position;
      crossings[second][first] = otherPosition;
      neighbors[first].push(second);
      neighbors[second].push(first);
    }
  });
  return { crossings, neighbors };
}

/** Returns the part of line `index` between two other lines, or null if it cannot be a side. */
function createSide({ lines, crossings, minSideLength }, index, fromIndex, toIndex) {
  const from = crossings[index][fromIndex];
  const to = crossings[index][toIndex];
  if (from === null || to === null) return null;
  const length = Math.abs(to - from);
  if (length < minSideLength) return null;
  const support = getSupport(lines[index], from, to);
  return support >= MIN_SIDE_SUPPORT ? { index, line: lines[index], length, support } : null;
}

/**
 * Returns, by the index of each line opposite `first`, the sides that connect the two. Only lines
 * after `first` are tried, so that each quadrilateral is found once.
 */
function findConnectingSides(graph, first) {
  const { lines, neighbors } = graph;
  const sidesByOpposite = new Map();
  for (const index of neighbors[first].filter((neighbor) => neighbor > first)) {
    const opposites = neighbors[index];
    for (let member = 0; member < opposites.length; member += 1) {
      const second = opposites[member];
      const side = second > first && createSide(graph, index, first, second);
      if (!side || !canBeOpposite(lines[first], lines[second])) continue;
      if (sidesByOpposite.has(second)) sidesByOpposite.get(second).push(side);
      else sidesByOpposite.set(second, [side]);
    }
  }
  return sidesByOpposite;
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
    elongation: (firstSide.length + secondSide.length) / (end.length + start.length),
    perimeter: firstSide.length + end.length + secondSide.length + start.length,
  };
}

function findQuadrilateralsBetween(graph, first, second, sides) {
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
 * Returns the quadrilaterals of the traced `lines`, whose implied lines come last. Each has its four
 * `lines` in order, the product of their `support`, its `perimeter`, and the `elongation` along its
 * first line. `getReach(line)` is the largest distance of a corner from the line's midpoint.
 */
export function findQuadrilaterals(lines, { minSideLength, getReach }) {
  const graph = { lines, minSideLength, ...findCorners(lines, getReach) };
  const quadrilaterals = [];
  for (let first = 0; first < lines.length && !lines[first].isImplied; first += 1) {
    findConnectingSides(graph, first).forEach((sides, second) => {
      quadrilaterals.push(...findQuadrilateralsBetween(graph, first, second, sides));
    });
  }
  return quadrilaterals;
}
