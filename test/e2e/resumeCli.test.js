import { readdirSync } from 'node:fs';
import { getToday } from '../../app/utils/dates';
import { buildApplication, buildResume } from '../fixtures/factories';
import { runCli } from '../support/runCli';
import { setUpTemporaryDirectory } from '../support/setUpTemporaryDirectory';
import { buildBackup } from '../support/testStore';

const { getPath, writeFile } = setUpTemporaryDirectory();

function runResumeCommand(resumes, applications) {
  const backupPath = writeFile(
    'backup.json',
    JSON.stringify(buildBackup({ resumes, applications })),
  );
  const outputDirectory = getPath('output');
  const result = runCli('resume', backupPath, outputDirectory);
  return { ...result, fileNames: readdirSync(outputDirectory).sort() };
}

test('writes two files for two resumes with one title', () => {
  const { fileNames } = runResumeCommand([
    buildResume({ title: 'UX/UI' }),
    buildResume({ title: 'UX/UI' }),
  ]);
  expect(fileNames).toEqual([`UX-UI-${getToday()} (2).pdf`, `UX-UI-${getToday()}.pdf`]);
});

test('fails with the title of a resume that has no name, after writing the others', () => {
  const result = runResumeCommand([
    buildResume({ title: 'Draft', personal: {} }),
    buildResume({ title: 'Final' }),
  ]);
  expect(result).toMatchObject({
    status: 1,
    stderr: 'Resume "Draft" was not exported: it has no name\n',
    fileNames: [`Final-${getToday()}.pdf`],
  });
});

test('adds the tailored resume and the letter of an application', () => {
  const resume = buildResume({ title: 'Design' });
  const application = buildApplication({ resumeId: resume.id, coverLetter: { body: 'Hello.' } });
  expect(runResumeCommand([resume], [application]).fileNames).toEqual([
    `Alex Morgan - Cover letter - Brightmoor Pay-${getToday()}.pdf`,
    `Alex Morgan - Resume - Brightmoor Pay-${getToday()}.pdf`,
    `Design-${getToday()}.pdf`,
  ]);
});
