import { collapseWhitespace, foldText, joinNonEmpty, splitFoldedWords } from '../utils/text';
import { CJK_WORD_PATTERN, splitFamilyFirstName } from './familyFirstNames';
import {
  getWordKey,
  isIberianSurname,
  isParticle,
  joinNameWords,
  splitNameWords,
} from './nameWords';
import {
  AMBIGUOUS_HONORIFICS,
  GENERATION_PATTERN,
  HONORIFICS,
  OCCUPATIONS,
  POST_NOMINALS,
} from './vocabulary/names';

/**
 * @typedef {object} NameParts Absent parts are empty strings.
 * @property {string} prefix Honorifics.
 * @property {string} givenName
 * @property {string} middleName
 * @property {string} familyName
 * @property {string} suffix Generation, credentials or occupation.
 */

export const EMPTY_NAME_PARTS = {
  prefix: '',
  givenName: '',
  middleName: '',
  familyName: '',
  suffix: '',
};

// Longer text is not a name. The limit also bounds the time of every rule below.
const MAX_NAME_LENGTH = 200;
const REMARK_PATTERN =
  /[(（[][^()（）[\]]*[)）\]]|["“«][^"“”«»]+["”»]|\b(?:she|he|they|ze|sie|er|elle|il|ella)(?: ?\/ ?(?:hers?|him|his|them|theirs?|they|she|he|zir|ihr|ihm|lui|ella)\b)+/gi;
// "Dr.Jane" and "ジョン・スミス" are two words each.
const WORD_BOUNDARY_PATTERN = /^((?:Dr|Mrs?|Ms|Prof)\.)(?=\p{L}{2})|・/gu;
const SEGMENT_SEPARATOR_PATTERN = /[,，、]|\s[-–—|·•](?:\s|$)/;
const CJK_HONORIFIC_PATTERN = /(?<=\S\S ?)(?:博士|先生|女士|小姐|様|さん|님)$/;
// "MBA", "P.E." or "M.Eng.", but not the initials "J." or "J. R.".
const ABBREVIATION_PATTERN = /^[A-Z]\.?[A-Z][A-Za-z.®™-]*$/;
const UNPRONOUNCEABLE_PATTERN = /^[B-DF-HJ-NP-TV-XZ]{3,}$/;
const INITIALS_PATTERN = /^(?:\p{Lu}\.)+$|^\p{Lu}$/u;
const OCCUPATION_ENDING_PATTERN =
  /^(?!alexander|christopher|jennifer|heather|esther|oliver|walter|[jx]avier|victor|hector|vincent|laurent)\S{4,}(?:er|or|ist|ant|ent|ician|ect|ive|ate|ing|walt|waltin)$/;
const PLAIN_NAME_PATTERN = /^[A-Z][a-zß-öø-ÿ]+ [A-Z][a-zß-öø-ÿ]+$/;

const splitAtSpaces = (text) => text.match(/\S+/g) ?? [];
const hasLowercase = (text) => text !== text.toUpperCase();

/** True for "Dr", "Dipl.-Ing." and "Sri.", but not for "Sri", which is also a given name. */
function isHonorific(word) {
  const keys = splitFoldedWords(word);
  if (HONORIFICS.has(keys.join('_')) && keys.length > 1) return !/^\p{Lu}/u.test(word);
  return (
    keys.length > 0 &&
    keys.every((key) => HONORIFICS.has(key)) &&
    (word.includes('.') || !AMBIGUOUS_HONORIFICS.has(keys[0]))
  );
}

/** True for a listed degree or certification in any spelling: "PhD", "Ph.D." or "CFP®". */
export function isCredential(word) {
  return POST_NOMINALS.has(getWordKey(word).split('-')[0]);
}

const isGeneration = (word) => GENERATION_PATTERN.test(getWordKey(word));

/** "Ma" and "Do" are surnames, whereas "MA" and "D.O." after a mixed-case name are degrees. */
function isTrailingSuffix(words) {
  const word = words.at(-1);
  if (isGeneration(word) || (words.length > 2 && /[®™]$/.test(word))) return true;
  const isMixedCase = hasLowercase(words.slice(0, -1).join(''));
  if (!isCredential(word)) {
    return words.length > 2 && isMixedCase && UNPRONOUNCEABLE_PATTERN.test(word);
  }
  if (words.length === 2) return /^(?:ph\.?d|esq|mba)\.?$/i.test(word);
  const isAbbreviated = /\.|.\p{Lu}/u.test(word) && isMixedCase;
  return isAbbreviated || /\.|^[^aeiouy]+$|^(?:esq|mba|cpa|cfa|cissp)$/i.test(word);
}

/** True if `words`, which follow `nameWords` and a comma, are not the given names. */
function isSuffixSegment(words, nameWords) {
  if (words.every(isGeneration) || CJK_HONORIFIC_PATTERN.test(nameWords[0] + words[0])) return true;
  const keys = words.map(getWordKey);
  if (keys.some((key) => OCCUPATIONS.has(key))) return true;
  if (nameWords.length === 1) {
    return keys[0].length > 2 && isCredential(words[0]) && !/^\p{Lu}\p{Ll}+$/u.test(words[0]);
  }
  const isAbbreviation = (word) =>
    UNPRONOUNCEABLE_PATTERN.test(word) ||
    (ABBREVIATION_PATTERN.test(word) && hasLowercase(nameWords.join('')));
  if (isCredential(words[0]) || words.every(isAbbreviation) || words.every(isHonorific))
    return true;
  if (isParticle(nameWords[0]) || isIberianSurname(nameWords[0])) return false;
  return (
    nameWords.length > 2 ||
    words.filter((word) => !INITIALS_PATTERN.test(word)).length > 1 ||
    OCCUPATION_ENDING_PATTERN.test(keys[0])
  );
}

/** Removes the leading honorifics from `words` and returns them. At least one word remains. */
function extractPrefixes(words) {
  const prefixes = [];
  const continuesPrefix = (word) => prefixes.length > 0 && /^(?:\p{Ll}+\.|&)$/u.test(word);
  while (words.length > 1 && (isHonorific(words[0]) || continuesPrefix(words[0]))) {
    prefixes.push(words.shift());
  }
  return prefixes;
}

/** Removes the trailing suffixes from `words` and returns them. At least one word remains. */
function extractSuffixes(words) {
  const suffixes = [];
  while (words.length > 1 && isTrailingSuffix(words)) suffixes.unshift(words.pop());
  return suffixes;
}

/** Removes the trailing words without a letter or digit, such as emoji, and returns them. */
function extractSymbols(words) {
  const symbols = [];
  while (words.length > 1 && !/[\p{L}\p{N}]/u.test(words.at(-1))) symbols.unshift(words.pop());
  return symbols;
}

/** Removes the CJK words of "David Wang 王小明" from `words` and returns them. */
function extractTranslation(words) {
  const otherWords = words.filter((word) => !CJK_WORD_PATTERN.test(word));
  if (otherWords.length < 2 || otherWords.length === words.length) return [];
  return words.splice(0, words.length, ...otherWords).filter((word) => CJK_WORD_PATTERN.test(word));
}

function parseSegments([nameWords, ...laterSegments]) {
  const prefixes = extractPrefixes(nameWords);
  const suffixes = extractSuffixes(nameWords);
  const isInverted =
    laterSegments.length > 0 &&
    suffixes.every(isGeneration) &&
    !isSuffixSegment(laterSegments[0], nameWords);
  const givenWords = isInverted ? laterSegments.shift() : [];
  prefixes.push(...extractPrefixes(givenWords));
  suffixes.push(...extractSuffixes(givenWords), ...laterSegments.map((words) => words.join(' ')));
  const names = isInverted
    ? joinNameWords(givenWords, nameWords)
    : splitNameWords(nameWords, prefixes.length > 0);
  return { ...names, prefix: prefixes.join(' '), suffix: suffixes.join(', ') };
}

/**
 * Parses a typed or scanned `fullName`. `remark` holds pronouns, nicknames, text in brackets and a
 * translation. Every letter of `fullName` is in exactly one part.
 * @returns {NameParts & { remark: string }}
 */
export function parsePersonName(fullName) {
  const emptyName = { ...EMPTY_NAME_PARTS, remark: '' };
  const text = collapseWhitespace(fullName.replace(WORD_BOUNDARY_PATTERN, '$1 '));
  if (text.length > MAX_NAME_LENGTH) return { ...emptyName, givenName: text };
  const remarks = text.match(REMARK_PATTERN) ?? [];
  const segments = text
    .replace(REMARK_PATTERN, ' ')
    .trim()
    .replace(CJK_HONORIFIC_PATTERN, ', $&')
    .split(SEGMENT_SEPARATOR_PATTERN)
    .map(splitAtSpaces)
    .filter((words) => words.length > 0);
  if (segments.length === 0) return { ...emptyName, givenName: remarks.join(' ') };
  const remark = [
    ...extractSymbols(segments[0]),
    ...extractTranslation(segments[0]),
    ...remarks,
  ].join(' ');
  return { ...emptyName, ...parseSegments(segments), remark };
}

/** Splits the most common form, two capitalized words, without the rules that cannot apply. */
function splitPlainName(fullName) {
  if (!PLAIN_NAME_PATTERN.test(fullName) || fullName.length > MAX_NAME_LENGTH) return null;
  const words = fullName.split(' ');
  const [givenName, familyName] = words;
  if (HONORIFICS.has(foldText(givenName)) || isTrailingSuffix(words)) return null;
  return { ...EMPTY_NAME_PARTS, ...(splitFamilyFirstName(words) ?? { givenName, familyName }) };
}

/** @returns {NameParts} The parts of `fullName` that address books store. */
export function splitPersonName(fullName) {
  const plainParts = splitPlainName(fullName);
  if (plainParts) return plainParts;
  const { prefix, givenName, middleName, familyName, suffix } = parsePersonName(fullName);
  return { prefix, givenName, middleName, familyName, suffix };
}

/** Returns `fullName` as written, but without its honorifics, credentials and remarks. */
export function removeNameAffixes(fullName) {
  const { prefix, suffix, remark } = parsePersonName(fullName);
  const suffixWords = splitAtSpaces(suffix.replace(/,/g, ' ')).filter(
    (word) => !isGeneration(word),
  );
  const removeLastMatch = (text, word) => {
    const index = text.lastIndexOf(word);
    return text.slice(0, index) + text.slice(index + word.length);
  };
  const removeFirstMatch = (text, word) => text.replace(word, '');
  const start = [...splitAtSpaces(remark), ...suffixWords].reduceRight(removeLastMatch, fullName);
  const name = collapseWhitespace(splitAtSpaces(prefix).reduce(removeFirstMatch, start));
  return name.replace(/[ ,，、|·•–—-]+$/, '').replace(/ ,/g, ',');
}

/** Returns "Given name Dana · Family name Reyes". */
export function formatNameParts({ givenName, familyName }) {
  return joinNonEmpty(
    [givenName && `Given name ${givenName}`, familyName && `Family name ${familyName}`],
    ' · ',
  );
}
