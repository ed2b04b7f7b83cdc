import { createProjection, invertMatrix, transformPoints, UNIT_SIZE } from '../geometry';
import { BYTES_PER_PIXEL } from '../pixelFormat';
import { findEdges } from './findEdges';

// Each function returns the matrix that maps the unit square's corners onto the centers of a
// region's finder patterns. Three points leave two unknowns: the depth of the top-right and of the
// bottom-left pattern, relative to the top-left one.

/** The timing pattern runs three modules from the centers. The strip's rows lie within this range. */
const STRIP_MODULES = { near: 2.4, far: 3.6 };
const STRIP_ROW_COUNT = 5;
const PIXELS_PER_MODULE = 4;
/** The finder patterns' halves hold no edges. */
const SOLID_MODULE_COUNT = 6;
const MIN_EDGE_SHARE = 0.7;
/** In strong perspective, the first strip drifts off the timing pattern. */
const PASS_COUNT = 2;

const createMatrix = ([origin, right, bottom], rightDepth, bottomDepth) =>
  [
    [rightDepth * right.x - origin.x, bottomDepth * bottom.x - origin.x, origin.x],
    [rightDepth * right.y - origin.y, bottomDepth * bottom.y - origin.y, origin.y],
    [rightDepth - 1, bottomDepth - 1, 1],
  ].flat();

/** Corrects the depth of the second of `patterns` by where the middle of the timing pattern appears, or returns null. */
function measureDepth(image, patterns, spanModules, [endDepth, sideDepth]) {
  const { near, far } = STRIP_MODULES;
  const strip = [
    [0, near],
    [1, near],
    [1, far],
    [0, far],
  ].map(([x, y]) => [x, y / spanModules]);
  const corners = transformPoints(createMatrix(patterns, endDepth, sideDepth), strip);
  const width = Math.round(spanModules * PIXELS_PER_MODULE);
  const { data } = image.readPixels({ corners, width, height: STRIP_ROW_COUNT });
  const [edges] = Array.from({ length: STRIP_ROW_COUNT }, (_, row) =>
    findEdges(data, row * width * BYTES_PER_PIXEL, BYTES_PER_PIXEL, width),
  ).sort((first, second) => second.length - first.length);
  if (edges.length < MIN_EDGE_SHARE * (spanModules - SOLID_MODULE_COUNT)) return null;
  const index = (edges.length - 1) / 2;
  const middle = (edges[Math.floor(index)] + edges[Math.ceil(index)] + 1) / 2;
  return (endDepth * middle) / (width - middle);
}

/** Measures the perspective on the code itself. Returns null if it shows no timing patterns. */
export function fitToTimingPatterns(image, { patterns, spanModules }) {
  const [topLeft, topRight, bottomLeft] = patterns;
  let [rightDepth, bottomDepth] = [1, 1];
  for (let pass = 0; pass < PASS_COUNT; pass += 1) {
    rightDepth = measureDepth(image, patterns, spanModules, [rightDepth, bottomDepth]);
    bottomDepth =
      rightDepth &&
      measureDepth(image, [topLeft, bottomLeft, topRight], spanModules, [bottomDepth, rightDepth]);
    if (!bottomDepth) return null;
  }
  return createMatrix(patterns, rightDepth, bottomDepth);
}

/** Takes the perspective of the card at `outline`. */
export function fitToOutline(outline, { patterns }) {
  const [g, h, i] = invertMatrix(createProjection(UNIT_SIZE, outline)).slice(6);
  const [originScale, rightScale, bottomScale] = patterns.map(({ x, y }) => g * x + h * y + i);
  return createMatrix(patterns, originScale / rightScale, originScale / bottomScale);
}
