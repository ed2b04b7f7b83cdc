import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildProfile } from '../../fixtures/factories';
import { parseVCard } from '../../support/parseVCard';
import { runCli } from '../../support/runCli';
import { buildBackup } from '../../support/testStore';

const directory = mkdtempSync(path.join(tmpdir(), 'vcard-command-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runVcardCommand(profile) {
  const backupPath = path.join(directory, 'backup.json');
  writeFileSync(backupPath, JSON.stringify(buildBackup({ profile })));
  return runCli('vcard', backupPath);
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
