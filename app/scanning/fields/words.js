import { foldText } from '../../utils/text';

const WORD_PATTERN = /[a-z]+|\d+|[\u0370-\u1fff\u3040-\ud7ff]+/g;

const CASE_BOUNDARY_PATTERN = /(?<=[a-z]{2})(?=[A-Z][A-Za-z])/g;

const SHAPES = { rn: 'm', vv: 'w', 1: 'l', i: 'l', 0: 'o', q: 'g' };

export const CJK_PATTERN = /[\u3040-\u9fff\uac00-\ud7af]/;

/** Returns the folded runs of letters and of digits: "Büro 12a" gives ["buro", "12", "a"]. */
export function splitWords(text) {
  return foldText(text.replace(CASE_BOUNDARY_PATTERN, ' ')).match(WORD_PATTERN) ?? [];
}

/** Returns every sequence of one to three `words`, in the form that term sets use. */
export function listTerms(words) {
  const terms = [...words];
  for (let index = 1; index < words.length; index += 1) {
    const pair = `${words[index - 1]}_${words[index]}`;
    terms.push(pair);
    if (index > 1) terms.push(`${words[index - 2]}_${pair}`);
  }
  return terms;
}

export function hasTerm(terms, termSet) {
  return terms.some((term) => termSet.has(term));
}

export function startsWithTerm(words, termSet) {
  return [1, 2, 3].some((wordCount) => termSet.has(words.slice(0, wordCount).join('_')));
}

export function endsWithTerm(words, termSet) {
  return [1, 2, 3].some((wordCount) => termSet.has(words.slice(-wordCount).join('_')));
}

/** Maps the characters of folded text that look alike to one of them. */
export function toShapes(text) {
  return text.replace(/rn|vv|[1i0q]/g, (characters) => SHAPES[characters]);
}

export function countMatches(text, globalPattern) {
  return text.match(globalPattern)?.length ?? 0;
}

export function isUppercase(text) {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}
