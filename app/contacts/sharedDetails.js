import { distance } from 'fastest-levenshtein';

import { splitFoldedWords } from '../utils/text';
import { shortenWebsite } from './links';
import { getPhoneLabelTitle, listPhones, toPhoneFields } from './person';
import { isSamePhone } from './phoneComparison';
import { getSocialLabel, getSocialUrl } from './socials';

// An own card's `excludedValues` are the details that stay off its QR code, face, images and .vcf.

/**
 * @typedef {object} Detail
 * @property {keyof typeof VALUE_MATCHERS} kind
 * @property {string} title Names the detail for the user.
 * @property {string} value What `excludedValues` holds while the detail is excluded.
 * @property {string} [handle] The user name of a social link.
 */

const SINGLE_VALUE_TITLES = {
  alternateName: 'Name in another script',
  jobTitle: 'Job title',
  department: 'Department',
  company: 'Company',
  website: 'Website',
  address: 'Address',
};

// In letters and digits. It covers a typing error and an added country code.
const MAX_CORRECTION_DISTANCE = 4;

const getTextKey = (text) => splitFoldedWords(text).join(' ') || text;
const isSameText = ({ value }, other) => getTextKey(value) === getTextKey(other);
const isSameLink = ({ value }, other) =>
  shortenWebsite(value).toLowerCase() === shortenWebsite(other).toLowerCase();

// A detail stays excluded when it is typed again in another format.
const VALUE_MATCHERS = {
  alternateName: isSameText,
  jobTitle: isSameText,
  department: isSameText,
  company: isSameText,
  phone: ({ value }, other) => isSamePhone(value, other),
  email: ({ value }, other) => value.trim().toLowerCase() === other.trim().toLowerCase(),
  website: isSameLink,
  social: (detail, other) => isSameLink(detail, other) || isSamePhone(detail.handle, other),
  address: isSameText,
};

const matchesValue = (detail, value) => VALUE_MATCHERS[detail.kind](detail, value);

const toSingleDetail = (card, kind) => ({
  kind,
  title: SINGLE_VALUE_TITLES[kind],
  value: card[kind],
});
const toPhoneDetail = ({ number, label }) => ({
  kind: 'phone',
  title: getPhoneLabelTitle(label),
  value: number,
});
const toEmailDetail = (value) => ({ kind: 'email', title: 'Email', value });
const toSocialDetail = (social) => ({
  kind: 'social',
  title: getSocialLabel(social.network),
  value: getSocialUrl(social) ?? social.handle,
  handle: social.handle,
});

/** @returns {Detail[]} Everything on `card` that can be excluded, which is all but the name. */
export function listDetails(card) {
  return [
    ...['alternateName', 'jobTitle', 'department', 'company'].map((kind) =>
      toSingleDetail(card, kind),
    ),
    ...listPhones(card).map(toPhoneDetail),
    ...card.emails.map(toEmailDetail),
    toSingleDetail(card, 'website'),
    ...card.socials.map(toSocialDetail),
    toSingleDetail(card, 'address'),
  ].filter(({ value }) => value);
}

export const isDetailExcluded = ({ excludedValues }, detail) =>
  excludedValues.some((value) => matchesValue(detail, value));

/** Returns the `excludedValues` of `card` with `detail` excluded if it was included, and vice versa. */
export function toggleDetail(card, detail) {
  return isDetailExcluded(card, detail)
    ? card.excludedValues.filter((value) => !matchesValue(detail, value))
    : [...card.excludedValues, detail.value];
}

const listMissingDetails = (details, otherDetails) =>
  details.filter(
    (detail) =>
      !otherDetails.some(({ kind, value }) => kind === detail.kind && matchesValue(detail, value)),
  );

/** In a list, only a similar value corrects the `removed` one. Any other is a new detail. */
const isCorrection = (added, removed) =>
  added.kind === removed.kind &&
  (added.kind in SINGLE_VALUE_TITLES ||
    distance(...[added, removed].map(({ value }) => splitFoldedWords(value).join(''))) <=
      MAX_CORRECTION_DISTANCE);

/**
 * Returns the `excludedValues` of `card` after `changes`. An excluded detail stays excluded when
 * its text is corrected. A removed value stays listed, in case it is typed again.
 */
export function updateExcludedValues(card, changes) {
  if (card.excludedValues.length === 0) return card.excludedValues;
  const [oldDetails, newDetails] = [card, { ...card, ...changes }].map(listDetails);
  const removedDetails = listMissingDetails(oldDetails, newDetails).filter((detail) =>
    isDetailExcluded(card, detail),
  );
  const correctedValues = listMissingDetails(newDetails, oldDetails)
    .filter((added) => removedDetails.some((removed) => isCorrection(added, removed)))
    .filter((added) => !isDetailExcluded(card, added))
    .map(({ value }) => value);
  return [...card.excludedValues, ...correctedValues];
}

/** Returns `card` as others may see it, without its excluded details. */
export function omitExcludedDetails(card) {
  if (card.excludedValues.length === 0) return card;
  const isIncluded = (detail) => !isDetailExcluded(card, detail);
  const emptiedEntries = Object.keys(SINGLE_VALUE_TITLES)
    .filter((kind) => !isIncluded(toSingleDetail(card, kind)))
    .map((kind) => [kind, '']);
  const emptiedFields = Object.fromEntries(emptiedEntries);
  return {
    ...card,
    ...emptiedFields,
    ...toPhoneFields(listPhones(card).filter((phone) => isIncluded(toPhoneDetail(phone)))),
    emails: card.emails.filter((email) => isIncluded(toEmailDetail(email))),
    socials: card.socials.filter((social) => isIncluded(toSocialDetail(social))),
    addressParts: 'address' in emptiedFields ? null : card.addressParts,
  };
}
