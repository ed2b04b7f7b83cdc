import { CJK } from '../../../app/scanning/ocr/modelFormat';
import { readLinePixels } from '../../../scripts/training/evaluation';
import { createCandidates } from './candidates';

/** Each of `lines` holds each model's steps, and `unknown` the heads' probability of UNKNOWN. */
async function readCard(lines) {
  const modelNames = [];
  const runModel = async (modelName, { pixels, features, encodings }) => {
    modelNames.push(modelName);
    const line = pixels?.data ?? features ?? encodings;
    const data = new Float32Array(line.scripts?.length ?? 1).fill(line.unknown?.[modelName] ?? 0);
    return {
      ...createCandidates(line[modelName]),
      unknownProbabilities: { data },
      features: line,
      encodings: line,
    };
  };
  const readings = await readLinePixels(
    runModel,
    lines.map((data) => ({ data })),
  );
  return { readings, modelNames };
}

const GREEK_LINE = {
  recognition: 'OEOAQPOE AOIZOE',
  scripts: 'ΘΕΟΔΩΡΟΣ ΛΟΙΖΟΣ',
  unknown: { recognition: 1 },
};
const AMBIGUOUS_LINE = { recognition: 'MAPIA', scripts: 'ΜΑΡΙΑ', unknown: { recognition: 0.05 } };

test('runs only the Latin head on a Latin line', async () => {
  expect((await readCard([{ recognition: 'Dana' }])).modelNames).toEqual(['recognition']);
});

test('runs no CJK model on a Greek line', async () => {
  expect((await readCard([GREEK_LINE])).modelNames).toEqual(['recognition', 'scripts']);
});

test('fills in each CJK character', async () => {
  const { readings } = await readCard([
    { recognition: 'hon', unknown: { recognition: 1 }, scripts: `${CJK}の${CJK}`, cjk: '丸内' },
  ]);
  expect(readings[0].text).toBe('丸の内');
});

test('keeps an ambiguous word Latin on a Latin card', async () => {
  expect((await readCard([AMBIGUOUS_LINE])).readings[0].text).toBe('MAPIA');
});

test('reads an ambiguous word as Greek on a Greek card', async () => {
  expect((await readCard([AMBIGUOUS_LINE, GREEK_LINE])).readings[0].text).toBe('ΜΑΡΙΑ');
});

test('takes a Latin word from the Latin head when that is more probable', async () => {
  const line = {
    recognition: 'X Łuk',
    unknown: { recognition: 1 },
    scripts: ['Ж', ' ', { L: 0.6, t: 0.4 }, 'u', 'k'],
  };
  expect((await readCard([line])).readings[0].text).toBe('Ж Łuk');
});

test('keeps only the number of an unreadable line', async () => {
  const line = {
    recognition: '0123 lw',
    scripts: '0123 l _w__',
    unknown: { recognition: 1, scripts: 0.7 },
  };
  expect((await readCard([line])).readings).toEqual([{ text: '0123', isUnreadable: true }]);
});

test('keeps a Latin line in which the script head sees an improbable Vietnamese letter', async () => {
  const line = {
    recognition: 'DAY',
    scripts: ['D', 'A', { Ỵ: 0.6, Y: 0.4 }],
    unknown: { recognition: 0.4 },
  };
  expect((await readCard([line])).readings[0].text).toBe('DAY');
});

test('keeps the Latin reading of a domain', async () => {
  const line = { recognition: 'a@cop.com', scripts: 'a@сюр.com', unknown: { recognition: 0.9 } };
  expect((await readCard([line])).readings[0].text).toBe('a@cop.com');
});

test('takes a short, partly unknown line for artwork', async () => {
  const line = {
    recognition: 'w',
    scripts: '_'.repeat(16),
    unknown: { recognition: 0.6, scripts: 0.6 },
  };
  expect((await readCard([line])).readings).toEqual([{ text: '', isUnreadable: false }]);
});

test('keeps a number whose digits resemble Cyrillic letters', async () => {
  const line = { recognition: 'N 36304', scripts: 'N ЗбЗОЧ', unknown: { recognition: 0.55 } };
  expect((await readCard([line])).readings[0].text).toBe('N 36304');
});
