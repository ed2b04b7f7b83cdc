import { InferenceSession, Tensor } from 'onnxruntime-node';
import {
  addNode,
  addScalar,
  createValueInfo,
  DataType,
  encodeModel,
  setOutputs,
} from '../models/graph';
import { loadFeatureExtractor } from '../models/recognitionModels';
import { INPUT_SIZE, STOCK_DISTRIBUTION } from '../models/stockRecognizer';
import { pickTrainingConditions } from './lines/captureConditions';
import { CONFUSABLE_LINE_KINDS } from './lines/cardText';
import { PRINT_FAMILIES } from './lines/fontFamilies';
import { getFontDirectories } from './lines/fontLibrary';
import { createIconPicker } from './lines/iconLibrary';
import { designIconLine, designIconSearchLine, designLatinLine } from './lines/lineDesign';
import { createLineRenderer } from './lines/lineRenderer';
import { designScriptLine, designUnreadableLine } from './lines/scriptDesign';
import { QUANTIZATION_FACTOR, STOCK_CANDIDATE_COUNT, ZERO_LEVEL } from './sampleFormat';

const LANGUAGE_WEIGHTS = Object.entries({
  russian: 8,
  ukrainian: 2.5,
  bulgarian: 1,
  serbian: 1.5,
  greek: 6.5,
  vietnamese: 9,
  japanese: 19,
  korean: 19,
  traditionalChinese: 17,
  simplifiedChinese: 7,
}).map(([languageName, weight]) => [weight, languageName]);

/** The label is empty, so that reading a card in both directions reveals its orientation. */
const turnUpsideDown = (design) => ({ ...design, isUpsideDown: true, label: '' });

/** Returns `renderLine(random, poolName)`, whose result is `{ label, pixels }`. */
export const createTrainingRenderer = async () => {
  const { fontLibrary, renderLine } = await createLineRenderer(getFontDirectories());
  const pickIcon = createIconPicker(fontLibrary);
  const designScript = (random) =>
    designScriptLine(random, fontLibrary, random.pickWeighted(LANGUAGE_WEIGHTS), 'training');
  const designUnreadable = (random) => designUnreadableLine(random, fontLibrary, 'training');
  const designersByPool = {
    latin: [
      [82, (random) => designLatinLine(random, fontLibrary)],
      [15, (random) => designIconLine(random, fontLibrary, pickIcon)],
      [3, (random) => turnUpsideDown(designLatinLine(random, fontLibrary))],
    ],
    confusable: [
      [1, (random) => designLatinLine(random, fontLibrary, PRINT_FAMILIES, CONFUSABLE_LINE_KINDS)],
    ],
    iconSearch: [[1, (random) => designIconSearchLine(random, fontLibrary, pickIcon)]],
    scripts: [
      [88, designScript],
      [8, designUnreadable],
      [3.5, (random) => turnUpsideDown(designScript(random))],
      [0.5, (random) => ({ ...designUnreadable(random), isUpsideDown: true, label: '\uFFFD' })],
    ],
  };
  return (random, poolName) => {
    const design = random.pickWeighted(designersByPool[poolName])(random);
    const conditions = pickTrainingConditions(random, poolName === 'confusable' ? 0.65 : 0.35);
    return { label: design.label, pixels: renderLine(random, design, conditions) };
  };
};

const createExtractionSession = async (hasStockCandidates) => {
  const { model, headInput } = await loadFeatureExtractor();
  const { graph } = model;
  // Casting truncates, so the values are made positive first.
  const scaled = addNode(graph, 'Mul', [headInput, addScalar(graph, QUANTIZATION_FACTOR)]);
  const shifted = addNode(graph, 'Add', [scaled, addScalar(graph, ZERO_LEVEL + 0.5)]);
  addNode(graph, 'Cast', [shifted], { to: DataType.UINT8 }, 'input');
  addNode(graph, 'TopK', [STOCK_DISTRIBUTION], { k: STOCK_CANDIDATE_COUNT }, 'stockProbabilities');
  graph.node.at(-1).output.push('indices');
  addNode(graph, 'Cast', ['indices'], { to: DataType.INT32 }, 'stockIndices');
  const dimensions = [1, 'stepCount', STOCK_CANDIDATE_COUNT];
  const stockOutputs = [
    createValueInfo('stockProbabilities', DataType.FLOAT, dimensions),
    createValueInfo('stockIndices', DataType.INT32, dimensions),
  ];
  setOutputs(graph, [
    createValueInfo('input', DataType.UINT8, [1, 'stepCount', INPUT_SIZE]),
    ...(hasStockCandidates ? stockOutputs : []),
  ]);
  return InferenceSession.create(encodeModel(model), { intraOpNumThreads: 1 });
};

/** Resolves to `createSample(random, poolName)`, which renders a line and extracts its features. */
export const createLineSource = async () => {
  const renderLine = await createTrainingRenderer();
  const latinSession = await createExtractionSession(false);
  const scriptSession = await createExtractionSession(true);
  return async (random, poolName) => {
    const { label, pixels } = renderLine(random, poolName);
    const { input, stockIndices, stockProbabilities } = await (
      poolName === 'scripts' ? scriptSession : latinSession
    ).run({
      pixels: new Tensor('uint8', pixels.data, [1, pixels.height, pixels.width, 4]),
    });
    return {
      label,
      stepCount: input.dims[1],
      input: input.data,
      stockIndices: stockIndices?.data,
      stockProbabilities: stockProbabilities?.data,
    };
  };
};
