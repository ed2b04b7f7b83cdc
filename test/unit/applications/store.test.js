import { getDocuments } from '../../../app/resumes/applications/documents';
import { findStoredSource, getSource } from '../../../app/resumes/applications/tailoring';
import { getResumeContent } from '../../../app/resumes/resumeContent';
import { buildResume, buildResumeEntry } from '../../fixtures/factories';
import { buildBackup, createTestStore } from '../../support/testStore';

const APPLIED = { status: 'applied', date: '2026-03-09', paperSize: 'letter' };
const SAVED = { status: 'saved', date: '2026-03-10' };

async function createStoreWithApplication(values) {
  const store = await createTestStore();
  const resume = await store.actions.createResume(buildResume({ summary: 'Original' }), [
    buildResumeEntry({ heading: 'Designer', bullets: ['First', 'Second'], bulletIds: ['a', 'b'] }),
    buildResumeEntry({ section: 'skill', heading: 'Figma', hidden: true }),
  ]);
  const { id } = await store.actions.createApplication({
    resumeId: resume.id,
    company: 'Brightmoor Pay',
    ...values,
  });
  return { store, id, resumeId: resume.id };
}

function readDocuments(store) {
  const state = store.getState();
  const [application] = state.applications;
  return getDocuments(
    application,
    getSource(application, findStoredSource(state, application.resumeId)),
  );
}

function readContent(store) {
  const { resume, entries } = readDocuments(store).resume;
  return getResumeContent(resume, entries);
}

const readSummary = (store) => readDocuments(store).resume.resume.summary;
const readSectionIds = (store) => readContent(store).sections.map(({ id }) => id);
const findEntry = (store, heading) =>
  store.getState().resumeEntries.find((entry) => entry.heading === heading);

test('sending stores the job match of the tailored resume', async () => {
  const jobPosting = 'Requirements:\n- Figma\n- Python';
  const { store, id } = await createStoreWithApplication({ jobPosting });
  await store.actions.setApplicationItemHidden(id, findEntry(store, 'Figma').id, false);
  await store.actions.setApplicationStatus(id, APPLIED);
  expect(store.getState().applications[0].sent.termCounts).toEqual({ found: 1, total: 2 });
});

describe('an unsent application', () => {
  test('stores none of its resume’s text', async () => {
    const { store } = await createStoreWithApplication();
    expect(JSON.stringify(store.getState().applications)).not.toMatch(/Original|Designer/);
  });

  test('follows an edit to the resume', async () => {
    const { store, resumeId } = await createStoreWithApplication();
    await store.actions.updateResume(resumeId, { summary: 'Edited' });
    expect(readSummary(store)).toBe('Edited');
  });

  test('can leave the summary out', async () => {
    const { store, id } = await createStoreWithApplication();
    await store.actions.updateApplication(id, { summary: '' });
    expect(readSummary(store)).toBe('');
  });

  test('hides a highlight without changing the resume', async () => {
    const { store, id } = await createStoreWithApplication();
    await store.actions.setApplicationItemHidden(id, 'a', true);
    expect(readContent(store).sections[1].entries[0].bullets).toEqual(['Second']);
    expect(findEntry(store, 'Designer').hiddenBulletIds).toEqual([]);
  });

  test('shows an entry that the resume hides', async () => {
    const { store, id } = await createStoreWithApplication();
    await store.actions.setApplicationItemHidden(id, findEntry(store, 'Figma').id, false);
    expect(readSectionIds(store)).toContain('skill');
  });

  test('has its own section order', async () => {
    const { store } = await createStoreWithApplication({ sectionIds: ['experience', 'summary'] });
    expect(readSectionIds(store)).toEqual(['experience', 'summary']);
  });

  test('loses its differences when it gets another resume', async () => {
    const { store, id } = await createStoreWithApplication({ summary: 'Tailored' });
    const other = await store.actions.createResume(buildResume({ summary: 'Other' }));
    await store.actions.updateApplication(id, { resumeId: other.id });
    expect(readSummary(store)).toBe('Other');
  });

  test('keeps its content when the resume is deleted', async () => {
    const { store, resumeId } = await createStoreWithApplication({ hiddenBulletIds: ['b'] });
    const expectedContent = readContent(store);
    await store.actions.deleteResume(resumeId);
    expect(readContent(await store.restart())).toEqual(expectedContent);
  });
});

