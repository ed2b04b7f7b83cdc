import { CJK_PATTERN, countMatches } from '../vocabulary/words';
import {
  getBoundingBox,
  getHorizontalGap,
  getVerticalGap,
  groupIntoRows,
  sortInReadingOrder,
} from './layout';

const MAX_WORD_GAP_LINES = 0.45;
const MAX_DETAIL_WORD_GAP_LINES = 0.9;
const MAX_CJK_CHARACTER_GAP_LINES = 1.6;
const MAX_COLUMN_INDENT_LINES = 0.3;
const MAX_COLUMN_GAP_LINES = 1;
const MAX_WORD_HEIGHT_RATIO = 1.45;
const MAX_HEIGHT_IN_CHARACTER_WIDTHS = 3.2;
const LONG_NUMBER_PATTERN = /(?:\d[ ().-]{0,2}){10}/;
const WIDE_CHARACTER_PATTERN = new RegExp(CJK_PATTERN, 'g');
const SPACED_CJK_PATTERN = new RegExp(`^(?:${CJK_PATTERN.source} ?){1,2}$`);
const WRAPPED_EMAIL_PATTERN =
  /@[\w-]+[.-]\n(?!www)(?:[a-z-]+\.)*[a-z]{2,3}$|(?:\w@\n|^(?:.*: ?)?[a-z][\w.-]+\n@)[\w.-]+\.[a-z]{2,3}$/i;
const LETTER_SPACED_PATTERN = /^(?=.*(?:\p{L} ){4})(?:\S{1,2} ){4,}\S{1,2}$/u;
const CERTAIN_READING = { probability: 1 };

/** A slanted line has a tall box, so the character width limits the estimate. */
function estimateTextSize(text, box) {
  const columnCount = Math.max(1, text.length + countMatches(text, WIDE_CHARACTER_PATTERN));
  const isVertical = text.length > 2 && box.height > box.width;
  const [length, height] = isVertical ? [box.height, box.width] : [box.width, box.height];
  return Math.max(1, Math.min(height, (MAX_HEIGHT_IN_CHARACTER_WIDTHS * length) / columnCount));
}

function getMaxWordGap(texts, isColumnStart) {
  // The characters of a Chinese, Japanese or Korean name are set far apart.
  if (texts.every((text) => SPACED_CJK_PATTERN.test(text))) return MAX_CJK_CHARACTER_GAP_LINES;
  const isWordsAndNumber =
    texts.every((text) => text.length > 1 && !text.includes('@')) &&
    texts.some((text) => /\d/.test(text)) &&
    !texts.some((text) => LONG_NUMBER_PATTERN.test(text));
  return isWordsAndNumber && !isColumnStart ? MAX_DETAIL_WORD_GAP_LINES : MAX_WORD_GAP_LINES;
}

/** Whether one of `words` starts just above or below the start of `word`. */
function startsColumn(word, words) {
  return words.some(
    (other) =>
      other !== word &&
      Math.abs(other.box.x - word.box.x) < MAX_COLUMN_INDENT_LINES * word.box.height &&
      getVerticalGap(word, other) < MAX_COLUMN_GAP_LINES,
  );
}

function isNextWord(previous, next, words) {
  const heights = [previous.box.height, next.box.height];
  return (
    previous.isUnreadable === next.isUnreadable &&
    getHorizontalGap(previous, next) <
      getMaxWordGap([previous.text, next.text], startsColumn(next, words)) &&
    Math.max(...heights) < MAX_WORD_HEIGHT_RATIO * Math.min(...heights)
  );
}

function joinSegments(segments, separator) {
  const text = segments.map((segment) => segment.text).join(separator);
  const box = getBoundingBox(segments);
  return {
    kind: 'text',
    text,
    readings: segments.flatMap(({ readings }, index) =>
      index > 0 && separator ? [CERTAIN_READING, ...readings] : readings,
    ),
    box,
    size: estimateTextSize(text, box),
    confidence: Math.min(...segments.map(({ confidence }) => confidence)),
    lineIndexes: segments.flatMap(({ lineIndexes }) => lineIndexes),
    isUnreadable: segments[0].isUnreadable,
  };
}

/** Returns runs of consecutive `items`, in which each `continuesRun(previous, item)`. */
export function groupRuns(items, continuesRun) {
  const runs = [];
  items.forEach((item, index) => {
    if (index > 0 && continuesRun(items[index - 1], item)) runs.at(-1).push(item);
    else runs.push([item]);
  });
  return runs;
}

/** Returns "DESIGNER" for "D E S I G N E R". */
function removeLetterSpacing(segment) {
  const { text, readings } = segment;
  if (!LETTER_SPACED_PATTERN.test(text)) return segment;
  return {
    ...segment,
    text: text.replace(/ /g, ''),
    readings: readings.filter((_, index) => text[index] !== ' '),
  };
}

/**
 * Returns one segment for each printed line of the repaired `lines`, in reading order. Words that
 * were detected separately are joined, as is an email address that wraps.
 * @returns {import('../shapes').Segment[]}
 */
export function createSegments(lines) {
  const words = lines
    .map(({ text, readings, box, confidence = 1, isUnreadable = false }, index) => ({
      text,
      readings,
      box,
      confidence,
      isUnreadable,
      lineIndexes: [index],
    }))
    .filter(({ text, isUnreadable }) => text !== '' || isUnreadable);
  const segments = groupIntoRows(words)
    .flatMap((row) => groupRuns(row, (previous, next) => isNextWord(previous, next, words)))
    .map((run) => removeLetterSpacing(joinSegments(run, ' ')));
  const isWrappedEmail = (first, second) =>
    WRAPPED_EMAIL_PATTERN.test(`${first.text}\n${second.text}`);
  return groupRuns(sortInReadingOrder(segments), isWrappedEmail).map((run) =>
    run.length > 1 ? joinSegments(run, '') : run[0],
  );
}
