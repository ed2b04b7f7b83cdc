import { foldText } from '../../utils/text';
import { LANGUAGES } from '../languages';
import { createMonth } from '../months';

const FULL_MONTH_NAMES = [
  'january januar janner janvier enero janeiro gennaio januari styczen',
  'february februar fevrier febrero fevereiro febbraio februari luty',
  'march mar mrz mars marzo marco maart marzec',
  'april avril abril aprile kwiecien',
  'may mayo maio maggio',
  'june junio junho giugno czerwiec',
  'july juillet julio julho luglio lipiec',
  'august aout agosto augustus sierpien',
  'september septembre septiembre setembro settembre wrzesien',
  'october oktober octobre octubre outubro ottobre pazdziernik',
  'november novembre noviembre novembro listopad',
  'december dezember decembre diciembre dezembro dicembre grudzien',
];

const toKey = (word) => foldText(word).replace(/\.$/, '');

const MONTH_INDEXES = new Map(
  FULL_MONTH_NAMES.flatMap((names, monthIndex) =>
    [...names.split(' '), ...Object.values(LANGUAGES).map(({ months }) => months[monthIndex])].map(
      (name) => [toKey(name), monthIndex],
    ),
  ),
);
const SEASONS = new Set(['spring', 'summer', 'fall', 'autumn', 'winter']);
const ONGOING_WORDS = new Set([
  ...'current currently now ongoing today date aktuell jetzt actual atual attuale nu teraz'.split(
    ' ',
  ),
  ...Object.values(LANGUAGES).map(({ present }) => toKey(present)),
]);

const YEAR = String.raw`(?:19|20)\d\d`;
const YEAR_PATTERN = new RegExp(`^${YEAR}$`);
const YEAR_FIRST_PATTERN = new RegExp(
  String.raw`^(${YEAR})[-/.](\d\d?)(?:[-/.]\d\d?(?:[T ].*)?)?$`,
);
const YEAR_LAST_PATTERN = new RegExp(String.raw`^(\d\d?)(?:[-/.](\d\d?))?[-/. ](${YEAR})$`);
const NAMED_PATTERN = new RegExp(
  String.raw`^(?:\d\d?(?:st|nd|rd|th|\.)?[- ](?:de )?)?(\p{L}+)\.?(?: \d\d?(?:st|nd|rd|th)?\b)?(?: de)?[-/., ]*(${YEAR})$`,
  'u',
);

export const isOngoing = (text) => ONGOING_WORDS.has(toKey(text.trim()));

const isMonthIndex = (monthIndex) => monthIndex >= 0 && monthIndex < 12;

/** In "01/02/2020" the month is known only if the numbers are equal or one is above 12. */
function readNumericMonthIndex(first, second = first) {
  const [lower, higher] = [Number(first), Number(second)].sort((a, b) => a - b);
  return lower === higher || higher > 12 ? lower - 1 : null;
}

/**
 * Returns { year, monthIndex } for one date in a common notation, and null for other text.
 * `monthIndex` is null for a year alone, a season, or day and month in an unknown order.
 */
export function parseDate(text) {
  if (YEAR_PATTERN.test(text)) return { year: text, monthIndex: null };
  const named = NAMED_PATTERN.exec(text);
  if (named) {
    const monthIndex = MONTH_INDEXES.get(toKey(named[1])) ?? null;
    return monthIndex !== null || SEASONS.has(toKey(named[1]))
      ? { year: named[2], monthIndex }
      : null;
  }
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  const yearLast = YEAR_LAST_PATTERN.exec(text);
  if (!yearFirst && !yearLast) return null;
  const monthIndex = yearFirst ? yearFirst[2] - 1 : readNumericMonthIndex(yearLast[1], yearLast[2]);
  if (monthIndex !== null && !isMonthIndex(monthIndex)) return null;
  return { year: yearFirst?.[1] ?? yearLast[3], monthIndex };
}

/** Returns the entry fields for results of `parseDate`, either of which may be null. */
export function getDateFields(start, end) {
  const getPrecision = (date) => (date?.monthIndex === null ? 'year' : 'month');
  return {
    startDate: start && createMonth(start.year, start.monthIndex ?? 0),
    startPrecision: getPrecision(start),
    endDate: end && createMonth(end.year, end.monthIndex ?? 11),
    endPrecision: getPrecision(end),
  };
}

/**
 * Returns an entry's date fields, and calls `addNotice(text)` for each date that is left out or
 * shortened. With `isOpenEnded`, a start without an end means that the entry is current.
 */
export function readDates({ startText = '', endText = '', isOpenEnded = false }, addNotice) {
  const readDate = (text, label) => {
    const date = parseDate(text);
    if (text && !date) addNotice(`the ${label} date “${text}” isn’t a date like 2020-03`);
    if (date?.monthIndex === null && text !== date.year) {
      addNotice(`the month of “${text}” is unclear, so only the year was kept`);
    }
    return date;
  };

  const start = readDate(startText, 'start');
  if (isOngoing(endText) || (isOpenEnded && startText && !endText)) {
    return { ...getDateFields(start, null), current: true };
  }
  const fields = getDateFields(start, readDate(endText, 'end'));
  if (start && fields.endDate && fields.endDate < fields.startDate) {
    addNotice(`the end date ${endText} is before the start date`);
    return { ...getDateFields(start, null), current: false };
  }
  return { ...fields, current: false };
}
