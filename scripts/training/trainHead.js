import { BASE_CLASSES, CLASSES, NON_LATIN } from '../models/alphabet';
import {
  BASE_INDEX_BY_CLASS,
  getLayers,
  INPUT_SIZE,
  OUTPUT_INDICES_BY_CLASS,
  OUTPUT_SIZE,
  PARAMETER_COUNT,
  PRIOR_GAIN,
} from '../models/latinHead';
import { FEATURE_COUNT } from '../models/stockRecognizer';
import { applyCtcGradient, applySoftmax } from './ctc';
import { createNetwork } from './network';
import { createOptimizer } from './optimizer';
import { QUANTIZATION_FACTOR } from './quantization';
import { createRandom } from './random';
import { createReusableBuffer } from './reusableBuffer';

const LINES_PER_BATCH = 40;
const PEAK_LEARNING_RATE = 0.02;
const WEIGHT_DECAY = 0.02;
const FEATURE_DROPOUT_RATE = 0.15;

const encodeLabel = (label) =>
  [...label].map((character) =>
    CLASSES.indexOf(CLASSES.includes(character) ? character : NON_LATIN),
  );

/** The output layer starts at zero, where the head equals the stock head. */
const createParameters = (random) => {
  const parameters = new Float32Array(PARAMETER_COUNT);
  for (const { weights, inputSize, tapCount } of getLayers(parameters).slice(0, -1)) {
    const bound = 1 / Math.sqrt(inputSize * tapCount);
    weights.set(weights.map(() => random.getNumber(-bound, bound)));
  }
  return parameters;
};

const getInputBuffer = createReusableBuffer();
const getLogitBuffer = createReusableBuffer();

/** Writes the rows of `source` times `scales` to rows of `target` that are `rowSize` apart. */
const copyScaledRows = (source, scales, target, rowSize) => {
  const columnCount = scales.length;
  for (let row = 0; row < source.length / columnCount; row += 1) {
    for (let column = 0; column < columnCount; column += 1) {
      target[row * rowSize + column] = source[row * columnCount + column] * scales[column];
    }
  }
};

/** Dequantizes `samples` into one matrix and drops random feature channels of each line. */
const createBatch = (random, samples) => {
  let rowCount = 0;
  const lineRanges = samples.map(({ stepCount }) => [rowCount, (rowCount += stepCount)]);
  const input = getInputBuffer(rowCount * INPUT_SIZE);
  const priorScales = new Float32Array(BASE_CLASSES.length).fill(1 / QUANTIZATION_FACTOR);
  const keptScale = 1 / QUANTIZATION_FACTOR / (1 - FEATURE_DROPOUT_RATE);
  samples.forEach(({ features, prior }, lineIndex) => {
    const featureScales = new Float32Array(FEATURE_COUNT).map(() =>
      random.getBoolean(FEATURE_DROPOUT_RATE) ? 0 : keptScale,
    );
    const lineInput = input.subarray(lineRanges[lineIndex][0] * INPUT_SIZE);
    copyScaledRows(features, featureScales, lineInput, INPUT_SIZE);
    copyScaledRows(prior, priorScales, lineInput.subarray(FEATURE_COUNT), INPUT_SIZE);
  });
  return { input, lineRanges, rowCount };
};

/** Adds `scale * source[row][indices[column]]` to each `target[row][column]`. */
const gatherColumns = (target, source, sourceRowSize, indices, scale) => {
  for (let row = 0; row < target.length / indices.length; row += 1) {
    for (let column = 0; column < indices.length; column += 1) {
      target[row * indices.length + column] +=
        scale * source[row * sourceRowSize + indices[column]];
    }
  }
};

/** Adds each `source[row][column]` to `target[row][indices[column]]`. */
const scatterColumns = (target, source, targetRowSize, indices) => {
  for (let row = 0; row < source.length / indices.length; row += 1) {
    for (let column = 0; column < indices.length; column += 1) {
      target[row * targetRowSize + indices[column]] += source[row * indices.length + column];
    }
  }
};

const computeGradient = async (runForward, random, samples) => {
  const { input, lineRanges, rowCount } = createBatch(random, samples);
  const { output, runBackward } = await runForward(input, lineRanges);
  // Holds the logits, then the probabilities, then the gradient of the logits.
  const scores = getLogitBuffer(rowCount * CLASSES.length);
  gatherColumns(scores, input.subarray(FEATURE_COUNT), INPUT_SIZE, BASE_INDEX_BY_CLASS, PRIOR_GAIN);
  OUTPUT_INDICES_BY_CLASS.forEach((indices) =>
    gatherColumns(scores, output, OUTPUT_SIZE, indices, 1),
  );
  applySoftmax(scores, CLASSES.length);
  const losses = lineRanges.map(([start, end], lineIndex) =>
    applyCtcGradient(
      scores.subarray(start * CLASSES.length, end * CLASSES.length),
      CLASSES.length,
      encodeLabel(samples[lineIndex].label),
    ),
  );
  const outputGradient = output.fill(0);
  OUTPUT_INDICES_BY_CLASS.forEach((indices) =>
    scatterColumns(outputGradient, scores, OUTPUT_SIZE, indices),
  );
  return { losses: losses.filter(Number.isFinite), gradient: await runBackward(outputGradient) };
};

/** Resolves to the head's parameters. Calls `onEpochEnd({ epochIndex, meanLoss })`. */
export const trainHead = async (samples, { epochCount, onEpochEnd }) => {
  const random = createRandom('training');
  const parameters = createParameters(random);
  const runForward = await createNetwork(parameters);
  const updateParameters = await createOptimizer(parameters, {
    updateCount: epochCount * Math.ceil(samples.length / LINES_PER_BATCH),
    peakLearningRate: PEAK_LEARNING_RATE,
    weightDecay: WEIGHT_DECAY,
  });

  for (let epochIndex = 0; epochIndex < epochCount; epochIndex += 1) {
    const shuffledSamples = random.shuffleItems(samples);
    const epochLosses = [];
    for (let start = 0; start < samples.length; start += LINES_PER_BATCH) {
      const batchSamples = shuffledSamples.slice(start, start + LINES_PER_BATCH);
      const { losses, gradient } = await computeGradient(runForward, random, batchSamples);
      await updateParameters(gradient);
      epochLosses.push(...losses);
    }
    const meanLoss = epochLosses.reduce((sum, loss) => sum + loss, 0) / epochLosses.length;
    onEpochEnd({ epochIndex, meanLoss });
  }
  return parameters;
};
