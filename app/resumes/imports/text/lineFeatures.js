import { SPACED_NOTE_SEPARATOR } from '../../printedMarks';
import { countWords, isCompany, isPlaceName } from './classifyText';

// What one line, or two lines in a row, show without their section.

export const SENTENCE_END_PATTERN = /[.!?]["”)]?$/;
// The full stop of "Corp." is part of a name, and that of "Company." is not.
const SHORT_END_PATTERN = /(?:^|\P{L})\p{L}{0,5}\.$/u;
export const ABBREVIATION_PATTERN = /(?:\b\p{Lu}\p{L}?|\. ?\p{L})\.$/u;
export const UNFINISHED_PATTERN = /(?:[,;&/-]| (?:and|or|of|to|the|a|for|with|in|by|at|on|from))$/;
const OPEN_PARENTHESIS_PATTERN = /\([^()]*$/;
export const ROLE_PLACE_PATTERN = /^\(([\p{Lu}\p{Lo}\d][^()|]+)\)$/u;
const MAX_UNDATED_HEAD_WORD_COUNT = 6;
// Pages of one resume can differ in width, so a line of this share of a full one may have wrapped.
export const NARROW_LINE_SHARE = 0.7;

export const endsSentence = (text) =>
  SENTENCE_END_PATTERN.test(text) &&
  !(SHORT_END_PATTERN.test(text) && isCompany(text)) &&
  !ABBREVIATION_PATTERN.test(text);

export const hasNoteSeparator = ({ text, cells }) =>
  cells.length === 2 && text === cells.join(SPACED_NOTE_SEPARATOR);

/** A year or a month can end a sentence. A range, or a date after a name, starts an entry. */
export function hasEntryDates({ text, dateRange, startsEntry }) {
  if (!dateRange) return false;
  if (startsEntry) return true;
  const { endDate, current } = dateRange.fields;
  const hasMonthAfterName = dateRange.text.includes(' ') && !/^\p{Ll}/u.test(text);
  return Boolean(endDate) || current || dateRange.text === text || hasMonthAfterName;
}

export const isShort = ({ text }) => countWords(text) <= MAX_UNDATED_HEAD_WORD_COUNT;
export const isPlace = ({ text }) => isPlaceName(text) || ROLE_PLACE_PATTERN.test(text);
export const isOrganizationLine = (line) => hasNoteSeparator(line) || Boolean(line.organizationUrl);

/** True if the first word of `nextLine` would have made `line` reach `length`. */
export const canWrap = (line, nextLine, length) =>
  line.text.length + nextLine.text.split(' ')[0].length >= length;

/** True if `previousText` ends in a connector, or opens a bracket that `text` closes. */
export function isLeftOpen(previousText, text) {
  const endsWithAddress = previousText.split(' ').at(-1).startsWith('http');
  if (UNFINISHED_PATTERN.test(previousText) && !endsWithAddress) return true;
  return OPEN_PARENTHESIS_PATTERN.test(previousText) && text.includes(')');
}
