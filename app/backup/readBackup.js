import { BACKUP_COLLECTION_NAMES } from '../records/collections';
import { extractJpegBase64, isImageReference } from './embeddedImage';
import { createDamagedError, createNotBackupError, createTooLargeError } from './errors';
import {
  BACKUP_FORMAT,
  BACKUP_LIST_NAMES,
  BACKUP_VERSION,
  MAX_BACKUP_BYTES,
  MAX_ITEM_LENGTH,
  MAX_TEXT_LENGTH,
} from './format';
import { createJsonSplitter } from './jsonSplitter';
import { createRecordError, normalizeTimestamp, parseRecord } from './parseRecord';

/** Takes embedded images out of items, so that only one image is in memory at a time. */
function createImageExtractor(saveImage) {
  const extractor = { damagedItems: new Set(), referenceItems: new Set(), extractedLength: 0 };
  extractor.extractImage = async (item, field) => {
    const value = item?.[field];
    if (typeof value !== 'string' || value === '') return;
    extractor.extractedLength += value.length;
    item[field] = null;
    if (isImageReference(value)) {
      extractor.referenceItems.add(item);
      return;
    }
    const base64 = extractJpegBase64(value);
    if (base64 === null) extractor.damagedItems.add(item);
    else item[field] = await saveImage(base64);
  };
  return extractor;
}

function decodeChunk(decoder, bytes) {
  try {
    return decoder.decode(bytes, { stream: bytes !== undefined });
  } catch (error) {
    throw createNotBackupError('It isn’t UTF-8 text.', error);
  }
}

async function readRootObject({ files, uri, extractor, checkpoint }) {
  const byteCount = await files.getSize(uri);
  if (byteCount === null) throw createNotBackupError('The file no longer exists.');
  if (byteCount > MAX_BACKUP_BYTES) throw createTooLargeError('A backup can be up to 4 GB.');

  const decoder = new TextDecoder('utf-8', { fatal: true });
  const splitter = createJsonSplitter();
  let readByteCount = 0;
  let readLength = 0;
  for await (const bytes of files.readChunks(uri)) {
    const text = decodeChunk(decoder, bytes);
    for (const item of splitter.push(text)) await extractor.extractImage(item, 'cardImageUri');
    readByteCount += bytes.length;
    readLength += text.length;
    // The item that is still open may be an image.
    if (readLength - extractor.extractedLength > MAX_TEXT_LENGTH + MAX_ITEM_LENGTH) {
      throw createTooLargeError('A backup can hold up to 100 MB of text, apart from its images.');
    }
    await checkpoint(readByteCount / byteCount);
  }
  const root = splitter.finish();
  // Throws if the file ends inside a character.
  decodeChunk(decoder);
  return root;
}

function assertSupportedFormat(root) {
  if (root.format !== BACKUP_FORMAT) throw createNotBackupError('It holds another kind of data.');
  if (root.version > BACKUP_VERSION) {
    throw createNotBackupError(
      'It was made by a newer version of Deckle. Update the app to open it.',
    );
  }
  if (root.version !== BACKUP_VERSION) {
    throw createNotBackupError(`Its version isn’t the number ${BACKUP_VERSION}.`);
  }
  if (!BACKUP_COLLECTION_NAMES.some((name) => name in root)) {
    throw createDamagedError('It has no contacts, tags, resumes or card.');
  }
}

async function parseRecords(root, { damagedItems, referenceItems }, checkpoint) {
  const recordsMissingImage = new Set();
  const parseItem = (source) => {
    if (damagedItems.has(source.item)) {
      throw createRecordError(source, 'has an image that is damaged or isn’t a JPEG');
    }
    const record = parseRecord(source);
    if (referenceItems.has(source.item)) recordsMissingImage.add(record);
    return record;
  };
  const profileItem = root.profile ?? null;
  const records = {
    profile: profileItem === null ? null : parseItem({ collection: 'profile', item: profileItem }),
  };
  const idSets = {};
  for (const collection of BACKUP_LIST_NAMES) {
    const items = root[collection] ?? [];
    if (!Array.isArray(items)) throw createDamagedError(`Its ${collection} aren’t a list.`);
    records[collection] = [];
    idSets[collection] = new Set();
    for (const [index, item] of items.entries()) {
      const source = { collection, index, item };
      const record = parseItem(source);
      if (idSets[collection].has(record.id)) {
        throw createRecordError(source, 'has the same id as an earlier one');
      }
      if (collection === 'resumeEntries' && !idSets.resumes.has(record.resumeId)) {
        throw createRecordError(source, 'belongs to a resume that isn’t in the file');
      }
      idSets[collection].add(record.id);
      records[collection].push(record);
      await checkpoint();
    }
  }
  return { records, recordsMissingImage };
}

/**
 * Streams and validates the whole backup file at `uri`. Each image goes to `saveImage(base64)`,
 * whose result becomes the record's image field; no value from the file is used as a path.
 * Returns {exportedAt, records, recordsMissingImage}, the last being the set of records whose
 * image the file names but does not embed. Throws a DataError that names the cause.
 */
export async function readBackup({ files, uri, saveImage, checkpoint }) {
  const extractor = createImageExtractor(saveImage);
  const root = await readRootObject({ files, uri, extractor, checkpoint });
  assertSupportedFormat(root);
  await extractor.extractImage(root.profile, 'photoUri');
  return {
    exportedAt: normalizeTimestamp(String(root.exportedAt)),
    ...(await parseRecords(root, extractor, checkpoint)),
  };
}
