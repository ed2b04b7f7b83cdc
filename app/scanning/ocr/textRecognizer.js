import { recognizeText } from './recognizeText';

/**
 * @typedef {object} RecognizedCharacter
 * @property {string} text One code point. An icon is one of ICONS.
 * @property {number} probability
 * @property {{ text: string, probability: number }[]} alternatives Up to three other plausible
 *   readings, the most probable first. '' means that the character may be absent. Two code points
 *   are the character and one that may have been dropped after it, which can be a space.
 */

/**
 * @typedef {object} RecognizedLine
 * @property {string} text
 * @property {RecognizedCharacter[]} characters One for each code point of `text`.
 * @property {number} confidence The mean probability of the characters other than spaces.
 * @property {number} minConfidence Their lowest probability.
 * @property {number[][]} corners Clockwise from the top-left for a reader.
 * @property {true} [isUnreadable] The line is in a script that no model reads. `text` holds only
 *   its numbers and Latin words, and is often empty.
 */

// The models `scripts` and `cjk` load when a line first needs them.
const COMMON_MODEL_NAMES = ['detection', 'recognition'];

/**
 * `loadRuntime()` resolves to an onnxruntime module, and `loadModel(name)` to a model's path or URL.
 *
 * `recognize(image)` resolves to `{ lines, skippedLineCount }`. Lines are skipped only if the image
 * holds far more text than a card does.
 */
export function createTextRecognizer({ loadRuntime, loadModel, sessionOptions }) {
  const modelPromises = new Map();

  /** Resolves to a function from inputs, each `{ type, data, dims }`, to the output tensors. */
  async function createModel(modelName) {
    const { InferenceSession, Tensor } = await loadRuntime();
    const session = await InferenceSession.create(await loadModel(modelName), sessionOptions);
    // These tensors are JavaScript typed arrays, so the garbage collector frees them.
    const createEntry = ([name, { type, data, dims }]) => [name, new Tensor(type, data, dims)];
    return (inputs) => session.run(Object.fromEntries(Object.entries(inputs).map(createEntry)));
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

  const runModel = async (modelName, inputs) => (await getModel(modelName))(inputs);

  async function loadCommonModels() {
    for (const modelName of COMMON_MODEL_NAMES) await getModel(modelName);
  }

  async function recognize(image) {
    await loadCommonModels();
    return recognizeText(runModel, image);
  }

  return { load: loadCommonModels, runModel, recognize };
}
