import { ENGLISH_WORD_TERMS } from '../../scanning/fields/vocabulary/generated/englishWords';

// The words are sorted, so a binary search of the lines avoids building a set of 10,000.
const LINES = ENGLISH_WORD_TERMS.trim().split('\n');

/** True if the folded `word` is an ordinary English word. */
export function isCommonWord(word) {
  let low = 0;
  let high = LINES.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (LINES[middle].split(' ', 1)[0] <= word) low = middle;
    else high = middle - 1;
  }
  return LINES[low].split(' ').includes(word);
}
