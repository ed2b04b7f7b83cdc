import { foldText } from '../utils/text';
import { isFollowUpDue } from './followUps';
import { getPhoneQueries, getSearchDigits } from './phoneNumbers';

const TEXT_FIELD_NAMES = [
  'fullName',
  'alternateName',
  'company',
  'department',
  'jobTitle',
  'metAt',
  'notes',
];

// An edit replaces the contact object, so a cached text is never stale.
const searchTexts = new WeakMap();

/** Returns the folded text of the searchable fields of `contact`. */
function getSearchText(contact) {
  let text = searchTexts.get(contact);
  if (text === undefined) {
    const texts = [...TEXT_FIELD_NAMES.map((name) => contact[name]), ...contact.emails];
    const phones = [...contact.phones, ...contact.faxes];
    text = [...texts.map(foldText), ...phones.map(getSearchDigits)].join('\n');
    searchTexts.set(contact, text);
  }
  return text;
}

/** Prepares `contacts` for searching, so that the first keystroke is as fast as the later ones. */
export function indexContacts(contacts) {
  contacts.forEach(getSearchText);
}

function searchContacts(contacts, query) {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  if (terms.length === 0) return contacts;
  const phoneQueries = getPhoneQueries(query);
  return contacts.filter((contact) => {
    const text = getSearchText(contact);
    const isInText = (term) => text.includes(term);
    return terms.every(isInText) || phoneQueries.some(isInText);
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
