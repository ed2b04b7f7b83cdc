import { distance } from 'fastest-levenshtein';
import { extractDigits, splitFoldedWords } from '../utils/text';

// Comparisons between a saved value and the `rawText` that recognition read from a card.

const MIN_MISREAD_LENGTH = 5;
const MAX_COMPARED_LENGTH = 200;
const HOMOGLYPHS = { rn: 'm', vv: 'w', 1: 'l', i: 'l', 0: 'o' };

/** Returns `text` without case, accents, spaces and punctuation. */
export const getTextKey = (text) => splitFoldedWords(text).join('');

/** Maps the characters of a text key that look alike to one of them. */
export const normalizeHomoglyphs = (key) =>
  key.replace(/rn|vv|[1i0]/g, (characters) => HOMOGLYPHS[characters]);

/** True if two text keys are equal apart from homoglyphs and, in a longer key, one character. */
export function isMisreading(key, otherKey) {
  const [first, second] = [key, otherKey].map(normalizeHomoglyphs);
  if (first === second) return true;
  const isComparable = ({ length }) =>
    length >= MIN_MISREAD_LENGTH && length <= MAX_COMPARED_LENGTH;
  return isComparable(first) && isComparable(second) && distance(first, second) === 1;
}

/** Returns predicates that tell whether a value was read from the card with `rawText`. */
export function createPrintedText(rawText = '') {
  const createWordTest = (normalize) => {
    const rawKey = splitFoldedWords(rawText).map(normalize).join('');
    return (text) => {
      const words = splitFoldedWords(text.slice(0, MAX_COMPARED_LENGTH));
      return words.length > 0 && words.every((word) => rawKey.includes(normalize(word)));
    };
  };
  return {
    hasText: createWordTest(String),
    // The scanner repairs homoglyphs, so a field can differ from its line in those.
    hasSimilarText: createWordTest(normalizeHomoglyphs),
    hasNumber: (number) =>
      /\d/.test(number) && extractDigits(rawText).includes(extractDigits(number)),
  };
}
