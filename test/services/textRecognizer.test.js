import { turboModules } from './support/nativeModules';

import { loadModel, loadRuntime } from '../../app/services/textRecognizer';

// Metro turns each model file into an asset number.
jest.mock('../../assets/generated/detection.onnx', () => 1);
jest.mock('../../assets/generated/recognition.onnx', () => 2);
jest.mock('../../assets/generated/scripts.onnx', () => 3);
jest.mock('../../assets/generated/cjk.onnx', () => 4);
jest.mock('../../node_modules/expo-asset/build/ExpoAsset', () => ({
  downloadAsync: async () => 'file:///My%20App/detection.onnx',
}));

const { install } = turboModules.Onnxruntime;

afterEach(() => delete globalThis.OrtApi);

test('a model resolves to a decoded file path', async () => {
  expect(await loadModel('detection')).toBe('/My App/detection.onnx');
});

test('a runtime that fails to install rejects', async () => {
  install.mockReturnValue(false);
  await expect(loadRuntime()).rejects.toThrow('failed to install');
});

test('a session loads its model through the installed runtime', async () => {
  const nativeSession = { loadModel: jest.fn(), inputMetadata: [], outputMetadata: [] };
  install.mockImplementation(() => {
    globalThis.OrtApi = {
      listSupportedBackends: () => [{ name: 'cpu' }],
      initOrtOnce: () => {},
      createInferenceSession: () => nativeSession,
    };
    return true;
  });

  const { InferenceSession } = await loadRuntime();
  await InferenceSession.create('/detection.onnx', {});

  expect(nativeSession.loadModel).toHaveBeenCalledWith('/detection.onnx', expect.anything());
});
