import { DataError } from './DataError';

// Android stores a larger value, but cannot read a row above about 2 MB.
export const MAX_RECORD_BYTES = 1_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const MAX_QUOTED_LENGTH = 40;

/** Returns `text` in quotation marks, shortened to fit in a message. */
export const quoteText = (text) =>
  `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;

/** Returns the quoted name by which the user knows `record`, or '' if it has none. */
export function getRecordLabel(record) {
  const name =
    record?.fullName || record?.company || record?.name || record?.title || record?.heading;
  return typeof name === 'string' && name ? quoteText(name) : '';
}

/** Returns the JSON text of `record`. Throws a DataError above MAX_RECORD_BYTES. */
export function serializeRecord(record) {
  const value = JSON.stringify(record);
  const mayExceedLimit = value.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_RECORD_BYTES;
  if (mayExceedLimit && new TextEncoder().encode(value).length > MAX_RECORD_BYTES) {
    throw new DataError(
      'recordTooLarge',
      `${getRecordLabel(record) || 'This item'} has too much text to save. The limit is 1 MB, about 300 pages.`,
    );
  }
  return value;
}
