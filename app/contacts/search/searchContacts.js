import { getPhoneQueries } from './phoneQueries';
import { foldSearchText, listSearchEntries } from './searchIndex';
import { parseSearchTerms } from './searchTerms';

// With more exact matches than this, the query was spelled as intended.
const MAX_MATCH_COUNT_FOR_TYPOS = 10;
// Beside other words, fewer digits are a house or event number rather than part of a phone.
const PHONE_TERM_PATTERN = /^\d{4,}$/;

/** Returns a predicate for a SearchEntry that is true if `isInText` holds for any searched text. */
function createEntryMatcher(term, isInText, tags) {
  const tagIds = tags.filter(({ name }) => isInText(foldSearchText(name))).map(({ id }) => id);
  const isMatchingTag = (tagId) => tagIds.includes(tagId);
  const isPhoneTerm = PHONE_TERM_PATTERN.test(term.text);
  return (entry) =>
    isInText(entry.words) ||
    (tagIds.length > 0 && entry.contact.tagIds.some(isMatchingTag)) ||
    (isPhoneTerm && entry.digits.includes(term.text));
}

function selectMatches(entries, matchers, phoneQueries = []) {
  const matches = matchers.reduce((remaining, isMatch) => remaining.filter(isMatch), entries);
  if (phoneQueries.length === 0) return matches;
  const textMatches = new Set(matches);
  return entries.filter(
    (entry) =>
      textMatches.has(entry) || phoneQueries.some((digits) => entry.digits.includes(digits)),
  );
}

/** Returns the contacts of `entries` whose names `hasName` accepts, and then the others. */
function partitionByName(entries, hasName) {
  const [accepted, rejected] = [[], []];
  for (let index = 0; index < entries.length; index += 1) {
    const { names, contact } = entries[index];
    (hasName(names) ? accepted : rejected).push(contact);
  }
  return [accepted, rejected];
}

function selectTypoMatches(entries, terms, tags, exactMatches) {
  const matchers = terms.map((term) => {
    const isMatch = createEntryMatcher(term, term.isNearlyIn, tags);
    if (term.isNearlyIn === term.isIn) return isMatch;
    return (entry) => isMatch(entry) || entry.joinedNames.includes(term.text);
  });
  const typoMatches = selectMatches(entries, matchers).filter(
    (entry) => !exactMatches.includes(entry),
  );
  const hasName = (names) => terms.some((term) => term.isNearlyIn(names));
  const [names, others] = partitionByName(typoMatches, hasName);
  return names.concat(others);
}

/**
 * Returns the contacts that have every word of `query` in some field, in three ranks that each keep
 * the order of `contacts`: `names`, in which each word starts a word of the name; `others`; and
 * `similar`, which need a typo or a missing space corrected.
 */
export function searchContacts(contacts, query, tags = []) {
  const terms = parseSearchTerms(query);
  const entries = listSearchEntries(contacts);
  const matchers = terms.map((term) => createEntryMatcher(term, term.isIn, tags));
  const matches = selectMatches(entries, matchers, getPhoneQueries(query));
  // Chinese, Japanese and Korean names have no spaces between their parts.
  const nameStarts = terms.map(({ text }) => (text < '\u1100' ? ` ${text}` : text));
  const hasName =
    nameStarts.length === 1
      ? (text) => text.includes(nameStarts[0])
      : (text) => nameStarts.every((nameStart) => text.includes(nameStart));
  const [names, others] = partitionByName(matches, hasName);
  const mayHaveTypo =
    matches.length <= MAX_MATCH_COUNT_FOR_TYPOS &&
    terms.some((term) => term.isNearlyIn !== term.isIn);
  const similar = mayHaveTypo ? selectTypoMatches(entries, terms, tags, matches) : [];
  return { names, others, similar };
}
