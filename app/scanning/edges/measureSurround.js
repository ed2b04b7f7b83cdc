import { clamp } from '../../utils/numbers';
import { BYTES_PER_PIXEL } from '../pixelFormat';
import { createSideLines } from './lineGeometry';

const SAMPLE_POSITIONS = [-0.8, -0.5, -0.2, 0.2, 0.5, 0.8];
/** In pixels from a side, where its two colors no longer mix. */
const SAMPLE_DISTANCE = 2;
/** Color distance, summed over the channels, that gives a similarity of one half. */
const HALF_SIMILARITY_DISTANCE = 40;

export const getColorDistance = (data, offset, otherOffset) =>
  Math.abs(data[offset] - data[otherOffset]) +
  Math.abs(data[offset + 1] - data[otherOffset + 1]) +
  Math.abs(data[offset + 2] - data[otherOffset + 2]);

/** Returns the one of the byte `offsets` whose pixel has the median green. */
export const findMedianSample = (data, offsets) =>
  [...offsets].sort((first, second) => data[first + 1] - data[second + 1])[offsets.length / 2];

/** Returns the byte offsets of samples along `side`, at `distance` toward the outline's inside. */
const sampleSide = ({ width, height }, side, distance) =>
  SAMPLE_POSITIONS.map((fraction) => {
    const position = fraction * side.halfLength;
    const x = Math.round(side.x + position * side.directionX - distance * side.directionY);
    const y = Math.round(side.y + position * side.directionY + distance * side.directionX);
    const row = clamp(y, 0, height - 1);
    return (row * width + clamp(x, 0, width - 1)) * BYTES_PER_PIXEL;
  });

/**
 * Returns for each side of `corners` how much the color just `inside` and just `outside` it is the
 * table's, from 0 to 1. The table's color is the median around the outline.
 */
export function measureSurround(pixels, corners) {
  const { data } = pixels;
  const sides = createSideLines(corners);
  const outerSamples = sides.map((side) => sampleSide(pixels, side, -SAMPLE_DISTANCE));
  const tableOffset = findMedianSample(data, outerSamples.flat());
  const getSimilarity = (offsets) =>
    offsets.reduce((sum, offset) => {
      const distance = getColorDistance(data, offset, tableOffset) / HALF_SIMILARITY_DISTANCE;
      return sum + 1 / (1 + distance * distance);
    }, 0) / offsets.length;
  return sides.map((side, index) => ({
    inside: getSimilarity(sampleSide(pixels, side, SAMPLE_DISTANCE)),
    outside: getSimilarity(outerSamples[index]),
  }));
}
