import { readFile } from 'node:fs/promises';
import { LINE_HEIGHT_PX } from '../../app/scanning/ocr/decodeLines';
import { fuseBackbone } from './fuseBackbone';
import {
  addConstant,
  addNode,
  createValueInfo,
  DataType,
  encodeModel,
  getStockAssetPath,
  readModel,
  replaceInputWithPixels,
  setOutputs,
} from './graph';

/** Returns the bytes of the line recognition model, whose outputs `decodeLines` reads. */
export const buildRecognitionModel = async () => {
  const model = await readModel(getStockAssetPath('ch_PP-OCRv4_rec_infer.onnx'));
  const dictionary = await readFile(getStockAssetPath('ppocr_keys_v1.txt'), 'utf8');
  const characters = ['\0', ...dictionary.split(/\r?\n/).filter(Boolean), ' '];
  const { graph } = model;
  const distribution = graph.output[0].name;
  fuseBackbone(graph);
  replaceInputWithPixels(graph, ['lineCount', LINE_HEIGHT_PX, 'width', 4]);

  const table = addConstant(
    graph,
    Int32Array.from(characters, (c) => c.codePointAt(0)),
  );
  const classes = addNode(graph, 'ArgMax', [distribution], { axis: 2, keepdims: 0 });
  addNode(graph, 'Gather', [table, classes], {}, 'codePoints');
  addNode(graph, 'ReduceMax', [distribution], { axes: [2], keepdims: 0 }, 'probabilities');
  setOutputs(graph, [
    createValueInfo('codePoints', DataType.INT32, ['lineCount', 'stepCount']),
    createValueInfo('probabilities', DataType.FLOAT, ['lineCount', 'stepCount']),
  ]);
  return encodeModel(model);
};
