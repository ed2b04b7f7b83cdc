import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { FEATURE_COUNT } from '../models/stockRecognizer';
import { quantizeFeatures, quantizePrior } from './quantization';
import { createRandom } from './random';

const LINES_PER_SHARD = 500;
const CALIBRATION_LINE_COUNT = 200;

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
 * Returns the feature statistics and `loadSamples(lineCount)`, which resolves to the first
 * samples `{ label, stepCount, features, prior }`. Each shard has its own seed and cache file.
 */
export const openDataset = async (cacheDirectory) => {
  await mkdir(cacheDirectory, { recursive: true });
  let lineSourcePromise;
  // Loaded on demand: faker's locales make every garbage collection during training slow.
  const createLine = async (random) => {
    lineSourcePromise ??= require('./lineSource').createLineSource();
    return (await lineSourcePromise)(random);
  };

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
  const samples = [];
  const loadSamples = async (lineCount) => {
    while (samples.length < lineCount)
      samples.push(...(await loadShard(samples.length / LINES_PER_SHARD)));
    return samples.slice(0, lineCount);
  };
  return { statistics, loadSamples };
};
