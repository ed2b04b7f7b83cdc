import { foldSearchText } from './searchIndex';

const MAX_TERM_COUNT = 12;
// A shorter number is found only whole: the 7 of "Summit 7" is not the 7 of 2017.
const SHORT_NUMBER_PATTERN = /^\d{1,2}$/;
const TYPO_TERM_PATTERN = /^\p{L}{4,24}$/u;
const LETTER_PATTERN = /\p{L}/u;
// One edit from a shorter term is the start of too many words.
const MIN_TYPO_PREFIX_LENGTH = 5;

/**
 * One word of a query. Both predicates take a text from `foldSearchText`.
 * @typedef {object} SearchTerm
 * @property {string} text
 * @property {(text: string) => boolean} isIn
 * @property {(text: string) => boolean} isNearlyIn Also true for a word that is one typo away.
 *   It is `isIn` itself if the term allows no typo.
 * @property {string[] | null} fragments A word that `isNearlyIn` accepts contains one of these.
 *   Null if the term allows no typo.
 */

function createExactMatcher(term) {
  if (!SHORT_NUMBER_PATTERN.test(term)) return (text) => text.includes(term);
  const pattern = new RegExp(`(?<!\\d)${term}(?!\\d)`);
  return (text) => text.includes(term) && pattern.test(text);
}

const isLetter = (character = '') =>
  character >= 'a' && (character <= 'z' || LETTER_PATTERN.test(character));

/** True if a word at `start` of `text` has `term` with one letter wrong, extra, missing or swapped. */
function hasTypoAt(text, start, term) {
  if (start < 0 || isLetter(text[start - 1])) return false;
  let offset = 0;
  while (offset < term.length && text[start + offset] === term[offset]) offset += 1;
  const index = start + offset;
  const continuesWith = (termOffset, textIndex) =>
    text.startsWith(term.slice(termOffset), textIndex) &&
    (term.length >= MIN_TYPO_PREFIX_LENGTH ||
      !isLetter(text[textIndex + term.length - termOffset]));
  if (continuesWith(offset + 1, index)) return true;
  if (!isLetter(text[index])) return false;
  const isSwapped = text[index] === term[offset + 1] && text[index + 1] === term[offset];
  return (
    continuesWith(offset + 1, index + 1) ||
    continuesWith(offset, index + 1) ||
    (isSwapped && continuesWith(offset + 2, index + 2))
  );
}

/** One typo leaves the head or the tail of `term` intact, or swaps the letters at which they meet. */
function listFragments(term) {
  const tailOffset = Math.floor(term.length / 2);
  const head = term.slice(0, tailOffset);
  const tail = term.slice(tailOffset);
  return [head, tail, head.slice(0, -1) + tail[0] + head.at(-1) + tail.slice(1)];
}

/**
 * Returns `isNearlyIn` for `term`. Words are compared only around its fragments, because comparing
 * every word is too slow without a JIT.
 */
function createTypoMatcher(term) {
  const [head, tail, swappedWord] = listFragments(term);

  return (text) => {
    for (let index = text.indexOf(head); index >= 0; index = text.indexOf(head, index + 1)) {
      if (text.startsWith(term, index) || hasTypoAt(text, index, term)) return true;
    }
    for (
      let index = text.indexOf(swappedWord);
      index >= 0;
      index = text.indexOf(swappedWord, index + 1)
    ) {
      if (hasTypoAt(text, index, term)) return true;
    }
    for (let index = text.indexOf(tail); index >= 0; index = text.indexOf(tail, index + 1)) {
      // Despite a typo, one of the two letters before the tail is from the head.
      if (!head.includes(text[index - 1]) && !head.includes(text[index - 2])) continue;
      const start = index - head.length;
      if (
        hasTypoAt(text, start, term) ||
        hasTypoAt(text, start - 1, term) ||
        hasTypoAt(text, start + 1, term)
      ) {
        return true;
      }
    }
    return false;
  };
}

/** @returns {SearchTerm[]} */
export function parseSearchTerms(query) {
  const words = new Set(foldSearchText(query).split(/\s+/).filter(Boolean));
  return [...words].slice(0, MAX_TERM_COUNT).map((term) => {
    const isIn = createExactMatcher(term);
    return TYPO_TERM_PATTERN.test(term)
      ? { text: term, isIn, isNearlyIn: createTypoMatcher(term), fragments: listFragments(term) }
      : { text: term, isIn, isNearlyIn: isIn, fragments: null };
  });
}
