import { buildContact } from '../../fixtures/factories';
import { buildBackup, createJpegBytes, createTestStore } from '../../support/testStore';

const POINTER_KEY = 'deckle/pointer';
const createPointer = (generation) => JSON.stringify({ schemaVersion: 1, generation });

const POINTER_FAULTS = {
  'is missing': (items) => items.delete(POINTER_KEY),
  'is empty': (items) => items.set(POINTER_KEY, ''),
  'is cut short': (items) => items.set(POINTER_KEY, items.get(POINTER_KEY).slice(0, 30)),
  'has another shape': (items) => items.set(POINTER_KEY, '[7]'),
  'names no stored generation': (items) => items.set(POINTER_KEY, createPointer('wrong')),
};

let app;
beforeEach(async () => {
  app = await createTestStore();
  for (const fullName of ['Dana', 'Sam']) {
    await app.actions.createContact({ fullName }, { imageUri: await app.writeImage(fullName) });
  }
});

const restartTwice = async () => (await app.restart()).restart();
const buildContacts = (length) => Array.from({ length }, () => buildContact());

describe.each(Object.entries(POINTER_FAULTS))('when the pointer %s', (_, damagePointer) => {
  test('the records and images open, also at the next start', async () => {
    const expectedSnapshot = app.getSnapshot();
    damagePointer(app.storage.items);
    expect((await restartTwice()).getSnapshot()).toEqual(expectedSnapshot);
  });

  test('the records open on a full disk', async () => {
    damagePointer(app.storage.items);
    app.faults.crashFromWrite();
    expect((await app.restart()).getSnapshot()).toEqual(app.getSnapshot());
  });

  test('a larger generation of an interrupted restore is not opened', async () => {
    await app.stageFile(buildBackup({ contacts: buildContacts(9) }));
    app.faults.crashFromWrite(7);
    await expect(app.actions.replaceWithStagedBackup()).rejects.toThrow('storage');
    app.faults.recover();
    damagePointer(app.storage.items);
    expect((await restartTwice()).getSnapshot()).toEqual(app.getSnapshot());
  });

  test('the larger undo copy is not opened', async () => {
    await app.replaceWithFile(buildBackup({ contacts: buildContacts(1) }));
    damagePointer(app.storage.items);
    expect((await restartTwice()).getSnapshot()).toEqual(app.getSnapshot());
  });

  test('the last restore can still be undone', async () => {
    const expectedSnapshot = app.getSnapshot();
    await app.replaceWithFile(buildBackup({ contacts: buildContacts(1) }));
    damagePointer(app.storage.items);
    const restarted = await restartTwice();
    await restarted.actions.undoRestore();
    expect(restarted.getSnapshot()).toEqual(expectedSnapshot);
  });

  test('a second generation of unknown origin is kept', async () => {
    app.storage.items.set('deckle/other/contacts/1', JSON.stringify(buildContact()));
    damagePointer(app.storage.items);
    await restartTwice();
    expect(app.findKey('deckle/other/')).toBeDefined();
  });
});

test('a pointer that names the undo copy opens the current generation', async () => {
  const earlierPointer = app.storage.items.get(POINTER_KEY);
  await app.replaceWithFile(buildBackup({ contacts: buildContacts(1) }));
  app.storage.items.set(POINTER_KEY, earlierPointer);
  expect((await restartTwice()).getSnapshot()).toEqual(app.getSnapshot());
});

