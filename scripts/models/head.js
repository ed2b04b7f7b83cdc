import { UNKNOWN } from '../../app/scanning/ocr/modelFormat';
import { BASE_CLASSES, getBaseClass, getMarks, LATIN_CLASSES, SCRIPT_CLASSES } from './alphabet';
import { addConstant, addNode, addScalar } from './graph';
import { FEATURE_COUNT, INPUT_SIZE } from './stockRecognizer';

/** The factor with which the prior of a class's base is added to the class's logit. */
export const PRIOR_GAIN = 1.2;
const MASKED_LOGIT = -1e4;
const BLOCK_DILATIONS = [1, 2, 4];

// A class's logit is the sum of four outputs: its own, its base's and those of its two marks.
// Sharing the last three lets a rare letter such as ŕ learn from every r and every acute accent.
const getOutputNames = (character) => [
  `class ${character}`,
  `base ${getBaseClass(character)}`,
  ...getMarks(character).map((mark) => `mark ${mark}`),
];

const getWeightCount = ({ inputSize, outputSize, tapCount }) => outputSize * tapCount * inputSize;

/**
 * A head is a stack of one-dimensional convolutions over the time steps: an input layer, residual
 * blocks and an output layer. It outputs the parts of the logits, then `embeddingSize` more values.
 */
const defineHead = ({ name, classes, hiddenSize, embeddingSize, extraPriorGain }) => {
  const namesByClass = classes.map(getOutputNames);
  const outputNames = [...new Set(namesByClass.flat())];
  const outputSize = outputNames.length + embeddingSize;
  const layerShapes = [
    { inputSize: INPUT_SIZE, outputSize: hiddenSize, tapCount: 1, dilation: 1 },
    ...BLOCK_DILATIONS.map((dilation) => ({
      inputSize: hiddenSize,
      outputSize: hiddenSize,
      tapCount: 3,
      dilation,
    })),
    { inputSize: hiddenSize, outputSize, tapCount: 1, dilation: 1 },
  ];
  return {
    name,
    classes,
    embeddingSize,
    extraPriorGain,
    outputNames,
    outputSize,
    layerShapes,
    parameterCount: layerShapes.reduce(
      (sum, shape) => sum + getWeightCount(shape) + shape.outputSize,
      0,
    ),
    /** For each of the four parts of a logit, the output index of each class. */
    outputIndicesByPart: namesByClass[0].map((_, partIndex) =>
      Int32Array.from(namesByClass, (names) => outputNames.indexOf(names[partIndex])),
    ),
    baseIndices: Int32Array.from(classes, (character) =>
      BASE_CLASSES.indexOf(getBaseClass(character)),
    ),
  };
};

export const LATIN_HEAD = defineHead({
  name: 'latinHead',
  classes: LATIN_CLASSES,
  hiddenSize: 192,
  embeddingSize: 0,
  // Added after training. The stock head has seen photos, and is right more often on them than on
  // rendered lines.
  extraPriorGain: 0.15,
});
export const SCRIPT_HEAD = defineHead({
  name: 'scriptHead',
  classes: SCRIPT_CLASSES,
  hiddenSize: 256,
  embeddingSize: 224,
  extraPriorGain: 0,
});

/** Returns each layer's shape with views into `parameters`; weights are [output, tap, input]. */
export const getLayers = ({ name, layerShapes, parameterCount }, parameters) => {
  if (parameters.length !== parameterCount) {
    throw new Error(`${name} has ${parameters.length} parameters; expected ${parameterCount}`);
  }
  let offset = 0;
  const takeValues = (count) => parameters.subarray(offset, (offset += count));
  return layerShapes.map((shape) => ({
    ...shape,
    weights: takeValues(getWeightCount(shape)),
    biases: takeValues(shape.outputSize),
  }));
};

/** Returns a pointwise layer whose output `row` is the sum of the outputs `indexLists[*][row]`. */
const combineOutputs = (layer, indexLists) => {
  const outputSize = indexLists[0].length;
  const sumRows = (values, rowSize) =>
    Float32Array.from({ length: outputSize * rowSize }, (_, index) =>
      indexLists.reduce(
        (sum, indices) =>
          sum + values[indices[Math.floor(index / rowSize)] * rowSize + (index % rowSize)],
        0,
      ),
    );
  return {
    ...layer,
    outputSize,
    weights: sumRows(layer.weights, layer.inputSize),
    biases: sumRows(layer.biases, 1),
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

/**
 * Adds the head's `unknownProbabilities`, [1, stepCount], its `distribution` over the other classes
 * and its `embeddings`, if it has any, both [1, stepCount, size]. The layers output a correction to
 * the stock head's prior in `headInput`, so that head decides wherever they are uncertain.
 */
export const addHead = (graph, headInput, head, parameters) => {
  const [inputLayer, ...blocks] = getLayers(head, parameters);
  const outputLayer = blocks.pop();
  const channels = swapLastAxes(graph, headInput);
  let hidden = addNode(graph, 'Relu', [addLayer(graph, channels, inputLayer)]);
  for (const block of blocks) {
    const residual = addNode(graph, 'Relu', [addLayer(graph, hidden, block)]);
    hidden = addNode(graph, 'Add', [hidden, residual]);
  }
  const addOutputs = (indexLists) =>
    swapLastAxes(graph, addLayer(graph, hidden, combineOutputs(outputLayer, indexLists)));

  const priorIndices = addConstant(
    graph,
    head.baseIndices.map((index) => FEATURE_COUNT + index),
  );
  const prior = addNode(graph, 'Gather', [headInput, priorIndices], { axis: 2 });
  const weightedPrior = addNode(graph, 'Mul', [
    prior,
    addScalar(graph, PRIOR_GAIN + head.extraPriorGain),
  ]);
  const logits = addNode(graph, 'Add', [addOutputs(head.outputIndicesByPart), weightedPrior]);
  const embeddingIndices = [...Array(head.outputSize).keys()].slice(head.outputNames.length);
  const addSoftmax = (name) => addNode(graph, 'Softmax', [name], { axis: 2 });
  const unknownIndex = addConstant(graph, Int32Array.of(head.classes.indexOf(UNKNOWN)), []);
  const mask = Float32Array.from(head.classes, (character) =>
    character === UNKNOWN ? MASKED_LOGIT : 0,
  );
  return {
    distribution: addSoftmax(addNode(graph, 'Add', [logits, addConstant(graph, mask)])),
    unknownProbabilities: addNode(graph, 'Gather', [addSoftmax(logits), unknownIndex], { axis: 2 }),
    embeddings: head.embeddingSize > 0 ? addOutputs([embeddingIndices]) : undefined,
  };
};
