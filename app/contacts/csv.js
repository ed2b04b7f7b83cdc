import Papa from 'papaparse';
import { joinNonEmpty } from '../utils/text';
import { splitPersonName } from './personName';
import { getSocialLabel, getSocialUrl } from './socials';

export const CSV_MIME_TYPE = 'text/csv';

// Excel reads a file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\ufeff';
// Papa Parse's default pattern misses multi-line cells, leading spaces and full-width signs.
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

const formatSocial = (social) =>
  getSocialUrl(social) ?? `${getSocialLabel(social.network)}: ${social.handle}`;

/** Returns the columns "Email", "Email 2" and so on, as many as the longest list needs. */
function createListColumns(title, fieldName, contacts) {
  const length = contacts.reduce(
    (maximum, contact) => Math.max(maximum, contact[fieldName].length),
    1,
  );
  return Array.from({ length }, (_, index) => [
    index === 0 ? title : `${title} ${index + 1}`,
    (contact) => contact[fieldName][index],
  ]);
}

function createColumns(contacts, tags) {
  const tagNames = new Map(tags.map((tag) => [tag.id, tag.name]));
  return [
    ['First Name', (contact, name) => name.givenName],
    ['Middle Name', (contact, name) => name.middleName],
    ['Last Name', (contact, name) => name.familyName],
    ['Full Name', (contact) => contact.fullName],
    ['Company', (contact) => contact.company],
    ['Job Title', (contact) => contact.jobTitle],
    ...createListColumns('Email', 'emails', contacts),
    ...createListColumns('Phone', 'phones', contacts),
    ['Website', (contact) => contact.website],
    ['Address', (contact) => contact.address],
    ['Social Links', (contact) => contact.socials.map(formatSocial).join('\n')],
    ['Event', (contact) => contact.metAt],
    ['Date Met', (contact) => contact.metOn],
    ['Follow-up Date', (contact) => contact.followUpOn],
    [
      'Tags',
      (contact) =>
        joinNonEmpty(
          contact.tagIds.map((id) => tagNames.get(id)),
          ', ',
        ),
    ],
    ['Notes', (contact) => contact.notes],
  ];
}

/** Returns `contacts` as CSV. A cell that a spreadsheet could run gets a leading apostrophe. */
export function buildCsv(contacts, tags) {
  const columns = createColumns(contacts, tags);
  const rows = contacts.map((contact) => {
    const name = splitPersonName(contact.fullName);
    return columns.map(([, getCell]) => getCell(contact, name) ?? '');
  });
  const header = columns.map(([title]) => title);
  return (
    BYTE_ORDER_MARK +
    Papa.unparse([header, ...rows], { quotes: true, escapeFormulae: FORMULA_PATTERN })
  );
}
