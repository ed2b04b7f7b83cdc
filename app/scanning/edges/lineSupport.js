import { getMinAlignment } from './edgeMap';

const MIN_SUPPORT_ALIGNMENT = getMinAlignment(18);
/** Distance in pixels between samples along a line. */
const SAMPLE_SPACING = 2;
/** Edge strength that gives half of the full support. */
const HALF_SUPPORT_STRENGTH = 4;

/** The range of positions in which `origin + position * direction` stays from 0 to `size` - 1. */
function getVisibleRange(origin, direction, size) {
  const positions = [-origin / direction, (size - 1 - origin) / direction];
  return direction === 0 ? [-Infinity, Infinity] : positions.sort((a, b) => a - b);
}

/**
 * Samples the edge pixels that run along `line`. Adds `start`, the position of the first sample,
 * `edgeIndices`, the pixel of each sample or 0, and `supportSums`, the prefix sums of the support.
 */
export function traceLine({ width, height, strengths, cosines, sines }, line) {
  const { x, y, directionX, directionY } = line;
  const [startX, endX] = getVisibleRange(x, directionX, width);
  const [startY, endY] = getVisibleRange(y, directionY, height);
  const start = Math.max(startX, startY);
  const sampleCount = Math.max(0, Math.ceil((Math.min(endX, endY) - start) / SAMPLE_SPACING));
  const cosine = directionX * directionX - directionY * directionY;
  const sine = 2 * directionX * directionY;
  const crossStep = cosine > 0 ? width : 1;
  const edgeIndices = new Int32Array(sampleCount);
  const supportSums = new Float32Array(sampleCount + 1);
  for (let sample = 0; sample < sampleCount; sample += 1) {
    const position = start + sample * SAMPLE_SPACING;
    const center =
      ((y + position * directionY + 0.5) | 0) * width + ((x + position * directionX + 0.5) | 0);
    let strength = 0;
    for (let index = center - crossStep; index <= center + crossStep; index += crossStep) {
      if (
        strengths[index] > strength &&
        cosines[index] * cosine + sines[index] * sine >= MIN_SUPPORT_ALIGNMENT
      ) {
        strength = strengths[index];
        edgeIndices[sample] = index;
      }
    }
    supportSums[sample + 1] = supportSums[sample] + strength / (strength + HALF_SUPPORT_STRENGTH);
  }
  return { x, y, directionX, directionY, start, sampleCount, edgeIndices, supportSums };
}

/** Index of the sample of a traced line that is nearest to `position`. */
export function getSampleIndex(line, position) {
  const sample = ((position - line.start) / SAMPLE_SPACING + 0.5) | 0;
  if (sample < 0) return 0;
  return sample > line.sampleCount ? line.sampleCount : sample;
}

/** Mean support, from 0 to 1, of a traced line between two positions; 0 outside the image. */
export function getSupport(line, from, to) {
  const { supportSums } = line;
  const sum = supportSums[getSampleIndex(line, to)] - supportSums[getSampleIndex(line, from)];
  return (sum * SAMPLE_SPACING) / (to - from);
}
