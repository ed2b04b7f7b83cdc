import { isCredentialList } from './credentials';
import { getSizeRatio, getVerticalGap, isAligned } from './layout';
import {
  createPhrase,
  hasDepartmentWord,
  hasLegalForm,
  hasOrganizationWord,
  hasRole,
  isCommonWord,
  isGivenName,
  isRoleWord,
} from './lexicon';
import { isClearName } from './nameScores';
import { isSameLine } from './segments';
import { MIN_LEGIBLE_CONFIDENCE, getLowestConfidence } from './signals';
import { CONNECTORS, SLOGAN_WORDS } from './vocabulary/functionWords';
import { INSTITUTION_WORDS } from './vocabulary/organizations';
import { OPEN_MODIFIERS, ROLE_MODIFIERS } from './vocabulary/roles';
import { CJK_PATTERN, hasTerm } from './words';

const ROLE_SCORE = 2.5;
const UNKNOWN_ROLE_SCORE = -2;
const MAX_USUAL_WORD_COUNT = 6;
const MAX_LINE_COUNT = 3;
const MAX_LINE_GAP_LINES = 1.1;
const MAX_LINE_SIZE_RATIO = 1.35;

const OPEN_RANK_PATTERN = /(?:and|&|,) (?:chief|deputy|senior|vice|managing|general|executive)$/i;
const LIST_PATTERN = /(?:,| - ).*(?:,| - )|:$/;

const endsOpen = ({ text, words }) =>
  /[&,/-]$/.test(text) || (CONNECTORS.has(words.at(-1)) && !/ (?:IN|I|E)$/.test(text));
const startsOpen = ({ text, words }) =>
  /^(?:&|(?:and|of|for)\b)/i.test(text) || (CONNECTORS.has(words[0]) && /^\p{Ll}/u.test(text));
const hasArea = ({ text, words }) =>
  /[,-]/.test(text) || words.some((word) => CONNECTORS.has(word));
const isModifier = (word) => ROLE_MODIFIERS.has(word) || CONNECTORS.has(word);
const isModifierLine = ({ words }) => words.every(isModifier);

/** Whether `next` completes the area of "Director of Global" or "Responsable du développement". */
function completesArea(segment, next) {
  if (!hasRole(segment) || hasDepartmentWord(next) || /\d/.test(next.text)) return false;
  const isLowercaseRest = /^\p{Lu}/u.test(segment.text) && /^\p{Ll}{4}/u.test(next.text);
  if (isLowercaseRest)
    return (
      next.confidence >= MIN_LEGIBLE_CONFIDENCE &&
      !hasTerm(next.terms, SLOGAN_WORDS) &&
      !next.text.includes(',')
    );
  return (
    hasArea(segment) &&
    !hasRole(next) &&
    next.words.every(isCommonWord) &&
    (OPEN_MODIFIERS.has(segment.words.at(-1)) ||
      (next.words.length === 1 && !isRoleWord(segment.words.at(-1))))
  );
}

/** Whether `next` is the rest of a title that wraps after `segment`. */
function continuesTitle(segment, next) {
  if (CJK_PATTERN.test(segment.text) !== CJK_PATTERN.test(next.text) || hasLegalForm(next))
    return false;
  if (isSameLine(segment, next))
    return (
      hasRole(segment) &&
      !hasTerm(next.terms, INSTITUTION_WORDS) &&
      (hasRole(next) || isModifierLine(next))
    );
  const isWrapped =
    getVerticalGap(segment, next) < MAX_LINE_GAP_LINES &&
    getSizeRatio(segment, next) < MAX_LINE_SIZE_RATIO &&
    isAligned(segment, next);
  if (!isWrapped) return false;
  if (endsOpen(segment) || startsOpen(next) || completesArea(segment, next)) return true;
  if (OPEN_RANK_PATTERN.test(segment.text) && hasRole(next)) return true;
  const isAreaOfLoneRole =
    next.words.length === 1 &&
    isRoleWord(next.words[0]) &&
    segment.words.length > 1 &&
    ROLE_MODIFIERS.has(segment.words.at(-1)) &&
    segment.words.every(isCommonWord) &&
    !hasDepartmentWord(segment);
  return isAreaOfLoneRole || (!hasRole(segment) && isModifierLine(segment) && hasRole(next));
}

