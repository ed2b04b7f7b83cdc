import { decodeQR } from 'qr/decode.js';
import { createYielder, yieldToEventLoop } from '../../utils/timeSlices';
import {
  containsPoint,
  expandBox,
  getBoundingBox,
  getBoxCorners,
  getDistance,
  getFullFrameCorners,
  intersectBoxes,
  roundBox,
  transformPoints,
} from '../geometry';
import { decodeSegment } from './decodeSegment';
import { findFinderPatterns } from './findFinderPatterns';
import { fitToOutline, fitToTimingPatterns } from './fitPerspective';

const UNIT_BOX = { x: 0, y: 0, width: 1, height: 1 };
/** The outline may follow the border of the code itself. */
const SEARCH_MARGIN_PX = 24;

/** Between the centers of two adjacent finder patterns: versions 1 to 40, with a tolerance. */
const MIN_SPAN_MODULES = 11;
const MAX_SPAN_MODULES = 200;
const MAX_MODULE_SIZE_RATIO = 1.6;
const MAX_LAYOUT_ERROR = 0.45;
const PATTERN_RADIUS_MODULES = 3.5;
/** From a pattern's center: its own half, the quiet zone and a tolerance. */
const MARGIN_MODULES = 10;

/** Pixels per module of each attempt. The decoder's thresholds depend on the scale. */
const MODULE_SIZES_PX = [4, 6, 3];
const MAX_REGION_SIDE_PX = 1000;
const MAX_REGION_COUNT = 3;
const DECODER_OPTIONS = { format: 'RGBA', effort: 4, timeLimit: Infinity };

const toPoint = ({ x, y }) => [x, y];

/** Skia copies an upright, unscaled box 30 times as fast as it resamples one. */
function findPatternsWithin(image, corners) {
  const marginBox = expandBox(getBoundingBox(corners), SEARCH_MARGIN_PX);
  const box = roundBox(
    intersectBoxes(marginBox, { x: 0, y: 0, width: image.width, height: image.height }),
  );
  const toImage = (pattern) => ({ ...pattern, x: box.x + pattern.x, y: box.y + pattern.y });
  const isInside = (pattern) => containsPoint(corners, toPoint(toImage(pattern)));
  const pixels = image.readPixels({ ...box, corners: getBoxCorners(box) });
  return findFinderPatterns(pixels, isInside).map(toImage);
}

function canShareCode(first, second) {
  const [smaller, larger] = [first.moduleSize, second.moduleSize].sort((a, b) => a - b);
  const span = (2 * getDistance(toPoint(first), toPoint(second))) / (smaller + larger);
  return (
    larger <= MAX_MODULE_SIZE_RATIO * smaller &&
    span >= MIN_SPAN_MODULES &&
    span <= MAX_SPAN_MODULES
  );
}

/** Returns the square that has three patterns in its corners, and its `error` from a true square. */
function createRegion(topLeft, topRight, bottomLeft) {
  const [acrossX, acrossY] = [topRight.x - topLeft.x, topRight.y - topLeft.y];
  const [downX, downY] = [bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y];
  const span = (Math.hypot(acrossX, acrossY) + Math.hypot(downX, downY)) / 2;
  const patterns = [topLeft, topRight, bottomLeft];
  const moduleSizes = patterns.map(({ moduleSize }) => moduleSize);
  const spanModules = (3 * span) / (moduleSizes[0] + moduleSizes[1] + moduleSizes[2]);
  const sizeError = Math.log(Math.max(...moduleSizes) / Math.min(...moduleSizes));
  const error = Math.hypot(downX + acrossY, downY - acrossX) / span + sizeError / 2;
  return { patterns, spanModules, error };
}

/** Returns the regions that may hold a code, the most likely first. */
function listRegions(patterns) {
  const regions = patterns.flatMap((topLeft) => {
    const others = patterns.filter((other) => canShareCode(topLeft, other));
    return others.flatMap((topRight) =>
      others.map((other) => createRegion(topLeft, topRight, other)),
    );
  });
  return regions
    .filter(({ error }) => error <= MAX_LAYOUT_ERROR)
    .sort((first, second) => first.error - second.error);
}

/** An outline that runs through a code leaves some of its patterns outside. */
function findRegions(image, corners) {
  const patterns = findPatternsWithin(image, corners);
  const regions = listRegions(patterns);
  const frame = getFullFrameCorners(image);
  if (regions.length > 0 || patterns.length === 0 || String(corners) === String(frame))
    return regions;
  const isInside = (pattern) => containsPoint(corners, toPoint(pattern));
  return listRegions(findPatternsWithin(image, frame)).filter((region) =>
    region.patterns.some(isInside),
  );
}

function decodePixels(pixels) {
  let hasGuessedCharset = false;
  function textDecoder(bytes, eci) {
    const segment = decodeSegment(bytes, eci);
    hasGuessedCharset ||= segment.hasGuessedCharset;
    return segment.text;
  }
  try {
    const text = decodeQR(pixels, { ...DECODER_OPTIONS, textDecoder });
    return { text, hasGuessedCharset };
  } catch {
    // The decoder throws if it finds no readable code.
    return null;
  }
}

/** Resolves to the code in `region`, or null. The decoder tolerates little perspective. */
async function decodeRegion(image, region, outline, yieldIfDue) {
  const { spanModules } = region;
  const matrices = [fitToTimingPatterns(image, region), fitToOutline(outline, region)];
  const getCorners = (matrix, marginModules) =>
    transformPoints(matrix, getBoxCorners(expandBox(UNIT_BOX, marginModules / spanModules)));
  for (const moduleSize of MODULE_SIZES_PX) {
    const side = Math.min(
      Math.round((spanModules + 2 * MARGIN_MODULES) * moduleSize),
      MAX_REGION_SIDE_PX,
    );
    for (const matrix of matrices.filter(Boolean)) {
      await yieldIfDue();
      const corners = getCorners(matrix, MARGIN_MODULES);
      const code = decodePixels(image.readPixels({ corners, width: side, height: side }));
      if (code) return { ...code, corners: getCorners(matrix, PATTERN_RADIUS_MODULES) };
    }
  }
  return null;
}

/**
 * Resolves to the QR codes within `corners` of `image`, as { text, hasGuessedCharset, corners }. The
 * decoder only sees squares in which three finder patterns lie, so a card without a code costs one
 * sparse search.
 */
export async function decodeQrCodes(image, corners) {
  // The recognizer's first inference starts meanwhile, on its own threads.
  await yieldToEventLoop();
  const yieldIfDue = createYielder();
  const codes = [];
  let regions = findRegions(image, corners);
  for (let count = 0; count < MAX_REGION_COUNT && regions.length > 0; count += 1) {
    const code = await decodeRegion(image, regions.shift(), corners, yieldIfDue);
    if (!code) continue;
    if (codes.every(({ text }) => text !== code.text)) codes.push(code);
    const isDecoded = (pattern) => containsPoint(code.corners, toPoint(pattern));
    regions = regions.filter((other) => !other.patterns.some(isDecoded));
  }
  return codes;
}
