import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

const MAX_YEARLESS_MONTHS = 10;

// A calendar date is a "YYYY-MM-DD" string. It has no time zone, so it never shifts.

export function toCalendarDate(date) {
  return format(date, 'yyyy-MM-dd');
}

export function getToday() {
  return toCalendarDate(new Date());
}

/** Returns the local Date of a timestamp, or local midnight of a calendar date. */
export function parseDate(isoText) {
  return parseISO(isoText);
}

/** Returns "13 Oct 2026". */
export function formatShortDate(isoText) {
  return format(parseDate(isoText), 'd MMM yyyy');
}

/** Returns "Today", a weekday within the last week, "2 Oct" within this year, or "2 Oct 2025". */
export function formatRecentDate(isoText, now = new Date()) {
  const date = parseDate(isoText);
  const ageInDays = differenceInCalendarDays(now, date);
  if (ageInDays === 0) return 'Today';
  if (ageInDays > 0 && ageInDays < 7) return format(date, 'EEE');
  return formatDayAndMonth(isoText, now);
}

/** Returns "2 Oct" within this year, or "2 Oct 2025". */
export function formatDayAndMonth(isoText, now = new Date()) {
  const date = parseDate(isoText);
  return isSameYear(date, now) ? format(date, 'd MMM') : formatShortDate(isoText);
}

/** For a narrow column. Returns "28 Dec", or "Dec 2025" where the day alone could mean this year. */
export function formatCompactDate(isoText, now = new Date()) {
  const date = parseDate(isoText);
  return format(date, differenceInMonths(now, date) < MAX_YEARLESS_MONTHS ? 'd MMM' : 'MMM yyyy');
}

/** Returns "Today", "Fri 16 Oct" within the year of `today`, or "16 Oct 2027". */
export function formatDueDate(calendarDate, today) {
  if (calendarDate === today) return 'Today';
  const date = parseDate(calendarDate);
  return isSameYear(date, parseDate(today))
    ? format(date, 'EEE d MMM')
    : formatShortDate(calendarDate);
}
