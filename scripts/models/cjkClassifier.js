import { addConstant, addNode, addScalar, DataType } from './graph';
import { addPriorScale, ENCODING_SIZE } from './stockRecognizer';

// The classifier tells apart the characters that the script head outputs as CJK. A character's
// logit is the product of its prototype and the head's embedding, plus the stock head's prior for
// the character or for its substitute, which is what the stock head usually reads in its place.

export const CJK_PRIOR_GAIN = 1.5;

/** The stock class that stands for "none" in the lists of indices. Its prior is 0. */
export const NO_STOCK_INDEX = 0;

export const getStockIndices = (characters, stockCharacters) => {
  const indexByCharacter = new Map(stockCharacters.map((character, index) => [character, index]));
  return Int32Array.from(
    characters,
    (character) => indexByCharacter.get(character) ?? NO_STOCK_INDEX,
  );
};

/** Returns the rows of `values` as signed bytes, with one scale for each row. */
export const quantizeRows = (values, rowSize) => {
  const scales = Float32Array.from({ length: values.length / rowSize }, (_, row) => {
    const magnitudes = values.subarray(row * rowSize, (row + 1) * rowSize).map(Math.abs);
    return Math.max(1e-9, ...magnitudes) / 127;
  });
  const levels = new Int8Array(
    values.map((value, index) => Math.round(value / scales[Math.floor(index / rowSize)])),
  );
  return { levels, scales };
};

/** Adds the stock head's highest probabilities within one step of each step. */
const addStockProbabilities = (graph, encodings, steps, { weights, biases }) => {
  const first = addNode(graph, 'Slice', [encodings], { axes: [0], starts: [0], ends: [1] });
  const last = addNode(graph, 'Slice', [encodings], { axes: [0], starts: [-1], ends: [2 ** 30] });
  const padded = addNode(graph, 'Concat', [first, encodings, last], { axis: 0 });
  const column = addNode(graph, 'Unsqueeze', [steps], { axes: [1] });
  const windowSteps = addNode(graph, 'Add', [column, addConstant(graph, Int32Array.of(0, 1, 2))]);
  const windows = addNode(graph, 'Gather', [padded, windowSteps]);
  const matrix = addConstant(graph, weights, [ENCODING_SIZE, biases.length]);
  const products = addNode(graph, 'MatMul', [windows, matrix]);
  const logits = addNode(graph, 'Add', [products, addConstant(graph, biases)]);
  const distribution = addNode(graph, 'Softmax', [logits], { axis: 2 });
  const maxima = addNode(graph, 'ReduceMax', [distribution], { axes: [1], keepdims: 0 });
  const mask = biases.map((_, index) => Number(index !== NO_STOCK_INDEX));
  return addNode(graph, 'Mul', [maxima, addConstant(graph, mask)]);
};

/**
 * Adds the distribution over the characters at each of `steps`, [count, characterCount].
 * `encodings` and `embeddings` are [stepCount, size].
 */
export const addCjkClassifier = (
  graph,
  { encodings, embeddings, steps },
  { levels, scales, substituteIndices, stockIndices, stockOutputLayer },
) => {
  const probabilities = addStockProbabilities(graph, encodings, steps, stockOutputLayer);
  const candidates = [stockIndices, substituteIndices].map((indices) =>
    addNode(graph, 'Gather', [probabilities, addConstant(graph, indices)], { axis: 1 }),
  );
  const prior = addPriorScale(graph, addNode(graph, 'Max', candidates));
  const weightedPrior = addNode(graph, 'Mul', [prior, addScalar(graph, CJK_PRIOR_GAIN)]);

  const matrix = addConstant(graph, levels, [scales.length, levels.length / scales.length]);
  const prototypes = addNode(graph, 'Mul', [
    addNode(graph, 'Cast', [matrix], { to: DataType.FLOAT }),
    addConstant(graph, scales, [scales.length, 1]),
  ]);
  const rows = addNode(graph, 'Gather', [embeddings, steps]);
  const logits = addNode(graph, 'Gemm', [rows, prototypes, weightedPrior], { transB: 1 });
  return addNode(graph, 'Softmax', [logits], { axis: 1 });
};
