import {
  getCountries,
  getCountryCallingCode,
  Metadata,
  parsePhoneNumberFromString,
  PhoneNumber,
} from 'libphonenumber-js/min';
import { sum } from '../utils/numbers';
import { extractDigits } from '../utils/text';

// Without a JIT, libphonenumber's parser is most of the time of an export, above all where it has
// to find the country among those of one calling code. These functions call it only where needed.

// The calling code, and any trunk prefix after it, are within these first digits.
const PREFIX_LENGTH = 5;
// The first digits, with the calling code, that decide the type of a number.
const RANGE_LENGTH = 7;
// All countries with the calling code 1 share this one format.
const NORTH_AMERICAN_PATTERN = /^1([2-9]\d\d)(\d{3})(\d{4})$/;

// The full numbering plans load on first use.
const parseWithFullPlans = (...parameters) =>
  require('libphonenumber-js/max').parsePhoneNumberFromString(...parameters);

const getRange = (digits) => `${digits.slice(0, RANGE_LENGTH)} ${digits.length}`;

/** Returns the PhoneNumber of the international `digits`, or null if it cannot exist. */
function parsePossibleNumber(digits) {
  const parsedNumber = parsePhoneNumberFromString(`+${digits}`);
  return parsedNumber?.isPossible() ? parsedNumber : null;
}

/**
 * Returns `formatInternational(number)`, which gives null for a number that cannot exist. It keeps
 * the digit groups of the card. Numbers of one prefix and length share one call of the parser.
 */
export function createInternationalFormatter() {
  // Holds only the prefixes and lengths of possible numbers without a trunk prefix.
  const callingCodes = new Map();
  return function formatInternational(number) {
    const groups = number.replace(/(\d ?)\(0\)/, '$1 ').match(/\d+/g);
    const digits = groups.join('');
    const key = `${digits.slice(0, PREFIX_LENGTH)} ${digits.length}`;
    const isNorthAmerican = NORTH_AMERICAN_PATTERN.test(digits);
    if (!isNorthAmerican && !callingCodes.has(key)) {
      const parsedNumber = parsePossibleNumber(digits);
      if (parsedNumber?.number !== `+${digits}`) return parsedNumber?.formatInternational() ?? null;
      callingCodes.set(key, parsedNumber.countryCallingCode);
    }
    if (groups[0] === (isNorthAmerican ? '1' : callingCodes.get(key)))
      return `+${groups.join(' ')}`;
    return isNorthAmerican
      ? digits.replace(NORTH_AMERICAN_PATTERN, '+1 $1 $2 $3')
      : new PhoneNumber(`+${digits}`).formatInternational();
  };
}

/**
 * Returns `addCallingCode(number, countryCode)`, which gives the international form of a national
 * `number`. The contact may have a number of another country, so the result is null unless it is
 * valid in `countryCode` and has that country's trunk prefix. Numbers of one range share one
 * validation.
 */
export function createCallingCodeAdder() {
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

  return function addCallingCode(number, countryCode) {
    const digits = extractDigits(number);
    const range = `${countryCode} ${getRange(digits)}`;
    if (!rulesByRange.has(range)) rulesByRange.set(range, findRule(digits, countryCode));
    const rule = rulesByRange.get(range);
    if (!rule) return null;
    let end = digits.length - sum(rule.groupLengths);
    const groups = rule.groupLengths.map((length) => digits.slice(end, (end += length)));
    return `+${rule.countryCallingCode} ${groups.join(' ')}`;
  };
}

/** Returns a pattern for the calling code 1 outside the USA and Canada, which have no mobile ranges. */
function createIslandPattern() {
  const metadata = new Metadata();
  const areaCodes = getCountries()
    .filter((country) => getCountryCallingCode(country) === '1')
    .map((country) => {
      metadata.selectNumberingPlan(country);
      return metadata.numberingPlan.leadingDigits();
    });
  return new RegExp(`^1(?:${areaCodes.filter(Boolean).join('|')})`);
}

/** Returns `isMobileNumber(number)`, true if the country reserves that range for mobile phones. */
export function createMobileDetector() {
  const islandPattern = createIslandPattern();
  const typesByRange = new Map();
  return function isMobileNumber(number) {
    const digits = extractDigits(number);
    if (NORTH_AMERICAN_PATTERN.test(digits) && !islandPattern.test(digits)) return false;
    const range = getRange(digits);
    if (!typesByRange.has(range)) typesByRange.set(range, parseWithFullPlans(number)?.getType());
    return typesByRange.get(range) === 'MOBILE';
  };
}
