import isEqual from 'fast-deep-equal';
import { toContactFormValues } from '../../../contacts/formSchemas';
import { toPhoneFields } from '../../../contacts/person';
import { listFlaggedValues, mergeSideFields, omitPrintedValues } from '../../../scanning/cardSides';
import { mergeFields } from '../../../scanning/mergeReadings';
import { REVIEW_FIELD_NAMES, REVIEW_FIELDS } from './reviewFields';

/** Returns the form `values` with the text fields that `getValue(fieldName)` gives. */
const mapFields = (values, getValue) => ({
  ...values,
  ...Object.fromEntries(REVIEW_FIELD_NAMES.map((name) => [name, getValue(name)])),
});

/** Returns the form values of `sides`, with an empty row in each list that probably lacks one. */
export function toSideFormValues(sides, event) {
  const values = toContactFormValues({ ...mergeSideFields(sides), ...event });
  const missingNames = listFlaggedValues(sides).flatMap((item) =>
    item.value ? [] : item.fieldName,
  );
  return mapFields(values, (name) => {
    const { emptyRow, valueKey } = REVIEW_FIELDS[name];
    const needsRow =
      emptyRow && missingNames.includes(name) && values[name].every((row) => row[valueKey]);
    return needsRow ? [...values[name], emptyRow] : values[name];
  });
}

/** Returns the form `values` with what `back` adds to them and to the front's `rawText`. */
function appendBackValues(values, rawText, back) {
  const fields = {
    ...values,
    ...toPhoneFields(values.phones.map(({ value, label }) => ({ number: value, label }))),
    emails: values.emails.map(({ value }) => value).filter(Boolean),
    rawText,
  };
  const merged = toContactFormValues(mergeFields(fields, omitPrintedValues(back.fields, rawText)));
  const restoreStoredValue = (row) =>
    values.phones.some(({ storedValue }) => storedValue === row.value)
      ? { ...row, storedValue: row.value }
      : row;
  return mapFields(values, (name) =>
    name === 'phones' ? merged.phones.map(restoreStoredValue) : merged[name],
  );
}

/** Returns the form `values` of `front` after adding `back`. A saved or edited field only grows. */
export function addBackValues(values, front, back) {
  const appendedValues = appendBackValues(values, front.fields.rawText, back);
  if (front.isSaved) return appendedValues;
  const frontValues = toSideFormValues([front]);
  const cardValues = toSideFormValues([front, back]);
  return mapFields(values, (name) =>
    isEqual(values[name], frontValues[name]) ? cardValues[name] : appendedValues[name],
  );
}

/** Undoes the change from `before` to `after` in each field that has not been edited since. */
export const removeBackValues = (values, { before, after }) =>
  mapFields(values, (name) => (isEqual(values[name], after[name]) ? before[name] : values[name]));
