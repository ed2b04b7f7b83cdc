import { listExpectedValues } from '../../dev/cards/designs/parseDesign';
import { createRandom } from '../../dev/cards/random';
import { createCardContent } from './cardContent';
import { addFold } from './examples';
import { createHardCase } from './hardCases';
import { createStyle, layOutBands } from './layOutBands';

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
const HARD_CASE_SHARE = 0.35;

function listBands(blocks, random) {
  const cardAlignment = random.pickItem([0, 0, 0, 0.5, 0.5, 1]);
  const bandTexts = random.pickWeighted(LAYOUTS).split('; ');
  bandTexts.splice(random.getInteger(0, bandTexts.length), 0, 'junk');
  return bandTexts.map((bandText) => {
    const columnTexts = bandText.split(' | ');
    const bandAlignment = random.getBoolean(0.75) ? cardAlignment : random.pickItem([0, 0.5, 1]);
    const alignments = columnTexts.length === 1 ? [bandAlignment] : [0, random.pickItem([0, 1])];
    return columnTexts.map((columnText, index) => ({
      blocks: columnText.split(' ').map((name) => blocks[name]),
      alignment: alignments[index],
      position: Math.max(alignments[index], index / 2),
    }));
  });
}

/**
 * Returns the invented card of `seed` as an Example (see examples.js). Some cards lack most of
 * their blocks, as the back of a card or a partly read one does.
 */
export function generateCard(seed) {
  const random = createRandom(`card ${seed}`);
  const isHardCase = random.getBoolean(HARD_CASE_SHARE);
  const blocks = isHardCase ? createHardCase(random) : createCardContent(random);
  if (!isHardCase && random.getBoolean(0.2)) {
    for (const name of Object.keys(blocks)) if (random.getBoolean(0.6)) blocks[name] = [];
  }
  const lines = layOutBands(listBands(blocks, random), createStyle(random), random);
  return addFold({
    id: `generated-${seed}`,
    source: 'generated',
    lines,
    ...listExpectedValues(Object.values(blocks).flat()),
  });
}
