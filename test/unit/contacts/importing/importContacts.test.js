import { buildContact } from '../../../fixtures/factories';
import { planContent } from '../../../support/importContacts';
import { createTestStore } from '../../../support/testStore';

const SAVED_VALUES = { fullName: 'Ida Moss', emails: ['ida@example.com'], jobTitle: 'Buyer' };
const FILE_TEXT = 'Name,Email,Job Title,Tags\nIda Moss,ida@example.com,Director,\nBo Lind,,,Press';

async function createSeededStore() {
  const store = await createTestStore();
  await store.actions.createContact(SAVED_VALUES);
  return store;
}

async function importText(store, text, options) {
  const plan = await planContent(text, store.getState().contacts);
  return store.actions.importContacts(plan, { duplicateChoice: 'skip', ...options });
}

const findContacts = (store, name) =>
  store.getState().contacts.filter(({ fullName }) => fullName === name);

test.each([
  ['skip', [{ jobTitle: 'Buyer', notes: '' }]],
  ['update', [{ jobTitle: 'Director', notes: 'Earlier job title: Buyer' }]],
  ['keepBoth', [{ fullName: 'Ida Moss' }, { fullName: 'Ida Moss' }]],
])('the choice %s decides about a saved duplicate', async (duplicateChoice, expectedContacts) => {
  const store = await createSeededStore();
  await importText(store, FILE_TEXT, { duplicateChoice });
  expect(findContacts(store, 'Ida Moss')).toMatchObject(expectedContacts);
});

test('combines the rows of one person', async () => {
  const store = await createTestStore();
  await importText(store, 'Name,Company,Phone\nBo Lind,Tern,555 0100\nBo Lind,Tern Ltd,555 0199');
  expect(store.getState().contacts).toMatchObject([{ phones: ['555 0100', '555 0199'] }]);
});

test('keeps colleagues apart who share a switchboard and a mailbox', async () => {
  const plan = await planContent(
    'Name,Phone,Email\nBo Lind,555 0100,info@example.com\nIda Moss,555 0100,info@example.com',
  );
  expect(plan.newRows).toHaveLength(2);
});

test('finds a duplicate among many contacts with its name', async () => {
  const contacts = Array.from({ length: 100 }, (_, index) =>
    buildContact({
      fullName: 'Wei Chen',
      company: '',
      emails: [],
      phones: [`020 7946 ${1000 + index}`],
    }),
  );
  const plan = await planContent('Name,Phone\nWei Chen,+44 20 7946 1099', contacts);
  expect(plan.duplicateRows).toMatchObject([{ contactId: contacts[99].id }]);
});

test('gives new contacts the chosen tag and their own', async () => {
  const store = await createSeededStore();
  await importText(store, FILE_TEXT, { tag: { name: 'Fair', color: '#4B5563' } });
  const getName = (tagId) => store.getState().tags.find(({ id }) => id === tagId).name;
  expect(findContacts(store, 'Bo Lind')[0].tagIds.map(getName)).toEqual(['Fair', 'Press']);
});

test('keeps a name that is too long for a tag in the notes', async () => {
  const store = await createTestStore();
  await importText(store, `Name,Tags\nBo Lind,${'a'.repeat(25)}`);
  expect(store.getState().contacts[0].notes).toBe(`Tags: ${'a'.repeat(25)}`);
});

test('a cancelled import saves nothing', async () => {
  const store = await createSeededStore();
  const snapshot = store.getSnapshot();
  await expect(importText(store, FILE_TEXT, { signal: AbortSignal.abort() })).rejects.toThrow(
    'Cancelled',
  );
  expect((await store.restart()).getSnapshot()).toEqual(snapshot);
});

test('undo removes new contacts and tags, and reverts updates', async () => {
  const store = await createSeededStore();
  await store.actions.undoContactImport(
    await importText(store, FILE_TEXT, { duplicateChoice: 'update' }),
  );
  expect((await store.restart()).getState()).toMatchObject({
    contacts: [{ ...SAVED_VALUES, notes: '' }],
    tags: [],
  });
});

test('undo keeps a contact that was edited after the import', async () => {
  const store = await createSeededStore();
  const receipt = await importText(store, FILE_TEXT);
  await store.actions.updateContact(receipt.createdIds[0], { notes: 'Called' });
  await store.actions.undoContactImport(receipt);
  expect(findContacts(store, 'Bo Lind')).toMatchObject([{ notes: 'Called' }]);
});
