import { getHighlights } from '../../../app/resumes/highlights';
import { exportJsonResume } from '../../../app/resumes/jsonResume/exportJsonResume';
import { importJsonResume } from '../../../app/resumes/jsonResume/importJsonResume';
import { createTestStore } from '../../support/testStore';

let app;
let resume;
beforeEach(async () => {
  app = await createTestStore();
  resume = await app.actions.createResume({ title: 'Design' }, [
    { section: 'skill', heading: 'A' },
    { section: 'language', heading: 'French' },
    { section: 'skill', heading: 'B' },
  ]);
});

const listSkills = () => app.getState().resumeEntries.filter(({ section }) => section === 'skill');
const listSkillHeadings = () => listSkills().map(({ heading }) => heading);

test('a new entry goes to the end of its section', async () => {
  await app.actions.saveResumeEntry({ resumeId: resume.id, section: 'skill', heading: 'C' });
  expect(listSkillHeadings()).toEqual(['A', 'B', 'C']);
});

test('an edited entry keeps its position', async () => {
  await app.actions.saveResumeEntry({ ...listSkills()[0], heading: 'Edited' });
  expect(listSkillHeadings()).toEqual(['Edited', 'B']);
});

test('an entry moves within its section', async () => {
  await app.actions.moveResumeEntry(listSkills()[1].id, -1);
  expect(listSkillHeadings()).toEqual(['B', 'A']);
});

test('the first entry does not move up', async () => {
  await app.actions.moveResumeEntry(listSkills()[0].id, -1);
  expect(listSkillHeadings()).toEqual(['A', 'B']);
});

test('deleting an entry makes its resume the most recently updated', async () => {
  await app.actions.createResume({ title: 'Other' });
  await app.actions.deleteResumeEntry(listSkills()[0].id);
  expect(app.getState().resumes[0].id).toBe(resume.id);
});

test('deleting a resume deletes its entries', async () => {
  await app.actions.deleteResume(resume.id);
  expect((await app.restart()).getSnapshot()).toMatchObject({ resumes: [], resumeEntries: [] });
});

test('an entry of a deleted resume is refused', async () => {
  const values = { resumeId: 'deleted', section: 'skill' };
  await expect(app.actions.saveResumeEntry(values)).rejects.toThrow('no longer exists');
});

test('a partial section order is completed', async () => {
  const { sectionOrder } = await app.actions.updateResume(resume.id, { sectionOrder: ['skill'] });
  expect(sectionOrder).toEqual(['skill', 'experience', 'education', 'language', 'certification']);
});

test('a stored JSON Resume import is exported as it was', async () => {
  const source = {
    basics: { name: 'Ines', location: { city: 'Porto', countryCode: 'PT' } },
    education: [{ studyType: 'BSc', area: 'Food', startDate: '2012-09-17', courses: ['Yeast'] }],
    meta: { theme: 'plain' },
  };
  const imported = importJsonResume(JSON.stringify(source));
  const storedResume = await app.actions.createResume(imported.resume, imported.entries);
  const entries = app
    .getState()
    .resumeEntries.filter(({ resumeId }) => resumeId === storedResume.id);
  expect(JSON.parse(exportJsonResume(storedResume, entries))).toEqual(source);
});

test('hides a highlight by its id', async () => {
  const job = await app.actions.saveResumeEntry({
    resumeId: resume.id,
    section: 'experience',
    bullets: ['A', 'B'],
  });
  await app.actions.setHighlightsHidden(resume.id, [getHighlights(job)[1].id], true);
  const storedJob = app.getState().resumeEntries.find(({ id }) => id === job.id);
  expect(getHighlights(storedJob).map(({ hidden }) => hidden)).toEqual([false, true]);
});
