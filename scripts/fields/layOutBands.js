import { joinParts } from '../../dev/cards/designs/parseDesign';

/**
 * @typedef {object} Column
 * @property {Row[][]} blocks
 * @property {number} alignment 0 is left, 0.5 centered and 1 right.
 * @property {number} position Where its lines are aligned, as a fraction of the card's width.
 */

const CARD_WIDTH = 1050;
export const BODY_HEIGHT = 32;
const WIDE_CHARACTER_PATTERN = /[\u3000-\ud7af]/g;

function measureWidth(text, height, widthRatio) {
  const capitalCount = text.match(/\p{Lu}/gu)?.length ?? 0;
  const wideCount = text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0;
  return (text.length + 0.3 * capitalCount + wideCount) * height * widthRatio;
}

function createLine({ parts, scale }, style, random) {
  const text = joinParts(parts);
  const isArtwork = random.getBoolean({ junk: 0.9, logo: 0.25 }[parts[0].label] ?? 0.03);
  const minConfidence =
    random.getNumber(isArtwork ? 0.2 : 0.85, 1) ** random.pickItem([0.05, 0.3, 3]);
  const naturalHeight = BODY_HEIGHT * scale * random.getNumber(1 - style.jitter, 1 + style.jitter);
  const naturalWidth = measureWidth(text, BODY_HEIGHT * scale, style.widthRatio);
  const shrinkFactor = Math.max(0.8, Math.min(1, CARD_WIDTH / naturalWidth));
  return {
    text,
    parts,
    minConfidence,
    confidence: 1 - (1 - minConfidence) * (isArtwork ? 0.6 : 0.08),
    box: { width: naturalWidth * shrinkFactor, height: naturalHeight * shrinkFactor },
  };
}

/** Returns the lines of a column that starts at `top`, with x relative to its anchor. */
function layOutColumn(blocks, top, alignment, style, random) {
  let y = top;
  return blocks.flatMap((rows) => {
    const lines = rows.map((row) => {
      const { box, ...line } = createLine(row, style, random);
      const x = -alignment * box.width + random.getNumber(-3, 3);
      const positionedLine = { ...line, alignment, box: { ...box, x, y } };
      y += box.height + BODY_HEIGHT * (style.lineGap + random.getNumber(-1, 1) * style.jitter);
      return positionedLine;
    });
    if (rows.length > 0) y += BODY_HEIGHT * random.pickItem([0, 0.4, 0.8, 1.5]) * style.blockGap;
    return lines;
  });
}

const getMaxWidth = (lines) => Math.max(0, ...lines.map(({ box }) => box.width));

/** Returns a random type width and spacing for one card. */
export const createStyle = (random) => ({
  widthRatio: random.getNumber(0.34, 0.5),
  lineGap: random.pickItem([-0.1, 0, 0.05, 0.1, 0.1, 0.2, 0.35, 0.6, 1, 1.5]),
  blockGap: random.pickItem([0, 1, 1, 1, 1.5]),
  jitter: random.pickItem([0, 0.05, 0.1, 0.15]),
});

/**
 * Returns the Lines of a card, each with its `parts` and `alignment`.
 * @param {Column[][]} bands From top to bottom, each with its columns from left to right.
 */
export function layOutBands(bands, style, random) {
  const lines = [];
  for (const columns of bands) {
    const bottom = Math.max(0, ...lines.map(({ box }) => box.y + box.height));
    const gap = style.lineGap + style.blockGap * random.getNumber(0.2, 2.2);
    let left = 0;
    columns.forEach(({ blocks, alignment, position }, index) => {
      const offset = index > 0 ? random.pickItem([0, 0, 0.5, 1.1]) : 0;
      const column = layOutColumn(
        blocks,
        bottom + BODY_HEIGHT * (gap + offset),
        alignment,
        style,
        random,
      );
      const width = getMaxWidth(column);
      const anchor = Math.max(position * CARD_WIDTH, left + alignment * width);
      lines.push(
        ...column.map((line) => ({ ...line, box: { ...line.box, x: line.box.x + anchor } })),
      );
      left = anchor + (1 - alignment) * width + 2 * BODY_HEIGHT;
    });
  }
  return lines;
}
