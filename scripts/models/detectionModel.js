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
  const add = (opType, inputNames, attributes) =>
    addNode(graph, opType, inputNames, attributes, `stretch_${graph.node.length}`);
  const scalar = (value) => addScalar(graph, value);

  const levels = add('Sub', [input, add('ReduceMin', [input])]);
  const isInside = add('Cast', [add('Less', [input, scalar(WHITE_THRESHOLD)])], {
    to: DataType.FLOAT,
  });
  const range = add('ReduceMax', [add('Mul', [levels, isInside])]);
  const gain = add('Div', [scalar(2), add('Max', [range, scalar(MIN_STRETCHED_RANGE)])]);
  const stretched = add('Sub', [add('Mul', [levels, gain]), scalar(1)]);
  const output = add('Clip', [stretched, scalar(-1), scalar(1)]);

  for (const node of stockNodes) {
    node.input = node.input.map((name) => (name === input ? output : name));
  }
  graph.node.push(...stockNodes);
}

/** Returns the bytes of the detection model, whose output `mask` is 1 on text and 0 elsewhere. */
export async function buildDetectionModel() {
  const model = await readModel(getStockAssetPath('ch_PP-OCRv4_det_infer.onnx'));
  const { graph } = model;
  const probabilities = graph.output[0].name;
  fuseBackbone(graph);
  prependContrastStretch(graph);
  replaceInputWithPixels(graph, [1, 'height', 'width', 4]);

  const threshold = addScalar(graph, TEXT_PROBABILITY_THRESHOLD);
  const isText = addNode(graph, 'Greater', [probabilities, threshold]);
  addNode(graph, 'Cast', [isText], { to: DataType.UINT8 }, 'mask');
  setOutputs(graph, [createValueInfo('mask', DataType.UINT8, [1, 1, 'height', 'width'])]);
  return encodeModel(model);
}
