import {
  createProjection,
  getBoxCorners,
  getSize,
  shiftCorners,
  transformPoints,
  UNIT_SIZE,
} from '../geometry';
import { BYTES_PER_PIXEL } from '../pixelFormat';
import { findMedianSample, getColorDistance } from './measureSurround';

const ROW_SAMPLE_COUNT = 32;
/** Rows this close to the outline, in pixels, mix the colors of both its sides. */
const FIRST_ROW_DISTANCE = 2;
const MIN_BAND_ROW_COUNT = 3;
/** A band ends within this many rows of a row without ink, its margin. */
const MAX_EDGE_ROW_COUNT = 2;
/** As a fraction of the outline's extent in that direction. */
const MAX_BAND_DEPTH = 0.6;
/** Color distances, summed over the channels. */
const MAX_PAPER_DISTANCE = 36;
const MIN_INK_DISTANCE = 90;
/** Shares of a row's samples, then of a band's. A thumb covers a fifth of them. */
const MIN_ROW_PAPER_SHARE = 0.3;
const MIN_MARGIN_PAPER_SHARE = 0.68;
const MIN_BAND_PAPER_SHARE = 0.55;
const MIN_BAND_INK_SHARE = 0.02;

/** Returns the byte offsets of samples along the row at `y`, or null if it leaves the frame. */
function sampleRow({ width, height }, projection, y) {
  const [[startX, startY], [endX, endY]] = transformPoints(projection, [
    [0.05, y],
    [0.95, y],
  ]);
  const offsets = [];
  for (let index = 0; index < ROW_SAMPLE_COUNT; index += 1) {
    const fraction = index / (ROW_SAMPLE_COUNT - 1);
    const column = Math.round(startX + (endX - startX) * fraction);
    const row = Math.round(startY + (endY - startY) * fraction);
    if (!(column >= 0 && column < width && row >= 0 && row < height)) return null;
    offsets.push((row * width + column) * BYTES_PER_PIXEL);
  }
  return offsets;
}

function countSamples(data, offsets, paperOffset) {
  let paperCount = 0;
  let inkCount = 0;
  for (let index = 0; index < offsets.length; index += 1) {
    const distance = getColorDistance(data, offsets[index], paperOffset);
    if (distance <= MAX_PAPER_DISTANCE) paperCount += 1;
    else if (distance >= MIN_INK_DISTANCE) inkCount += 1;
  }
  return { paperCount, inkCount };
}

/**
 * Returns the depth of a printed band above the top side, as a fraction of the outline's height,
 * or 0. A band has one color, holds ink, and ends; a desk has no ink and a page does not end.
 */
function measureBandDepth(pixels, projection, outlineHeight) {
  let paperOffset;
  let paperCount = 0;
  let inkCount = 0;
  let marginRowIndex = -Infinity;
  for (let rowCount = 0; rowCount < MAX_BAND_DEPTH * outlineHeight; rowCount += 1) {
    const depth = (FIRST_ROW_DISTANCE + rowCount) / outlineHeight;
    const offsets = sampleRow(pixels, projection, -depth);
    if (!offsets) return 0;
    paperOffset ??= findMedianSample(pixels.data, offsets);
    const row = countSamples(pixels.data, offsets, paperOffset);
    if (row.paperCount < MIN_ROW_PAPER_SHARE * ROW_SAMPLE_COUNT) {
      const sampleCount = rowCount * ROW_SAMPLE_COUNT;
      const isPrinted =
        paperCount >= MIN_BAND_PAPER_SHARE * sampleCount &&
        inkCount >= MIN_BAND_INK_SHARE * sampleCount;
      const hasStraightEdge = rowCount - marginRowIndex <= MAX_EDGE_ROW_COUNT;
      return rowCount >= MIN_BAND_ROW_COUNT && isPrinted && hasStraightEdge ? depth : 0;
    }
    if (row.paperCount >= MIN_MARGIN_PAPER_SHARE * ROW_SAMPLE_COUNT) marginRowIndex = rowCount;
    paperCount += row.paperCount;
    inkCount += row.inkCount;
  }
  return 0;
}

/** True if a printed band lies along a side of `corners`. */
export const hasAdjacentBand = (corners, pixels) =>
  corners
    .map((_, index) => shiftCorners(corners, index))
    .some(
      (outline) =>
        measureBandDepth(pixels, createProjection(UNIT_SIZE, outline), getSize(outline).height) > 0,
    );

/** Moves each side of `corners` outward over a printed band of the card that it would cut off. */
export function widenOutline(corners, pixels) {
  let outline = corners;
  for (let sideIndex = 0; sideIndex < 4; sideIndex += 1) {
    const projection = createProjection(UNIT_SIZE, outline);
    const depth = measureBandDepth(pixels, projection, getSize(outline).height);
    const box = { x: 0, y: -depth, width: 1, height: 1 + depth };
    outline = shiftCorners(transformPoints(projection, getBoxCorners(box)), 1);
  }
  return outline;
}
