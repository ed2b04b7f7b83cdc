import { parseArgs } from 'node:util';
import { LATIN_HEAD, SCRIPT_HEAD } from '../models/head';
import { writeWeights } from '../models/weightsFile';
import { openDataset } from './dataset';
import { loadInitialWeights } from './initialWeights';
import { createRandom } from './random';
import { trainHead } from './trainHead';

const BATCHES_PER_REPORT = 50;

// An epoch is a number of shards from each pool.
const PLANS = {
  latin: {
    head: LATIN_HEAD,
    peakLearningRate: 0.006,
    epochs: Array(2).fill({ latin: 50, confusable: 20, iconSearch: 6, scripts: 15 }),
  },
  scripts: {
    head: SCRIPT_HEAD,
    peakLearningRate: 0.01,
    epochs: [80, 100, 100].map((count) => ({
      scripts: count,
      latin: Math.round(count / 10),
    })),
  },
};

const formatMean = (values) =>
  (values.reduce((sum, value) => sum + value, 0) / Math.max(1, values.length)).toFixed(2);

const createProgressPrinter = () => {
  let batches = [];
  return (batch) => {
    batches.push(batch);
    if (batches.length < BATCHES_PER_REPORT) return;
    const [lineLoss, cjkLoss] = ['losses', 'cjkLosses'].map((key) =>
      formatMean(batches.flatMap((entry) => entry[key])),
    );
    console.log(
      `Batch ${batch.batchIndex + 1} of ${batch.batchCount}: loss ${lineLoss} a line, ${cjkLoss} a CJK character`,
    );
    batches = [];
  };
};

const runTraining = async () => {
  const { values } = parseArgs({
    options: { cache: { type: 'string' }, head: { type: 'string' } },
  });
  const plan = PLANS[values.head];
  if (!values.cache || !plan) {
    throw new Error('Usage: npm run train -- --head latin|scripts --cache DIRECTORY');
  }
  const { loadShard } = await openDataset(values.cache);
  const random = createRandom('training');
  await trainHead({
    ...plan,
    ...(await loadInitialWeights(random, plan.head)),
    random,
    loadShard,
    onBatchEnd: createProgressPrinter(),
    onEpochEnd: async (weightsByName) => {
      for (const [name, weights] of Object.entries(weightsByName)) {
        await writeWeights(name, weights, values.cache);
        console.log(`Wrote ${name}.bin to ${values.cache}`);
      }
    },
  });
};

runTraining().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
