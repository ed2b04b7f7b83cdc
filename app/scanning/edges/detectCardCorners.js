import { shiftCorners } from '../geometry';
import { computeEdgeMap } from './edgeMap';
import { findImpliedLines } from './findImpliedLines';
import { findLines } from './findLines';
import { findQuadrilaterals } from './findQuadrilaterals';
import { findSegments } from './findSegments';
import { MIN_CERTAIN_QUALITY } from './isSafeCrop';
import { createSideLines } from './lineGeometry';
import { createSupportMap, traceLine } from './lineSupport';
import { rateQuadrilateral } from './rateQuadrilateral';
import { selectCard } from './selectCard';
import { widenOutline } from './widenOutline';

/** Size of the downscaled copy, which all pixel constants in this directory refer to. */
const WORKING_PIXEL_COUNT = 40_000;

function findCard(pixels) {
  const edgeMap = computeEdgeMap(pixels);
  const { segments, detailIndices } = findSegments(edgeMap);
  const visibleLines = findLines(segments, pixels.width);
  const supportMap = createSupportMap(edgeMap, segments);
  const lines = [...visibleLines, ...findImpliedLines(visibleLines, pixels)].map((line) =>
    traceLine(supportMap, line),
  );
  const quadrilaterals = findQuadrilaterals(lines).map((quadrilateral) =>
    rateQuadrilateral(quadrilateral, pixels),
  );
  return selectCard(quadrilaterals, detailIndices, pixels);
}

/** The top side of clockwise corners is the one that points most nearly to the right. */
function startAtTopLeft(corners) {
  const directions = createSideLines(corners).map((side) => side.directionX);
  return shiftCorners(corners, directions.indexOf(Math.max(...directions)));
}

/**
 * Returns the card's corners in source pixels, clockwise from top-left, or null if no card stands
 * out from a background. A corner can be outside the frame.
 *
 * `readPixels(maxSide)` returns a downscaled copy of the source as `{data, width, height}` in RGBA.
 */
export function detectCardCorners({ width, height, readPixels }) {
  const elongation = Math.max(width / height, height / width);
  const pixels = readPixels(Math.round(Math.sqrt(WORKING_PIXEL_COUNT * elongation)));
  const card = findCard(pixels);
  if (!card) return null;
  const corners =
    card.quality >= MIN_CERTAIN_QUALITY ? card.corners : widenOutline(card.corners, pixels);
  // Lines pass through pixel centers, which are half a pixel from the pixels' origins.
  return startAtTopLeft(corners).map(([x, y]) => [
    ((x + 0.5) * width) / pixels.width,
    ((y + 0.5) * height) / pixels.height,
  ]);
}
