import { isGivenName, isPersonalName, isSurname } from './lexicon';
import {
  AMBIGUOUS_HONORIFICS,
  HONORIFICS,
  NAME_PARTICLES,
  POST_NOMINALS,
} from './vocabulary/nameAffixes';
import { isUppercase, splitWords } from './words';

const MIN_GLUED_PART_LENGTH = 3;
const NAME_TOKEN_PATTERN = /^\p{L}[\p{L}\p{M}'’.-]*$/u;
const NICKNAME_PATTERN = /^[("“]\p{L}+[)"”]$/u;
const OWNER_PREFIX_PATTERN = /^(?:de|di|by)$/;
const GENERATION_PATTERN = /^(?:jr|sr|ii|iii|iv)$/;

const toKey = (token) => splitWords(token).join('');

function isHonorific(token) {
  const words = splitWords(token);
  if (words.length > 1 && HONORIFICS.has(words.join('_'))) return token === token.toLowerCase();
  if (words.length === 0 || !words.every((word) => HONORIFICS.has(word))) return false;
  return token.includes('.') || !AMBIGUOUS_HONORIFICS.has(words[0]);
}

/** "Ma" and "Do" are surnames, whereas "MA" and "D.O." after a mixed-case name are degrees. */
function isPostNominal(token, index, tokens) {
  const key = toKey(token);
  const nameText = tokens.slice(0, index).join(' ');
  const isLast = index === tokens.length - 1;
  if (index < 2 || !POST_NOMINALS.has(key)) return false;
  if (/^(?:\p{Lu}\.){2}$/u.test(token) && !isLast) return false;
  const looksAbbreviated = /\..|\p{Lu}.*\p{Lu}/u.test(token) && !isUppercase(nameText);
  return looksAbbreviated || /\../.test(token) || (key.length > 2 && !isPersonalName(key));
}

/** A name starts with a capital, so a leading "l" is a misread "I". */
function repairToken(token) {
  return token
    .replace(/^l(?=an$|\.)/, 'I')
    .replace(/(?<=\p{L})0(?=\p{Ll})/gu, 'o')
    .replace(/(?<=\p{Ll})[1I](?!\p{Lu}|\d)/gu, 'l');
}

/** Splits "JANEDOE" where an email's local part or the name lists show the boundary. */
function splitGluedName(token, localPartWords) {
  const key = toKey(token);
  if (key.length !== token.length || isPersonalName(key)) return [token];
  for (let index = key.length - MIN_GLUED_PART_LENGTH; index >= MIN_GLUED_PART_LENGTH; index -= 1) {
    const [first, last] = [key.slice(0, index), key.slice(index)];
    const isInEmail =
      localPartWords.includes(first) && (localPartWords.includes(last) || isGivenName(first));
    if (isInEmail || (isGivenName(first) && isSurname(last))) {
      return [token.slice(0, index), token.slice(index)];
    }
  }
  return [token];
}

function splitTokens(text) {
  const isLetterSpaced = /^(?:\p{L} ){4}/u.test(text);
  return (isLetterSpaced ? text.replace(/ /g, '') : text)
    .replace(/(?<=\p{Ll}{2})(?<!\b(?:Mac|Van|Del|Fitz))(?=\p{Lu}[\p{L}.])/gu, ' ')
    .replace(/(?<=\p{L}{2}\.)(?=\p{Lu}\.)|(?<=\.)(?=\p{L}{3})(?!Tech|Com|Arch|Eng|Phil)/gu, ' ')
    .split(' ')
    .filter(Boolean);
}

/**
 * Parses `text` as a person's name. Returns null when it cannot be one, otherwise
 * { value, words, hasHonorific, hasPostNominal, hasInitial }, where `value` has no honorifics or
 * degrees and `words` holds its folded words without initials and particles.
 */
export function parseName(text, localPartWords = []) {
  const [nameText, ...suffixes] = text.replace(/[®™]|[,:-]+$/g, '').split(/ ?, ?| (?=\([^)]*\)$)/);
  let tokens = splitTokens(nameText);
  const tokenCount = tokens.length;
  while (tokens.length > 1 && (isHonorific(tokens[0]) || /^\(FH\)$/.test(tokens[0])))
    tokens.shift();
  const hasHonorific = tokens.length < tokenCount;
  if (tokens.length > 2 && OWNER_PREFIX_PATTERN.test(tokens[0])) tokens.shift();
  const degreeIndex = tokens.findIndex(isPostNominal);
  let hasPostNominal = degreeIndex !== -1;
  if (hasPostNominal) tokens = tokens.slice(0, degreeIndex);
  tokens = tokens.map(repairToken);
  if (tokens.length === 1) tokens = splitGluedName(tokens[0], localPartWords);
  const isCouple =
    tokens.length > 3 &&
    tokens[1] === '&' &&
    [0, 2].every((index) => isGivenName(toKey(tokens[index])));
  const isValidToken = (token) =>
    NAME_TOKEN_PATTERN.test(token) || NICKNAME_PATTERN.test(token) || (isCouple && token === '&');
  if (tokens.length === 0 || !tokens.every(isValidToken)) return null;

  let value = tokens.join(' ');
  for (const suffix of suffixes) {
    const key = toKey(suffix);
    if (GENERATION_PATTERN.test(key)) value += `, ${suffix}`;
    else if (POST_NOMINALS.has(key) || POST_NOMINALS.has(toKey(suffix.split(/[ (]/)[0])))
      hasPostNominal = true;
    else if (!/^\(?[A-Z][A-Za-z.]?[A-Z.-]{1,5}\)?$/.test(suffix) && !hasPostNominal) return null;
  }
  const allWords = tokens.flatMap((token) => splitWords(token.replace(/['’]/g, '')));
  const isParticle = (word, index) =>
    index > 0 && index < allWords.length - 1 && NAME_PARTICLES.has(word);
  const words = allWords.filter((word, index) => word.length > 1 && !isParticle(word, index));
  const hasInitial = tokens.some((token) => /^(?:\p{Lu}\.)+$|^\p{Lu}$/u.test(token));
  return words.length > 0 ? { value, words, hasHonorific, hasPostNominal, hasInitial } : null;
}
