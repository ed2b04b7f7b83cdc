import { BYTES_PER_PIXEL } from '../pixelFormat';
import { findEdges } from './findEdges';

// A finder pattern is one of the three nested squares of a QR code. Every line through its center
// crosses runs of 1, 1, 3, 1 and 1 modules, at any angle and in either polarity.

/** Along the longer side. A pattern's center is three modules high, so modules of 0.13 mm are found. */
const ROW_COUNT = 230;
const ROW_OFFSETS = [1, 1 / 3, 2 / 3];
const SAMPLE_COUNT = 1000;
const EDGE_COUNT = 6;
/** The widths of adjacent pairs of runs, in modules. Unlike a run, a pair is unaffected by blur. */
const PAIR_WIDTHS = [2, 4, 4, 2];
const MAX_PAIR_ERROR_MODULES = 0.75;
const MIN_MODULE_SIZE_PX = 1.2;
const CROSS_CHECK_RADIUS_MODULES = 9;
const MAX_MODULE_SIZE_RATIO = 1.7;
/** Opposite directions cross a square alike, apart from perspective. */
const MAX_ASYMMETRY = 0.45;
const MAX_SHIFT_MODULES = 0.6;
const MAX_PATTERN_COUNT = 40;

/** Returns the module size if the edges from `first` on are a finder pattern's, otherwise 0. */
function measureModuleSize(edges, first) {
  const moduleSize = (edges[first + 5] + edges[first + 4] - edges[first + 1] - edges[first]) / 12;
  if (moduleSize < MIN_MODULE_SIZE_PX) return 0;
  for (let pair = 0; pair < PAIR_WIDTHS.length; pair += 1) {
    const error = (edges[first + pair + 2] - edges[first + pair]) / moduleSize - PAIR_WIDTHS[pair];
    if (error > MAX_PAIR_ERROR_MODULES || error < -MAX_PAIR_ERROR_MODULES) return 0;
  }
  return moduleSize;
}

/** Returns `pattern` centered along the direction [stepX, stepY], or null if it is none there. */
function crossCheck({ data, width, height }, pattern, [stepX, stepY]) {
  const [x, y] = [Math.round(pattern.x), Math.round(pattern.y)];
  const radius = Math.ceil(CROSS_CHECK_RADIUS_MODULES * pattern.moduleSize);
  const countStepsToBorder = (position, step, size) => {
    if (step === 0) return radius;
    return step > 0 ? size - 1 - position : position;
  };
  const countBefore = Math.min(
    radius,
    countStepsToBorder(x, -stepX, width),
    countStepsToBorder(y, -stepY, height),
  );
  const countAfter = Math.min(
    radius,
    countStepsToBorder(x, stepX, width),
    countStepsToBorder(y, stepY, height),
  );
  const stride = (stepY * width + stepX) * BYTES_PER_PIXEL;
  const start = (y * width + x) * BYTES_PER_PIXEL - countBefore * stride;
  const edges = findEdges(data, start, stride, countBefore + countAfter);
  const first = edges.findIndex((edge) => edge > countBefore) - EDGE_COUNT / 2;
  if (first < 0 || first + EDGE_COUNT > edges.length) return null;
  const moduleSize = measureModuleSize(edges, first) * Math.hypot(stepX, stepY);
  const ratio = moduleSize / pattern.moduleSize;
  if (ratio > MAX_MODULE_SIZE_RATIO || ratio < 1 / MAX_MODULE_SIZE_RATIO) return null;
  const shift = (edges[first + 2] + edges[first + 3]) / 2 - countBefore;
  return { x: x + shift * stepX, y: y + shift * stepY, moduleSize, shift };
}

function confirmPattern(pixels, candidate) {
  const inColumn = crossCheck(pixels, candidate, [0, 1]);
  const inRow = inColumn && crossCheck(pixels, inColumn, [1, 0]);
  const inDiagonal = inRow && crossCheck(pixels, inRow, [1, 1]);
  const inOtherDiagonal = inDiagonal && crossCheck(pixels, inRow, [-1, 1]);
  if (!inOtherDiagonal) return null;
  // A line that is oblique to the pattern overstates the module size.
  const straightSize = (inColumn.moduleSize + inRow.moduleSize) / 2;
  const diagonalSize = (inDiagonal.moduleSize + inOtherDiagonal.moduleSize) / 2;
  const isCentered = [inDiagonal, inOtherDiagonal].every(
    ({ shift }) => Math.abs(shift) <= MAX_SHIFT_MODULES * straightSize,
  );
  const asymmetry =
    Math.abs(Math.log(inColumn.moduleSize / inRow.moduleSize)) +
    Math.abs(Math.log(inDiagonal.moduleSize / inOtherDiagonal.moduleSize));
  if (!isCentered || asymmetry > MAX_ASYMMETRY) return null;
  return { x: inRow.x, y: inColumn.y, moduleSize: Math.min(straightSize, diagonalSize) };
}

const isWithinPattern = (pattern, { x, y }) =>
  Math.hypot(x - pattern.x, y - pattern.y) < 3 * pattern.moduleSize;

/** Adds to `patterns` those that the rows from `firstRow` on, `rowSpacing` apart, cross. */
function searchRows(pixels, patterns, { firstRow, rowSpacing, isIncluded }) {
  const { data, width, height } = pixels;
  const step = Math.max(1, Math.round(Math.max(width, height) / SAMPLE_COUNT));
  for (let y = firstRow; y < height && patterns.length < MAX_PATTERN_COUNT; y += rowSpacing) {
    const start = y * width * BYTES_PER_PIXEL;
    const edges = findEdges(data, start, step * BYTES_PER_PIXEL, Math.floor(width / step));
    for (let first = 0; first + EDGE_COUNT <= edges.length; first += 1) {
      const moduleSize = step * measureModuleSize(edges, first);
      if (moduleSize === 0) continue;
      const candidate = { x: (step * (edges[first + 2] + edges[first + 3])) / 2, y, moduleSize };
      if (patterns.some((pattern) => isWithinPattern(pattern, candidate))) continue;
      const pattern = confirmPattern(pixels, candidate);
      if (pattern && isIncluded(pattern)) patterns.push(pattern);
    }
  }
}

/**
 * Returns the finder patterns of the RGBA `pixels` that pass `isIncluded`, as { x, y, moduleSize }.
 * Few rows cross the center of a turned pattern, so a first one starts a search of more rows.
 */
export function findFinderPatterns(pixels, isIncluded) {
  const rowSpacing = Math.ceil(Math.max(pixels.width, pixels.height) / ROW_COUNT);
  const patterns = [];
  for (const fraction of ROW_OFFSETS) {
    searchRows(pixels, patterns, {
      firstRow: Math.round(fraction * rowSpacing),
      rowSpacing,
      isIncluded,
    });
    if (patterns.length === 0) break;
  }
  return patterns;
}
