import { getMinAlignment, saturateValue } from './edgeMap';

// Support is the evidence, from 0 to 1, that a line follows the border of a card.

const MIN_SUPPORT_ALIGNMENT = getMinAlignment(18);
/** Distance in pixels between samples along a line. */
const SAMPLE_SPACING = 2;
const HALF_SUPPORT_STRENGTH = 2;
const HALF_SUPPORT_CONTRAST = 12;
/** The share of a segment's support that depends on its contrast. */
const CONTRAST_SHARE = 0.4;
const ISOLATED_PIXEL_SUPPORT = 0.4;
/** Assumed for the parts of a side outside the frame, and as the least for an implied line. */
const UNSEEN_SUPPORT = 0.33;

/** Returns `edgeMap` with `supports`, the support that each pixel gives to a line along it. */
export function createSupportMap(edgeMap, segments) {
  const supports = new Float32Array(edgeMap.strengths.length);
  edgeMap.indices.forEach((index) => {
    supports[index] = ISOLATED_PIXEL_SUPPORT;
  });
  segments.forEach(({ indices, strength, contrast }) => {
    const contrastLoss = CONTRAST_SHARE * (1 - saturateValue(contrast, HALF_SUPPORT_CONTRAST));
    const support = saturateValue(strength, HALF_SUPPORT_STRENGTH) * (1 - contrastLoss);
    for (let member = 0; member < indices.length; member += 1) supports[indices[member]] = support;
  });
  return { ...edgeMap, supports };
}

/** The range of positions in which `origin + position * direction` stays from 0 to `size` - 1. */
function getVisibleRange(origin, direction, size) {
  if (direction === 0) return origin >= 0 && origin <= size - 1 ? [-Infinity, Infinity] : [0, 0];
  const positions = [-origin / direction, (size - 1 - origin) / direction];
  return direction > 0 ? positions : positions.reverse();
}

/**
 * Samples the support along `line`, for constant-time queries of any part within `maxDistance` of
 * its midpoint.
 */
export function traceLine(supportMap, line, maxDistance = Infinity) {
  const { width, height, supports, cosines, sines } = supportMap;
  const { x, y, directionX, directionY, halfLength, isImplied = false } = line;
  const [startX, endX] = getVisibleRange(x, directionX, width);
  const [startY, endY] = getVisibleRange(y, directionY, height);
  const visibleStart = Math.max(startX, startY);
  // The sample positions do not depend on `maxDistance`.
  const skippedCount = Math.max(0, Math.floor((-maxDistance - visibleStart) / SAMPLE_SPACING));
  const start = visibleStart + skippedCount * SAMPLE_SPACING;
  const end = Math.min(endX, endY, maxDistance);
  const sampleCount = Math.max(0, Math.ceil((end - start) / SAMPLE_SPACING));
  const cosine = directionX * directionX - directionY * directionY;
  const sine = 2 * directionX * directionY;
  const crossStep = cosine > 0 ? width : 1;
  const minSupport = isImplied ? UNSEEN_SUPPORT : 0;
  const supportSums = new Float32Array(sampleCount + 1);
  for (let sample = 0; sample < sampleCount; sample += 1) {
    const position = start + sample * SAMPLE_SPACING;
    // `| 0` truncates without the function call of Math.round.
    const row = (y + position * directionY + 0.5) | 0;
    const center = row * width + ((x + position * directionX + 0.5) | 0);
    let support = minSupport;
    for (let index = center - crossStep; index <= center + crossStep; index += crossStep) {
      if (
        supports[index] > support &&
        cosines[index] * cosine + sines[index] * sine >= MIN_SUPPORT_ALIGNMENT
      ) {
        support = supports[index];
      }
    }
    supportSums[sample + 1] = supportSums[sample] + support;
  }
  return { x, y, directionX, directionY, halfLength, isImplied, start, sampleCount, supportSums };
}

/** The integral of a traced line's support up to `position`, with `unseenSupport` outside the frame. */
export function integrateSupport(line, position, unseenSupport = UNSEEN_SUPPORT) {
  let sample = Math.round((position - line.start) / SAMPLE_SPACING);
  if (sample < 0) sample = 0;
  else if (sample > line.sampleCount) sample = line.sampleCount;
  const excess = line.supportSums[sample] - unseenSupport * sample;
  return unseenSupport * position + excess * SAMPLE_SPACING;
}

/** Mean support of a traced line between two positions, counting none outside the frame. */
export const getVisibleSupport = (line, from, to) =>
  (integrateSupport(line, to, 0) - integrateSupport(line, from, 0)) / (to - from);
