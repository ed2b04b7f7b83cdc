import pluralize from 'pluralize';
import { sumBy } from './numbers';

// Letters that Unicode decomposition leaves unchanged.
const BASE_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i', þ: 'th' };
// `toLocaleString` would build a formatter in each call.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');
export const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/** Returns `text` in lowercase and without accents, for comparison: "Müller" gives "muller". */
export function foldText(text) {
  const lowercaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowercaseText)) return lowercaseText;
  return lowercaseText
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđðıþ]/g, (letter) => BASE_LETTERS[letter])
    .replace(/[‘’]/g, "'");
}

/** True if `foldText` changes a letter of `text` in more than its case. */
export function hasAccents(text) {
  const letters = text.toLowerCase().replace(/[^\p{L}\p{M}]/gu, '');
  return foldText(letters) !== letters;
}

/** Returns the words of `text` after `foldText`, without punctuation. */
export function splitFoldedWords(text) {
  return foldText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Returns `text` as a vocabulary lists it: "São Paulo" gives "sao_paulo". */
export function toTerm(text) {
  return splitFoldedWords(text).join('_');
}

/** Returns the first letter of the first and last word of `name`, in uppercase. */
export function getInitials(name) {
  const letters = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u)?.[0] ?? []);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

/** Returns "1,200". */
export function formatNumber(number) {
  return NUMBER_FORMAT.format(number);
}

/** Returns "1 contact" or "1,200 contacts". */
export function formatCount(count, singularNoun) {
  return `${formatNumber(count)} ${pluralize(singularNoun, count)}`;
}

export function joinNonEmpty(values, separator) {
  return values.filter(Boolean).join(separator);
}

/** Returns "a, b and c" for the non-empty `phrases`. */
export function joinPhrases(phrases) {
  const texts = phrases.filter(Boolean);
  return joinNonEmpty([texts.slice(0, -1).join(', '), texts.at(-1)], ' and ');
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function extractDigits(text) {
  return text.replace(/\D/g, '');
}

export function countDigits(text) {
  return extractDigits(text).length;
}

/** Returns the sum of the code points of `text`, for a choice that is stable per text. */
export function hashText(text) {
  return sumBy([...text], (character) => character.codePointAt(0));
}

export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns a multi-line `text`, such as an address, on one line with commas between its lines. */
export function joinLines(text) {
  return text.replace(/\s+/g, (whitespace) => (whitespace.includes('\n') ? ', ' : whitespace));
}

/** Replaces each half of a surrogate pair that stands alone, on which URL encoding throws. */
export function replaceLoneSurrogates(text) {
  return NON_ASCII_PATTERN.test(text) ? text.replace(/\p{Cs}/gu, '\ufffd') : text;
}

export function countUtf8Bytes(text) {
  return new TextEncoder().encode(text).length;
}
