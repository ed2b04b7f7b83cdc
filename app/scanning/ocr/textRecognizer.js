import { detectLines } from './detectLines';
import { recognizeText } from './recognizeText';

/**
 * @typedef {object} RecognizedCharacter
 * @property {string} text One code point. An icon is one of ICONS.
 * @property {number} probability
 * @property {{ text: string, probability: number }[]} alternatives Up to three other plausible
 *   readings, the most probable first. '' means that the character may be absent. Two code points
 *   are the character and one that may have been dropped after it, which can be a space, or before
 *   it at the start of a word. With `probability`, the readings sum to at most 1.
 */

/**
 * @typedef {object} RecognizedLine
 * @property {string} text
 * @property {RecognizedCharacter[]} characters One for each code point of `text`.
 * @property {number} confidence The mean probability of the characters other than spaces.
 * @property {number} minConfidence Their lowest probability.
 * @property {number[][]} corners Clockwise from the top-left for a reader.
 * @property {true} [isVertical] The line is a column, whose `corners` start at its top-right.
 * @property {true} [isUnreadable] The line is in a script that no model reads. `text` holds only
 *   its numbers and Latin words, and is often empty.
 */

// The models `scripts` and `cjk` load when a line first needs them.
const COMMON_MODEL_NAMES = ['detection', 'recognition'];

/**
 * `loadRuntime()` resolves to an onnxruntime module, and `loadModel(name)` to a model's path or URL.
 * All lines of a card are run at once; `scheduleRun(run)` can queue them for a runtime that does not.
 *
 * `recognize(image, onFirstLines)` resolves to `{ lines, skippedLineCount }`. Lines are skipped only
 * if the image holds far more text than a card does. The optional `onFirstLines(lines)` gets the
 * `text` and `corners` of the longest lines while the others are in the model. `detect(image, options)`
 * resolves to the corners of each line, without reading it; see `detectLines`.
 */
export function createTextRecognizer({ loadRuntime, loadModel, scheduleRun = (run) => run() }) {
  const models = new Map();
  const modelPromises = new Map();

  /** Adds a function from inputs, each `{ type, data, dims }`, to the output tensors. */
  async function addModel(modelName) {
    const { InferenceSession, Tensor } = await loadRuntime();
    const session = await InferenceSession.create(await loadModel(modelName));
    // These tensors are JavaScript typed arrays, so the garbage collector frees them.
    const createEntry = ([name, { type, data, dims }]) => [name, new Tensor(type, data, dims)];
    const createFeeds = (inputs) => Object.fromEntries(Object.entries(inputs).map(createEntry));
    models.set(modelName, (inputs) => scheduleRun(() => session.run(createFeeds(inputs))));
  }

  function loadModelOnce(modelName) {
    if (!modelPromises.has(modelName)) {
      const modelPromise = addModel(modelName).catch((cause) => {
        modelPromises.delete(modelName);
        throw new Error(`Cannot load the ${modelName} model: ${cause.message ?? cause}`, { cause });
      });
      modelPromises.set(modelName, modelPromise);
    }
    return modelPromises.get(modelName);
  }

  /** A loaded model starts at once, so it runs while the caller prepares the next inputs. */
  async function runModel(modelName, inputs) {
    if (!models.has(modelName)) await loadModelOnce(modelName);
    return models.get(modelName)(inputs);
  }

  async function loadCommonModels() {
    for (const modelName of COMMON_MODEL_NAMES) await loadModelOnce(modelName);
  }

  async function recognize(image, onFirstLines) {
    await loadCommonModels();
    return recognizeText(runModel, image, onFirstLines);
  }

  const detect = async (image, options) => (await detectLines(runModel, image, options)).boxes;

  return { load: loadCommonModels, runModel, detect, recognize };
}
