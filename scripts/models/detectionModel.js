import {
  addNode,
  addScalar,
  createValueInfo,
  DataType,
  encodeModel,
  getStockAssetPath,
  readModel,
  replaceInputWithPixels,
  setOutputs,
} from './graph';
import { fuseBackbone } from './fuseBackbone';
import { fuseUpsampling } from './fuseUpsampling';
import { quantizeModel } from './quantizeModel';
import { readWeights } from './weightsFile';

const TEXT_PROBABILITY_THRESHOLD = 0.3;

// In input units, where black is -1 and white is 1.
const MIN_STRETCHED_RANGE = 0.5;
const WHITE_THRESHOLD = 0.999;

/**
 * Stretches the input to the full range, which recovers small text in dim photos. Pure white does
 * not count toward the range, because it pads regions that extend beyond the photo.
 */
function prependContrastStretch(graph) {
  const stockNodes = graph.node;
  const input = graph.input[0].name;
  graph.node = [];
  const addOperation = (opType, inputNames, attributes) =>
    addNode(graph, opType, inputNames, attributes, `stretch_${graph.node.length}`);
  const addConstant = (value) => addScalar(graph, value);

  const levels = addOperation('Sub', [input, addOperation('ReduceMin', [input])]);
  const isInside = addOperation(
    'Cast',
    [addOperation('Less', [input, addConstant(WHITE_THRESHOLD)])],
    {
      to: DataType.FLOAT,
    },
  );
  const range = addOperation('ReduceMax', [addOperation('Mul', [levels, isInside])]);
  const gain = addOperation('Div', [
    addConstant(2),
    addOperation('Max', [range, addConstant(MIN_STRETCHED_RANGE)]),
  ]);
  const stretched = addOperation('Sub', [addOperation('Mul', [levels, gain]), addConstant(1)]);
  const output = addOperation('Clip', [stretched, addConstant(-1), addConstant(1)]);

  for (const node of stockNodes) {
    node.input = node.input.map((name) => (name === input ? output : name));
  }
  graph.node.push(...stockNodes);
}

/** Resolves to the PP-OCRv4 detector with a `pixels` input. */
export async function loadFloatDetector() {
  const model = await readModel(getStockAssetPath('ch_PP-OCRv4_det_infer.onnx'));
  fuseBackbone(model.graph);
  fuseUpsampling(model.graph);
  prependContrastStretch(model.graph);
  replaceInputWithPixels(model.graph, [1, 'height', 'width', 4]);
  return model;
}

/** Returns the bytes of the detection model, whose output `mask` is 1 on text and 0 elsewhere. */
export async function buildDetectionModel() {
  const model = await loadFloatDetector();
  const { graph } = model;
  const probabilities = graph.output[0].name;
  quantizeModel(model, await readWeights('detectionCalibration'));

  const threshold = addScalar(graph, TEXT_PROBABILITY_THRESHOLD);
  const isText = addNode(graph, 'Greater', [probabilities, threshold]);
  addNode(graph, 'Cast', [isText], { to: DataType.UINT8 }, 'mask');
  setOutputs(graph, [createValueInfo('mask', DataType.UINT8, [1, 1, 'height', 'width'])]);
  return encodeModel(model);
}
