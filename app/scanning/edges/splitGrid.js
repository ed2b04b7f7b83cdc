import { sum } from '../../utils/numbers';
import {
  createProjection,
  getBoxCorners,
  getElongation,
  getSize,
  transformPoints,
} from '../geometry';
import { countPoints, sampleDetailPoints } from './detailPoints';
import { createLine } from './lineGeometry';
import { getVisibleSupport, traceLine } from './lineSupport';

/** Column and row counts. Three cards in a row look like the stripes of one. */
const GRIDS = [
  [2, 4],
  [4, 2],
  [2, 3],
  [3, 2],
  [2, 2],
  [1, 2],
  [2, 1],
];
const MIN_ASPECT_RATIO = 1.48;
const MAX_ASPECT_RATIO = 1.9;
/** Cards differ in size, so a seam is searched for at these offsets, as fractions of a cell. */
const SEAM_OFFSETS = [0, -0.03, 0.03];
const MIN_SEAM_SUPPORT = 0.4;
const MIN_MEAN_SEAM_SUPPORT = 0.68;
/** Of an equal share of the outline's detail. */
const MIN_CELL_DETAIL_SHARE = 0.25;

export function hasCardFormat(size) {
  const aspectRatio = getElongation(size);
  return aspectRatio >= MIN_ASPECT_RATIO && aspectRatio <= MAX_ASPECT_RATIO;
}

function measureSeam(supportMap, projection, getEndpoints) {
  const supports = SEAM_OFFSETS.map((offset) => {
    const line = createLine(...transformPoints(projection, getEndpoints(offset)));
    return getVisibleSupport(traceLine(supportMap, line), -line.halfLength, line.halfLength);
  });
  return Math.max(...supports);
}

function findCells({ supportMap, detailIndices, pixels }, corners, [columnCount, rowCount]) {
  const projection = createProjection({ width: columnCount, height: rowCount }, corners);
  const origins = Array.from({ length: columnCount * rowCount }, (_, index) => [
    index % columnCount,
    Math.floor(index / columnCount),
  ]);
  const supports = origins.flatMap(([x, y]) => [
    ...(x > 0
      ? [
          measureSeam(supportMap, projection, (offset) => [
            [x + offset, y],
            [x + offset, y + 1],
          ]),
        ]
      : []),
    ...(y > 0
      ? [
          measureSeam(supportMap, projection, (offset) => [
            [x, y + offset],
            [x + 1, y + offset],
          ]),
        ]
      : []),
  ]);
  if (
    Math.min(...supports) < MIN_SEAM_SUPPORT ||
    sum(supports) < MIN_MEAN_SEAM_SUPPORT * supports.length
  )
    return null;
  const cells = origins.map(([x, y]) =>
    transformPoints(projection, getBoxCorners({ x, y, width: 1, height: 1 })),
  );
  const detailPoints = sampleDetailPoints(detailIndices, pixels.width);
  const counts = cells.map((cell) => countPoints(cell, detailPoints).insideCount);
  return Math.min(...counts) * cells.length > MIN_CELL_DETAIL_SHARE * sum(counts) ? cells : null;
}

/**
 * Cards that touch have one outline around them all. Returns the corners of each if seams divide
 * `corners` into printed cells of a card's format, and otherwise an empty list.
 * @param {import('./analyzeEdges').EdgeAnalysis} analysis Its pixels are the unit of `corners`.
 */
export function splitGrid(analysis, corners) {
  const { width, height } = getSize(corners);
  const grids = GRIDS.filter(([columnCount, rowCount]) =>
    hasCardFormat({ width: width / columnCount, height: height / rowCount }),
  );
  return grids.map((grid) => findCells(analysis, corners, grid)).find(Boolean) ?? [];
}
