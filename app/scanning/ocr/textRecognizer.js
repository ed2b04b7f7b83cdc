import { recognizeText } from './recognizeText';

const MODEL_NAMES = ['detection', 'recognition'];

/**
 * `loadRuntime()` resolves to an onnxruntime module, and `loadModel(name)` to the path or URL of
 * one of MODEL_NAMES.
 *
 * `recognize(image, {excludedCorners})` resolves to the lines of text, except those within
 * `excludedCorners`. A line is {text, confidence, minConfidence, corners}; its corners start at the
 * top-left for a reader.
 */
export function createTextRecognizer({ loadRuntime, loadModel, sessionOptions }) {
  const modelPromises = new Map();

  /** Resolves to a function from RGBA pixels to the model's output tensors. */
  async function createModel(modelName) {
    const { InferenceSession, Tensor } = await loadRuntime();
    const session = await InferenceSession.create(await loadModel(modelName), sessionOptions);
    // These tensors are JavaScript typed arrays, so the garbage collector frees them.
    return ({ data, width, height }) =>
      session.run({ pixels: new Tensor('uint8', data, [1, height, width, 4]) });
  }

  function getModel(modelName) {
    if (!modelPromises.has(modelName)) {
      const modelPromise = createModel(modelName).catch((cause) => {
        modelPromises.delete(modelName);
        throw new Error(`Cannot load the ${modelName} model: ${cause.message ?? cause}`, { cause });
      });
      modelPromises.set(modelName, modelPromise);
    }
    return modelPromises.get(modelName);
  }

  async function getModels() {
    const models = {};
    for (const modelName of MODEL_NAMES) models[modelName] = await getModel(modelName);
    return models;
  }

  return {
    async load() {
      await getModels();
    },
    recognize: async (image, options) => recognizeText(await getModels(), image, options),
  };
}
