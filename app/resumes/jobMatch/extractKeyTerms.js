import { joinKeys, tokenize } from './tokenize';
import { AMBIGUOUS_TERMS, FILLER_WORDS, KNOWN_TERMS, PHRASE_HEADS, SKILL_CUES } from './vocabulary';

export const MAX_TERM_COUNT = 40;
// A short posting repeats little, so its plain words fill the list up to this length.
const MIN_TERM_COUNT = 10;
const MAX_PHRASE_LENGTH = 3;
const MAX_ITEM_LENGTH = 2;
const WEIGHTS = { known: 4, phrase: 3, listed: 2, name: 2, plain: 1 };
const MIN_KEY_TERM_SCORE = 2;

const LIST_SEPARATORS = new Set([',', '/', ';', '(', ')', 'and', 'or', '&']);
const ITEM_STARTS = new Set([':', '\n', '\r', '•', '-', '*']);
const BENEFITS_HEADING_PATTERN =
  /^\W*(our |the )?(benefits|perks|what we offer|we offer|what's in it for you|compensation)\b.{0,20}$/i;
const ROLE_HEADING_PATTERN =
  /^\W*(\w+ )?(requirements|qualifications|responsibilities|skills|duties|about you|the role|what you|who you|your? )\b.{0,30}$/i;
const LEGAL_NOTICE_PATTERN =
  /equal (employment )?opportunit|without regard to|regardless of (race|age|gender)/i;

/** Returns `posting` without its list of benefits and its legal notices. */
function removeBoilerplate(posting) {
  let isInBenefits = false;
  return posting
    .split(/\r\n|[\r\n]/)
    .filter((line) => {
      if (BENEFITS_HEADING_PATTERN.test(line)) isInBenefits = true;
      else if (ROLE_HEADING_PATTERN.test(line)) isInBenefits = false;
      return !isInBenefits;
    })
    .map((line) =>
      line
        .split(/(?<=\. )/)
        .filter((sentence) => !LEGAL_NOTICE_PATTERN.test(sentence))
        .join(''),
    )
    .join('\n');
}

function isContentWord(token) {
  if (!token?.isWord || FILLER_WORDS.has(token.key)) return false;
  const isContraction = /'(ll|re|ve|d|m|t)$/.test(token.key);
  return (
    !isContraction && /\p{L}/u.test(token.key) && !/^\d+(k|m|st|nd|rd|th| .*)$/.test(token.key)
  );
}

function getKnownLength(tokens, index) {
  for (let length = Math.min(MAX_PHRASE_LENGTH, tokens.length - index); length > 0; length -= 1) {
    if (KNOWN_TERMS.has(joinKeys(tokens.slice(index, index + length)))) return length;
  }
  return 0;
}

/** Returns the word count of the list item or cued skill that starts at `index`, or 0. */
function getListedLength(tokens, index) {
  let length = 0;
  const isItemWord = (offset) =>
    isContentWord(tokens[index + offset]) && !getKnownLength(tokens, index + offset);
  while (length <= MAX_ITEM_LENGTH && isItemWord(length)) length += 1;
  const [previous, next] = [tokens[index - 1], tokens[index + length]];
  if (length > MAX_ITEM_LENGTH || getKnownLength(tokens, index + length)) return 0;
  if (SKILL_CUES.has(joinKeys(tokens.slice(Math.max(0, index - 2), index)))) return length;
  const isItemStart =
    !previous || ITEM_STARTS.has(previous.key) || LIST_SEPARATORS.has(previous.key);
  const isItemEnd = !next?.isWord || LIST_SEPARATORS.has(next.key);
  return isItemStart && isItemEnd ? length : 0;
}

/** True for an acronym, or a capitalized word inside a sentence, such as a product's name. */
function isProperName(token, previous, next) {
  const isLowercase = (neighbor) => /^\p{Ll}/u.test(neighbor?.text ?? '');
  if (/^\p{Lu}[\p{Lu}\d]{1,4}s?$/u.test(token.text))
    return isLowercase(previous) || isLowercase(next);
  return /^\p{Lu}/u.test(token.text) && isLowercase(previous) && !/^\p{Lu}/u.test(next?.text ?? '');
}

/** Returns { length, weight } of the term that starts at `index`, or null. */
function readTerm(tokens, index) {
  const knownLength = getKnownLength(tokens, index);
  if (knownLength > 1) return { length: knownLength, weight: WEIGHTS.known };
  const [token, next] = tokens.slice(index, index + 2);
  if (!knownLength && !isContentWord(token)) return null;
  // "Python development" is one phrase, but "Python" is the skill that a resume names.
  if (knownLength) return { length: 1, weight: WEIGHTS.known };
  if (PHRASE_HEADS.has(next?.key)) return { length: 2, weight: WEIGHTS.phrase };
  const listedLength = getListedLength(tokens, index);
  if (AMBIGUOUS_TERMS.has(token.key)) {
    const isListed = listedLength === 1 || LIST_SEPARATORS.has(next?.key);
    return isListed ? { length: 1, weight: WEIGHTS.known } : null;
  }
  if (token.key.length === 1) return null;
  if (listedLength) return { length: listedLength, weight: WEIGHTS.listed };
  const isName = isProperName(token, tokens[index - 1], next);
  return { length: 1, weight: isName ? WEIGHTS.name : WEIGHTS.plain };
}

/** Returns the key terms of `posting` as [{ text, key }], the most prominent first. */
export function extractKeyTerms(posting) {
  const tokens = tokenize(removeBoilerplate(posting));
  const termsByKey = new Map();
  for (let index = 0; index < tokens.length;) {
    const match = readTerm(tokens, index);
    if (match) {
      const termTokens = tokens.slice(index, index + match.length);
      const key = joinKeys(termTokens);
      const text = termTokens.map((token) => token.text).join(' ');
      if (!termsByKey.has(key)) termsByKey.set(key, { text, key, score: 0 });
      termsByKey.get(key).score += match.weight;
    }
    index += match?.length ?? 1;
  }
  return [...termsByKey.values()]
    .sort((first, second) => second.score - first.score)
    .filter((term, rank) => term.score >= MIN_KEY_TERM_SCORE || rank < MIN_TERM_COUNT)
    .slice(0, MAX_TERM_COUNT)
    .map(({ text, key }) => ({ text, key }));
}
