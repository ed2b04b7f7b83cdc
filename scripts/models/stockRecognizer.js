import { readFile } from 'node:fs/promises';
import { BLANK, LINE_HEIGHT_PX, UNKNOWN } from '../../app/scanning/ocr/modelFormat';
import { BASE_CLASSES, getBaseClass } from './alphabet';
import { fuseBackbone } from './fuseBackbone';
import {
  addConstant,
  addNode,
  addScalar,
  getStockAssetPath,
  readConstant,
  readModel,
  replaceInputWithPixels,
} from './graph';

/** The stock head's output, [1, stepCount, characters.length]. */
export const STOCK_DISTRIBUTION = 'softmax_11.tmp_0';
/** The input of the stock head's output layer, [1, stepCount, ENCODING_SIZE]. */
export const STOCK_ENCODING = 'transpose_51.tmp_0';
const MIDDLE_STAGE_OUTPUT = 'p2o.Add.159';
const BACKBONE_OUTPUT = 'p2o.AveragePool.1';
const SEQUENCE_ENCODER_OUTPUT = 'swish_17.tmp_0';

export const ENCODING_SIZE = 120;
export const FEATURE_COUNT = 480 + ENCODING_SIZE + 3 * 240;
/** The heads' input at one time step: the standardized features, then the prior. */
export const INPUT_SIZE = FEATURE_COUNT + BASE_CLASSES.length;
/** Standardized features are clipped to this magnitude. */
export const MAX_STANDARD_SCORE = 8;
export const MIN_PRIOR_PROBABILITY = 1e-4;
// Stands in for the logits of the 6,400 other classes, which would take a seventh of the time. The
// best Latin logit is above this value on Latin text, and below it on Han characters.
const UNKNOWN_LOGIT = 3;

/** Resolves to the character of each class of the stock head. */
export const readStockCharacters = async () => {
  const dictionary = await readFile(getStockAssetPath('ppocr_keys_v1.txt'), 'utf8');
  return [BLANK, ...dictionary.split(/\r?\n/).filter(Boolean), ' '];
};

/** Resolves to the PP-OCRv4 recognizer with a `pixels` input. */
export const loadStockRecognizer = async () => {
  const model = await readModel(getStockAssetPath('ch_PP-OCRv4_rec_infer.onnx'));
  fuseBackbone(model.graph);
  replaceInputWithPixels(model.graph, [1, LINE_HEIGHT_PX, 'width', 4]);
  return model;
};

/** Returns the stock output layer: `weights`, [ENCODING_SIZE, classCount], and `biases`. */
export const readStockOutputLayer = (graph) => ({
  weights: readConstant(graph, 'linear_85.w_0').values,
  biases: readConstant(graph, 'linear_85.b_0').values,
});

/**
 * Adds [1, stepCount, FEATURE_COUNT] activations of the frozen network. The middle stage is pooled
 * into three horizontal bands, which keeps marks above and below a letter apart.
 */
const addFeatures = (graph) => {
  const pooling = { kernel_shape: [4, 2], strides: [4, 2] };
  const bands = addNode(graph, 'AveragePool', [MIDDLE_STAGE_OUTPUT], pooling);
  const shape = addConstant(graph, BigInt64Array.of(0n, 720n, 1n, -1n));
  const stackedBands = addNode(graph, 'Reshape', [bands, shape]);
  const inputs = [BACKBONE_OUTPUT, SEQUENCE_ENCODER_OUTPUT, stackedBands];
  const features = addNode(graph, 'Concat', inputs, { axis: 1 });
  const sequence = addNode(graph, 'Squeeze', [features], { axes: [2] });
  return addNode(graph, 'Transpose', [sequence], { perm: [0, 2, 1] });
};

/** Adds half the logarithm of `probabilities`, shifted so that MIN_PRIOR_PROBABILITY is 0. */
export const addPriorScale = (graph, probabilities) => {
  const ratios = addNode(graph, 'Div', [probabilities, addScalar(graph, MIN_PRIOR_PROBABILITY)]);
  const boundedRatios = addNode(graph, 'Max', [ratios, addScalar(graph, 1)]);
  return addNode(graph, 'Mul', [addNode(graph, 'Log', [boundedRatios]), addScalar(graph, 0.5)]);
};

/** Adds the stock head's prior of each base class, [1, stepCount, BASE_CLASSES.length]. */
const addPrior = (graph, characters) => {
  const { weights, biases } = readStockOutputLayer(graph);
  const latinClasses = characters
    .map((character, index) => ({ index, base: getBaseClass(character) }))
    .filter(({ base }) => base !== UNKNOWN);
  const latinWeights = Array.from({ length: ENCODING_SIZE }, (_, row) => [
    ...latinClasses.map(({ index }) => weights[row * characters.length + index]),
    0,
  ]);
  const latinBiases = [...latinClasses.map(({ index }) => biases[index]), UNKNOWN_LOGIT];
  const memberships = [...latinClasses, { base: UNKNOWN }].map(({ base }) =>
    BASE_CLASSES.map((baseClass) => Number(baseClass === base)),
  );
  const addMatrix = (rows) =>
    addConstant(graph, Float32Array.from(rows.flat()), [rows.length, rows[0].length]);

  const products = addNode(graph, 'MatMul', [STOCK_ENCODING, addMatrix(latinWeights)]);
  const logits = addNode(graph, 'Add', [products, addMatrix([latinBiases])]);
  const distribution = addNode(graph, 'Softmax', [logits], { axis: 2 });
  return addPriorScale(graph, addNode(graph, 'MatMul', [distribution, addMatrix(memberships)]));
};

/** Adds the heads' input, [1, stepCount, INPUT_SIZE]. */
export const addHeadInput = (graph, characters, { means, deviations }) => {
  const centered = addNode(graph, 'Sub', [addFeatures(graph), addConstant(graph, means)]);
  const scores = addNode(graph, 'Div', [centered, addConstant(graph, deviations)]);
  const capped = addNode(graph, 'Min', [scores, addScalar(graph, MAX_STANDARD_SCORE)]);
  const clipped = addNode(graph, 'Max', [capped, addScalar(graph, -MAX_STANDARD_SCORE)]);
  return addNode(graph, 'Concat', [clipped, addPrior(graph, characters)], { axis: 2 });
};
