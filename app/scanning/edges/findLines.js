import { saturateValue } from './edgeMap';
import {
  createLine,
  fitLine,
  getOffset,
  getPixelPoint,
  getPointAt,
  getPosition,
  getSine,
} from './lineGeometry';

/** Limits within which a segment continues a line. The gap is a multiple of their mean length. */
const MAX_MERGE_OFFSET = 1.5;
const MAX_MERGE_SINE = 0.2;
const MAX_MERGE_GAP = 2;
/** The sum of strength and contrast, and the length in pixels, that give half of the top rank. */
const HALF_RANK_VISIBILITY = 24;
const HALF_RANK_LENGTH = 40;
/** Any two pixels are collinear, so they are no evidence of a line. */
const TRIVIAL_PIXEL_COUNT = 2;

const getSegmentWeight = ({ indices, strength, contrast }) =>
  (indices.length - TRIVIAL_PIXEL_COUNT) * saturateValue(strength + contrast, HALF_RANK_VISIBILITY);

/** Saturates with length, so that long background lines do not displace a card's short sides. */
const getGroupRank = ({ indices, weight }) => weight / (indices.length + HALF_RANK_LENGTH);

function isContinuation(line, segmentLine, maxGap) {
  if (Math.abs(getOffset(line, segmentLine.x, segmentLine.y)) > MAX_MERGE_OFFSET) return false;
  const meanLength = line.halfLength + segmentLine.halfLength;
  const gap = Math.abs(getPosition(line, segmentLine.x, segmentLine.y)) - meanLength;
  const sine = Math.abs(getSine(line, segmentLine));
  return (
    sine <= MAX_MERGE_SINE &&
    sine * segmentLine.halfLength <= MAX_MERGE_OFFSET &&
    gap <= Math.min(maxGap, MAX_MERGE_GAP * meanLength)
  );
}

function mergeSegments(weightedSegments, width, maxGap) {
  const groups = [];
  for (const { indices, weight } of weightedSegments) {
    const segmentLine = fitLine(indices, width);
    const group = groups.find(({ line }) => isContinuation(line, segmentLine, maxGap));
    if (group) {
      group.indices = group.indices.concat(indices);
      group.weight += weight;
      group.line = fitLine(group.indices, width);
    } else {
      groups.push({ indices, weight, line: segmentLine });
    }
  }
  return groups;
}

/** Returns the group's line from its first pixel to its last. */
function trimLine({ line, indices }, width) {
  const positions = indices.map((index) => getPosition(line, ...getPixelPoint(index, width)));
  return createLine(
    getPointAt(line, Math.min(...positions)),
    getPointAt(line, Math.max(...positions)),
  );
}

/**
 * Returns the most prominent lines first. Collinear segments up to `maxGap` pixels apart, as around
 * a thumb, form one line.
 */
export function findLines(segments, width, { maxSegmentCount, maxLineCount, maxGap }) {
  const weightedSegments = segments
    .map((segment) => ({ indices: segment.indices, weight: getSegmentWeight(segment) }))
    .sort((first, second) => second.weight - first.weight)
    .slice(0, maxSegmentCount);
  return mergeSegments(weightedSegments, width, maxGap)
    .sort((first, second) => getGroupRank(second) - getGroupRank(first))
    .slice(0, maxLineCount)
    .map((group) => trimLine(group, width));
}
