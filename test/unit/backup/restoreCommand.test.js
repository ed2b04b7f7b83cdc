import version1Backup from '../../fixtures/version1/backup.json';
import { runCli } from '../../support/runCli';

const BACKUP_PATH = 'test/fixtures/version1/backup.json';

test('prints a backup of the restored and merged files', () => {
  expect(JSON.parse(runCli('restore', BACKUP_PATH, BACKUP_PATH).stdout)).toMatchObject({
    ...version1Backup,
    contacts: version1Backup.contacts.map((contact) => ({ ...contact, exportedToDevice: false })),
    exportedAt: expect.any(String),
  });
});

test('exits with 1 and names the file that is not a backup', () => {
  expect(runCli('restore', BACKUP_PATH, 'package.json')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining("package.json: This file isn't an app backup"),
  });
});
