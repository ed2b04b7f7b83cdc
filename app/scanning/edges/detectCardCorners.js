import { shiftCorners } from '../geometry';
import { computeEdgeMap } from './edgeMap';
import { findLines } from './findLines';
import { findQuadrilaterals } from './findQuadrilaterals';
import { traceLine } from './lineSupport';
import { scoreQuadrilateral } from './scoreQuadrilateral';

/** Size of the downscaled copy that the detector works on. */
const WORKING_PIXEL_COUNT = 40_000;
const MIN_SCORE = -3;

function startAtTopLeft(corners) {
  const getTopSideRun = (index) => {
    const [[startX, startY], [endX, endY]] = shiftCorners(corners, index);
    return (endX - startX) / Math.hypot(endX - startX, endY - startY);
  };
  const runs = corners.map((_, index) => getTopSideRun(index));
  return shiftCorners(corners, runs.indexOf(Math.max(...runs)));
}

export function findCandidates(pixels) {
  const edgeMap = computeEdgeMap(pixels);
  const lines = findLines(edgeMap).map((line) => traceLine(edgeMap, line));
  return findQuadrilaterals(lines)
    .map((sides) => scoreQuadrilateral(sides, edgeMap))
    .sort((first, second) => second.score - first.score);
}

/**
 * Returns the card's corners in source pixels, clockwise from top-left, or null if no card stands
 * out from a background. `readPixels(maxSide)` returns a downscaled RGBA copy of the source.
 */
export function detectCardCorners({ width, height, readPixels }) {
  const elongation = Math.max(width / height, height / width);
  const pixels = readPixels(Math.round(Math.sqrt(WORKING_PIXEL_COUNT * elongation)));
  const [best] = findCandidates(pixels);
  if (!best || best.score < MIN_SCORE) return null;
  return startAtTopLeft(best.corners).map(([x, y]) => [
    ((x + 0.5) * width) / pixels.width,
    ((y + 0.5) * height) / pixels.height,
  ]);
}
