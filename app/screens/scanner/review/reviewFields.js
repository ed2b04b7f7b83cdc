import { EMPTY_PHONE_ROW } from '../../../contacts/formSchemas';
import { SOCIAL_NETWORKS } from '../../../contacts/socials';
import { findSideValue, listSideValues } from '../../../scanning/cardSides';

/**
 * The text fields of Review in their order. `noun` is the short name in captions. A list has an
 * `emptyRow`, whose `valueKey` holds the text. An `isOptional` field is hidden while it is empty.
 */
export const REVIEW_FIELDS = {
  fullName: { label: 'Full name', noun: 'name', kind: 'name' },
  alternateName: {
    label: 'Name in another script',
    noun: 'other name',
    kind: 'name',
    isOptional: true,
  },
  jobTitle: { label: 'Job title', noun: 'title', kind: 'name' },
  department: { label: 'Department', noun: 'department', kind: 'name', isOptional: true },
  company: { label: 'Company', noun: 'company', kind: 'name' },
  phones: {
    label: 'Phone',
    noun: 'phone',
    kind: 'phone',
    emptyRow: EMPTY_PHONE_ROW,
    valueKey: 'value',
  },
  emails: {
    label: 'Email',
    noun: 'email',
    kind: 'email',
    emptyRow: { value: '' },
    valueKey: 'value',
  },
  website: { label: 'Website', noun: 'website', kind: 'url' },
  socials: {
    label: 'Social link',
    noun: 'social link',
    kind: 'url',
    emptyRow: { network: SOCIAL_NETWORKS[0].id, handle: '' },
    valueKey: 'handle',
  },
  address: { label: 'Address', noun: 'address', kind: 'name', isMultiline: true },
  notes: { label: 'Notes', noun: 'notes', kind: 'text', isMultiline: true },
};

export const REVIEW_FIELD_NAMES = Object.keys(REVIEW_FIELDS);

/**
 * @typedef {object} ReviewRow One text input of Review.
 * @property {string} name Its path in the form.
 * @property {string} fieldName A key of REVIEW_FIELDS.
 * @property {string} accessibleName
 * @property {string} value The text when the row was created.
 * @property {boolean} [isAdded] Whether the user added the row.
 * @property {import('../../../scanning/cardSides').SideValue} [sideValue] The origin of that text.
 */

/** @returns {ReviewRow} `index` is the position in a list. */
export function createRow(fieldName, value, index) {
  const { label, valueKey } = REVIEW_FIELDS[fieldName];
  return {
    name: valueKey ? `${fieldName}.${index}.${valueKey}` : fieldName,
    fieldName,
    accessibleName: index > 0 ? `${label} ${index + 1}` : label,
    value,
  };
}

/** @returns {ReviewRow[]} One for each text of the form `values`. */
export const listRows = (values) =>
  Object.entries(REVIEW_FIELDS).flatMap(([fieldName, { valueKey }]) =>
    valueKey
      ? values[fieldName].map((item, index) => createRow(fieldName, item[valueKey], index))
      : createRow(fieldName, values[fieldName]),
  );

/** Returns the rows to show for the form `values`, each with its origin on one of `sides`. */
export function listReviewRows(values, sides) {
  const sideValues = listSideValues(sides);
  const findOrigin = ({ fieldName, value }) => {
    const sideValue = findSideValue(sideValues, fieldName, value);
    if (sideValue || !value) return sideValue;
    // A text that was edited or merged still belongs to the lines of its field.
    const items = sideValues.filter((item) => item.fieldName === fieldName);
    const unreadableItem = items.find((item) => item.reason === 'unreadableScript' && !item.value);
    const item = unreadableItem ?? (items.length === 1 ? items[0] : undefined);
    return item && { ...item, isFlagged: false, source: undefined };
  };
  return listRows(values)
    .map((row) => ({ ...row, sideValue: findOrigin(row) }))
    .filter(
      (row) => row.value || row.sideValue?.isFlagged || !REVIEW_FIELDS[row.fieldName].isOptional,
    );
}
