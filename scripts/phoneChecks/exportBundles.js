import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const PLATFORMS = ['android', 'ios'];

export const readExportedFile = (fileName) =>
  fs.readFileSync(path.join(REPOSITORY_ROOT, 'dist', fileName));

export const readExportedJson = (fileName) => JSON.parse(readExportedFile(fileName));

/** Writes both production bundles to dist/. `exportArguments` go to `expo export`. */
export const exportBundles = (exportArguments) =>
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...exportArguments,
    ],
    {
      cwd: REPOSITORY_ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
