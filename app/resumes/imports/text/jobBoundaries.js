import { ORGANIZATION_KINDS } from '../../sections';
import {
  getLowercaseShare,
  isCompany,
  isPlaceName,
  isWebAddress,
  rateAsTitle,
} from './classifyText';
import {
  canWrap,
  endsSentence,
  hasEntryDates,
  isOrganizationLine,
  isPlace,
  isShort,
  NARROW_LINE_SHARE,
  SENTENCE_END_PATTERN,
} from './lineFeatures';

// Finds where a job's text ends and the next job's head starts. classifyLines.js declares `context`.

// The dates are at most this many lines below the first line of a head.
const MAX_DATES_DISTANCE = 3;
const MIN_WRAPPED_HEAD_LENGTH = 40;
// Names are set in larger type than the text below them.
const HEAD_LINE_SHARE = 0.6;
const MIN_INLINE_DATES_SHARE = 0.7;

/** True if most date ranges share their line with a name, as in our templates. */
export function hasDatesInHeads(lines) {
  const dateLines = lines.filter((line) => !line.isMarked && hasEntryDates(line));
  const inlineLines = dateLines.filter(({ text, dateRange }) => dateRange.text !== text);
  return inlineLines.length > dateLines.length * MIN_INLINE_DATES_SHARE;
}

/** True if jobs start with an employer's line such as "Acme | Leeds", as in our templates. */
export function hasLeadingEmployers(lines) {
  const index = lines.findIndex((line) => isOrganizationLine(line) && !line.dateRange);
  return index === 0 || (index > 1 && !lines[0].dateRange);
}

/** True if `nextLine` can be the rest of the name in `line`. A job title is no part of an employer. */
function canWrapName(line, nextLine, fullLength) {
  const length = Math.max(MIN_WRAPPED_HEAD_LENGTH, fullLength * HEAD_LINE_SHARE);
  const startsTitle = rateAsTitle(nextLine.text) > 0 && rateAsTitle(line.text) <= 0;
  return canWrap(line, nextLine, length) && !startsTitle && !SENTENCE_END_PATTERN.test(line.text);
}

/** Returns how many names `headLines` hold. A place is no name. */
function countNames(headLines, fullLength) {
  const nameLines = headLines.filter((line) => !isPlace(line) && !isWebAddress(line.text));
  return nameLines.filter(
    (line, index) => index === 0 || !canWrapName(nameLines[index - 1], line, fullLength),
  ).length;
}

const isAfterOpenLine = ({ line, previousLine, fullLength }) =>
  !previousLine.dateRange &&
  !endsSentence(previousLine.text) &&
  canWrap(previousLine, line, fullLength * NARROW_LINE_SHARE);

const isCapitalized = ({ text }) => getLowercaseShare(text) === 0;

/** True if the line can be the start of a long employer's name that ends in the next line. */
function startsWrappedName(context) {
  const {
    line,
    nextLines: [nextLine],
    fullLength,
  } = context;
  return (
    !isAfterOpenLine(context) &&
    !nextLine.organizationUrl &&
    isCapitalized(line) &&
    canWrapName(line, nextLine, fullLength)
  );
}

/** True for capitalized lines that lead to a job title with its dates. */
export function startsLongName({ line, nextLines }) {
  const datesIndex = nextLines.slice(0, 2).findIndex(hasEntryDates);
  const nameLines = [line, ...nextLines.slice(0, datesIndex)];
  return (
    datesIndex >= 0 && nameLines.every((name) => isCapitalized(name) && !endsSentence(name.text))
  );
}

/** True for a line below a job's head that is too far above the next job's dates to be part of its head. */
export function isInsideJob(context) {
  const { line, nextLines, hasInlineDates, block, sectionKind } = context;
  const isHeadComplete = hasInlineDates
    ? block?.dates
    : context.hasLeadingEmployers && block?.heads.length === 2;
  if (!ORGANIZATION_KINDS.includes(sectionKind) || !isHeadComplete) return false;
  if (hasEntryDates(line) || line.cells.length > 1) return false;
  if (line.organizationUrl || isWebAddress(line.text)) return false;
  const isTitle = (other) =>
    Boolean(other) && isShort(other) && rateAsTitle(other.text, sectionKind) > 0;
  const nearLines = nextLines.slice(0, MAX_DATES_DISTANCE);
  const endIndex = nearLines.findIndex((next) => next.isMarked || endsSentence(next.text));
  const headLines = endIndex < 0 ? nearLines : nearLines.slice(0, endIndex);
  const [nextLine] = nextLines;
  if (nextLine && isOrganizationLine(nextLine) && !nextLine.dateRange)
    return !isTitle(line) && !startsWrappedName(context);
  if (isTitle(line) || (isShort(line) && isCompany(line.text))) return false;
  if (!hasInlineDates) return block.paragraphs.length === 0 && Boolean(nextLine?.isMarked);
  const datesIndex = headLines.findIndex(hasEntryDates);
  // A job can lack dates.
  if (datesIndex < 0) return !(isShort(line) && isTitle(headLines[0]));
  if (datesIndex > 0 && isAfterOpenLine(context) && !isCapitalized(line)) return true;
  const { cells, dateRange } = headLines[datesIndex];
  const hasName = cells.some((cell) => cell !== dateRange.text && !isPlaceName(cell));
  const nameLines = headLines.slice(0, datesIndex + Number(hasName));
  return countNames([line, ...nameLines], context.fullLength) > 2;
}
