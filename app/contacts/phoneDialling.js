import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { countDigits, extractDigits, joinNonEmpty } from '../utils/text';
import { isInternational, parsePhones, removeTrunkZero } from './phoneNumbers';

const MAX_RANGE_SPAN = 9;
const NATIONAL_RANGE_PATTERN = /^([^+]*\d) ?[‐-―-] ?(\d{1,4})$/;
// Under these calling codes, a direct-dial extension lengthens a number.
const DIRECT_DIAL_CODES = '39|43|49|352|358';
const FIXED_LENGTH_CODE_PATTERN = new RegExp(String.raw`^\+(?!${DIRECT_DIAL_CODES})\d{1,3}[ .-]`);
// A number without "+" that may be from such a country keeps its ending: "040 12345678-79".
const DIRECT_DIAL_PATTERNS = [
  new RegExp(String.raw`^\(?00 ?(?:${DIRECT_DIAL_CODES})`),
  /^\(?0\)? ?(?:1|2|6|30|40|69|89)\b/, // Vienna, Milan, Rome and Germany's two-digit area codes
  /^\(?0\)? ?[2-9]\d\d/, // The longer area codes of Germany and Austria
  /\d{8} ?[‐-―-] ?\d$/,
];
// The ways to write a whole number that the root of a direct-dial number, "089 123456", lacks.
const RANGE_START_PATTERNS = [
  { pattern: /\d\)?[ .-]?\d{3,4}[ .-]\d{4}$/, minDigitCount: 9 }, // 020 7946 0111
  { pattern: /(?:\d{8}|-\d{7})$/, minDigitCount: 11 }, // 011 23456781 and 0124-4567891
  { pattern: /^[1-9]\d{3}[ .-]?\d{4}$/, minDigitCount: 8 }, // 2555 0141
];

export function parseDigits(number, defaultCallingCode) {
  const digits = extractDigits(removeTrunkZero(number));
  return parsePhoneNumberFromString(isInternational(number) ? `+${digits}` : digits, {
    defaultCallingCode,
  });
}

/** Returns libphonenumber's reading of an international `number`, without the "-3" of a range. */
export function parseInternationalNumber(number) {
  if (!isInternational(number)) return undefined;
  const parsedNumber = parseDigits(removeRange(number));
  if (parsedNumber?.isPossible()) return parsedNumber;
  const rangeStart = parseDigits(number.replace(/(?: \d{1,2})?[ ‐-―-]+\d{1,4}$/, ''));
  const shortRangeStart = parseDigits(number.replace(/[ ‐-―-]+\d{1,4}$/, ''));
  return [shortRangeStart, rangeStart].find((candidate) => candidate?.isValid());
}

/**
 * Returns a national `number` without the "-3" of "020 7946 0111-3". Without a numbering plan, only
 * a short ascending range after one of RANGE_START_PATTERNS is told from a direct-dial extension.
 */
function removeNationalRange(number) {
  const [, start, end] = NATIONAL_RANGE_PATTERN.exec(number) ?? [];
  const isWholeNumber = ({ pattern, minDigitCount }) =>
    pattern.test(start) && countDigits(start) >= minDigitCount;
  if (!start || !RANGE_START_PATTERNS.some(isWholeNumber)) return number;
  const span = Number(end) - Number(start.slice(-end.length));
  return span > 0 && span <= MAX_RANGE_SPAN ? start : number;
}

/** Removes a range, also after a calling code whose plan allows the whole length. */
function removeRange(number) {
  const [callingCode] = FIXED_LENGTH_CODE_PATTERN.exec(number) ?? [];
  if (!callingCode) {
    const mayBeDirectDial = DIRECT_DIAL_PATTERNS.some((pattern) => pattern.test(number));
    return mayBeDirectDial ? number : removeNationalRange(number);
  }
  return callingCode + removeNationalRange(`0${number.slice(callingCode.length)}`).slice(1);
}

/** Returns the "+" and digits that reach `phone`, without its extension. */
export function getDialNumber({ number }) {
  const prefix = isInternational(number) ? '+' : '';
  return (
    parseInternationalNumber(number)?.number ??
    prefix + extractDigits(removeTrunkZero(removeRange(number)))
  );
}

/**
 * Returns the single number `text` for another app's dialler, which would dial words and opening
 * hours as digits. A comma precedes the extension. Text without a number stays unchanged.
 */
export function formatForDialler(text) {
  const [phone] = parsePhones(text);
  if (!phone) return text;
  const mayBeRange = isInternational(phone.number) && /\d{3}[-–]\d{1,2}$/.test(phone.number);
  const rangeStart = mayBeRange && parseInternationalNumber(phone.number);
  const isRange = rangeStart && !parseDigits(phone.number)?.isPossible();
  return joinNonEmpty(
    [isRange ? rangeStart.formatInternational() : removeRange(phone.number), phone.extension],
    ',',
  );
}

/** False if `fieldText` has no number, or an international one of a length that cannot exist. */
export function isPossiblePhone(fieldText) {
  const phones = parsePhones(fieldText);
  const isPossible = ({ number }) =>
    !isInternational(number) || parseInternationalNumber(number) !== undefined;
  return phones.length > 0 && phones.every(isPossible);
}
