import pluralize from 'pluralize';
import { foldText } from '../../utils/text';

const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const ADDRESS_PATTERN = /@|^www\.|:\/\//i;
const WRAPPED_LINE_PATTERN = /\r?\n[ \t]*(?=\p{Ll})/gu;
// Keeps C++, C#, .NET, Node.js, CI/CD, R&D and hyphenated words whole. Other punctuation is a token.
const TOKEN_PATTERN =
  /(?:ci\/cd|a\/b|tcp\/ip|pl\/sql|\.net)\b|[\p{L}\p{M}\p{N}]+(?:[-‐‑&'’][\p{L}\p{M}\p{N}]+)*(?:\.(?:js|net)\b|\+\+|#)?|[\S\r\n]/giu;
const WORD_PATTERN = /[\p{L}\p{N}]/u;
// "AWS" and "iOS" are not plurals.
const MIN_PLURAL_LENGTH = 4;

function toSingular(word) {
  return word.length >= MIN_PLURAL_LENGTH && word.endsWith('s') ? pluralize.singular(word) : word;
}

function getWordKey(word) {
  return foldText(word)
    .replace(/'s$/, '')
    .replace(/^(.{3,}?)\.?js$/, '$1')
    .split(/[-‐‑]/)
    .map(toSingular)
    .join(' ');
}

/**
 * Returns [{ text, key, isWord }]. Words that differ only in case, accents, number or hyphenation
 * have the same key. Web and email addresses are left out.
 */
export function tokenizeText(text) {
  const normalizedText = text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(WRAPPED_LINE_PATTERN, ' ')
    .replace(/\S+/g, (word) => (ADDRESS_PATTERN.test(word) ? '|' : word));
  const tokensByText = new Map();
  return (normalizedText.match(TOKEN_PATTERN) ?? []).map((tokenText) => {
    if (!tokensByText.has(tokenText)) {
      const isWord = WORD_PATTERN.test(tokenText);
      tokensByText.set(tokenText, {
        text: tokenText,
        key: isWord ? getWordKey(tokenText) : tokenText,
        isWord,
      });
    }
    return tokensByText.get(tokenText);
  });
}

export const joinKeys = (tokens) => tokens.map((token) => token.key).join(' ');

/** Returns the keys of a comma-separated list of terms. */
export const createKeySet = (list) =>
  new Set(list.split(',').map((term) => joinKeys(tokenizeText(term.trim()))));
