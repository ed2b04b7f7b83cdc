import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { encodeWeights, WEIGHTS_PATH } from '../models/latinHead';
import { openDataset } from './dataset';
import { getFontDirectories } from './fontLibrary';
import { trainHead } from './trainHead';

const SHARD_COUNT = 8;
const EPOCH_COUNT = 3;

const runTraining = async () => {
  const { values } = parseArgs({ options: { cache: { type: 'string' } } });
  if (!values.cache) throw new Error('Usage: npm run train -- --cache DIRECTORY');
  const { statistics, loadShard } = await openDataset({
    fontDirectories: getFontDirectories(),
    cacheDirectory: values.cache,
  });
  const samples = [];
  for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex += 1) {
    samples.push(...(await loadShard(shardIndex)));
    console.log(`Shard ${shardIndex + 1} of ${SHARD_COUNT}`);
  }
  const parameters = await trainHead(samples, {
    epochCount: EPOCH_COUNT,
    onEpochEnd: ({ epochIndex, meanLoss }) =>
      console.log(`Epoch ${epochIndex + 1} of ${EPOCH_COUNT}: mean loss ${meanLoss.toFixed(3)}`),
  });
  await writeFile(WEIGHTS_PATH, encodeWeights({ ...statistics, parameters }));
  console.log(`Wrote ${WEIGHTS_PATH}`);
};

runTraining().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
