import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { createAppStore } from '../../../app/store';
import { createFakeFiles } from '../../fakes/files';
import { buildContact } from '../../fixtures/factories';
import { createIosDisk, createIosStorage } from '../../support/createIosStorage';
import { buildBackup } from '../../support/testStore';

const LONG_NOTES = 'x'.repeat(2000);

let disk;
let canWrite;
let services;

async function startStore() {
  services = {
    storage: createIosStorage(disk, (operation) => canWrite(operation)),
    files: createFakeFiles(),
    device: { createUuid: randomUUID },
  };
  const store = createAppStore(services);
  await store.getState().load();
  return store;
}

async function replaceContacts(state, contacts) {
  const uri = services.files.getCacheUri('backup.json');
  await services.files.writeText(uri, JSON.stringify(buildBackup({ contacts })));
  await state.stageBackup(uri);
  await state.replaceWithStagedBackup();
}

/** Returns a store on a new disk, with the contacts 'long' and 'short'. */
async function createPopulatedStore() {
  disk = createIosDisk();
  canWrite = () => true;
  const store = await startStore();
  const contacts = [buildContact({ id: 'long', notes: LONG_NOTES }), buildContact({ id: 'short' })];
  await replaceContacts(store.getState(), contacts);
  return store;
}

/** Lets `writeCount` more writes succeed, and after them only the `allowedOperations`. */
function failAfter(writeCount, allowedOperations) {
  let remainingCount = writeCount;
  canWrite = (operation) => remainingCount-- > 0 || allowedOperations.includes(operation);
}

async function expectSameAfterRestart(store) {
  const restarted = await startStore();
  const { contacts } = store.getState();
  expect(restarted.getState()).toMatchObject({ status: 'ready', unreadableRecordCount: 0 });
  expect(restarted.getState().contacts).toEqual(contacts);
  return restarted;
}

test('shortening a long record on a full disk does not lose it', async () => {
  const store = await createPopulatedStore();
  failAfter(0, ['removal']);
  await expect(store.getState().updateContact('long', { notes: '' })).rejects.toThrow('storage');
  await expectSameAfterRestart(store);
});

test('repeated saves with no room for the manifest keep a committed change', async () => {
  const store = await createPopulatedStore();
  const { updateContacts, createContact } = store.getState();
  // Two journal files, the manifest with their keys and the manifest with the commit.
  failAfter(4, ['removal', 'file']);
  await updateContacts(['long', 'short'], () => ({ notes: `${LONG_NOTES}!` }));
  await Promise.allSettled([createContact({}), createContact({}), createContact({})]);
  await expectSameAfterRestart(store);
});

test('any sequence of saves, full disks and crashes keeps exactly the accepted changes', () => {
  const notes = fc.constantFrom('a', 'b', `${LONG_NOTES}a`, `${LONG_NOTES}b`);
  const getIds = (state, count) => state.contacts.slice(0, count).map(({ id }) => id);
  const count = fc.integer({ min: 1, max: 3 });
  const action = fc.oneof(
    notes.map((text) => (state) => state.createContact({ notes: text })),
    notes.map((text) => (state) => replaceContacts(state, [buildContact({ notes: text })])),
    count.map((length) => (state) => state.deleteContacts(getIds(state, length))),
    fc.tuple(count, notes).map(
      ([length, text]) =>
        (state) =>
          state.updateContacts(getIds(state, length), () => ({ notes: text })),
    ),
  );
  const step = fc.record({
    runAction: action,
    writeCount: fc.nat(10),
    allowedOperations: fc.constantFrom(
      [],
      ['removal'],
      ['removal', 'file'],
      ['removal', 'manifest'],
    ),
    shouldRestart: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(step, { minLength: 6 }), async (steps) => {
    let store = await createPopulatedStore();
    for (const { runAction, writeCount, allowedOperations, shouldRestart } of steps) {
      failAfter(writeCount, allowedOperations);
      await Promise.allSettled([runAction(store.getState())]);
      if (shouldRestart) store = await expectSameAfterRestart(store);
    }
    await expectSameAfterRestart(store);
  });
  return fc.assert(property, { seed: 20261013, numRuns: 60 });
});
