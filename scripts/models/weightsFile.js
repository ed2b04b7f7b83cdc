import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { addConstant, createModel, encodeModel, readConstant, readModel } from './graph';

// A weights file holds named typed arrays, as the initializers of an ONNX graph without nodes.

const WEIGHTS_DIRECTORY = path.join(__dirname, '../../assets/models');

const getPath = (name, directory) => path.join(directory, `${name}.bin`);

export const hasWeights = (name) => existsSync(getPath(name, WEIGHTS_DIRECTORY));

export const writeWeights = (name, arrayByName, directory = WEIGHTS_DIRECTORY) => {
  const model = createModel(1);
  Object.entries(arrayByName).forEach(([arrayName, values]) =>
    addConstant(model.graph, values, [values.length], arrayName),
  );
  return writeFile(getPath(name, directory), encodeModel(model));
};

export const readWeights = async (name, directory = WEIGHTS_DIRECTORY) => {
  const { graph } = await readModel(getPath(name, directory));
  return Object.fromEntries(
    graph.initializer.map((tensor) => [tensor.name, readConstant(graph, tensor.name).values]),
  );
};
