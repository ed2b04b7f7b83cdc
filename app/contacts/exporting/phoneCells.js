import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { sum } from '../../utils/numbers';
import { extractDigits, joinNonEmpty } from '../../utils/text';
import { getPhoneLabelTitle, isKnownPhoneLabel, listPhones } from '../person';
import { formatForDialler } from '../phoneDialling';
import { EXTENSION_LABEL_SOURCE, parsePhones } from '../phoneNumbers';
import { findCountryCode } from '../postalAddress';

// The calling code, and any trunk prefix after it, are within these first digits.
const PREFIX_LENGTH = 5;
// The first digits, with the calling code, that decide the type of a number.
const RANGE_LENGTH = 7;
const EXTENSION_SEPARATOR = ' ext. ';
const SPACED_NUMBER_PATTERN = /^\+\d[\d ]{5,20}\d$/;
const PLAIN_NUMBER_PATTERN = /^\+?[\d ().-]+$/;
const EXTENSION_PATTERN = new RegExp(String.raw`(?:${EXTENSION_LABEL_SOURCE})[ .:=#-]*\d+$`, 'i');

/**
 * Returns `formatInternational(number)`, which gives null for a number that cannot exist. It keeps
 * the digit groups of the card. Numbers of one prefix and length share one call of libphonenumber.
 */
function createInternationalFormatter() {
  const callingCodes = new Map();
  return function formatInternational(number) {
    const groups = number.replace(/(\d ?)\(0\)/, '$1 ').match(/\d+/g);
    const digits = groups.join('');
    const key = `${digits.slice(0, PREFIX_LENGTH)} ${digits.length}`;
    const isGrouped = groups.length > 1 && callingCodes.get(key) === groups[0];
    if (isGrouped) return `+${groups.join(' ')}`;
    const parsedNumber = parsePhoneNumberFromString(`+${digits}`);
    if (!parsedNumber?.isPossible()) return null;
    const { countryCallingCode } = parsedNumber;
    if (parsedNumber.number !== `+${digits}` || groups[0] !== countryCallingCode) {
      return parsedNumber.formatInternational();
    }
    callingCodes.set(key, countryCallingCode);
    return `+${groups.join(' ')}`;
  };
}

// The full numbering plans load on first use.
const parseWithFullPlans = (...parameters) =>
  require('libphonenumber-js/max').parsePhoneNumberFromString(...parameters);

/**
 * Returns `addCallingCode(cell, countryCode)`, which gives the international form of a national
 * `cell`. The contact may have a number of another country, so the cell stays unless it is valid in
 * `countryCode` and has that country's trunk prefix. Numbers of one range share one validation.
 */
function createCallingCodeAdder() {
  const rulesByRange = new Map();

  function findRule(digits, countryCode) {
    const parsedNumber = parseWithFullPlans(digits, countryCode);
    if (!parsedNumber?.isValid()) return null;
    const { countryCallingCode, nationalNumber } = parsedNumber;
    const nationalDigits = extractDigits(parsedNumber.formatNational());
    const isNational = [nationalDigits, countryCallingCode + nationalNumber].includes(digits);
    if (!isNational || !digits.endsWith(nationalNumber)) return null;
    const groups = parsedNumber.formatInternational().match(/\d+/g).slice(1);
    return { countryCallingCode, groupLengths: groups.map(({ length }) => length) };
  }

  return function addCallingCode(cell, countryCode) {
    const [number, extension] = cell.split(EXTENSION_SEPARATOR);
    const digits = extractDigits(number);
    const range = `${countryCode} ${digits.slice(0, RANGE_LENGTH)} ${digits.length}`;
    if (!rulesByRange.has(range)) rulesByRange.set(range, findRule(digits, countryCode));
    const rule = rulesByRange.get(range);
    if (!rule) return cell;
    let end = digits.length - sum(rule.groupLengths);
    const groups = rule.groupLengths.map((length) => digits.slice(end, (end += length)));
    const international = `+${rule.countryCallingCode} ${groups.join(' ')}`;
    return joinNonEmpty([international, extension], EXTENSION_SEPARATOR);
  };
}

/** True if `text` has words or digits, such as opening hours, that its cell lacks. */
function hasRemark(text, cell) {
  if (text === cell) return false;
  const hasWords =
    !PLAIN_NUMBER_PATTERN.test(text) && /\p{L}/u.test(text.replace(EXTENSION_PATTERN, ''));
  return (
    hasWords ||
    extractDigits(text.replace(/^00|\(0\)/g, '')) !== extractDigits(cell.replace(/^00|\(0\)/g, ''))
  );
}

/**
 * Returns `listPhoneCells(person, addressParts)`, which gives { phones, remarks }. Each of `phones` is
 * { cell, label } for a validated number. A spreadsheet cannot calculate such a cell, because an
 * international number has spaces between its digits. All other phone text is in `remarks`.
 */
export function createPhoneCellLister() {
  const formatInternational = createInternationalFormatter();
  const addCallingCode = createCallingCodeAdder();

  function formatCell(text) {
    const spacedCell = SPACED_NUMBER_PATTERN.test(text) && formatInternational(text);
    if (spacedCell) return spacedCell;
    const [phone] = parsePhones(formatForDialler(text));
    if (!phone) return null;
    const { number, extension } = phone;
    const hasExitCode = /^00 ?[1-9]/.test(number);
    const cell = number.includes('+')
      ? formatInternational(number)
      : (hasExitCode && formatInternational(number.slice(2))) || number;
    return cell && extension ? cell + EXTENSION_SEPARATOR + extension : cell;
  }

  return function listPhoneCells(person, addressParts) {
    const phones = [];
    const remarks = [];
    for (const { number: text, label } of listPhones(person)) {
      const cell = formatCell(text);
      const isNational = cell && cell[0] !== '+';
      const countryCode = isNational && findCountryCode(person.address, addressParts);
      if (cell) {
        phones.push({
          cell: countryCode ? addCallingCode(cell, countryCode) : cell,
          label: isKnownPhoneLabel(label) ? label : '',
        });
      }
      if (!cell || hasRemark(text, cell)) remarks.push(`${getPhoneLabelTitle(label)}: ${text}`);
    }
    return { phones, remarks };
  };
}

/**
 * Returns `labelMobile(phone)`, which labels an unlabelled item of `listPhoneCells` if its country
 * reserves that range for mobile phones.
 */
export function createMobileLabeller() {
  const typesByRange = new Map();
  return function labelMobile(phone) {
    if (phone.label || phone.cell[0] !== '+') return phone;
    const digits = extractDigits(phone.cell);
    const range = `${digits.slice(0, RANGE_LENGTH)} ${digits.length}`;
    if (!typesByRange.has(range))
      typesByRange.set(range, parseWithFullPlans(phone.cell)?.getType());
    return typesByRange.get(range) === 'MOBILE' ? { ...phone, label: 'mobile' } : phone;
  };
}
