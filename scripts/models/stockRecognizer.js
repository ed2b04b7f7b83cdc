import { readFile } from 'node:fs/promises';
import { LINE_HEIGHT_PX } from '../../app/scanning/ocr/decodeLines';
import { BASE_CLASSES, BLANK, getBaseClass, NON_LATIN } from './alphabet';
import { fuseBackbone } from './fuseBackbone';
import {
  addConstant,
  addNode,
  addScalar,
  getStockAssetPath,
  readModel,
  replaceInputWithPixels,
} from './graph';

/** The stock head's output, [lineCount, stepCount, characters.length]. */
export const STOCK_DISTRIBUTION = 'softmax_11.tmp_0';
const MIDDLE_STAGE_OUTPUT = 'p2o.Add.159';
const BACKBONE_OUTPUT = 'p2o.AveragePool.1';
const SEQUENCE_ENCODER_OUTPUT = 'swish_17.tmp_0';

export const FEATURE_COUNT = 480 + 120 + 3 * 240;
const MIN_PRIOR_PROBABILITY = 1e-4;

/** Returns the PP-OCRv4 recognizer with a `pixels` input, and the character of each class. */
export const loadStockRecognizer = async () => {
  const model = await readModel(getStockAssetPath('ch_PP-OCRv4_rec_infer.onnx'));
  const dictionary = await readFile(getStockAssetPath('ppocr_keys_v1.txt'), 'utf8');
  fuseBackbone(model.graph);
  replaceInputWithPixels(model.graph, ['lineCount', LINE_HEIGHT_PX, 'width', 4]);
  return { model, characters: [BLANK, ...dictionary.split(/\r?\n/).filter(Boolean), ' '] };
};

/**
 * Adds [lineCount, stepCount, FEATURE_COUNT] activations of the frozen network. The middle stage
 * is pooled into three horizontal bands, which keeps marks above and below a letter apart.
 */
export const addFeatures = (graph) => {
  const pooling = { kernel_shape: [4, 2], strides: [4, 2] };
  const bands = addNode(graph, 'AveragePool', [MIDDLE_STAGE_OUTPUT], pooling);
  const shape = addConstant(graph, BigInt64Array.of(0n, 720n, 1n, -1n));
  const stackedBands = addNode(graph, 'Reshape', [bands, shape]);
  const inputs = [BACKBONE_OUTPUT, SEQUENCE_ENCODER_OUTPUT, stackedBands];
  const features = addNode(graph, 'Concat', inputs, { axis: 1 });
  const sequence = addNode(graph, 'Squeeze', [features], { axes: [2] });
  return addNode(graph, 'Transpose', [sequence], { perm: [0, 2, 1] });
};

/**
 * Adds the stock head's log probability of each base class, [lineCount, stepCount,
 * BASE_CLASSES.length], halved and shifted so that MIN_PRIOR_PROBABILITY is about 0.
 */
export const addPrior = (graph, characters) => {
  const latinIndices = [...characters.keys()].filter(
    (index) => getBaseClass(characters[index]) !== NON_LATIN,
  );
  // The non-Latin probability is 1 minus the rest, which avoids a product over the dictionary.
  const offsets = BASE_CLASSES.map((base) => Number(base === NON_LATIN));
  const weights = latinIndices.flatMap((index) =>
    BASE_CLASSES.map((base, baseIndex) =>
      base === getBaseClass(characters[index]) ? 1 : -offsets[baseIndex],
    ),
  );
  const indices = addConstant(graph, Int32Array.from(latinIndices));
  const latinDistribution = addNode(graph, 'Gather', [STOCK_DISTRIBUTION, indices], { axis: 2 });
  const dimensions = [latinIndices.length, BASE_CLASSES.length];
  const matrix = addConstant(graph, Float32Array.from(weights), dimensions);
  const sums = addNode(graph, 'MatMul', [latinDistribution, matrix]);
  const shifted = addNode(graph, 'Add', [sums, addConstant(graph, Float32Array.from(offsets))]);
  const ratios = addNode(graph, 'Div', [shifted, addScalar(graph, MIN_PRIOR_PROBABILITY)]);
  const boundedRatios = addNode(graph, 'Max', [ratios, addScalar(graph, 1)]);
  return addNode(graph, 'Mul', [addNode(graph, 'Log', [boundedRatios]), addScalar(graph, 0.5)]);
};
