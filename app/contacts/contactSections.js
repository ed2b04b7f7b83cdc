import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { parseDate } from '../utils/dates';
import { foldText, formatNumber } from '../utils/text';
import { getDisplayName } from './displayName';

const RECENT_DAY_COUNT = 7;
const OTHER_INITIAL = '#';

/**
 * @typedef {object} ContactSection
 * @property {string} title
 * @property {object[]} contacts Never empty.
 * @property {'overdue' | 'today' | 'similar'} [kind]
 */

export function listSectionContacts(sections) {
  const contacts = [];
  sections.forEach((section) => section.contacts.forEach((contact) => contacts.push(contact)));
  return contacts;
}

const omitEmptySections = (sections) => sections.filter(({ contacts }) => contacts.length > 0);

/** Sections are in the order of their first contact. */
function groupContacts(contacts, getKey, getTitle) {
  const sections = new Map();
  contacts.forEach((contact) => {
    const key = getKey(contact);
    if (!sections.has(key)) sections.set(key, { key, title: getTitle(contact), contacts: [] });
    sections.get(key).contacts.push(contact);
  });
  return [...sections.values()];
}

/** Computes each key once, which is much quicker without a JIT than once per comparison. */
function sortByKey(items, getKey) {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
    .map(({ item }) => item);
}

/** `contacts` are newest first, so a section ends at the first one that is older than its start. */
function groupByAge(contacts, today) {
  const now = parseDate(today);
  const weekStart = addDays(now, 1 - RECENT_DAY_COUNT).toISOString();
  const sections = [{ title: 'This week', start: weekStart, contacts: [] }];
  let section = sections[0];
  contacts.forEach((contact) => {
    if (contact.createdAt < section.start) {
      const month = startOfMonth(parseDate(contact.createdAt));
      const title = format(month, isSameYear(month, now) ? 'MMMM' : 'MMMM yyyy');
      section = { title, start: month.toISOString(), contacts: [] };
      sections.push(section);
    }
    section.contacts.push(contact);
  });
  return omitEmptySections(sections);
}

const getNameKey = (contact) => foldText(getDisplayName(contact));

function groupByInitial(contacts) {
  const getInitial = (contact) => {
    const initial = foldText(getDisplayName(contact).slice(0, 1)).slice(0, 1);
    return initial >= 'a' && initial <= 'z' ? initial.toUpperCase() : OTHER_INITIAL;
  };
  const sections = groupContacts(sortByKey(contacts, getNameKey), getInitial, getInitial);
  return moveToEnd(sections, OTHER_INITIAL);
}

const moveToEnd = (sections, lastKey) => [
  ...sections.filter(({ key }) => key !== lastKey),
  ...sections.filter(({ key }) => key === lastKey),
];

const groupByField = (contacts, fieldName, emptyTitle) =>
  groupContacts(
    contacts,
    (contact) => foldText(contact[fieldName]).trim(),
    (contact) => contact[fieldName].trim() || emptyTitle,
  );

function groupByCompany(contacts) {
  const sections = groupByField(contacts, 'company', 'No company');
  return moveToEnd(
    sortByKey(sections, ({ key }) => key),
    '',
  );
}

const groupByEvent = (contacts) => moveToEnd(groupByField(contacts, 'metAt', 'No event'), '');

const GROUPERS = new Map([
  ['name', groupByInitial],
  ['company', groupByCompany],
  ['event', groupByEvent],
]);

/**
 * Groups `contacts`, which are newest first, for `sortOrder`: 'name', 'company', 'event' (the
 * latest first) or, for any other value, recent.
 * @returns {ContactSection[]}
 */
export function createSortedSections(contacts, sortOrder, today) {
  return (GROUPERS.get(sortOrder) ?? groupByAge)(contacts, today);
}

/** @returns {ContactSection[]} The contacts that have a next step, earliest first. */
export function createDueSections(contacts, today) {
  const steps = sortByKey(
    contacts.filter(({ followUpOn }) => followUpOn),
    ({ followUpOn }) => followUpOn,
  );
  return omitEmptySections([
    {
      title: 'Overdue',
      kind: 'overdue',
      contacts: steps.filter(({ followUpOn }) => followUpOn < today),
    },
    {
      title: 'Today',
      kind: 'today',
      contacts: steps.filter(({ followUpOn }) => followUpOn === today),
    },
    { title: 'Upcoming', contacts: steps.filter(({ followUpOn }) => followUpOn > today) },
  ]);
}

/** @returns {ContactSection[]} The ranks of a `searchContacts` result. */
export function createSearchSections({ names, others, similar }) {
  const createSection = (title, contacts, kind) => ({
    title: `${title} · ${formatNumber(contacts.length)}`,
    contacts,
    kind,
  });
  return omitEmptySections([
    createSection('Names', names),
    createSection(names.length > 0 ? 'Other matches' : 'Matches', others),
    createSection('Similar spelling', similar, 'similar'),
  ]);
}
