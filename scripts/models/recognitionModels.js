import { CANDIDATE_COUNT } from '../../app/scanning/ocr/modelFormat';
import { listCjkCharacters } from './cjkCharacters';
import { addCjkClassifier, getStockIndices } from './cjkClassifier';
import {
  addConstant,
  addNode,
  createModel,
  createValueInfo,
  DataType,
  encodeModel,
  setOutputs,
} from './graph';
import { addHead, LATIN_HEAD, SCRIPT_HEAD } from './head';
import { quantizeModel } from './quantizeModel';
import {
  addHeadInput,
  ENCODING_SIZE,
  INPUT_SIZE,
  loadStockRecognizer,
  readStockCharacters,
  readStockOutputLayer,
  STOCK_ENCODING,
} from './stockRecognizer';
import { readWeights } from './weightsFile';

// The stock recognizer's version, which the graph helpers are written for.
const OPSET_VERSION = 9;

const declareSequence = (name, size) =>
  createValueInfo(name, DataType.FLOAT, [1, 'stepCount', size]);
const FEATURES = declareSequence('features', INPUT_SIZE);
const ENCODINGS = declareSequence('encodings', ENCODING_SIZE);
const EMBEDDINGS = declareSequence('embeddings', SCRIPT_HEAD.embeddingSize);

/** Adds and declares the most probable of `characters` in each row of `distribution`. */
const addCandidateOutputs = (graph, distribution, characters, rowDimensions) => {
  addNode(graph, 'TopK', [distribution], { k: CANDIDATE_COUNT }, 'probabilities');
  graph.node.at(-1).output.push('classIndices');
  const codePoints = Int32Array.from(characters, (character) => character.codePointAt(0));
  addNode(graph, 'Gather', [addConstant(graph, codePoints), 'classIndices'], {}, 'codePoints');
  const dimensions = [...rowDimensions, CANDIDATE_COUNT];
  return [
    createValueInfo('codePoints', DataType.INT32, dimensions),
    createValueInfo('probabilities', DataType.FLOAT, dimensions),
  ];
};

const addHeadOutputs = async (graph, headInput, head) => {
  const { parameters } = await readWeights(head.name);
  const { distribution, unknownProbabilities, embeddings } = addHead(
    graph,
    headInput,
    head,
    parameters,
  );
  addNode(graph, 'Identity', [unknownProbabilities], {}, 'unknownProbabilities');
  if (embeddings) addNode(graph, 'Identity', [embeddings], {}, EMBEDDINGS.name);
  return [
    ...addCandidateOutputs(graph, distribution, head.classes, [1, 'stepCount']),
    createValueInfo('unknownProbabilities', DataType.FLOAT, [1, 'stepCount']),
  ];
};

/** Resolves to the quantized frozen network, and the name of the heads' input in it. */
export const loadFeatureExtractor = async () => {
  const model = await loadStockRecognizer();
  quantizeModel(model, await readWeights('recognitionCalibration'));
  const statistics = await readWeights('featureStatistics');
  return { model, headInput: addHeadInput(model.graph, await readStockCharacters(), statistics) };
};

/** The frozen network with the Latin head. It also outputs what the other two models take. */
export const buildRecognitionModel = async () => {
  const { model, headInput } = await loadFeatureExtractor();
  const { graph } = model;
  addNode(graph, 'Identity', [headInput], {}, FEATURES.name);
  addNode(graph, 'Identity', [STOCK_ENCODING], {}, ENCODINGS.name);
  setOutputs(graph, [...(await addHeadOutputs(graph, headInput, LATIN_HEAD)), FEATURES, ENCODINGS]);
  return encodeModel(model);
};

/** The script head, which reads the `features` of a line that is not wholly Latin. */
export const buildScriptModel = async () => {
  const model = createModel(OPSET_VERSION);
  const { graph } = model;
  graph.input = [FEATURES];
  setOutputs(graph, [...(await addHeadOutputs(graph, FEATURES.name, SCRIPT_HEAD)), EMBEDDINGS]);
  return encodeModel(model);
};

/** Identifies the Han characters and Hangul syllables at the `steps` of a line. */
export const buildCjkModel = async () => {
  const model = createModel(OPSET_VERSION);
  const { graph } = model;
  graph.input = [
    ENCODINGS,
    EMBEDDINGS,
    createValueInfo('steps', DataType.INT32, ['characterCount']),
  ];
  const stockCharacters = await readStockCharacters();
  const characters = listCjkCharacters(stockCharacters);
  const [encodings, embeddings] = [ENCODINGS, EMBEDDINGS].map(({ name }) =>
    addNode(graph, 'Squeeze', [name], { axes: [0] }),
  );
  const distribution = addCjkClassifier(
    graph,
    { encodings, embeddings, steps: 'steps' },
    {
      ...(await readWeights('cjkClassifier')),
      stockIndices: getStockIndices(characters, stockCharacters),
      stockOutputLayer: readStockOutputLayer((await loadStockRecognizer()).graph),
    },
  );
  setOutputs(graph, addCandidateOutputs(graph, distribution, characters, ['characterCount']));
  return encodeModel(model);
};
