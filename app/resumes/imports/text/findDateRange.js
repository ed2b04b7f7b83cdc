import { foldText } from '../../../utils/text';
import { LANGUAGES } from '../../languages';
import { getDateFields, isOngoing, parseDate } from '../readDates';

const YEAR_PATTERN = /(?:19|20)\d\d/;
const RANGE_SEPARATOR_PATTERN = / ?[–—−] ?| (?:-+|to|until|bis|à|a|al|até|tot|do) | ?-+ ?/g;
const EXPIRY_PATTERN = new RegExp(
  `^(?:${Object.values(LANGUAGES)
    .map(({ expires }) => expires)
    .join('|')}) `,
  'i',
);
const SINCE_PATTERN = /^(?:since|seit|depuis|desde|sinds|od) /i;
const EXPECTED_PATTERN = /^(?:expected(?: grad\w*)?|graduat(?:ed|ion)|class of)(?: date)?:? /i;
const DURATION_PATTERN = / (?:\(\d+ (?:years?|months?)[^()]*\)|· \d+ (?:yrs?|mos?).*)$/;
// "Tide Table (Aug 2025) – Python"
const ENCLOSED_DATES_PATTERN = /(\([^()]{8,30}\)) [–—|-] /;
const MAX_WORD_COUNT = 9;

function parseEnd(text, start) {
  if (/^\d\d$/.test(text) && start.monthIndex === null) {
    return parseDate(`${start.year.slice(0, 2)}${text}`);
  }
  return parseDate(text);
}

function parseTwoDates(startText, endText) {
  // "Jun – Aug 2020" names its year once.
  const sharedYear = /^\p{L}+\.?$/u.test(startText) && YEAR_PATTERN.exec(endText)?.[0];
  const start = parseDate(sharedYear ? `${startText} ${sharedYear}` : startText);
  if (!start) return null;
  if (isOngoing(endText)) return { ...getDateFields(start, null), current: true };
  const end = parseEnd(endText, start);
  const fields = end && getDateFields(start, end);
  return fields && fields.endDate >= fields.startDate ? { ...fields, current: false } : null;
}

function parseRange(text) {
  const endText = text.replace(EXPIRY_PATTERN, '').replace(EXPECTED_PATTERN, '');
  const date = parseDate(endText.replace(SINCE_PATTERN, ''));
  if (date && endText !== text) return { ...getDateFields(null, date), current: false };
  if (date) return { ...getDateFields(date, null), current: SINCE_PATTERN.test(text) };
  for (const { index, 0: separator } of text.matchAll(RANGE_SEPARATOR_PATTERN)) {
    const fields = parseTwoDates(text.slice(0, index), text.slice(index + separator.length));
    if (fields) return fields;
  }
  return null;
}

const LEAD_IN_PATTERN = /\b(?:in|of|since|from|by|during|until|for|the)$/;

/**
 * Finds the longest date or date range at the end or the start of `line`, or else in brackets
 * before a dash. Returns { text, fields }, with the entry's date fields, or null. Dates that end a
 * sentence, as in "since May 2020", are no dates of an entry.
 */
export function findDateRange(line) {
  if (!YEAR_PATTERN.test(line)) return null;
  const duration = DURATION_PATTERN.exec(line)?.[0] ?? '';
  const words = line.slice(0, line.length - duration.length).split(' ');
  const parseWords = (selectedWords) =>
    parseRange(selectedWords.join(' ').replace(/^[([]|[)\]:,]$/g, ''));

  let endsSentence = false;
  for (let count = Math.min(words.length, MAX_WORD_COUNT); count > 0; count -= 1) {
    const lastFields = parseWords(words.slice(-count));
    endsSentence ||=
      Boolean(lastFields) && LEAD_IN_PATTERN.test(foldText(words.at(-count - 1) ?? ''));
    if (lastFields && !endsSentence) {
      return { text: words.slice(-count).join(' ') + duration, fields: lastFields };
    }
    const firstFields = parseWords(words.slice(0, count));
    if (firstFields && !/^\p{Ll}/u.test(words[count] ?? '')) {
      return { text: words.slice(0, count).join(' '), fields: firstFields };
    }
  }
  const [, enclosedText] = ENCLOSED_DATES_PATTERN.exec(line) ?? [];
  const enclosedFields = enclosedText && parseWords([enclosedText]);
  return enclosedFields ? { text: enclosedText, fields: enclosedFields } : null;
}

export const isDates = (text = '') => findDateRange(text)?.text === text;
