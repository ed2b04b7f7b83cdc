import { getSections } from '../../../app/resumes/sections';
import { buildProfile, buildResume, buildResumeEntry } from '../../fixtures/factories';
import { buildBackup, createTestStore } from '../../support/testStore';

const resume = { ...buildResume(), template: 'magazine', sectionOrder: ['patent'] };
const laterBackup = buildBackup({
  profile: { ...buildProfile(), theme: 'neon' },
  resumes: [resume],
  resumeEntries: [{ ...buildResumeEntry({ resumeId: resume.id }), section: 'patent' }],
});

let app;
beforeEach(async () => {
  app = await createTestStore();
  await app.replaceWithFile(laterBackup);
});

const readBackup = async () => JSON.parse(await (await app.restart()).readBackupText());

test('an unknown theme and template open as the defaults', () => {
  expect(app.getState()).toMatchObject({
    profile: { theme: 'ivory' },
    resumes: [{ template: 'modern' }],
  });
});

test('an unknown section is listed', () => {
  const { resumes, resumeEntries } = app.getState();
  expect(getSections(resumes[0], resumeEntries)).toContainEqual({ id: 'patent', title: '' });
});

test('unknown values survive an edit, a restart and a backup', async () => {
  await app.actions.saveProfile({ fullName: 'Edited' });
  await app.actions.updateResume(resume.id, { title: 'Edited' });
  await app.actions.saveResumeEntry({ ...app.getState().resumeEntries[0], heading: 'Edited' });
  expect(await readBackup()).toMatchObject({
    profile: { theme: 'neon' },
    resumes: [{ template: 'magazine' }],
    resumeEntries: [{ section: 'patent' }],
  });
});

test("the user's choice replaces an unknown value", async () => {
  await app.actions.updateResume(resume.id, { template: 'classic' });
  await app.actions.updateResume(resume.id, { template: 'modern' });
  expect((await readBackup()).resumes[0].template).toBe('modern');
});
