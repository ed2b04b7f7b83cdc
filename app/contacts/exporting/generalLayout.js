import { getPhoneLabelTitle } from '../person';

/**
 * The columns of one kind of table. A layout function takes all ExportRecords and returns this.
 * @typedef {object} Layout
 * @property {{ header: string, isPhone?: boolean }[]} columns
 * @property {{ header: string }} [overflowColumn] Added if a row has one cell more than `columns`.
 * @property {(record: import('./exportRecord').ExportRecord) => string[]} getCells
 */

/** Returns [0, 1, …] for the longest of the lists that `getItems` takes from `records`, or [0]. */
export function listIndexes(records, getItems) {
  const length = records.reduce((maximum, record) => Math.max(maximum, getItems(record).length), 1);
  return Array.from({ length }, (_, index) => index);
}

const listVoicePhones = ({ phones }) => phones.filter(({ label }) => label !== 'fax');
const listFaxes = ({ phones }) => phones.filter(({ label }) => label === 'fax');

const createColumns = (namesByHeader) =>
  Object.entries(namesByHeader).map(([header, name]) => ({
    header,
    getCell: (record) => record[name],
  }));

/** @returns {Layout} Every value in its own column, which the importer reads back. */
export function createGeneralLayout(records) {
  /** Returns the columns "Email", "Email 2" and so on. */
  const createListColumns = (title, getItems, formatItem, isPhone) =>
    listIndexes(records, getItems).map((index) => ({
      header: index === 0 ? title : `${title} ${index + 1}`,
      isPhone,
      getCell(record) {
        const item = getItems(record)[index];
        return item ? formatItem(item) : '';
      },
    }));
  const columns = [
    ...createColumns({
      'First Name': 'givenName',
      'Middle Name': 'middleName',
      'Last Name': 'familyName',
      'Full Name': 'fullName',
      Company: 'company',
      'Job Title': 'jobTitle',
    }),
    ...createListColumns('Email', ({ emails }) => emails, String),
    ...createListColumns('Phone', listVoicePhones, ({ cell }) => cell, true),
    ...createColumns({
      Website: 'website',
      Address: 'address',
      'Social Links': 'socials',
      Event: 'metAt',
      'Date Met': 'metOn',
      'Follow-up Date': 'followUpOn',
      Tags: 'tags',
      Notes: 'notes',
      'Name Prefix': 'prefix',
      'Name Suffix': 'suffix',
      'Alternate Name': 'alternateName',
      Department: 'department',
    }),
    ...createListColumns(
      'Phone Label',
      listVoicePhones,
      ({ label }) => label && getPhoneLabelTitle(label),
    ),
    ...createListColumns('Fax', listFaxes, ({ cell }) => cell, true),
    ...createColumns({
      Street: 'street',
      City: 'city',
      Region: 'region',
      'Postal Code': 'postalCode',
      Country: 'country',
      'Next Step': 'followUpNote',
      Timeline: 'timeline',
    }),
  ];
  return { columns, getCells: (record) => columns.map(({ getCell }) => getCell(record)) };
}
