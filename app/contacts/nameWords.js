import { foldText } from '../utils/text';
import { isEastAsianSurname, splitFamilyFirstName } from './familyFirstNames';
import { IBERIAN_SURNAMES, NAME_PARTICLES } from './vocabulary/names';

// Tells given, middle and family names apart.

const PATRONYMIC_MARKER_PATTERN = /^[asd]\/[lpo]$/i;
const CONJUNCTIONS = new Set(['y', 'e', 'i']);

export const getWordKey = (word) => foldText(word).replace(/[.®™]/g, '');
const isSyllable = (word) => /^[a-z]{0,2}[aeiou]{1,3}(?:ng?|k)?$/i.test(word);
export const isParticle = (word) => word.length > 1 && NAME_PARTICLES.has(getWordKey(word));
export const isIberianSurname = (word) =>
  /...ez$/i.test(word) || IBERIAN_SURNAMES.has(foldText(word));

export function joinNameWords(givenWords, familyWords) {
  const familyName = familyWords.join(' ');
  const isOneGivenName = givenWords.length === 2 && isEastAsianSurname(familyName);
  const givenWordCount = isOneGivenName && givenWords.every(isSyllable) ? 2 : 1;
  return {
    givenName: givenWords.slice(0, givenWordCount).join(' '),
    middleName: givenWords.slice(givenWordCount).join(' '),
    familyName,
  };
}

/** Splits "YAMADA Taro" and "Jean DE LA FONTAINE", but not "AJ Smith". */
function splitAtUppercaseSurname(words) {
  const isUppercase = (word) => /^[\p{Lu}\p{M}'’-]{2,}$/u.test(word);
  const familyWords = words.filter(isUppercase);
  const givenWords = words.filter((word) => !isUppercase(word));
  const isSurname = (word) =>
    isEastAsianSurname(word) || /^(?=.*[aeiouy]).{3}/.test(foldText(word));
  if (!familyWords.some(isSurname) || !givenWords.some((word) => /\p{Ll}$/u.test(word)))
    return null;
  while (givenWords.length > 1 && isParticle(givenWords.at(-1))) {
    familyWords.unshift(givenWords.pop());
  }
  return joinNameWords(givenWords, familyWords);
}

function findFamilyNameIndex(words, hasPrefix) {
  if (words.length === 1) return hasPrefix ? 0 : 1;
  // "Dr. van der Berg" has no given name, unlike "Van Morrison".
  if (hasPrefix && NAME_PARTICLES.has(words[0])) return 0;
  for (let index = 1; index < words.length - 1; index += 1) {
    const word = words[index];
    if (isParticle(word) || PATRONYMIC_MARKER_PATTERN.test(word)) return index;
    if (index > 1 && CONJUNCTIONS.has(word)) return index - 1;
    if (index === words.length - 2 && isIberianSurname(word)) return index;
  }
  return words.length - 1;
}

/** Returns { givenName, middleName, familyName } of `words`, which hold no honorific or suffix. */
export function splitNameWords(words, hasPrefix) {
  const markedNames = splitAtUppercaseSurname(words) ?? splitFamilyFirstName(words);
  if (markedNames) return markedNames;
  const familyNameIndex = findFamilyNameIndex(words, hasPrefix);
  return joinNameWords(words.slice(0, familyNameIndex), words.slice(familyNameIndex));
}
