import { AMBIGUOUS_TERMS, getKnownLength } from './knownTerms';
import { removeBoilerplate } from './removeBoilerplate';
import { joinKeys, tokenizeText } from './tokenize';
import {
  DEPENDENT_WORDS,
  FILLER_WORDS,
  PHRASE_HEADS,
  SKILL_PREFIXES,
  TASK_WORDS,
} from './vocabulary';

export const MAX_TERM_COUNT = 40;
// A short posting names few skills, so its plain words fill the list up to this length.
const MIN_TERM_COUNT = 5;
const MAX_NAME_LENGTH = 3;
const MAX_ITEM_LENGTH = 2;
const WEIGHTS = { known: 4, phrase: 3, name: 3, listed: 3, plain: 1 };
const MIN_KEY_TERM_SCORE = 3;

const LIST_SEPARATORS = new Set([',', '/', ';', '(', ')', 'and', 'or', '&']);
const ITEM_STARTS = new Set([':', '\n', '\r', '•', '-', '*']);
const SKILL_NOUNS = new Set(['developer', 'engineer', 'experience', 'programming', 'skill']);
const ACRONYM_PATTERN = /^\p{Lu}[\p{Lu}\d]{1,4}s?$/u;
const INNER_CAPITAL_PATTERN = /^[\p{L}\d]*\p{Ll}\p{Lu}/u;

const isCapitalized = (token) => /^\p{Lu}/u.test(token?.text ?? '');
const isLowercase = (token) => /^\p{Ll}/u.test(token?.text ?? '');

/** Distinguishes the skill in "reports in Excel" from the ordinary word in "you excel at". */
export function isSkillMention(tokens, index) {
  const next = tokens[index + 1];
  if (!next?.isWord || LIST_SEPARATORS.has(next.key) || SKILL_NOUNS.has(next.key)) return true;
  const previous = tokens[index - 1];
  return (
    isCapitalized(tokens[index]) && Boolean(previous?.isWord || LIST_SEPARATORS.has(previous?.key))
  );
}

function isContentWord(token) {
  if (!token?.isWord || FILLER_WORDS.has(token.key)) return false;
  const isContraction = /'(ll|re|ve|d|m|t)$/.test(token.key);
  return (
    !isContraction && /\p{L}/u.test(token.key) && !/^\d+(k|m|st|nd|rd|th| .*)$/.test(token.key)
  );
}

/** Returns the word count of the list item or prefixed skill that starts at `index`, or 0. */
function getListedLength(tokens, index) {
  let length = 0;
  const isItemWord = (offset) =>
    isContentWord(tokens[index + offset]) && !getKnownLength(tokens, index + offset);
  while (length <= MAX_ITEM_LENGTH && isItemWord(length)) length += 1;
  const [previous, next] = [tokens[index - 1], tokens[index + length]];
  if (length > MAX_ITEM_LENGTH || getKnownLength(tokens, index + length)) return 0;
  if (SKILL_PREFIXES.has(joinKeys(tokens.slice(Math.max(0, index - 2), index)))) return length;
  const isItemStart =
    !previous || ITEM_STARTS.has(previous.key) || LIST_SEPARATORS.has(previous.key);
  const isFirstItem = length === 1 && !previous?.isWord && previous?.key !== ',';
  // "Design, build and operate" lists verbs.
  if (isFirstItem && next?.key === ',' && TASK_WORDS.has(tokens[index + 2]?.key)) return 0;
  const isItemEnd = !next?.isWord || LIST_SEPARATORS.has(next.key);
  return isItemStart && isItemEnd ? length : 0;
}

