import path from 'node:path';
import { Worker } from 'node:worker_threads';

// The addon cannot load again after its last thread has ended, so this thread holds it too.
import 'onnxruntime-node';

import { sumBy } from '../../app/utils/numbers';

const WORKER_PATH = path.join(__dirname, 'inferenceWorker.js');

class Tensor {
  constructor(type, data, dims) {
    Object.assign(this, { type, data, dims });
  }
}

/** Starts a worker thread, which keeps the process alive only while it has pending requests. */
function startWorker() {
  const worker = new Worker(WORKER_PATH, { execArgv: [] });
  const pendingRequests = new Map();
  let nextRequestId = 0;
  let exitError = null;

  worker.on('message', ({ requestId, result, errorMessage }) => {
    const { resolve, reject } = pendingRequests.get(requestId);
    pendingRequests.delete(requestId);
    if (pendingRequests.size === 0) worker.unref();
    if (errorMessage === undefined) resolve(result);
    else reject(new Error(errorMessage));
  });
  worker.on('error', (error) => (exitError = error));
  worker.on('exit', () => {
    exitError ??= new Error('The inference thread has ended');
    pendingRequests.forEach(({ reject }) => reject(exitError));
  });

  return {
    sendRequest: (operationName, parameters, inputSize = 0) =>
      new Promise((resolve, reject) => {
        if (exitError) throw exitError;
        const requestId = nextRequestId++;
        pendingRequests.set(requestId, { resolve, reject, inputSize });
        worker.ref();
        worker.postMessage({ requestId, operationName, parameters });
      }),
    getPendingInputSize: () => sumBy([...pendingRequests.values()], ({ inputSize }) => inputSize),
    terminate: () => worker.terminate(),
  };
}

/**
 * onnxruntime-node blocks the JavaScript thread during a run, which onnxruntime-react-native does
 * not. This runtime has the same interface and runs the models on `threadCount` worker threads.
 */
export function createWorkerRuntime(threadCount) {
  let workers = null;

  function runModel(modelPath, inputs) {
    const worker = workers.reduce((best, other) =>
      other.getPendingInputSize() < best.getPendingInputSize() ? other : best,
    );
    const inputSize = sumBy(Object.values(inputs), ({ data }) => data.length);
    return worker.sendRequest('run', { modelPath, inputs }, inputSize);
  }

  async function createSession(modelPath) {
    workers ??= Array.from({ length: threadCount }, startWorker);
    await Promise.all(workers.map((worker) => worker.sendRequest('load', { modelPath })));
    return { run: (inputs) => runModel(modelPath, inputs) };
  }

  return {
    InferenceSession: { create: createSession },
    Tensor,
    dispose: () => Promise.all((workers ?? []).map((worker) => worker.terminate())),
  };
}
