import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getToday } from '../../app/utils/dates';
import { buildApplication, buildResume } from '../fixtures/factories';
import { runCli } from '../support/runCli';
import { buildBackup } from '../support/testStore';

let directory;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'resume-cli-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function runResumeCommand(resumes, applications) {
  const backupPath = path.join(directory, 'backup.json');
  const outputDirectory = path.join(directory, 'output');
  writeFileSync(backupPath, JSON.stringify(buildBackup({ resumes, applications })));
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
