import { getMinAlignment } from './edgeMap';
import { fitLine, getOffset, getPosition, getSine } from './lineGeometry';

const MIN_SEGMENT_ALIGNMENT = getMinAlignment(16);
const MIN_SEGMENT_PIXEL_COUNT = 7;
const MAX_SEGMENT_COUNT = 160;
const MAX_LINE_COUNT = 44;
/** Limits, in pixels, within which a segment continues a line. */
const MAX_MERGE_OFFSET = 1.5;
const MAX_MERGE_GAP = 50;
const MAX_MERGE_SINE = 0.14;
/** Edge strength beyond which a segment ranks no higher. */
const SATURATION_STRENGTH = 40;

const compareWeights = (first, second) => second.weight - first.weight;

/** Collects the connected edge pixels that share the orientation of `seedIndex`. */
function growSegment({ width, cosines, sines }, seedIndex, isAvailable, neighborSteps) {
  const indices = [seedIndex];
  let cosineSum = cosines[seedIndex];
  let sineSum = sines[seedIndex];
  isAvailable[seedIndex] = 0;
  for (let member = 0; member < indices.length; member += 1) {
    const memberIndex = indices[member];
    for (let neighbor = 0; neighbor < 8; neighbor += 1) {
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

function getWeight(strengths, indices) {
  const meanStrength = indices.reduce((sum, index) => sum + strengths[index], 0) / indices.length;
  return indices.length * Math.sqrt(Math.min(1, meanStrength / SATURATION_STRENGTH));
}

function findSegments(edgeMap) {
  const { width, strengths } = edgeMap;
  const neighborSteps = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const isAvailable = strengths.slice();
  const segments = [];
  edgeMap.indices.forEach((seedIndex) => {
    if (isAvailable[seedIndex] === 0) return;
    const indices = growSegment(edgeMap, seedIndex, isAvailable, neighborSteps);
    if (indices.length >= MIN_SEGMENT_PIXEL_COUNT) {
      segments.push({ indices, weight: getWeight(strengths, indices) });
    }
  });
  return segments.sort(compareWeights).slice(0, MAX_SEGMENT_COUNT);
}

function isContinuation(line, segment) {
  const offset = Math.abs(getOffset(line, segment.x, segment.y));
  if (offset > 2 * MAX_MERGE_OFFSET) return false;
  const distance = Math.abs(getPosition(line, segment.x, segment.y));
  const sine = Math.abs(getSine(line, segment));
  return (
    offset <= MAX_MERGE_OFFSET &&
    sine <= MAX_MERGE_SINE &&
    sine * segment.halfLength <= MAX_MERGE_OFFSET &&
    distance - line.halfLength - segment.halfLength <= MAX_MERGE_GAP
  );
}

/** Returns the most prominent straight lines; collinear segments, as around a thumb, form one. */
export function findLines(edgeMap) {
  const groups = [];
  for (const { indices, weight } of findSegments(edgeMap)) {
    const segment = fitLine(indices, edgeMap.width);
    const group = groups.find(({ line }) => isContinuation(line, segment));
    if (group) {
      group.indices.push(...indices);
      group.weight += weight;
      group.line = fitLine(group.indices, edgeMap.width);
    } else {
      groups.push({ indices, weight, line: segment });
    }
  }
  return groups
    .sort(compareWeights)
    .slice(0, MAX_LINE_COUNT)
    .map(({ line }) => line);
}
