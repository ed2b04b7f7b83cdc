import { splitFoldedWords } from '../utils/text';
import { getNameParts } from './person';
import { isMisreading, normalizeHomoglyphs } from './printedText';
import { GENERATION_PATTERN, NICKNAME_GROUPS } from './vocabulary/names';

const MAX_WORD_COUNT = 12;
// "Paul" and "Paula" are two names, whereas "Chris" is short for "Christopher".
const MIN_SHORTENED_LETTER_COUNT = 3;
const FEMININE_ENDING_PATTERN = /(?:in[ae]|ett[ae]|ell[ae]|ienne)$/;
const NON_LATIN_LETTER_PATTERN = /(?![A-Za-z\u00aa-\u02ff\u1e00-\u1eff])\p{L}/u;

export const haveSameScript = (text, otherText) =>
  NON_LATIN_LETTER_PATTERN.test(text) === NON_LATIN_LETTER_PATTERN.test(otherText);

/**
 * Returns `person`, and a copy under the name in a second script if there is one. An
 * `alternateName` in the same script is a nickname, which identifies nobody.
 */
export function listNameVariants(person) {
  const { fullName, alternateName } = person;
  return alternateName && !haveSameScript(fullName, alternateName)
    ? [person, { ...person, fullName: alternateName, nameParts: null }]
    : [person];
}

/** Returns the comparable parts of a person's name. `words` holds the given and family name, sorted. */
export function parseComparableName(person) {
  const { givenName, middleName, familyName, suffix } = getNameParts(person);
  const [givenWords, familyWords] = [givenName, familyName].map((name) =>
    splitFoldedWords(name).slice(0, MAX_WORD_COUNT),
  );
  return {
    given: givenWords.join(''),
    family: familyWords.join(''),
    words: [...givenWords, ...familyWords].sort(),
    middle: splitFoldedWords(middleName)[0],
    generation: splitFoldedWords(suffix)
      .find((word) => GENERATION_PATTERN.test(word))
      ?.replace('n', ''),
  };
}

const isShortForm = (word, fullWord) =>
  fullWord.startsWith(word) &&
  (word.length === 1 ||
    (fullWord.length - word.length >= MIN_SHORTENED_LETTER_COUNT &&
      !FEMININE_ENDING_PATTERN.test(fullWord)));

const isSameWord = (first, second) =>
  normalizeHomoglyphs(first) === normalizeHomoglyphs(second) ||
  isShortForm(first, second) ||
  isShortForm(second, first);

const hasConflictingPart = (first, second) =>
  (first.middle && second.middle && !isSameWord(first.middle, second.middle)) ||
  (first.generation && second.generation && first.generation !== second.generation);

/** Ignores word order, titles, and a middle name or "Jr." that only one of the names has. */
export function isSameName(first, second) {
  return first.words.join() === second.words.join() && !hasConflictingPart(first, second);
}

const isNickname = (first, second) =>
  NICKNAME_GROUPS.some((group) => group.includes(first) && group.includes(second));

const hasAllWords = (name, otherName) =>
  name.words.every((word) => otherName.words.some((other) => isSameWord(word, other)));

const getMailboxWords = (email) => splitFoldedWords(email.split('@')[0].replace(/\d/g, ''));

/** True for dana@, dana.r@ or danareyes@. */
function hasGivenName(email, { given, family }) {
  const words = getMailboxWords(email);
  return words.includes(given) || [given + family, family + given].includes(words.join(''));
}

/** Also true for dreyes@ and reyesd@, but not for reyes@. */
const isMailboxNamedAfter = (email, name) =>
  hasGivenName(email, name) || hasGivenName(email, { ...name, given: name.given.slice(0, 1) });

/** True if two names that share `email` can be one person's: shortened, misread, changed or empty. */
export function areNamesCompatible(first, second, email) {
  if (hasConflictingPart(first, second)) return false;
  if (hasAllWords(first, second) || hasAllWords(second, first)) return true;
  // With another family name, one card was misread or the owner of the mailbox has a new name.
  if (!isMisreading(first.family, second.family)) {
    return [first, second].some((name) => name.given && isMailboxNamedAfter(email, name));
  }
  // Relatives share a mailbox, and one last letter tells Mario from Maria.
  const hasMisreadGivenName =
    isMisreading(first.given, second.given) &&
    first.given.at(-1) === second.given.at(-1) &&
    [first, second].some((name) => hasGivenName(email, name));
  return (
    isSameWord(first.given, second.given) ||
    isNickname(first.given, second.given) ||
    hasMisreadGivenName
  );
}
