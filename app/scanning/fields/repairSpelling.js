import { foldText } from '../../utils/text';
import { isDictionaryWord, isPersonalName, isPlace } from './lexicon';
import { ACCENTED_WORDS, TURKISH_WORDS } from './vocabulary/accentedWords';
import { ACCENTED_NAME_TERMS } from './vocabulary/generated/accentedNames';
import { ACCENTED_PLACE_TERMS } from './vocabulary/generated/accentedPlaces';
import { ROLES } from './vocabulary/roles';
import { isUppercase } from './words';

const WORD_PATTERN = /[\p{L}\d]{4,}/gu;
const MIN_CORRECTED_LENGTH = 5;

/** Pairs of what recognition reads and the accented letter that is printed. */
const ACCENT_CONFUSIONS = [
  ['t', 'ł'],
  ['b', 'ß'],
  ['ii', 'ü'],
];
const LETTER_CONFUSIONS = [
  ['q', 'g'],
  ['rn', 'm'],
  ['1', 'l'],
  ['1', 'i'],
  ['0', 'o'],
];

function createSpellingLookup(terms) {
  let spellings;
  return (word) => {
    spellings ??= new Map(
      terms
        .trim()
        .split(/\s+/)
        .map((term) => [foldText(term), term]),
    );
    return spellings.get(foldText(word));
  };
}

const getWordSpelling = createSpellingLookup(ACCENTED_WORDS + TURKISH_WORDS);
const getPlaceSpelling = createSpellingLookup(ACCENTED_PLACE_TERMS);
const getNameSpelling = createSpellingLookup(ACCENTED_NAME_TERMS);

const isVocabulary = (word) => isDictionaryWord(word) || ROLES.has(word);

/** Returns `word` with one occurrence of one confusion replaced, for each occurrence. */
function listVariants(word, confusions) {
  return confusions.flatMap(([misread, printed]) => {
    const parts = word.split(misread);
    return parts
      .slice(1)
      .map(
        (part, index) =>
          parts.slice(0, index + 1).join(misread) + printed + parts.slice(index + 1).join(misread),
      );
  });
}

/** Returns the lowercase spelling that `word` most likely has on the card, or undefined. */
function findSpelling(word) {
  const foldedWord = foldText(word);
  const hasAccent = foldedWord !== word;
  const knownSpelling =
    getWordSpelling(word) ?? (hasAccent && !isPersonalName(foldedWord) && getPlaceSpelling(word));
  // "ss" and "ß" are both in use, so a spelling of another length is no repair.
  if (knownSpelling) return knownSpelling.length === word.length ? knownSpelling : undefined;
  const isKnown = isVocabulary(foldedWord) || isPersonalName(foldedWord) || isPlace(foldedWord);
  if (isKnown || word.length < MIN_CORRECTED_LENGTH) return undefined;
  for (const variant of listVariants(word, ACCENT_CONFUSIONS)) {
    const spelling =
      getWordSpelling(variant) ?? getPlaceSpelling(variant) ?? getNameSpelling(variant);
    if (
      spelling &&
      [...variant].every((letter, index) => letter <= 'z' || spelling[index] === letter)
    )
      return spelling;
  }
  return listVariants(word, LETTER_CONFUSIONS).find(isVocabulary);
}

function applyCase(spelling, word) {
  const isTurkish =
    /[şğı]/.test(spelling) || TURKISH_WORDS.includes(spelling) || word.includes('İ');
  const toUppercase = (text) => (isTurkish ? text.replace(/i/g, 'İ') : text).toUpperCase();
  if (isUppercase(word)) return toUppercase(spelling);
  return isUppercase(word[0]) ? toUppercase(spelling[0]) + spelling.slice(1) : spelling;
}

/** "I", "l" and "1", and "O" and "0", look alike; the letters around them show which is meant. */
function repairLookAlikes(text) {
  return text
    .replace(/(?<![\p{L}\d])l(?!td)(?=[b-dfgkmnp-tvz]\p{Ll})/gu, 'I')
    .replace(/(?<=\p{Lu}{2})l(?=\p{Lu}|\b(?<=\p{Lu}{3}l))|(?<=\b\p{Lu})l(?=\p{Lu}{3})/gu, 'I')
    .replace(/(?<=\p{Lu}{3})0(?!\d)|(?<=\p{Lu})0(?=\p{Lu}{3})/gu, 'O')

    .replace(/(?<=\b\p{Lu}\.)l(?=\.\p{Lu})/gu, 'I')
    .replace(/(?<![gqGQ])üi/g, 'ü');
}

/** Repairs misread letters and lost diacritics where the vocabulary leaves little doubt. */
export function repairSpelling(text) {
  return repairLookAlikes(text).replace(WORD_PATTERN, (word) => {
    const lowercaseWord = word.replace(/İ/g, 'i').toLowerCase();
    const spelling = findSpelling(lowercaseWord);
    return spelling ? applyCase(spelling, word) : word;
  });
}