describe('a sent application', () => {
  async function createSentApplication() {
    const setup = await createStoreWithApplication({ coverLetter: { body: 'Hello.' } });
    const { store, id, resumeId } = setup;
    await store.actions.setResumePhoto(resumeId, await store.writeImage('sent photo'));
    await store.actions.setApplicationStatus(id, APPLIED);
    return setup;
  }

  test('keeps its text and design when the resume changes', async () => {
    const { store, resumeId } = await createSentApplication();
    const expectedDocuments = readDocuments(store);
    await store.actions.updateResume(resumeId, {
      summary: 'Edited',
      template: 'ats',
      accent: 'rose',
    });
    expect(readDocuments(await store.restart())).toEqual(expectedDocuments);
  });

  test('keeps its photo when the resume is deleted', async () => {
    const { store, resumeId } = await createSentApplication();
    await store.actions.deleteResume(resumeId);
    const restarted = await store.restart();
    expect(restarted.readImage(readDocuments(restarted).resume.resume.photoUri)).toBeDefined();
  });

  test('keeps the paper size and the date of the day it was sent', async () => {
    const { store } = await createSentApplication();
    expect(readDocuments(store).letter.letter.blocks[0].note).toBe('March 9, 2026');
  });

  test('is not frozen again by a later status', async () => {
    const { store, id, resumeId } = await createSentApplication();
    await store.actions.updateResume(resumeId, { summary: 'Edited' });
    await store.actions.setApplicationStatus(id, { status: 'interview', date: '2026-03-20' });
    expect(readSummary(store)).toBe('Original');
  });

  test('refuses tailoring', async () => {
    const { store, id } = await createSentApplication();
    await expect(store.actions.setApplicationItemHidden(id, 'a', true)).rejects.toThrow(/was sent/);
  });

  test('follows the resume again when it goes back to Saved', async () => {
    const { store, id, resumeId } = await createSentApplication();
    await store.actions.updateResume(resumeId, { summary: 'Edited' });
    await store.actions.setApplicationStatus(id, SAVED);
    expect(readSummary(store)).toBe('Edited');
  });

  test('keeps its copy when it goes back to Saved without a resume', async () => {
    const { store, id, resumeId } = await createSentApplication();
    await store.actions.deleteResume(resumeId);
    await store.actions.setApplicationStatus(id, SAVED);
    expect(readSummary(store)).toBe('Original');
  });

  test('survives a backup with its photo', async () => {
    const { store, resumeId } = await createSentApplication();
    await store.actions.deleteResume(resumeId);
    const otherStore = await createTestStore();
    await otherStore.replaceWithFile(await store.readBackupText());
    expect(otherStore.getSnapshot().applications).toEqual(store.getSnapshot().applications);
  });
});

test('a merged contact takes over the links of the removed one', async () => {
  const { store, id } = await createStoreWithApplication();
  const kept = await store.actions.createContact({ fullName: 'Dana' });
  const removed = await store.actions.createContact({ fullName: 'Dana' });
  await store.actions.setApplicationContactLinked(id, removed.id, true);
  await store.actions.mergeContacts(kept, removed.id);
  expect(store.getState().applications[0].linkedContactIds).toContain(kept.id);
});

describe('a backup', () => {
  const resume = buildResume({ summary: 'Original' });
  const createBackup = (values) =>
    buildBackup({
      resumes: [resume],
      applications: [
        {
          id: 'application',
          resumeId: resume.id,
          company: 'Brightmoor Pay',
          role: 'Designer',
          status: 'saved',
          hiddenEntryIds: [],
          summary: null,
          coverLetter: { recipient: 'Imogen', body: 'Hello.' },
          updatedAt: '2026-02-01T10:00:00Z',
          ...values,
        },
      ],
    });
  async function restoreBackup(values) {
    const store = await createTestStore();
    await store.replaceWithFile(createBackup(values));
    return store;
  }

  test('restores an application with only the basic fields', async () => {
    expect(Object.keys(readDocuments(await restoreBackup()))).toEqual(['resume', 'letter', 'both']);
  });

  test('freezes an Applied application that has no copy', async () => {
    const store = await restoreBackup({ status: 'Applied' });
    await store.actions.updateResume(resume.id, { summary: 'Edited' });
    expect(readSummary(store)).toBe('Original');
  });

  test.each([
    ['2026-03-01T10:00:00Z', 'Lead'],
    ['2026-01-01T10:00:00Z', 'Designer'],
  ])('merges a version of %s by its age', async (updatedAt, expectedRole) => {
    const store = await restoreBackup();
    await store.mergeFile(createBackup({ role: 'Lead', updatedAt }));
    expect(store.getState().applications).toMatchObject([{ role: expectedRole }]);
  });

  test('names the applications that Merge would add', async () => {
    const { mergeEffects } = await (await createTestStore()).stageFile(createBackup());
    expect(mergeEffects.applications.added).toEqual(['Brightmoor Pay']);
  });

  test('brings back the deleted resume of an application that it overwrites', async () => {
    const store = await restoreBackup();
    await store.actions.deleteResume(resume.id);
    await store.mergeFile(createBackup({ updatedAt: '2026-03-01T10:00:00Z' }));
    expect(readSummary(store)).toBe('Original');
  });

  test('gives the applications back on Undo restore', async () => {
    const store = await restoreBackup();
    await store.replaceWithFile(buildBackup());
    await store.actions.undoRestore();
    expect(store.getState().applications).toHaveLength(1);
  });
});
