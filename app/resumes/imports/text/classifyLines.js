import {
  countWords,
  getLowercaseShare,
  isCompany,
  isPlaceName,
  isWebAddress,
  rateAsTitle,
} from './classifyText';
import { findGrade } from './grades';
import { isInsideJob, startsLongName } from './jobBoundaries';
import {
  ABBREVIATION_PATTERN,
  canWrap,
  endsSentence,
  hasEntryDates,
  isLeftOpen,
  isOrganizationLine,
  isPlace,
  isShort,
  NARROW_LINE_SHARE,
  SENTENCE_END_PATTERN,
  UNFINISHED_PATTERN,
} from './lineFeatures';

// Tells the paragraphs of a section from the heads of its entries. A `context` is
// { line, previousLine, nextLines, sectionKind, fullLength, isDated, hasInlineDates,
// hasLeadingEmployers, block }, where `block` is the entry that the previous line belongs to.

// A word in lowercase that a name such as "Employee of the Month" does not have.
const PHRASE_WORD_PATTERN = / (?!(?:of|the|and|for|in) )\p{Ll}/u;
const LABEL_PATTERN = /^[\p{L} ]+: /u;
const TITLED_KINDS = ['award', 'publication', 'project', 'certification'];
const MAX_HEAD_WORD_COUNT = 12;
const MAX_LINKED_NAME_WORD_COUNT = 5;
// A line that reaches this share of the section's longest one may have wrapped.
const FULL_LINE_SHARE = 0.8;
const MIN_FULL_LINE_LENGTH = 50;
const MIN_FULL_LINE_WORD_COUNT = 7;

function isProse({ text, cells, dateRange }) {
  if (dateRange || cells.length > 1 || findGrade(text)) return false;
  const wordCount = countWords(text);
  if (endsSentence(text) && wordCount > 1) return true;
  return wordCount > MAX_HEAD_WORD_COUNT || (wordCount > 6 && getLowercaseShare(text) > 0.5);
}

export const isAfterFullLine = ({ line, previousLine, fullLength }) =>
  canWrap(previousLine, line, fullLength);

/** True for a phrase that ends an award or project, below its dated title and its issuer or link. */
const isClosingPhrase = ({ line, nextLines: [nextLine], sectionKind, block }) =>
  TITLED_KINDS.includes(sectionKind) &&
  Boolean(block?.heads[0]?.hasDates) &&
  (block.heads.length === 2 || Boolean(block.url)) &&
  !line.dateRange &&
  PHRASE_WORD_PATTERN.test(line.text) &&
  (!nextLine || (Boolean(nextLine.dateRange) && nextLine.dateRange.text !== nextLine.text));

/** A short phrase above a link of its own names an entry, even in lowercase. */
const isNameAboveLink = ({ line: { text }, nextLines: [nextLine], sectionKind }) =>
  sectionKind === 'project' &&
  Boolean(nextLine) &&
  !nextLine.isMarked &&
  isWebAddress(nextLine.text) &&
  countWords(text) <= MAX_LINKED_NAME_WORD_COUNT &&
  !UNFINISHED_PATTERN.test(` ${text}`) &&
  !/[.:]$/.test(text);

/** True for a line that cannot start an entry, below one that is long enough to have wrapped. */
function continuesLongLine({ isMarked }, context) {
  const { line, previousLine, fullLength } = context;
  const isPreviousFinished = SENTENCE_END_PATTERN.test(previousLine.text);
  const endsHighlight = isMarked && !isPreviousFinished && isProse(line) && endsSentence(line.text);
  if (endsHighlight && canWrap(previousLine, line, MIN_FULL_LINE_LENGTH)) return true;
  if (!canWrap(previousLine, line, fullLength * NARROW_LINE_SHARE)) return false;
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
function isShortDescription(context) {
  const { block, line, nextLines, sectionKind, isDated, fullLength } = context;
  const [nextLine] = nextLines;
  const { text, dateRange } = line;
  if (!block?.heads.length || block.paragraphs.some(({ isMarked }) => isMarked)) return false;
  const isComplete = block.dates || block.heads.length === 2 || sectionKind === 'project';
  const isFullLine = text.length >= fullLength && countWords(text) > MIN_FULL_LINE_WORD_COUNT;
  if (dateRange || isOrganizationLine(line) || findGrade(text)) return false;
  const isAboveText =
    sectionKind === 'experience' ? isComplete : sectionKind === 'project' && block.url;
  if (isAboveText && isFullLine && line.cells.length === 1) return !startsLongName(context);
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
export function startsParagraph(context) {
  const { line, block } = context;
  const isBelowHead =
    block?.heads.length === 2 &&
    (block.heads[1].hasDates || context.hasLeadingEmployers) &&
    !isPlace(line);
  const isPhrase = !isShort(line) || getLowercaseShare(line.text) > 0.5;
  return (
    line.isMarked ||
    // "Key achievements:"
    (line.text.endsWith(':') && Boolean(block?.dates) && context.nextLines[0]?.isMarked) ||
    (isProse(line) && !line.organizationUrl) ||
    (context.sectionKind !== 'education' && (isPhrase || isBelowHead) && isInsideJob(context)) ||
    isClosingPhrase(context) ||
    (isShortDescription(context) && !isNameAboveLink(context))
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
