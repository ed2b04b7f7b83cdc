import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { classifyLines } from '../../app/scanning/fields/classifyLines';
import { summarizeScans } from '../../dev/cards/designs/scoreScan';
import { FOLD_COUNT, readLayouts, readScans } from './examples';
import { fitWeights } from './fitWeights';
import { generateCard } from './generateCard';

const USAGE = 'Usage: npm run fit:fields -- --layouts DIRECTORY --cards DIRECTORY [--cache FILE]';
const WEIGHTS_PATH = path.join(__dirname, '../../app/scanning/fields/weights.json');
const SEED = 1;
const GENERATED_CARD_COUNT = 8000;
const TEST_CARD_COUNT = 1500;
// Nobody looks at the errors of this fold, so its figures are free of the bias of error analysis.
const UNINSPECTED_FOLD = 0;
const OTHER_SCRIPT_LOCALES = ['vi', 'ru', 'uk', 'bg', 'el', 'ja', 'ko', 'zh_TW'];

const generateCards = (firstSeed, count) =>
  Array.from({ length: count }, (_, index) => generateCard(firstSeed + index));

function printReport(results) {
  const isReal = ({ source }) => source === 'layout' || source === 'photo';
  const filters = {
    'real cards': isReal,
    'real, uninspected': (result) => isReal(result) && result.fold === UNINSPECTED_FOLD,
    photos: ({ source }) => source === 'photo',
    layouts: ({ source }) => source === 'layout',
    designs: ({ source }) => source === 'design',
    ...Object.fromEntries(
      OTHER_SCRIPT_LOCALES.map((locale) => [
        `generated ${locale}`,
        (result) => result.locale === locale,
      ]),
    ),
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
  const labelledExamples = [...readLayouts(layouts), ...(await readScans(cards, cache))];
  const weightsByFold = fitWeights(
    [...generateCards(0, GENERATED_CARD_COUNT), ...labelledExamples],
    SEED,
  );
  // Each feature gets one row.
  writeFileSync(
    WEIGHTS_PATH,
    `${JSON.stringify(weightsByFold[FOLD_COUNT]).replace(/\],"/g, '],\n"')}\n`,
  );
  const testExamples = [
    ...labelledExamples,
    ...generateCards(GENERATED_CARD_COUNT, TEST_CARD_COUNT),
  ];
  printReport(
    testExamples.map((example) => ({
      ...example,
      scan: classifyLines(example.lines, weightsByFold[example.fold ?? FOLD_COUNT]),
    })),
  );
}

runFit().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
