import { createGradientSource } from './batchGradient';
import { createCjkTrainer } from './cjkTrainer';
import { LINES_PER_SHARD } from './dataset';
import { createNetwork } from './network';
import { createOptimizer } from './optimizer';

const LINES_PER_BATCH = 50;
const WEIGHT_DECAY = 0.05;
const WARMUP_FRACTION = 0.02;
// An epoch is too large for memory, so it is shuffled in groups of about this many shards.
const SHARDS_PER_GROUP = 10;

/** `shardCountByPool` is the size of one epoch. Every group gets its share of each pool. */
async function* generateBatches(random, loadShard, shardCountByPool) {
  const shards = Object.entries(shardCountByPool).flatMap(([poolName, shardCount]) =>
    random.shuffleItems([...Array(shardCount).keys()]).map((index) => [poolName, index]),
  );
  const groupCount = Math.ceil(shards.length / SHARDS_PER_GROUP);
  for (let groupIndex = 0; groupIndex < groupCount; groupIndex += 1) {
    const samples = [];
    for (const shard of shards.filter((_, index) => index % groupCount === groupIndex)) {
      samples.push(...(await loadShard(...shard)));
    }
    const shuffledSamples = random.shuffleItems(samples);
    while (shuffledSamples.length > 0) yield shuffledSamples.splice(0, LINES_PER_BATCH);
  }
}

/**
 * Trains `parameters` in place, with a linear warmup and a linear decay of the learning rate.
 * `epochs` holds each epoch's shard count by pool. `onBatchEnd({ batchIndex, batchCount, losses,
 * cjkLosses })` reports the progress, and `onEpochEnd(weightsByName)` gets the weights files.
 */
export const trainHead = async ({
  head,
  parameters,
  cjkWeights,
  random,
  epochs,
  peakLearningRate,
  loadShard,
  onBatchEnd,
  onEpochEnd,
}) => {
  const shardCount = epochs.flatMap(Object.values).reduce((sum, count) => sum + count);
  const batchCount = (shardCount * LINES_PER_SHARD) / LINES_PER_BATCH;
  const updateParameters = await createOptimizer(head, parameters, {
    peakLearningRate,
    weightDecay: WEIGHT_DECAY,
  });
  const cjkTrainer =
    head.embeddingSize > 0 ? await createCjkTrainer(head.embeddingSize, cjkWeights) : null;
  const runForward = await createNetwork(head, parameters);
  const computeGradient = createGradientSource({ head, runForward, cjkTrainer, random });
  let batchIndex = 0;
  for (const shardCountByPool of epochs) {
    for await (const samples of generateBatches(random, loadShard, shardCountByPool)) {
      const progress = (batchIndex + 1) / batchCount;
      const rateFactor = Math.min(progress / WARMUP_FRACTION, 1 - progress);
      const { gradient, losses, cjkLosses } = await computeGradient(samples, rateFactor);
      await updateParameters(gradient, rateFactor);
      onBatchEnd({ batchIndex, batchCount, losses, cjkLosses });
      batchIndex += 1;
    }
    await onEpochEnd({
      [head.name]: { parameters },
      ...(cjkTrainer && { cjkClassifier: cjkTrainer.getWeights() }),
    });
  }
};
