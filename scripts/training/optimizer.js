import { getLayers } from '../models/head';
import { createMatrixProducts } from './matrixProducts';

const MOMENTUM_DECAY = 0.9;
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

const orthogonalizeMatrix = async (products, values, rowCount) => {
  const { multiply, multiplyLeftTransposed, multiplyRightTransposed } = products;
  // Either Gram matrix gives the same result, so the smaller one is used.
  const size = Math.min(rowCount, values.length / rowCount);
  const isWide = size === rowCount;
  const multiplyTransposed = isWide ? multiplyRightTransposed : multiplyLeftTransposed;
  let matrix = normalizeValues(values);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    const gram = await multiplyTransposed(matrix, rowCount, matrix, rowCount);
    const factor = await multiply(gram, size, gram, size);
    combineInPlace(factor, QUINTIC_COEFFICIENT, gram, CUBIC_COEFFICIENT);
    for (let row = 0; row < size; row += 1) factor[row * (size + 1)] += LINEAR_COEFFICIENT;
    matrix = await (isWide
      ? multiply(factor, size, matrix, size)
      : multiply(matrix, rowCount, factor, size));
  }
  return matrix;
};

/**
 * The Muon optimizer. Each layer steps along its orthogonalized momentum, so the rare directions of
 * the strongly correlated features learn as fast as the common ones. Resolves to
 * `updateParameters(gradient, rateFactor)`.
 */
export const createOptimizer = async (head, parameters, { peakLearningRate, weightDecay }) => {
  const products = await createMatrixProducts();
  const momentum = new Float32Array(parameters.length);
  const layers = getLayers(head, parameters);

  return async (gradient, rateFactor) => {
    const rate = rateFactor * peakLearningRate;
    combineInPlace(momentum, MOMENTUM_DECAY, gradient, 1);
    const directions = getLayers(head, combineInPlace(gradient, 1, momentum, MOMENTUM_DECAY));
    for (const [layerIndex, { weights, biases, outputSize }] of layers.entries()) {
      const direction = directions[layerIndex];
      const step = await orthogonalizeMatrix(products, direction.weights, outputSize);
      combineInPlace(weights, 1 - rate * weightDecay, step, -rate);
      combineInPlace(biases, 1, normalizeValues(direction.biases), -rate);
    }
  };
};
