import { createTextRecognizer } from '../../../app/scanning/ocr/textRecognizer';

function createRecognizer(createSession) {
  return createTextRecognizer({
    loadRuntime: async () => ({ InferenceSession: { create: createSession } }),
    loadModel: async (modelName) => `${modelName}.onnx`,
  });
}

const getLoadedPaths = (createSession) => createSession.mock.calls.map(([path]) => path);

test('loads each model once', async () => {
  const createSession = jest.fn().mockResolvedValue({});
  const recognizer = createRecognizer(createSession);
  await Promise.all([recognizer.load(), recognizer.load()]);
  expect(getLoadedPaths(createSession)).toEqual(['detection.onnx', 'recognition.onnx']);
});

test('names the model when the runtime rejects with a string', async () => {
  const recognizer = createRecognizer(jest.fn().mockRejectedValue('Out of memory'));
  await expect(recognizer.load()).rejects.toThrow('Cannot load the detection model: Out of memory');
});

test('rejects when the real runtime cannot open a model', async () => {
  const recognizer = createTextRecognizer({
    loadRuntime: async () => require('onnxruntime-node'),
    loadModel: async () => 'package.json',
  });
  await expect(recognizer.recognize({})).rejects.toThrow('Cannot load the detection model');
});

test('retries only the model that failed to load', async () => {
  const createSession = jest
    .fn()
    .mockResolvedValueOnce({})
    .mockRejectedValueOnce('Out of memory')
    .mockResolvedValue({});
  const recognizer = createRecognizer(createSession);
  await expect(recognizer.load()).rejects.toThrow('recognition');
  await recognizer.load();
  expect(getLoadedPaths(createSession)).toEqual([
    'detection.onnx',
    'recognition.onnx',
    'recognition.onnx',
  ]);
});
