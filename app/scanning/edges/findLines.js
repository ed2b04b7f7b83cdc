import {
  createLine,
  fitLine,
  getPixelPoint,
  getPointAt,
  getPosition,
  getSine,
} from './lineGeometry';

/** Limits within which a segment continues a line. The gap is a multiple of their mean length. */
const MAX_MERGE_OFFSET = 1.5;
const MAX_MERGE_SINE = 0.2;
const MAX_MERGE_GAP = 2;
/** The length in pixels that gives half of the top rank. */
const HALF_RANK_LENGTH = 40;

/** Saturates with length, so that long background lines do not displace a card's short sides. */
const getGroupRank = ({ indices, weight }) => weight / (indices.length + HALF_RANK_LENGTH);

function isContinuation(line, segmentLine, maxGap) {
  const meanLength = line.halfLength + segmentLine.halfLength;
  const gap = Math.abs(getPosition(line, segmentLine.x, segmentLine.y)) - meanLength;
  const sine = Math.abs(getSine(line, segmentLine));
  return (
    sine <= MAX_MERGE_SINE &&
    sine * segmentLine.halfLength <= MAX_MERGE_OFFSET &&
    gap <= Math.min(maxGap, MAX_MERGE_GAP * meanLength)
  );
}

/** This runs for every pair of a segment and a group, so it inlines `getOffset`, which rejects most. */
function findContinuedGroup(groups, segmentLine, maxGap) {
  const { x, y } = segmentLine;
  for (let index = 0; index < groups.length; index += 1) {
    const { line } = groups[index];
    const offset = (y - line.y) * line.directionX - (x - line.x) * line.directionY;
    if (offset > MAX_MERGE_OFFSET || offset < -MAX_MERGE_OFFSET) continue;
    if (isContinuation(line, segmentLine, maxGap)) return groups[index];
  }
  return null;
}

function mergeSegments(segments, width, maxGap) {
  const groups = [];
  for (const { indices, weight } of segments) {
    const segmentLine = fitLine(indices, width);
    const group = findContinuedGroup(groups, segmentLine, maxGap);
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
  return mergeSegments(segments.slice(0, maxSegmentCount), width, maxGap)
    .sort((first, second) => getGroupRank(second) - getGroupRank(first))
    .slice(0, maxLineCount)
    .map((group) => trimLine(group, width));
}
