import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildContact } from '../../fixtures/factories';
import { runCli } from '../../support/runCli';
import { buildBackup } from '../../support/testStore';

const directory = mkdtempSync(path.join(tmpdir(), 'deckle-contacts-'));

function writeInputFile(fileName, text) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, text);
  return filePath;
}

afterAll(() => rmSync(directory, { recursive: true }));

test('import reads the file that export prints', () => {
  const values = { fullName: 'Ida Moss', phones: ['+49 30 5550 1234'], notes: 'Likes tea' };
  const backupText = JSON.stringify(buildBackup({ contacts: [buildContact(values)] }));
  const csvText = runCli('export', 'csv', writeInputFile('backup.json', backupText)).stdout;

  const { stdout } = runCli('import', writeInputFile('contacts.csv', csvText));

  expect(JSON.parse(stdout).contacts).toMatchObject([values]);
});

test('export names its formats for an unknown one', () => {
  expect(runCli('export', 'pdf', 'backup.json')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('vcf|xlsx'),
  });
});
