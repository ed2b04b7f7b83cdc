import { createJpegBytes, createTestStore } from '../../support/testStore';

let app;
beforeEach(async () => {
  app = await createTestStore();
});

const createContactWithImage = async (content) =>
  app.actions.createContact({ fullName: 'Dana' }, { imageUri: await app.writeImage(content) });

test('a contact and its image survive a restart', async () => {
  const contact = await createContactWithImage('card');
  const restarted = await app.restart();
  expect(restarted.getState().contacts).toEqual([contact]);
  expect(restarted.readImage(contact.cardImageUri)).toEqual(createJpegBytes('card'));
});

test('contacts created in the same millisecond stay newest first after a restart', async () => {
  await Promise.all(['A', 'B', 'C'].map((fullName) => app.actions.createContact({ fullName })));
  const { contacts } = (await app.restart()).getState();
  expect(contacts.map(({ fullName }) => fullName)).toEqual(['C', 'B', 'A']);
});

test('null and empty values get the default of their field', async () => {
  const contact = await app.actions.createContact({ company: null, metOn: '', phones: null });
  expect(contact).toMatchObject({ company: '', metOn: null, phones: [] });
});

test('an update keeps the identity of the other contacts', async () => {
  const first = await app.actions.createContact({ fullName: 'A' });
  const second = await app.actions.createContact({ fullName: 'B' });
  await app.actions.updateContact(second.id, { notes: 'New' });
  expect(app.getState().contacts[1]).toBe(first);
});

test('concurrent updates of one contact both apply', async () => {
  const { id } = await app.actions.createContact({ fullName: 'A' });
  await Promise.all([
    app.actions.updateContact(id, { notes: 'Note' }),
    app.actions.updateContact(id, { company: 'Company' }),
  ]);
  expect(app.getState().contacts[0]).toMatchObject({ notes: 'Note', company: 'Company' });
});

test('updating a deleted contact rejects', async () => {
  await expect(app.actions.updateContact('absent', {})).rejects.toThrow('no longer exists');
});

test('a replaced image is deleted', async () => {
  const { id } = await createContactWithImage('old');
  await app.actions.updateContact(id, {}, { imageUri: await app.writeImage('new') });
  expect(app.listImages().map((uri) => app.files.contents.get(uri))).toEqual([
    createJpegBytes('new'),
  ]);
});

test('deleting a contact deletes its image', async () => {
  const { id } = await createContactWithImage('card');
  await app.actions.deleteContacts([id]);
  expect(app.listImages()).toEqual([]);
});

test('a failed save leaves no image behind', async () => {
  const imageUri = await app.writeImage('card');
  app.faults.failWrite(2);
  await expect(app.actions.createContact({}, { imageUri })).rejects.toThrow('Nothing was changed');
  expect(app.listImages()).toEqual([]);
});

test('a record above the size limit in bytes is refused by name', async () => {
  const values = { fullName: 'Dana', notes: '語'.repeat(400_000) };
  await expect(app.actions.createContact(values)).rejects.toThrow('“Dana” has too much text');
  expect(app.getState().contacts).toEqual([]);
});

test('saving a capture moves its card image to the contact and removes the rest', async () => {
  const { id } = await app.actions.addCapture({ imageUri: await app.writeImage('photo') });
  await app.actions.updateCapture(id, {}, { cardImageUri: await app.writeImage('card') });
  await app.actions.createContact({ fullName: 'Dana' }, { captureId: id });
  expect(app.getSnapshot()).toMatchObject({
    captures: [],
    contacts: [{ cardImageUri: createJpegBytes('card') }],
  });
  expect(app.listImages()).toHaveLength(1);
});

test('saving the same capture twice creates one contact', async () => {
  const { id } = await app.actions.addCapture({ imageUri: await app.writeImage('photo') });
  const saveCapture = () => app.actions.createContact({ fullName: 'Dana' }, { captureId: id });
  await Promise.allSettled([saveCapture(), saveCapture()]);
  expect(app.getState().contacts).toHaveLength(1);
});

test('removing the profile photo deletes its file', async () => {
  await app.actions.saveProfile({ fullName: 'Alex' }, { imageUri: await app.writeImage('photo') });
  await app.actions.saveProfile({}, { removePhoto: true });
  expect(app.getState().profile).toMatchObject({ fullName: 'Alex', photoUri: null });
  expect(app.listImages()).toEqual([]);
});

test('a back image survives a restart', async () => {
  await app.actions.createContact({}, { backImageUri: await app.writeImage('back') });
  expect((await app.restart()).getSnapshot().contacts[0].cardBackImageUri).toEqual(
    createJpegBytes('back'),
  );
});

test('a null image removes that side only', async () => {
  const [imageUri, backImageUri] = [await app.writeImage('front'), await app.writeImage('back')];
  const { id, cardImageUri } = await app.actions.createContact({}, { imageUri, backImageUri });
  const contact = await app.actions.updateContact(id, {}, { backImageUri: null });
  expect(contact).toMatchObject({ cardImageUri, cardBackImageUri: null });
});
