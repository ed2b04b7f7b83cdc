import { getLetterBit } from './letterSets';
import { getPhoneQueries } from './phoneQueries';
import { foldSearchText, listSearchEntries } from './searchIndex';
import { parseSearchTerms } from './searchTerms';

// With more exact matches than this, the query was spelled as intended.
const MAX_MATCH_COUNT_FOR_TYPOS = 10;
// Beside other words, fewer digits are a house or event number rather than part of a phone.
const PHONE_TERM_PATTERN = /^\d{4,}$/;

/** Returns a predicate for a SearchEntry that is true if `isInText` holds for any searched text. */
function createEntryMatcher(term, isInText, tags) {
  const { text } = term;
  const tagIds = tags.filter(({ name }) => isInText(foldSearchText(name))).map(({ id }) => id);
  const isMatchingTag = (tagId) => tagIds.includes(tagId);
  const hasMatchingTags = tagIds.length > 0;
  const isPhoneTerm = PHONE_TERM_PATTERN.test(text);
  const letterBit = getLetterBit(text);
  return (entry) =>
    (letterBit ? (entry.letters & letterBit) !== 0 : isInText(entry.words)) ||
    (hasMatchingTags && entry.contact.tagIds.some(isMatchingTag)) ||
    (isPhoneTerm && entry.digits.includes(text));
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
  const matchers = terms.map((term) => {
    const isMatch = createEntryMatcher(term, term.isNearlyIn, tags);
    if (term.isNearlyIn === term.isIn) return isMatch;
    return (entry) => isMatch(entry) || entry.joinedNames.includes(term.text);
  });
  const hasName = ({ names }) => terms.some((term) => term.isNearlyIn(names));
  const { names, others } = rankMatches(entries, combinePredicates(matchers), hasName);
  return [...names, ...others].filter((contact) => !exactMatches.includes(contact));
}

function createQueryMatcher(query, terms, tags) {
  const hasTerms = combinePredicates(
    terms.map((term) => createEntryMatcher(term, term.isIn, tags)),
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
    terms.some((term) => term.isNearlyIn !== term.isIn);
  const similar = mayHaveTypo ? selectTypoMatches(entries, terms, tags, [...names, ...others]) : [];
  return { names, others, similar };
}
