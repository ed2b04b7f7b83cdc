import { distance } from 'fastest-levenshtein';
import { splitFoldedWords } from '../utils/text';
import { splitPersonName } from './personName';

// In a shorter word, one different letter is more often another name than a recognition error.
const MIN_MISREAD_WORD_LENGTH = 5;
const GENERATION_PATTERN = /^(?:jn?r|sn?r|ii|iii|iv)$/;

/** Returns the comparable parts of `fullName`. `words` holds the given and family name, sorted. */
export function parseComparableName(fullName) {
  const { givenName, middleName, familyName, suffix } = splitPersonName(fullName);
  const [givenWords, familyWords] = [givenName, familyName].map(splitFoldedWords);
  return {
    given: givenWords.join(''),
    family: familyWords.join(''),
    words: [...givenWords, ...familyWords].sort(),
    middleInitial: splitFoldedWords(middleName)[0]?.[0],
    generation: splitFoldedWords(suffix)
      .find((word) => GENERATION_PATTERN.test(word))
      ?.replace('n', ''),
  };
}

const hasConflictingPart = (first, second) =>
  ['middleInitial', 'generation'].some(
    (part) => first[part] && second[part] && first[part] !== second[part],
  );

/** Ignores word order, titles, and a middle name or "Jr." that only one of the names has. */
export function isSameName(first, second) {
  return first.words.join() === second.words.join() && !hasConflictingPart(first, second);
}

const isSimilarWord = (first, second) =>
  first.startsWith(second) ||
  second.startsWith(first) ||
  (first.length >= MIN_MISREAD_WORD_LENGTH && distance(first, second) === 1);

const hasSimilarWords = (name, otherName) =>
  name.words.every((word) => otherName.words.some((other) => isSimilarWord(word, other)));

/** True if the names can be one person's: one may be shortened, misread or empty. */
export function areNamesCompatible(first, second) {
  return (
    (hasSimilarWords(first, second) || hasSimilarWords(second, first)) &&
    !hasConflictingPart(first, second)
  );
}

/** True for dana@, dana.r@, dreyes@ or reyesd@, but not for reyes@, which relatives may share. */
export function isMailboxNamedAfter(email, { given, family }) {
  if (!given) return false;
  const mailboxWords = splitFoldedWords(email.split('@')[0].replace(/\d/g, ''));
  const combinations = [given + family, given[0] + family, family + given, family + given[0]];
  return mailboxWords.includes(given) || combinations.includes(mailboxWords.join(''));
}
