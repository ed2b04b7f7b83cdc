import { readdirSync } from 'node:fs';
import path from 'node:path';
import { joinParts, listExpectedValues, readDesigns } from '../../dev/cards/designs/parseDesign';
import { createRandom } from '../../dev/cards/random';
import { addMisreadings } from './addMisreadings';
import { addFold } from './examples';
import { createStyle } from './layOutBands';
import { layOutDesign } from './layOutDesign';
import { rearrangeRows } from './rearrangeRows';

const DESIGN_DIRECTORY = path.join(__dirname, '../../dev/cards/designs/training');
// One design in this many is also rendered and scanned, to fit the risk of a misreading.
const RENDERED_INTERVAL = 6;

/** Returns { blocks, texts, example } for each training design, where `example` lacks its lines. */
export function listDesigns() {
  return readdirSync(DESIGN_DIRECTORY).flatMap((fileName) =>
    readDesigns(`training/${fileName}`).map((blocks, index) => {
      const rows = blocks.flatMap((block) => block.rows);
      const id = `${path.parse(fileName).name}-${index}`;
      const isRendered = index % RENDERED_INTERVAL === 0;
      const example = addFold({ id, source: 'design', isRendered, ...listExpectedValues(rows) });
      return { blocks, texts: rows.map(({ parts }) => joinParts(parts)), example };
    }),
  );
}

/** Returns the training designs as Examples: first as they are written, then rearranged and misread. */
export function layOutDesigns() {
  return listDesigns().flatMap(({ blocks, example }) => {
    const random = createRandom(example.id);
    const variants = [blocks, addMisreadings(rearrangeRows(blocks, random), random)];
    return variants.map((variant) => ({
      ...example,
      source: variant === blocks ? 'design' : 'alteredDesign',
      ...listExpectedValues(variant.flatMap(({ rows }) => rows)),
      lines: layOutDesign(variant, createStyle(random), random),
    }));
  });
}