/** Returns the word count of the product's or qualification's name at `index`, or 0. */
function getNameLength(tokens, index) {
  const token = tokens[index];
  if (ACRONYM_PATTERN.test(token.text)) {
    // A heading in capitals has no word in lowercase nearby.
    const neighbors = tokens.slice(Math.max(0, index - 2), index + 3);
    return neighbors.some((neighbor) => /\p{Ll}/u.test(neighbor.text)) ? 1 : 0;
  }
  const previous = tokens[index - 1];
  const isInsideSentence =
    isCapitalized(token) && (isLowercase(previous) || TASK_WORDS.has(previous?.key));
  if (!isInsideSentence && !INNER_CAPITAL_PATTERN.test(token.text)) return 0;
  const isNameWord = (word) => isCapitalized(word) && !ACRONYM_PATTERN.test(word.text);
  let length = 1;
  while (
    length < MAX_NAME_LENGTH &&
    isNameWord(tokens[index + length]) &&
    !getKnownLength(tokens, index + length)
  )
    length += 1;
  return length;
}

/** Returns { length, weight } of the term that starts at `index`, or null. */
function readTerm(tokens, index) {
  const [token, next] = tokens.slice(index, index + 2);
  // "Python development" is one phrase, but "Python" is the skill that a resume names.
  const knownLength = getKnownLength(tokens, index);
  if (knownLength) return { length: knownLength, weight: WEIGHTS.known };
  if (AMBIGUOUS_TERMS.has(token.key)) {
    return isSkillMention(tokens, index) ? { length: 1, weight: WEIGHTS.known } : null;
  }
  if (!isContentWord(token) || token.key.length === 1) return null;
  // A resume that says "Excel" has "Microsoft Excel".
  const isNextKnown = AMBIGUOUS_TERMS.has(next?.key) || getKnownLength(tokens, index + 1) > 0;
  if (isNextKnown && isCapitalized(next) && /^\p{Lu}\p{Ll}+$/u.test(token.text)) return null;
  const nameLength = getNameLength(tokens, index);
  if (nameLength < 2 && PHRASE_HEADS.has(next?.key)) return { length: 2, weight: WEIGHTS.phrase };
  const length = Math.max(nameLength, getListedLength(tokens, index));
  if (length < 2 && DEPENDENT_WORDS.has(token.key)) return null;
  if (nameLength)
    return { length: ACRONYM_PATTERN.test(token.text) ? 1 : length, weight: WEIGHTS.name };
  return length ? { length, weight: WEIGHTS.listed } : { length: 1, weight: WEIGHTS.plain };
}

/** "CPA-eligible" adds nothing to "CPA", nor a plain "nursing" to "nursing care". */
function isRedundant(term, terms) {
  if (term.weight === WEIGHTS.known) return false;
  if (term.weight === WEIGHTS.plain) {
    return terms.some(({ key }) => key !== term.key && ` ${key} `.includes(` ${term.key} `));
  }
  return terms.some(({ text }) => term.text.startsWith(`${text}-`));
}

/** Returns the key terms of `posting` as [{ text, key }], the most prominent first. */
export function extractKeyTerms(posting) {
  const tokens = tokenizeText(removeBoilerplate(posting));
  const termsByKey = new Map();
  for (let index = 0; index < tokens.length;) {
    const match = readTerm(tokens, index);
    if (match) {
      const termTokens = tokens.slice(index, index + match.length);
      const key = joinKeys(termTokens);
      const text = termTokens.map((token) => token.text).join(' ');
      if (!termsByKey.has(key)) termsByKey.set(key, { text, key, score: 0, weight: 0 });
      const term = termsByKey.get(key);
      term.score += match.weight;
      term.weight = Math.max(term.weight, match.weight);
    }
    index += match?.length ?? 1;
  }
  return [...termsByKey.values()]
    .sort((first, second) => second.score - first.score)
    .filter((term, rank) => term.score >= MIN_KEY_TERM_SCORE || rank < MIN_TERM_COUNT)
    .slice(0, MAX_TERM_COUNT)
    .filter((term, _, terms) => !isRedundant(term, terms))
    .map(({ text, key }) => ({ text, key }));
}
