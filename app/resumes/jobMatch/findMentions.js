import { REGION_NAMES } from '../../contacts/vocabulary/places';
import { isCommonWord } from './commonWords';
import { AMBIGUOUS_TERMS, getKnownLength, KNOWN_TOOLS } from './knownTerms';
import { joinKeys } from './tokenize';
import { DEPENDENT_WORDS, PHRASE_HEADS, TASK_WORDS } from './vocabulary';

/**
 * A candidate term in one clause. `evidence` is a value of EVIDENCE, plus CONTEXT_EVIDENCE.
 * @typedef {{ tokens: import('./tokenize').Token[], isTool: boolean, evidence: number }} Mention
 */

export const EVIDENCE = { tool: 5, skill: 4, name: 3.5, phrase: 3, listed: 2, plain: 1 };
// Added after "experience with" and similar cues, and for an item in a list of skills.
const CONTEXT_EVIDENCE = 1;
const MAX_NAME_LENGTH = 3;
const MAX_ACRONYM_LENGTH = 5;
const MAX_ITEM_LENGTH = 2;
const MIN_COMPOUND_LENGTH = 11;

const LIST_SEPARATORS = new Set([
  ...',/()&:',
  ...'and or und oder et ou y o e en i oraz lub'.split(' '),
]);
const SKILL_NOUNS = new Set(['developer', 'engineer', 'experience', 'programming', 'skill']);
const SENTENCE_STARTS = new Set(['the', 'this', 'we', 'you', 'our']);
const ACRONYM_PATTERN = /^\p{Lu}[\p{Lu}\d]{1,5}s?$/u;
const PRODUCT_SPELLING_PATTERN = /^[\p{L}\d]{0,20}(?:\p{Ll}\p{Lu}|\p{L}(?:\d|\.js$))/u;
// Such a word describes a skill and does not name one.
const ADJECTIVE_PATTERN = /.{3}(?:[ai]ble|ful|i[sz]ed|less|[^bp]ly|ous|sive)$/;
const ROMANCE_INFINITIVE_PATTERN = /(?:[aei]r|[aei]re|ez)$/;

const isCapitalized = (token) => /^\p{Lu}/u.test(token?.text ?? '');
const isLowercase = (token) => /^\p{Ll}/u.test(token?.text ?? '');
const isSeparator = (token) => LIST_SEPARATORS.has(token?.key);

/** Distinguishes the skill in "reports in Excel" from the ordinary word in "you excel at". */
export function isSkillMention(tokens, index) {
  const next = tokens[index + 1];
  if (!next?.isWord || isSeparator(next) || SKILL_NOUNS.has(next.key)) return true;
  const previous = tokens[index - 1];
  return isCapitalized(tokens[index]) && Boolean(previous?.isWord || isSeparator(previous));
}

function isContentWord(token, language) {
  if (!token?.isWord || token.key.length === 1 || language.isFiller(token.key)) return false;
  return /^\p{L}|^\dd$/u.test(token.key) && !/'(?:ll|re|ve|d|m|t)$/.test(token.key);
}

/** Returns how many consecutive indexes from `start` on satisfy `isIncluded`, at most `limit`. */
function countRun(start, limit, isIncluded) {
  let length = 0;
  while (length < limit && isIncluded(start + length)) length += 1;
  return length;
}

/** Returns the token count of the list item that starts at `index`, or 0. */
function getItemLength({ tokens, language, cueEnds }, index) {
  const length = countRun(
    index,
    MAX_ITEM_LENGTH + 1,
    (wordIndex) => isContentWord(tokens[wordIndex], language) && !getKnownLength(tokens, wordIndex),
  );
  const next = tokens[index + length];
  if (length > MAX_ITEM_LENGTH || getKnownLength(tokens, index + length)) return 0;
  if (cueEnds.has(index)) return length;
  // "Design, build and operate" lists verbs.
  if (index === 0 && length === 1 && TASK_WORDS.has(tokens[2]?.key)) return 0;
  const isItemEnd = !next?.isWord || isSeparator(next) || SKILL_NOUNS.has(next.key);
  return (index === 0 || isSeparator(tokens[index - 1])) && isItemEnd ? length : 0;
}

