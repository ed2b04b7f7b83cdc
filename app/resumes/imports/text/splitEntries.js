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
 * @property {{ text: string, hasDates: boolean, isWholeLine: boolean }[]} heads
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
const SENTENCE_END_PATTERN = /[.!?]["”)]?$/;
const UNFINISHED_PATTERN = /(?:[,;&/-]| (?:and|or|of|to|the|a|for|with|in|by|at|on|from))$/;
const MAX_HEAD_WORD_COUNT = 12;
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

/** True if `line` is the rest of the paragraph that `previousLine` belongs to. */
function isContinuation({ line, previousLine, nextLine, fullLength, sectionKind }) {
  const { text, dateRange } = line;
  if (
    line.isMarked ||
    dateRange?.text === text ||
    (dateRange?.text.includes(' ') && !/^\p{Ll}/u.test(text))
  )
    return false;
  if (UNFINISHED_PATTERN.test(previousLine.text)) return true;
  const isPreviousFull = previousLine.text.length + text.split(' ')[0].length >= fullLength;
  const isPreviousFinished = SENTENCE_END_PATTERN.test(previousLine.text);
  if (/^\p{Ll}+(?:[ ,.;-]|$)/u.test(text) && !isWebAddress(text))
    return isPreviousFull || !isPreviousFinished;
  if (!isPreviousFull) return false;
  if (isProse(line) || endsSentence(text)) return !isPreviousFinished || previousLine.isMarked;
  if (isPreviousFinished || dateRange || isPlaceName(text)) return false;
  return (
    !nextLine ||
    nextLine.isMarked ||
    (rateAsTitle(text, sectionKind) === 0 && getLowercaseShare(text) > 0.5)
  );
}

/** Returns the parts of an entry's head line: { type, value } in reading order. */
function tokenizeHead({ cells, dateRange, text }, sectionKind) {
  const tokens = [];
  const wholeCells =
    dateRange && !cells.some((cell) => cell.includes(dateRange.text)) ? [text] : cells;
  for (const cell of wholeCells) {
    let rest = dateRange ? trimSeparators(cell.replace(dateRange.text, '')) : cell;
    const grade = sectionKind === 'education' && GRADE_PATTERN.exec(rest);
    if (grade) rest = rest.slice(0, grade.index);
    if (isWebAddress(rest)) tokens.push({ type: 'url', value: rest });
    else if (rest) tokens.push({ type: isPlaceName(rest) ? 'place' : 'head', value: rest });
    if (grade) tokens.push({ type: 'level', value: grade[1] });
  }
  return tokens;
}

/** A second title or a second date range shows that the latest head belongs to a new entry. */
function startsNewBlock(block, line, tokens) {
  const headCount = tokens.filter(({ type }) => type === 'head').length;
  if (line.dateRange && block.dates) return true;
  if (headCount === 0) return false;
  return block.paragraphs.length > 0 || Boolean(block.url) || block.heads.length + headCount > 2;
}

function addToken(block, { type, value }, line) {
  const isName = type === 'head' || (type === 'place' && block.place);
  if (type === 'head' && block.heads.length === 2 && !block.place) block.place = value;
  else if (isName && block.heads.length < 2) {
    block.heads.push({
      text: value,
      hasDates: Boolean(line.dateRange),
      isWholeLine: line.cells.length === 1,
    });
  } else if (type !== 'head' && !block[type]) block[type] = value;
  else block.paragraphs.push({ text: value, isMarked: false });
}

function addHeadLine(blocks, line, sectionKind) {
  const tokens = tokenizeHead(line, sectionKind);
  const previousBlock = blocks.at(-1);
  const isSecondPlace =
    tokens[0]?.type === 'place' && previousBlock?.place && previousBlock.heads.length === 2;
  if (!previousBlock || isSecondPlace || startsNewBlock(previousBlock, line, tokens)) {
    const block = createBlock();
    const lastHead = previousBlock?.heads.at(-1);
    const isLastHeadMisplaced =
      previousBlock?.heads.length === 2 &&
      previousBlock.paragraphs.length === 0 &&
      previousBlock.headCountAtDates === 1 &&
      !lastHead.hasDates &&
      line.dateRange?.text === line.text &&
      !previousBlock.heads[0].hasDates;
    if (isLastHeadMisplaced) block.heads.push(previousBlock.heads.pop());
    blocks.push(block);
  }
  const block = blocks.at(-1);
  tokens.forEach((token) => addToken(block, token, line));
  if (line.dateRange)
    Object.assign(block, { dates: line.dateRange.fields, headCountAtDates: block.heads.length });
}

/** @returns {EntryBlock[]} */
export function splitEntries(lines, sectionKind) {
  const longestLength = Math.max(...lines.map((line) => (line.dateRange ? 0 : line.text.length)));
  const fullLength = Math.max(MIN_FULL_LINE_LENGTH, longestLength * FULL_LINE_SHARE);
  const blocks = [];
  let paragraph = null;
  lines.forEach((line, index) => {
    const context = {
      line,
      previousLine: lines[index - 1],
      nextLine: lines[index + 1],
      fullLength,
      sectionKind,
    };
    if (paragraph && isContinuation(context)) {
      paragraph.text = joinWrappedText(paragraph.text, line.text);
    } else if (line.isMarked || isProse(line)) {
      if (blocks.length === 0) blocks.push(createBlock());
      paragraph = { text: line.text, isMarked: line.isMarked };
      blocks.at(-1).paragraphs.push(paragraph);
    } else {
      paragraph = null;
      addHeadLine(blocks, line, sectionKind);
    }
  });
  return blocks;
}
