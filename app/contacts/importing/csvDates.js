import { isExists } from 'date-fns/isExists';

const MONTH_NAMES = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];
const TIME = String.raw`(?:[T ,]+(?:at )?\d{1,2}:\d\d.*)?$`;
const YEAR_FIRST_PATTERN = new RegExp(
  String.raw`^(\d{4})[-/.](\d\d?)[-/.](\d\d?)${TIME}|^(\d{4})(\d\d)(\d\d)$`,
);
const YEAR_LAST_PATTERN = new RegExp(String.raw`^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)${TIME}`);
const MONTH_NAME_PATTERN = new RegExp(
  String.raw`^(?:[a-z]+,? )??(?:(\d\d?)(?:st|nd|rd|th|\.)?[ -]([a-z]+)\.?|([a-z]+)\.? (\d\d?)(?:st|nd|rd|th)?),?[ -](\d{4}|\d\d)${TIME}`,
  'i',
);
// A spreadsheet counts days from 30 December 1899. These are the years 1982 to 2064.
const SERIAL_PATTERN = /^[345]\d{4}(?:[.,]\d+)?$/;

function joinDateParts(yearText, month, day) {
  const year =
    yearText.length === 2 ? Number(yearText) + (yearText < '70' ? 2000 : 1900) : Number(yearText);
  if (year < 1900 || !isExists(year, month - 1, Number(day))) return null;
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

/** Returns the calendar date in `text`, or null. `dateOrder` decides dates such as 03/04/2026. */
export function parseCsvDate(text, dateOrder) {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) return joinDateParts(...yearFirst.slice(1).filter(Boolean));
  const [, first, , second, year] = YEAR_LAST_PATTERN.exec(text) ?? [];
  if (year) {
    return dateOrder === 'monthFirst'
      ? joinDateParts(year, first, second)
      : joinDateParts(year, second, first);
  }
  if (SERIAL_PATTERN.test(text)) {
    return new Date(Date.UTC(1899, 11, 30 + parseInt(text, 10))).toISOString().slice(0, 10);
  }
  const match = MONTH_NAME_PATTERN.exec(text);
  if (!match) return null;
  const month = MONTH_NAMES.indexOf((match[2] ?? match[3]).slice(0, 3).toLowerCase()) + 1;
  return joinDateParts(match[5], month, match[1] ?? match[4]);
}

/**
 * Returns { dateOrder } if the dates of the column `index` show it or do not need it, and otherwise
 * { ambiguousRow }, the first row that could be read both ways.
 */
export function inferDateOrder(rows, index) {
  const orders = new Set();
  let ambiguousRow;
  for (const row of rows) {
    const [, first, separator, second] = YEAR_LAST_PATTERN.exec(row.cells[index] ?? '') ?? [];
    if (!first || Number(first) === Number(second)) continue;
    if (second > 12) orders.add('monthFirst');
    // The countries that write dots put the day first.
    else if (first > 12 || separator === '.') orders.add('dayFirst');
    else ambiguousRow ??= row;
  }
  if (orders.size === 1) return { dateOrder: [...orders][0] };
  return ambiguousRow ? { ambiguousRow } : { dateOrder: 'dayFirst' };
}
