import { getLetterBit } from './letterSets';
import { getPhoneQueries } from './phoneQueries';
import { foldSearchText, joinedNameIndex, listSearchEntries, wordIndex } from './searchIndex';
import { parseSearchTerms } from './searchTerms';

// With more exact matches than this, the query was spelled as intended.
const MAX_MATCH_COUNT_FOR_TYPOS = 10;
// Beside other words, fewer digits are a house or event number rather than part of a phone.
const PHONE_TERM_PATTERN = /^\d{4,}$/;

/** Extends `isMatch`, a predicate for a SearchEntry, to the tags whose name `isInText` accepts. */
function addTagMatches(isMatch, isInText, tags) {
  const tagIds = tags.filter(({ name }) => isInText(foldSearchText(name))).map(({ id }) => id);
  if (tagIds.length === 0) return isMatch;
  const isMatchingTag = (tagId) => tagIds.includes(tagId);
  return (entry) => isMatch(entry) || entry.contact.tagIds.some(isMatchingTag);
}

/** Returns a predicate that is true if a SearchEntry has `term` as it was typed. */
function createTextMatcher({ text, isIn, fragments }) {
  const letterBit = getLetterBit(text);
  if (letterBit) return (entry) => (entry.letters & letterBit) !== 0;
  if (fragments) {
    const hasWord = wordIndex.findTexts([text]);
    return (entry) => hasWord[entry.wordsId] === 1;
  }
  if (!PHONE_TERM_PATTERN.test(text)) return (entry) => isIn(entry.words);
  return (entry) => isIn(entry.words) || entry.digits.includes(text);
}

/** Like `createTextMatcher`, but corrects one typo or missing spaces if `term` allows that. */
function createSimilarTextMatcher(term) {
  if (!term.fragments) return createTextMatcher(term);
  const hasWord = wordIndex.findTexts(term.fragments, term.isNearlyIn);
  const hasJoinedName = joinedNameIndex.findTexts([term.text]);
  return (entry) => hasWord[entry.wordsId] === 1 || hasJoinedName[entry.joinedNamesId] === 1;
}

/** Returns a predicate that is true if all of `predicates` are. One predicate gains no wrapper. */
const combinePredicates = ([first = () => true, ...others]) =>
  others.reduce((combined, next) => (value) => combined(value) && next(value), first);

/** Returns the contacts of the entries that `isMatch` accepts, split by `hasName`. */
function rankMatches(entries, isMatch, hasName) {
  const [names, others] = [[], []];
  for (let index = 0, { length } = entries; index < length; index += 1) {
    const entry = entries[index];
    if (isMatch(entry)) (hasName(entry) ? names : others).push(entry.contact);
  }
  return { names, others };
}

function selectTypoMatches(entries, terms, tags, exactMatches) {
  const matchers = terms.map((term) =>
    addTagMatches(createSimilarTextMatcher(term), term.isNearlyIn, tags),
  );
  const hasName = ({ names }) => terms.some((term) => term.isNearlyIn(names));
  const { names, others } = rankMatches(entries, combinePredicates(matchers), hasName);
  return [...names, ...others].filter((contact) => !exactMatches.includes(contact));
}

function createQueryMatcher(query, terms, tags) {
  const hasTerms = combinePredicates(
    terms.map((term) => addTagMatches(createTextMatcher(term), term.isIn, tags)),
  );
  const phoneQueries = getPhoneQueries(query);
  if (phoneQueries.length === 0) return hasTerms;
  return (entry) => hasTerms(entry) || phoneQueries.some((digits) => entry.digits.includes(digits));
}

function createNameMatcher({ text }) {
  const letterBit = getLetterBit(text);
  if (letterBit) return (entry) => (entry.initials & letterBit) !== 0;
  // Chinese, Japanese and Korean names have no spaces between their parts.
  const nameStart = text < '\u1100' ? ` ${text}` : text;
  return (entry) => entry.names.includes(nameStart);
}

/**
 * Returns the contacts that have every word of `query` in some field, in three ranks that each keep
 * the order of `contacts`: `names`, in which each word starts a word of the name; `others`; and
 * `similar`, which need a typo or a missing space corrected.
 */
export function searchContacts(contacts, query, tags = []) {
  const terms = parseSearchTerms(query);
  const entries = listSearchEntries(contacts);
  const { names, others } = rankMatches(
    entries,
    createQueryMatcher(query, terms, tags),
    combinePredicates(terms.map(createNameMatcher)),
  );
  const mayHaveTypo =
    names.length + others.length <= MAX_MATCH_COUNT_FOR_TYPOS &&
    terms.some((term) => term.fragments);
  const similar = mayHaveTypo ? selectTypoMatches(entries, terms, tags, [...names, ...others]) : [];
  return { names, others, similar };
}
