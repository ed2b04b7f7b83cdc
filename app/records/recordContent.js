import isEqual from 'fast-deep-equal';

import { PERSON_FIELD_NAMES } from './schemas';

// Versions, and facts about this phone.
const NON_CONTENT_FIELDS = new Set([
  'updatedAt',
  'supersededUpdatedAt',
  'baseUpdatedAt',
  'exportedToDevice',
]);

const hasEqualFields = (record, other, fieldNames) =>
  fieldNames.every((name) => record[name] === other[name] || isEqual(record[name], other[name]));

/** True if two versions of a record differ in nothing but NON_CONTENT_FIELDS. */
export function hasSameContent(record, other) {
  const fieldNames = Object.keys({ ...record, ...other });
  return hasEqualFields(
    record,
    other,
    fieldNames.filter((name) => !NON_CONTENT_FIELDS.has(name)),
  );
}

/** True if two versions of a contact give the same entry in the phone's address book. */
export const hasSameAddressBookDetails = (contact, other) =>
  hasEqualFields(contact, other, PERSON_FIELD_NAMES);
