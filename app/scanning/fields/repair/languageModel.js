import { clamp } from '../../../utils/numbers';
import { NGRAMS_BY_COUNT } from '../vocabulary/generated/ngrams';
import { NGRAM_LENGTH, toNgramText } from '../vocabulary/words';

// A character n-gram model of the text of cards, in all their languages at once.

const MAX_CHARACTER_SCORE = 2.5;

let counts;

function getCount(ngram) {
  if (!counts) {
    counts = new Map();
    for (const [count, ngrams] of NGRAMS_BY_COUNT) {
      for (const listedNgram of ngrams.split(/\s/)) counts.set(listedNgram, count);
    }
  }
  return counts.get(ngram) ?? 0;
}

/**
 * Returns the logarithm of how much more likely its context makes the character at `index`. The
 * character's own frequency is left out, since the recognizer has learned it already.
 */
function scoreCharacter(text, index) {
  const frequency = getCount(text[index]) / getCount('*');
  let ratio = 1;
  for (let start = index - 1; start >= 0 && start > index - NGRAM_LENGTH; start -= 1) {
    const expectedCount = getCount(text.slice(start, index)) * frequency;
    const count = getCount(text.slice(start, index + 1));
    ratio = (count + 1) / (expectedCount + 1 / ratio);
  }
  return clamp(Math.log(ratio), -MAX_CHARACTER_SCORE, MAX_CHARACTER_SCORE);
}

/** Returns the log odds that the order of its characters gives `word` between its neighbors. */
export function scoreSpelling(word, textBefore, textAfter) {
  const before = toNgramText(` ${textBefore}`.slice(1 - NGRAM_LENGTH));
  const text = before + toNgramText(word + `${textAfter} `.slice(0, 2));
  let score = 0;
  for (let index = before.length; index < text.length; index += 1) {
    score += scoreCharacter(text, index);
  }
  return score;
}
