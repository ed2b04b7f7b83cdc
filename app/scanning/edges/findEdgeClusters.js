import {
  createSideLines,
  getCrossingPosition,
  getOffset,
  getPixelPoint,
  getPointAt,
  getPosition,
  getSine,
} from './lineGeometry';

// A card whose border is patterned or faint yields no straight lines, but its edge pixels still
// form a cluster of a card's shape.

/** A hull edge replaces a side of the rectangle if it has this share of its length and direction. */
const MIN_HULL_EDGE_SHARE = 0.4;
const MAX_HULL_EDGE_SINE = 0.2;

/** Groups the pixels at `indices` whose cells of a grid touch. Returns lists of pixel indexes. */
function groupPixels(indices, { width, height }, cellSize) {
  const columnCount = Math.ceil(width / cellSize) + 2;
  const steps = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => row * columnCount + column));
  const cells = indices.map((index) => {
    const x = index % width;
    const y = (index - x) / width;
    return (
      ((y - (y % cellSize)) / cellSize + 1) * columnCount + (x - (x % cellSize)) / cellSize + 1
    );
  });
  // 0 for an empty cell, -1 for one that is not yet visited, or else its cluster's index plus 1.
  const labels = new Int32Array(columnCount * (Math.ceil(height / cellSize) + 2));
  for (const cell of cells) labels[cell] = -1;
  const clusters = [];
  cells.forEach((seedCell, member) => {
    if (labels[seedCell] < 0) {
      labels[seedCell] = clusters.push([]);
      const stack = [seedCell];
      while (stack.length > 0) {
        const cell = stack.pop();
        for (let step = 0; step < steps.length; step += 1) {
          if (labels[cell + steps[step]] >= 0) continue;
          labels[cell + steps[step]] = clusters.length;
          stack.push(cell + steps[step]);
        }
      }
    }
    clusters[labels[seedCell] - 1].push(indices[member]);
  });
  return clusters;
}

// Destructuring would cost more than the arithmetic without a JIT.
const isClockwise = (first, second, third) =>
  (second[0] - first[0]) * (third[1] - first[1]) > (second[1] - first[1]) * (third[0] - first[0]);

/** Returns one half of the convex hull of sorted `points`, without its last point. */
function findHullChain(points) {
  const chain = [];
  let length = 0;
  points.forEach((point) => {
    while (length >= 2 && !isClockwise(chain[length - 2], chain[length - 1], point)) length -= 1;
    chain[length] = point;
    length += 1;
  });
  return chain.slice(0, length - 1);
}

/** Returns the clockwise convex hull of the pixels at the ascending `indices`. */
function findHull(indices, width) {
  const rowEnds = [];
  for (let member = 0; member < indices.length; member += 1) {
    const rowStart = indices[member] - (indices[member] % width);
    const isInner = indices[member - 1] >= rowStart && indices[member + 1] < rowStart + width;
    if (!isInner) rowEnds.push(getPixelPoint(indices[member], width));
  }
  return [...findHullChain(rowEnds), ...findHullChain(rowEnds.reverse())];
}

/** Returns the four sides of the smallest rectangle around `hull` that has a side on `edge`. */
function fitRectangle(hull, edge) {
  const positions = hull.map(([x, y]) => getPosition(edge, x, y));
  const depth = Math.max(...hull.map(([x, y]) => getOffset(edge, x, y)));
  const ends = [Math.min(...positions), Math.max(...positions)].map((end) => getPointAt(edge, end));
  const farEnds = ends.map(([x, y]) => [x - depth * edge.directionY, y + depth * edge.directionX]);
  return createSideLines([...ends, ...farEnds.reverse()]);
}

/** Returns the corners of the smallest rectangle around `hull`, with its sides in perspective. */
function fitQuadrilateral(hull) {
  const edges = createSideLines(hull).sort((first, second) => second.halfLength - first.halfLength);
  const getArea = ([top, right]) => top.halfLength * right.halfLength;
  const rectangle = edges
    .slice(0, 6)
    .map((edge) => fitRectangle(hull, edge))
    .reduce((best, sides) => (getArea(sides) < getArea(best) ? sides : best));
  const followsSide = (edge, side) =>
    edge.halfLength >= MIN_HULL_EDGE_SHARE * side.halfLength &&
    Math.abs(getSine(edge, side)) <= MAX_HULL_EDGE_SINE &&
    edge.directionX * side.directionX + edge.directionY * side.directionY > 0;
  const sides = rectangle.map((side) => edges.find((edge) => followsSide(edge, side)) ?? side);
  return sides.map((side, index) =>
    getPointAt(side, getCrossingPosition(side, sides[(index + 3) % 4])),
  );
}

/**
 * Returns the clockwise corners around each cluster of at least `minPixelCount` of the pixels at
 * the ascending `indices`. Pixels up to about `cellSize` apart are in one cluster.
 */
export function findEdgeClusters(indices, frameSize, { cellSize, minPixelCount }) {
  return groupPixels(indices, frameSize, cellSize)
    .filter((cluster) => cluster.length >= minPixelCount)
    .map((cluster) => findHull(cluster, frameSize.width))
    .filter((hull) => hull.length >= 4)
    .map(fitQuadrilateral);
}
