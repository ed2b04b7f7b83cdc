import { createWorkerRuntime } from '../../../dev/node/workerRuntime';

const MODEL_PATH = 'assets/generated/recognition.onnx';

let runtime;

beforeEach(() => {
  runtime = createWorkerRuntime(2);
});

afterEach(() => runtime.dispose());

const createInputs = (width) => ({
  pixels: new runtime.Tensor('uint8', new Uint8Array(48 * width * 4), [1, 48, width, 4]),
});

test('gives each concurrent run its own outputs', async () => {
  const session = await runtime.InferenceSession.create(MODEL_PATH);
  const outputs = await Promise.all([800, 32, 64].map((width) => session.run(createInputs(width))));
  expect(outputs.map(({ codePoints }) => codePoints.dims[1])).toEqual([100, 4, 8]);
});

test('rejects a model that does not load', async () => {
  await expect(runtime.InferenceSession.create('package.json')).rejects.toThrow('package.json');
});

test('rejects a run after its disposal', async () => {
  const session = await runtime.InferenceSession.create(MODEL_PATH);
  await runtime.dispose();
  await expect(session.run(createInputs(32))).rejects.toThrow('thread has ended');
});
