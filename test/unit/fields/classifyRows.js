import { classifyLines } from '../../../app/scanning/fields/classifyLines';

const BODY_HEIGHT = 30;
const HEIGHTS = { '# ': 64, '## ': 42 };
const CHARACTER_WIDTH_RATIO = 0.42;
const LINE_SPACING = 1.1;

/**
 * Returns left-aligned lines, one per row. A row is large after "# ", medium after "## ", and
 * leaves a gap when empty.
 */
export function createColumn(rows, { x = 40, y = 40, confidence = 0.99 } = {}) {
  let top = y;
  return rows.flatMap((row) => {
    const [marker] = /^#{1,2} |^/.exec(row);
    const text = row.slice(marker.length);
    const height = HEIGHTS[marker] ?? BODY_HEIGHT;
    const box = { x, y: top, width: text.length * height * CHARACTER_WIDTH_RATIO, height };
    top += text ? height * LINE_SPACING : 2 * height;
    return text ? [{ text, box, confidence }] : [];
  });
}

/** Returns the fields of a card with one column, or two side by side. */
export function classifyRows(leftRows, rightRows = []) {
  return classifyLines([...createColumn(leftRows), ...createColumn(rightRows, { x: 700 })]).fields;
}
