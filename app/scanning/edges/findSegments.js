import { BYTES_PER_PIXEL } from '../pixelFormat';
import { CHANNEL_COUNT, getMinAlignment, saturateValue } from './edgeMap';

const MIN_SEGMENT_ALIGNMENT = getMinAlignment(18);
const MIN_SEGMENT_PIXEL_COUNT = 3;
/** Contrast compares the colors this many pixels to either side of a segment. */
const CONTRAST_DISTANCE = 5;
const CONTRAST_SAMPLE_SPACING = 3;
/** Detail is the strong edges that form no straight run: text, mostly. */
const MAX_DETAIL_PIXEL_COUNT = 2;
const MIN_DETAIL_STRENGTH = 25;
/** The sum of strength and contrast that gives half of the top weight. */
const HALF_WEIGHT_VISIBILITY = 24;
/** Any two pixels are collinear, so they are no evidence of a line. */
const TRIVIAL_PIXEL_COUNT = 2;

/** Collects the available edge pixels that connect to `seedIndex` and share its orientation. */
function growSegment({ cosines, sines }, seedIndex, isAvailable, neighborSteps) {
  const indices = [seedIndex];
  let cosineSum = cosines[seedIndex];
  let sineSum = sines[seedIndex];
  isAvailable[seedIndex] = 0;
  for (let member = 0; member < indices.length; member += 1) {
    const memberIndex = indices[member];
    for (let neighbor = 0; neighbor < neighborSteps.length; neighbor += 1) {
      const index = memberIndex + neighborSteps[neighbor];
      if (isAvailable[index] === 0) continue;
      const alignment = (cosines[index] * cosineSum + sines[index] * sineSum) / indices.length;
      if (alignment < MIN_SEGMENT_ALIGNMENT) continue;
      isAvailable[index] = 0;
      indices.push(index);
      cosineSum += cosines[index];
      sineSum += sines[index];
    }
  }
  return indices;
}

/** Is high where two surfaces meet, and low along a thin line such as wood grain or a text row. */
function measureContrast({ data, width, cosines }, indices) {
  const step = CONTRAST_DISTANCE * BYTES_PER_PIXEL * (cosines[indices[0]] > 0 ? width : 1);
  let energy = 0;
  let sampleCount = 0;
  for (let member = 1; member < indices.length; member += CONTRAST_SAMPLE_SPACING) {
    const before = indices[member] * BYTES_PER_PIXEL - step;
    const after = before + 2 * step;
    if (before < 0 || after >= data.length) continue;
    for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) {
      const difference = data[after + channel] - data[before + channel];
      energy += difference * difference;
    }
    sampleCount += CHANNEL_COUNT;
  }
  return sampleCount > 0 ? Math.sqrt(energy / sampleCount) : 0;
}

/**
 * Groups the edge pixels into straight runs. Returns `segments` as `{indices, strength, contrast,
 * weight}`, the heaviest first, and `detailIndices`, one pixel for each fragment of fine detail.
 */
export function findSegments(edgeMap) {
  const { width, strengths } = edgeMap;
  const neighborSteps = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const isAvailable = strengths.slice();
  const addStrength = (sum, index) => sum + strengths[index];
  const segments = [];
  const detailIndices = [];
  edgeMap.indices.forEach((seedIndex) => {
    if (isAvailable[seedIndex] === 0) return;
    const indices = growSegment(edgeMap, seedIndex, isAvailable, neighborSteps);
    if (indices.length >= MIN_SEGMENT_PIXEL_COUNT) {
      const strength = indices.reduce(addStrength, 0) / indices.length;
      const contrast = measureContrast(edgeMap, indices);
      const visibility = saturateValue(strength + contrast, HALF_WEIGHT_VISIBILITY);
      const weight = (indices.length - TRIVIAL_PIXEL_COUNT) * visibility;
      segments.push({ indices, strength, contrast, weight });
    }
    if (indices.length <= MAX_DETAIL_PIXEL_COUNT && strengths[seedIndex] >= MIN_DETAIL_STRENGTH) {
      detailIndices.push(seedIndex);
    }
  });
  segments.sort((first, second) => second.weight - first.weight);
  return { segments, detailIndices };
}
