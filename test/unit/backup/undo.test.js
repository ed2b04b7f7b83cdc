import { buildContact } from '../../fixtures/factories';
import { buildBackup, createJpegDataUri, createTestStore } from '../../support/testStore';

const DAY_MS = 24 * 60 * 60 * 1000;

const buildVersion = (name, updatedAt) =>
  buildBackup({
    [`${name}Key`]: true,
    contacts: ['shared', name].map((id) =>
      buildContact({ id, notes: name, cardImageUri: createJpegDataUri(name), updatedAt }),
    ),
  });
const original = buildVersion('original', '2026-01-01T00:00:00.000Z');
const incoming = buildVersion('incoming', '2026-02-01T00:00:00.000Z');

afterEach(() => jest.restoreAllMocks());

describe.each(['replaceWithFile', 'mergeFile'])('Undo after %s', (restoreFile) => {
  async function createRestoredStore() {
    const app = await createTestStore();
    await app.replaceWithFile(original);
    const originalSnapshot = app.getSnapshot();
    await app[restoreFile](incoming);
    return { app, originalSnapshot };
  }

  test('brings back records and images that were deleted later', async () => {
    const { app, originalSnapshot } = await createRestoredStore();
    await app.actions.deleteContacts(app.getState().contacts.map(({ id }) => id));
    const restarted = await app.restart();
    await restarted.actions.undoRestore();
    expect(restarted.getSnapshot()).toEqual(originalSnapshot);
  });

  test('survives a Merge that changes nothing', async () => {
    const { app, originalSnapshot } = await createRestoredStore();
    await app.mergeFile(incoming);
    await app.actions.undoRestore();
    expect(app.getSnapshot()).toEqual(originalSnapshot);
  });

  test('reverts only the last restore', async () => {
    const { app } = await createRestoredStore();
    const expectedSnapshot = app.getSnapshot();
    await app[restoreFile](buildVersion('third', '2026-03-01T00:00:00.000Z'));
    await app.actions.undoRestore();
    expect(app.getSnapshot()).toEqual(expectedSnapshot);
  });

  test.each([
    [6.9, true],
    [7.1, false],
  ])('after %d days is available: %s', async (dayCount, expected) => {
    const { app } = await createRestoredStore();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + dayCount * DAY_MS);
    expect(Boolean((await app.restart()).getState().undoCopy)).toBe(expected);
  });

  test.each(['failWrite', 'crashFromWrite'])('can be completed after %s', async (injectFault) => {
    const reference = (await createRestoredStore()).app;
    const initialWriteCount = reference.faults.getWriteCount();
    await reference.actions.undoRestore();
    const writeCount = reference.faults.getWriteCount() - initialWriteCount;

    for (let writeNumber = 1; writeNumber <= writeCount; writeNumber += 1) {
      const { app, originalSnapshot } = await createRestoredStore();
      app.faults[injectFault](writeNumber);
      const [{ status }] = await Promise.allSettled([app.actions.undoRestore()]);
      app.faults.recover();
      const restarted = await app.restart();
      if (status === 'rejected') await restarted.actions.undoRestore();
      expect(restarted.getSnapshot()).toEqual(originalSnapshot);
    }
  });
});
