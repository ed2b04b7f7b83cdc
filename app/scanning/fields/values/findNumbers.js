import { EXTENSION_LABEL_SOURCE } from '../../../contacts/phoneNumbers';
import { countDigits } from '../../../utils/text';
import { readLabelAfter, readLabelBefore } from './phoneLabels';

const MIN_DIGIT_COUNT = 7;
const LOCAL_DIGIT_COUNT = 6;
const MIN_FULL_DIGIT_COUNT = 9;
const MAX_DIGIT_COUNT = 15;
const MAX_NATIONAL_DIGIT_COUNT = 13;
const MIN_SECOND_NUMBER_DIGIT_COUNT = 6;
const MAX_LABEL_LENGTH = 40;
const NUMBER_RUN_PATTERN = /(?:\(? ?\+ ?(?:\d\d:)?)?[([]? ?\d(?:[\d ()[\]./·•*_~-]|,(?=\d))*\d/g;
const EXTENSION_PATTERN = new RegExp(
  String.raw`^[ ,]*\(?(?:${EXTENSION_LABEL_SOURCE})[.: ]*\d{1,5}(?:-\d{1,4}(?![\d-]))?\b\)?`,
  'i',
);
const VANITY_NUMBER_PATTERN =
  /\b(?:1[ .-])?\(?8(?:00|33|44|55|66|77|88)\)?[ .-](?=[\d.-]*[A-Z]{3})[A-Z\d][A-Z\d.-]{6,10}\b|(?:\([2-9]\d\d\) ?|\b[2-9]\d\d[.-])[2-9]\d\d[.-][A-Z]{4}\b/;
// Indian house numbers, Brazilian tax numbers and bank accounts
const IDENTIFIER_PATTERN =
  /^\d\d?-\d\d?-\d{1,4}\/|^\d\d\.\d{3}\.\d{3}\/\d{4}-\d\d$|(?:\d{4} ){4}\d\d/;
const DIGIT_GROUP_PATTERN = /(?<![\p{L}\d])(?=[OoIl]*\d)[\dOoIl]{2,}(?![\p{L}\d])/gu;
// "24 h", "24/7" and "(4 lines)" are no part of the number beside them.
const REMARK_DIGITS_PATTERN =
  /(?<=^|[ (])(?:24 ?\/ ?7(?![\d-])|24(?= ?(?:h\b|hrs?\b|hours?\b|horas\b|x ?7\b))|(?:(?<=\()\d)?\d(?= ?(?:lines|l[ií]neas)\b))/gi;
// Vertical Japanese and Chinese text has numbers in these numerals.
const HAN_NUMERALS = '〇一二三四五六七八九';
const HAN_NUMBER_PATTERN = /(?:[〇○零一二三四五六七八九][-ー・() ]?){8,}/g;
// The dot "・" separates the groups of "03・5550・1234", but the numbers of "5550-1234・1235".
const DOTTED_NUMBER_PATTERN = /(?<![\d・-])\d{1,4}(?:・\d{1,4}){2,}/g;
// "Office" and "Booking" label phone numbers, but also rooms and references of six digits.
const LOCAL_NUMBER_LABEL_PATTERN = /tel|tl?f|ph|fon|fa[xk]|тел|факс|τηλ|\b(?:off|resi?)\b/i;
const LEADING_ICON_PATTERN = /^[2-69] (?=(?:\D*\d){10})/;
const LEADING_POSTCODE_PATTERN = /^\d{5,6}(?:-\d{4})?[ .·•*-]+(?=(?:\D*\d){10})/;

const countNationalDigits = (text) => countDigits(text.replace(/^\W*(?:\+|00) ?\d\d|\(0\)/g, ''));

/**
 * Returns `text`, at the same length, with each number in the characters of NUMBER_RUN_PATTERN
 * and the digits of remarks masked. O and l among digits are 0 and 1.
 */
function normalizeDigits(text) {
  return text
    .replace(DIGIT_GROUP_PATTERN, (group) => group.replace(/[Oo]/g, '0').replace(/[Il]/g, '1'))
    .replace(HAN_NUMBER_PATTERN, (number) =>
      number
        .replace(/[ー・]/g, '-')
        .replace(/[^-() ]/g, (numeral) => Math.max(0, HAN_NUMERALS.indexOf(numeral))),
    )
    .replace(DOTTED_NUMBER_PATTERN, (number) => number.replace(/・/g, '·'))
    .replace(REMARK_DIGITS_PATTERN, (digits) => '#'.repeat(digits.length));
}

/**
 * Returns the index of the only bullet in `text` if a whole number is on one side of it, or -1.
 * It follows a house number in "11 • 74 555 19 62", but a dialling code in "+48 • 74 555 19 62".
 */
function findBulletIndex(text) {
  const parts = text.split(/ [·•] /);
  if (parts.length !== 2) return -1;
  const [isFirstWhole, isSecondWhole] = parts.map(
    (part) => countNationalDigits(part) >= MIN_FULL_DIGIT_COUNT,
  );
  const startsWithDiallingCode = /^[+(0]/.test(text);
  return isFirstWhole || (isSecondWhole && !startsWithDiallingCode) ? parts[0].length : -1;
}

/** Returns the index of the separator between two numbers in `text`, or -1. */
function findSeparatorIndex(text) {
  // In "2555 0123 / 24 / 25" the short groups are other endings of the first number.
  const endingsIndex = text.search(/(?: ?\/ ?\d{1,3}){2,}$/);
  if (endingsIndex > 0 && countNationalDigits(text.slice(0, endingsIndex)) >= MIN_DIGIT_COUNT)
    return endingsIndex;
  const bulletIndex = findBulletIndex(text);
  if (bulletIndex !== -1) return bulletIndex;
  const separatesNumbers = ({ index }) =>
    countNationalDigits(text.slice(0, index)) >= MIN_DIGIT_COUNT &&
    countDigits(text.slice(index)) >= MIN_SECOND_NUMBER_DIGIT_COUNT;
  const explicitSeparator = [...text.matchAll(/[/,·•*]| - /g)].find(separatesNumbers);
  if (explicitSeparator) return explicitSeparator.index;
  if (countNationalDigits(text) <= MAX_NATIONAL_DIGIT_COUNT) return -1;
  const lastEndingIndex = text.search(/ ?\/ ?\d{1,5}$/);
  if (lastEndingIndex > 0) return lastEndingIndex;
  const getImbalance = ({ index }) =>
    Math.abs(countNationalDigits(text.slice(0, index)) - countDigits(text.slice(index)));
  const [mostEvenSeparator] = [...text.matchAll(/ |(?=\()/g)]
    .filter(separatesNumbers)
    .sort((first, second) => getImbalance(first) - getImbalance(second));
  if (!mostEvenSeparator) return -1;
  const isOneNumber = countDigits(text) <= MAX_DIGIT_COUNT && getImbalance(mostEvenSeparator) > 0;
  return isOneNumber ? -1 : mostEvenSeparator.index;
}

function splitRun(text, start) {
  const index = findSeparatorIndex(text);
  if (index > 0) {
    return [
      ...splitRun(text.slice(0, index), start),
      ...splitRun(text.slice(index), start + index),
    ];
  }
  const match = /[+([\d].*\d/.exec(text);
  return match ? [{ start: start + match.index, value: match[0] }] : [];
}

function formatNumber(text) {
  const number = text
    .replace(/\[/g, '(')
    .replace(/]/g, ')')
    .replace(/ ?[·•*_,] ?|: ?/g, ' ');
  if (!number.includes(')')) return number.replace(/\(/g, '');
  return number.includes('(') ? number : `(${number}`;
}

/**
 * Six digits are a phone number only if no words follow them, and they follow a phone label or
 * another such number, or are in pairs without a word such as "Date" before them.
 */
function isLocalNumber(text, { start, value }, previousNumber) {
  if (countDigits(value) !== LOCAL_DIGIT_COUNT) return false;
  const end = start + value.length;
  const textAfter = text.slice(end, end + MAX_LABEL_LENGTH);
  if (/^[ ,/]*\p{L}/u.test(textAfter) && !readLabelAfter(textAfter).label) return false;
  const textBefore = text.slice(previousNumber?.end ?? 0, start).slice(-MAX_LABEL_LENGTH);
  const { label, length } = readLabelBefore(textBefore);
  const followsLocalNumber = countDigits(previousNumber?.value ?? '') === LOCAL_DIGIT_COUNT;
  return (
    (label !== null && LOCAL_NUMBER_LABEL_PATTERN.test(textBefore.slice(-length))) ||
    (followsLocalNumber && /^[,/] ?$/.test(textBefore)) ||
    (/^\d\d-\d\d-\d\d$/.test(value) && !/[a-z]{3}/i.test(textBefore))
  );
}

/** Returns { start, end, value } for each run of 7 to 15 digits and each shorter local number. */
export function findNumbers(text) {
  const vanityMatch = VANITY_NUMBER_PATTERN.exec(text);
  if (vanityMatch) {
    const [value] = vanityMatch;
    return [{ start: vanityMatch.index, end: vanityMatch.index + value.length, value }];
  }
  const numbers = [];
  for (const match of normalizeDigits(text).matchAll(NUMBER_RUN_PATTERN)) {
    const run = match[0].trimStart();
    if (IDENTIFIER_PATTERN.test(run)) continue;
    const runStart = match.index + match[0].length - run.length;
    const followsText = /\p{L}{2}[ ,-]*$/u.test(text.slice(0, runStart));
    const prefixPattern = followsText ? LEADING_POSTCODE_PATTERN : LEADING_ICON_PATTERN;
    const prefixLength = prefixPattern.exec(run)?.[0].length ?? 0;
    for (const { start, value } of splitRun(run.slice(prefixLength), runStart + prefixLength)) {
      const digitCount = countDigits(value);
      if (start < numbers.at(-1)?.end || digitCount > MAX_DIGIT_COUNT) continue;
      const isLongEnough =
        digitCount >= MIN_DIGIT_COUNT || isLocalNumber(text, { start, value }, numbers.at(-1));
      if (!isLongEnough) continue;
      const extension = EXTENSION_PATTERN.exec(text.slice(start + value.length))?.[0] ?? '';
      const end = start + value.length + extension.length;
      numbers.push({ start, end, value: formatNumber(value) + extension });
    }
  }
  return numbers;
}
