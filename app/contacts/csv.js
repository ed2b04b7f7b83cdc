import Papa from 'papaparse';
import { joinNonEmpty } from '../utils/text';
import { mapInSlices } from '../utils/timeSlices';
import { getAddressParts, getNameParts, getPhoneLabelTitle, listPhoneFields } from './person';
import { getSocialLabel, getSocialUrl } from './socials';

export const CSV_MIME_TYPE = 'text/csv';

// Excel reads a file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\ufeff';
// Papa Parse's default pattern misses multi-line cells, leading spaces and full-width signs.
// "+49 30 5550 1234" is exempt: digits with a space between them are not a formula.
const FORMULA_PATTERN = /^(?!(?=.{1,24}[\d)] \d)\+\d[\d ().-]{6,24}$)(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

const formatSocial = (social) =>
  getSocialUrl(social) ?? `${getSocialLabel(social.network)}: ${social.handle}`;

const listPhoneLabelTitles = ({ phones, phoneLabels }) =>
  listPhoneFields({ phones, phoneLabels }).map(({ label }) => label && getPhoneLabelTitle(label));

/** Returns the columns "Email", "Email 2" and so on, as many as the longest list needs. */
function createListColumns(title, fieldName, contacts, getItems = (contact) => contact[fieldName]) {
  const length = contacts.reduce(
    (maximum, contact) => Math.max(maximum, contact[fieldName].length),
    1,
  );
  return Array.from({ length }, (_, index) => [
    index === 0 ? title : `${title} ${index + 1}`,
    (contact) => getItems(contact)[index],
  ]);
}

function createColumns(contacts, tags) {
  const tagNames = new Map(tags.map((tag) => [tag.id, tag.name]));
  return [
    // CRMs require a last name, so a single name goes there.
    ['First Name', (contact, { name }) => name.familyName && name.givenName],
    ['Middle Name', (contact, { name }) => name.middleName],
    ['Last Name', (contact, { name }) => name.familyName || name.givenName],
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
    ['Name Prefix', (contact, { name }) => name.prefix],
    ['Name Suffix', (contact, { name }) => name.suffix],
    ['Alternate Name', (contact) => contact.alternateName],
    ['Department', (contact) => contact.department],
    ...createListColumns('Phone Label', 'phones', contacts, listPhoneLabelTitles),
    ...createListColumns('Fax', 'faxes', contacts),
    ['Street', (contact, { address }) => address.street],
    ['City', (contact, { address }) => address.city],
    ['Region', (contact, { address }) => address.region],
    ['Postal Code', (contact, { address }) => address.postalCode],
    ['Country', (contact, { address }) => address.country],
  ];
}

const formatRow = (cells) =>
  Papa.unparse([cells], { quotes: true, escapeFormulae: FORMULA_PATTERN });

/** Resolves to `contacts` as CSV. A cell that a spreadsheet could run gets a leading apostrophe. */
export async function buildCsv(contacts, tags, yieldIfDue) {
  const columns = createColumns(contacts, tags);
  const formatContact = (contact) => {
    const parts = { name: getNameParts(contact), address: getAddressParts(contact) };
    return formatRow(columns.map(([, getCell]) => getCell(contact, parts) ?? ''));
  };
  const rows = await mapInSlices(contacts, formatContact, yieldIfDue);
  return BYTE_ORDER_MARK + [formatRow(columns.map(([title]) => title)), ...rows].join('\r\n');
}
