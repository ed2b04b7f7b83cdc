import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { encodeWeights, WEIGHTS_PATH } from '../models/latinHead';
import { openDataset } from './dataset';
import { trainHead } from './trainHead';

// Each epoch adds unseen lines to those of the previous epoch.
const LINE_COUNT_BY_EPOCH = [22_000, 22_000, 25_000, 28_000, 32_000, 36_000, 40_000];
const BATCHES_PER_REPORT = 100;

const createProgressPrinter = () => {
  let recentLosses = [];
  return ({ batchIndex, batchCount, losses }) => {
    recentLosses.push(...losses);
    if ((batchIndex + 1) % BATCHES_PER_REPORT !== 0) return;
    const meanLoss = recentLosses.reduce((sum, loss) => sum + loss) / recentLosses.length;
    console.log(`Batch ${batchIndex + 1} of ${batchCount}: mean loss ${meanLoss.toFixed(2)}`);
    recentLosses = [];
  };
};

const runTraining = async () => {
  const { values } = parseArgs({ options: { cache: { type: 'string' } } });
  if (!values.cache) throw new Error('Usage: npm run train -- --cache DIRECTORY');
  const { statistics, loadSamples } = await openDataset(values.cache);
  const parameters = await trainHead({
    lineCountByEpoch: LINE_COUNT_BY_EPOCH,
    loadSamples,
    onBatchEnd: createProgressPrinter(),
  });
  await writeFile(WEIGHTS_PATH, encodeWeights({ ...statistics, parameters }));
  console.log(`Wrote ${WEIGHTS_PATH}`);
};

runTraining().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