describe('when the pointer names a leftover generation with records', () => {
  function addLeftoverGeneration() {
    app.storage.items.set('deckle/leftover/contacts/1', JSON.stringify(buildContact()));
    app.storage.items.set(POINTER_KEY, createPointer('leftover'));
  }

  test('the intact generation opens', async () => {
    addLeftoverGeneration();
    expect((await restartTwice()).getSnapshot()).toEqual(app.getSnapshot());
  });

  test('the generation of an interrupted restore is not opened', async () => {
    await app.stageFile(buildBackup({ contacts: buildContacts(9) }));
    app.faults.crashFromWrite(7);
    await expect(app.actions.replaceWithStagedBackup()).rejects.toThrow('storage');
    app.faults.recover();
    const [generation] = JSON.parse(app.storage.items.get('deckle/inactive')).incomplete;
    app.storage.items.set(POINTER_KEY, createPointer(generation));
    expect((await restartTwice()).getSnapshot()).toEqual(app.getSnapshot());
  });

  test('data of the first release, which cannot show the intact one, is all kept', async () => {
    app.storage.items.delete('deckle/inactive');
    addLeftoverGeneration();
    const expectedKeys = [...app.storage.items.keys()];
    await restartTwice();
    expect([...app.storage.items.keys()]).toEqual(expect.arrayContaining(expectedKeys));
    expect(app.listImages()).toHaveLength(2);
  });
});

test('an app that Replace emptied stays empty', async () => {
  await app.replaceWithFile(buildBackup());
  expect((await restartTwice()).getState().contacts).toEqual([]);
});

test('an empty app stays empty after an interrupted restore', async () => {
  app = await createTestStore();
  await app.stageFile(buildBackup({ contacts: buildContacts(9) }));
  app.faults.crashFromWrite(7);
  await expect(app.actions.replaceWithStagedBackup()).rejects.toThrow('storage');
  app.faults.recover();
  expect((await restartTwice()).getState().contacts).toEqual([]);
});

test('the image of a save that could be neither completed nor reverted is kept', async () => {
  const imageUri = await app.writeImage('Kim');
  const { setItems, items } = app.storage;
  // As on iOS, the value of the failed write stays in storage.
  app.storage.setItems = async (entries) => {
    entries.forEach(([key, value]) => items.set(key, value));
    throw new Error('No space left on device');
  };
  jest.spyOn(app.storage, 'removeItems').mockRejectedValueOnce(new Error('No space left'));
  await expect(app.actions.createContact({}, { imageUri })).rejects.toThrow('storage');
  app.storage.setItems = setItems;

  const [contact] = (await app.restart()).getSnapshot().contacts;
  expect(contact.cardImageUri).toEqual(createJpegBytes('Kim'));
});

describe('when storage comes back empty', () => {
  let restarted;
  beforeEach(async () => {
    app.storage.items.clear();
    restarted = await app.restart();
  });

  test('the images are offered', () => {
    expect(restarted.getState().recoveredImagePaths.map(app.readImage)).toEqual(
      ['Dana', 'Sam'].map(createJpegBytes),
    );
  });

  test.each([
    ['another start', () => app.restart()],
    ['a new contact', () => restarted.actions.createContact({ fullName: 'Kim' })],
    ['a Replace', () => restarted.replaceWithFile(buildBackup({ contacts: buildContacts(1) }))],
    ['a second reset', () => app.storage.items.clear()],
  ])('they are still offered after %s', async (_, runStep) => {
    await runStep();
    expect((await restartTwice()).getState().recoveredImagePaths).toHaveLength(2);
  });

  test('scanning queues one capture for each image', async () => {
    await restarted.actions.scanRecoveredImages();
    expect((await restartTwice()).getSnapshot().captures).toMatchObject(
      ['Dana', 'Sam'].map((name) => ({ status: 'queued', photoUri: createJpegBytes(name) })),
    );
  });

  test('a failed attempt to scan keeps them', async () => {
    app.faults.failWrite(1);
    await expect(restarted.actions.scanRecoveredImages()).rejects.toThrow('storage');
    expect((await app.restart()).getState().recoveredImagePaths).toHaveLength(2);
  });

  test('discarding deletes them', async () => {
    await restarted.actions.discardRecoveredImages();
    expect(app.listImages()).toEqual([]);
  });

  test('leftover images are removed again once none is offered', async () => {
    await restarted.actions.discardRecoveredImages();
    await app.restart();
    await app.files.writeText(app.files.getDocumentUri('images/orphan.jpg'), 'x');
    await app.restart();
    expect(app.listImages()).toEqual([]);
  });
});
