import { memoize } from '../../utils/memoize';
import { clamp } from '../../utils/numbers';
import { EVIDENCE, findMentions } from './findMentions';
import { getSynonyms } from './knownTerms';
import { findDepartmentRanges, findEmployerKeys } from './organizationNames';
import { detectLanguage } from './postingLanguages';
import { splitPosting } from './postingSegments';
import { joinKeys, tokenizeText } from './tokenize';
import { OCCUPATION_PATTERN } from './vocabulary';

/**
 * `text` is spelled as in the posting. A term that is not preferred counts as required.
 * @typedef {{ text: string, key: string, isPreferred: boolean }} KeyTerm
 *
 * @typedef {object} PostingTerms
 * @property {KeyTerm[]} keyTerms The most important first.
 * @property {string[]} uncountedTerms Names and skills with too little evidence to be key terms.
 * @property {import('./postingLanguages').PostingLanguage} language
 */

export const MAX_TERM_COUNT = 40;
const MIN_KEY_TERM_SCORE = 3;
const FALLBACK_TERM_COUNT = 5;
const MAX_TITLE_LENGTH = 4;
const KIND_WEIGHTS = { required: 1.4, preferred: 1.1, title: 1, role: 1, heading: 0.7, aside: 0.4 };
const REPETITION_SCORE = 0.5;
const MAX_REPETITION_COUNT = 3;
const TITLE_EVIDENCE = 9;

/** Returns the job title that opens `tokens`, without words such as "Senior", or []. */
function readTitle(tokens, language) {
  // The slash in "Comptable F/H" follows a gender marker.
  const isEnd = ({ isWord, key }, index) =>
    !isWord || key === 'at' || (key.length === 1 && tokens[index + 1]?.key === '/');
  const end = tokens.findIndex((token, index) => index > 0 && isEnd(token, index));
  const words = tokens.slice(0, end < 0 ? tokens.length : end);
  const start = words.findIndex(({ key }) => /^\p{L}/u.test(key) && !language.isFiller(key));
  const title = start < 0 ? [] : words.slice(start);
  if (title.length === 0 || title.length > MAX_TITLE_LENGTH) return [];
  return language.code !== 'en' || OCCUPATION_PATTERN.test(title.at(-1).key) ? title : [];
}

/** Returns the mentions of `segment`, each with its `text`, `kind` and weighted `score`. */
function scoreSegment({ text, kind }, language, employerKeys) {
  const tokens = tokenizeText(text);
  const { mentions, namesSkills } = findMentions(tokens, language);
  const title = kind === 'title' ? readTitle(tokens, language) : [];
  const titleMentions = title.length > 0 ? [{ tokens: title, evidence: TITLE_EVIDENCE }] : [];
  const otherMentions = mentions.filter(
    ({ tokens, isTool }) => isTool || !title.includes(tokens[0]),
  );
  const departmentRanges = kind === 'title' ? [] : findDepartmentRanges(text);
  const isDepartment = ({ start }) =>
    departmentRanges.some(([rangeStart, rangeEnd]) => rangeStart <= start && start < rangeEnd);
  return [...titleMentions, ...otherMentions].map(({ tokens: termTokens, evidence, isTool }) => {
    const key = joinKeys(termTokens);
    const last = termTokens.at(-1);
    const isEmployer =
      evidence < TITLE_EVIDENCE &&
      !isTool &&
      (employerKeys.has(key) || isDepartment(termTokens[0]));
    // A heading says what most of its section is about. A clause's own evidence overrides it.
    const isMisplaced = kind === 'aside' && namesSkills && evidence >= EVIDENCE.name;
    const mentionKind = isEmployer ? 'aside' : isMisplaced ? 'role' : kind;
    return {
      key,
      text: text.slice(termTokens[0].start, last.start + last.text.length),
      kind: mentionKind,
      evidence,
      score: evidence * KIND_WEIGHTS[mentionKind],
    };
  });
}

/** Combines the mentions of one term, which has the score of its best mention plus repetition. */
function createTerm(mentions) {
  const best = mentions.reduce((first, second) => (second.score > first.score ? second : first));
  const hasKind = (kind) => mentions.some((mention) => mention.kind === kind);
  const repetitionCount = mentions.filter(({ kind }) => kind !== 'aside').length - 1;
  const repetition = clamp(repetitionCount, 0, MAX_REPETITION_COUNT);
  return {
    ...best,
    score: best.score + repetition * REPETITION_SCORE,
    isPreferred: hasKind('preferred') && !hasKind('required') && !hasKind('title'),
  };
}

/**
 * Ranks the terms of `posting` by evidence: vocabulary, spelling, clause, section and repetition.
 * @returns {PostingTerms}
 */
export function extractKeyTerms(posting) {
  const segments = splitPosting(posting);
  const language = detectLanguage(segments.map(({ text }) => text).join(' '));
  const employerKeys = findEmployerKeys(segments);
  const mentionsByStem = new Map();
  const getTermStem = memoize((key) =>
    getSynonyms(key)[0].split(' ').map(language.getStem).join(' '),
  );
  for (const segment of segments) {
    for (const mention of scoreSegment(segment, language, employerKeys)) {
      const stem = getTermStem(mention.key);
      if (!mentionsByStem.has(stem)) mentionsByStem.set(stem, []);
      mentionsByStem.get(stem).push(mention);
    }
  }
  const terms = [...mentionsByStem.values()]
    .map(createTerm)
    .sort((first, second) => second.score - first.score);
  const strongTerms = terms.filter(({ score }) => score >= MIN_KEY_TERM_SCORE);
  const keyTerms =
    strongTerms.length > 0
      ? strongTerms.slice(0, MAX_TERM_COUNT)
      : terms.filter(({ kind }) => kind !== 'aside').slice(0, FALLBACK_TERM_COUNT);
  return {
    keyTerms: keyTerms.map(({ text, key, isPreferred }) => ({ text, key, isPreferred })),
    uncountedTerms: terms
      .filter((term) => term.evidence >= EVIDENCE.listed && !keyTerms.includes(term))
      .map(({ text }) => text),
    language,
  };
}
