import { createPhrase, hasDepartmentWord, hasOrganizationWord, hasRole } from './lexicon';
import { findMatchRanges } from './segments';
import { weighSignals } from './signals';
import { CJK_SURNAME_PATTERN } from './vocabulary/nameAffixes';

const WEIGHTS = {
  hasSurname: 3,
  isLong: -1,
  sizeScore: 1,
  // A bilingual card gives its Latin name.
  isOnLatinCard: -1,
  uncertainty: -5,
};
const BASE_SCORE = -2.4;
const MAX_SIZE_SCORE = 1.5;
const MAX_USUAL_LENGTH = 3;
const HONORIFIC_PATTERN = /博士|先生|女士|小姐/g;
const NAME_PATTERN = /^[\u4e00-\u9fff]{2,5}$/;
// A space between words, or the start of a rank where recognition dropped that space.
const BOUNDARY_PATTERN =
  /(?<=\S{2}) | (?=\S{2})|(?<=^\S{2,3})(?=[副总總]|经理|經理|董事|教授|主任)/g;

const removeSpaces = (text) => text.replace(/ /g, '');

function mayBeName(text) {
  const phrase = createPhrase(removeSpaces(text));
  return (
    NAME_PATTERN.test(phrase.text) &&
    ![hasRole, hasOrganizationWord, hasDepartmentWord].some((hasWord) => hasWord(phrase))
  );
}

/** Returns the range between the name and the title in "王小明 销售经理", or undefined. */
export function findCjkBoundary(text) {
  const isNameAndTitle = (name, title) =>
    CJK_SURNAME_PATTERN.test(name) &&
    mayBeName(name) &&
    !/[级級]$/.test(name) &&
    hasRole(createPhrase(title));
  return findMatchRanges(text, BOUNDARY_PATTERN).find(({ start, end }) => {
    const [left, right] = [text.slice(0, start), text.slice(end)];
    return isNameAndTitle(left, right) || isNameAndTitle(right, left);
  });
}

/** Returns a list with the name candidate for a Chinese or Japanese `segment`, or an empty list. */
export function createCjkCandidate(segment, card) {
  const text = segment.text.replace(HONORIFIC_PATTERN, '').trim();
  if (!mayBeName(text)) return [];
  const signals = {
    hasSurname: CJK_SURNAME_PATTERN.test(text),
    isLong: removeSpaces(text).length > MAX_USUAL_LENGTH,
    sizeScore: Math.min(MAX_SIZE_SCORE, card.scoreSize(segment)),
    isOnLatinCard: card.isMostlyLatin,
    uncertainty: 1 - segment.confidence,
  };
  // A Japanese name has one space after the surname; other spaces are letter spacing.
  const value = /^\S{2,} \S+$/.test(text) ? text : removeSpaces(text);
  return [{ value, segments: [segment], score: BASE_SCORE + weighSignals(signals, WEIGHTS) }];
}
