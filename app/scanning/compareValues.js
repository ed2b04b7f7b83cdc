import { distance } from 'fastest-levenshtein';
import { shortenWebsite } from '../contacts/links';
import { getCompanyKey } from '../contacts/organizations';
import { removeNameAffixes } from '../contacts/personName';
import { containsPhone } from '../contacts/phoneComparison';
import { getTextKey, isMisreading, normalizeHomoglyphs } from '../contacts/printedText';
import { extractDigits, splitFoldedWords } from '../utils/text';

/**
 * How a second value relates to a first one.
 * @typedef {'same' | 'misread' | 'similar' | 'shorter' | 'longer' | 'different'} Relation
 *   'same' ignores case, accents and punctuation. 'misread' adds what recognition often confuses.
 *   'similar' can be a worse misreading or another value. A 'shorter' value is part of the first,
 *   and a 'longer' one contains it.
 */

/** Edits per character. */
const MAX_SIMILAR_DISTANCE = 0.25;
const MAX_SIMILAR_DIGIT_DISTANCE = 2;
const MAX_COMPARED_LENGTH = 400;

function isSimilar(key, otherKey) {
  const length = Math.max(key.length, otherKey.length);
  return length <= MAX_COMPARED_LENGTH && distance(key, otherKey) <= MAX_SIMILAR_DISTANCE * length;
}

/** Another digit is another house number or mailbox, unless it looks like a letter. */
function isLetterMisreading(key, otherKey) {
  const [first, second] = [key, otherKey].map(normalizeHomoglyphs);
  const hasSameDigits = extractDigits(key) === extractDigits(otherKey);
  return first === second || (hasSameDigits && isMisreading(key, otherKey));
}

function compareKeys(key, otherKey) {
  if (key === otherKey) return 'same';
  if (isLetterMisreading(key, otherKey)) return 'misread';
  return isSimilar(key, otherKey) ? 'similar' : 'different';
}

function compareTexts(text, otherText) {
  const relation = compareKeys(getTextKey(text), getTextKey(otherText));
  if (relation === 'same' || relation === 'misread') return relation;
  const [words, otherWords] = [text, otherText].map(splitFoldedWords);
  const hasAllWords = (list, part) =>
    part.every((word) => list.some((other) => isLetterMisreading(word, other)));
  if (hasAllWords(otherWords, words)) return 'longer';
  return hasAllWords(words, otherWords) ? 'shorter' : relation;
}

function compareNames(name, otherName) {
  const relation = compareTexts(name, otherName);
  const [givenName, otherGivenName] = [name, otherName].map((text) =>
    normalizeHomoglyphs(splitFoldedWords(removeNameAffixes(text))[0] ?? ''),
  );
  // A different last letter makes another name, such as Mario and Maria.
  return relation === 'misread' && givenName.at(-1) !== otherGivenName.at(-1)
    ? 'similar'
    : relation;
}

function compareCompanies(company, otherCompany) {
  const relation = compareTexts(company, otherCompany);
  if (relation !== 'different' && relation !== 'similar') return relation;
  const hasSameKey = getCompanyKey(company) === getCompanyKey(otherCompany);
  return hasSameKey ? 'shorter' : relation;
}

function compareWebsites(website, otherWebsite) {
  const [text, otherText] = [website, otherWebsite].map((url) => shortenWebsite(url).toLowerCase());
  // A page or a tracking parameter adds nothing to the printed site.
  if (otherText.startsWith(text) && /^[/?#]/.test(otherText.slice(text.length))) return 'shorter';
  return text.startsWith(`${otherText}/`) ? 'shorter' : compareKeys(text, otherText);
}

function comparePhones(phone, otherPhone) {
  if (containsPhone(otherPhone, phone)) return containsPhone(phone, otherPhone) ? 'same' : 'longer';
  if (containsPhone(phone, otherPhone)) return 'shorter';
  const [digits, otherDigits] = [phone, otherPhone].map((text) =>
    extractDigits(text.replace('(0)', '')).replace(/^0+/, ''),
  );
  // Either number can lack its country code.
  const length = Math.min(digits.length, otherDigits.length);
  const editCount = Math.min(
    distance(digits, otherDigits),
    distance(digits.slice(-length), otherDigits.slice(-length)),
  );
  return editCount <= MAX_SIMILAR_DIGIT_DISTANCE ? 'similar' : 'different';
}

const compareAddresses = (address, otherAddress) =>
  compareKeys(address.toLowerCase(), otherAddress.toLowerCase());

function compareSocials(social, otherSocial) {
  const isSameNetwork = social.network === otherSocial.network || social.network === 'other';
  const [handle, otherHandle] = [social, otherSocial].map((item) => item.handle.replace(/^@/, ''));
  return isSameNetwork ? compareAddresses(handle, otherHandle) : 'different';
}

const COMPARISONS = {
  fullName: compareNames,
  alternateName: compareNames,
  company: compareCompanies,
  website: compareWebsites,
  phones: comparePhones,
  emails: compareAddresses,
  socials: compareSocials,
};

/** @returns {Relation} Of `otherValue` to `value`, which are values or list items of `fieldName`. */
export const compareValues = (fieldName, value, otherValue) =>
  (COMPARISONS[fieldName] ?? compareTexts)(value, otherValue);
