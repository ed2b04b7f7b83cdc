import { joinNonEmpty } from '../../utils/text';
import { isEmail } from '../links';
import { getPhoneLabelTitle } from '../person';
import { joinTagNames, VALUE_TITLES } from './exportRecord';
import { listIndexes } from './generalLayout';
import { createMobileLabeller } from './phoneCells';

// The columns that other apps document for their imports. A column takes its value from `rest`, a
// copy of the ExportRecord, and what no column has taken goes to the notes column.

const GOOGLE_PHONE_LABELS = { mobile: 'Mobile', work: 'Work', home: 'Home', fax: 'Work Fax' };
// Stands in a required field that has no value.
const NOT_PROVIDED = '[not provided]';
// Salesforce's and HubSpot's limits, less one character for an apostrophe before a formula.
const MAX_DESCRIPTION_LENGTH = 31_999;
const MAX_NOTE_BODY_LENGTH = 65_535;

/** A value that is longer than `maxLength` would make the other app refuse the row. */
const createTextColumn = (header, name, { maxLength = Infinity, fallback = '' } = {}) => ({
  header,
  takeCell(rest) {
    const value = rest[name];
    if (value.length > maxLength) return fallback;
    rest[name] = '';
    return value || fallback;
  },
});

function takeItem(items, isAccepted) {
  const index = items.findIndex(isAccepted);
  return index < 0 ? undefined : items.splice(index, 1)[0];
}

/** Takes the first number with the earliest of `labels`. An empty label means an unlabelled number. */
const createPhoneColumn = (header, ...labels) => ({
  header,
  isPhone: true,
  takeCell(rest) {
    const label = labels.find((name) => rest.phones.some((phone) => phone.label === name));
    return takeItem(rest.phones, (phone) => phone.label === label)?.cell ?? '';
  },
});

const createEmailColumn = (header, { maxLength = Infinity } = {}) => ({
  header,
  takeCell: (rest) =>
    takeItem(rest.emails, (email) => email.length <= maxLength && isEmail(email)) ?? '',
});

const createTagColumn = (header, joinNames) => ({
  header,
  takeCell(rest) {
    rest.tags = '';
    return joinNames(rest.tagNames);
  },
});

const removeSeparators = (text) => text.replace(/[\s,.]/g, '');

/** True for "Dana Reyes (she/her)", whose parts lack the pronouns. */
function hasNameRemark({ fullName, prefix, givenName, middleName, familyName, suffix }) {
  const partsText = prefix + givenName + middleName + familyName + suffix;
  return removeSeparators(fullName).length > removeSeparators(partsText).length;
}

const VALUE_NAMES = Object.keys(VALUE_TITLES);

function formatNotes(record, rest) {
  return joinNonEmpty(
    [
      record.notes,
      hasNameRemark(record) && `Full name: ${record.fullName}`,
      ...rest.phones.map(({ cell, label }) => `${getPhoneLabelTitle(label)}: ${cell}`),
      ...rest.emails.map((email) => `Email: ${email}`),
      ...VALUE_NAMES.filter((name) => rest[name]).map(
        (name) => `${VALUE_TITLES[name]}: ${rest[name]}`,
      ),
    ],
    '\n',
  );
}

/** Splits `text` after at most `maxLength` characters, outside any surrogate pair. */
function splitText(text, maxLength) {
  if (text.length <= maxLength) return [text];
  const index = text.codePointAt(maxLength - 1) > 0xffff ? maxLength - 1 : maxLength;
  return [text.slice(0, index), text.slice(index)];
}

/** @returns {import('./generalLayout').Layout} */
function createLayout(columns, notesHeader, maxNotesLength = Infinity) {
  const labelMobile = createMobileLabeller();
  return {
    columns: [...columns, { header: notesHeader }],
    overflowColumn: { header: `${notesHeader} (continued)` },
    getCells(record) {
      const rest = {
        ...record,
        phones: record.phones.map(labelMobile),
        emails: [...record.emails],
      };
      const cells = columns.map(({ takeCell }) => takeCell(rest));
      return cells.concat(splitText(formatNotes(record, rest), maxNotesLength));
    },
  };
}

