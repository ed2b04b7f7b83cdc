// A finder pattern is one of the three nested squares of a QR code. Every line through its center
// crosses runs of 1, 1, 3, 1 and 1 modules, at any angle and in either polarity.

const BYTES_PER_PIXEL = 4;
/** Along the longer side. A pattern's center is three modules high, so modules of 0.13 mm are found. */
const ROW_COUNT = 230;
const SAMPLE_COUNT = 1000;
/** Brightness is red plus green, from 0 to 510. */
const MIN_CONTRAST = 36;
const EDGE_COUNT = 6;
/** The widths of adjacent pairs of runs, in modules. Unlike a run, a pair is unaffected by blur. */
const PAIR_WIDTHS = [2, 4, 4, 2];
const MAX_PAIR_ERROR_MODULES = 0.75;
const MIN_MODULE_SIZE_PX = 1.2;
const CROSS_CHECK_RADIUS_MODULES = 9;
const MAX_MODULE_SIZE_RATIO = 1.7;
const MAX_PATTERN_COUNT = 24;

/** Returns the position between two extremes at which the brightness crosses `level`. */
function findCrossing(data, start, stride, fromIndex, level) {
  let offset = start + fromIndex * stride;
  let previous = data[offset] + data[offset + 1] - level;
  for (let index = fromIndex; ; index += 1) {
    offset += stride;
    const current = data[offset] + data[offset + 1] - level;
    if (previous * current <= 0) return index + previous / (previous - current);
    previous = current;
  }
}

/** Returns the positions of the edges among `count` pixels from the byte offset `start`. */
function findEdges(data, start, stride, count) {
  const edges = [];
  let isRising = true;
  let extreme = data[start] + data[start + 1];
  let extremeIndex = 0;
  let previousExtreme = extreme;
  let previousIndex = 0;
  for (let index = 1, offset = start + stride; index < count; index += 1, offset += stride) {
    const value = data[offset] + data[offset + 1];
    const retreat = isRising ? extreme - value : value - extreme;
    if (retreat > MIN_CONTRAST) {
      if (Math.abs(extreme - previousExtreme) > MIN_CONTRAST) {
        edges.push(
          findCrossing(data, start, stride, previousIndex, (extreme + previousExtreme) / 2),
        );
      }
      previousExtreme = extreme;
      previousIndex = extremeIndex;
      isRising = !isRising;
    } else if (retreat >= 0) {
      continue;
    }
    extreme = value;
    extremeIndex = index;
  }
  if (Math.abs(extreme - previousExtreme) > MIN_CONTRAST) {
    edges.push(findCrossing(data, start, stride, previousIndex, (extreme + previousExtreme) / 2));
  }
  return edges;
}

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
  const countBefore = Math.min(radius, stepX ? x : radius, stepY ? y : radius);
  const countAfter = Math.min(radius, stepX ? width - x : radius, stepY ? height - y : radius);
  const stride = (stepY * width + stepX) * BYTES_PER_PIXEL;
  const start = (y * width + x) * BYTES_PER_PIXEL - countBefore * stride;
  const edges = findEdges(data, start, stride, countBefore + countAfter);
  const first = edges.findIndex((edge) => edge > countBefore) - EDGE_COUNT / 2;
  if (first < 0 || first + EDGE_COUNT > edges.length) return null;
  const moduleSize = measureModuleSize(edges, first) * Math.hypot(stepX, stepY);
  const ratio = moduleSize / pattern.moduleSize;
  if (ratio > MAX_MODULE_SIZE_RATIO || ratio < 1 / MAX_MODULE_SIZE_RATIO) return null;
  const shift = (edges[first + 2] + edges[first + 3]) / 2 - countBefore;
  return { x: x + shift * stepX, y: y + shift * stepY, moduleSize };
}

function confirmPattern(pixels, candidate) {
  const inColumn = crossCheck(pixels, candidate, [0, 1]);
  const inRow = inColumn && crossCheck(pixels, inColumn, [1, 0]);
  const inDiagonal = inRow && crossCheck(pixels, inRow, [1, 1]);
  if (!inDiagonal) return null;
  // A line that is oblique to the pattern overstates the module size.
  const moduleSize = Math.min((inColumn.moduleSize + inRow.moduleSize) / 2, inDiagonal.moduleSize);
  return { x: inRow.x, y: inColumn.y, moduleSize };
}

const isWithinPattern = (pattern, { x, y }) =>
  Math.hypot(x - pattern.x, y - pattern.y) < 3 * pattern.moduleSize;

/** Returns the finder patterns of the RGBA `pixels` that pass `isIncluded`, as { x, y, moduleSize }. */
export function findFinderPatterns(pixels, isIncluded) {
  const { data, width, height } = pixels;
  const patterns = [];
  const rowSpacing = Math.ceil(Math.max(width, height) / ROW_COUNT);
  const step = Math.max(1, Math.round(Math.max(width, height) / SAMPLE_COUNT));
  for (let y = rowSpacing; y < height; y += rowSpacing) {
    const start = y * width * BYTES_PER_PIXEL;
    const edges = findEdges(data, start, step * BYTES_PER_PIXEL, Math.floor(width / step));
    for (let first = 0; first + EDGE_COUNT <= edges.length; first += 1) {
      const moduleSize = step * measureModuleSize(edges, first);
      if (moduleSize === 0) continue;
      const candidate = { x: (step * (edges[first + 2] + edges[first + 3])) / 2, y, moduleSize };
      if (patterns.some((pattern) => isWithinPattern(pattern, candidate))) continue;
      const pattern = confirmPattern(pixels, candidate);
      if (pattern && isIncluded(pattern)) patterns.push(pattern);
      if (patterns.length === MAX_PATTERN_COUNT) return patterns;
    }
  }
  return patterns;
}
