import { BASE_CLASSES, CLASSES, NON_LATIN } from '../models/alphabet';
import {
  BASE_INDEX_BY_CLASS,
  INPUT_SIZE,
  OUTPUT_INDICES_BY_CLASS,
  OUTPUT_SIZE,
  PRIOR_GAIN,
} from '../models/latinHead';
import { FEATURE_COUNT } from '../models/stockRecognizer';
import { applyCtcGradient, applySoftmax } from './ctc';
import { QUANTIZATION_FACTOR } from './quantization';
import { createReusableBuffer } from './reusableBuffer';

const FEATURE_DROPOUT_RATE = 0.2;

const encodeLabel = (label) =>
  [...label].map((character) =>
    CLASSES.indexOf(CLASSES.includes(character) ? character : NON_LATIN),
  );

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

/** Resolves to the finite CTC `losses` of `samples` and the `gradient` of their sum. */
export const computeGradient = async (runForward, random, samples) => {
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
