import {
  getFittingScale,
  listWords,
  measureCardText,
  scaleTextStyle,
  wrapCardText,
} from './wrapCardText';

/**
 * One row of a card face. Without `texts` it reserves `minHeight` for artwork.
 * @typedef {object} Block
 * @property {string} key
 * @property {string[]} [texts] Each starts a line, unless `separator` joins it to the previous one.
 * @property {string} [separator]
 * @property {object} [style] A React Native text style without `lineHeight`.
 * @property {number} [width] Defaults to the width of the arrangement.
 * @property {{ text: string, style: object, width: number }} [marker] Hangs before the first line.
 * @property {number} [gap] The space above the block.
 * @property {number} [minHeight]
 * @property {number} [leading] The distance between baselines, in em.
 * @property {number} [minScale] The text shrinks to this scale before it wraps.
 * @property {number} [maxLineCount] More lines ask for the next arrangement.
 * @property {boolean} [isFlexible] The block takes a share of the free height.
 */

const DEFAULT_LEADING = 1.35;
// Arabic, Indic and CJK characters are taller than Latin ones.
const TALL_SCRIPT_PATTERN = /[\u0590-\u1cff\u2e80-\uffff]/;
const TALL_SCRIPT_LEADING = 1.4;

function joinIntoLines(texts, { style, width, separator }) {
  const lines = [];
  let isLastLineWhole = false;
  for (const [textIndex, text] of texts.entries()) {
    const joinedText = separator && isLastLineWhole && lines.at(-1).text + separator + text;
    if (joinedText && measureCardText(joinedText, style) <= width) {
      lines.at(-1).text = joinedText;
      continue;
    }
    const wrappedLines = wrapCardText(text, style, width);
    lines.push(...wrappedLines.map((line) => ({ text: line, textIndex })));
    isLastLineWhole = wrappedLines.length === 1;
  }
  return lines;
}

/**
 * Returns `block` with its text at `scale` as `lines` [{text, textIndex}], and with the final
 * `style`, `width`, `linePitch`, `gap` and `height`. `isOverflowing` says that a word had to be split
 * or that `maxLineCount` is exceeded.
 * @param {Block} block
 */
export function layOutBlock(block, columnWidth, scale) {
  const { minHeight = 0, minScale = 1, leading = DEFAULT_LEADING, maxLineCount = Infinity } = block;
  const texts = block.texts?.filter(Boolean) ?? [];
  const gap = (block.gap ?? 0) * scale;
  if (texts.length === 0) return { ...block, lines: [], gap: minHeight && gap, height: minHeight };

  const width = (block.width ?? columnWidth) - (block.marker?.width ?? 0);
  const words = texts.flatMap(listWords);
  const lineScale = Math.max(minScale, getFittingScale(texts, block.style, width));
  const wordScale = getFittingScale(words, block.style, width);
  const style = scaleTextStyle(block.style, Math.min(scale, lineScale, wordScale));
  const lines = joinIntoLines(texts, { style, width, separator: block.separator });
  const isTall = texts.some((text) => TALL_SCRIPT_PATTERN.test(text));
  const linePitch = style.fontSize * Math.max(leading, isTall ? TALL_SCRIPT_LEADING : 0);
  return {
    ...block,
    lines,
    style,
    width,
    linePitch,
    gap,
    height: Math.max(minHeight, lines.length * linePitch),
    isOverflowing: lines.length > maxLineCount || getFittingScale(words, style, width) < 0.99,
  };
}
