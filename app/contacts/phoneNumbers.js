import { collapseWhitespace, countDigits, extractDigits } from '../utils/text';

/**
 * @typedef {object} Phone
 * @property {string} text The part of the field that holds this number, as written.
 * @property {string} number The digits with their separators and "+", but without words.
 * @property {string} extension Digits, or an empty string.
 */

export const MAX_FIELD_LENGTH = 200;
export const MIN_DIGIT_COUNT = 3;
const MIN_DIGIT_COUNT_BESIDE_WORDS = 6;
export const MIN_SUBSCRIBER_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 17;
// With fewer digits before it, "9-17" may be the end of the number.
const MIN_DIGIT_COUNT_BEFORE_HOURS = 10;

/** The words and signs that introduce an extension, as the source of a case-insensitive RegExp. */
export const EXTENSION_LABEL_SOURCE =
  'e?xt(?:n|ensi[oó]n)?|x|poste|durchwahl|dw|app|nst|ramal|anexo|int(?:erno)?|toestel|tst|wewn?|dahili|ankn|доб|вн|内線|内线|내선|分机|分機|转|轉|#';

const PLAIN_NUMBER_PATTERN = /^\+?\d[\d .-]{1,14}\d(?<! \d\d?-\d\d?)$/;
const NUMBER_PATTERN = /(?:\(? ?\+ ?)?[([]?\d(?:[\d ()[\]./·•_‐-―−-]*\d)?/;
// "Office 2:", whose digit is not part of the number.
const CAPTION_PATTERN = /^\p{L}[\p{L} .]* ?\d: /u;
const EXTENSION_PATTERN = new RegExp(
  String.raw`^[ ,;(/-]*(?:${EXTENSION_LABEL_SOURCE})[ .:=#-]*(\d{1,6})(?!\d)|^[,;]+ ?(\d{1,6})#?$`,
  'i',
);
const FINAL_EXTENSION_PATTERN = new RegExp(
  String.raw`(?:${EXTENSION_LABEL_SOURCE})[ .:=#-]*\d+$`,
  'i',
);
// What follows a whole number without being part of it: other endings, or opening hours.
const TRAILER_PATTERN =
  /\/|\(| [7-9]-[4-7]$| \d{1,2}(?:[.:]\d\d)?(?: ?[-–] ?\d{1,2})?(?: ?(?:[ap]m|h|uhr)\b|:\d|\/7)/gi;
// Opening hours without a unit: "9-17", "8.30 - 5.30".
const BARE_HOURS_PATTERN =
  / (?:0?[6-9]|1[01])(?:\.[0-5][05])? ?[-–] ?(?:0?[1-9]|1[3-9]|2[0-2])(?:\.[0-5][05])?$/;
// A German or Austrian direct-dial ending, which resembles them: "0221 99 55 88 9-17".
const DIRECT_DIAL_PATTERN = /^(?:\+|00) ?4[39].* \d\d?-\d\d$| \d\d \d-\d\d$/;
const SEPARATOR_PATTERN = /[/,;|]|\s(?:or|and|oder|ou|o|&|-)\s|\s(?=\(?\+|\p{L}+[.:]* ?[+(\d])/giu;
// "1-800-FLOWERS", whose letters stand for keypad digits.
const PHONEWORD_PATTERN = /^[\d +().-]{3,9}[-. ](?!EXT|X\d)[A-Z][A-Z\d-]{3,}$/;
const KEYPAD_DIGITS = '22233344455566677778889999';
// The code of zero in the Arabic, Persian and Thai scripts is a multiple of 16.
const NON_ASCII_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\u0e50-\u0e59]/g;

/** Returns `text` with ASCII digits and signs, whichever keyboard it was typed on. */
export function normalizeDigits(text) {
  return text
    .normalize('NFKC')
    .replace(NON_ASCII_DIGIT_PATTERN, (digit) => digit.charCodeAt(0) % 16);
}

export const removeTrunkZero = (text) => text.replace(/(\d ?)\(0\)/, '$1');
export const isInternational = (number) => number.includes('+');
export const replaceExitCode = (number) => number.replace(/^\(?00(?=[ 1-9])/, '+');
export const getSignificantDigits = (number) =>
  extractDigits(removeTrunkZero(number)).replace(/^0+/, '');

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
  // Two numbers of equal length and style with only a space between them.
  const digitCount = countDigits(NUMBER_PATTERN.exec(text)?.[0] ?? '');
  if (digitCount < 16) return undefined;
  return [...text.matchAll(/ /g)].find(
    ({ index }) =>
      Math.abs(2 * countDigits(text.slice(0, index)) - digitCount) <= 1 &&
      text.slice(0, index).includes('-') === text.slice(index).includes('-'),
  );
}

function splitAtSeparators(text) {
  const separator = findSeparator(text);
  if (!separator) return [text];
  const rest = text.slice(separator.index + separator[0].length).trim();
  return [text.slice(0, separator.index).trim(), ...splitAtSeparators(rest)];
}

function removeBareHours(text) {
  if (DIRECT_DIAL_PATTERN.test(text)) return text;
  const start = text.replace(BARE_HOURS_PATTERN, '');
  // A calling code has at least one digit.
  const nationalText = replaceExitCode(removeTrunkZero(start)).replace(/\+ ?\d/, '');
  return countDigits(nationalText) >= MIN_DIGIT_COUNT_BEFORE_HOURS ? start : text;
}

function parseSingleNumber(text) {
  const digitText = convertPhoneword(
    removeBareHours(text)
      .replace(CAPTION_PATTERN, '')
      .replace(/(?<=[A-Z]{3}) \(\d+\)$/, ''),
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

export const hasPhone = (fieldText) => parsePhones(fieldText).length > 0;

/** Returns each number of `fieldText` as written, or `fieldText` itself unless it has several. */
export function splitPhoneField(fieldText) {
  const phones = parsePhones(fieldText);
  return phones.length > 1 ? phones.map(({ text }) => text) : [fieldText];
}

/** True if `text` has words or digits, such as opening hours, that its `exportedNumber` lacks. */
export function hasPhoneRemark(text, exportedNumber) {
  if (text === exportedNumber) return false;
  const hasWords =
    /[^\d +().-]/.test(text) && /\p{L}/u.test(text.replace(FINAL_EXTENSION_PATTERN, ''));
  const getDigits = (number) => extractDigits(number.replace(/^00|\(0\)/g, ''));
  return hasWords || getDigits(text) !== getDigits(exportedNumber);
}
