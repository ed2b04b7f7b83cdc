import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { scanDesigns } from '../../dev/cards/designs/scanDesigns';
import { createNodeServices } from '../../dev/node/createNodeServices';
import { scanFile } from '../../dev/node/scanFile';

/**
 * @typedef {object} Example A card with its correct values.
 * @property {string} id
 * @property {'generated' | 'design' | 'layout' | 'photo'} source Only the lines of a design or a
 *   photo have misreadings that `expected` corrects.
 * @property {object[]} lines Each is a Line, with its `parts` if generated and its `label` in a layout.
 * @property {object} expected Values by field name. A missing key is not known.
 * @property {Object<string, string[]>} [alternatives] Other acceptable values.
 * @property {number} [fold] Absent for generated cards, which every fit uses.
 */

export const FOLD_COUNT = 5;

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

const addFold = (example) => ({
  ...example,
  fold: createHash('sha256').update(example.id).digest()[0] % FOLD_COUNT,
});

/** Reads `layouts.jsonl` in `directory`: cards whose recognized lines are labelled. */
export function readLayouts(directory) {
  const rows = readFileSync(path.join(directory, 'layouts.jsonl'), 'utf8').trim().split('\n');
  return rows.map((row) => addFold({ ...JSON.parse(row), source: 'layout' }));
}

async function scanImages(directory) {
  const services = await createNodeServices();
  try {
    const examples = [];
    for (const { file, expected, alternatives } of readJson(path.join(directory, 'labels.json'))) {
      const { scan } = await scanFile(services, path.join(directory, file));
      examples.push({ id: file, source: 'photo', lines: scan.lines, expected, alternatives });
    }
    for (const [index, { scan, ...labels }] of (
      await scanDesigns('development', services)
    ).entries()) {
      examples.push({ id: `design-${index}`, source: 'design', lines: scan.lines, ...labels });
    }
    return examples.map(addFold);
  } finally {
    await services.dispose();
  }
}

/**
 * Scans the images that `labels.json` in `directory` lists, and the development designs. The result
 * is kept at `cachePath`, if given, and read from there the next time.
 */
export async function readScans(directory, cachePath) {
  if (cachePath && existsSync(cachePath)) return readJson(cachePath);
  const examples = await scanImages(directory);
  if (cachePath) writeFileSync(cachePath, JSON.stringify(examples));
  return examples;
}
