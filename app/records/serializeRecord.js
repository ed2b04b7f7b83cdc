import { countUtf8Bytes } from '../utils/text';
import { DataError } from './DataError';
import { getRecordLabel } from './recordLabel';
import { restoreUnknownValues } from './unknownValues';

// Android stores a larger value, but cannot read a row above about 2 MB.
const MAX_RECORD_BYTES = 1_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Returns the JSON text of `record`. Throws a DataError above MAX_RECORD_BYTES. */
export function serializeRecord(record) {
  const value = JSON.stringify(restoreUnknownValues(record));
  const mayExceedLimit = value.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_RECORD_BYTES;
  if (mayExceedLimit && countUtf8Bytes(value) > MAX_RECORD_BYTES) {
    throw new DataError(
      'recordTooLarge',
      `${getRecordLabel(record) || 'This item'} has too much text to save. The limit is 1 MB, about 300 pages.`,
    );
  }
  return value;
}
