import { clamp } from '../../../utils/numbers';

/**
 * @typedef {object} Network One hidden layer of rectified units, beside direct connections.
 * @property {number} hiddenCount 0 gives a linear model.
 * @property {number[][]} outputWeights For each output, the weight of each hidden unit.
 * @property {Object<string, number[]>} inputWeights For each feature, its weight for each hidden
 *   unit and then for each output. The feature `bias` is always 1.
 */

export const LABELS = ['name', 'title', 'department', 'company', 'logo', 'address', 'other'];

/** Returns the outputs of `network` for `features`. Features that it lacks are ignored. */
export function computeOutputs({ hiddenCount, inputWeights, outputWeights }, features) {
  const sums = [...inputWeights.bias];
  for (const name in features) {
    const value = Number(features[name]);
    const weights = value && inputWeights[name];
    if (!weights) continue;
    for (let index = 0; index < sums.length; index += 1) sums[index] += value * weights[index];
  }
  return outputWeights.map((weights, outputIndex) => {
    let output = sums[hiddenCount + outputIndex];
    for (let index = 0; index < hiddenCount; index += 1) {
      if (sums[index] > 0) output += sums[index] * weights[index];
    }
    return output;
  });
}

export function applySoftmax(scores) {
  const maxScore = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - maxScore));
  const totalOdds = odds.reduce((sum, value) => sum + value, 0);
  return odds.map((value) => value / totalOdds);
}

/** Returns the probability that a `network` with one output gives `features`. */
export const predictProbability = (network, features) =>
  1 / (1 + Math.exp(-computeOutputs(network, features)[0]));

/** Returns the probability of each of LABELS, which are the outputs of `network`. */
export function predictLabel(network, features) {
  const probabilities = applySoftmax(computeOutputs(network, features));
  return Object.fromEntries(LABELS.map((label, index) => [label, probabilities[index]]));
}

/** Returns the log odds of `probability`, scaled to about -1.5…1.5 for use as a feature. */
export function scaleLogOdds(probability) {
  const boundedProbability = clamp(probability, 0.002, 0.998);
  return Math.log(boundedProbability / (1 - boundedProbability)) / 4;
}

/** Copies `source` into `features`, with `prefix` before each name. Returns `features`. */
export function addFeatures(features, prefix, source) {
  for (const name in source) if (source[name]) features[prefix + name] = source[name];
  return features;
}
