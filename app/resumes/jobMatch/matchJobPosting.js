import { memoize } from '../../utils/memoize';
import { getResumeContent } from '../resumeContent';
import { extractKeyTerms } from './extractKeyTerms';
import { isSkillMention } from './findMentions';
import { AMBIGUOUS_TERMS, getSynonyms } from './knownTerms';
import { MAX_POSTING_LENGTH } from './postingLimit';
import { cleanText, tokenizeText } from './tokenize';
import { PHRASE_HEADS } from './vocabulary';

// "Managed senior stakeholders" has "stakeholder management".
const MAX_OBJECT_DISTANCE = 3;
// Outside a degree's name, "MS" and "MA" are a vendor and a state.
const MASTER_DEGREE_PATTERN = /^(?:M\.?[AS]\b|M[aá]ster|Magist|Mestrado)/;
const BACHELOR_DEGREE_PATTERN = /^(?:B\.?[A-Z][A-Za-z]{0,2}\b|LL\.?B|Licen[cs]|Grado|Laurea)/;

function listEntryTexts({ heading, subheading, place, level, description, bullets }, kind) {
  const texts = [heading, subheading, place, level, description, ...bullets];
  if (kind !== 'education') return texts;
  if (MASTER_DEGREE_PATTERN.test(heading)) texts.push("Master's degree", 'MS');
  if (BACHELOR_DEGREE_PATTERN.test(heading)) texts.push("Bachelor's degree");
  return texts;
}

function getVisibleText(resume, entries) {
  const { headline, contactDetails, sections } = getResumeContent(resume, entries, {
    hasContactLinks: false,
  });
  const sectionTexts = sections.flatMap(({ kind, title, text, groups }) => [
    kind === 'custom' ? title : '',
    text,
    ...groups.flatMap((group) => [
      group.label,
      ...group.entries.flatMap((entry) => listEntryTexts(entry, kind)),
    ]),
  ]);
  return [headline, ...contactDetails.map(({ text }) => text), ...sectionTexts].join(' | ');
}

/** Returns `findTerm(key)`, which lists the [start, end] offsets of a term's matches in `text`. */
function createTermFinder(text, { getStem }) {
  const tokens = tokenizeText(text);
  const getCachedStem = memoize(getStem);
  const indexesByStem = new Map();
  const words = tokens.flatMap((token) => token.key.split(' ').map((key) => ({ key, token })));
  const stems = words.map(({ key }, index) => {
    const stem = getCachedStem(key);
    if (!indexesByStem.has(stem)) indexesByStem.set(stem, []);
    indexesByStem.get(stem).push(index);
    return stem;
  });
  const getRange = (first, last) => [first.start, last.start + last.text.length];

  function findPhrase(key) {
    const termStems = key.split(' ').map(getStem);
    return (indexesByStem.get(termStems[0]) ?? [])
      .filter((index) => termStems.every((stem, offset) => stems[index + offset] === stem))
      .map((index) => getRange(words[index].token, words[index + termStems.length - 1].token));
  }

  function findVerbWithObject(key) {
    const [object, head, ...rest] = key.split(' ');
    if (!PHRASE_HEADS.has(head) || rest.length > 0) return [];
    return (indexesByStem.get(getStem(head)) ?? []).flatMap((index) => {
      const following = words.slice(index + 1, index + 1 + MAX_OBJECT_DISTANCE);
      const offset = following.findIndex(
        (word) => !word.token.isWord || getStem(word.key) === getStem(object),
      );
      const objectToken = following[offset]?.token;
      const isVerb = /(?:ed|ing)$/.test(words[index].key);
      return isVerb && objectToken?.isWord ? [getRange(words[index].token, objectToken)] : [];
    });
  }

  return function findTerm(key) {
    if (!AMBIGUOUS_TERMS.has(key)) {
      return [...getSynonyms(key).flatMap(findPhrase), ...findVerbWithObject(key)];
    }
    return tokens
      .filter((token, index) => token.key === key && isSkillMention(tokens, index))
      .map((token) => getRange(token, token));
  };
}

/**
 * Returns the key terms that the printed resume has and lacks, as { foundTerms, missingTerms }.
 * @param {import('./extractKeyTerms').PostingTerms} postingTerms
 */
export function matchKeyTerms({ keyTerms, language }, resume, entries) {
  const findTerm = createTermFinder(cleanText(getVisibleText(resume, entries)), language);
  const result = { foundTerms: [], missingTerms: [] };
  for (const term of keyTerms) {
    result[findTerm(term.key).length > 0 ? 'foundTerms' : 'missingTerms'].push(term);
  }
  return result;
}

/** Returns the [start, end] offsets of the key terms in `text`, in order of their start. */
export function findTermRanges({ keyTerms, language }, text) {
  const findTerm = createTermFinder(text, language);
  return keyTerms.flatMap(({ key }) => findTerm(key)).sort(([first], [second]) => first - second);
}

/**
 * Returns the key terms of `posting`, spelled as there, as { foundTerms, missingTerms }.
 * Throws a RangeError when `posting` is longer than MAX_POSTING_LENGTH.
 */
export function matchJobPosting(posting, resume, entries) {
  if (posting.length > MAX_POSTING_LENGTH) {
    throw new RangeError(
      `posting has ${posting.length} characters; the limit is ${MAX_POSTING_LENGTH}`,
    );
  }
  const { foundTerms, missingTerms } = matchKeyTerms(extractKeyTerms(posting), resume, entries);
  const getTexts = (terms) => terms.map(({ text }) => text);
  return { foundTerms: getTexts(foundTerms), missingTerms: getTexts(missingTerms) };
}
