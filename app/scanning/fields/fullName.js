import { getHorizontalGap, getSizeRatio, getVerticalGap, isAligned } from './layout';
import {
  hasDepartmentWord,
  hasLegalForm,
  hasOrganizationWord,
  hasRole,
  isCommonWord,
  isPersonalName,
} from './lexicon';
import { isClearGivenName, scoreLocalPart, scoreNameWords } from './nameScores';
import { parseName } from './parseName';
import { getLowestConfidence, weighSignals } from './signals';
import { LANDMARK_PREFIXES } from './vocabulary/addressWords';
import { SLOGAN_WORDS } from './vocabulary/functionWords';
import { CJK_SURNAME_PATTERN } from './vocabulary/nameAffixes';
import { CJK_ORGANIZATION_PATTERN } from './vocabulary/organizations';
import { CJK_PATTERN, hasTerm, startsWithTerm } from './words';

const WEIGHTS = {
  wordScore: 1,
  emailScore: 1,
  // A shop's mailbox repeats the shop's name.
  shopEmailScore: -0.6,
  sizeScore: 1,
  isBesidePhone: 1,
  isPersonalDomain: 3,
  isBrandDomain: -2,
  isAboveBusinessType: -1.5,
  isCompany: -5,
  isSlogan: -2,
  isLandmark: -4,
  hasLowercaseWord: -1.5,
  isSplit: -0.5,
  uncertainty: -5,
};
const BASE_SCORE = -2.4;
const MAX_SIZE_SCORE = 1.5;
const MIN_CLEAR_WORD_SCORE = 3;
const MAX_SHOP_WORD_SCORE = -1;
const MAX_EQUAL_SIZE_RATIO = 1.15;
const MAX_WORD_COUNT = 5;
const MAX_LINE_GAP_LINES = 0.9;
const MAX_WORD_GAP_LINES = 1.5;
const MAX_PART_SIZE_RATIO = 1.8;

function isBesidePhone(segment, card) {
  const { below, right } = card.neighborsBySegment.get(segment);
  return (
    (below?.kind === 'phone' && getVerticalGap(segment, below) < MAX_LINE_GAP_LINES) ||
    (right?.kind === 'phone' && getHorizontalGap(segment, right) < MAX_WORD_GAP_LINES)
  );
}

/** The line above "Family Restaurant" usually names the business. */
function isAboveBusinessType(segment, card) {
  const { below } = card.getFreeNeighbors(segment);
  return (
    Boolean(below) &&
    hasOrganizationWord(below) &&
    !hasRole(below) &&
    below.words.every(isCommonWord)
  );
}

function createCjkCandidate(segment, card) {
  const value = segment.text.replace(/ |博士|先生|女士/g, '');
  if (!/^[\u4e00-\u9fff]{2,5}$/.test(value) || hasRole(segment)) return [];
  if (CJK_ORGANIZATION_PATTERN.test(value) || hasDepartmentWord(segment)) return [];
  const score =
    BASE_SCORE +
    3 * CJK_SURNAME_PATTERN.test(value) -
    (value.length > 3) +
    Math.min(MAX_SIZE_SCORE, card.scoreSize(segment));
  return [{ value, segments: [segment], score }];
}

function getSignals(name, segments, card) {
  const { words, value, hasPostNominal } = name;
  const wordScore = scoreNameWords(name);
  const emailScore = Math.max(0, ...card.localParts.map((part) => scoreLocalPart(name, part)));
  const isDomain = card.stems.some((stem) => stem.replace(/-/g, '').startsWith(words.join('')));
  const isClearName = wordScore >= MIN_CLEAR_WORD_SCORE;
  return {
    wordScore,
    emailScore,
    shopEmailScore: wordScore < MAX_SHOP_WORD_SCORE ? emailScore : 0,
    sizeScore: Math.min(MAX_SIZE_SCORE, ...segments.map(card.scoreSize)),
    isBesidePhone: wordScore > 0 && isBesidePhone(segments.at(-1), card),
    isPersonalDomain: isDomain && isClearName,
    isBrandDomain: isDomain && !isClearName,
    isAboveBusinessType: !isClearGivenName(words[0]) && isAboveBusinessType(segments.at(-1), card),
    isCompany: segments.some(hasLegalForm) && !hasPostNominal && !isPersonalName(words.at(-1)),
    isSlogan: !isClearName && segments.some(({ terms }) => hasTerm(terms, SLOGAN_WORDS)),
    isLandmark: startsWithTerm(words, LANDMARK_PREFIXES),
    hasLowercaseWord: /(?:^| )\p{Ll}\S*$|^\p{Ll}/u.test(value),
    isSplit: segments.length > 1,
    uncertainty: 1 - getLowestConfidence(segments),
  };
}

function createCandidate(segments, card) {
  const text = segments.map((segment) => segment.text).join(' ');
  if (CJK_PATTERN.test(text)) {
    return segments.length === 1 ? createCjkCandidate(segments[0], card) : [];
  }
  const name = parseName(text.replace(/^name ?: ?/i, ''), card.localPartWords);
  if (!name || name.words.length > MAX_WORD_COUNT) return [];
  const score = BASE_SCORE + weighSignals(getSignals(name, segments, card), WEIGHTS);
  const hasAffix = name.hasHonorific || name.hasPostNominal;
  return [{ value: name.value, segments, score, hasAffix, words: name.words }];
}

/** Returns the segments that may hold the rest of a name that starts with `segment`. */
function findContinuations(segment, card) {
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
          !isCommonWord(next.words[0]))),
  );
}

/** Returns scored { value, segments, score } candidates; a positive score suggests a person. */
export function listNameCandidates(card) {
  return card.freeSegments.flatMap((segment) => [
    ...createCandidate([segment], card),
    ...findContinuations(segment, card).flatMap((next) => createCandidate([segment, next], card)),
  ]);
}
