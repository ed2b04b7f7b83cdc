import { spawnSync } from 'node:child_process';

/** Runs `npm run cli` with `cliArguments`, and returns { status, stdout, stderr }. */
export const runCli = (...cliArguments) =>
  spawnSync('npm', ['run', '--silent', 'cli', '--', ...cliArguments], { encoding: 'utf8' });
