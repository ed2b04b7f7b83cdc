import { joinParts } from './parseDesign';

const WIDTH = 1050;
const HEIGHT = 600;
const MARGIN = 55;
const LINE_SPACING = 1.38;
const ICON_INDENT = 38;
const TEXT_SIZES = { '# ': 52, '## ': 33, '': 23, '* ': 23 };
const COLUMNS = {
  left: { x: MARGIN, align: 'left' },
  center: { x: WIDTH / 2, align: 'center' },
  half: { x: WIDTH / 2 + 40, align: 'left' },
  right: { x: WIDTH - MARGIN, align: 'right' },
};
const ROW_POSITIONS = { top: 0, middle: 0.45, bottom: 1 };
export const STYLES = [
  { color: '#fbfaf7', textColor: '#1f2328', bodyFont: 'sans', headingFont: 'sansBold' },
  { color: '#f3ead8', textColor: '#3b2f22', bodyFont: 'serif', headingFont: 'serifBold' },
  { color: '#16263d', textColor: '#f0f3f7', bodyFont: 'sans', headingFont: 'display' },
  { color: '#ffffff', textColor: '#4a525c', bodyFont: 'sansLight', headingFont: 'sansBold' },
  { color: '#e4efe6', textColor: '#17402a', bodyFont: 'serif', headingFont: 'sansBold' },
];

function layOutBlock({ rowPosition, columnName, rows }, style) {
  const { x, align } = COLUMNS[columnName];
  const blockHeight = rows.reduce((sum, { marker }) => sum + TEXT_SIZES[marker] * LINE_SPACING, 0);
  let top = MARGIN + ROW_POSITIONS[rowPosition] * (HEIGHT - 2 * MARGIN - blockHeight);
  return rows.map(({ marker, parts }) => {
    const size = TEXT_SIZES[marker];
    const y = top + size;
    top += size * LINE_SPACING;
    const hasIcon = marker === '* ';
    const font = marker.startsWith('#') ? style.headingFont : style.bodyFont;
    return { text: joinParts(parts), x: x + ICON_INDENT * hasIcon, y, size, align, font, hasIcon };
  });
}

function createIcon({ x, y }, index, color) {
  const bounds = { x: x - ICON_INDENT, y: y - 19, width: 21, height: 21 };
  return { ...bounds, color, radius: index % 2 === 0 ? 10 : 3, strokeWidth: 3 };
}

/** Returns the input of `renderCard` for the `blocks` of a design. */
export function createDesignCard(blocks, styleIndex) {
  const style = STYLES[styleIndex % STYLES.length];
  const lines = blocks.flatMap((block) => layOutBlock(block, style));
  const shapes = lines
    .filter(({ hasIcon }) => hasIcon)
    .map((line, index) => createIcon(line, index, style.textColor));
  const { color, textColor } = style;
  return { width: WIDTH, height: HEIGHT, color, textColor, lines, shapes };
}
