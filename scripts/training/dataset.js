import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { createRandom } from './random';

export const LINES_PER_SHARD = 500;

/**
 * Opens the pools of samples that `lineSource.js` defines. Each shard has its own seed and cache
 * file, so several processes can fill one `cacheDirectory`.
 */
export const openDataset = async (cacheDirectory) => {
  await mkdir(cacheDirectory, { recursive: true });
  let lineSourcePromise;

  /** Creates the shard unless it is cached, and resolves to its path. */
  const cacheShard = async (poolName, shardIndex) => {
    const cachePath = path.join(cacheDirectory, `${poolName}-${shardIndex}.bin`);
    if (existsSync(cachePath)) return cachePath;
    // Loaded on demand: faker's locales make every garbage collection during training slow.
    lineSourcePromise ??= require('./lineSource').createLineSource();
    const createSample = await lineSourcePromise;
    const random = createRandom(`${poolName} ${shardIndex}`);
    const samples = [];
    while (samples.length < LINES_PER_SHARD) samples.push(await createSample(random, poolName));
    const temporaryPath = `${cachePath}.${process.pid}`;
    await writeFile(temporaryPath, serialize(samples));
    await rename(temporaryPath, cachePath);
    return cachePath;
  };

  const loadShard = async (poolName, shardIndex) =>
    deserialize(await readFile(await cacheShard(poolName, shardIndex)));

  return { cacheShard, loadShard };
};
