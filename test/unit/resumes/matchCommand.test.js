import { buildResume } from '../../fixtures/factories';
import { runCli } from '../../support/runCli';
import { setUpTemporaryDirectory } from '../../support/setUpTemporaryDirectory';
import { buildBackup } from '../../support/testStore';

const { writeFile } = setUpTemporaryDirectory();

test('prints the terms that the first resume has and lacks, most important first', () => {
  const resumes = [buildResume({ summary: 'Python' }), buildResume({ summary: 'SQL' })];
  const backupPath = writeFile('backup.json', JSON.stringify(buildBackup({ resumes })));
  const postingPath = writeFile('posting.txt', 'Docker is a plus. SQL and Python are required.');
  const { stdout } = runCli('match', backupPath, postingPath);
  expect(JSON.parse(stdout)).toEqual({ foundTerms: ['Python'], missingTerms: ['SQL', 'Docker'] });
});