function collectLines(segment, card) {
  const segments = [segment];
  while (segments.length < MAX_LINE_COUNT) {
    const last = segments.at(-1);
    const { right, below } = card.getFreeNeighbors(last);
    const next = [right && isSameLine(last, right) && right, below].find(
      (other) => other && continuesTitle(last, other),
    );
    if (!next) break;
    segments.push(next);
  }
  return segments;
}

/** Removes the degrees from "Senior Engineer / Ph.D" and "Ph.D., Director". */
function removeCredentials(title) {
  const parts = title.split(/(?=[,/|])/);
  const isCredential = (part) => isCredentialList(part) && !hasRole(createPhrase(part));
  return parts
    .filter((part) => !isCredential(part))
    .join('')
    .replace(/^[ ,/|]+| $/g, '');
}

function joinTitle(segments) {
  return segments
    .map((segment, index) => {
      if (index === 0) return segment.text;
      return `${isSameLine(segments[index - 1], segment) ? ' |' : ''} ${segment.text}`;
    })
    .join('')
    .replace(/^(?:(?:job )?title|designation|position) ?: ?/i, '')
    .replace(/(?<=\p{Ll}{3})(?=\p{Lu}\p{Ll}{2})|(?<=\p{L}{2}[,&]|\p{Ll}\.)(?=\p{L}{2})/gu, ' ')
    .replace(/^\((.*)\)$/, '$1')
    .replace(/^\((?!.*\))|[ ,:/-]+$/g, '');
}

function scoreTitle(segments) {
  const words = segments.flatMap((segment) => segment.words);
  const hasAny = (predicate) => segments.some(predicate);
  const penalty =
    4 * hasAny(hasLegalForm) +
    2 * hasAny(({ text }) => /\d(?!st|nd|rd|th|D)|[!?"“]/.test(text)) +
    2 * segments.flatMap(({ terms }) => terms).filter((term) => SLOGAN_WORDS.has(term)).length +
    0.75 * Math.max(0, words.length - MAX_USUAL_WORD_COUNT * segments.length) +
    1.25 * hasAny(({ text }) => CJK_PATTERN.test(text)) +
    3 * (1 - getLowestConfidence(segments));
  if (!hasAny(hasRole)) {
    if (segments.some(({ text }) => LIST_PATTERN.test(text))) return -Infinity;
    if (segments.every(isModifierLine)) return UNKNOWN_ROLE_SCORE + 0.5 - penalty;
    const isOtherLine =
      hasAny(hasDepartmentWord) ||
      hasAny(hasOrganizationWord) ||
      hasAny(({ text }) => isClearName(text)) ||
      words.join('').length < 4 ||
      (words.length > 2 && /^\p{Ll}/u.test(segments[0].text));
    return UNKNOWN_ROLE_SCORE - penalty - 2 * isOtherLine;
  }
  const startsWithName = isGivenName(words[0]) && !isCommonWord(words[0]);
  const endsWithOrganization =
    !isRoleWord(words.at(-1)) &&
    !ROLE_MODIFIERS.has(words.at(-1)) &&
    hasOrganizationWord(segments.at(-1));
  return (
    ROLE_SCORE +
    0.5 * (segments.length - 1) -
    penalty -
    1.5 * startsWithName -
    1.5 * endsWithOrganization
  );
}

/** Returns scored candidates. One without a role word has a negative score and needs a name. */
export function listTitleCandidates(card) {
  const segmentsWithoutCredentials = card.freeSegments.filter(
    (segment) => hasRole(segment) || !isCredentialList(segment.text),
  );
  return segmentsWithoutCredentials.map((segment) => {
    const segments = collectLines(segment, card);
    const hasRoleWord = segments.some(hasRole);
    const isArea = segments.every(isModifierLine);
    const words = segments.flatMap((line) => line.words);
    const isStandard =
      words.length > 1 && words.every((word) => isRoleWord(word) || isModifier(word));
    return {
      value: removeCredentials(joinTitle(segments)),
      segments,
      score: scoreTitle(segments),
      hasRoleWord,
      isArea,
      isStandard,
    };
  });
}
