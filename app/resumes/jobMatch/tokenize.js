import pluralize from 'pluralize';
import { foldText } from '../../utils/text';

/**
 * A word or a punctuation mark. Words that differ only in case, accents, number or hyphenation
 * have the same `key`. `start` is the offset of `text` in the source.
 * @typedef {{ text: string, key: string, isWord: boolean, start: number }} Token
 */

const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const ADDRESS_PATTERN = /@|^www\.|:\/\//i;
const LETTER = String.raw`[\p{L}\p{M}\p{N}]`;
// "Python-based" and "SAP-Kenntnisse" name Python and SAP.
const DETACHED_SUFFIX = '(?:based|eligible|certified|kenntnis|erfahrung|kennis|ervaring)';
// For lowercase text, because Unicode classes are slow to compile with the `i` flag.
const TOKEN_PATTERN = new RegExp(
  [
    String.raw`(?:ci\/cd|a\/b|tcp\/ip|pl\/sql|\.net|[bm]\.(?:sc|eng|tech|[as])|ph\.d)\b`,
    // The elided articles of French and Italian.
    String.raw`(?:[dl]|qu|un|[dn]ell|all|sull)['’](?=[a-zà-öø-œ])`,
    String.raw`${LETTER}+(?:[-‐‑&'’](?!${DETACHED_SUFFIX})${LETTER}+)*(?:\.(?:js|net)\b|\+\+|#)?`,
    String.raw`\S`,
  ].join('|'),
  'gu',
);
const WORD_PATTERN = /[\p{L}\p{N}]/u;
const UNINFLECTED_WORD_PATTERN = /^[a-z]*[a-rt-z]$/;
// "AWS" and "iOS" are not plurals.
const MIN_PLURAL_LENGTH = 4;
const MAX_PLURAL_LENGTH = 30;
const MAX_CACHED_TOKEN_COUNT = 10_000;

const tokensByText = new Map();

function toSingular(word) {
  const canBePlural = word.length >= MIN_PLURAL_LENGTH && word.length <= MAX_PLURAL_LENGTH;
  return canBePlural && word.endsWith('s') ? pluralize.singular(word) : word;
}

function getWordKey(word) {
  if (UNINFLECTED_WORD_PATTERN.test(word)) return word;
  return foldText(word)
    .replace(/'s?$/, '')
    .replace(/^([bm]|ph)\./, '$1')
    .replace(/^(.{3,20}?)\.?js$/, '$1')
    .split(/[-‐‑]/)
    .map(toSingular)
    .join(' ');
}

function getToken(text, start) {
  if (!tokensByText.has(text)) {
    if (tokensByText.size >= MAX_CACHED_TOKEN_COUNT) tokensByText.clear();
    const isWord = WORD_PATTERN.test(text);
    tokensByText.set(text, { key: isWord ? getWordKey(text) : text, isWord });
  }
  const { key, isWord } = tokensByText.get(text);
  return { text, key, isWord, start };
}

/** Returns `text` without invisible characters, and with "|" for each web or email address. */
export function cleanText(text) {
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/\S+/g, (word) => (ADDRESS_PATTERN.test(word) ? '|' : word));
}

/** @returns {Token[]} */
export function tokenizeText(source) {
  // Only "İ" has a longer lowercase form, which would shift the offsets.
  const lowercaseText = source.replaceAll('İ', 'I').toLowerCase();
  return Array.from(lowercaseText.matchAll(TOKEN_PATTERN), ({ 0: { length }, index }) =>
    getToken(source.slice(index, index + length), index),
  );
}

export const joinKeys = (tokens) => tokens.map((token) => token.key).join(' ');

export const getTextKey = (text) => joinKeys(tokenizeText(text));

/** Returns the keys of a comma-separated list of terms, whose tokens are separated by spaces. */
export const listKeys = (list) =>
  list.split(',').map((term) => term.trim().split(' ').map(getWordKey).join(' '));

export const createKeySet = (list) => new Set(listKeys(list));