/** Returns { length, evidence } of the product's or qualification's name at `index`, or null. */
function readName({ tokens, language, hasLowercase }, index) {
  const token = tokens[index];
  if (ACRONYM_PATTERN.test(token.text)) {
    const isName =
      hasLowercase || (!isCommonWord(token.key) && token.key.length <= MAX_ACRONYM_LENGTH);
    return isName ? { length: 1, evidence: EVIDENCE.name } : null;
  }
  const hasProductSpelling = PRODUCT_SPELLING_PATTERN.test(token.text);
  if (!hasProductSpelling && !isCapitalized(token)) return null;
  const previous = tokens[index - 1];
  const isInsideSentence =
    isLowercase(previous) || isSeparator(previous) || TASK_WORDS.has(previous?.key);
  const isRare = language.code === 'en' && !isCommonWord(token.key.split(' ')[0]);
  // At the start of a clause, a rare word is a name unless lowercase words follow it.
  const nextWord = tokens[index + (isSeparator(tokens[index + 1]) ? 2 : 1)];
  const isSubject = isRare && /\p{Ll}/u.test(token.text) && !isLowercase(nextWord);
  // German capitalizes every noun.
  const isProperNoun =
    language.code !== 'de' && isCapitalized(token) && (isInsideSentence || isSubject);
  if (!isProperNoun && !hasProductSpelling) return null;
  const continuesName = (wordIndex) => {
    const word = tokens[wordIndex];
    if (language.code === 'de' || !isCapitalized(word) || SENTENCE_STARTS.has(word.key))
      return false;
    const startsOtherTerm =
      KNOWN_TOOLS.has(word.key) ||
      getKnownLength(tokens, wordIndex) > 1 ||
      /^licen[cs]e$/.test(tokens[wordIndex + 1]?.key);
    return !startsOtherTerm && !ACRONYM_PATTERN.test(word.text);
  };
  const length = 1 + countRun(index + 1, MAX_NAME_LENGTH - 1, continuesName);
  if (REGION_NAMES.has(joinKeys(tokens.slice(index, index + length))))
    return { length, evidence: EVIDENCE.plain };
  // A capitalized ordinary word is as often a department or a colleague as a product.
  const isOrdinary = language.code === 'en' && !isRare && length === 1;
  const isProduct = !isOrdinary || tokens[index - 1]?.key === 'in';
  return { length, evidence: isProduct ? EVIDENCE.name : EVIDENCE.listed };
}

/** Returns the token count of the noun phrase at `index`, such as "gestion de projet", or 0. */
function getPhraseLength({ tokens, language }, index) {
  const [token, next, third] = tokens.slice(index, index + 3);
  if (language.code === 'en') {
    const isPhrase = PHRASE_HEADS.has(next?.key) && !ADJECTIVE_PATTERN.test(token.key);
    return isPhrase && getKnownLength(tokens, index + 1) < 2 ? 2 : 0;
  }
  if (language.code === 'de')
    return isCapitalized(token) && (index > 0 || !isCapitalized(next)) ? 1 : 0;
  if (language.code === 'nl') return token.key.length >= MIN_COMPOUND_LENGTH ? 1 : 0;
  const isModifier = (offset, word) =>
    isContentWord(word, language) && isLowercase(word) && !getKnownLength(tokens, index + offset);
  if (language.connectors.has(next?.key) && isModifier(2, third)) return 3;
  return isModifier(1, next) ? 2 : 0;
}

