import { COLLECTIONS } from '../records/collections';
import { createDataUri, extractJpegBase64 } from './embeddedImage';
import { BACKUP_FORMAT, BACKUP_LIST_NAMES, BACKUP_VERSION } from './format';

// Small records are appended together, because each append reopens the file.
const FLUSH_LENGTH = 256 * 1024;

/**
 * Writes `records` to `uri`, one record per line, with their images embedded. An image that is
 * missing or that Restore would refuse is left out. Returns {missingImageCount}.
 */
export async function writeBackup({ files, uri, records, exportedAt, checkpoint }) {
  let missingImageCount = 0;
  let bufferedText = '';

  async function readImage(path) {
    const [reading] = await Promise.allSettled([files.readBase64(files.getDocumentUri(path))]);
    const base64 = reading.value ? extractJpegBase64(reading.value) : null;
    if (base64 === null) missingImageCount += 1;
    return base64 && createDataUri(base64);
  }

  async function serializeItem(collection, record) {
    const [field] = COLLECTIONS[collection].imageFields;
    if (!field || !record?.[field]) return JSON.stringify(record);
    return JSON.stringify({ ...record, [field]: await readImage(record[field]) });
  }

  const header = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt });
  const profile = await serializeItem('profile', records.profile);
  await files.writeText(uri, `${header.slice(0, -1)},\n"profile":${profile}`);

  const totalCount = BACKUP_LIST_NAMES.reduce((sum, name) => sum + records[name].length, 0);
  let writtenCount = 0;
  for (const collection of BACKUP_LIST_NAMES) {
    bufferedText += `,\n"${collection}":[`;
    for (const [index, record] of records[collection].entries()) {
      bufferedText += `${index === 0 ? '' : ','}\n${await serializeItem(collection, record)}`;
      if (bufferedText.length >= FLUSH_LENGTH) {
        await files.appendText(uri, bufferedText);
        bufferedText = '';
      }
      await checkpoint(++writtenCount / totalCount);
    }
    bufferedText += '\n]';
  }
  await files.appendText(uri, `${bufferedText}}\n`);
  return { missingImageCount };
}
