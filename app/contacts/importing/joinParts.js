import { joinLines, joinNonEmpty } from '../../utils/text';
import { EMPTY_NAME_PARTS, isCredential } from '../personName';
import { EMPTY_ADDRESS_PARTS } from '../postalAddress';

// Builds the full name and the address text from the parts that a file supplied.

const UNSPACED_NAME_PATTERN = /^[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]+$/;
const CODE_AFTER_CITY_PATTERN =
  /^(?:u\.?[sk]|gb|united [sk]|england|scotland|wales|canada|australia|india|ireland|new z|singapore)/i;

function joinNameParts({ prefix, givenName, middleName, familyName, suffix }) {
  const isUnspaced = UNSPACED_NAME_PATTERN.test(familyName + givenName);
  const names = isUnspaced
    ? [familyName + givenName, middleName]
    : [givenName, middleName, familyName];
  return joinNonEmpty([prefix, ...names, suffix], ' ');
}

/** LinkedIn has no field for credentials, so its members write "Moss, MBA" as their last name. */
function separateCredentials(nameParts) {
  if (!nameParts.familyName.includes(',')) return nameParts;
  const [familyName, ...credentials] = nameParts.familyName.split(',').map((text) => text.trim());
  if (!familyName || !isCredential(credentials[0])) return nameParts;
  return {
    ...nameParts,
    familyName,
    suffix: joinNonEmpty([...credentials, nameParts.suffix], ', '),
  };
}

export function buildName({ fields, nameParts: suppliedParts, emails, phones }) {
  const nameParts = { ...EMPTY_NAME_PARTS, ...suppliedParts };
  const { fullName = '', company } = fields;
  if (nameParts.givenName || nameParts.familyName) {
    return {
      fullName: fullName || joinNameParts(nameParts),
      nameParts: separateCredentials(nameParts),
    };
  }
  // A vCard must have FN, so one without a person repeats its company, email or phone.
  const otherValues = [company, ...emails, ...phones.map(({ number }) => number)];
  const name = otherValues.includes(fullName) ? '' : fullName;
  const missingParts = Object.entries(suppliedParts).filter(([, part]) => !name.includes(part));
  const parts = { ...EMPTY_NAME_PARTS, ...Object.fromEntries(missingParts), givenName: name };
  return { fullName: joinNameParts(parts), nameParts: null };
}

function joinAddressParts({ street, city, region, postalCode, country }) {
  const isCodeLast =
    region || /^[A-Z]{1,2}\d/.test(postalCode) || CODE_AFTER_CITY_PATTERN.test(country);
  const locality = isCodeLast
    ? joinNonEmpty([joinNonEmpty([city, region], ', '), postalCode], ' ')
    : joinNonEmpty([postalCode, city], ' ');
  return joinNonEmpty([street.replace(/,$/, ''), locality, country], ', ');
}

function buildAddress({ parts: { address, ...suppliedParts } }) {
  if (Object.keys(suppliedParts).length === 0) return { address, addressParts: null };
  const addressParts = { ...EMPTY_ADDRESS_PARTS, ...suppliedParts };
  // Beside a City column, a column named Address often holds only the street.
  const isWholeAddress =
    address &&
    (addressParts.street || Object.values(suppliedParts).every((part) => address.includes(part)));
  if (address && !isWholeAddress) addressParts.street = address;
  return { address: isWholeAddress ? address : joinAddressParts(addressParts), addressParts };
}

/** A contact has one address: the one at work, or else the first. The others become remarks. */
export function buildAddresses(addresses) {
  const mainAddress = addresses.find(({ label }) => /work|business/i.test(label)) ?? addresses[0];
  const formatRemark = (other) =>
    `${/home/i.test(other.label) ? 'Home' : 'Other'} address: ${joinLines(buildAddress(other).address)}`;
  return {
    addressFields: mainAddress ? buildAddress(mainAddress) : { address: '', addressParts: null },
    addressRemarks: addresses.filter((other) => other !== mainAddress).map(formatRemark),
  };
}
