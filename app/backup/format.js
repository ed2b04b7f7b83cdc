export const BACKUP_FORMAT = 'app-backup';
export const BACKUP_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/json';
export const BACKUP_LIST_NAMES = ['tags', 'contacts', 'resumes', 'resumeEntries'];

/** About 27,000 contacts with card images. */
export const MAX_BACKUP_BYTES = 4_000_000_000;
/** One record with its embedded image, which is held in memory as one string. */
export const MAX_ITEM_LENGTH = 32_000_000;
/** All records without their images, which are held in memory together. */
export const MAX_TEXT_LENGTH = 100_000_000;
