import { COLLECTIONS, isSingleton } from '../records/collections';
import { getEarliestEditTimestamp, getEditTimestamps, isInFuture } from '../records/timestamps';
import { freezeSentApplications } from '../resumes/applications/statuses';
import { isImageReference, parseEmbeddedImage } from './embeddedImage';
import { createDamagedError, createNotBackupError, createTooLargeError } from './errors';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  FILE_COLLECTION_NAMES,
  MAX_BACKUP_BYTES,
  MAX_ITEM_LENGTH,
  MAX_TEXT_LENGTH,
} from './format';
import { createJsonSplitter } from './jsonSplitter';
import { arrangeOwnCards } from './matchOwnCards';
import { createRecordError, normalizeTimestamp, parseRecord } from './parseRecord';
import { readTextChunks } from './readTextChunks';
import { createUnknownKeyParts } from './unknownKeys';

/**
 * A validated backup file. `records` has one entry per collection that a restore writes, and
 * `missingImageCount` counts the images that the file names but does not embed.
 * @typedef {{ exportedAt: string | null, records: object, missingImageCount: number }} Backup
 */

/** Throws if a file of `byteCount` bytes is too large to be a backup. */
export function checkBackupSize(byteCount) {
  if (byteCount > MAX_BACKUP_BYTES) throw createTooLargeError('A backup can be up to 4 GB.');
}

/** Takes embedded images out of items, so that only one item's images are in memory at a time. */
function createImageExtractor(saveImage) {
  const visitedItems = new Set();
  const extractor = { damagedItems: new Set(), missingImageCount: 0, extractedLength: 0 };

  async function extractImage(item, field) {
    const value = item[field];
    extractor.extractedLength += value.length;
    item[field] = null;
    if (isImageReference(value)) {
      extractor.missingImageCount += 1;
      return;
    }
    const image = parseEmbeddedImage(value);
    if (image) item[field] = await saveImage(image);
    else extractor.damagedItems.add(item);
  }

  extractor.extractImages = async (collection, item) => {
    if (visitedItems.has(item)) return;
    visitedItems.add(item);
    for (const field of COLLECTIONS[collection].imageFields) {
      if (typeof item?.[field] === 'string' && item[field] !== '') await extractImage(item, field);
    }
  };
  return extractor;
}

async function readRootObject({ files, uri, scratchUri, extractor, yieldIfDue }) {
  const totalByteCount = await files.getSize(uri);
  if (totalByteCount === null) throw createNotBackupError('This one no longer exists.');
  checkBackupSize(totalByteCount);

  const splitter = createJsonSplitter();
  let readByteCount = 0;
  let readLength = 0;
  for await (const { text, byteCount } of readTextChunks(files, uri, scratchUri)) {
    for (const { key, item } of splitter.push(text)) {
      if (FILE_COLLECTION_NAMES.includes(key)) await extractor.extractImages(key, item);
    }
    readByteCount += byteCount;
    readLength += text.length;
    // The incomplete item may be an image.
    if (readLength - extractor.extractedLength > MAX_TEXT_LENGTH + MAX_ITEM_LENGTH) {
      throw createTooLargeError('A backup can hold up to 100 MB of text, apart from its images.');
    }
    await yieldIfDue(readByteCount / totalByteCount);
  }
  return splitter.finish();
}

function assertSupportedFormat(root) {
  if (root.format !== BACKUP_FORMAT) {
    throw createNotBackupError('This one holds another kind of data.');
  }
  if (root.version > BACKUP_VERSION) {
    throw createNotBackupError('It was made by a newer version.', {
      advice: 'Update Deckle to open this file.',
    });
  }
  if (root.version !== BACKUP_VERSION) {
    throw createNotBackupError(`The version of this one isn’t the number ${BACKUP_VERSION}.`);
  }
  if (!FILE_COLLECTION_NAMES.some((name) => name in root)) {
    throw createDamagedError('It has no contacts, tags, resumes or card.');
  }
}

/** Replaces an `updatedAt` in the future by its earliest true time, or else by `exportedAt`. */
function correctFutureTimestamp(record, exportedAt) {
  const isCorrectable = exportedAt && isInFuture(record.updatedAt) && !isInFuture(exportedAt);
  if (!isCorrectable) return record;
  const timestamp = getEarliestEditTimestamp(record) ?? exportedAt;
  return { ...record, ...getEditTimestamps(record, timestamp) };
}

async function parseRecords({ root, exportedAt, extractor, yieldIfDue }) {
  const idSets = {};

  async function parseItem(source) {
    await extractor.extractImages(source.collection, source.item);
    if (extractor.damagedItems.has(source.item)) {
      throw createRecordError(source, 'has an image that is damaged, or isn’t a JPEG or PNG');
    }
    return correctFutureTimestamp(parseRecord(source), exportedAt);
  }

  async function parseList(collection, items) {
    if (!Array.isArray(items)) throw createDamagedError(`Its ${collection} aren’t a list.`);
    const list = [];
    idSets[collection] = new Set();
    for (const [index, item] of items.entries()) {
      const source = { collection, index, item };
      const record = await parseItem(source);
      if (idSets[collection].has(record.id)) {
        throw createRecordError(source, 'has the same id as an earlier one');
      }
      if (collection === 'resumeEntries' && !idSets.resumes.has(record.resumeId)) {
        throw createRecordError(source, 'belongs to a resume that isn’t in the file');
      }
      idSets[collection].add(record.id);
      list.push(record);
      await yieldIfDue();
    }
    return list;
  }

  const records = { unknownKeyParts: createUnknownKeyParts(Object.entries(root)) };
  for (const collection of FILE_COLLECTION_NAMES) {
    const value = root[collection] ?? null;
    if (isSingleton(collection)) {
      records[collection] = value === null ? null : await parseItem({ collection, item: value });
    } else {
      records[collection] = await parseList(collection, value ?? []);
    }
  }
  return { ...records, ...arrangeOwnCards(records) };
}

/**
 * Streams and validates the whole file at `uri`, and returns a Backup. Each EmbeddedImage goes to
 * `saveImage`, whose result becomes the record's image field; no value from the file is used as a
 * path. `scratchUri` is an unused temporary file. Throws a DataError that names the cause.
 */
export async function readBackup({ files, uri, scratchUri, saveImage, yieldIfDue }) {
  const extractor = createImageExtractor(saveImage);
  const root = await readRootObject({ files, uri, scratchUri, extractor, yieldIfDue });
  assertSupportedFormat(root);
  const exportedAt = normalizeTimestamp(String(root.exportedAt));
  const records = await parseRecords({ root, exportedAt, extractor, yieldIfDue });
  records.applications = freezeSentApplications(records);
  return { exportedAt, records, missingImageCount: extractor.missingImageCount };
}
