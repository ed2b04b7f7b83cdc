import { isCredentialList } from './credentials';
import { getHorizontalGap, getSizeRatio, getVerticalGap, isAligned } from './layout';
import {
  hasOrganizationWord,
  hasRole,
  isCommonWord,
  isOrganizationWord,
  isPersonalName,
} from './lexicon';

const MIN_SIGN_SIZE_SCORE = 1.75;
const MAX_EQUAL_SIZE_RATIO = 1.15;
const MAX_PART_SIZE_RATIO = 2.5;
const MAX_LINE_GAP_LINES = 0.9;
const MAX_SIGN_GAP_LINES = 0.5;
const MAX_WORD_GAP_LINES = 1.5;

/** Whether `segment` is as large as a shop's name usually is. */
export function hasSignSize(segment, card) {
  return card.scoreSize(segment) > MIN_SIGN_SIZE_SCORE;
}

export function isBesidePhone(segment, card) {
  const { below, right } = card.neighborsBySegment.get(segment);
  return (
    (below?.kind === 'phone' && getVerticalGap(segment, below) < MAX_LINE_GAP_LINES) ||
    (right?.kind === 'phone' && getHorizontalGap(segment, right) < MAX_WORD_GAP_LINES)
  );
}

/** The line above "Seafood Restaurant" usually names the business. */
export function isAboveBusinessType(segment, card) {
  const { below } = card.getFreeNeighbors(segment);
  return (
    Boolean(below) &&
    hasOrganizationWord(below) &&
    !hasRole(below) &&
    (isOrganizationWord(below.words[0]) ||
      below.words.filter((word) => word.length > 2).every(isCommonWord))
  );
}

/** Whether the large `segments` continue in a line of the same size, as a shop's name does. */
export function isPartOfSign(segments, card) {
  const { above } = card.neighborsBySegment.get(segments[0]);
  const { below } = card.neighborsBySegment.get(segments.at(-1));
  return [above, below].some(
    (neighbor) =>
      neighbor?.kind === 'text' &&
      hasSignSize(neighbor, card) &&
      getSizeRatio(segments[0], neighbor) < MAX_EQUAL_SIZE_RATIO &&
      segments.some((segment) => getVerticalGap(segment, neighbor) < MAX_SIGN_GAP_LINES) &&
      neighbor.words.every(isCommonWord) &&
      !hasRole(neighbor),
  );
}

export function isBesideCredentials(segments, card) {
  const { above } = card.neighborsBySegment.get(segments[0]);
  const { below, right } = card.neighborsBySegment.get(segments.at(-1));
  return [above, below, right].some(
    (neighbor) =>
      neighbor?.kind === 'text' &&
      neighbor.text.length > 2 &&
      getVerticalGap(segments[0], neighbor) < MAX_LINE_GAP_LINES &&
      getHorizontalGap(segments[0], neighbor) < MAX_WORD_GAP_LINES &&
      isCredentialList(neighbor.text),
  );
}

/** Returns the segments that may hold the rest of a name that starts with `segment`. */
export function findContinuations(segment, card) {
  const { below, right } = card.getFreeNeighbors(segment);
  const isBelow =
    below && getVerticalGap(segment, below) < MAX_LINE_GAP_LINES && isAligned(segment, below);
  const isBeside = right && getHorizontalGap(segment, right) < MAX_WORD_GAP_LINES;
  return [isBelow && below, isBeside && right].filter(
    (next) =>
      next &&
      getSizeRatio(segment, next) < MAX_PART_SIZE_RATIO &&
      !hasRole(next) &&
      (segment.words.length === 1 ||
        (next.words.length === 1 &&
          getSizeRatio(segment, next) < MAX_EQUAL_SIZE_RATIO &&
          !isCommonWord(next.words[0]) &&
          (isPersonalName(next.words[0]) ||
            card.localParts.some((part) => part.includes(next.words[0]))))),
  );
}
