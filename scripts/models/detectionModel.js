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

/** Returns the bytes of the text detection model. Its output `mask` is 1 on text and 0 elsewhere. */
export async function buildDetectionModel() {
  const model = await readModel(getStockAssetPath('ch_PP-OCRv4_det_infer.onnx'));
  const { graph } = model;
  const probabilities = graph.output[0].name;
  fuseBackbone(graph);
  replaceInputWithPixels(graph, [1, 'height', 'width', 4]);

  const threshold = addScalar(graph, TEXT_PROBABILITY_THRESHOLD);
  const isText = addNode(graph, 'Greater', [probabilities, threshold]);
  addNode(graph, 'Cast', [isText], { to: DataType.UINT8 }, 'mask');
  setOutputs(graph, [createValueInfo('mask', DataType.UINT8, [1, 1, 'height', 'width'])]);
  return encodeModel(model);
}
