import { LANGUAGES } from '../../languages';
import { NOTE_SEPARATOR } from '../../printedMarks';
import {
  countWords,
  getLowercaseShare,
  isCompany,
  isPlaceName,
  isWebAddress,
  rateAsTitle,
} from './classifyText';

// Tells the paragraphs of a section from the heads of its entries. A `context` is
// { line, previousLine, nextLines, sectionKind, fullLength, isDated, hasInlineDates, isBelowDates }.

const GRADE_LABELS = ['c?gpa', ...Object.values(LANGUAGES).map(({ grade }) => grade)];
const GRADE_PATTERN = new RegExp(
  `(?:^|[ ,(]+)(?:${GRADE_LABELS.join('|')})(?:: | (?=\\d))([^()]+)\\)?$`,
  'i',
);
const TRAILING_GPA_PATTERN = /(?:^|[ ,(]+)([0-4]\.\d+(?: ?\/ ?4(?:\.\d+)?)? GPA)\)?$/;
const SENTENCE_END_PATTERN = /[.!?]["”)]?$/;
const ABBREVIATION_PATTERN = /(?:\b\p{Lu}\p{L}?|\. ?\p{L})\.$/u;
const UNFINISHED_PATTERN = /(?:[,;&/-]| (?:and|or|of|to|the|a|for|with|in|by|at|on|from))$/;
const OPEN_PARENTHESIS_PATTERN = /\([^()]*$/;
const LABEL_PATTERN = /^[\p{L} ]+: /u;
const MAX_HEAD_WORD_COUNT = 12;
const MAX_UNDATED_HEAD_WORD_COUNT = 6;
// The dates are at most this many lines below the first line of a head.
const MAX_DATES_DISTANCE = 3;
// Pages of one resume can differ in width, so a line of this share of a full one may have wrapped.
const NARROW_LINE_SHARE = 0.7;
const MAX_LINKED_NAME_WORD_COUNT = 5;
// A line that reaches this share of the section's longest one may have wrapped.
const FULL_LINE_SHARE = 0.8;
const MIN_FULL_LINE_LENGTH = 50;
const MIN_FULL_LINE_WORD_COUNT = 7;

/** Returns the match of a grade at the end of `text`, with its value in the first group, or null. */
export const findGrade = (text) => GRADE_PATTERN.exec(text) ?? TRAILING_GPA_PATTERN.exec(text);

const endsSentence = (text) =>
  SENTENCE_END_PATTERN.test(text) && !isCompany(text) && !ABBREVIATION_PATTERN.test(text);

export const hasNoteSeparator = ({ text, cells }) =>
  cells.length === 2 && text === cells.join(` ${NOTE_SEPARATOR} `);

function isProse({ text, cells, dateRange }) {
  if (dateRange || cells.length > 1 || GRADE_PATTERN.test(text)) return false;
  const wordCount = countWords(text);
  if (endsSentence(text) && wordCount > 1) return true;
  return wordCount > MAX_HEAD_WORD_COUNT || (wordCount > 6 && getLowercaseShare(text) > 0.5);
}

/** A year or a month can end a sentence. A range, or a date after a name, starts an entry. */
export function hasEntryDates({ text, dateRange }) {
  if (!dateRange) return false;
  const { endDate, current } = dateRange.fields;
  const hasMonthAfterName = dateRange.text.includes(' ') && !/^\p{Ll}/u.test(text);
  return Boolean(endDate) || current || dateRange.text === text || hasMonthAfterName;
}

/** True if every date range shares its line with a name, as in our templates. */
export function hasDatesInHeads(lines) {
  const dateLines = lines.filter((line) => !line.isMarked && hasEntryDates(line));
  return dateLines.length > 0 && dateLines.every(({ text, dateRange }) => dateRange.text !== text);
}

const isShort = ({ text }) => countWords(text) <= MAX_UNDATED_HEAD_WORD_COUNT;
const isOrganizationLine = (line) => hasNoteSeparator(line) || Boolean(line.organizationUrl);

/** True for a line below a job's dates that is too far above the next dates to be part of a head. */
function isInsideJob({ line, nextLines, hasInlineDates, isBelowDates }) {
  if (!hasInlineDates || !isBelowDates || hasEntryDates(line) || line.cells.length > 1)
    return false;
  if (line.organizationUrl || isWebAddress(line.text)) return false;
  const isTitle = (other) => Boolean(other) && isShort(other) && rateAsTitle(other.text) > 0;
  const nearLines = nextLines.slice(0, MAX_DATES_DISTANCE);
  const endIndex = nearLines.findIndex((next) => next.isMarked || endsSentence(next.text));
  const headLines = endIndex < 0 ? nearLines : nearLines.slice(0, endIndex);
  const [nextLine] = nextLines;
  if (nextLine && isOrganizationLine(nextLine) && !nextLine.dateRange) return !isTitle(line);
  if (headLines.some(hasEntryDates)) return false;
  // A job can lack dates.
  return !(isShort(line) && (isTitle(line) || isTitle(headLines[0]) || isCompany(line.text)));
}

/** A short phrase above a link of its own names an entry, even in lowercase. */
const isNameAboveLink = ({ line: { text }, nextLines: [nextLine], sectionKind }) =>
  sectionKind === 'project' &&
  Boolean(nextLine) &&
  !nextLine.isMarked &&
  isWebAddress(nextLine.text) &&
  countWords(text) <= MAX_LINKED_NAME_WORD_COUNT &&
  !UNFINISHED_PATTERN.test(` ${text}`) &&
  !/[.:]$/.test(text);

export const isAfterFullLine = ({ line, previousLine, fullLength }) =>
  previousLine.text.length + line.text.split(' ')[0].length >= fullLength;

/** True if `previousText` ends in a connector, or opens a bracket that `text` closes. */
function isLeftOpen(previousText, text) {
  const endsWithAddress = previousText.split(' ').at(-1).startsWith('http');
  if (UNFINISHED_PATTERN.test(previousText) && !endsWithAddress) return true;
  return OPEN_PARENTHESIS_PATTERN.test(previousText) && text.includes(')');
}

/** True for a line that cannot start an entry, below one that is long enough to have wrapped. */
function continuesLongLine({ isMarked }, context) {
  const { line, previousLine, fullLength } = context;
  if (!isAfterFullLine({ ...context, fullLength: fullLength * NARROW_LINE_SHARE })) return false;
  const isPreviousFinished = SENTENCE_END_PATTERN.test(previousLine.text);
  if (line.text.startsWith('http')) return isMarked && !isPreviousFinished;
  const canContinue = !isPreviousFinished || (isMarked && !LABEL_PATTERN.test(line.text));
  return canContinue && (line.text.startsWith('(') || isInsideJob(context));
}

/** True if `line` is the rest of `paragraph`, which `previousLine` belongs to. */
export function isContinuation(paragraph, context) {
  const { line, previousLine, nextLines, isDated, sectionKind } = context;
  const { text } = line;
  const [nextLine] = nextLines;
  if (line.isMarked || hasEntryDates(line) || isOrganizationLine(line)) return false;
  if (isLeftOpen(previousLine.text, text) || continuesLongLine(paragraph, context)) return true;
  if (isNameAboveLink(context)) return false;
  const isPreviousFull = isAfterFullLine(context);
  const isPreviousFinished = SENTENCE_END_PATTERN.test(previousLine.text);
  const isEmployer = nextLine && hasEntryDates(nextLine) && isCompany(text);
  if (/^\p{Ll}+(?:[ ,.;-]|$)/u.test(text) && !isWebAddress(text) && !isEmployer) {
    return isPreviousFull || !isPreviousFinished;
  }
  if (!isPreviousFull) return false;
  if (isProse(line) || endsSentence(text))
    return (
      !isPreviousFinished || paragraph.isMarked || ABBREVIATION_PATTERN.test(previousLine.text)
    );
  if (isPreviousFinished || line.dateRange || isPlaceName(text) || isWebAddress(text)) return false;
  if (!nextLine || (isDated && (nextLine.isMarked || !nextLines.some(hasEntryDates)))) return true;
  return rateAsTitle(text, sectionKind) === 0 && getLowercaseShare(text) > 0.5;
}

/** A phrase or a labelled value below an entry's name describes it, unless dates follow it. */
function isShortDescription(
  block,
  { line, nextLines: [nextLine], sectionKind, isDated, fullLength },
) {
  const { text, dateRange } = line;
  if (!block?.heads.length || block.paragraphs.some(({ isMarked }) => isMarked)) return false;
  const isComplete = block.dates || block.heads.length === 2 || sectionKind === 'project';
  const isFullLine = text.length >= fullLength && countWords(text) > MIN_FULL_LINE_WORD_COUNT;
  if (dateRange || isOrganizationLine(line) || GRADE_PATTERN.test(text)) return false;
  if (sectionKind === 'experience' && isComplete && isFullLine && line.cells.length === 1)
    return true;
  if (nextLine?.dateRange && !nextLine.isMarked) return false;
  // A list below the name of an interest.
  if (sectionKind === 'custom' && !isDated && text.includes(', ') && !isCompany(text))
    return (
      block.paragraphs.length === 0 && !isPlaceName(text) && !block.heads[0].text.includes(',')
    );
  const isWrapped =
    countWords(text) > 6 && /^\p{Ll}/u.test(nextLine?.text ?? '') && !isWebAddress(nextLine.text);
  const isLowercase = countWords(text) > 2 && getLowercaseShare(text) >= 0.5;
  const isAboveProse = Boolean(nextLine) && isProse(nextLine) && getLowercaseShare(text) <= 0.5;
  const canBeName =
    block.heads.length === 1 && (isAboveProse || rateAsTitle(text, sectionKind) !== 0);
  return isComplete && (isWrapped || (isLowercase && !canBeName) || LABEL_PATTERN.test(text));
}

/** True if `line` starts a paragraph of `block`, and false if it is part of an entry's head. */
export function startsParagraph(block, context) {
  const { line } = context;
  const isPhrase = !isShort(line) || getLowercaseShare(line.text) > 0.5;
  return (
    line.isMarked ||
    // "Key achievements:"
    (line.text.endsWith(':') && Boolean(block?.dates) && context.nextLines[0]?.isMarked) ||
    (isProse(line) && !line.organizationUrl) ||
    (isPhrase && isInsideJob(context)) ||
    (isShortDescription(block, context) && !isNameAboveLink(context))
  );
}

/** Returns the length from which a line may have wrapped. Only a side column stacks every date. */
export function getFullLength(lines) {
  const longestLength = lines.reduce(
    (length, line) => Math.max(length, line.dateRange ? 0 : line.text.length),
    0,
  );
  const dateLines = lines.filter(({ dateRange }) => dateRange);
  const isSideColumn =
    dateLines.length > 0 && dateLines.every(({ text, dateRange }) => dateRange.text === text);
  return Math.max(MIN_FULL_LINE_LENGTH / (isSideColumn ? 2 : 1), longestLength * FULL_LINE_SHARE);
}
