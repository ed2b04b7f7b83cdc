import { splitPersonName } from './personName';
import { formatForDialler } from './phoneDialling';
import { splitPhoneField } from './phoneNumbers';
import { parseAddress } from './postalAddress';

// Forms and exporters read a contact, an own card or a scan's fields through this module.

/**
 * @typedef {object} LabelledPhone
 * @property {string} number
 * @property {'mobile' | 'work' | 'home' | 'fax' | ''} label Empty when unknown.
 */

export const PHONE_LABEL_TITLES = { mobile: 'Mobile', work: 'Work', home: 'Home', fax: 'Fax' };

/** A later release may store other labels, which are shown as unlabelled. */
export const isKnownPhoneLabel = (label) => Object.hasOwn(PHONE_LABEL_TITLES, label);

export const getPhoneLabelTitle = (label) =>
  isKnownPhoneLabel(label) ? PHONE_LABEL_TITLES[label] : 'Phone';

/** @returns {LabelledPhone[]} The stored phone fields of `person` in order, then its faxes. */
export function listPhoneFields({ phones = [], phoneLabels = {}, faxes = [] }) {
  const getLabel = (number) => (Object.hasOwn(phoneLabels, number) ? phoneLabels[number] : '');
  return [
    ...phones.map((number) => ({ number, label: getLabel(number) })),
    ...faxes.map((number) => ({ number, label: 'fax' })),
  ];
}

/** @returns {LabelledPhone[]} One item per number, even where a stored field holds several. */
export function listPhones(person) {
  return listPhoneFields(person)
    .filter(({ number }) => number)
    .flatMap(({ number, label }) =>
      splitPhoneField(number).map((text) => ({ number: text, label })),
    );
}

/** Returns { number, label, text } for an address book. `text` is the number as written. */
export function listExportedPhones(person) {
  return listPhones(person).map(({ number, label }) => ({
    number: formatForDialler(number),
    text: number,
    label: isKnownPhoneLabel(label) ? label : 'work',
  }));
}

/** Returns { phones, phoneLabels, faxes } for `labelledPhones`, without empty or repeated ones. */
export function toPhoneFields(labelledPhones) {
  const listNumbers = (items) => [...new Set(items.map(({ number }) => number).filter(Boolean))];
  const voicePhones = labelledPhones.filter(({ label }) => label !== 'fax');
  const labelEntries = voicePhones
    .filter(({ number, label }) => number && label)
    .map(({ number, label }) => [number, label]);
  return {
    phones: listNumbers(voicePhones),
    phoneLabels: Object.fromEntries(labelEntries),
    faxes: listNumbers(labelledPhones.filter(({ label }) => label === 'fax')),
  };
}

/** @returns {import('./personName').NameParts} The supplied parts, or else the inferred ones. */
export function getNameParts({ nameParts, fullName }) {
  return nameParts ?? splitPersonName(fullName);
}

/** @returns {import('./postalAddress').AddressParts} The supplied parts, or else the inferred ones. */
export function getAddressParts({ addressParts, address }) {
  return addressParts ?? parseAddress(address);
}
