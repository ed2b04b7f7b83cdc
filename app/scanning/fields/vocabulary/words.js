import { foldText } from '../../../utils/text';

const WORD_PATTERN = /[a-z]+|\d+|[\u0370-\u1fff\u3040-\ud7ff]+/g;

const CASE_BOUNDARY_PATTERN = /(?<=[a-z]{2})(?=[A-Z][A-Za-z])/g;

export const NGRAM_LENGTH = 4;
export const CJK_PATTERN = /[\u3040-\u9fff\uac00-\ud7af]/;
export const VIETNAMESE_PATTERN = /[ơưđ\u1ea0-\u1ef9]|công ty/i;

const SCRIPT_PATTERNS = Object.entries({
  hangul: /[\uac00-\ud7af]/,
  cjk: CJK_PATTERN,
  cyrillic: /[\u0400-\u04ff]{2}/,
  greek: /[\u0370-\u03ff]{2}/,
});

const ROMANIZATIONS = new Map(
  `аa бb вv гg дd еe жzh зz иi кk лl мm нn оo пp рr сs тt уu фf хh цts чch шsh щsch ыy эe юyu яya
  іi єe јj ћc ђdj љlj њnj џdz αa βv γg δd εe ζz ηi θth ιi κk λl μm νn ξx οo πp ρr σs ςs τt υu φf
  χch ψps ωo`
    .split(/\s+/)
    .map((pair) => [pair[0], pair.slice(1)]),
);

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

export function endsWithTerm(words, termSet) {
  return [1, 2, 3].some((wordCount) => termSet.has(words.slice(-wordCount).join('_')));
}

/** Returns `text` folded, with Cyrillic and Greek letters as a domain name would spell them. */
export function romanize(text) {
  return foldText(text).replace(/[\u0370-\u04ff]/g, (letter) => ROMANIZATIONS.get(letter) ?? '');
}

/** Returns `text` as the n-grams spell it: in lowercase, with 0 for a digit and _ for a separator. */
export function toNgramText(text) {
  return text
    .replace(/İ/g, 'i')
    .toLowerCase()
    .replace(/\d/g, '0')
    .replace(/[^\p{L}0.]/gu, '_');
}

export function getScript(text) {
  return SCRIPT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'latin';
}

export function countMatches(text, globalPattern) {
  return text.match(globalPattern)?.length ?? 0;
}

export function isUppercase(text) {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}
