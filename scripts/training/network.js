import { getLayers } from '../models/head';
import { createMatrixProducts } from './matrixProducts';
import { createReusableBuffer } from './reusableBuffer';

// The trainable form of `addHead`'s layers. A batch is a matrix with one row per time step,
// and `lineRanges` holds the [start, end) rows of each line in it.

const addInPlace = (target, source, targetStart = 0, sourceStart = 0, count = source.length) => {
  for (let index = 0; index < count; index += 1) {
    target[targetStart + index] += source[sourceStart + index];
  }
};

/** Calls `visit(windowOffset, inputOffset)` for each tap of each row that stays inside its line. */
const visitTaps = (lineRanges, { inputSize, tapCount, dilation }, visit) => {
  for (const [start, end] of lineRanges) {
    for (let row = start; row < end; row += 1) {
      for (let tap = 0; tap < tapCount; tap += 1) {
        const inputRow = row + (tap - (tapCount - 1) / 2) * dilation;
        if (inputRow >= start && inputRow < end) {
          visit((row * tapCount + tap) * inputSize, inputRow * inputSize);
        }
      }
    }
  }
};

const gatherWindows = (getBuffer, input, lineRanges, layer) => {
  const windows = getBuffer(input.length * layer.tapCount);
  visitTaps(lineRanges, layer, (windowOffset, inputOffset) =>
    windows.set(input.subarray(inputOffset, inputOffset + layer.inputSize), windowOffset),
  );
  return windows;
};

const applyRelu = (values) => {
  for (let index = 0; index < values.length; index += 1)
    values[index] = (values[index] + Math.abs(values[index])) / 2;
  return values;
};

/** Overwrites `activations` with the gradient before the ReLU that produced them. */
const applyReluGradient = (gradient, activations) => {
  for (let index = 0; index < gradient.length; index += 1) {
    activations[index] = gradient[index] * Number(activations[index] > 0);
  }
  return activations;
};

/** Returns `runForward(input, lineRanges)`, which resolves to `{ output, runBackward }`. */
export const createNetwork = async (head, parameters) => {
  const { multiply, multiplyLeftTransposed, multiplyRightTransposed } =
    await createMatrixProducts();
  const layers = getLayers(head, parameters);
  const windowBuffers = layers.map(createReusableBuffer);
  const parameterGradient = new Float32Array(parameters.length);
  const layerGradients = getLayers(head, parameterGradient);
  const outputIndex = layers.length - 1;

  return async (input, lineRanges) => {
    const rowCount = lineRanges.at(-1)[1];
    const layerInputs = [];
    const activations = [];

    const runLayer = async (layerIndex, layerInput) => {
      const { weights, biases, outputSize } = layers[layerIndex];
      layerInputs[layerIndex] = layerInput;
      const output = await multiplyRightTransposed(layerInput, rowCount, weights, outputSize);
      for (let row = 0; row < rowCount; row += 1) addInPlace(output, biases, row * outputSize);
      return output;
    };

    activations[0] = applyRelu(await runLayer(0, input));
    const hidden = activations[0].slice();
    for (let layerIndex = 1; layerIndex < outputIndex; layerIndex += 1) {
      const windows = gatherWindows(
        windowBuffers[layerIndex],
        hidden,
        lineRanges,
        layers[layerIndex],
      );
      activations[layerIndex] = applyRelu(await runLayer(layerIndex, windows));
      addInPlace(hidden, activations[layerIndex]);
    }

    /** Resolves to the gradient of `parameters`, given the gradient of the output. */
    const runBackward = async (outputGradient) => {
      const storeGradient = async (layerIndex, gradient) => {
        const { weights, biases, outputSize } = layerGradients[layerIndex];
        weights.set(
          await multiplyLeftTransposed(gradient, rowCount, layerInputs[layerIndex], rowCount),
        );
        biases.fill(0);
        for (let row = 0; row < rowCount; row += 1) {
          addInPlace(biases, gradient, 0, row * outputSize, outputSize);
        }
      };
      const getInputGradient = ({ weights, outputSize }, gradient) =>
        multiply(gradient, rowCount, weights, outputSize);

      await storeGradient(outputIndex, outputGradient);
      const hiddenGradient = await getInputGradient(layers[outputIndex], outputGradient);
      for (let layerIndex = outputIndex - 1; layerIndex > 0; layerIndex -= 1) {
        const layer = layers[layerIndex];
        const gradient = applyReluGradient(hiddenGradient, activations[layerIndex]);
        await storeGradient(layerIndex, gradient);
        const windowGradient = await getInputGradient(layer, gradient);
        visitTaps(lineRanges, layer, (windowOffset, inputOffset) =>
          addInPlace(hiddenGradient, windowGradient, inputOffset, windowOffset, layer.inputSize),
        );
      }
      await storeGradient(0, applyReluGradient(hiddenGradient, activations[0]));
      return parameterGradient;
    };

    return { output: await runLayer(outputIndex, hidden), runBackward };
  };
};
