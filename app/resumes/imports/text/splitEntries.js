import { LANGUAGES } from '../../languages';
import {
  countWords,
  getLowercaseShare,
  isCompany,
  isPlaceName,
  isWebAddress,
  rateAsTitle,
} from './classifyText';
import { joinWrappedText } from './splitLines';

/**
 * The lines of one entry. `heads` are its names in reading order, such as employer and job title.
 * @typedef {object} EntryBlock
 * @property {{ text: string, hasDates: boolean, isBelowDates: boolean, isWholeLine: boolean }[]} heads
 * @property {?object} dates Date fields.
 * @property {string} place
 * @property {string} url
 * @property {string} level
 * @property {{ text: string, isMarked: boolean }[]} paragraphs
 */

const GRADE_LABELS = ['c?gpa', ...Object.values(LANGUAGES).map(({ grade }) => grade)];
const GRADE_PATTERN = new RegExp(
  `(?:^|[ ,(]+)(?:${GRADE_LABELS.join('|')})(?:: | (?=\\d))([^()]+)\\)?$`,
  'i',
);
const TRAILING_GPA_PATTERN = /(?:^|[ ,(]+)([0-4]\.\d+(?: ?\/ ?4(?:\.\d+)?)? GPA)\)?$/;
const SENTENCE_END_PATTERN = /[.!?]["”)]?$/;
const UNFINISHED_PATTERN = /(?:[,;&/-]| (?:and|or|of|to|the|a|for|with|in|by|at|on|from))$/;
const MAX_HEAD_WORD_COUNT = 12;
const MIN_WRAPPED_TITLE_LENGTH = 35;
const MAX_HEAD_LINE_COUNT = 4;
// A line that reaches this share of the section's longest one may have wrapped.
const FULL_LINE_SHARE = 0.8;
const MIN_FULL_LINE_LENGTH = 50;

const createBlock = () => ({
  heads: [],
  dates: null,
  place: '',
  url: '',
  level: '',
  paragraphs: [],
});
const trimSeparators = (text) => text.replace(/^[\s,|·:–—-]+|[\s,|·:–—-]+$/g, '');
const endsSentence = (text) =>
  SENTENCE_END_PATTERN.test(text) && !isCompany(text) && !/\b\p{Lu}\p{L}?\.$/u.test(text);

function isProse({ text, cells, dateRange }) {
  if (dateRange || cells.length > 1 || GRADE_PATTERN.test(text)) return false;
  const wordCount = countWords(text);
  if (endsSentence(text) && wordCount > 1) return true;
  return wordCount > MAX_HEAD_WORD_COUNT || (wordCount > 6 && getLowercaseShare(text) > 0.5);
}

/** A year or a month can end a sentence. A range, or a date after a name, starts an entry. */
function hasEntryDates({ text, dateRange }) {
  if (!dateRange) return false;
  const { endDate, current } = dateRange.fields;
  const hasMonthAfterName = dateRange.text.includes(' ') && !/^\p{Ll}/u.test(text);
  return Boolean(endDate) || current || dateRange.text === text || hasMonthAfterName;
}

/** True if `line` is the rest of the paragraph that `previousLine` belongs to. */
function isContinuation({ line, previousLine, nextLines, fullLength, isDated, sectionKind }) {
  const { text } = line;
  const [nextLine] = nextLines;
  if (line.isMarked || hasEntryDates(line)) return false;
  if (UNFINISHED_PATTERN.test(previousLine.text)) return true;
  const isPreviousFull = previousLine.text.length + text.split(' ')[0].length >= fullLength;
  const isPreviousFinished = SENTENCE_END_PATTERN.test(previousLine.text);
  if (/^\p{Ll}+(?:[ ,.;-]|$)/u.test(text) && !isWebAddress(text)) {
    return isPreviousFull || !isPreviousFinished;
  }
  if (!isPreviousFull) return false;
  if (isProse(line) || endsSentence(text)) return !isPreviousFinished || previousLine.isMarked;
  if (isPreviousFinished || line.dateRange || isPlaceName(text) || isWebAddress(text)) return false;
  if (!nextLine || (isDated && (nextLine.isMarked || !nextLines.some(hasEntryDates)))) return true;
  return rateAsTitle(text, sectionKind) === 0 && getLowercaseShare(text) > 0.5;
}

/** A phrase or a labelled value below an entry's name describes it, unless dates follow it. */
function isShortDescription(block, { line, nextLines: [nextLine], sectionKind }) {
  const { text, dateRange } = line;
  if (!block?.heads.length || block.paragraphs.some(({ isMarked }) => isMarked)) return false;
  if (dateRange || nextLine?.dateRange || GRADE_PATTERN.test(text)) return false;
  const isWrapped =
    countWords(text) > 6 && /^\p{Ll}/u.test(nextLine?.text ?? '') && !isWebAddress(nextLine.text);
  const isLowercase = countWords(text) > 2 && getLowercaseShare(text) >= 0.5;
  const canBeName = block.heads.length === 1 && rateAsTitle(text, sectionKind) !== 0;
  const isComplete = block.dates || sectionKind === 'project';
  return isComplete && (isWrapped || (isLowercase && !canBeName) || /^[\p{L} ]+: /u.test(text));
}

/** Returns the parts of an entry's head line: { type, value } in reading order. */
function tokenizeHead({ cells, dateRange, text }, sectionKind) {
  const tokens = [];
  const wholeCells =
    dateRange && !cells.some((cell) => cell.includes(dateRange.text)) ? [text] : cells;
  for (const cell of wholeCells) {
    let rest = dateRange ? trimSeparators(cell.replace(dateRange.text, '')) : cell;
    const grade =
      sectionKind === 'education' && (GRADE_PATTERN.exec(rest) ?? TRAILING_GPA_PATTERN.exec(rest));
    if (grade) rest = rest.slice(0, grade.index);
    if (isWebAddress(rest)) tokens.push({ type: 'url', value: rest });
    else if (rest) tokens.push({ type: isPlaceName(rest) ? 'place' : 'head', value: rest });
    if (grade) tokens.push({ type: 'level', value: grade[1] });
  }
  return tokens;
}

/** Of three names above one date range, a short one in the middle is a town that no list has. */
function takeUnknownPlace(block, { line, nextLines, sectionKind }) {
  const isHeadOpen =
    block.heads.length === 2 && !block.dates && !block.place && block.paragraphs.length === 0;
  if (!isHeadOpen || !(line.dateRange || nextLines[0]?.dateRange)) return;
  const { text } = block.heads[1];
  if (countWords(text) > 3 || rateAsTitle(text, sectionKind) !== 0) return;
  if (rateAsTitle(line.text, sectionKind) > 0) block.place = block.heads.pop().text;
}

/** So is a short third name on a line of its own, right above the dates. */
function isPlaceAboveDates(block, { line, nextLines: [nextLine], sectionKind }) {
  const { heads, dates, place, paragraphs } = block;
  if (heads.length !== 2 || dates || place || paragraphs.length > 0 || line.dateRange) return false;
  const isShortName = /^\p{Lu}/u.test(line.text) && countWords(line.text) <= 3;
  const isAboveDates = Boolean(nextLine) && nextLine.dateRange?.text === nextLine.text;
  const hasJobTitle = heads.some(({ text }) => rateAsTitle(text, sectionKind) > 0);
  return (
    sectionKind === 'experience' &&
    hasJobTitle &&
    isShortName &&
    isAboveDates &&
    rateAsTitle(line.text) === 0
  );
}

/** A long title wraps, and its dates are then beside its second line. */
function isRestOfTitle(block, [token], { line, sectionKind }) {
  const title = block.heads[1]?.text ?? '';
  const isOpen = !block.dates && block.paragraphs.length === 0 && line.dateRange;
  if (!isOpen || token?.type !== 'head' || title.length < MIN_WRAPPED_TITLE_LENGTH) return false;
  return rateAsTitle(title, sectionKind) > 0 && rateAsTitle(token.value, sectionKind) >= 0;
}

/** A third name, or a second place or date range, belongs to a new entry. */
function startsNewBlock(block, line, tokens) {
  const headCount = tokens.filter(({ type }) => type === 'head').length;
  const isSecondPlace = tokens[0]?.type === 'place' && block.place && block.heads.length === 2;
  if (isSecondPlace || (line.dateRange && block.dates)) return true;
  if (headCount === 0) return false;
  return block.paragraphs.length > 0 || Boolean(block.url) || block.heads.length + headCount > 2;
}

/** In a list of one name above its dates, the next name was first taken for a second one. */
function takeMisplacedHeads(block, line) {
  const [first, second] = block.heads;
  const isMisplaced =
    second?.isBelowDates && !first.isBelowDates && !first.hasDates && block.paragraphs.length === 0;
  return isMisplaced && line.dateRange?.text === line.text ? [block.heads.pop()] : [];
}

function addToken(block, { type, value }, line) {
  const isName = type === 'head' || (type === 'place' && block.place);
  if (isName && block.heads.length < 2) {
    block.heads.push({
      text: value,
      hasDates: Boolean(line.dateRange),
      isBelowDates: Boolean(block.dates),
      isWholeLine: line.cells.length === 1,
    });
  } else if (type !== 'head' && !block[type]) block[type] = value;
  else if (type === 'head' && !block.place && line.dateRange) block.place = value;
  else block.paragraphs.push({ text: value, isMarked: false });
}

function addHeadLine(blocks, context) {
  const { line, sectionKind } = context;
  const tokens = tokenizeHead(line, sectionKind);
  const lastBlock = blocks.at(-1);
  if (lastBlock && isRestOfTitle(lastBlock, tokens, context)) {
    const head = lastBlock.heads.at(-1);
    head.text = joinWrappedText(head.text, tokens.shift().value);
  }
  if (lastBlock) takeUnknownPlace(lastBlock, context);
  if (lastBlock && isPlaceAboveDates(lastBlock, context)) {
    lastBlock.place = line.text;
    return;
  }
  if (!lastBlock || startsNewBlock(lastBlock, line, tokens)) {
    blocks.push({ ...createBlock(), heads: lastBlock ? takeMisplacedHeads(lastBlock, line) : [] });
  }
  const block = blocks.at(-1);
  tokens.forEach((token) => addToken(block, token, line));
  if (line.dateRange) block.dates = line.dateRange.fields;
}

/** Returns the length from which a line may have wrapped. Only a side column stacks every date. */
function getFullLength(lines) {
  const longestLength = lines.reduce(
    (length, line) => Math.max(length, line.dateRange ? 0 : line.text.length),
    0,
  );
  const dateLines = lines.filter(({ dateRange }) => dateRange);
  const isSideColumn =
    dateLines.length > 0 && dateLines.every(({ text, dateRange }) => dateRange.text === text);
  return Math.max(MIN_FULL_LINE_LENGTH / (isSideColumn ? 2 : 1), longestLength * FULL_LINE_SHARE);
}

/** @returns {EntryBlock[]} */
export function splitEntries(lines, sectionKind) {
  const section = {
    sectionKind,
    fullLength: getFullLength(lines),
    isDated: lines.some(hasEntryDates),
  };
  const blocks = [];
  let paragraph = null;
  lines.forEach((line, index) => {
    const nextLines = lines.slice(index + 1, index + 1 + MAX_HEAD_LINE_COUNT);
    const context = { ...section, line, previousLine: lines[index - 1], nextLines };
    if (paragraph && isContinuation(context)) {
      paragraph.text = joinWrappedText(paragraph.text, line.text);
    } else if (line.isMarked || isProse(line) || isShortDescription(blocks.at(-1), context)) {
      if (blocks.length === 0) blocks.push(createBlock());
      paragraph = { text: line.text, isMarked: line.isMarked };
      blocks.at(-1).paragraphs.push(paragraph);
    } else {
      paragraph = null;
      addHeadLine(blocks, context);
    }
  });
  return blocks;
}
