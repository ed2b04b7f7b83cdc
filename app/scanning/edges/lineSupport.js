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

/** Samples the support along `line` across the frame, for constant-time queries of any part. */
export function traceLine({ width, height, supports, cosines, sines }, line) {
  const { x, y, directionX, directionY, halfLength, isImplied = false } = line;
  const [startX, endX] = getVisibleRange(x, directionX, width);
  const [startY, endY] = getVisibleRange(y, directionY, height);
  const start = Math.max(startX, startY);
  const sampleCount = Math.max(0, Math.ceil((Math.min(endX, endY) - start) / SAMPLE_SPACING));
  const cosine = directionX * directionX - directionY * directionY;
  const sine = 2 * directionX * directionY;
  const crossStep = cosine > 0 ? width : 1;
  const supportSums = new Float32Array(sampleCount + 1);
  for (let sample = 0; sample < sampleCount; sample += 1) {
    const position = start + sample * SAMPLE_SPACING;
    const center =
      Math.round(y + position * directionY) * width + Math.round(x + position * directionX);
    let support = isImplied ? UNSEEN_SUPPORT : 0;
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

function getSampleIndex({ start, sampleCount }, position) {
  const sample = Math.round((position - start) / SAMPLE_SPACING);
  if (sample < 0) return 0;
  return sample > sampleCount ? sampleCount : sample;
}

/** Mean support of a traced line between two positions, with `unseenSupport` outside the frame. */
export function getSupport(line, from, to, unseenSupport = UNSEEN_SUPPORT) {
  const first = getSampleIndex(line, from);
  const last = getSampleIndex(line, to);
  const excess = line.supportSums[last] - line.supportSums[first] - unseenSupport * (last - first);
  return unseenSupport + (excess * SAMPLE_SPACING) / (to - from);
}
