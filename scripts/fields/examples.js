import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

/**
 * @typedef {object} Example A card with its correct values.
 * @property {string} id
 * @property {'generated' | 'design' | 'alteredDesign' | 'scannedDesign' | 'layout' | 'photo' | 'reducedPhoto'} source
 *   The last three are real cards. Only a scanned design or a photo has misreadings that `expected` corrects.
 * @property {object[]} lines Each is a Line, with its `parts` if invented and its `label` in a layout.
 * @property {object} expected Values by field name. A missing key is not known.
 * @property {Object<string, string[]>} [alternatives] Other acceptable values.
 * @property {number} fold
 * @property {boolean} [isRendered] Whether a design is also scanned, and so kept out of the n-grams.
 */

export const FOLD_COUNT = 5;

const getFold = (id) => createHash('sha256').update(id).digest()[0] % FOLD_COUNT;

export const addFold = (example) => ({ fold: getFold(example.id), ...example });
export const isReal = ({ source }) => ['layout', 'photo', 'reducedPhoto'].includes(source);

/** Reads `layouts.jsonl` in `directory`: cards whose recognized lines are labelled. */
export function readLayouts(directory) {
  const rows = readFileSync(path.join(directory, 'layouts.jsonl'), 'utf8').trim().split('\n');
  return rows.map((row) => addFold({ ...JSON.parse(row), source: 'layout' }));
}
