import { getSizeRatio, getVerticalGap, isAligned } from './layout';
import {
  hasDepartmentWord,
  hasLegalForm,
  hasOrganizationWord,
  hasRole,
  isCommonWord,
  isGivenName,
  isRoleWord,
} from './lexicon';
import { isSameLine } from './segments';
import { CONNECTORS, SLOGAN_WORDS } from './vocabulary/functionWords';
import { INSTITUTION_WORDS } from './vocabulary/organizations';
import { ROLE_MODIFIERS } from './vocabulary/roles';
import { CJK_PATTERN, hasTerm } from './words';

const ROLE_SCORE = 2.5;
const UNKNOWN_ROLE_SCORE = -2;
const MAX_USUAL_WORD_COUNT = 6;
const MAX_LINE_COUNT = 3;
const MAX_LINE_GAP_LINES = 1.1;
const MAX_LINE_SIZE_RATIO = 1.35;

const LIST_PATTERN = /(?:,| - ).*(?:,| - )|:$/;

const endsOpen = ({ text, words }) => /[&,/-]$/.test(text) || CONNECTORS.has(words.at(-1));
const startsOpen = ({ text, words }) =>
  text.startsWith('&') || (CONNECTORS.has(words[0]) && /^\p{Ll}/u.test(text));
const isModifierLine = ({ words }) =>
  words.every((word) => ROLE_MODIFIERS.has(word) || CONNECTORS.has(word));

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
  if (endsOpen(segment) || startsOpen(next)) return true;
  return !hasRole(segment) && isModifierLine(segment) && hasRole(next);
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

function joinTitle(segments) {
  return segments
    .map((segment, index) => {
      if (index === 0) return segment.text;
      return `${isSameLine(segments[index - 1], segment) ? ' |' : ''} ${segment.text}`;
    })
    .join('')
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
    2 * hasAny(({ terms }) => hasTerm(terms, SLOGAN_WORDS)) +
    0.75 * Math.max(0, words.length - MAX_USUAL_WORD_COUNT * segments.length) +
    0.75 * hasAny(({ text }) => CJK_PATTERN.test(text));
  if (!hasAny(hasRole)) {
    if (segments.some(({ text }) => LIST_PATTERN.test(text))) return -Infinity;
    if (segments.every(isModifierLine)) return UNKNOWN_ROLE_SCORE + 0.5 - penalty;
    const isOtherLine =
      hasAny(hasDepartmentWord) || hasAny(hasOrganizationWord) || words.join('').length < 4;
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
  return card.freeSegments.map((segment) => {
    const segments = collectLines(segment, card);
    const hasRoleWord = segments.some(hasRole);
    return { value: joinTitle(segments), segments, score: scoreTitle(segments), hasRoleWord };
  });
}
