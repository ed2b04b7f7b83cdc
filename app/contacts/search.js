import { extractDigits, foldText } from '../utils/text';
import { isFollowUpDue } from './followUps';
import { getDialDigits } from './phoneNumbers';

const PHONE_QUERY_PATTERN = /^[\d\s+().\-/]+$/;
const MIN_PHONE_QUERY_DIGIT_COUNT = 3;
// The end of a whole number is the same with and without its country code.
const MAX_PHONE_QUERY_DIGIT_COUNT = 9;

// An edit replaces the contact object, so a cached text is never stale.
const searchTexts = new WeakMap();

/** Returns the folded text of the searchable fields of `contact`. */
export function getSearchText(contact) {
  let text = searchTexts.get(contact);
  if (text === undefined) {
    const { fullName, company, jobTitle, metAt, notes, emails, phones } = contact;
    const values = [fullName, company, jobTitle, metAt, notes, ...emails];
    text = [...values.map(foldText), ...phones.map(getDialDigits)].join('\n');
    searchTexts.set(contact, text);
  }
  return text;
}

/** Prepares `contacts` for searching, so that the first keystroke is as fast as the later ones. */
export function indexContacts(contacts) {
  contacts.forEach(getSearchText);
}

/** Returns the digits of a query that is a phone number, without its trunk prefix, or null. */
function getPhoneQueryDigits(query) {
  if (!PHONE_QUERY_PATTERN.test(query)) return null;
  const digits = extractDigits(query.replace('(0)', '')).replace(/^0+/, '');
  return digits.length >= MIN_PHONE_QUERY_DIGIT_COUNT
    ? digits.slice(-MAX_PHONE_QUERY_DIGIT_COUNT)
    : null;
}

function searchContacts(contacts, query) {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  if (terms.length === 0) return contacts;
  const phoneDigits = getPhoneQueryDigits(query);
  return contacts.filter((contact) => {
    const text = getSearchText(contact);
    return (
      terms.every((term) => text.includes(term)) || (phoneDigits && text.includes(phoneDigits))
    );
  });
}

/**
 * Returns the contacts that contain every word of `query`, have the tag `tagId`, and have a
 * follow-up on or before the date `dueBy`. Each criterion is optional.
 */
export function filterContacts(contacts, { query = '', tagId, dueBy }) {
  let matches = contacts;
  if (tagId) matches = matches.filter((contact) => contact.tagIds.includes(tagId));
  if (dueBy) matches = matches.filter((contact) => isFollowUpDue(contact, dueBy));
  return searchContacts(matches, query);
}
