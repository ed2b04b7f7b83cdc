// A design is text. "@anchor" starts a block; each further row is a printed line, large after "# ",
// medium after "## " and with an icon after "* ". "{field:value}" marks an expected value, where
// the field is name, title, company, logo (an acceptable company), phone, email, web or address.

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
const STYLES = [
  { color: '#fbfaf7', textColor: '#1f2328', bodyFont: 'sans', headingFont: 'sansBold' },
  { color: '#f3ead8', textColor: '#3b2f22', bodyFont: 'serif', headingFont: 'serifBold' },
  { color: '#16263d', textColor: '#f0f3f7', bodyFont: 'sans', headingFont: 'display' },
  { color: '#ffffff', textColor: '#4a525c', bodyFont: 'sansLight', headingFont: 'sansBold' },
  { color: '#e4efe6', textColor: '#17402a', bodyFont: 'serif', headingFont: 'sansBold' },
];
const VALUE_PATTERN = /\{(\w+):([^}]*)\}/g;

function layOutBlock(block, style) {
  const [anchor, ...rowTexts] = block.trim().split(/\s*\n\s*/);
  const [rowPosition, columnName] = anchor.split('-');
  const { x, align } = COLUMNS[columnName];
  const rows = rowTexts.map((rowText) => {
    const [, marker, text] = /^(#{1,2} |\* |)(.*)/.exec(rowText);
    return { marker, text: text.replace(VALUE_PATTERN, '$2'), size: TEXT_SIZES[marker] };
  });
  const blockHeight = rows.reduce((total, { size }) => total + size * LINE_SPACING, 0);
  let top = MARGIN + ROW_POSITIONS[rowPosition] * (HEIGHT - 2 * MARGIN - blockHeight);
  return rows.map(({ marker, text, size }) => {
    const y = top + size;
    top += size * LINE_SPACING;
    const hasIcon = marker === '* ';
    const font = marker.startsWith('#') ? style.headingFont : style.bodyFont;
    return { text, x: x + ICON_INDENT * hasIcon, y, size, align, font, hasIcon };
  });
}

function createIcon({ x, y }, index, color) {
  const bounds = { x: x - ICON_INDENT, y: y - 19, width: 21, height: 21 };
  return { ...bounds, color, radius: index % 2 === 0 ? 10 : 3, strokeWidth: 3 };
}

/** Returns { card, expected, alternatives }: the input of `renderCard` and the fields that it shows. */
export function parseDesign(text, styleIndex) {
  const style = STYLES[styleIndex % STYLES.length];
  const blocks = text.split(/^\s*@(?=\w+-\w+$)/m).slice(1);
  const lines = blocks.flatMap((block) => layOutBlock(block, style));
  const shapes = lines
    .filter(({ hasIcon }) => hasIcon)
    .map((line, index) => createIcon(line, index, style.textColor));
  const getValues = (fieldName) =>
    [...text.matchAll(VALUE_PATTERN)]
      .filter((match) => match[1] === fieldName)
      .map((match) => match[2]);
  const expected = {
    fullName: getValues('name').join(' '),
    jobTitle: getValues('title').join(' '),
    company: getValues('company').join(' '),
    phones: getValues('phone'),
    emails: getValues('email'),
    website: getValues('web').join(''),
    address: getValues('address').join(', '),
  };
  const { color, textColor } = style;
  const card = { width: WIDTH, height: HEIGHT, color, textColor, lines, shapes };
  return { card, expected, alternatives: { company: getValues('logo') } };
}
