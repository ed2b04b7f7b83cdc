import isEqual from 'fast-deep-equal';

import { PERSON_FIELD_NAMES } from './schemas';

// Versions, and facts about this phone.
const NON_CONTENT_FIELDS = new Set([
  'updatedAt',
  'supersededUpdatedAt',
  'baseUpdatedAt',
  'exportedToDevice',
]);

const hasEqualField = (record, other, name) =>
  record[name] === other[name] || isEqual(record[name], other[name]);

/** True if two versions of a record differ in nothing but NON_CONTENT_FIELDS. */
export function hasSameContent(record, other) {
  const isUnchanged = (name) => NON_CONTENT_FIELDS.has(name) || hasEqualField(record, other, name);
  return Object.keys(record).every(isUnchanged) && Object.keys(other).every(isUnchanged);
}

/** True if two versions of a contact give the same entry in the phone's address book. */
export const hasSameAddressBookDetails = (contact, other) =>
  PERSON_FIELD_NAMES.every((name) => hasEqualField(contact, other, name));
