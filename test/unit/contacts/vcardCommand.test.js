import { buildProfile } from '../../fixtures/factories';
import { parseVCard } from '../../support/parseVCard';
import { runCli } from '../../support/runCli';
import { setUpTemporaryDirectory } from '../../support/setUpTemporaryDirectory';
import { buildBackup } from '../../support/testStore';

const { writeFile } = setUpTemporaryDirectory();

function runVcardCommand(profile) {
  return runCli('vcard', writeFile('backup.json', JSON.stringify(buildBackup({ profile }))));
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