/** Returns { length, evidence } of the candidate that starts at `index`, or null. */
function readCandidate(clause, index) {
  const { tokens, language } = clause;
  const [token, next] = tokens.slice(index, index + 2);
  const knownLength = getKnownLength(tokens, index);
  if (knownLength) {
    const isTool = KNOWN_TOOLS.has(joinKeys(tokens.slice(index, index + knownLength)));
    return { length: knownLength, evidence: isTool ? EVIDENCE.tool : EVIDENCE.skill };
  }
  if (AMBIGUOUS_TERMS.has(token.key)) {
    const isTool = isSkillMention(tokens, index) && (token.key.length > 2 || isCapitalized(token));
    return isTool ? { length: 1, evidence: EVIDENCE.tool } : null;
  }
  if (!isContentWord(token, language)) return null;
  const isRomance = language.connectors.has('de') || language.connectors.has('di');
  if (isRomance && index === 0 && next?.isWord && ROMANCE_INFINITIVE_PATTERN.test(token.key))
    return null;
  // A resume that says "Excel" has "Microsoft Excel".
  const isBeforeTool = AMBIGUOUS_TERMS.has(next?.key) || KNOWN_TOOLS.has(next?.key);
  if (isBeforeTool && /^(?:\p{Lu}\p{Ll}+|MS)$/u.test(token.text)) return null;
  const name = readName(clause, index);
  const phraseLength = getPhraseLength(clause, index);
  if (phraseLength > (name?.length ?? 0) && (language.code === 'en' || !name)) {
    return { length: phraseLength, evidence: EVIDENCE.phrase };
  }
  const itemLength = getItemLength(clause, index);
  const isDependent = (length) => DEPENDENT_WORDS.has(tokens[index + length - 1].key);
  if (name) return isDependent(name.length) ? { ...name, evidence: EVIDENCE.plain } : name;
  const isAdjective = language.code === 'en' && ADJECTIVE_PATTERN.test(token.key);
  if (isAdjective && itemLength !== 2) return null;
  if (itemLength && !isDependent(itemLength))
    return { length: itemLength, evidence: EVIDENCE.listed };
  return isDependent(1) ? null : { length: 1, evidence: EVIDENCE.plain };
}

/** Returns the indexes that follow a cue such as "knowledge of". */
function findCueEnds(tokens, { skillCues, code }) {
  const cueEnds = new Set();
  tokens.forEach((token, index) => {
    if (code === 'en') {
      if (skillCues.has(`${token.key} ${tokens[index + 1]?.key}`)) cueEnds.add(index + 2);
    } else if (skillCues.has(token.key)) {
      // A preposition and an article may follow the cue.
      [1, 2, 3].forEach((offset) => cueEnds.add(index + offset));
    }
  });
  return cueEnds;
}

/**
 * Returns the candidate terms among the `tokens` of one clause, and whether it asks for skills.
 * @returns {{ mentions: Mention[], namesSkills: boolean }}
 */
export function findMentions(tokens, language) {
  const cueEnds = findCueEnds(tokens, language);
  const clause = { tokens, language, cueEnds, hasLowercase: tokens.some(isLowercase) };
  const candidates = [];
  for (let index = 0; index < tokens.length;) {
    const candidate = readCandidate(clause, index);
    if (candidate) candidates.push({ ...candidate, index });
    index += candidate?.length ?? 1;
  }
  const [firstCueEnd = Infinity] = cueEnds;
  const countAtLeast = (minimum) => candidates.filter(({ evidence }) => evidence >= minimum).length;
  const isSkillList = countAtLeast(EVIDENCE.name) >= 2;
  const mentions = candidates.map(({ index, length, evidence }) => {
    const hasContext = evidence > EVIDENCE.plain && (isSkillList || index >= firstCueEnd);
    return {
      tokens: tokens.slice(index, index + length),
      isTool: evidence === EVIDENCE.tool,
      evidence: evidence + (hasContext ? CONTEXT_EVIDENCE : 0),
    };
  });
  return { mentions, namesSkills: cueEnds.size > 0 || countAtLeast(EVIDENCE.tool) > 0 };
}
