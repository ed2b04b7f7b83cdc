import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { createValueInfo, DataType, encodeModel, setOutputs } from '../models/graph';
import {
  addFeatures,
  addPrior,
  FEATURE_COUNT,
  loadStockRecognizer,
} from '../models/stockRecognizer';
import { pickTrainingConditions } from './captureConditions';
import { designTrainingLine } from './lineDesign';
import { createLineRenderer } from './lineRenderer';
import { quantizeFeatures, quantizePrior } from './quantization';
import { createRandom } from './random';

const LINES_PER_SHARD = 500;
const CALIBRATION_LINE_COUNT = 200;

/** Returns an async function that renders a line and runs the frozen network on it. */
const createLineSource = async (fontDirectories) => {
  const { fontLibrary, renderLine } = await createLineRenderer(fontDirectories);
  const { model, characters } = await loadStockRecognizer();
  const outputNames = [addFeatures(model.graph), addPrior(model.graph, characters)];
  const dimensions = ['lineCount', 'stepCount', 'channelCount'];
  setOutputs(
    model.graph,
    outputNames.map((name) => createValueInfo(name, DataType.FLOAT, dimensions)),
  );
  const session = await InferenceSession.create(encodeModel(model), { intraOpNumThreads: 1 });

  return async (random) => {
    const design = designTrainingLine(random, fontLibrary);
    const { data, width, height } = renderLine(random, design, pickTrainingConditions(random));
    const outputs = await session.run({ pixels: new Tensor('uint8', data, [1, height, width, 4]) });
    const [features, prior] = outputNames.map((name) => outputs[name].data);
    return { label: design.label, stepCount: features.length / FEATURE_COUNT, features, prior };
  };
};

const measureFeatures = async (createLine) => {
  const random = createRandom('calibration');
  const [sums, squareSums] = [0, 1].map(() => new Float64Array(FEATURE_COUNT));
  let stepCount = 0;
  for (let lineIndex = 0; lineIndex < CALIBRATION_LINE_COUNT; lineIndex += 1) {
    const line = await createLine(random);
    stepCount += line.stepCount;
    line.features.forEach((value, index) => {
      sums[index % sums.length] += value;
      squareSums[index % sums.length] += value ** 2;
    });
  }
  const means = Float32Array.from(sums, (sum) => sum / stepCount);
  const deviations = means.map((mean, index) =>
    Math.sqrt(squareSums[index] / stepCount - mean ** 2 + 1e-6),
  );
  return { means, deviations };
};

const createShard = async (createLine, statistics, shardIndex) => {
  const random = createRandom(`shard ${shardIndex}`);
  const samples = [];
  while (samples.length < LINES_PER_SHARD) {
    const line = await createLine(random);
    const features = quantizeFeatures(line.features, statistics);
    samples.push({ ...line, features, prior: quantizePrior(line.prior) });
  }
  return samples;
};

/**
 * Returns the feature statistics and `loadShard(shardIndex)`, which resolves to samples
 * `{ label, stepCount, features, prior }`. Each shard has its own seed and its own cache file.
 */
export const openDataset = async ({ fontDirectories, cacheDirectory }) => {
  await mkdir(cacheDirectory, { recursive: true });
  const createLine = await createLineSource(fontDirectories);

  const loadCached = async (name, createValue) => {
    const cachePath = path.join(cacheDirectory, `${name}.bin`);
    if (!existsSync(cachePath)) {
      const temporaryPath = `${cachePath}.${process.pid}`;
      await writeFile(temporaryPath, serialize(await createValue()));
      await rename(temporaryPath, cachePath);
    }
    return deserialize(await readFile(cachePath));
  };

  const statistics = await loadCached('statistics', () => measureFeatures(createLine));
  const loadShard = (shardIndex) =>
    loadCached(`shard-${shardIndex}`, () => createShard(createLine, statistics, shardIndex));
  return { statistics, loadShard };
};
