import { MAX_STANDARD_SCORE } from '../models/latinHead';

/** Samples store each value times this factor, as a signed byte. */
export const QUANTIZATION_FACTOR = 127 / MAX_STANDARD_SCORE;

const quantizeValue = (value) =>
  Math.max(-127, Math.min(127, Math.floor(value * QUANTIZATION_FACTOR + 0.5)));

export const quantizePrior = (prior) => Int8Array.from(prior, quantizeValue);

export const quantizeFeatures = (features, { means, deviations }) => {
  const quantized = new Int8Array(features.length);
  for (let index = 0; index < features.length; index += 1) {
    const channel = index % means.length;
    quantized[index] = quantizeValue((features[index] - means[channel]) / deviations[channel]);
  }
  return quantized;
};
