import { DataError } from '../../records/DataError';
import { formatNumber } from '../../utils/text';

const MAX_MEGABYTE_COUNT = 50;
export const MAX_CONTACT_COUNT = 20_000;

/** `message` names the cause and the remedy in the user's words. */
export const createImportError = (message, cause) => new DataError('invalidImport', message, cause);

export function checkImportSize(byteCount) {
  if (byteCount <= MAX_MEGABYTE_COUNT * 1024 * 1024) return;
  throw createImportError(
    `The file is larger than ${MAX_MEGABYTE_COUNT} MB. Export your contacts in smaller groups, or without photos.`,
  );
}

export function checkContactCount(contactCount) {
  if (contactCount === 0) throw createImportError('The file holds no contacts.');
  if (contactCount <= MAX_CONTACT_COUNT) return;
  throw createImportError(
    `The file holds more than ${formatNumber(MAX_CONTACT_COUNT)} contacts. Export them in smaller groups.`,
  );
}
