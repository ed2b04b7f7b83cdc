import { COLLECTIONS, isSingleton, listRecords } from '../records/collections';
import { DataError } from '../records/DataError';
import { getRecordLabel } from '../records/recordLabel';
import { restoreUnknownValues } from '../records/unknownValues';
import { countUtf8Bytes } from '../utils/text';
import { createDataUri, getDataUriLength, readStoredImage } from './embeddedImage';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  FILE_COLLECTION_NAMES,
  MAX_BACKUP_BYTES,
  MAX_ITEM_LENGTH,
  MAX_TEXT_LENGTH,
} from './format';
import { parseUnknownKeyParts } from './unknownKeys';

// Small records are appended together, because each append reopens the file.
const FLUSH_LENGTH = 256 * 1024;
// Upper bounds for the header and keys, and for a record's separator or splitter placeholder.
const HEADER_LENGTH = 1024;
const RECORD_OVERHEAD_LENGTH = 20;

const listImageFields = (collection, record) =>
  COLLECTIONS[collection].imageFields.filter((field) => record[field]);

function throwTooLarge(advice, limit) {
  throw new DataError('backupTooLarge', `${advice}, then back up again. ${limit}`);
}

/** Throws a DataError if `readBackup` would refuse the size of the backup of `records`. */
async function assertWithinLimits({ files, records, unknownKeysText, yieldIfDue }) {
  let textLength = HEADER_LENGTH + unknownKeysText.length;
  let byteCount = HEADER_LENGTH + countUtf8Bytes(unknownKeysText);
  // The reader holds all that is not an item of a list in one string.
  let rootLength = textLength;
  for (const collection of FILE_COLLECTION_NAMES) {
    for (const record of listRecords(records, collection)) {
      const text = JSON.stringify(record);
      let imageLength = 0;
      for (const field of listImageFields(collection, record)) {
        imageLength += getDataUriLength(await files.getSize(files.getDocumentUri(record[field])));
      }
      const itemLength = text.length + imageLength;
      textLength += text.length + RECORD_OVERHEAD_LENGTH;
      byteCount += countUtf8Bytes(text) + imageLength + RECORD_OVERHEAD_LENGTH;
      rootLength += isSingleton(collection) ? itemLength : RECORD_OVERHEAD_LENGTH;
      if (
        itemLength > MAX_ITEM_LENGTH ||
        (isSingleton(collection) && rootLength > MAX_ITEM_LENGTH)
      ) {
        throwTooLarge(
          `Replace the images of ${getRecordLabel(record) || 'your card'}`,
          'A backup can hold up to 20 MB of images for one person.',
        );
      }
      await yieldIfDue();
    }
  }
  if (byteCount > MAX_BACKUP_BYTES) {
    throwTooLarge('Export and delete some contacts', 'A backup can be up to 4 GB.');
  }
  if (textLength > MAX_TEXT_LENGTH || rootLength > MAX_ITEM_LENGTH) {
    throwTooLarge('Export and delete some contacts', 'A backup can hold up to 100 MB of text.');
  }
}

/**
 * Writes `records` to `uri`, one record per line, with their images embedded. A missing or damaged
 * image is omitted. Writes nothing if the file would exceed a limit of `readBackup`.
 * Returns {missingImageCount}.
 */
export async function writeBackup({ files, uri, records, exportedAt, yieldIfDue }) {
  const unknownKeysText = parseUnknownKeyParts(records.unknownKeyParts)
    .map(([key, value]) => `,\n${JSON.stringify(key)}:${JSON.stringify(value)}`)
    .join('');
  await assertWithinLimits({ files, records, unknownKeysText, yieldIfDue });

  const totalCount = FILE_COLLECTION_NAMES.reduce(
    (sum, name) => sum + listRecords(records, name).length,
    0,
  );
  let writtenCount = 0;
  let missingImageCount = 0;
  let bufferedText = '';

  async function writeRecord(collection, record) {
    const dataUris = {};
    for (const field of listImageFields(collection, record)) {
      const image = await readStoredImage(files, record[field]);
      if (!image) missingImageCount += 1;
      dataUris[field] = image && createDataUri(image);
    }
    bufferedText += JSON.stringify({ ...restoreUnknownValues(record), ...dataUris });
    if (bufferedText.length >= FLUSH_LENGTH) {
      await files.appendText(uri, bufferedText);
      bufferedText = '';
    }
    await yieldIfDue(++writtenCount / totalCount);
  }

  async function writeList(collection) {
    bufferedText += '[';
    for (const [index, record] of records[collection].entries()) {
      bufferedText += index === 0 ? '\n' : ',\n';
      await writeRecord(collection, record);
    }
    bufferedText += '\n]';
  }

  const header = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt });
  await files.writeText(uri, header.slice(0, -1));
  for (const collection of FILE_COLLECTION_NAMES) {
    bufferedText += `,\n"${collection}":`;
    if (!isSingleton(collection)) await writeList(collection);
    else if (records[collection]) await writeRecord(collection, records[collection]);
    else bufferedText += 'null';
  }
  await files.appendText(uri, `${bufferedText}${unknownKeysText}}\n`);
  return { missingImageCount };
}
