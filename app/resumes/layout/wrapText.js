import { measureText } from './measureText';

// Below this size, in pixels, an overlong word is split instead of reduced further.
const MIN_FONT_SIZE = 7;
// Control characters other than white space print as boxes.
const BLANK_PATTERN = /[\u0000-\u0020\u007f\u2028\u2029]+/g;
const IRREGULAR_TEXT_PATTERN = /[^ -~]|^ | $| {2}/;
const SOFT_HYPHEN_PATTERN = /\u00ad/g;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
// A line may end after a space, except that text extraction drops a hyphen at the end of a line and
// takes a dash at its start for a list marker. Chinese and Japanese break between characters.
const BREAK_PATTERN =
  /(?<=[^-] )(?![-–—•▪◦›|](?: |$))|(?<=[\u3001-\u3002\u3040-\u30ff\u4e00-\u9fff，])(?=[\u3040-\u30fb\u4e00-\u9fff])/;
const GRAPHEME_PATTERN = /\P{M}\p{M}*/gu;

export const hasRightToLeftText = (text) => RIGHT_TO_LEFT_PATTERN.test(text);

const normalizeText = (text) =>
  text.normalize('NFC').replace(SOFT_HYPHEN_PATTERN, '').replace(BLANK_PATTERN, ' ').trim();

/** Returns { text, style } as they are printed. */
export function prepareText(text, style) {
  const isRegular = !IRREGULAR_TEXT_PATTERN.test(text);
  const cleanText = isRegular ? text : normalizeText(text);
  return {
    text: style.isUppercase ? cleanText.toUpperCase() : cleanText,
    // Letter spacing would break the joins of Arabic.
    style: !isRegular && hasRightToLeftText(text) ? { ...style, letterSpacing: 0 } : style,
  };
}

/** Returns the width of the widest part of `text` that must stay on one line. */
export function measureLongestWord(sourceText, sourceStyle) {
  const { text, style } = prepareText(sourceText, sourceStyle);
  return text
    .split(BREAK_PATTERN)
    .reduce((width, word) => Math.max(width, measureText(word.trimEnd(), style)), 0);
}

function splitIntoWords(text, style, width) {
  return text.split(BREAK_PATTERN).flatMap((word) => {
    const wordWidth = measureText(word.trimEnd(), style);
    if ((wordWidth * MIN_FONT_SIZE) / style.size <= width) return { word, wordWidth };
    return word
      .match(GRAPHEME_PATTERN)
      .map((grapheme) => ({ word: grapheme, wordWidth: measureText(grapheme.trimEnd(), style) }));
  });
}

function createLine(text, textWidth, style, width) {
  if (textWidth <= width) return { text: text.trimEnd(), width: textWidth, style };
  return {
    text: text.trimEnd(),
    width,
    style: { ...style, size: (style.size * width) / textWidth },
  };
}

/**
 * Returns the lines of `sourceText` as [{ text, width, style }], none for blank text. A word wider
 * than `width` gets a line of its own in smaller type, so that an address stays whole. The first
 * line is shorter by `indent`, and is empty when the first word does not fit there.
 */
export function wrapText(sourceText, sourceStyle, width, indent = 0) {
  const { text, style } = prepareText(sourceText, sourceStyle);
  if (!text) return [];
  const textWidth = measureText(text, style);
  if (indent + textWidth <= width) return [{ text, width: textWidth, style }];

  const spaceWidth = measureText(' ', style);
  const lines = [];
  let lineText = '';
  let lineWidth = 0;
  for (const { word, wordWidth } of splitIntoWords(text, style, width)) {
    const lineIndent = lines.length === 0 ? indent : 0;
    const nextWidth = lineWidth + (lineText.endsWith(' ') ? spaceWidth : 0) + wordWidth;
    if ((lineText || lineIndent) && lineIndent + nextWidth > width) {
      lines.push(createLine(lineText, lineWidth, style, width));
      lineText = word;
      lineWidth = wordWidth;
    } else {
      lineText += word;
      lineWidth = nextWidth;
    }
  }
  return [...lines, createLine(lineText, lineWidth, style, width)];
}
