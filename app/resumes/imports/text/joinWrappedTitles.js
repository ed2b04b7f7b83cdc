import { countWords, getLowercaseShare, isWebAddress } from './classifyText';
import { canWrap, endsSentence, isLeftOpen } from './lineFeatures';
import { joinWrappedText } from './splitLines';

// The title of an award, project or publication wraps, and its dates are then on its last line.

const MIN_WRAPPED_TITLE_LENGTH = 40;
// Without another sign, a title takes this length to wrap.
const MIN_FULL_TITLE_LENGTH = 50;
// Letters differ in width, so a full line can have fewer of them than another line.
const FULL_LINE_SHARE = 0.85;
const MAX_TITLE_LOWERCASE_SHARE = 0.25;
// A shorter line that ends in a year can be the end of a sentence, as in "SQL Server 2008".
const MIN_TITLE_WORD_COUNT = 8;

const startsInLowercase = ({ text }) => /^\p{Ll}/u.test(text);
const isTitleCase = ({ text }) => getLowercaseShare(text) <= MAX_TITLE_LOWERCASE_SHARE;
const endsInDates = ({ text, dateRange, isMarked }) =>
  !isMarked && Boolean(dateRange) && text !== dateRange.text && text.endsWith(dateRange.text);

/** True if `lines[index]` is part of the title that goes on in the next line. */
function isTitlePart(lines, index, wrapLength) {
  const [previousLine, line, nextLine] = [-1, 0, 1].map((offset) => lines[index + offset]);
  if (!line || line.isMarked || line.dateRange || line.cells.length > 1) return false;
  if (isWebAddress(line.text) || endsSentence(line.text)) return false;
  if (!canWrap(line, nextLine, MIN_WRAPPED_TITLE_LENGTH)) return false;
  if (!previousLine || isLeftOpen(line.text, nextLine.text) || startsInLowercase(nextLine))
    return true;
  // The line below an entry's dates is its issuer or publisher.
  return !previousLine.dateRange && isTitleCase(line) && canWrap(line, nextLine, wrapLength);
}

/** Returns the index of the first line of the title that ends at `endIndex`. */
function findTitleStart(lines, endIndex, wrapLength) {
  let startIndex = endIndex;
  for (let index = endIndex - 1; isTitlePart(lines, index, wrapLength); index -= 1) {
    if (!startsInLowercase(lines[index])) startIndex = index;
  }
  return startIndex;
}

/**
 * Returns `lines` with each dated title as one line. A long one has `startsEntry`.
 * @param {import('./splitLines').Line[]} lines
 */
export function joinWrappedTitles(lines) {
  const titleLengths = lines
    .filter(endsInDates)
    .map(({ text, dateRange }) => text.length - dateRange.text.length);
  const wrapLength = Math.max(
    MIN_FULL_TITLE_LENGTH,
    Math.max(0, ...titleLengths) * FULL_LINE_SHARE,
  );
  const joinedLines = [];
  lines.forEach((line, index) => {
    if (!endsInDates(line)) {
      joinedLines.push(line);
      return;
    }
    const partCount = index - findTitleStart(lines, index, wrapLength);
    const parts = joinedLines.splice(joinedLines.length - partCount).map(({ text }) => text);
    const prependParts = (text) => [...parts, text].reduce(joinWrappedText);
    const isLongTitle = isTitleCase(line) && countWords(line.text) >= MIN_TITLE_WORD_COUNT;
    joinedLines.push({
      ...line,
      text: prependParts(line.text),
      cells: [prependParts(line.cells[0]), ...line.cells.slice(1)],
      startsEntry: partCount > 0 || isLongTitle,
    });
  });
  return joinedLines;
}
