import { inferDateOrder, parseCsvDate } from './csvDates';
import { buildImportedContact, getPhoneField } from './importedContact';
import { createImportError } from './importLimits';

const NAME_FIELDS = ['fullName', 'givenName', 'familyName', 'company'];
const DATE_FIELDS = ['metOn', 'followUpOn'];
const PHONE_FIELDS = ['phone', 'mobile', 'work', 'home', 'fax'];
// Google puts several values of one label into a cell.
const VALUE_SEPARATOR = ' ::: ';
const TAG_PATTERN = / ?"((?:[^"]|"")*)"(?=[,;\n]|$)|[^,;\n]+/g;
const GOOGLE_TAG_PATTERN = /"((?:[^"]|"")*)"(?=\n|$)|[^\n]+/g;
// What Outlook and Salesforce write where there is no value.
const PLACEHOLDER_PATTERN = /^(?:0[/.]0[/.]00|\[not provided\])$/;
const OUTLOOK_DEFAULTS = new Map([
  ['gender', 'Unspecified'],
  ['priority', 'Normal'],
  ['private', 'False'],
  ['sensitivity', 'Normal'],
]);

export const hasNameColumn = (columns) => columns.some(({ field }) => NAME_FIELDS.includes(field));

/** Returns { index, header, rowNumber, value } of the first date whose order the user must give. */
export function findAmbiguousDate({ columns, rows }) {
  for (const [index, { field, header, dateOrder }] of columns.entries()) {
    const isUndecided = DATE_FIELDS.includes(field) && !dateOrder;
    const row = isUndecided && inferDateOrder(rows, index).ambiguousRow;
    if (row) return { index, header, rowNumber: row.rowNumber, value: row.cells[index] };
  }
  return null;
}

function splitTags(cell) {
  const matches = cell.includes(VALUE_SEPARATOR)
    ? cell.replaceAll(VALUE_SEPARATOR, '\n').matchAll(GOOGLE_TAG_PATTERN)
    : cell.matchAll(TAG_PATTERN);
  return [...matches].map(([text, quoted]) => quoted?.replace(/""/g, '"') ?? text);
}

/** @returns {import('./importedContact').Entry[]} */
function readCell(cell, { field, header, dateOrder, addressGroup }, label) {
  const createEntries = (values, overrides) =>
    values.map((value) => ({ field, title: header, value, ...overrides }));
  if (field === 'tag') return createEntries(splitTags(cell));
  if (field === 'notes' || field === 'timeline') return createEntries([cell]);
  if (field === 'other') return createEntries([cell], { title: label || header });
  if (field === 'social') return createEntries(cell.split('\n'));
  if (DATE_FIELDS.includes(field)) {
    const date = parseCsvDate(cell, dateOrder);
    return date ? createEntries([date]) : createEntries([cell], { field: 'unreadable' });
  }
  const values = cell.split(VALUE_SEPARATOR);
  if (PHONE_FIELDS.includes(field)) {
    return createEntries(
      values.flatMap((value) => value.replace(/^'/, '').split('\n')),
      {
        field: field === 'phone' ? getPhoneField(label) : field,
        label: label || (/assistant|pager/i.test(header) ? header : ''),
      },
    );
  }
  return values.map((value, index) => ({
    field,
    title: header,
    value,
    addressGroup: { id: `${addressGroup.id}.${index}`, label: label || addressGroup.label },
  }));
}

function listEntries(cells, columns) {
  const entries = [];
  columns.forEach((column, index) => {
    const cell = cells[index];
    if (!cell || column.isIgnored || cell === column.defaultValue) return;
    if (PLACEHOLDER_PATTERN.test(cell)) return;
    // Google marks the primary value with "* ".
    const label = cells[column.labelIndex]?.replace(/^\* /, '') ?? '';
    for (const entry of readCell(cell, column, label)) entries.push(entry);
  });
  return entries;
}

function findShapeProblem(cells, columnCount) {
  if (cells.slice(columnCount).some(Boolean)) return 'More values than columns';
  return cells.length === 1 && columnCount > 2 ? 'Only one value' : undefined;
}

/**
 * Returns a function that reads one row of `table` with its current mapping. Throws if that
 * mapping is incomplete.
 * @param {import('./csvTable').CsvTable} table
 */
export function createRowReader(table) {
  if (!hasNameColumn(table.columns)) {
    throw createImportError(
      'No column holds a name or a company. Add a header row with columns such as “Name” and “Company”.',
    );
  }
  const ambiguousDate = findAmbiguousDate(table);
  if (ambiguousDate) {
    const { value, rowNumber, header } = ambiguousDate;
    throw createImportError(
      `The date “${value}” in row ${rowNumber} of “${header}” is ambiguous: the day or the month could be first. Write dates as year-month-day.`,
    );
  }
  const columns = table.columns.map((column, index) => ({
    ...column,
    isIgnored: column.field === 'skip' || column.field === 'label',
    defaultValue: OUTLOOK_DEFAULTS.get(column.header.toLowerCase()),
    labelIndex: table.columns[column.labelIndex]?.field === 'label' ? column.labelIndex : undefined,
    dateOrder:
      DATE_FIELDS.includes(column.field) &&
      (column.dateOrder ?? inferDateOrder(table.rows, index).dateOrder),
  }));
  return ({ rowNumber, cells }) => ({
    ...buildImportedContact(listEntries(cells, columns)),
    location: `Row ${rowNumber}`,
    problem: findShapeProblem(cells, columns.length),
  });
}
