import { getPhoneQueries } from '../phoneNumbers';
import { foldSearchText, getSearchEntry } from './searchIndex';
import { parseSearchTerms } from './searchTerms';

// With more exact matches than this, the query was spelled as intended.
const MAX_MATCH_COUNT_FOR_TYPOS = 10;
// Beside other words, fewer digits are a house or event number rather than part of a phone.
const PHONE_TERM_PATTERN = /^\d{4,}$/;

/** Returns a predicate (contact, entry) that is true if `isInText` holds for any searched text. */
function createContactMatcher(term, isInText, tags) {
  const tagIds = tags.filter(({ name }) => isInText(foldSearchText(name))).map(({ id }) => id);
  const isMatchingTag = (tagId) => tagIds.includes(tagId);
  const isPhoneTerm = PHONE_TERM_PATTERN.test(term.text);
  return (contact, { words, digits }) =>
    isInText(words) ||
    (tagIds.length > 0 && contact.tagIds.some(isMatchingTag)) ||
    (isPhoneTerm && digits.includes(term.text));
}

function selectMatches(contacts, matchers, phoneQueries = []) {
  return contacts.filter((contact) => {
    const entry = getSearchEntry(contact);
    for (let index = 0; index < phoneQueries.length; index += 1) {
      if (entry.digits.includes(phoneQueries[index])) return true;
    }
    for (let index = 0; index < matchers.length; index += 1) {
      if (!matchers[index](contact, entry)) return false;
    }
    return true;
  });
}

function partition(contacts, predicate) {
  const [accepted, rejected] = [[], []];
  contacts.forEach((contact) => (predicate(contact) ? accepted : rejected).push(contact));
  return [accepted, rejected];
}

function selectTypoMatches(contacts, terms, tags, exactMatches) {
  const matchers = terms.map((term) => createContactMatcher(term, term.isNearlyIn, tags));
  const typoMatches = selectMatches(contacts, matchers).filter(
    (contact) => !exactMatches.includes(contact),
  );
  const [names, others] = partition(typoMatches, (contact) =>
    terms.some((term) => term.isNearlyIn(getSearchEntry(contact).names)),
  );
  return names.concat(others);
}

/**
 * Returns the contacts that have every word of `query` in some field, in three ranks that each keep
 * the order of `contacts`: `names`, in which each word starts a word of the name; `others`; and
 * `similar`, which need a typo corrected.
 */
export function searchContacts(contacts, query, tags = []) {
  const terms = parseSearchTerms(query);
  const matchers = terms.map((term) => createContactMatcher(term, term.isIn, tags));
  const matches = selectMatches(contacts, matchers, getPhoneQueries(query));
  // Chinese, Japanese and Korean names have no spaces between their parts.
  const nameStarts = terms.map(({ text }) => (text < '\u1100' ? ` ${text}` : text));
  const [names, others] = partition(matches, (contact) => {
    const entry = getSearchEntry(contact);
    return nameStarts.every((start) => entry.names.includes(start));
  });
  const mayHaveTypo =
    matches.length <= MAX_MATCH_COUNT_FOR_TYPOS &&
    terms.some((term) => term.isNearlyIn !== term.isIn);
  const similar = mayHaveTypo ? selectTypoMatches(contacts, terms, tags, matches) : [];
  return { names, others, similar };
}
