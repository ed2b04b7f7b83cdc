import { getDisplayName } from '../../../../app/contacts/displayName';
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
  const { updates } = await importText(store, FILE_TEXT, { duplicateChoice: 'update' });
  await store.actions.undoContactImport(updates);
  expect((await store.restart()).getState()).toMatchObject({
    contacts: [{ ...SAVED_VALUES, notes: '' }],
    tags: [],
  });
});

test('undo keeps a contact that was edited after the import', async () => {
  const store = await createSeededStore();
  await importText(store, FILE_TEXT);
  await store.actions.updateContact(findContacts(store, 'Bo Lind')[0].id, { notes: 'Called' });
  await store.actions.undoContactImport();
  expect(findContacts(store, 'Bo Lind')).toMatchObject([{ notes: 'Called' }]);
});

test('undo keeps a contact that was added after the import', async () => {
  const store = await createSeededStore();
  await importText(store, FILE_TEXT);
  await store.actions.createContact({ fullName: 'Eva Falk' });
  await store.actions.undoContactImport();
  expect(findContacts(store, 'Eva Falk')).toHaveLength(1);
});

test('undo keeps a contact that was linked to an application', async () => {
  const store = await createSeededStore();
  await importText(store, FILE_TEXT);
  const application = await store.actions.createApplication({ company: 'Tern' });
  const [contact] = findContacts(store, 'Bo Lind');
  await store.actions.setApplicationContactLinked(application.id, contact.id, true);
  expect(await store.actions.undoContactImport()).toBe(1);
});

test('undo does not bring back the id of a deleted tag', async () => {
  const store = await createTestStore();
  const tag = await store.actions.saveTag({ name: 'Client', color: '#16A34A' });
  await store.actions.createContact({ ...SAVED_VALUES, tagIds: [tag.id] });
  const { updates } = await importText(store, FILE_TEXT, { duplicateChoice: 'update' });
  await store.actions.deleteTag(tag.id);
  await store.actions.undoContactImport(updates);
  expect(findContacts(store, 'Ida Moss')).toMatchObject([{ tagIds: [] }]);
});

describe.each(['EMAIL:info@example.com', 'TEL:+44 20 7946 0733'])(
  'a vCard with only %s',
  (line) => {
    const text = `BEGIN:VCARD\nVERSION:3.0\nFN:\n${line}\nEND:VCARD`;

    test('is listed under that value', async () => {
      const store = await createTestStore();
      await importText(store, text);
      expect(store.getState().contacts.map(getDisplayName)).toEqual([line.split(':')[1]]);
    });

    test('is already here in a second import', async () => {
      const store = await createTestStore();
      await importText(store, text);
      expect(await importText(store, text)).toMatchObject({ createdCount: 0 });
    });
  },
);

test('an import with an invalid row saves nothing', async () => {
  const store = await createTestStore();
  const plan = await planContent(FILE_TEXT);
  plan.newRows[1].values.metOn = 'soon';
  await expect(store.actions.importContacts(plan, {})).rejects.toMatchObject({
    code: 'invalidRecord',
  });
  expect((await store.restart()).getState().contacts).toEqual([]);
});
