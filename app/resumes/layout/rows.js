import { sumBy } from '../../utils/numbers';
import { wrapText } from './wrapText';

/**
 * One thing to draw, in pixels. Layout runs left to right; a right-to-left page is mirrored last.
 * @typedef {object} Item
 * @property {'text' | 'box' | 'outline' | 'photo'} type
 * @property {number} x
 * @property {number} y The baseline of text, otherwise the top.
 * @property {number} width
 * @property {number} [height] Of all but text.
 * @property {string} [text] One line.
 * @property {import('../design').TextStyle} [style]
 * @property {'left' | 'center' | 'right'} [align] The part of the text that stays fixed when the
 *   printed width differs from `width`.
 * @property {string} [paragraph] The text that the line is part of, which decides its direction.
 * @property {?string} [url]
 * @property {{ text: string, style: object }} [suffix] Follows `text` at its printed width, and is
 *   part of `width`.
 * @property {string} [color] Of a box or outline.
 * @property {number[]} [radii] Of a box or photo, clockwise from the top left.
 * @property {{ path: string, x: number }[]} [glyphs] Of an outline, in font units.
 *
 * The unit of pagination. The `y` of its items is relative to its top.
 * @typedef {object} Row
 * @property {Item[]} items
 * @property {number} height
 * @property {number} gap The space above it, unless it starts a page.
 * @property {'job' | 'entry' | 'paragraph' | 'line' | 'remnant'} [breakKind] What the row starts,
 *   if a page may break above it. A 'remnant' would part a lone line, or an entry's head, from the rest.
 * @property {boolean} [startsSection]
 *
 * @typedef {{ x: number, width: number }} Column
 */

// Half the height of a capital, in em, which centers text in its line.
const BASELINE_OFFSET = 0.36;
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };
// Text extraction joins two runs that are closer than about one character.
export const RUN_GAP = 18;
const MIN_LINES_AT_BREAK = 2;
// Poppler copies lines of one size as one block if their baselines are under 1.5 em apart.
const MAX_BLOCK_LEADING = 1.49;

/** Returns `style` with lines so close that no other column's text is copied between them. */
export const limitLeading = (style) => ({
  ...style,
  lineHeight: Math.min(style.lineHeight, Math.floor(style.size * MAX_BLOCK_LEADING)),
});

export const getBaseline = ({ lineHeight, size }) =>
  Math.round(lineHeight / 2 + size * BASELINE_OFFSET);

export const insetColumn = ({ x, width }, left, right = 0) => ({
  x: x + left,
  width: width - left - right,
});

export const createBox = (x, y, width, height, color, radius = 0) => ({
  type: 'box',
  x,
  y,
  width,
  height,
  color,
  radii: Array(4).fill(radius),
});

const moveItems = (items, offset) => items.map((item) => ({ ...item, y: item.y + offset }));

/** Returns `rows` with `properties` assigned to the first. */
export const updateFirstRow = ([firstRow, ...otherRows], properties) =>
  firstRow ? [{ ...firstRow, ...properties }, ...otherRows] : [];

export const getRowsHeight = (rows) => sumBy(rows, (row) => row.gap + row.height);

/** Returns the items of `rows`, placed one below another from `top`. */
export function stackRows(rows, top) {
  let bottom = top;
  return rows.flatMap(({ gap, height, items }) => {
    bottom += gap + height;
    return moveItems(items, bottom - height);
  });
}

function getLineBreakKind(index, lineCount) {
  if (index === 0) return undefined;
  return Math.min(index, lineCount - index) >= MIN_LINES_AT_BREAK ? 'line' : 'remnant';
}

/** Returns one row for each line of `text`. */
export function layOutText(text, style, column, { align = 'left', url = null, indent = 0 } = {}) {
  const lines = wrapText(text, style, column.width, indent);
  return lines.map((line, index) => {
    const lineIndent = index === 0 ? indent : 0;
    const x = column.x + lineIndent + (column.width - line.width) * ALIGNMENT_FRACTIONS[align];
    const item = { ...line, type: 'text', x, y: getBaseline(style), align, paragraph: text, url };
    return {
      items: line.text ? [item] : [],
      height: style.lineHeight,
      gap: 0,
      breakKind: getLineBreakKind(index, lines.length),
    };
  });
}
