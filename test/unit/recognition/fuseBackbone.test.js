import { InferenceSession, Tensor } from 'onnxruntime-node';
import { fuseBackbone } from '../../../scripts/models/fuseBackbone';
import {
  encodeModel,
  getStockAssetPath,
  readModel,
  setOutputs,
} from '../../../scripts/models/graph';

const DIMENSIONS = [1, 3, 48, 64];

const loadModel = () => readModel(getStockAssetPath('ch_PP-OCRv4_rec_infer.onnx'));

const runModel = async (model) => {
  setOutputs(model.graph, model.graph.output);
  const session = await InferenceSession.create(encodeModel(model), { intraOpNumThreads: 1 });
  const values = new Float32Array(3 * 48 * 64).map((_, index) => Math.sin(index / 3));
  const outputs = await session.run({ x: new Tensor('float32', values, DIMENSIONS) });
  return Object.values(outputs)[0].data;
};

test('fusion preserves the output probabilities', async () => {
  const expected = await runModel(await loadModel());
  const model = await loadModel();
  fuseBackbone(model.graph);
  const maxDifference = (await runModel(model)).reduce(
    (max, value, index) => Math.max(max, Math.abs(value - expected[index])),
    0,
  );
  expect(maxDifference).toBeLessThan(1e-3);
});

test('fusion replaces every spelled-out hard swish', async () => {
  const { graph } = await loadModel();
  fuseBackbone(graph);
  expect(graph.node.map(({ opType }) => opType)).not.toContain('Clip');
});
