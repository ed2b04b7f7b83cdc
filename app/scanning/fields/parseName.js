import { isAbbreviation, isCredentialList, toTokenKey } from './credentials';
import { isCommonWord, isGivenName, isLegalWord, isPersonalName, isPlace } from './lexicon';
import { repairToken, splitGluedName, splitNameTokens } from './nameTokens';
import {
  AMBIGUOUS_HONORIFICS,
  HONORIFICS,
  NAME_PARTICLES,
  POST_NOMINALS,
} from './vocabulary/nameAffixes';
import { isUppercase, splitWords } from './words';

const NAME_TOKEN_PATTERN = /^\p{L}[\p{L}\p{M}'’.-]*$|^[asd]\/[lpo]$|^['’][st]$/iu;
const NICKNAME_PATTERN = /^[("“'][\p{L}.]+[)"”']$/u;
const SUFFIX_SEPARATOR_PATTERN =
  / ?, ?| ?(?=\([^)]*\)?$)|(?<!\b[asdASD]) ?\/ ?(?![^(]*\))| - | (?=#\d+$)/;
const GIVEN_NAMES_PATTERN = /^\p{Lu}[\p{L}.-]*(?: [\p{L}.-]+){0,2}$/u;
const REMARK_PATTERN = /^\([\p{L}/ .]+\)?$|^#\d+$/u;
// Mexican professional titles look like initials, but precede a full name with two surnames.
const PROFESSION_PATTERN =
  /^(?:C\.[PD]\.(?:C\.)?|L\.(?:\p{Lu}\.){1,2}|Q\.F\.B\.) ?(?=\p{L}{3,} \S{2,} \S{2})/u;
const UNLISTED_DEGREE_PATTERN = /^[B-DF-HJ-NP-TV-XZ]{4,}$|^[BDFM][A-Z]{1,3}[A-Z][a-z]{1,3}$/;
const OWNER_PREFIX_PATTERN = /^(?:de|di|by|BY)$/;
const GENERATION_PATTERN = /^(?:jr|sr|ii|iii|iv)$/;

/** An ambiguous word such as "Sri" needs a full stop, or another honorific before it. */
function isHonorific(token, followsHonorific) {
  const words = splitWords(token);
  if (/^\(\p{L}+\.?\)$/u.test(token) || (followsHonorific && /^\p{Ll}+\.$/u.test(token)))
    return true;
  if (words.length > 1 && HONORIFICS.has(words.join('_'))) return token === token.toLowerCase();
  if (words.length === 0 || !words.every((word) => HONORIFICS.has(word))) return false;
  return (
    token.includes('.') ||
    (followsHonorific && !isPersonalName(words[0])) ||
    !AMBIGUOUS_HONORIFICS.has(words[0])
  );
}

/** "Ma" and "Do" are surnames, whereas "MA" and "D.O." after a mixed-case name are degrees. */
function isPostNominal(token, index, tokens) {
  const key = toTokenKey(token);
  const nameText = tokens.slice(0, index).join(' ');
  const isLast = index === tokens.length - 1;
  if (index < 2) return false;
  if (!POST_NOMINALS.has(key)) return UNLISTED_DEGREE_PATTERN.test(token) && !isUppercase(nameText);
  if (/^(?:\p{Lu}\.){2}$/u.test(token) && !isLast) return false;
  const looksAbbreviated = /\..|\p{Lu}.*\p{Lu}/u.test(token) && !isUppercase(nameText);
  return looksAbbreviated || /\../.test(token) || (key.length > 2 && !isPersonalName(key));
}

/** Returns { tokens, hasHonorific, hasPostNominal }, where `tokens` has neither. */
function removeAffixes(text, localPartWords) {
  let tokens = splitNameTokens(text.replace(PROFESSION_PATTERN, ''));
  const tokenCount = tokens.length;
  while (
    tokens.length > 1 &&
    isHonorific(tokens[0], tokens.length < tokenCount && tokens.length > 2)
  )
    tokens.shift();
  const hasHonorific = tokens.length < tokenCount || PROFESSION_PATTERN.test(text);
  if (tokens.length > 2 && OWNER_PREFIX_PATTERN.test(tokens[0])) tokens.shift();
  const degreeIndex = tokens.findIndex(isPostNominal);
  const hasPostNominal = degreeIndex !== -1;
  if (hasPostNominal) tokens = tokens.slice(0, degreeIndex);
  tokens = tokens.map(repairToken);
  if (tokens.length === 1) tokens = splitGluedName(tokens[0], localPartWords);
  return { tokens, hasHonorific, hasPostNominal };
}

function areNameTokens(tokens) {
  const isCouple =
    tokens.length > 3 && [0, 2].every((index) => isGivenName(toTokenKey(tokens[index])));
  const isValid = (token, index) =>
    NAME_TOKEN_PATTERN.test(token) ||
    NICKNAME_PATTERN.test(token) ||
    (isCouple && index === 1 && token === '&');
  return tokens.length > 0 && tokens.every(isValid);
}

/** Whether `suffix` holds the given names of "KIM, Dae-hyun" or of "Tan Wei Ming, Alvin". */
function isGivenNameSuffix(suffix, tokens) {
  if (!GIVEN_NAMES_PATTERN.test(suffix) || isCredentialList(suffix)) return false;
  const words = splitWords(suffix);
  if (isGivenName(words[0]) && !isCommonWord(words[0])) return !isAbbreviation(suffix);
  return (
    tokens.length === 1 &&
    isPersonalName(toTokenKey(tokens[0])) &&
    !isPlace(words.join('_')) &&
    !words.every((word) => isCommonWord(word) || isLegalWord(word))
  );
}

/** Returns what the text after a comma, slash or bracket is. */
function classifySuffix(suffix) {
  const firstToken = suffix.replace(/^\(|\)$/g, '').split(/[ (]/)[0];
  if (GENERATION_PATTERN.test(toTokenKey(suffix))) return 'generation';
  if (isCredentialList(suffix) || isCredentialList(firstToken)) return 'credential';
  if (isAbbreviation(firstToken) || REMARK_PATTERN.test(suffix)) return 'remark';
  return 'unknown';
}

function listNameWords(tokens) {
  const words = tokens.flatMap((token) => splitWords(token.replace(/['’]/g, '')));
  const isParticle = (word, index) =>
    index > 0 && index < words.length - 1 && NAME_PARTICLES.has(word);
  return words.filter((word, index) => word.length > 1 && !isParticle(word, index));
}

/**
 * Parses `text` as a person's name. Returns null when it cannot be one, otherwise
 * { value, words, hasHonorific, hasPostNominal, hasInitial, hasSuffix, hasUnknownSuffix }. `value`
 * has no honorifics, degrees or remarks; `words` has its folded words but no initials or particles.
 */
export function parseName(text, localPartWords = []) {
  const [head, ...suffixes] = text.replace(/[®™]|[,:-]+$/g, '').split(SUFFIX_SEPARATOR_PATTERN);
  const { tokens, hasHonorific, hasPostNominal } = removeAffixes(head, localPartWords);
  if (!areNameTokens(tokens)) return null;
  const parts = [tokens];
  const rest = suffixes.length > 0 && removeAffixes(`${tokens[0]} ${suffixes[0]}`, []);
  if (rest && !hasPostNominal && isGivenNameSuffix(rest.tokens.slice(1).join(' '), tokens)) {
    parts.push(rest.tokens.slice(1));
    suffixes.shift();
  }
  const words = listNameWords(parts.flat());
  if (words.length === 0) return null;
  const kinds = suffixes.map(classifySuffix);
  const generations = suffixes.filter((suffix, index) => kinds[index] === 'generation');
  const hasCredential = hasPostNominal || kinds.includes('credential');
  return {
    value: [...parts.map((part) => part.join(' ')), ...generations].join(', '),
    words,
    hasHonorific,
    hasPostNominal: hasCredential,
    hasInitial: tokens.some((token) => /^(?:\p{Lu}\.)+$|^\p{Lu}$/u.test(token)),
    hasSuffix: suffixes.length > generations.length || Boolean(rest.hasPostNominal),
    hasUnknownSuffix: !hasCredential && kinds.includes('unknown'),
  };
}
