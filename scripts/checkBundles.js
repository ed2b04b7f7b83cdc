import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { findBundleProblems, isFont, isModel } from './findBundleProblems';

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist');
const PLATFORMS = ['android', 'ios'];

const readJson = (fileName) => JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, fileName)));
const getByteCount = (fileName) => fs.statSync(path.join(OUTPUT_DIRECTORY, fileName)).size;

/** Extra command-line arguments, such as --no-bytecode, go to `expo export`. */
const exportBundles = () =>
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      '--source-maps',
      '--dump-assetmap',
      ...process.argv.slice(2),
    ],
    {
      cwd: REPOSITORY_ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

const readBundle = (platform) => {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const { sources, sourcesContent } = readJson(`${bundle}.map`);
  const assetRecords = Object.values(readJson('assetmap.json'));

  const describeAsset = (fileName) => {
    const hash = path.basename(fileName);
    const { name, type, files } = assetRecords.find(({ fileHashes }) => fileHashes.includes(hash));
    const sourcePath = path.relative(REPOSITORY_ROOT, files[0]);
    return { name, type, path: sourcePath, byteCount: getByteCount(fileName) };
  };

  return {
    output: fs.readFileSync(path.join(OUTPUT_DIRECTORY, bundle)),
    codeByteCount: getByteCount(bundle),
    modules: sources.map((source, index) => ({ path: source, code: sourcesContent[index] ?? '' })),
    assets: [...new Set(assets.map((asset) => asset.path))].map(describeAsset),
  };
};

const measureMegabytes = ({ codeByteCount, assets }) => {
  const sumBytes = (group) => group.reduce((total, { byteCount }) => total + byteCount, 0);
  const toMegabytes = (byteCount) => Number((byteCount / 1e6).toFixed(2));
  return {
    'code MB': toMegabytes(codeByteCount),
    'models MB': toMegabytes(sumBytes(assets.filter(isModel))),
    'fonts MB': toMegabytes(sumBytes(assets.filter(isFont))),
    'other MB': toMegabytes(sumBytes(assets.filter((asset) => !isModel(asset) && !isFont(asset)))),
    'total MB': toMegabytes(codeByteCount + sumBytes(assets)),
  };
};

exportBundles();
const sizes = {};
for (const platform of PLATFORMS) {
  const bundle = readBundle(platform);
  sizes[platform] = measureMegabytes(bundle);
  for (const problem of findBundleProblems(bundle)) {
    console.error(`The ${platform} bundle ${problem}`);
    process.exitCode = 1;
  }
}
console.table(sizes);
