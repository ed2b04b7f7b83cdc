import { LANGUAGES } from './languages';
import { getEntrySectionId } from './sections';

// A month is a "YYYY-MM" string, so two months compare correctly as text.

export const MONTH_NAMES = LANGUAGES.en.months;

/** Returns { year, monthIndex }, where January has index 0. */
export function parseMonth(month) {
  const [year, monthNumber] = month.split('-').map(Number);
  return { year, monthIndex: monthNumber - 1 };
}

export function createMonth(year, monthIndex) {
  return `${year}-${String(monthIndex + 1).padStart(2, '0')}`;
}

const formatYear = (month) => month.slice(0, 4);

/** Returns "Mar 2022", or "2022" when `precision` is 'year'. */
export function formatMonth(month, precision, languageCode = 'en') {
  if (precision === 'year') return formatYear(month);
  const { year, monthIndex } = parseMonth(month);
  return `${LANGUAGES[languageCode].months[monthIndex]} ${year}`;
}

function formatRange(entry, formatDate, currentLabel, separator) {
  const { startDate, startPrecision, endDate, endPrecision, current } = entry;
  const start = startDate && formatDate(startDate, startPrecision);
  const end = current ? currentLabel : endDate && formatDate(endDate, endPrecision);
  return [...new Set([start, end])].filter(Boolean).join(separator);
}

/** Returns "Mar 2022 – Present". A certification's end alone would read as its date of issue. */
export function formatEntryDates(entry, languageCode = 'en') {
  const { present, expires } = LANGUAGES[languageCode];
  const formatDate = (month, precision) => formatMonth(month, precision, languageCode);
  const range = formatRange(entry, formatDate, present, ' – ');
  const hasOnlyEnd = entry.endDate && !entry.startDate && !entry.current;
  return hasOnlyEnd && getEntrySectionId(entry) === 'certification' ? `${expires} ${range}` : range;
}

/** Returns "2018–22" or "2022–now". */
export function formatCompactEntryDates(entry) {
  return formatRange(entry, formatYear, 'now', '–').replace(/^(\d\d)(\d\d–)\1/, '$1$2');
}
