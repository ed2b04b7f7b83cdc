import fs from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';

import { build } from 'esbuild';

/** Keeps the `__dirname` of each module in dev/node, which a bundle would otherwise share. */
const DIRNAME_PLUGIN = {
  name: 'dirname',
  setup: ({ onLoad }) =>
    onLoad({ filter: /[\\/]dev[\\/]node[\\/]\w+\.js$/ }, async ({ path: modulePath }) => {
      const source = await fs.readFile(modulePath, 'utf8');
      return {
        contents: `const __dirname = ${JSON.stringify(path.dirname(modulePath))};${source}`,
      };
    }),
};

/**
 * Resolves to the exports of the module at `modulePath`. Bundling it in memory takes a third of the
 * time that esbuild-register needs to transpile each of its imports.
 */
export async function loadBundle(modulePath) {
  const { outputFiles } = await build({
    entryPoints: [modulePath],
    bundle: true,
    packages: 'external',
    platform: 'node',
    plugins: [DIRNAME_PLUGIN],
    write: false,
  });
  const bundleModule = { exports: {} };
  const runBundle = compileFunction(outputFiles[0].text, ['module', 'require']);
  runBundle(bundleModule, createRequire(modulePath));
  return bundleModule.exports;
}
