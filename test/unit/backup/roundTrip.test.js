import { buildContact, buildProfile, buildResume, buildTag } from '../../fixtures/factories';
import { buildBackup, createJpegDataUri, createTestStore } from '../../support/testStore';

// One fully transparent pixel.
const PNG_DATA_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR4nGNgAAIAAAUAAXpeqz8AAAAASUVORK5CYII=';
const LATER = '2026-06-01T00:00:00.000Z';

let app;
const readBackup = async () => JSON.parse(await (await app.restart()).readBackupText());

beforeEach(async () => {
  app = await createTestStore();
});

describe.each(['replaceWithFile', 'mergeFile'])('after %s, a backup holds', (restoreFile) => {
  test('every image field', async () => {
    const records = {
      profile: buildProfile({ photoUri: PNG_DATA_URI }),
      contacts: [
        buildContact({
          cardImageUri: createJpegDataUri('front'),
          cardBackImageUri: createJpegDataUri('back'),
        }),
      ],
    };
    await app[restoreFile](buildBackup(records));
    expect(await readBackup()).toMatchObject(records);
  });

  test('the unknown keys of edited records', async () => {
    const unknownFields = { rating: { stars: [5], comment: '' }, archivedAt: null };
    const [contact, tag, resume, profile] = [buildContact, buildTag, buildResume, buildProfile].map(
      (buildRecord) => buildRecord(unknownFields),
    );
    await app[restoreFile](
      buildBackup({ contacts: [contact], tags: [tag], resumes: [resume], profile }),
    );
    await app.actions.updateContact(contact.id, { notes: 'Edited' });
    await app.actions.saveTag({ id: tag.id, name: 'Edited', color: tag.color });
    await app.actions.updateResume(resume.id, { title: 'Edited' });
    await app.actions.saveProfile({ jobTitle: 'Edited' });
    expect(await readBackup()).toMatchObject({
      contacts: [unknownFields],
      tags: [unknownFields],
      resumes: [unknownFields],
      profile: unknownFields,
    });
  });

  test.each([
    ['a list', [{ a: 1 }, 2]],
    ['null', null],
    ['records with images', [{ id: 'a', cardImageUri: createJpegDataUri('card') }]],
    ['more text than a record may hold', '🎉"'.repeat(400_000)],
  ])('an unknown top-level key with %s', async (_, value) => {
    await app[restoreFile](buildBackup({ laterFeature: value }));
    expect((await readBackup()).laterFeature).toEqual(value);
  });
});

test('a PNG is stored with its own extension', async () => {
  await app.replaceWithFile(buildBackup({ profile: buildProfile({ photoUri: PNG_DATA_URI }) }));
  expect(app.getState().profile.photoUri).toMatch(/\.png$/);
});

test('a truncated PNG is refused', async () => {
  const profile = buildProfile({ photoUri: PNG_DATA_URI.slice(0, -8) });
  await expect(app.stageFile(buildBackup({ profile }))).rejects.toThrow('has an image that is');
});

test('Merge keeps the unknown top-level keys of both sides', async () => {
  await app.replaceWithFile(buildBackup({ first: 1 }));
  await app.mergeFile(buildBackup({ second: 2 }));
  expect(await readBackup()).toMatchObject({ first: 1, second: 2 });
});

test('Merge combines the records under an unknown top-level key by id', async () => {
  await app.replaceWithFile(buildBackup({ events: [{ id: 'a' }, { id: 'b' }] }));
  await app.mergeFile(buildBackup({ events: [{ id: 'b', updatedAt: LATER }, { id: 'c' }] }));
  expect((await readBackup()).events).toEqual([
    { id: 'a' },
    { id: 'b', updatedAt: LATER },
    { id: 'c' },
  ]);
});

test('Replace drops the unknown top-level keys of the earlier data', async () => {
  await app.replaceWithFile(buildBackup({ first: 1 }));
  await app.replaceWithFile(buildBackup());
  expect(await readBackup()).not.toHaveProperty('first');
});
