import { countWords, getLowercaseShare, isWebAddress } from './classifyText';
import { joinWrappedText } from './splitLines';

const CASELESS_LETTER_PATTERN = /\p{Lo}/u;
const MAX_HEADLINE_WORD_COUNT = 14;
const MIN_WRAPPED_LINE_LENGTH = 50;
const MIN_WRAPPED_WORD_COUNT = 7;
const MIN_LOWERCASE_WORD_COUNT = 4;

const isProse = (text) =>
  countWords(text) > MAX_HEADLINE_WORD_COUNT || /(?: \p{L}*\p{Ll}{3}| \d+)[.!]$/u.test(text);
const countLowercaseWords = (text) => text.match(/ \p{Ll}/gu)?.length ?? 0;

/** Returns { summary, otherLines }. A paragraph ends at a full stop, or else is no short headline. */
export function takeSummary(lines) {
  const isText = (line) =>
    line?.cells.length === 1 && !line.text.includes('@') && !isWebAddress(line.text);
  const otherLines = [];
  let summary = '';
  let isUnfinished = false;
  lines.forEach((line, index) => {
    const { text } = line;
    const nextText = isText(lines[index + 1]) ? lines[index + 1].text : '';
    const isLong = countWords(text) >= MIN_WRAPPED_WORD_COUNT;
    const isWrapped =
      isLong &&
      (isProse(nextText) ||
        countWords(nextText) >= MIN_WRAPPED_WORD_COUNT ||
        /^\p{Ll}/u.test(nextText) ||
        / (?:of|and|in|the|with|for)$/.test(text));
    const continuesProse = isWrapped || (isLong && (summary || /\p{Ll}{3}\. \p{Lu}/u.test(text)));
    const isParagraph =
      isProse(text) ||
      (continuesProse &&
        (getLowercaseShare(text) >= 0.3 ||
          countLowercaseWords(text) >= MIN_LOWERCASE_WORD_COUNT ||
          CASELESS_LETTER_PATTERN.test(text))) ||
      (isUnfinished &&
        (isLong ||
          text.length >= MIN_WRAPPED_LINE_LENGTH ||
          summary.endsWith(',') ||
          /^\p{Ll}+ /u.test(nextText) ||
          /^\p{Ll}|\.$/u.test(text)));
    const isSummaryLine = index > 0 && isText(line) && isParagraph;
    if (isSummaryLine) summary = joinWrappedText(summary, text);
    else otherLines.push(line);
    isUnfinished = isSummaryLine && !/[.!?]$/.test(text);
  });
  return { summary, otherLines };
}
