import { recognizeText } from './recognizeText';

/**
 * `loadRuntime()` resolves to an onnxruntime module, and `loadModel(name)` to the path or URL of
 * the 'detection' or 'recognition' model.
 */
export function createTextRecognizer({ loadRuntime, loadModel, sessionOptions }) {
  let modelsPromise = null;

  async function loadModels() {
    const { InferenceSession, Tensor } = await loadRuntime();
    const loadRunner = async (modelName) => {
      const session = await InferenceSession.create(await loadModel(modelName), sessionOptions);
      return ({ data, width, height }) =>
        session.run({ pixels: new Tensor('uint8', data, [1, height, width, 4]) });
    };
    return { detect: await loadRunner('detection'), recognize: await loadRunner('recognition') };
  }

  function getModels() {
    modelsPromise ??= loadModels().catch((error) => {
      modelsPromise = null;
      throw error;
    });
    return modelsPromise;
  }

  return {
    load: async () => void (await getModels()),
    recognize: async (image) => recognizeText(await getModels(), image),
  };
}
