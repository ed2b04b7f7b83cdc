import { sumBy } from '../../utils/numbers';
import { NOTE_SEPARATOR } from '../printedMarks';
import { measureText } from './measureText';
import { hasRightToLeftText, measureLongestWord, wrapText } from './wrapText';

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
const MAX_NOTE_FRACTION = 0.45;
const MIN_LINES_AT_BREAK = 2;
const LABEL_GAP_EM = 0.35;
// Wide enough for separate runs in pdf.js, and narrow enough for one line in Poppler.
const SEPARATOR_GAP_EM = 0.66;
// Poppler copies lines of one size as one block if their baselines are under 1.5 em apart.
const MAX_BLOCK_LEADING = 1.49;

/** Returns `style` with lines so close that no other column's text is copied between them. */
export const limitLeading = (style) => ({
  ...style,
  lineHeight: Math.min(style.lineHeight, Math.floor(style.size * MAX_BLOCK_LEADING)),
});

const getBaseline = ({ lineHeight, size }) => Math.round(lineHeight / 2 + size * BASELINE_OFFSET);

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

/** Returns `rows` with `otherRows` beside the last of them, and later in the text. */
function joinRows(rows, otherRows) {
  if (rows.length === 0 || otherRows.length === 0) return [...rows, ...otherRows];
  const offset =
    getRowsHeight(rows.slice(0, -1)) + rows.at(-1).items[0].y - otherRows[0].items[0].y;
  const items = [...stackRows(rows, 0), ...stackRows(otherRows, offset)];
  const otherHeight = otherRows.length > 1 ? offset + getRowsHeight(otherRows) : 0;
  return [{ items, height: Math.max(getRowsHeight(rows), otherHeight), gap: 0 }];
}

/** Sets `note` at the right of `text`, or below it when a word of either would not fit. */
export function layOutTextWithNote(text, style, note, noteStyle, column) {
  const maxNoteWidth = Math.max(
    column.width * MAX_NOTE_FRACTION,
    measureLongestWord(note, noteStyle),
  );
  const noteColumn = insetColumn(column, column.width - maxNoteWidth);
  const noteRows = layOutText(note, noteStyle, noteColumn, { align: 'right' });
  if (noteRows.length === 0) return layOutText(text, style, column);
  const noteWidth = Math.max(...noteRows.map(({ items }) => items[0].width));
  const textColumn = insetColumn(column, 0, noteWidth + RUN_GAP);
  if (measureLongestWord(text, style) > textColumn.width)
    return [...layOutText(text, style, column), ...layOutText(note, noteStyle, column)];
  return joinRows(layOutText(text, style, textColumn), noteRows);
}

/** Sets `note` after a separator on the last line of `name`, or below a name that leaves no room. */
export function layOutNameWithNote(name, style, note, noteStyle, column) {
  const nameRows = layOutText(name, style, column);
  const noteRows = layOutText(note, noteStyle, column);
  if (nameRows.length === 0 || noteRows.length !== 1) return [...nameRows, ...noteRows];
  const [noteItem] = noteRows[0].items;
  const gap = hasRightToLeftText(name + note) ? RUN_GAP : noteStyle.size * SEPARATOR_GAP_EM;
  const noteOffset = 2 * gap + measureText(NOTE_SEPARATOR, noteStyle);
  const nameColumn = insetColumn(column, 0, noteOffset + noteItem.width);
  const isFitting = nameRows.at(-1).items[0].width <= nameColumn.width;
  if (!isFitting && measureLongestWord(name, style) > nameColumn.width)
    return [...nameRows, ...noteRows];

  const rows = isFitting ? nameRows : layOutText(name, style, nameColumn);
  const [{ x, y, width }] = rows.at(-1).items;
  const [separatorItem] = layOutText(NOTE_SEPARATOR, noteStyle, column)[0].items;
  rows
    .at(-1)
    .items.push(
      { ...separatorItem, x: x + width + gap, y },
      { ...noteItem, x: x + width + noteOffset, y },
    );
  return rows.map((row) => ({ ...row, breakKind: undefined }));
}

/** Sets `text` as a paragraph that starts on the last line of `label`. */
export function layOutLabelledText(label, labelStyle, text, style, column) {
  const labelRows = layOutText(label, labelStyle, column);
  if (labelRows.length === 0) return layOutText(text, style, column);
  const [labelItem] = labelRows.pop().items;
  // The width of text in a fallback font is an estimate, so it is safe only with a wider gap.
  const gap = hasRightToLeftText(label) ? RUN_GAP : style.size * LABEL_GAP_EM;
  const textRows = layOutText(text, style, column, { indent: labelItem.width + gap });
  const items = [{ ...labelItem, y: getBaseline(style) }, ...(textRows[0]?.items ?? [])];
  return [...labelRows, { items, height: style.lineHeight, gap: 0 }, ...textRows.slice(1)];
}
