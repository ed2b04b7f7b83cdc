// A month is a "YYYY-MM" string, so two months compare correctly as text.

export const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Returns { year, monthIndex }, where January has index 0. */
export function parseMonth(month) {
  const [year, monthNumber] = month.split('-').map(Number);
  return { year, monthIndex: monthNumber - 1 };
}

export function createMonth(year, monthIndex) {
  return `${year}-${String(monthIndex + 1).padStart(2, '0')}`;
}

/** Returns "Mar 2022". */
export function formatMonth(month) {
  const { year, monthIndex } = parseMonth(month);
  return `${MONTH_NAMES[monthIndex]} ${year}`;
}

const formatYear = (month) => month.slice(0, 4);

function formatRange({ startDate, endDate, current }, formatDate, currentLabel, separator) {
  const start = startDate && formatDate(startDate);
  const end = current ? currentLabel : endDate && formatDate(endDate);
  return [...new Set([start, end])].filter(Boolean).join(separator);
}

/** Returns "Mar 2022 – Present". A certification's end alone would read as its date of issue. */
export function formatEntryDates(entry) {
  const range = formatRange(entry, formatMonth, 'Present', ' – ');
  const isExpiry =
    entry.section === 'certification' && entry.endDate && !entry.startDate && !entry.current;
  return isExpiry ? `Expires ${range}` : range;
}

/** Returns "2018–22" or "2022–now". */
export function formatCompactEntryDates(entry) {
  return formatRange(entry, formatYear, 'now', '–').replace(/^(\d\d)(\d\d–)\1/, '$1$2');
}
