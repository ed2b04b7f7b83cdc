import { getLayers, LATIN_HEAD } from '../models/head';
import { hasWeights, readWeights } from '../models/weightsFile';

/** The output layer starts at zero, where the head equals the stock head. */
const createRandomParameters = (random, head) => {
  const parameters = new Float32Array(head.parameterCount);
  for (const { weights, inputSize, tapCount } of getLayers(head, parameters).slice(0, -1)) {
    const bound = 1 / Math.sqrt(inputSize * tapCount);
    weights.set(weights.map(() => random.getNumber(-bound, bound)));
  }
  return parameters;
};

/**
 * Returns parameters with which `head` computes what the narrower or equal `sourceHead` does for
 * their common classes. The further channels are random, and feed only each other at first.
 */
export const transferParameters = (random, head, sourceHead, sourceParameters) => {
  const parameters = createRandomParameters(random, head);
  const sourceLayers = getLayers(sourceHead, sourceParameters);
  getLayers(head, parameters).forEach(({ weights, biases, inputSize, tapCount }, layerIndex) => {
    const source = sourceLayers[layerIndex];
    const isOutputLayer = layerIndex === sourceLayers.length - 1;
    source.biases.forEach((bias, sourceRow) => {
      const row = isOutputLayer
        ? head.outputNames.indexOf(sourceHead.outputNames[sourceRow])
        : sourceRow;
      if (row === -1) return;
      biases[row] = bias;
      weights.fill(0, row * tapCount * inputSize, (row + 1) * tapCount * inputSize);
      for (let tap = 0; tap < tapCount; tap += 1) {
        const start = (sourceRow * tapCount + tap) * source.inputSize;
        weights.set(
          source.weights.subarray(start, start + source.inputSize),
          (row * tapCount + tap) * inputSize,
        );
      }
    });
  });
  return parameters;
};

/**
 * Resolves to the `parameters` and `cjkWeights` that training starts from: the head's own weights
 * files, or else the Latin head's, or else random values.
 */
export const loadInitialWeights = async (random, head) => {
  if (hasWeights(head.name)) {
    const cjkWeights = head.embeddingSize > 0 ? await readWeights('cjkClassifier') : undefined;
    return { ...(await readWeights(head.name)), cjkWeights };
  }
  if (!hasWeights(LATIN_HEAD.name)) return { parameters: createRandomParameters(random, head) };
  const { parameters } = await readWeights(LATIN_HEAD.name);
  return { parameters: transferParameters(random, head, LATIN_HEAD, parameters) };
};
