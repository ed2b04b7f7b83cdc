import { getLayers, PARAMETER_COUNT } from '../models/latinHead';
import { computeGradient } from './batchGradient';
import { createNetwork } from './network';
import { createOptimizer } from './optimizer';
import { createRandom } from './random';

const LINES_PER_BATCH = 50;
const PEAK_LEARNING_RATE = 0.013;
const WEIGHT_DECAY = 0.05;

/** The output layer starts at zero, where the head equals the stock head. */
const createParameters = (random) => {
  const parameters = new Float32Array(PARAMETER_COUNT);
  for (const { weights, inputSize, tapCount } of getLayers(parameters).slice(0, -1)) {
    const bound = 1 / Math.sqrt(inputSize * tapCount);
    weights.set(weights.map(() => random.getNumber(-bound, bound)));
  }
  return parameters;
};

async function* generateBatches(random, lineCountByEpoch, loadSamples) {
  for (const lineCount of lineCountByEpoch) {
    const samples = random.shuffleItems(await loadSamples(lineCount));
    for (let end = LINES_PER_BATCH; end <= lineCount; end += LINES_PER_BATCH) {
      yield samples.slice(end - LINES_PER_BATCH, end);
    }
  }
}

/**
 * Resolves to the head's parameters. Each epoch trains on the samples that `loadSamples(lineCount)`
 * resolves to. `onBatchEnd({ batchIndex, batchCount, losses })` reports the progress.
 */
export const trainHead = async ({ lineCountByEpoch, loadSamples, onBatchEnd }) => {
  const random = createRandom('training');
  const parameters = createParameters(random);
  const batchCount = lineCountByEpoch.reduce(
    (sum, lineCount) => sum + Math.floor(lineCount / LINES_PER_BATCH),
    0,
  );
  const updateParameters = await createOptimizer(parameters, {
    updateCount: batchCount,
    peakLearningRate: PEAK_LEARNING_RATE,
    weightDecay: WEIGHT_DECAY,
  });
  const runForward = await createNetwork(parameters);
  let batchIndex = 0;
  for await (const samples of generateBatches(random, lineCountByEpoch, loadSamples)) {
    const { losses, gradient } = await computeGradient(runForward, random, samples);
    await updateParameters(gradient);
    onBatchEnd({ batchIndex, batchCount, losses });
    batchIndex += 1;
  }
  return parameters;
};
