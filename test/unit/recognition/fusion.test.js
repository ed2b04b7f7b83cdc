import { InferenceSession, Tensor } from 'onnxruntime-node';
import { fuseBackbone } from '../../../scripts/models/fuseBackbone';
import { fuseUpsampling } from '../../../scripts/models/fuseUpsampling';
import {
  encodeModel,
  getStockAssetPath,
  readModel,
  setOutputs,
} from '../../../scripts/models/graph';

const loadRecognizer = () => readModel(getStockAssetPath('ch_PP-OCRv4_rec_infer.onnx'));
const loadDetector = () => readModel(getStockAssetPath('ch_PP-OCRv4_det_infer.onnx'));

const runModel = async (model, height) => {
  setOutputs(model.graph, model.graph.output);
  const session = await InferenceSession.create(encodeModel(model), { intraOpNumThreads: 1 });
  const values = new Float32Array(3 * height * 64).map((_, index) => Math.sin(index / 3));
  const outputs = await session.run({ x: new Tensor('float32', values, [1, 3, height, 64]) });
  return Object.values(outputs)[0].data;
};

test('fusion preserves the output probabilities', async () => {
  const expected = await runModel(await loadRecognizer(), 48);
  const model = await loadRecognizer();
  fuseBackbone(model.graph);
  const maxDifference = (await runModel(model, 48)).reduce(
    (max, value, index) => Math.max(max, Math.abs(value - expected[index])),
    0,
  );
  expect(maxDifference).toBeLessThan(1e-3);
});

test('fusion replaces every spelled-out hard swish', async () => {
  const { graph } = await loadRecognizer();
  fuseBackbone(graph);
  expect(graph.node.map(({ opType }) => opType)).not.toContain('Clip');
});

test('fusing the upsampling preserves the logit of each pixel', async () => {
  const computeLogits = (model) => {
    model.graph.output[0].name = model.graph.node.at(-1).input[0];
    return runModel(model, 64);
  };
  const expected = await computeLogits(await loadDetector());
  const model = await loadDetector();
  fuseUpsampling(model.graph);
  const differences = (await computeLogits(model)).map((value, index) => value - expected[index]);
  expect(Math.max(...differences.map(Math.abs))).toBeLessThan(1e-3);
});
