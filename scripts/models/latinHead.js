import path from 'node:path';
import { BASE_CLASSES, CLASSES, getBaseClass, getMark } from './alphabet';
import { addConstant, addNode, addScalar } from './graph';
import { FEATURE_COUNT } from './stockRecognizer';

export const WEIGHTS_PATH = path.join(__dirname, '../../assets/models/latinHead.bin');

/** Standardized features are clipped to this magnitude. */
export const MAX_STANDARD_SCORE = 8;
/** The factor with which the prior of a class's base is added to the class's logit. */
export const PRIOR_GAIN = 1.2;
export const BASE_INDEX_BY_CLASS = Int32Array.from(CLASSES, (character) =>
  BASE_CLASSES.indexOf(getBaseClass(character)),
);

// A class's logit is the sum of three outputs: its own, its base's and its mark's. Sharing the
// last two lets a rare letter such as ŕ learn from every r and from every acute accent.
const MARKS = [...new Set(CLASSES.map(getMark))];
export const OUTPUT_INDICES_BY_CLASS = [
  Int32Array.from(CLASSES.keys()),
  BASE_INDEX_BY_CLASS.map((baseIndex) => CLASSES.length + baseIndex),
  Int32Array.from(
    CLASSES,
    (character) => CLASSES.length + BASE_CLASSES.length + MARKS.indexOf(getMark(character)),
  ),
];
export const OUTPUT_SIZE = CLASSES.length + BASE_CLASSES.length + MARKS.length;

export const INPUT_SIZE = FEATURE_COUNT + BASE_CLASSES.length;
const HIDDEN_SIZE = 160;
const BLOCK_DILATIONS = [1, 2, 4];

// One-dimensional convolutions over the time steps: an input layer, residual blocks, an output layer.
const LAYER_SHAPES = [
  { inputSize: INPUT_SIZE, outputSize: HIDDEN_SIZE, tapCount: 1, dilation: 1 },
  ...BLOCK_DILATIONS.map((dilation) => ({
    inputSize: HIDDEN_SIZE,
    outputSize: HIDDEN_SIZE,
    tapCount: 3,
    dilation,
  })),
  { inputSize: HIDDEN_SIZE, outputSize: OUTPUT_SIZE, tapCount: 1, dilation: 1 },
];

const getWeightCount = ({ inputSize, outputSize, tapCount }) => outputSize * tapCount * inputSize;

export const PARAMETER_COUNT = LAYER_SHAPES.reduce(
  (sum, shape) => sum + getWeightCount(shape) + shape.outputSize,
  0,
);

/** Returns each layer's shape with views into `parameters`; weights are [output, tap, input]. */
export const getLayers = (parameters) => {
  let offset = 0;
  const takeValues = (count) => parameters.subarray(offset, (offset += count));
  return LAYER_SHAPES.map((shape) => ({
    ...shape,
    weights: takeValues(getWeightCount(shape)),
    biases: takeValues(shape.outputSize),
  }));
};

/** The weights file holds the three arrays in this order, as float32. */
export const encodeWeights = ({ means, deviations, parameters }) =>
  new Uint8Array(Float32Array.from([...means, ...deviations, ...parameters]).buffer);

export const decodeWeights = (bytes) => {
  const expectedLength = Float32Array.BYTES_PER_ELEMENT * (2 * FEATURE_COUNT + PARAMETER_COUNT);
  if (bytes.length !== expectedLength) {
    throw new Error(
      `The Latin head has ${bytes.length} bytes of weights; expected ${expectedLength}`,
    );
  }
  const values = new Float32Array(Uint8Array.from(bytes).buffer);
  return {
    means: values.subarray(0, FEATURE_COUNT),
    deviations: values.subarray(FEATURE_COUNT, 2 * FEATURE_COUNT),
    parameters: values.subarray(2 * FEATURE_COUNT),
  };
};

const swapLastAxes = (graph, input) => addNode(graph, 'Transpose', [input], { perm: [0, 2, 1] });

const addLayer = (graph, input, { inputSize, outputSize, tapCount, dilation, weights, biases }) => {
  const kernel = swapLastAxes(
    graph,
    addConstant(graph, weights, [outputSize, tapCount, inputSize]),
  );
  const padding = (dilation * (tapCount - 1)) / 2;
  const attributes = { dilations: [dilation], pads: [padding, padding] };
  return addNode(graph, 'Conv', [input, kernel, addConstant(graph, biases)], attributes);
};

const addStandardization = (graph, features, { means, deviations }) => {
  const centered = addNode(graph, 'Sub', [features, addConstant(graph, means)]);
  const scores = addNode(graph, 'Div', [centered, addConstant(graph, deviations)]);
  const capped = addNode(graph, 'Min', [scores, addScalar(graph, MAX_STANDARD_SCORE)]);
  return addNode(graph, 'Max', [capped, addScalar(graph, -MAX_STANDARD_SCORE)]);
};

/**
 * Adds the probabilities of CLASSES, [lineCount, stepCount, CLASSES.length]. The layers output a
 * correction to the stock head's `prior`, so that head decides wherever they are uncertain.
 */
export const addLatinHead = (graph, { features, prior }, weights) => {
  const [inputLayer, ...blocks] = getLayers(weights.parameters);
  const outputLayer = blocks.pop();
  const scores = addStandardization(graph, features, weights);
  const input = swapLastAxes(graph, addNode(graph, 'Concat', [scores, prior], { axis: 2 }));
  let hidden = addNode(graph, 'Relu', [addLayer(graph, input, inputLayer)]);
  for (const block of blocks) {
    hidden = addNode(graph, 'Add', [
      hidden,
      addNode(graph, 'Relu', [addLayer(graph, hidden, block)]),
    ]);
  }
  const output = swapLastAxes(graph, addLayer(graph, hidden, outputLayer));
  const corrections = OUTPUT_INDICES_BY_CLASS.map((indices) =>
    addNode(graph, 'Gather', [output, addConstant(graph, indices)], { axis: 2 }),
  );
  const baseIndices = addConstant(graph, BASE_INDEX_BY_CLASS);
  const classPrior = addNode(graph, 'Gather', [prior, baseIndices], { axis: 2 });
  const weightedPrior = addNode(graph, 'Mul', [classPrior, addScalar(graph, PRIOR_GAIN)]);
  return addNode(graph, 'Softmax', [addNode(graph, 'Sum', [...corrections, weightedPrior])], {
    axis: 2,
  });
};
