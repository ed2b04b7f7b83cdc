import { classifyLines } from '../../../app/scanning/fields/classifyLines';

const BODY_HEIGHT = 30;
const HEIGHTS = { '# ': 64, '## ': 42 };
const CHARACTER_WIDTH_RATIO = 0.42;
const LINE_SPACING = 1.1;

/** "{a|b}" is read as a with a runner-up b; "{a||b}" has b as a remote one. */
function parseCharacters(markup) {
  return [...markup.matchAll(/\{(.)(\|+)(.*?)\}|./gu)].map(
    ([character, text, bars, alternative]) => {
      if (!bars) return { text: character, probability: 1, alternatives: [] };
      const probability = bars === '|' ? 0.3 : 0.005;
      return {
        text,
        probability: 1 - probability,
        alternatives: [{ text: alternative, probability }],
      };
    },
  );
}

/**
 * Returns left-aligned lines, one per row. A row is large after "# ", medium after "## ", and
 * leaves a gap when empty. Only a row with a runner-up gets `characters`.
 */
export function createColumn(rows, { x = 40, y = 40, confidence = 0.9995 } = {}) {
  let top = y;
  return rows.flatMap((row) => {
    const [marker] = /^#{1,2} |^/.exec(row);
    const characters = parseCharacters(row.slice(marker.length));
    const text = characters.map((character) => character.text).join('');
    const height = HEIGHTS[marker] ?? BODY_HEIGHT;
    const box = { x, y: top, width: text.length * height * CHARACTER_WIDTH_RATIO, height };
    top += text ? height * LINE_SPACING : 2 * height;
    return text ? [{ text, box, confidence, ...(row.includes('{') && { characters }) }] : [];
  });
}

/** Returns the fields of a card with one column, or two side by side. */
export function classifyRows(leftRows, rightRows = []) {
  return classifyLines([...createColumn(leftRows), ...createColumn(rightRows, { x: 700 })]).fields;
}
