import { createMonth, MONTH_NAMES } from '../months';

const ONGOING_PATTERN = /^(present|current|now|ongoing|today)$/i;
const YEAR_PATTERN = /^[12]\d{3}$/;

/** Returns the month of "2020-03-15", "2020/3", "03/2020" or "March 2020", otherwise null. */
function readMonth(text) {
  const yearFirst = /^([12]\d{3})[-/.](\d\d?)(?:[-/.]\d\d?(?:[T ].*)?)?$/.exec(text);
  const yearLast = /^(\d\d?|[a-z]{3,9})[-/., ]+([12]\d{3})$/i.exec(text);
  const [year, month] = yearFirst ? [yearFirst[1], yearFirst[2]] : [yearLast?.[2], yearLast?.[1]];
  if (!year) return null;
  const monthIndex = /^\d/.test(month)
    ? Number(month) - 1
    : MONTH_NAMES.findIndex((name) => month.toLowerCase().startsWith(name.toLowerCase()));
  return MONTH_NAMES[monthIndex] ? createMonth(year, monthIndex) : null;
}

/**
 * Returns an entry's { startDate, endDate, current }, and calls `addNotice(text)` for each date
 * that is left out or completed. A bare year becomes January as a start and December as an end.
 */
export function readDates(section, startText, endText, addNotice) {
  const readDate = (text, label, defaultMonthIndex) => {
    if (YEAR_PATTERN.test(text)) {
      addNotice(
        `the ${label} date ${text} has no month and was set to ${MONTH_NAMES[defaultMonthIndex]}`,
      );
      return createMonth(text, defaultMonthIndex);
    }
    const month = readMonth(text);
    if (text && !month) addNotice(`the ${label} date “${text}” isn’t in the form YYYY-MM`);
    return month;
  };

  const startDate = readDate(startText, 'start', 0);
  if (section !== 'certification' && (ONGOING_PATTERN.test(endText) || (startText && !endText))) {
    return { startDate, endDate: null, current: true };
  }
  const endDate = readDate(endText, 'end', MONTH_NAMES.length - 1);
  if (startDate && endDate && endDate < startDate) {
    addNotice(`the end date ${endText} is before the start date`);
    return { startDate, endDate: null, current: false };
  }
  return { startDate, endDate, current: false };
}
