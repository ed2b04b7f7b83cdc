import { foldSearchText } from './searchIndex';

const MAX_TERM_COUNT = 12;
// A shorter number is found only whole: the 7 of "Summit 7" is not the 7 of 2017.
const SHORT_NUMBER_PATTERN = /^\d{1,2}$/;
const TYPO_TERM_PATTERN = /^\p{L}{4,24}$/u;
// One edit from a shorter term is the start of too many words.
const MIN_TYPO_PREFIX_LENGTH = 5;

/**
 * One word of a query. Both predicates take a text from `foldSearchText`.
 * @typedef {object} SearchTerm
 * @property {string} text
 * @property {(text: string) => boolean} isIn
 * @property {(text: string) => boolean} isNearlyIn Also true for a word that is one typo away.
 *   It is `isIn` itself if the term allows no typo.
 */

function createExactMatcher(term) {
  if (!SHORT_NUMBER_PATTERN.test(term)) return (text) => text.includes(term);
  const pattern = new RegExp(`(?<!\\d)${term}(?!\\d)`);
  return (text) => text.includes(term) && pattern.test(text);
}

/** Returns a sticky pattern for `term` with one letter wrong, extra, missing or swapped. */
function createTypoPattern(term) {
  const letters = [...term];
  const variants = letters.flatMap((letter, index) => {
    const before = letters.slice(0, index).join('');
    const [next = '', ...rest] = letters.slice(index + 1);
    const after = rest.join('');
    return [
      `${before}\\p{L}?${next}${after}`,
      `${before}\\p{L}${letter}${next}${after}`,
      `${before}${next}${letter}${after}`,
    ];
  });
  const end = letters.length < MIN_TYPO_PREFIX_LENGTH ? '(?!\\p{L})' : '';
  return new RegExp(`(?<!\\p{L})(?:${variants.join('|')})${end}`, 'uy');
}

/**
 * One typo leaves the head or the tail of `term` intact, or swaps the letters at which they meet.
 * The pattern is tried only around those, because scanning every text with it is too slow without
 * a JIT.
 */
function createTypoMatcher(term) {
  const tailOffset = Math.ceil(term.length / 2);
  const head = term.slice(0, tailOffset);
  const tail = term.slice(tailOffset);
  const swappedWord = head.slice(0, -1) + tail[0] + head.at(-1) + tail.slice(1);
  let pattern;

  function matchesAt(text, index) {
    const previousCharacter = text[index - 1];
    if (index < 0 || (previousCharacter >= 'a' && previousCharacter <= 'z')) return false;
    pattern ??= createTypoPattern(term);
    pattern.lastIndex = index;
    return pattern.test(text);
  }

  return (text) => {
    for (let index = text.indexOf(head); index >= 0; index = text.indexOf(head, index + 1)) {
      if (matchesAt(text, index)) return true;
    }
    for (
      let index = text.indexOf(swappedWord);
      index >= 0;
      index = text.indexOf(swappedWord, index + 1)
    ) {
      if (matchesAt(text, index)) return true;
    }
    for (let index = text.indexOf(tail); index >= 0; index = text.indexOf(tail, index + 1)) {
      const start = index - tailOffset;
      if (matchesAt(text, start) || matchesAt(text, start - 1) || matchesAt(text, start + 1)) {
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
    if (!TYPO_TERM_PATTERN.test(term)) return { text: term, isIn, isNearlyIn: isIn };
    const hasTypoIn = createTypoMatcher(term);
    return { text: term, isIn, isNearlyIn: (text) => isIn(text) || hasTypoIn(text) };
  });
}
