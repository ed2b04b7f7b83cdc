import { readFile } from 'node:fs/promises';
import { CLASSES, getBaseClass, NON_LATIN } from './alphabet';
import { addConstant, addNode, createValueInfo, DataType, encodeModel, setOutputs } from './graph';
import { addLatinHead, decodeWeights, WEIGHTS_PATH } from './latinHead';
import { addFeatures, addPrior, loadStockRecognizer, STOCK_DISTRIBUTION } from './stockRecognizer';

const OUTPUT_DIMENSIONS = ['lineCount', 'stepCount'];

const getCodePoint = (character) => character.codePointAt(0);

/** Adds the code point of the most probable of `characters` at each time step. */
const addBestCodePoints = (graph, distribution, characters) => {
  const indices = addNode(graph, 'ArgMax', [distribution], { axis: 2, keepdims: 0 });
  const codePoints = addConstant(graph, Int32Array.from(characters, getCodePoint));
  return addNode(graph, 'Gather', [codePoints, indices]);
};

const encodeWithOutputs = (model, codePoints, distribution) => {
  const { graph } = model;
  addNode(graph, 'Identity', [codePoints], {}, 'codePoints');
  addNode(graph, 'ReduceMax', [distribution], { axes: [2], keepdims: 0 }, 'probabilities');
  setOutputs(graph, [
    createValueInfo('codePoints', DataType.INT32, OUTPUT_DIMENSIONS),
    createValueInfo('probabilities', DataType.FLOAT, OUTPUT_DIMENSIONS),
  ]);
  return encodeModel(model);
};

/**
 * Returns the bytes of the line recognition model, whose outputs `decodeLines` reads. Wherever the
 * Latin head outputs NON_LATIN, the stock head's best non-Latin character replaces it.
 */
export const buildRecognitionModel = async () => {
  const weights = decodeWeights(await readFile(WEIGHTS_PATH));
  const { model, characters } = await loadStockRecognizer();
  const { graph } = model;
  const headInputs = { features: addFeatures(graph), prior: addPrior(graph, characters) };
  const distribution = addLatinHead(graph, headInputs, weights);
  const latinCodePoints = addBestCodePoints(graph, distribution, CLASSES);

  const mask = Float32Array.from(characters, (character) => getBaseClass(character) === NON_LATIN);
  const maskedDistribution = addNode(graph, 'Mul', [STOCK_DISTRIBUTION, addConstant(graph, mask)]);
  const nonLatinCodePoints = addBestCodePoints(graph, maskedDistribution, characters);
  const marker = addConstant(graph, Int32Array.of(getCodePoint(NON_LATIN)));
  const isNonLatin = addNode(graph, 'Equal', [latinCodePoints, marker]);
  const codePoints = addNode(graph, 'Where', [isNonLatin, nonLatinCodePoints, latinCodePoints]);
  return encodeWithOutputs(model, codePoints, distribution);
};

/** The same interface with the stock head alone, as the baseline of the accuracy benchmark. */
export const buildStockRecognitionModel = async () => {
  const { model, characters } = await loadStockRecognizer();
  const codePoints = addBestCodePoints(model.graph, STOCK_DISTRIBUTION, characters);
  return encodeWithOutputs(model, codePoints, STOCK_DISTRIBUTION);
};
