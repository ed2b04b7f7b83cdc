import { distance } from 'fastest-levenshtein';
import { getHorizontalGap, getSizeRatio, getVerticalGap, isAligned } from './layout';
import {
  hasDepartmentWord,
  hasLegalForm,
  hasOrganizationWord,
  hasRole,
  isCommonWord,
  isGivenName,
  isOrganizationWord,
  isPersonalName,
  isPlace,
  isRoleWord,
  isSurname,
} from './lexicon';
import { parseName } from './parseName';
import { LANDMARK_PREFIXES } from './vocabulary/addressWords';
import { SCHEDULE_WORDS } from './vocabulary/contactLabels';
import { CONNECTORS, SLOGAN_WORDS } from './vocabulary/functionWords';
import { CJK_SURNAME_PATTERN, SURNAME_SUFFIX_PATTERN } from './vocabulary/nameAffixes';
import { CJK_ORGANIZATION_PATTERN } from './vocabulary/organizations';
import { COUNTRIES } from './vocabulary/places';
import { CJK_PATTERN, hasTerm, isUppercase, startsWithTerm } from './words';

const TITLE_CASE_PATTERN = /^\p{Lu}[\p{Ll}.].* \p{Lu}\S+$/u;
const BASE_SCORE = -2.4;
const MAX_SIZE_SCORE = 1.5;
const MIN_OWN_DOMAIN_WORD_SCORE = 3;
const MAX_WORD_COUNT = 5;
const MAX_LINE_GAP_LINES = 0.9;
const MAX_WORD_GAP_LINES = 1.5;
const MAX_PART_SIZE_RATIO = 1.8;

function scoreWord(word) {
  if (isPersonalName(word)) return isOrganizationWord(word) || isRoleWord(word) ? -1.5 : 0;
  if (isOrganizationWord(word) || isRoleWord(word)) return -5;
  if (
    SCHEDULE_WORDS.has(word) ||
    SLOGAN_WORDS.has(word) ||
    CONNECTORS.has(word) ||
    COUNTRIES.has(word)
  )
    return -2.5;
  if (isCommonWord(word)) return -2;
  return isPlace(word) ? -1 : 0;
}

/** Scores a parsed name by its words alone. About 3 or more is a typical name. */
export function scoreNameWords({ value, words, hasHonorific, hasPostNominal, hasInitial }) {
  const [first, last] = [words[0], words.at(-1)];
  const isFullMatch = words.length > 1 && isGivenName(first) && isSurname(last);
  const getWeight = (word) => (isCommonWord(word) ? 0.5 + 0.25 * isFullMatch : 1);
  const givenFirstScore =
    2.5 * isGivenName(first) * getWeight(first) +
    1.5 *
      (words.length > 1 && (isPersonalName(last) || SURNAME_SUFFIX_PATTERN.test(last))) *
      getWeight(last);
  const surnameFirstScore =
    1.25 * isSurname(first) * getWeight(first) +
    1.5 * words.slice(1).some((word) => isGivenName(word) && !isCommonWord(word));
  const isSingleWord = words.length === 1 && !hasInitial;
  const caseScore = TITLE_CASE_PATTERN.test(value)
    ? 1
    : 0.6 * (isUppercase(value) && !isSingleWord);
  return (
    Math.max(givenFirstScore, surnameFirstScore) +
    words.reduce((total, word) => total + scoreWord(word), 0) +
    3.5 * hasHonorific +
    3 * hasPostNominal +
    Number(hasInitial) +
    (words.some(isCommonWord) ? 0 : caseScore) -
    (isGivenName(first) ? 1.75 : 2.5) * isSingleWord -
    Math.max(0, words.length - 3)
  );
}

/** Scores how well the name explains an email's local part, such as "jane.doe" or "jdoe". */
function scoreLocalPart({ words, value }, localPart) {
  const letters = localPart.replace(/[^a-z]/g, '');
  const matchedWords = words.filter((word) =>
    word.length > 2 ? letters.includes(word) : localPart.split(/[^a-z]/).includes(word),
  );
  if (matchedWords.length > 1) return 4.5;
  const initials = words.map((word) => word[0]).join('');
  if (matchedWords.length === 1) {
    const remainder = letters.replace(matchedWords[0], '');
    return remainder.length <= 2 ? 4 : 2;
  }
  const patterns = [words.join(''), initials[0] + words.at(-1), words[0] + words.at(-1)];
  if (
    letters.length > 4 &&
    patterns.some(
      (pattern) => distance(pattern, letters) <= letters.length / 5 || pattern.startsWith(letters),
    )
  )
    return 3.5;
  return value.includes(' ') && [initials, initials[0] + initials.at(-1)].includes(letters)
    ? 2.5
    : 0;
}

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

/** Text that spells the domain is a person's name only if its words clearly say so. */
const scoreOwnDomain = (wordScore) => (wordScore >= MIN_OWN_DOMAIN_WORD_SCORE ? 3 : -2);

function createCjkCandidate(segment, card) {
  const value = segment.text.replace(/ |博士|先生|女士/g, '');
  if (!/^[\u4e00-\u9fff]{2,5}$/.test(value) || hasRole(segment)) return [];
  if (CJK_ORGANIZATION_PATTERN.test(value) || hasDepartmentWord(segment)) return [];
  const score =
    BASE_SCORE +
    3 * CJK_SURNAME_PATTERN.test(value) -
    (value.length > 3) +
    Math.min(MAX_SIZE_SCORE, card.scoreSize(segment));
  return [{ value, segments: [segment], score, isCjk: true }];
}

function createCandidate(segments, card) {
  const text = segments.map((segment) => segment.text).join(' ');
  if (CJK_PATTERN.test(text))
    return segments.length === 1 ? createCjkCandidate(segments[0], card) : [];
  const name = parseName(text.replace(/^name ?: ?/i, ''), card.localPartWords);
  if (!name || name.words.length > MAX_WORD_COUNT) return [];
  const emailScore = Math.max(
    0,
    ...card.localParts.map((localPart) => scoreLocalPart(name, localPart)),
  );
  const wordScore = scoreNameWords(name);
  const hasClearGivenName = isGivenName(name.words[0]) && !isCommonWord(name.words[0]);
  const compactName = name.words.join('');
  const isDomain = card.stems.some((stem) => stem.replace(/-/g, '').startsWith(compactName));
  const isCompany =
    segments.some(hasLegalForm) && !name.hasPostNominal && !isPersonalName(name.words.at(-1));
  const score =
    BASE_SCORE +
    wordScore +
    // A shop's mailbox repeats the shop's name, so the match counts less for other words.
    emailScore * (wordScore < -1 ? 0.4 : 1) +
    Math.min(MAX_SIZE_SCORE, ...segments.map(card.scoreSize)) +
    Number(wordScore > 0 && isBesidePhone(segments.at(-1), card)) -
    1.5 * (!hasClearGivenName && isAboveBusinessType(segments.at(-1), card)) +
    (isDomain ? scoreOwnDomain(wordScore) : 0) -
    5 * isCompany -
    2 * segments.some(({ terms }) => hasTerm(terms, SLOGAN_WORDS) && wordScore < 2) -
    4 * startsWithTerm(name.words, LANDMARK_PREFIXES) -
    (/(?:^| )\p{Ll}\S*$|^\p{Ll}/u.test(name.value) ? 1.5 : 0) -
    5 * (1 - Math.min(...segments.map(({ confidence }) => confidence))) -
    0.5 * (segments.length - 1);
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
          getSizeRatio(segment, next) < 1.15 &&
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
