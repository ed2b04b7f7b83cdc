// A letter set is an integer with one bit for each of a to z. It answers a one-letter search, which
// has the most matches, without reading any text.

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const BITS_BY_LETTER = new Map(LETTERS.map((letter, index) => [letter, 1 << index]));

/** Returns the set that holds `text`, or 0 unless `text` is one letter from a to z. */
export const getLetterBit = (text) => BITS_BY_LETTER.get(text) ?? 0;

/** Returns the set of the letters in `text`. */
export function createLetterSet(text) {
  let letterSet = 0;
  for (let index = 0; index < LETTERS.length; index += 1) {
    if (text.includes(LETTERS[index])) letterSet |= 1 << index;
  }
  return letterSet;
}

/** Returns the set of the letters that start the words of `text`. */
export const createInitialSet = (text) =>
  text.split(' ').reduce((letterSet, word) => letterSet | getLetterBit(word[0]), 0);
