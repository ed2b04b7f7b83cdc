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
  worker.unref();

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

function runOnIdlestWorker(workers, modelPath, inputs) {
  const worker = workers.reduce((best, other) =>
    other.getPendingInputSize() < best.getPendingInputSize() ? other : best,
  );
  const inputSize = sumBy(Object.values(inputs), ({ data }) => data.length);
  return worker.sendRequest('run', { modelPath, inputs }, inputSize);
}

/**
 * onnxruntime-node blocks the JavaScript thread during a run, which onnxruntime-react-native does
 * not. This runtime has the same interface and runs the models on `threadCount` worker threads. The
 * model at `serialModelPath` has one run at a time, so that run is split among as many threads.
 */
export function createWorkerRuntime(threadCount, serialModelPath) {
  let workers = null;

  async function createSession(modelPath) {
    workers ??= Array.from({ length: threadCount }, startWorker);
    const isSerial = modelPath === serialModelPath;
    const modelWorkers = isSerial ? workers.slice(0, 1) : workers;
    const parameters = { modelPath, threadCount: isSerial ? threadCount : 1 };
    await Promise.all(modelWorkers.map((worker) => worker.sendRequest('load', parameters)));
    return { run: (inputs) => runOnIdlestWorker(modelWorkers, modelPath, inputs) };
  }

  return {
    InferenceSession: { create: createSession },
    Tensor,
    dispose: () => Promise.all((workers ?? []).map((worker) => worker.terminate())),
  };
}
