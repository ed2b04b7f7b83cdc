import path from 'node:path';

import { sumBy } from '../../app/utils/numbers';
import { findBundleProblems, isFont, isModel } from '../findBundleProblems';
import {
  exportBundles,
  PLATFORMS,
  readExportedFile,
  readExportedJson,
  REPOSITORY_ROOT,
} from './exportBundles';

const getByteCount = (fileName) => readExportedFile(fileName).length;

const readBundle = (platform) => {
  const { bundle, assets } = readExportedJson('metadata.json').fileMetadata[platform];
  const { sources, sourcesContent } = readExportedJson(`${bundle}.map`);
  const assetRecords = Object.values(readExportedJson('assetmap.json'));

  const describeAsset = (fileName) => {
    const hash = path.basename(fileName);
    const { name, type, files } = assetRecords.find(({ fileHashes }) => fileHashes.includes(hash));
    const sourcePath = path.relative(REPOSITORY_ROOT, files[0]);
    return { name, type, path: sourcePath, byteCount: getByteCount(fileName) };
  };

  return {
    output: readExportedFile(bundle),
    codeByteCount: getByteCount(bundle),
    modules: sources.map((source, index) => ({ path: source, code: sourcesContent[index] ?? '' })),
    assets: [...new Set(assets.map((asset) => asset.path))].map(describeAsset),
  };
};

const measureMegabytes = ({ codeByteCount, assets }) => {
  const sumBytes = (group) => sumBy(group, ({ byteCount }) => byteCount);
  const toMegabytes = (byteCount) => Number((byteCount / 1e6).toFixed(2));
  return {
    'code MB': toMegabytes(codeByteCount),
    'models MB': toMegabytes(sumBytes(assets.filter(isModel))),
    'fonts MB': toMegabytes(sumBytes(assets.filter(isFont))),
    'other MB': toMegabytes(sumBytes(assets.filter((asset) => !isModel(asset) && !isFont(asset)))),
    'total MB': toMegabytes(codeByteCount + sumBytes(assets)),
  };
};

// Extra command-line arguments, such as --no-bytecode, go to `expo export`.
exportBundles(['--source-maps', '--dump-assetmap', ...process.argv.slice(2)]);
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