export function createGoogleLayout(records) {
  const createWorkLabelColumn = (header, hasValue) => ({
    header,
    takeCell: (rest) => (hasValue(rest) ? 'Work' : ''),
  });
  const emailColumns = listIndexes(records, ({ emails }) => emails).flatMap((index) => [
    createWorkLabelColumn(`E-mail ${index + 1} - Label`, ({ emails }) => emails.some(isEmail)),
    createEmailColumn(`E-mail ${index + 1} - Value`),
  ]);
  const phoneColumns = listIndexes(records, ({ phones }) => phones).flatMap((index) => [
    {
      header: `Phone ${index + 1} - Label`,
      takeCell: ({ phones: [phone] }) => (phone ? GOOGLE_PHONE_LABELS[phone.label || 'work'] : ''),
    },
    {
      header: `Phone ${index + 1} - Value`,
      isPhone: true,
      takeCell: ({ phones }) => phones.shift()?.cell ?? '',
    },
  ]);
  return createLayout(
    [
      createTextColumn('First Name', 'givenName'),
      createTextColumn('Middle Name', 'middleName'),
      createTextColumn('Last Name', 'familyName'),
      createTextColumn('Name Prefix', 'prefix'),
      createTextColumn('Name Suffix', 'suffix'),
      createTextColumn('Nickname', 'alternateName'),
      createTextColumn('Organization Name', 'company'),
      createTextColumn('Organization Title', 'jobTitle'),
      createTextColumn('Organization Department', 'department'),
      createTagColumn('Labels', (names) => joinTagNames(names, ' ::: ')),
      ...emailColumns,
      ...phoneColumns,
      createWorkLabelColumn('Address 1 - Label', ({ address }) => address),
      createTextColumn('Address 1 - Street', 'street'),
      createTextColumn('Address 1 - City', 'city'),
      createTextColumn('Address 1 - Region', 'region'),
      createTextColumn('Address 1 - Postal Code', 'postalCode'),
      createTextColumn('Address 1 - Country', 'country'),
      createWorkLabelColumn('Website 1 - Label', ({ website }) => website),
      createTextColumn('Website 1 - Value', 'website'),
    ],
    'Notes',
  );
}

export const createOutlookLayout = () =>
  createLayout(
    [
      createTextColumn('First Name', 'givenName'),
      createTextColumn('Middle Name', 'middleName'),
      createTextColumn('Last Name', 'familyName'),
      createTextColumn('Title', 'prefix'),
      createTextColumn('Suffix', 'suffix'),
      createTextColumn('Nickname', 'alternateName'),
      ...['E-mail Address', 'E-mail 2 Address', 'E-mail 3 Address'].map((header) =>
        createEmailColumn(header),
      ),
      createPhoneColumn('Home Phone', 'home'),
      createPhoneColumn('Home Phone 2', 'home'),
      createPhoneColumn('Business Phone', 'work', ''),
      createPhoneColumn('Business Phone 2', 'work', ''),
      createPhoneColumn('Mobile Phone', 'mobile'),
      createPhoneColumn('Other Phone', '', 'mobile', 'work', 'home'),
      createPhoneColumn('Business Fax', 'fax'),
      createPhoneColumn('Other Fax', 'fax'),
      createTextColumn('Job Title', 'jobTitle'),
      createTextColumn('Department', 'department'),
      createTextColumn('Company', 'company'),
      createTextColumn('Business Street', 'street'),
      createTextColumn('Business City', 'city'),
      createTextColumn('Business State', 'region'),
      createTextColumn('Business Postal Code', 'postalCode'),
      createTextColumn('Business Country/Region', 'country'),
      createTextColumn('Web Page', 'website'),
      createTagColumn('Categories', (names) => joinTagNames(names, ';')),
    ],
    'Notes',
  );

export const createHubSpotLayout = () =>
  createLayout(
    [
      createTextColumn('Salutation', 'prefix'),
      createTextColumn('First Name', 'givenName'),
      // HubSpot refuses a contact that has neither a name nor an email address.
      createTextColumn('Last Name', 'familyName', { fallback: NOT_PROVIDED }),
      createEmailColumn('Email'),
      createPhoneColumn('Phone Number', 'work', '', 'home'),
      createPhoneColumn('Mobile Phone Number', 'mobile'),
      createPhoneColumn('Fax Number', 'fax'),
      createTextColumn('Company Name', 'company'),
      createTextColumn('Job Title', 'jobTitle'),
      createTextColumn('Website URL', 'website'),
      createTextColumn('Street Address', 'street'),
      createTextColumn('City', 'city'),
      createTextColumn('State/Region', 'region'),
      createTextColumn('Postal Code', 'postalCode'),
      createTextColumn('Country/Region', 'country'),
    ],
    'Note body',
    MAX_NOTE_BODY_LENGTH,
  );

/** The fields of a lead, which needs a last name and a company. */
export const createSalesforceLayout = () =>
  createLayout(
    [
      createTextColumn('Salutation', 'prefix', { maxLength: 40 }),
      createTextColumn('First Name', 'givenName', { maxLength: 40 }),
      createTextColumn('Last Name', 'familyName', { maxLength: 80, fallback: NOT_PROVIDED }),
      createTextColumn('Company', 'company', { maxLength: 255, fallback: NOT_PROVIDED }),
      createTextColumn('Title', 'jobTitle', { maxLength: 128 }),
      createEmailColumn('Email', { maxLength: 80 }),
      createPhoneColumn('Phone', 'work', '', 'home'),
      createPhoneColumn('Mobile Phone', 'mobile'),
      createPhoneColumn('Fax', 'fax'),
      createTextColumn('Website', 'website', { maxLength: 255 }),
      createTextColumn('Street', 'street', { maxLength: 255 }),
      createTextColumn('City', 'city', { maxLength: 40 }),
      createTextColumn('State', 'region', { maxLength: 80 }),
      createTextColumn('Postal Code', 'postalCode', { maxLength: 20 }),
      createTextColumn('Country', 'country', { maxLength: 80 }),
    ],
    'Description',
    MAX_DESCRIPTION_LENGTH,
  );
