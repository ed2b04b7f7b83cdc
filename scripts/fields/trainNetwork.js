import { applySoftmax } from '../../app/scanning/fields/labelling/network';
import { clamp } from '../../app/utils/numbers';

/**
 * @typedef {object} Sample The outputs of all `inputs` compete in one softmax.
 * @property {Features[]} inputs
 * @property {number[]} targets The indexes of the acceptable outputs. A single output competes with
 *   a constant 0, whose index is 1.
 */

const INITIAL_WEIGHT_RANGE = 0.15;
const WEIGHT_DECAY = 1e-3;
const RARE_FEATURE_SHARE = 0.2;
const MAX_STEP_SCALE = 4;
// A dropout mask is a random window of one long mask.
const DROPOUT_OFFSET_COUNT = 2 ** 16;

/** Returns a trainer for the Network of one stage, with the features that `samples` use. */
export function createTrainer(samples, options, random) {
  const { hiddenCount, outputCount, minFeatureCount, dropout, decimalCount = 2 } = options;
  const rowLength = hiddenCount + outputCount;
  const featureCounts = new Map([['bias', Infinity]]);
  for (const features of samples.flatMap(({ inputs }) => inputs)) {
    for (const name in features) {
      if (features[name]) featureCounts.set(name, (featureCounts.get(name) ?? 0) + 1);
    }
  }
  const names = [...featureCounts.keys()].filter(
    (name) => featureCounts.get(name) >= minFeatureCount,
  );
  const indexesByName = new Map(names.map((name, index) => [name, index]));
  const outputOffset = names.length * rowLength;

  // Rare features get larger steps, since they get fewer.
  const inputCount = samples.reduce((sum, { inputs }) => sum + inputs.length, 0);
  const stepScales = names.map((name) =>
    clamp(((RARE_FEATURE_SHARE * inputCount) / featureCounts.get(name)) ** 0.5, 1, MAX_STEP_SCALE),
  );

  function encodeInput(features) {
    const activeNames = Object.keys(features).filter(
      (name) => features[name] && indexesByName.has(name),
    );
    return {
      indexes: Uint16Array.from(['bias', ...activeNames], (name) => indexesByName.get(name)),
      values: Float32Array.from([1, ...activeNames.map((name) => Number(features[name]))]),
    };
  }

  const encodedInputs = new Map(samples.map((sample) => [sample, sample.inputs.map(encodeInput)]));
  const dropoutScales = Float32Array.from(
    { length: DROPOUT_OFFSET_COUNT + names.length + hiddenCount },
    () => (random.getBoolean(dropout) ? 0 : 1 / (1 - dropout)),
  );

  function trainOnSample(weights, sample, learningRate) {
    // All inputs of a sample lose the same features, so that they stay comparable.
    const scales = dropoutScales.subarray(random.getInteger(0, DROPOUT_OFFSET_COUNT));
    const hiddenScales = dropoutScales.subarray(random.getInteger(0, DROPOUT_OFFSET_COUNT));
    const getValue = ({ indexes, values }, position) =>
      position === 0 ? 1 : values[position] * scales[indexes[position]];
    const inputs = encodedInputs.get(sample);
    const outputs = [];
    const allSums = inputs.map((input) => {
      const sums = new Array(rowLength).fill(0);
      for (let position = 0; position < input.indexes.length; position += 1) {
        const value = getValue(input, position);
        const offset = input.indexes[position] * rowLength;
        if (value === 0) continue;
        for (let unit = 0; unit < rowLength; unit += 1)
          sums[unit] += value * weights[offset + unit];
      }
      for (let unit = 0; unit < hiddenCount; unit += 1) sums[unit] *= hiddenScales[unit];
      for (let output = 0; output < outputCount; output += 1) {
        let sum = sums[hiddenCount + output];
        const offset = outputOffset + output * hiddenCount;
        for (let unit = 0; unit < hiddenCount; unit += 1)
          sum += Math.max(0, sums[unit]) * weights[offset + unit];
        outputs.push(sum);
      }
      return sums;
    });
    const probabilities = applySoftmax(outputs.length === 1 ? [...outputs, 0] : outputs);
    const targetProbability = sample.targets.reduce(
      (sum, index) => sum + probabilities[index],
      1e-12,
    );
    const decay = 1 - learningRate * WEIGHT_DECAY;
    inputs.forEach((input, inputIndex) => {
      const sums = allSums[inputIndex];
      const steps = new Array(rowLength).fill(0);
      let maxError = 0;
      for (let output = 0; output < outputCount; output += 1) {
        const index = inputIndex * outputCount + output;
        const error =
          probabilities[index] * (sample.targets.includes(index) ? 1 - 1 / targetProbability : 1);
        maxError = Math.max(maxError, Math.abs(error));
        steps[hiddenCount + output] = learningRate * error;
        const offset = outputOffset + output * hiddenCount;
        for (let unit = 0; unit < hiddenCount; unit += 1) {
          if (sums[unit] <= 0) continue;
          steps[unit] += learningRate * error * weights[offset + unit] * hiddenScales[unit];
          weights[offset + unit] -= learningRate * error * sums[unit];
        }
      }
      if (maxError < 1e-3 && inputIndex > 0) return;
      for (let position = 0; position < input.indexes.length; position += 1) {
        const value = getValue(input, position);
        const offset = input.indexes[position] * rowLength;
        if (value === 0) continue;
        const scale = value * stepScales[input.indexes[position]];
        for (let unit = 0; unit < rowLength; unit += 1) {
          weights[offset + unit] = decay * weights[offset + unit] - scale * steps[unit];
        }
      }
    });
  }

  return {
    createWeights: () =>
      Float32Array.from({ length: outputOffset + outputCount * hiddenCount }, (_, index) => {
        const isDirect = index < outputOffset && index % rowLength >= hiddenCount;
        return isDirect ? 0 : random.getNumber(-INITIAL_WEIGHT_RANGE, INITIAL_WEIGHT_RANGE);
      }),

    /** Returns `initialWeights` after stochastic gradient descent on samples from `pickSample`. */
    train(initialWeights, pickSample, { stepCount, learningRate }) {
      const weights = initialWeights.slice();
      for (let step = 0; step < stepCount; step += 1) {
        trainOnSample(weights, pickSample(), learningRate * (1 - step / stepCount));
      }
      return weights;
    },

    toNetwork(weights) {
      const getRow = (offset, length) =>
        Array.from(weights.subarray(offset, offset + length), (weight) =>
          Number(weight.toFixed(decimalCount)),
        );
      return {
        hiddenCount,
        outputWeights: Array.from({ length: outputCount }, (_, output) =>
          getRow(outputOffset + output * hiddenCount, hiddenCount),
        ),
        inputWeights: Object.fromEntries(
          names.map((name, index) => [name, getRow(index * rowLength, rowLength)]),
        ),
      };
    },
  };
}
