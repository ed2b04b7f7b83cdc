import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildResume } from '../../fixtures/factories';
import { runCli } from '../../support/runCli';
import { buildBackup } from '../../support/testStore';

test('prints the terms that the first resume has and lacks, most important first', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'match-cli-'));
  const paths = ['backup.json', 'posting.txt'].map((name) => path.join(directory, name));
  const resumes = [buildResume({ summary: 'Python' }), buildResume({ summary: 'SQL' })];
  writeFileSync(paths[0], JSON.stringify(buildBackup({ resumes })));
  writeFileSync(paths[1], 'Docker is a plus. SQL and Python are required.');
  const { stdout } = runCli('match', ...paths);
  rmSync(directory, { recursive: true });
  expect(JSON.parse(stdout)).toEqual({ foundTerms: ['Python'], missingTerms: ['SQL', 'Docker'] });
});
