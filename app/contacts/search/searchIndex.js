import { formatDayAndMonth } from '../../utils/dates';
import { memoizeByObject } from '../../utils/memoize';
import { extractDigits, foldText } from '../../utils/text';
import { startInSlices } from '../../utils/timeSlices';
import { getActivityTitle } from '../activities';
import { getDisplayName } from '../displayName';
import { createInitialSet, createLetterSet } from './letterSets';
import { getSearchDigits } from './phoneQueries';
import { createWordIndex } from './wordIndex';

// The digits of a printed number are searched as a phone, never as words.
const PRINTED_NUMBER_PATTERN = /\d(?:[ ().-]{0,2}\d){7,}/g;
// "J.P." is also found as "jp".
const ABBREVIATION_PATTERN = / (?:[a-z]\.){2,}/g;

/** The searchable texts other than names, phones and tags, as [label, field name]. */
const TEXT_FIELDS = [
  ['Company', 'company'],
  ['Title', 'jobTitle'],
  ['Department', 'department'],
  ['Met at', 'metAt'],
  ['Address', 'address'],
  ['Notes', 'notes'],
  ['Next step', 'followUpNote'],
  ['Website', 'website'],
];

export const wordIndex = createWordIndex();
export const joinedNameIndex = createWordIndex();

/** Folds `text` and drops apostrophes, so that "obrien" is found in "O’Brien". */
export const foldSearchText = (text) => foldText(text).replace(/['ʼ`]/g, '');

/** Returns the searchable texts of `contact` as { label, text }, most telling first. */
export function listSearchFields(contact) {
  return [
    { label: 'Name', text: contact.alternateName },
    ...TEXT_FIELDS.map(([label, name]) => ({ label, text: contact[name] })),
    ...contact.emails.map((text) => ({ label: 'Email', text })),
    ...contact.socials.map(({ handle }) => ({ label: 'Social link', text: handle })),
    ...contact.activities.map(({ type, date, text }) => ({
      label: `${getActivityTitle(type)}, ${formatDayAndMonth(date)}`,
      text,
    })),
    { label: 'On the card', text: contact.rawText },
  ];
}

/**
 * @typedef {object} SearchEntry
 * @property {object} contact
 * @property {string} names The folded names, with a space before each word.
 * @property {string} words The distinct folded words of all texts, each between spaces.
 * @property {number} wordsId The ID of `words` in `wordIndex`.
 * @property {number} letters The letter set of `words`.
 * @property {number} initials The letter set of the initials in `names`.
 * @property {number} joinedNamesId The ID in `joinedNameIndex` of the name and the company, each
 *   as one word: "jpmorgan".
 * @property {string} digits The digits of each phone number.
 */

/** @returns {SearchEntry} */
function createSearchEntry(contact) {
  const nameText = foldSearchText(` ${getDisplayName(contact)} ${contact.alternateName}`);
  // Each part of "Smith-Jones" starts a word of the name.
  const names = nameText.includes('-') ? nameText + nameText.replace(/-/g, ' ') : nameText;
  const texts = [
    ...TEXT_FIELDS.map(([, name]) => contact[name]),
    ...contact.emails,
    ...contact.socials.map(({ handle }) => handle),
    ...contact.activities.map(({ text }) => text),
    contact.rawText.replace(PRINTED_NUMBER_PATTERN, ' '),
  ];
  const text = `${names} ${foldSearchText(texts.join(' '))}`.replace(
    ABBREVIATION_PATTERN,
    (abbreviation) => abbreviation.replace(/\./g, '') + abbreviation,
  );
  // A concatenation would be copied into one string only by the first search, which it slows.
  const words = [...new Set(text.split(/\s+/)), ''].join(' ');
  const digits = [
    ...[...contact.phones, ...contact.faxes].map(getSearchDigits),
    ...(contact.rawText.match(PRINTED_NUMBER_PATTERN) ?? []).map(extractDigits),
  ];
  const joinedNames = `${nameText}\n${foldSearchText(contact.company)}`.replace(/[ .&-]/g, '');
  return {
    contact,
    names,
    joinedNamesId: joinedNameIndex.addText(joinedNames),
    words,
    wordsId: wordIndex.addText(words),
    letters: createLetterSet(words),
    initials: createInitialSet(names),
    digits: digits.join(' '),
  };
}

// An edit replaces the contact object, so a cached entry is never stale.
const entries = new WeakMap();

/** @returns {SearchEntry} */
export function getSearchEntry(contact) {
  let entry = entries.get(contact);
  if (!entry) {
    entry = createSearchEntry(contact);
    entries.set(contact, entry);
  }
  return entry;
}

/** @returns {SearchEntry[]} The entries of `contacts`, a list that must not change afterwards. */
export const listSearchEntries = memoizeByObject((contacts) => contacts.map(getSearchEntry));

/**
 * Builds the entries of `contacts` in time slices, which makes the first keystroke as fast as the
 * later ones. Returns a function that stops it.
 */
export function startIndexing(contacts) {
  const newContacts = contacts.filter((contact) => !entries.has(contact));
  return startInSlices(newContacts, (contact, index) => {
    getSearchEntry(contact);
    if (index === newContacts.length - 1) listSearchEntries(contacts);
  });
}
