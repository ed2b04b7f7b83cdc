import { getLayers } from '../models/latinHead';
import { createMatrixProducts } from './matrixProducts';

const MOMENTUM_DECAY = 0.9;
const WARMUP_FRACTION = 0.03;
// Muon's quintic Newton-Schulz iteration, which moves all singular values to about 1.
const ITERATION_COUNT = 5;
const [LINEAR_COEFFICIENT, CUBIC_COEFFICIENT, QUINTIC_COEFFICIENT] = [3.4445, -4.775, 2.0315];

/** Sets `target` to `targetScale * target + sourceScale * source` and returns it. */
const combineInPlace = (target, targetScale, source, sourceScale) => {
  for (let index = 0; index < target.length; index += 1) {
    target[index] = targetScale * target[index] + sourceScale * source[index];
  }
  return target;
};

const normalizeValues = (values) => {
  let squareSum = 1e-12;
  for (let index = 0; index < values.length; index += 1) squareSum += values[index] ** 2;
  return combineInPlace(values.slice(), 1 / Math.sqrt(squareSum), values, 0);
};

const orthogonalizeMatrix = async ({ multiply, multiplyRightTransposed }, values, rowCount) => {
  let matrix = normalizeValues(values);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    const gram = await multiplyRightTransposed(matrix, rowCount, matrix, rowCount);
    const factor = await multiply(gram, rowCount, gram, rowCount);
    combineInPlace(factor, QUINTIC_COEFFICIENT, gram, CUBIC_COEFFICIENT);
    for (let row = 0; row < rowCount; row += 1) factor[row * (rowCount + 1)] += LINEAR_COEFFICIENT;
    matrix = await multiply(factor, rowCount, matrix, rowCount);
  }
  return matrix;
};

/**
 * The Muon optimizer, with a linear warmup and a linear decay over `updateCount` updates. Each
 * layer steps along its orthogonalized momentum, so the rare directions of the strongly correlated
 * features learn as fast as the common ones. Resolves to `updateParameters(gradient)`.
 */
export const createOptimizer = async (
  parameters,
  { updateCount, peakLearningRate, weightDecay },
) => {
  const products = await createMatrixProducts();
  const momentum = new Float32Array(parameters.length);
  const layers = getLayers(parameters);
  let updateIndex = 0;

  return async (gradient) => {
    updateIndex += 1;
    const progress = updateIndex / updateCount;
    const rate = peakLearningRate * Math.min(progress / WARMUP_FRACTION, 1 - progress);
    combineInPlace(momentum, MOMENTUM_DECAY, gradient, 1);
    const directions = getLayers(combineInPlace(gradient, 1, momentum, MOMENTUM_DECAY));
    for (const [layerIndex, { weights, biases, outputSize }] of layers.entries()) {
      const direction = directions[layerIndex];
      const step = await orthogonalizeMatrix(products, direction.weights, outputSize);
      combineInPlace(weights, 1 - rate * weightDecay, step, -rate);
      combineInPlace(biases, 1, normalizeValues(direction.biases), -rate);
    }
  };
};
