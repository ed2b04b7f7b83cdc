import {
  buildContact,
  buildProfile,
  buildResume,
  buildResumeEntry,
} from '../../fixtures/factories';
import { buildBackup, createJpegDataUri, createTestStore } from '../../support/testStore';

const LATER = '2026-10-13T10:00:00.000Z';

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2026-10-13T09:00:00Z'));
});
afterEach(() => jest.restoreAllMocks());

/** Ids and timestamps are the same on each call, so that snapshots are comparable. */
async function createPopulatedStore() {
  let idCount = 0;
  const app = await createTestStore({ createUuid: () => `id-${++idCount}` });
  const { actions, writeImage } = app;
  const tag = await actions.saveTag({ name: 'Investor', color: '#16A34A' });
  const event = { tagIds: [tag.id] };
  const ids = [];
  for (const fullName of ['Dana', 'Sam']) {
    const imageUri = await writeImage(fullName);
    ids.push((await actions.createContact({ fullName, ...event }, { imageUri })).id);
  }
  await actions.saveProfile({ fullName: 'Alex' }, { imageUri: await writeImage('Alex') });
  const skills = ['A', 'B'].map((heading) => ({ section: 'skill', heading }));
  const resume = await actions.createResume({ title: 'Design' }, skills);
  const capture = await actions.addCapture({ imageUri: await writeImage('photo'), event });
  await actions.updateCapture(capture.id, {}, { cardImageUri: await writeImage('crop') });
  const backup = buildBackup({
    profile: buildProfile({ photoUri: createJpegDataUri('profile'), updatedAt: LATER }),
    tags: [{ id: 'client', name: 'Client', color: '#2563EB' }],
    contacts: [ids[0], 'new'].map((id) =>
      buildContact({
        id,
        cardImageUri: createJpegDataUri(id),
        tagIds: ['client'],
        updatedAt: LATER,
      }),
    ),
    resumes: [buildResume({ id: resume.id, updatedAt: LATER })],
    resumeEntries: [buildResumeEntry({ id: 'entry', resumeId: resume.id })],
  });
  const options = { imageUri: await writeImage('new') };
  return { ...app, tag, ids, resume, skills, capture, backup, options };
}

const OPERATIONS = {
  'saving a contact': (app) => app.actions.createContact({ fullName: 'New' }, app.options),
  'replacing an image': (app) => app.actions.updateContact(app.ids[0], {}, app.options),
  'deleting a contact': (app) => app.actions.deleteContacts([app.ids[0]]),
  'deleting contacts': (app) => app.actions.deleteContacts(app.ids),
  'changing contacts': (app) => app.actions.updateContacts(app.ids, () => ({ notes: 'Note' })),
  'deleting a tag': (app) => app.actions.deleteTag(app.tag.id),
  'creating a resume': (app) => app.actions.createResume({ title: 'Copy' }, app.skills),
  'deleting a resume': (app) => app.actions.deleteResume(app.resume.id),
  'moving an entry': (app) => app.actions.moveResumeEntry(app.getState().resumeEntries[0].id, 1),
  'saving a capture': (app) => app.actions.createContact({}, { captureId: app.capture.id }),
  Replace: (app) => app.replaceWithFile(app.backup),
  Merge: (app) => app.mergeFile(app.backup),
};

/** Runs `operation` once for each of its writes, with a fault at that write, and yields each run. */
async function* runWithEachFault(operation, injectFault) {
  const reference = await createPopulatedStore();
  const oldSnapshot = reference.getSnapshot();
  const initialWriteCount = reference.faults.getWriteCount();
  await operation(reference);
  const newSnapshot = reference.getSnapshot();
  expect(newSnapshot).not.toEqual(oldSnapshot);

  const writeCount = reference.faults.getWriteCount() - initialWriteCount;
  for (let writeNumber = 1; writeNumber <= writeCount; writeNumber += 1) {
    const app = await createPopulatedStore();
    injectFault(app, writeNumber);
    const [{ status }] = await Promise.allSettled([operation(app)]);
    yield { app, expectedSnapshot: status === 'fulfilled' ? newSnapshot : oldSnapshot };
  }
}

const failWrite = (app, writeNumber) => app.faults.failWrite(writeNumber);
const crashFromWrite = (app, writeNumber) => app.faults.crashFromWrite(writeNumber);

/** As on iOS, the value of a failed write stays in storage. */
function failWriteButKeepValue(app, writeNumber) {
  const { setItems, items } = app.storage;
  app.storage.setItems = (entries) =>
    setItems(entries).finally(() => entries.forEach(([key, value]) => items.set(key, value)));
  app.faults.failWrite(writeNumber);
}

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
  test.each([
    ['one write fails', failWrite],
    ['the app crashes at any write', crashFromWrite],
    ['a failed write stays in storage', failWriteButKeepValue],
  ])('is all or nothing when %s', async (__, injectFault) => {
    for await (const { app, expectedSnapshot } of runWithEachFault(operation, injectFault)) {
      expect(app.getSnapshot()).toEqual(expectedSnapshot);
      expect((await app.restart()).getSnapshot()).toEqual(expectedSnapshot);
    }
  });

  test('leaves no key or image behind after a crash and a restart', async () => {
    for await (const { app, expectedSnapshot } of runWithEachFault(operation, crashFromWrite)) {
      app.faults.recover();
      await (await app.restart()).actions.discardUndoCopy();
      const { settings, ...collections } = expectedSnapshot;
      const records = Object.values(collections).flat();
      const images = records.flatMap(Object.values).filter((value) => value instanceof Uint8Array);
      // The keys that are not records are the pointer and `deckle/inactive`.
      expect(app.storage.items.size).toBe(records.length + 2);
      expect(app.listImages()).toHaveLength(images.length);
    }
  });

  test('does not undo a later edit when the disk was full', async () => {
    for await (const { app } of runWithEachFault(operation, crashFromWrite)) {
      app.faults.recover();
      for (const { id } of app.getState().contacts) {
        await app.actions.updateContact(id, { notes: 'Later edit' });
      }
      expect((await app.restart()).getSnapshot()).toEqual(app.getSnapshot());
    }
  });
});
