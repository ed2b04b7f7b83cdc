import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'modules', 'plugins', 'assets/icons'];

/** Generates the native project of `platform` in a temporary directory, without a network or an SDK. */
export const createNativeProject = (platform) => {
  const projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'deckle-prebuild-'));
  const getPath = (relativePath) => path.resolve(projectRoot, relativePath);
  const runExpoTool = (toolName, toolArguments) =>
    execFileSync(process.execPath, [`node_modules/expo/bin/${toolName}`, ...toolArguments], {
      cwd: projectRoot,
      encoding: 'utf8',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    });

  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(REPOSITORY_ROOT, input), getPath(input), { recursive: true });
  }
  fs.symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), getPath('node_modules'), 'junction');
  runExpoTool('cli', ['prebuild', '--no-install', '--platform', platform]);

  return {
    getPath,
    readFile: (relativePath) => fs.readFileSync(getPath(relativePath), 'utf8'),
    /** `command` is 'resolve' for Expo modules, or 'react-native-config' for other libraries. */
    runAutolinking: (command) =>
      JSON.parse(runExpoTool('autolinking', [command, '--platform', platform, '--json'])),
    remove: () => fs.rmSync(projectRoot, { recursive: true }),
  };
};
