import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildProfile } from '../../fixtures/factories';
import { parseVCard } from '../../support/parseVCard';

const directory = mkdtempSync(path.join(tmpdir(), 'vcard-command-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runVcardCommand(profile) {
  const backupPath = path.join(directory, 'backup.json');
  const collections = { contacts: [], tags: [], resumes: [], resumeEntries: [] };
  const header = { format: 'app-backup', version: 1, exportedAt: '2026-01-15T10:00:00.000Z' };
  writeFileSync(backupPath, JSON.stringify({ ...header, profile, ...collections }));
  const nodeArguments = ['-r', 'esbuild-register', 'dev/cli/index.js', 'vcard', backupPath];
  return spawnSync(process.execPath, nodeArguments, { encoding: 'utf8' });
}

test('prints the QR payload of the profile', () => {
  const { stdout } = runVcardCommand(buildProfile({ fullName: 'José García' }));
  expect(parseVCard(stdout).fn).toEqual(['José García']);
});

test.each([
  ['no profile', null, /has no profile/],
  ['no name', buildProfile({ fullName: '' }), /Add your name/],
])('fails for a backup with %s', (_, profile, expectedMessage) => {
  expect(runVcardCommand(profile)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(expectedMessage),
  });
});
