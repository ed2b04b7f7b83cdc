import { buildContact } from '../../fixtures/factories';
import { runCli } from '../../support/runCli';
import { setUpTemporaryDirectory } from '../../support/setUpTemporaryDirectory';
import { buildBackup } from '../../support/testStore';

const { writeFile } = setUpTemporaryDirectory();

test('import reads the file that export prints', () => {
  const values = { fullName: 'Ida Moss', phones: ['+49 30 5550 1234'], notes: 'Likes tea' };
  const backupText = JSON.stringify(buildBackup({ contacts: [buildContact(values)] }));
  const csvText = runCli('export', 'csv', writeFile('backup.json', backupText)).stdout;

  const { stdout } = runCli('import', writeFile('contacts.csv', csvText));

  expect(JSON.parse(stdout).contacts).toMatchObject([values]);
});

test('export names its formats for an unknown one', () => {
  expect(runCli('export', 'pdf', 'backup.json')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('vcf|xlsx'),
  });
});
