import { getScript } from '../../app/scanning/fields/vocabulary/words';
import { createRandom } from '../../dev/cards/random';
import { createCardContent } from './cardContent';
import { createHardCase } from './hardCases';

// A layout lists bands from top to bottom; "|" separates the columns of a band.
const LAYOUTS = [
  [4, 'heading; person; address contacts; extras'],
  [3, 'heading; person; contacts; address; extras'],
  [2, 'person; heading; extras; address; contacts'],
  [1, 'person; contacts; heading address; extras'],
  [5, 'heading; person; extras; address | contacts'],
  [2, 'heading; extras; person; contacts | address'],
  [2, 'person | heading; address | contacts; extras'],
  [2, 'heading | person; extras; address contacts'],
  [3, 'heading extras | person contacts address'],
  [2, 'person address contacts | heading extras'],
  [2, 'person | contacts; heading; extras; address'],
  [1, 'contacts; person; heading; address; extras'],
  [2, 'heading; extras; person | contacts; address'],
  [2, 'heading; person contacts | address; extras'],
  [1, 'heading | address; person; contacts; extras'],
];
const HARD_CASE_SHARE = 0.2;
const CARD_WIDTH = 1050;
const BODY_HEIGHT = 32;
const WIDE_CHARACTER_PATTERN = /[\u3000-\ud7af]/g;
const ALIGNMENTS = { left: 0, center: 0.5, right: 1 };
const FIELD_LABELS = {
  fullName: 'name',
  jobTitle: 'title',
  department: 'department',
  company: 'company',
  address: 'address',
};

function measureWidth(text, height, widthRatio) {
  const capitalCount = text.match(/\p{Lu}/gu)?.length ?? 0;
  const wideCount = text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0;
  return (text.length + 0.3 * capitalCount + wideCount) * height * widthRatio;
}

function createLine({ parts, scale }, style, random) {
  const text = parts.map((part) => part.text).join('');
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
      const positionedLine = { ...line, box: { ...box, x, y } };
      y += box.height + BODY_HEIGHT * (style.lineGap + random.getNumber(-1, 1) * style.jitter);
      return positionedLine;
    });
    if (rows.length > 0) y += BODY_HEIGHT * random.pickItem([0, 0.4, 0.8, 1.5]) * style.blockGap;
    return lines;
  });
}

const getMaxWidth = (lines) => Math.max(0, ...lines.map(({ box }) => box.width));

function layOutBlocks(blocks, random) {
  const style = {
    widthRatio: random.getNumber(0.34, 0.5),
    lineGap: random.pickItem([-0.1, 0, 0.05, 0.1, 0.1, 0.2, 0.35, 0.6, 1, 1.5]),
    blockGap: random.pickItem([0, 1, 1, 1, 1.5]),
    jitter: random.pickItem([0, 0.05, 0.1, 0.15]),
  };
  const cardAlignment = random.pickItem(['left', 'left', 'left', 'center', 'center', 'right']);
  const bands = random.pickWeighted(LAYOUTS).split('; ');
  bands.splice(random.getInteger(0, bands.length), 0, 'junk');
  const lines = [];
  for (const band of bands) {
    const bottom = Math.max(0, ...lines.map(({ box }) => box.y + box.height));
    const gap = style.lineGap + style.blockGap * random.getNumber(0.2, 2.2);
    const columnTexts = band.split(' | ');
    const bandAlignment = random.getBoolean(0.75)
      ? cardAlignment
      : random.pickItem(Object.keys(ALIGNMENTS));
    const alignments =
      columnTexts.length === 1 ? [bandAlignment] : ['left', random.pickItem(['left', 'right'])];
    let left = 0;
    columnTexts.forEach((columnText, index) => {
      const alignment = ALIGNMENTS[alignments[index]];
      const columnBlocks = columnText.split(' ').map((name) => blocks[name]);
      const top = bottom + BODY_HEIGHT * (gap + index * random.pickItem([0, 0, 0.5, 1.1]));
      const column = layOutColumn(columnBlocks, top, alignment, style, random);
      const anchor = Math.max(alignment * CARD_WIDTH, left + alignment * getMaxWidth(column));
      lines.push(
        ...column.map((line) => ({ ...line, box: { ...line.box, x: line.box.x + anchor } })),
      );
      left = Math.max(CARD_WIDTH / 2, getMaxWidth(column) + 2 * BODY_HEIGHT);
    });
  }
  return lines;
}

function listExpectedValues(blocks) {
  const parts = Object.values(blocks).flatMap((rows) => rows.flatMap((row) => row.parts));
  const getTexts = (...labels) =>
    parts.flatMap(({ text, label }) => (labels.includes(label) ? text : []));
  const expected = {
    phones: getTexts('phone', 'mobile').flatMap((text) => text.split(', ')),
    emails: getTexts('email'),
    website: getTexts('website').join(''),
  };
  const alternatives = {};
  for (const [fieldName, label] of Object.entries(FIELD_LABELS)) {
    expected[fieldName] = getTexts(label).join(' ');
    const secondText = getTexts(`${label}:second`).join(' ');
    // A second title or a Vietnamese card's English text is no less right.
    if (secondText && getScript(secondText) === getScript(expected[fieldName])) {
      alternatives[fieldName] = [secondText];
    }
  }
  if (!expected.company) alternatives.company = getTexts('logo');
  return { expected, alternatives };
}

/**
 * Returns the invented card of `seed` as an Example (see examples.js). Some cards lack most of
 * their blocks, as the back of a card or a partly read one does.
 */
export function generateCard(seed) {
  const random = createRandom(`card ${seed}`);
  const isHardCase = random.getBoolean(HARD_CASE_SHARE);
  const { locale, blocks } = isHardCase ? createHardCase(random) : createCardContent(random);
  if (!isHardCase && random.getBoolean(0.2)) {
    for (const name of Object.keys(blocks)) if (random.getBoolean(0.6)) blocks[name] = [];
  }
  const lines = layOutBlocks(blocks, random);
  return {
    id: `generated-${seed}`,
    source: 'generated',
    locale,
    lines,
    ...listExpectedValues(blocks),
  };
}
