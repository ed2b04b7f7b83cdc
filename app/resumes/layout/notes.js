import { NOTE_SEPARATOR } from '../printedMarks';
import { measureText } from './measureText';
import { getBaseline, getRowsHeight, insetColumn, layOutText, RUN_GAP, stackRows } from './rows';
import { hasRightToLeftText, measureLongestWord } from './wrapText';

// Rows with two styles on a line: a name with its place or dates, or a label with its text.

const MAX_NOTE_FRACTION = 0.45;
const LABEL_GAP_EM = 0.35;
// Wide enough for separate runs in pdf.js, and narrow enough for one line in Poppler.
export const SEPARATOR_GAP_EM = 0.66;

/** Returns `rows` with `otherRows` beside the last of them, and later in the text. */
export function joinRows(rows, otherRows) {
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

/** The width of right-to-left text is an estimate, so the printer positions what follows it. */
const addSuffix = (item, { text, style, width }, gap) => ({
  ...item,
  paragraph: `${item.paragraph} ${text}`,
  suffix: { text, style },
  width: item.width + gap + width,
});

const getSeparatorWidth = (style) =>
  2 * style.size * SEPARATOR_GAP_EM + measureText(NOTE_SEPARATOR, style);

/** Returns `rows` with a separator and `noteItem` after the last item of their last line. */
function appendNote(rows, noteItem, separatorStyle) {
  const { items } = rows.at(-1);
  const lastItem = items.at(-1);
  const separatorWidth = getSeparatorWidth(separatorStyle);
  const x = lastItem.x + lastItem.width;
  const separatorItem = {
    ...noteItem,
    text: NOTE_SEPARATOR,
    paragraph: NOTE_SEPARATOR,
    style: separatorStyle,
    url: null,
    x: x + separatorStyle.size * SEPARATOR_GAP_EM,
    y: lastItem.y,
    width: measureText(NOTE_SEPARATOR, separatorStyle),
  };
  const suffix = { ...noteItem, text: `${NOTE_SEPARATOR} ${noteItem.text}` };
  const endItems = hasRightToLeftText(lastItem.paragraph + noteItem.text)
    ? [addSuffix(lastItem, suffix, separatorWidth)]
    : [lastItem, separatorItem, { ...noteItem, x: x + separatorWidth, y: lastItem.y }];
  return [
    ...rows.slice(0, -1),
    { ...rows.at(-1), items: [...items.slice(0, -1), ...endItems] },
  ].map((row) => ({ ...row, breakKind: undefined }));
}

/** Sets `note` after a separator on the last line of `name`, or below a name that leaves no room. */
export function layOutNameWithNote(name, style, note, noteStyle, column) {
  const nameRows = layOutText(name, style, column);
  const noteRows = layOutText(note, noteStyle, column);
  if (nameRows.length === 0 || noteRows.length !== 1) return [...nameRows, ...noteRows];
  const [noteItem] = noteRows[0].items;
  const nameColumn = insetColumn(column, 0, getSeparatorWidth(noteStyle) + noteItem.width);
  const isFitting = nameRows.at(-1).items[0].width <= nameColumn.width;
  if (!isFitting && measureLongestWord(name, style) > nameColumn.width)
    return [...nameRows, ...noteRows];
  return appendNote(
    isFitting ? nameRows : layOutText(name, style, nameColumn),
    noteItem,
    noteStyle,
  );
}

/**
 * Returns the single row of `rows` with a separator and `note` at its end. Returns null for several
 * rows, for right-to-left text, and for a note that does not fit within `column`.
 * @param {{ text: string, style: object, url?: ?string }} note
 */
export function extendLine(rows, { text, style, url }, separatorStyle, column) {
  const noteRows = layOutText(text, style, column, { url });
  if (rows.length !== 1 || noteRows.length !== 1) return null;
  const { x, width, paragraph } = rows[0].items.at(-1);
  const [noteItem] = noteRows[0].items;
  const end = x + width + getSeparatorWidth(separatorStyle) + noteItem.width;
  if (end > column.x + column.width || hasRightToLeftText(paragraph + text)) return null;
  return appendNote(rows, noteItem, separatorStyle);
}

/** Sets `text` as a paragraph that starts on the last line of `label`. */
export function layOutLabelledText(label, labelStyle, text, style, column) {
  const labelRows = layOutText(label, labelStyle, column);
  if (labelRows.length === 0) return layOutText(text, style, column);
  const labelItem = { ...labelRows.pop().items[0], y: getBaseline(style) };
  const gap = style.size * LABEL_GAP_EM;
  const textRows = layOutText(text, style, column, { indent: labelItem.width + gap });
  const textItems = textRows[0]?.items ?? [];
  const items =
    textItems.length > 0 && hasRightToLeftText(label)
      ? [addSuffix(labelItem, textItems[0], gap)]
      : [labelItem, ...textItems];
  return [...labelRows, { items, height: style.lineHeight, gap: 0 }, ...textRows.slice(1)];
}
