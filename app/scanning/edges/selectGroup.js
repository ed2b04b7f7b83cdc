import { getRatio, sumBy } from '../../utils/numbers';
import { getOffset } from './lineGeometry';
import { measureSurround } from './measureSurround';
import { getCandidateScore } from './outlineScore';

export const MIN_MEMBER_QUALITY = -2.5;
const MAX_REFERENCE_COUNT = 16;
/** Cards differ in size only by format and perspective. */
export const MAX_PERIMETER_RATIO = 1.3;
const MIN_REFERENCE_PERIMETER_RATIO = 1.08;
/** For a side that has the table inside it, and for one that has something else outside it. */
const INVERTED_SIDE_PENALTY = 2;
const INNER_SIDE_PENALTY = 0.5;
/** In pixels. */
const MAX_OVERLAP = 2.5;

/** Returns how far all of `corners` lie outside one of `sides`. */
const getClearance = (sides, corners) =>
  Math.max(...sides.map((side) => -Math.max(...corners.map(([x, y]) => getOffset(side, x, y)))));

/** Returns the distance between two outlines, which is negative if they overlap. */
export const getGap = (first, second) =>
  Math.max(getClearance(first.sides, second.corners), getClearance(second.sides, first.corners));

const getSidePenalty = ({ inside, outside }) =>
  INVERTED_SIDE_PENALTY * Math.max(0, inside - outside) + INNER_SIDE_PENALTY * (1 - outside);

/** Ranks the outlines of one card, which may follow a panel's or a neighbor's edge. */
const getScore = (candidate, pixels) =>
  getCandidateScore(candidate) - sumBy(measureSurround(pixels, candidate.corners), getSidePenalty);

const sortByScore = (candidates, pixels) =>
  candidates
    .map((candidate) => ({ ...candidate, score: getScore(candidate, pixels) }))
    .sort((first, second) => second.score - first.score);

/** Four cards outweigh the outline around them, and a card outweighs one of its panels. */
const getGroupWeight = (group) =>
  sumBy(group, ({ quality, perimeter }) => (quality - MIN_MEMBER_QUALITY) * perimeter) *
  sumBy(group, ({ insideCount }) => insideCount) ** 2;

/** Returns the best of `sortedCandidates` that have about `perimeter` and do not overlap. */
function collectGroup(sortedCandidates, perimeter, members = []) {
  const group = [...members];
  for (const candidate of sortedCandidates) {
    if (getRatio(candidate.perimeter, perimeter) > MAX_PERIMETER_RATIO) continue;
    if (group.every((member) => getGap(member, candidate) >= -MAX_OVERLAP)) group.push(candidate);
  }
  return group;
}

function listReferencePerimeters(candidates) {
  const perimeters = [];
  for (const { perimeter } of [...candidates].sort(
    (first, second) => second.quality - first.quality,
  )) {
    const isNew = perimeters.every(
      (other) => getRatio(other, perimeter) >= MIN_REFERENCE_PERIMETER_RATIO,
    );
    if (isNew) perimeters.push(perimeter);
  }
  return perimeters.slice(0, MAX_REFERENCE_COUNT);
}

/** Returns the `candidates` of one size that do not overlap and are most likely whole cards. */
export function selectGroup(candidates, pixels) {
  const sortedCandidates = sortByScore(candidates, pixels);
  const [group = []] = listReferencePerimeters(candidates)
    .map((perimeter) => collectGroup(sortedCandidates, perimeter))
    .sort((first, second) => getGroupWeight(second) - getGroupWeight(first));
  return group;
}

/** Returns `group` followed by the `candidates` that have its size and overlap no member. */
export function extendGroup(group, candidates, pixels) {
  const meanPerimeter = sumBy(group, ({ perimeter }) => perimeter) / group.length;
  return collectGroup(sortByScore(candidates, pixels), meanPerimeter, group);
}
