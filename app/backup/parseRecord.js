import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { createTagSchema } from '../contacts/tags';
import { COLLECTIONS } from '../records/collections';
import { migrateRecord } from '../records/migrations';
import { getRecordLabel, quoteText } from '../records/recordLabel';
import { omitEmptyFields } from '../records/schemaFields';
import { serializeRecord } from '../records/serializeRecord';
import { parseWithUnknownValues } from '../records/unknownValues';
import { capitalizeText } from '../utils/text';
import { createDamagedError } from './errors';

const EXPECTED_FORMS = {
  createdAt: '2026-10-13T09:30:00Z',
  updatedAt: '2026-10-13T09:30:00Z',
  metOn: '2026-10-13',
  followUpOn: '2026-10-13',
  startDate: '2026-10',
  endDate: '2026-10',
  color: '#16A34A',
};
// A time of day without an offset is refused: it would name another instant in each time zone.
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d([.,]\d+)?)?(Z|[+-]\d\d(:?\d\d)?)$/;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
// An id becomes part of a storage key, which must be short and valid Unicode.
const ID_PATTERN = /^[^\p{Cs}]{1,200}$/u;

const TAG_RULES = createTagSchema([]);

/** Returns the UTC form of an ISO 8601 timestamp or date, and null for any other text. */
export function normalizeTimestamp(text) {
  const timestamp = DATE_PATTERN.test(text) ? `${text}T00:00Z` : text.toUpperCase();
  if (!TIMESTAMP_PATTERN.test(timestamp)) return null;
  const date = parseISO(timestamp);
  return isValid(date) ? date.toISOString() : null;
}

const removeTime = (text) => text.replace(/^(\d{4}-\d\d-\d\d)[T ]\d\d:\d\d.*$/, '$1');
const removeDay = (text) => removeTime(text).replace(/^(\d{4}-\d\d)-\d\d$/, '$1');

const FIELD_NORMALIZERS = Object.entries({
  createdAt: normalizeTimestamp,
  updatedAt: normalizeTimestamp,
  metOn: removeTime,
  followUpOn: removeTime,
  startDate: removeDay,
  endDate: removeDay,
});

function normalizeFields({ collection, index, item }) {
  const { schema } = COLLECTIONS[collection];
  const values = omitEmptyFields(schema, migrateRecord(collection, item));
  for (const [field, normalizeField] of FIELD_NORMALIZERS) {
    if (field in schema.shape && typeof values?.[field] === 'string') {
      values[field] = normalizeField(values[field].trim()) ?? values[field];
    }
  }
  // An entry without an order keeps its position in the file.
  return collection === 'resumeEntries' ? { order: index, ...values } : values;
}

function describeProblem(item, { path, values: allowedValues }) {
  if (path.length === 0) return 'isn’t a record';
  const field = path.join('.');
  const value = path.reduce((parent, key) => parent?.[key], item);
  if (value === undefined || value === null || value === '') return `has no ${field}`;
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  const expectedForm = EXPECTED_FORMS[field] ?? allowedValues?.join(' or ');
  const example = expectedForm ? `. It should look like ${expectedForm}` : '';
  return `has an invalid ${field}: ${quoteText(text)}${example}`;
}

/** Returns the error for `item`, such as: Contact 3 (“Dana Reyes”) has no id. */
export function createRecordError({ collection, index, item }, problem) {
  const label = getRecordLabel(item);
  const noun = capitalizeText(COLLECTIONS[collection].noun);
  const ordinal = index === undefined ? '' : ` ${index + 1}`;
  return createDamagedError(`${noun}${ordinal}${label && ` (${label})`} ${problem}.`);
}

/** Returns the record for `source.item`, an item of a backup file. Throws if it is invalid. */
export function parseRecord(source) {
  const { collection, item } = source;
  const parseValues = (schema, values) => {
    const result = parseWithUnknownValues(schema, values);
    if (result.success) return result.data;
    throw createRecordError(source, describeProblem(item, result.error.issues[0]));
  };

  const record = parseValues(COLLECTIONS[collection].schema, normalizeFields(source));
  if (record.id !== undefined && !ID_PATTERN.test(record.id)) {
    throw createRecordError(source, describeProblem(item, { path: ['id'] }));
  }
  serializeRecord(record);
  return collection === 'tags' ? { ...record, ...parseValues(TAG_RULES, record) } : record;
}
