import { createPrintedText } from '../contacts/printedText';
import { compareValues } from './compareValues';
import { STANDARD_CARD_SIZE } from './geometry';
import { CARD_REASONS, mergeFields, offerAlternative } from './mergeReadings';
import { applyQrContent, isSamePerson } from './qr/applyQrContent';
import { parseQrText } from './qr/parseQrText';
import { listFlaggedPaths, listItems, TEXT_FIELD_NAMES } from './readingItems';

/**
 * @typedef {import('./readCard').CardReading} Side The front or back of a card. A card is a list
 *   of one or two sides, the front first.
 */

/**
 * @typedef {import('./fields/shapes').FieldEvidence} SideValue A value that a side gave a field.
 * @property {number} sideIndex
 * @property {string} fieldName As in the form, where faxes are `phones`.
 * @property {string} value Empty for a value that is missing.
 * @property {boolean} isFlagged
 */

const LIST_NAMES = ['phones', 'faxes', 'emails', 'socials'];
// The reasons for a flag that a sure reading of the other side can settle.
const SETTLED_REASONS = ['misread', 'ambiguous', 'cutOff'];
// These need review even if the merged card does not use the value that they flag.
const LASTING_REASONS = ['unreadableScript', ...CARD_REASONS];

export const getFieldName = (path) => path.split('.')[0].replace('faxes', 'phones');

/** Returns the front of a saved `contact`, whose image is at `uri`. Its lines were not stored. */
export const createSavedSide = (contact, uri) => ({
  cardImage: { uri, ...STANDARD_CARD_SIZE },
  lines: [],
  lineValues: [],
  fields: contact,
  flaggedFields: [],
  fieldEvidence: {},
  isSaved: true,
});

/** Returns the Reading of `main` after the contact codes of `other` have settled its print. */
function applyOtherCodes(main, { qrCodes = [], hasGuessedCharset }) {
  const contents = qrCodes.map(parseQrText).filter((content) => content?.fields);
  const applyContent = (reading, content) => applyQrContent(reading, content, hasGuessedCharset);
  return main.isSaved ? main : contents.reduce(applyContent, main);
}

/** Flags the name of `reading` if `other` surely has another one: it is then another card. */
function flagOtherPerson(reading, other) {
  if (other.flaggedFields.includes('fullName') || isSamePerson(reading, other.fields))
    return reading;
  const { evidence } = offerAlternative(listItems(reading).fullName, other.fields.fullName);
  const fullName = { ...evidence, reason: 'otherPerson' };
  return { ...reading, fieldEvidence: { ...reading.fieldEvidence, fullName } };
}

/**
 * Returns `sides`, each with its `sideIndex`, and the main one first, checked against the other.
 * The main one names the person, since the other is often a logo.
 */
function reconcileSides(sides) {
  const [front, back] = sides.map((side, sideIndex) => ({ ...side, sideIndex }));
  if (!back) return [front];
  const isBackMain =
    !front.isSaved && !front.fields.fullName && back.lines.length > front.lines.length;
  const [main, other] = isBackMain ? [back, front] : [front, back];
  const { fields, fieldEvidence } = flagOtherPerson(applyOtherCodes(main, other), other);
  return [
    { ...main, fields, fieldEvidence, flaggedFields: listFlaggedPaths(fieldEvidence) },
    other,
  ];
}

/** True if `other` surely read the text field `name`, which `main` misread or read in part. */
function isSettledBy(main, other, name) {
  return (
    SETTLED_REASONS.includes(main.fieldEvidence[name]?.reason) &&
    !other.flaggedFields.includes(name) &&
    Boolean(main.fields[name] && other.fields[name]) &&
    ['misread', 'longer'].includes(compareValues(name, main.fields[name], other.fields[name]))
  );
}

export function mergeSideFields(sides) {
  const [main, other] = reconcileSides(sides);
  if (!other) return main.fields;
  const settledNames = TEXT_FIELD_NAMES.filter((name) => isSettledBy(main, other, name));
  const settledFields = Object.fromEntries(settledNames.map((name) => [name, other.fields[name]]));
  return mergeFields({ ...main.fields, ...settledFields }, other.fields);
}

/** Returns [path, value] for each value of `fields`. The path of a whole list has no value. */
const listPathValues = (fields) => [
  ...TEXT_FIELD_NAMES.map((name) => [name, fields[name] ?? '']),
  ...LIST_NAMES.flatMap((name) => [
    ...(fields[name] ?? []).map((item, index) => [`${name}.${index}`, item.handle ?? item]),
    [name, ''],
  ]),
];

/** @returns {SideValue[]} Those of the main side first. */
export function listSideValues(sides) {
  const [main, other] = reconcileSides(sides);
  const listValues = (side) =>
    listPathValues(side.fields).map(([path, value]) => ({
      lineIndexes: [],
      alternatives: [],
      ...side.fieldEvidence[path],
      sideIndex: side.sideIndex,
      fieldName: getFieldName(path),
      value,
      isFlagged: side.flaggedFields.includes(path),
    }));
  const mainValues = listValues(main).filter(({ value, isFlagged }) => value || isFlagged);
  if (!other) return mainValues;

  // What the other side lacks is no reason to check, but what it prints unreadably is.
  const otherValues = listValues(other)
    .filter(({ value, reason }) => value || LASTING_REASONS.includes(reason))
    .map((item) =>
      item.fieldName === 'fullName' &&
      !item.value &&
      item.reason === 'unreadableScript' &&
      main.fields.fullName
        ? { ...item, fieldName: 'alternateName' }
        : item,
    );
  const isSupplied = ({ fieldName, value, reason }) =>
    !value &&
    !LASTING_REASONS.includes(reason) &&
    otherValues.some((item) => item.fieldName === fieldName && item.value);
  return [...mainValues.filter((item) => !isSupplied(item)), ...otherValues];
}

/** Returns the one of `sideValues` that explains why the field `fieldName` holds `value`. */
export function findSideValue(sideValues, fieldName, value) {
  // The name on a second side may have become the alternate name.
  const fieldNames = fieldName === 'alternateName' && value ? [fieldName, 'fullName'] : [fieldName];
  return sideValues.find((item) => fieldNames.includes(item.fieldName) && item.value === value);
}

/** @returns {SideValue[]} The flagged values of the merged `sides`, and those with a lasting reason. */
export function listFlaggedValues(sides) {
  const sideValues = listSideValues(sides);
  const usedValues = listPathValues(mergeSideFields(sides)).map(([path, value]) =>
    findSideValue(sideValues, getFieldName(path), value),
  );
  return sideValues.filter(
    (item) =>
      item.isFlagged && (usedValues.includes(item) || LASTING_REASONS.includes(item.reason)),
  );
}

/**
 * Returns `fields` without the values that `rawText` holds too. The user has seen those, so any
 * that a contact lacks was corrected or removed.
 */
export function omitPrintedValues(fields, rawText) {
  const { hasSimilarText, hasNumber } = createPrintedText(rawText);
  const isNewText = (text) => !hasSimilarText(text);
  const isNewNumber = (number) => !hasNumber(number);
  return {
    ...fields,
    ...Object.fromEntries(
      TEXT_FIELD_NAMES.filter((name) => hasSimilarText(fields[name] ?? '')).map((name) => [
        name,
        '',
      ]),
    ),
    phones: fields.phones.filter(isNewNumber),
    faxes: fields.faxes?.filter(isNewNumber),
    emails: fields.emails.filter(isNewText),
    socials: fields.socials.filter(({ handle }) => isNewText(handle)),
    notes: fields.notes.split('\n').filter(isNewText).join('\n'),
  };
}
