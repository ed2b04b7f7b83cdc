import { distance } from 'fastest-levenshtein';
import {
  isCommonWord,
  isGivenName,
  isOrganizationWord,
  isPersonalName,
  isPlace,
  isRoleWord,
  isSurname,
} from './lexicon';
import { parseName } from './parseName';
import { SCHEDULE_WORDS } from './vocabulary/contactLabels';
import { CONNECTORS, SLOGAN_WORDS } from './vocabulary/functionWords';
import {
  ASIAN_SURNAMES,
  ROMANIZED_SYLLABLES_PATTERN,
  SURNAME_SUFFIX_PATTERN,
} from './vocabulary/nameAffixes';
import { COUNTRIES } from './vocabulary/places';
import { isUppercase, splitWords } from './words';

const TITLE_CASE_PATTERN = /^\p{Lu}[\p{Ll}.].* \p{Lu}\S+$/u;

export const MIN_CLEAR_WORD_SCORE = 3;

export const isClearGivenName = (word) => isGivenName(word) && !isCommonWord(word);

/** Many surnames are ordinary words, so one after a given name costs nothing. */
function scoreWord(word, index, words) {
  if (isPersonalName(word)) return isOrganizationWord(word) || isRoleWord(word) ? -1.5 : 0;
  if (isOrganizationWord(word) || isRoleWord(word)) return -5;
  const joinsCouple =
    index === 1 && words.length > 3 && isClearGivenName(words[0]) && isGivenName(words[2]);
  if (joinsCouple && CONNECTORS.has(word)) return 0;
  if (
    SCHEDULE_WORDS.has(word) ||
    SLOGAN_WORDS.has(word) ||
    CONNECTORS.has(word) ||
    COUNTRIES.has(word)
  )
    return -2.5;
  if (isCommonWord(word))
    return index === 1 && words.length === 2 && isClearGivenName(words[0]) ? 0 : -2;
  return isPlace(word) ? -1 : 0;
}

/** Chinese, Korean and Vietnamese given names are free pairs of syllables that no list covers. */
function isEastAsianName(words) {
  const isGivenPart = (word) => ROMANIZED_SYLLABLES_PATTERN.test(word);
  return (
    words.length > 1 &&
    words.some((word) => !isCommonWord(word)) &&
    ((ASIAN_SURNAMES.has(words[0]) && words.slice(1).every(isGivenPart)) ||
      (ASIAN_SURNAMES.has(words.at(-1)) && words.slice(0, -1).every(isGivenPart)))
  );
}

/** Scores a parsed name by its words alone. About 3 or more is a typical name. */
export function scoreNameWords({ value, words, hasHonorific, hasPostNominal, hasInitial }) {
  const [first, last] = [words[0], words.at(-1)];
  const isFullMatch = words.length > 1 && isGivenName(first) && isSurname(last);
  const getWeight = (word) => (isCommonWord(word) ? 0.5 + 0.25 * isFullMatch : 1);
  const givenFirstScore =
    2.5 * isGivenName(first) * getWeight(first) +
    1.5 *
      (words.length > 1 && (isPersonalName(last) || SURNAME_SUFFIX_PATTERN.test(last))) *
      getWeight(last);
  const surnameFirstScore =
    1.25 * isSurname(first) * getWeight(first) + 1.5 * words.slice(1).some(isClearGivenName);
  const isSingleWord = words.length === 1 && !hasInitial;
  const caseScore = TITLE_CASE_PATTERN.test(value)
    ? 1
    : 0.6 * (isUppercase(value) && !isSingleWord);
  return (
    Math.max(givenFirstScore, surnameFirstScore, 2.75 * isEastAsianName(words)) +
    words.map(scoreWord).reduce((total, score) => total + score) +
    3.5 * hasHonorific +
    3 * hasPostNominal +
    Number(hasInitial) +
    (words.some(isCommonWord) ? 0 : caseScore) -
    (isGivenName(first) ? 1.75 : 2.5) * isSingleWord -
    Math.max(0, words.length - 3)
  );
}

/** Whether the words of `text` are enough to identify it as a person's name. */
export function isClearName(text) {
  const name = parseName(text);
  return Boolean(name) && scoreNameWords(name) >= MIN_CLEAR_WORD_SCORE;
}

/** Scores how well the name explains an email's local part, such as "jane.doe" or "jdoe". */
export function scoreLocalPart({ words, value }, localPart) {
  const letters = localPart.replace(/[^a-z]/g, '');
  const matchedWords = words.filter((word) =>
    word.length > 2 ? letters.includes(word) : localPart.split(/[^a-z]/).includes(word),
  );
  if (matchedWords.length > 1) return 4.5;
  const initials = words.map((word) => word[0]).join('');
  if (matchedWords.length === 1) {
    const remainder = letters.replace(matchedWords[0], '');
    return remainder.length <= Math.max(2, words.length - 1) ? 4 : 2;
  }
  const patterns = [words.join(''), initials[0] + words.at(-1), words[0] + words.at(-1)];
  if (
    letters.length > 4 &&
    patterns.some(
      (pattern) => distance(pattern, letters) <= letters.length / 5 || pattern.startsWith(letters),
    )
  )
    return 3.5;
  const allInitials = splitWords(value)
    .map((word) => word[0])
    .join('');
  const isInitials =
    [allInitials, initials[0] + initials.at(-1)].includes(letters) ||
    (letters.length === 3 &&
      words.length > 1 &&
      [...initials].every((initial) => letters.includes(initial)));
  return value.includes(' ') && isInitials ? 2.5 : 0;
}
