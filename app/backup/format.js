import { BACKUP_COLLECTION_NAMES } from '../records/collections';

export const BACKUP_FORMAT = 'app-backup';
export const BACKUP_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/json';
/** The collections that are keys of the file. `unknownKeyParts` holds all of its other keys. */
export const FILE_COLLECTION_NAMES = BACKUP_COLLECTION_NAMES.filter(
  (name) => name !== 'unknownKeyParts',
);
/** The collections whose records have `updatedAt`. A resume's entries follow their resume. */
export const DATED_COLLECTION_NAMES = FILE_COLLECTION_NAMES.filter(
  (name) => name !== 'resumeEntries',
);

/** About 27,000 contacts with card images. */
export const MAX_BACKUP_BYTES = 4_000_000_000;
/** One record with its embedded images, which is held in memory as one string. */
export const MAX_ITEM_LENGTH = 32_000_000;
/** All records without their images, which are held in memory together. */
export const MAX_TEXT_LENGTH = 100_000_000;
