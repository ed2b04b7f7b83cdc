import { AsYouType, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { collapseWhitespace, countDigits, extractDigits, joinNonEmpty } from '../utils/text';

/**
 * @typedef {object} Phone
 * @property {string} text The part of the field that holds this number, as written.
 * @property {string} number The digits with their separators and "+", but without words.
 * @property {string} extension Digits, or an empty string.
 */

const MAX_FIELD_LENGTH = 200;
const MIN_DIGIT_COUNT = 3;
const MIN_DIGIT_COUNT_BESIDE_WORDS = 6;
const MIN_SUBSCRIBER_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 17;
const MIN_RANGE_START_DIGIT_COUNT = 9;
const MAX_RANGE_SPAN = 9;
// The end of a whole number is the same with and without its country code.
const MAX_QUERY_DIGIT_COUNT = 9;

/** The words and signs that introduce an extension, as the source of a case-insensitive RegExp. */
export const EXTENSION_LABEL_SOURCE =
  'e?xt(?:n|ensi[oó]n)?|x|poste|durchwahl|dw|app|nst|ramal|anexo|int(?:erno)?|toestel|tst|wewn?|dahili|ankn|доб|вн|内線|内线|내선|分机|分機|转|轉|#';

const PLAIN_NUMBER_PATTERN = /^\+?\d[\d .-]{1,14}\d(?<! \d-\d)$/;
const NUMBER_PATTERN = /(?:\(? ?\+ ?)?[([]?\d(?:[\d ()[\]./·•_‐-―−-]*\d)?/;
// "Office 2:", whose digit is not part of the number.
const CAPTION_PATTERN = /^\p{L}[\p{L} .]* ?\d: /u;
const EXTENSION_PATTERN = new RegExp(
  String.raw`^[ ,;(/-]*(?:${EXTENSION_LABEL_SOURCE})[ .:=#-]*(\d{1,6})(?!\d)|^[,;]+ ?(\d{1,6})#?$`,
  'i',
);
// What follows a whole number without being part of it: other endings, or opening hours.
const TRAILER_PATTERN =
  /\/|\(| [7-9]-[4-7]$| \d{1,2}(?:[.:]\d\d)?(?: ?[-–] ?\d{1,2})?(?: ?(?:[ap]m|h|uhr)\b|:\d|\/7)/gi;
const SEPARATOR_PATTERN = /[/,;|]|\s(?:or|and|oder|ou|o|&|-)\s|\s(?=\(?\+|\p{L}+[.:]* ?[+(\d])/giu;
// "1-800-FLOWERS", whose letters stand for keypad digits.
const PHONEWORD_PATTERN = /^[\d +().-]{3,9}[-. ](?!EXT|X\d)[A-Z][A-Z\d-]{3,}$/;
const KEYPAD_DIGITS = '22233344455566677778889999';
// The code of zero in the Arabic, Persian and Thai scripts is a multiple of 16.
const NON_ASCII_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\u0e50-\u0e59]/g;
const NATIONAL_RANGE_PATTERN = /^([^+]*\d\)?[ .-]?\d{3,4}[ .-]\d{4}) ?[‐-―-] ?(\d{1,4})$/;
const WHOLE_ENDING_PATTERN = /\d{4}$/;
const PHONE_QUERY_PATTERN = /^[\d\s+().\-/]+$/;

/** Returns `text` with ASCII digits and signs, whichever keyboard it was typed on. */
export function normalizeDigits(text) {
  return text
    .normalize('NFKC')
    .replace(NON_ASCII_DIGIT_PATTERN, (digit) => digit.charCodeAt(0) % 16);
}

const removeTrunkZero = (text) => text.replace(/(\d ?)\(0\)/, '$1');
const isInternational = (number) => number.includes('+');

/** True if `text` has more digits than a country and an area code. */
const hasWholeNumber = (text) =>
  countDigits(removeTrunkZero(text).replace(/^\D*(?:\+|00) ?\d\d/, '')) >=
  MIN_SUBSCRIBER_DIGIT_COUNT;

const convertPhoneword = (text) =>
  PHONEWORD_PATTERN.test(text) && !hasWholeNumber(text.split(/[A-Z]/)[0].slice(2))
    ? text.replace(/[A-Z]/g, (letter) => KEYPAD_DIGITS[letter.charCodeAt(0) - 'A'.charCodeAt(0)])
    : text;

/** Returns the match of the separator after the first of several numbers in `text`, if any. */
function findSeparator(text) {
  const isBetweenNumbers = ({ index }) =>
    hasWholeNumber(text.slice(0, index)) &&
    hasWholeNumber(NUMBER_PATTERN.exec(text.slice(index))?.[0] ?? '');
  const separator = [...text.matchAll(SEPARATOR_PATTERN)].find(isBetweenNumbers);
  if (separator) return separator;
  // Two numbers of equal length with only a space between them.
  const digitCount = countDigits(NUMBER_PATTERN.exec(text)?.[0] ?? '');
  if (digitCount < 16) return undefined;
  return [...text.matchAll(/ /g)].find(
    (space) => Math.abs(2 * countDigits(text.slice(0, space.index)) - digitCount) <= 1,
  );
}

function splitAtSeparators(text) {
  const separator = findSeparator(text);
  if (!separator) return [text];
  const rest = text.slice(separator.index + separator[0].length).trim();
  return [text.slice(0, separator.index).trim(), ...splitAtSeparators(rest)];
}

function parseSingleNumber(text) {
  const digitText = convertPhoneword(
    text.replace(CAPTION_PATTERN, '').replace(/(?<=[A-Z]{3}) \(\d+\)$/, ''),
  );
  const trailer = [...digitText.matchAll(TRAILER_PATTERN)].find(({ index }) =>
    hasWholeNumber(digitText.slice(0, index)),
  );
  const match = NUMBER_PATTERN.exec(digitText.slice(0, trailer?.index));
  // A service code such as *123# would reach another number without its signs.
  if (!match || /^[*#]\d/.test(text)) return null;
  const [number] = match;
  const rest = digitText.slice(match.index + number.length);
  const extensionMatch = EXTENSION_PATTERN.exec(rest);
  const hasWords = /\p{L}/u.test(digitText.slice(0, match.index) + (extensionMatch ? '' : rest));
  const digitCount = countDigits(number);
  if (digitCount < (hasWords ? MIN_DIGIT_COUNT_BESIDE_WORDS : MIN_DIGIT_COUNT)) return null;
  if (digitCount > MAX_DIGIT_COUNT) return null;
  // Digits after an unknown sign or letter, as in "020 79A6 0000", leave the number incomplete.
  const remainderPattern = hasWholeNumber(number) ? /^[^\s/~(]?\d/ : /\d/;
  if (!extensionMatch && remainderPattern.test(rest)) return null;
  return { text, number, extension: extensionMatch?.[1] ?? extensionMatch?.[2] ?? '' };
}

/**
 * Returns the numbers in the phone field `fieldText`, or an empty list if it holds none. This does
 * not consult the numbering plans, so it is fast enough for every stored number.
 * @returns {Phone[]}
 */
export function parsePhones(fieldText) {
  if (PLAIN_NUMBER_PATTERN.test(fieldText) && countDigits(fieldText) >= MIN_DIGIT_COUNT) {
    return [{ text: fieldText, number: fieldText, extension: '' }];
  }
  const text = collapseWhitespace(normalizeDigits(fieldText));
  if (text.length > MAX_FIELD_LENGTH) return [];
  const phones = splitAtSeparators(text).map(parseSingleNumber);
  return phones.includes(null) ? [] : phones;
}

/** Returns each number of `fieldText` as written, or `fieldText` itself unless it has several. */
export function splitPhoneField(fieldText) {
  const phones = parsePhones(fieldText);
  return phones.length > 1 ? phones.map(({ text }) => text) : [fieldText];
}

function parseDigits(number, defaultCallingCode) {
  const digits = extractDigits(removeTrunkZero(number));
  return parsePhoneNumberFromString(isInternational(number) ? `+${digits}` : digits, {
    defaultCallingCode,
  });
}

/** Returns libphonenumber's reading of an international `number`, without the "-3" of a range. */
function parseInternationalNumber(number) {
  if (!isInternational(number)) return undefined;
  const parsedNumber = parseDigits(number);
  if (parsedNumber?.isPossible()) return parsedNumber;
  const rangeStart = parseDigits(number.replace(/(?: \d{1,2})?[ ‐-―-]+\d{1,4}$/, ''));
  const shortRangeStart = parseDigits(number.replace(/[ ‐-―-]+\d{1,4}$/, ''));
  return [shortRangeStart, rangeStart].find((candidate) => candidate?.isValid());
}

/**
 * Returns a national `number` without the "-3" of "020 7946 0111-3". Without a numbering plan, only
 * a short ascending range after a group of four digits is told from a direct-dial extension.
 */
function removeNationalRange(number) {
  const [, start, end] = NATIONAL_RANGE_PATTERN.exec(number) ?? [];
  if (!start || countDigits(start) < MIN_RANGE_START_DIGIT_COUNT) return number;
  const span = Number(end) - Number(start.slice(-end.length));
  return span > 0 && span <= MAX_RANGE_SPAN ? start : number;
}

/** Returns the "+" and digits that reach `phone`, without its extension. */
export function getDialNumber({ number }) {
  const prefix = isInternational(number) ? '+' : '';
  return (
    parseInternationalNumber(number)?.number ??
    prefix + extractDigits(removeTrunkZero(removeNationalRange(number)))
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
    [
      isRange ? rangeStart.formatInternational() : removeNationalRange(phone.number),
      phone.extension,
    ],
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

const replaceExitCode = (number) => number.replace(/^\(?00(?=[ 1-9])/, '+');
const getSignificantDigits = (number) => extractDigits(removeTrunkZero(number)).replace(/^0+/, '');

/** A quick test that spares most pairs the numbering plans. A shorter ending may be a range. */
function haveDifferentEndings(number, otherNumber) {
  const [ending, otherEnding] = [number, otherNumber].map(
    (text) => WHOLE_ENDING_PATTERN.exec(text)?.[0],
  );
  return Boolean(ending && otherEnding) && ending !== otherEnding;
}

/** True if `number` is `otherNumber`, or that number with a country or area code in front. */
function containsDigits(number, otherNumber) {
  if (haveDifferentEndings(number, otherNumber)) return false;
  const parsedNumber = parseInternationalNumber(number);
  if (isInternational(otherNumber)) {
    return getDialNumber({ number }) === getDialNumber({ number: otherNumber });
  }
  if (
    parsedNumber &&
    parseDigits(otherNumber, parsedNumber.countryCallingCode)?.number === parsedNumber.number
  ) {
    return true;
  }
  const [digits, otherDigits] = [number, otherNumber].map(getSignificantDigits);
  return otherDigits.length >= MIN_SUBSCRIBER_DIGIT_COUNT
    ? digits.endsWith(otherDigits)
    : digits === otherDigits;
}

/** True if `fieldText` holds all that `otherFieldText` does, perhaps with more codes. */
export function containsPhone(fieldText, otherFieldText) {
  if (fieldText === otherFieldText) return true;
  const [phones, otherPhones] = [fieldText, otherFieldText].map(parsePhones);
  const isContained = (other) =>
    phones.some(
      ({ number, extension }) =>
        ['', extension].includes(other.extension) &&
        containsDigits(replaceExitCode(number), replaceExitCode(other.number)),
    );
  return otherPhones.length > 0 && otherPhones.every(isContained);
}

/** True for two forms of one number. Different extensions of a switchboard are not the same. */
export function isSamePhone(firstText, secondText) {
  return containsPhone(firstText, secondText) || containsPhone(secondText, firstText);
}

/** Returns the digits of `fieldText` in the form that `getPhoneQueries` results are found in. */
export function getSearchDigits(fieldText) {
  const phones = parsePhones(fieldText);
  if (phones.length === 0) return extractDigits(fieldText);
  return phones.map(({ number }) => extractDigits(removeTrunkZero(number))).join(' ');
}

/** Returns the digit strings to search for if `query` is a whole or partial number. */
export function getPhoneQueries(query) {
  const text = normalizeDigits(query);
  if (text.length > MAX_FIELD_LENGTH || !PHONE_QUERY_PATTERN.test(text)) return [];
  const formatter = new AsYouType();
  formatter.input(
    replaceExitCode(text.trim())
      .replace('(0)', '')
      .replace(/[^\d+]/g, ''),
  );
  return [text.replace('(0)', ''), formatter.getNumber()?.nationalNumber ?? '']
    .map((number) => getSignificantDigits(number).slice(-MAX_QUERY_DIGIT_COUNT))
    .filter((digits) => digits.length >= MIN_DIGIT_COUNT);
}
