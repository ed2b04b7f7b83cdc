import { readdirSync } from 'node:fs';
import path from 'node:path';
import { joinParts, listExpectedValues, readDesigns } from '../../dev/cards/designs/parseDesign';
import { createRandom } from '../../dev/cards/random';
import { addMisreadings } from './addMisreadings';
import { addFold } from './examples';
import { createStyle } from './layOutBands';
import { layOutDesign } from './layOutDesign';

const DESIGN_DIRECTORY = path.join(__dirname, '../../dev/cards/designs/training');
// One design in this many is kept out of fitting the labels and choices, and is used to fit the risks.
const VALIDATION_INTERVAL = 6;

/** Returns { blocks, texts, example } for each training design, where `example` lacks its lines. */
export function listDesigns() {
  return readdirSync(DESIGN_DIRECTORY).flatMap((fileName) =>
    readDesigns(`training/${fileName}`).map((blocks, index) => {
      const rows = blocks.flatMap((block) => block.rows);
      const id = `${path.parse(fileName).name}-${index}`;
      const isValidation = index % VALIDATION_INTERVAL === 0;
      const example = addFold({ id, source: 'design', isValidation, ...listExpectedValues(rows) });
      return { blocks, texts: rows.map(({ parts }) => joinParts(parts)), example };
    }),
  );
}

/** Returns the training designs as Examples: first as they are written, then misread. */
export function layOutDesigns() {
  return listDesigns().flatMap(({ blocks, example }) => {
    const random = createRandom(example.id);
    const variants = example.isValidation ? [blocks] : [blocks, addMisreadings(blocks, random)];
    return variants.map((variant) => ({
      ...example,
      ...listExpectedValues(variant.flatMap(({ rows }) => rows)),
      lines: layOutDesign(variant, createStyle(random), random),
    }));
  });
}
