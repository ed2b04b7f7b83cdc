import { extractDigits } from '../utils/text';

const EXTENSION_PATTERN = /(?:ext\.?|extension|(?<![a-z])x|,|#)\s*(\d{1,6})\s*$/i;
const ALTERNATIVE_SEPARATOR_PATTERN = /[/,;|]|\bor\b/i;
// "1-800-FLOWERS", whose letters stand for keypad digits.
const PHONEWORD_PATTERN = /^[\d\s+().-]{3,9}[-.][A-Z][A-Z\d-]{3,}$/;
const KEYPAD_DIGITS = '22233344455566677778889999';
// Arabic-Indic and Persian digits. The low four bits of each code are its value.
const NON_ASCII_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
const MIN_WHOLE_NUMBER_DIGIT_COUNT = 8;
const MIN_LOCAL_NUMBER_DIGIT_COUNT = 7;

/** Returns `phone` with ASCII digits and signs, whichever keyboard it was typed on. */
export function normalizeDigits(phone) {
  return phone
    .normalize('NFKC')
    .replace(NON_ASCII_DIGIT_PATTERN, (digit) => digit.charCodeAt(0) % 16);
}

const convertPhoneword = (phone) =>
  PHONEWORD_PATTERN.test(phone)
    ? phone.replace(/[A-Z]/g, (letter) => KEYPAD_DIGITS[letter.charCodeAt(0) - 'A'.charCodeAt(0)])
    : phone;

export const getExtension = (phone) => EXTENSION_PATTERN.exec(phone)?.[1] ?? '';

/** Returns the digits that reach `phone`, without its extension and the "(0)" trunk prefix. */
export function getDialDigits(phone) {
  const number = convertPhoneword(phone)
    .replace(EXTENSION_PATTERN, '')
    .replace(/(\d\s*)\(0\)/, '$1');
  // After a whole number, a separator starts an alternative; earlier, it only ends the area code.
  const leadingDigits = extractDigits(number.split(ALTERNATIVE_SEPARATOR_PATTERN)[0]);
  return leadingDigits.length >= MIN_WHOLE_NUMBER_DIGIT_COUNT
    ? leadingDigits
    : extractDigits(number);
}

const getSignificantDigits = (phone) => getDialDigits(phone).replace(/^0+/, '');

/** True if `phone` is `otherPhone`, or that number with a country or area code in front. */
export function containsNumber(phone, otherPhone) {
  const [digits, otherDigits] = [phone, otherPhone].map(getSignificantDigits);
  return otherDigits.length >= MIN_LOCAL_NUMBER_DIGIT_COUNT
    ? digits.endsWith(otherDigits)
    : digits !== '' && digits === otherDigits;
}

export function isSamePhone(firstPhone, secondPhone) {
  return containsNumber(firstPhone, secondPhone) || containsNumber(secondPhone, firstPhone);
}
