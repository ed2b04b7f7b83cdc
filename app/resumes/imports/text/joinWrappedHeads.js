import { isPlaceName, rateAsTitle } from './classifyText';
import { isDatesOnly } from './detachedDates';
import { joinWrappedText } from './splitLines';

const MAX_NARROW_LINE_LENGTH = 36;
const MAX_HEAD_COUNT = 2;
const MAX_WRAPPED_LINE_COUNT = 6;
const LINKING_END_PATTERN = /(?:[,&–-]| \p{Ll}{2,3})$/u;

/** Returns how likely `text` is the rest of `previousText`. A longer line is nearer the margin. */
function rateAsContinuation(previousText, text, sectionKind) {
  const isLinked = LINKING_END_PATTERN.test(previousText) || /^[\p{Ll}(&]/u.test(text);
  const rating = rateAsTitle(text, sectionKind);
  const isOwnName = rating !== 0 && (rating > 0 || text.includes(' '));
  return (
    2 * isLinked -
    isOwnName +
    (previousText.length + text.split(' ')[0].length) / MAX_NARROW_LINE_LENGTH
  );
}

/** Returns at most two names, of which `texts` are the wrapped lines. */
function joinIntoTwoNames(texts, sectionKind) {
  if (texts.length <= MAX_HEAD_COUNT) return texts;
  const ratings = texts
    .slice(1)
    .map((text, index) => rateAsContinuation(texts[index], text, sectionKind));
  const index = ratings.indexOf(Math.max(...ratings));
  const joinedText = joinWrappedText(texts[index], texts[index + 1]);
  return joinIntoTwoNames(
    [...texts.slice(0, index), joinedText, ...texts.slice(index + 2)],
    sectionKind,
  );
}

function joinLines(lines, sectionKind) {
  const texts = lines.map(({ text }) => text);
  return joinIntoTwoNames(texts, sectionKind).map((text) => ({ ...lines[0], text, cells: [text] }));
}

/**
 * In a side column an entry's two names wrap, and its dates follow on a line of their own. Returns
 * `lines` with at most two names above each such line.
 */
export function joinWrappedHeads(lines, sectionKind) {
  const isNarrow = lines.every(({ text }) => text.length <= MAX_NARROW_LINE_LENGTH * 1.25);
  if (!isNarrow) return lines;
  const joinedLines = [];
  let run = [];
  for (const line of lines) {
    const isName =
      !line.isMarked &&
      !line.dateRange &&
      !/[:/]|\.$/.test(line.text) &&
      !(run.length === 0 && /^\p{Ll}/u.test(line.text));
    if (isName) {
      run.push(line);
      continue;
    }
    const names = run.filter(
      (other, index) => !isPlaceName(other.text) || LINKING_END_PATTERN.test(run[index - 1]?.text),
    );
    const places = run.filter((other) => !names.includes(other));
    const isWrapped =
      isDatesOnly(line) &&
      names.length > MAX_HEAD_COUNT &&
      run.length <= MAX_WRAPPED_LINE_COUNT &&
      !joinedLines.at(-1)?.isMarked;
    joinedLines.push(...(isWrapped ? [...joinLines(names, sectionKind), ...places] : run), line);
    run = [];
  }
  return [...joinedLines, ...run];
}
