import { spawnSync } from 'node:child_process';

import version1Backup from '../../fixtures/version1/backup.json';

const BACKUP_PATH = 'test/fixtures/version1/backup.json';

const runRestore = (...filePaths) =>
  spawnSync('node', ['-r', 'esbuild-register', 'dev/cli/index.js', 'restore', ...filePaths], {
    encoding: 'utf8',
  });

test('prints a backup of the restored and merged files', () => {
  expect(JSON.parse(runRestore(BACKUP_PATH, BACKUP_PATH).stdout)).toMatchObject({
    ...version1Backup,
    exportedAt: expect.any(String),
  });
});

test('exits with 1 and names the file that is not a backup', () => {
  expect(runRestore(BACKUP_PATH, 'package.json')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining("package.json: This file isn't an app backup"),
  });
});
