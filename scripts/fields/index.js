import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { classifyLines } from '../../app/scanning/fields/classifyLines';
import { summarizeScans } from '../../dev/cards/designs/scoreScan';
import { layOutDesigns } from './designs';
import { FOLD_COUNT, readLayouts } from './examples';
import { fitWeights } from './fitWeights';
import { generateCard } from './generateCard';
import { readScans } from './readScans';

const USAGE = 'Usage: npm run fit:fields -- --layouts DIRECTORY --cards DIRECTORY [--cache FILE]';
const WEIGHTS_PATH = path.join(__dirname, '../../app/scanning/fields/weights.json');
const SEED = 4;
const GENERATED_CARD_COUNT = 5000;
// Nobody looks at the errors of this fold, so its figures are free of the bias of error analysis.
const UNINSPECTED_FOLD = 0;

function printReport(results) {
  const isOriginal = ({ source }) => source === 'layout' || source === 'photo';
  const filters = {
    'real cards': isOriginal,
    'real, uninspected': (result) => isOriginal(result) && result.fold === UNINSPECTED_FOLD,
    photos: ({ source }) => source === 'photo',
    layouts: ({ source }) => source === 'layout',
    'scanned designs': ({ source }) => source === 'scannedDesign',
    'East Asian designs': ({ source, id }) => source === 'design' && id.startsWith('eastAsia'),
    'Cyrillic and Greek designs': ({ source, id }) =>
      source === 'design' && id.startsWith('cyrillicGreek'),
  };
  const rows = Object.entries(filters).map(([name, isIncluded]) => {
    const group = results.filter(isIncluded);
    const figures = Object.entries(summarizeScans(group)).map(([key, value]) => [
      key,
      Number(value.toFixed(1)),
    ]);
    return [name, { cards: group.length, ...Object.fromEntries(figures) }];
  });
  console.table(Object.fromEntries(rows));
}

async function runFit() {
  const stringOption = { type: 'string' };
  const { layouts, cards, cache } = parseArgs({
    options: { layouts: stringOption, cards: stringOption, cache: stringOption },
  }).values;
  if (!layouts || !cards) throw new Error(USAGE);
  const examples = [
    ...Array.from({ length: GENERATED_CARD_COUNT }, (_, seed) => generateCard(seed)),
    ...layOutDesigns(),
    ...readLayouts(layouts),
    ...(await readScans(cards, cache)),
  ];
  const weightsByFold = fitWeights(examples, SEED);
  // Each feature gets one row.
  writeFileSync(
    WEIGHTS_PATH,
    `${JSON.stringify(weightsByFold[FOLD_COUNT]).replace(/\],"/g, '],\n"')}\n`,
  );
  const testExamples = examples.filter(
    ({ source }) => !['generated', 'alteredDesign'].includes(source),
  );
  printReport(
    testExamples.map((example) => ({
      ...example,
      scan: classifyLines(example.lines, weightsByFold[example.fold]),
    })),
  );
}

runFit().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
