// The worker thread of `workerRuntime.js`. It loads without a transpiler, so it is CommonJS.
const { parentPort } = require('node:worker_threads');
const { InferenceSession, Tensor } = require('onnxruntime-node');

const sessionsByPath = new Map();

const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, mapValue(value)]));

const OPERATIONS = {
  async load({ modelPath, threadCount }) {
    // Idle threads would otherwise spin on the cores that the other workers need.
    const extra = { session: { intra_op: { allow_spinning: '0' } } };
    const options = { intraOpNumThreads: threadCount, extra };
    sessionsByPath.set(modelPath, await InferenceSession.create(modelPath, options));
  },
  async run({ modelPath, inputs }) {
    const outputs = await sessionsByPath
      .get(modelPath)
      .run(mapValues(inputs, ({ type, data, dims }) => new Tensor(type, data, dims)));
    return mapValues(outputs, ({ type, data, dims }) => ({ type, data, dims }));
  },
};

parentPort.on('message', ({ requestId, operationName, parameters }) =>
  OPERATIONS[operationName](parameters).then(
    (result) => parentPort.postMessage({ requestId, result }),
    (error) => parentPort.postMessage({ requestId, errorMessage: error.message }),
  ),
);
