import { parseRow } from '../../dev/cards/designs/parseDesign';
import { createExpander } from './grammar';

// grammar/hardCases.txt lists short cards that differ from a common kind in one detail. Its rows
// are written as a design's, and an empty row starts a block.

const SCALES = { '# ': 2.1, '## ': 1.4, '': 1 };
const BLOCK_NAMES = ['heading', 'person', 'address'];

function createRow(rowText, random) {
  const { marker, parts } = parseRow(rowText);
  const formatPart = ({ text, label }) => {
    const isLink = label === 'email' || label === 'website';
    return { text: isLink ? text.toLowerCase().replace(/[^a-z.@]/g, '') : text, label };
  };
  const scale = SCALES[marker] * (marker ? random.getNumber(0.85, 1.15) : 1);
  return { parts: parts.map(formatPart), scale };
}

/** Returns the same as `createCardContent`. */
export function createHardCase(random) {
  const expandRule = createExpander('hardCases', random);
  const blockTexts = expandRule('case').split('////');
  const blocks = Object.fromEntries(
    BLOCK_NAMES.map((name, index) => [
      name,
      blockTexts[index]?.split('//').map((rowText) => createRow(rowText, random)) ?? [],
    ]),
  );
  const contacts = Array.from({ length: random.getInteger(0, 3) }, () =>
    createRow(`{phone:${expandRule('phone')}}`, random),
  );
  return { ...blocks, contacts, extras: [], junk: [] };
}
