import { foldText } from '../../utils/text';
import { isDictionaryWord, isPersonalName, isPlace } from './lexicon';
import { ORGANIZATION_WORDS } from './vocabulary/organizations';
import { DEPARTMENT_WORDS, ROLES } from './vocabulary/roles';

// Recognition drops the spaces of small or tightly set text. Brand names and German or Dutch
// compounds are written without spaces too, so only runs that are unlikely to be either are split.

const RUN_PATTERN = /\p{L}{8,}/gu;
const CASE_BOUNDARY_PATTERN =
  /(?<=\p{Ll}{2})(?=\p{Lu})|(?<=\p{Lu}{2})(?=\p{Lu}\p{Ll}{2}(?<!.of|and))|(?<=\p{Lu}{2})(?=of|and)/u;
const SHORT_WORDS = new Set(['of', 'at', 'and', 'for', 'the']);
const ENDINGS = new Set(['ltd', 'llc', 'inc', 'gmbh', 'pvt', 'street', 'road', 'avenue', 'floor']);
const MIN_WORD_LENGTH = 4;
const MAX_WORD_LENGTH = 16;
const MAX_RUN_LENGTH = 48;
const MIN_GLUED_PAIR_LENGTH = 14;

const isKeyWord = (word) =>
  ROLES.has(word) || DEPARTMENT_WORDS.has(word) || ORGANIZATION_WORDS.has(word);
const isKnownWord = (word) =>
  isDictionaryWord(word) || isKeyWord(word) || isPersonalName(word) || isPlace(word);
const isPart = (word) =>
  SHORT_WORDS.has(word) ||
  ENDINGS.has(word) ||
  (word.length >= MIN_WORD_LENGTH && isKnownWord(word));

/** Returns the fewest known words that spell `run`, or undefined. */
function findWords(run) {
  const wordsByEnd = [[]];
  for (let end = 2; end <= run.length; end += 1) {
    for (let start = Math.max(0, end - MAX_WORD_LENGTH); start < end - 1; start += 1) {
      const previousWords = wordsByEnd[start];
      if (!previousWords || previousWords.length + 1 >= wordsByEnd[end]?.length) continue;
      const word = run.slice(start, end);
      if (isPart(word)) wordsByEnd[end] = [...previousWords, word];
    }
  }
  return wordsByEnd[run.length];
}

function isPhrase(words, run) {
  if (words.length < 2) return false;
  const isUppercaseRun = run === run.toUpperCase();
  const hasShortWord = words.slice(1).some((word) => SHORT_WORDS.has(word));
  if (!isUppercaseRun)
    return hasShortWord && (isKeyWord(words[0]) || isPlace(words[0]) || words.length > 2);
  if (ENDINGS.has(words.at(-1)) || ROLES.has(words.at(-1))) return true;
  return (
    words.some(isKeyWord) &&
    (words.length > 2 || hasShortWord || run.length >= MIN_GLUED_PAIR_LENGTH)
  );
}

function splitIntoWords(run) {
  const foldedRun = foldText(run);
  if (foldedRun.length !== run.length || run.length > MAX_RUN_LENGTH || isKnownWord(foldedRun))
    return [run];
  const words = findWords(foldedRun) ?? [];
  if (!isPhrase(words, run)) return [run];
  let end = 0;
  return words.map((word) => run.slice(end, (end += word.length)));
}

function splitRun(run) {
  const caseParts = run.split(CASE_BOUNDARY_PATTERN);
  const words = caseParts.flatMap(splitIntoWords);
  const isBrand =
    words.length === 2 && caseParts.length === 2 && run.length < MIN_GLUED_PAIR_LENGTH;
  return isBrand ? run : words.join(' ');
}

/** Returns "School of Business" for "SchoolofBusiness" and leaves "BrightWell" as it is. */
export function restoreSpaces(text) {
  return text.replace(RUN_PATTERN, splitRun);
}
