import { getCrossingPosition, getSine } from './lineGeometry';
import { integrateSupport, traceLine } from './lineSupport';
import { OVERSHOOT_END } from './rateQuadrilateral';

/** Perspective makes opposite sides converge, and adjacent sides depart from a right angle. */
const MAX_OPPOSITE_SINE = Math.sin((44 * Math.PI) / 180);
const MIN_ADJACENT_SINE = Math.sin((48 * Math.PI) / 180);
const MIN_SIDE_SUPPORT = 0.3;

/**
 * @typedef {object} Corner The crossing of one line with another, as seen from the first.
 * @property {number} otherIndex The other line's index.
 * @property {number} position On the first line.
 * @property {number} integral Of the first line's support, up to `position`.
 * @property {Corner} twin The same crossing as seen from the other line.
 */

/** A corner may lie beyond the visible part of a side, which can match the table in color. */
export const getLocalReach = ({ halfLength }) => 3 * halfLength + 4;

const canBeOpposite = (line, otherLine) => Math.abs(getSine(line, otherLine)) <= MAX_OPPOSITE_SINE;

const createCorner = (line, position, otherIndex) => ({
  otherIndex,
  position,
  integral: integrateSupport(line, position),
  twin: null,
});

/** Returns the possible Corners of each of `lines`, by ascending `otherIndex`. */
function findCorners(lines, reaches) {
  const corners = lines.map(() => []);
  lines.forEach((line, first) => {
    for (let second = first + 1; second < lines.length; second += 1) {
      const otherLine = lines[second];
      const reach = reaches[first] + reaches[second];
      const distanceX = line.x - otherLine.x;
      const distanceY = line.y - otherLine.y;
      if (distanceX * distanceX + distanceY * distanceY > reach * reach) continue;
      if (Math.abs(getSine(line, otherLine)) < MIN_ADJACENT_SINE) continue;
      const position = getCrossingPosition(line, otherLine);
      if (Math.abs(position) > reaches[first]) continue;
      const otherPosition = getCrossingPosition(otherLine, line);
      if (Math.abs(otherPosition) > reaches[second]) continue;
      const corner = createCorner(line, position, second);
      corner.twin = createCorner(otherLine, otherPosition, first);
      corner.twin.twin = corner;
      corners[first].push(corner);
      corners[second].push(corner.twin);
    }
  });
  return corners;
}

/** Returns the mean support between two Corners of one line, or 0 if that part cannot be a side. */
function getSideSupport(from, to, minSideLength) {
  const distance = to.position - from.position;
  if (distance < minSideLength && distance > -minSideLength) return 0;
  const support = (to.integral - from.integral) / distance;
  return support >= MIN_SIDE_SUPPORT ? support : 0;
}

const getSideLength = (from, to) => Math.abs(to.position - from.position);

/**
 * Returns, by the index of each line opposite `first`, the sides that connect the two, with their
 * Corners on both. Only lines after `first` are tried, so that each quadrilateral is found once.
 */
function findConnectingSides({ lines, corners, minSideLength }, first) {
  const sidesByOpposite = new Map();
  for (const firstCorner of corners[first]) {
    const { otherIndex: index, twin: from } = firstCorner;
    if (index < first) continue;
    const ends = corners[index];
    for (let member = ends.indexOf(from) + 1; member < ends.length; member += 1) {
      const to = ends[member];
      const support = getSideSupport(from, to, minSideLength);
      if (support === 0) continue;
      const length = getSideLength(from, to);
      const side = { line: lines[index], length, support, firstCorner, secondCorner: to.twin };
      const sides = sidesByOpposite.get(to.otherIndex);
      if (sides) sides.push(side);
      else sidesByOpposite.set(to.otherIndex, [side]);
    }
  }
  return sidesByOpposite;
}

/** Adds the `quadrilaterals` that two opposite lines form with any two of their connecting `sides`. */
function addQuadrilaterals(quadrilaterals, [firstLine, secondLine], sides, minSideLength) {
  sides.forEach((start, startIndex) => {
    for (let endIndex = startIndex + 1; endIndex < sides.length; endIndex += 1) {
      const end = sides[endIndex];
      const firstSupport = getSideSupport(start.firstCorner, end.firstCorner, minSideLength);
      if (firstSupport === 0) continue;
      const secondSupport = getSideSupport(start.secondCorner, end.secondCorner, minSideLength);
      if (secondSupport === 0) continue;
      const impliedCount = secondLine.isImplied + start.line.isImplied + end.line.isImplied;
      if (impliedCount > 1 || !canBeOpposite(start.line, end.line)) continue;
      const length =
        getSideLength(start.firstCorner, end.firstCorner) +
        getSideLength(start.secondCorner, end.secondCorner);
      quadrilaterals.push({
        lines: [firstLine, end.line, secondLine, start.line],
        support: firstSupport * end.support * secondSupport * start.support,
        elongation: length / (start.length + end.length),
        perimeter: length + start.length + end.length,
      });
    }
  });
}

/**
 * Returns the quadrilaterals of `untracedLines`, whose implied lines come last. Each has its four
 * traced `lines` in order, the product of their `support`, its `perimeter`, and the `elongation` along
 * its first line. `getReach(line)` is the largest distance of a corner from the line's midpoint.
 */
export function findQuadrilaterals(supportMap, untracedLines, { minSideLength, getReach }) {
  const reaches = untracedLines.map(getReach);
  const lines = untracedLines.map((line, index) =>
    traceLine(supportMap, line, reaches[index] + OVERSHOOT_END),
  );
  const graph = { lines, corners: findCorners(lines, reaches), minSideLength };
  const quadrilaterals = [];
  for (let first = 0; first < lines.length && !lines[first].isImplied; first += 1) {
    findConnectingSides(graph, first).forEach((sides, second) => {
      if (sides.length < 2 || !canBeOpposite(lines[first], lines[second])) return;
      addQuadrilaterals(quadrilaterals, [lines[first], lines[second]], sides, minSideLength);
    });
  }
  return quadrilaterals;
}
