import { listPhoneFields, toPhoneFields } from '../contacts/person';

/**
 * @typedef {Pick<import('./fields/shapes').Classification, 'fields' | 'fieldEvidence'>} Reading
 *
 * @typedef {object} Item A value of a field or of a list.
 * @property {*} value
 * @property {import('./fields/shapes').FieldEvidence} [evidence]
 * @property {string} [label] Of a phone number.
 * @property {object} [parts] Of a name or an address.
 */

export const TEXT_FIELD_NAMES = [
  'fullName',
  'alternateName',
  'jobTitle',
  'department',
  'company',
  'address',
  'website',
];
export const LIST_FIELD_NAMES = ['phones', 'emails', 'socials'];
const PARTS_FIELD_NAMES = { fullName: 'nameParts', address: 'addressParts' };

/** Returns the Item of each text field, and the Items of each list. Faxes are among the phones. */
export function listItems({ fields, fieldEvidence = {} }) {
  const { phones = [], emails = [], socials = [] } = fields;
  const toItems = (name, values) =>
    values.map((value, index) => ({ value, evidence: fieldEvidence[`${name}.${index}`] }));
  const getPhonePath = (index) =>
    index < phones.length ? `phones.${index}` : `faxes.${index - phones.length}`;
  return {
    ...Object.fromEntries(
      TEXT_FIELD_NAMES.map((name) => [
        name,
        {
          value: fields[name] ?? '',
          evidence: fieldEvidence[name],
          parts: fields[PARTS_FIELD_NAMES[name]],
        },
      ]),
    ),
    phones: listPhoneFields(fields).map(({ number, label }, index) => ({
      value: number,
      label,
      evidence: fieldEvidence[getPhonePath(index)],
    })),
    emails: toItems('emails', emails),
    socials: toItems('socials', socials),
  };
}

/** The inverse of `listItems`. */
export function toReading(items) {
  const getValues = (list) => list.map(({ value }) => value);
  const lists = {
    phones: items.phones.filter(({ label }) => label !== 'fax'),
    faxes: items.phones.filter(({ label }) => label === 'fax'),
    emails: items.emails,
    socials: items.socials,
  };
  const itemsByPath = [
    ...TEXT_FIELD_NAMES.map((name) => [name, items[name]]),
    ...Object.entries(lists).flatMap(([name, list]) =>
      list.map((item, index) => [`${name}.${index}`, item]),
    ),
  ];
  return {
    fields: {
      ...Object.fromEntries(TEXT_FIELD_NAMES.map((name) => [name, items[name].value])),
      nameParts: items.fullName.parts ?? null,
      addressParts: items.address.parts ?? null,
      ...toPhoneFields(items.phones.map(({ value, label }) => ({ number: value, label }))),
      emails: getValues(items.emails),
      socials: getValues(items.socials),
    },
    fieldEvidence: Object.fromEntries(
      itemsByPath
        .filter(([, { evidence }]) => evidence)
        .map(([path, { evidence }]) => [path, evidence]),
    ),
  };
}

/** Returns the form paths whose evidence has a reason. */
export const listFlaggedPaths = (fieldEvidence) =>
  Object.keys(fieldEvidence).filter((path) => fieldEvidence[path].reason);
