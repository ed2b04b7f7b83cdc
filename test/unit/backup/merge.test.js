import {
  buildContact,
  buildProfile,
  buildResume,
  buildResumeEntry,
  buildTag,
} from '../../fixtures/factories';
import {
  buildBackup,
  createJpegBytes,
  createJpegDataUri,
  createTestStore,
} from '../../support/testStore';

const LATER = '2026-06-01T00:00:00.000Z';

async function mergeRecords(local, incoming) {
  const app = await createTestStore();
  await app.replaceWithFile(buildBackup(local));
  const effects = await app.mergeFile(buildBackup(incoming));
  await app.actions.discardUndoCopy();
  return { ...app.getState(), effects, images: app.listImages() };
}

test.each([
  ['newer', LATER, 'Incoming'],
  ['equally old', '2026-01-15T10:00:00Z', 'Local'],
  ['older in UTC but later as text', '2026-01-15T11:00:00+05:00', 'Local'],
])('an incoming contact that is %s gives the expected version', async (_, updatedAt, expected) => {
  const contact = buildContact({ fullName: 'Local', updatedAt: '2026-01-15T10:00:00.000Z' });
  const { contacts } = await mergeRecords(
    { contacts: [contact] },
    { contacts: [{ ...contact, fullName: 'Incoming', updatedAt }] },
  );
  expect(contacts).toMatchObject([{ fullName: expected }]);
});

test('the newer profile wins', async () => {
  const newer = buildProfile({ theme: 'marble', updatedAt: LATER });
  expect((await mergeRecords({ profile: buildProfile() }, { profile: newer })).profile).toEqual(
    newer,
  );
});

describe('the photo of an older own card', () => {
  const older = { profile: buildProfile({ photoUri: createJpegDataUri('photo') }) };
  const newer = { profile: buildProfile({ updatedAt: LATER }) };

  test('stays when the newer file lacks it', async () => {
    expect((await mergeRecords(older, newer)).images).toHaveLength(1);
  });

  test('does not return after it was removed on this phone', async () => {
    expect((await mergeRecords(newer, older)).profile.photoUri).toBeNull();
  });

  test('does not move to the card of another person', async () => {
    const other = { profile: { ...newer.profile, fullName: 'Sam Okafor' } };
    expect((await mergeRecords(older, other)).profile.photoUri).toBeNull();
  });
});

test('added and overwritten contacts are named', async () => {
  const [same, changed] = [buildContact(), buildContact({ fullName: 'Jonas' })];
  const { effects } = await mergeRecords(
    { contacts: [same, changed] },
    { contacts: [same, { ...changed, updatedAt: LATER }, buildContact({ fullName: 'Amara' })] },
  );
  expect(effects.contacts).toEqual({ added: ['Amara'], overwritten: ['Jonas'], repaired: [] });
});

test('the images of superseded contacts are removed', async () => {
  const cardImageUri = createJpegDataUri('card');
  const [same, changed] = [buildContact({ cardImageUri }), buildContact({ cardImageUri })];
  const { images } = await mergeRecords(
    { contacts: [same, changed] },
    { contacts: [same, { ...changed, updatedAt: LATER }] },
  );
  expect(images).toHaveLength(2);
});

test('a newer contact whose image is not embedded keeps the local image', async () => {
  const contact = buildContact({ cardImageUri: createJpegDataUri('card') });
  const app = await createTestStore();
  await app.replaceWithFile(buildBackup({ contacts: [contact] }));
  const newer = { ...contact, cardImageUri: 'file:///old/card.jpg', updatedAt: LATER };
  await app.mergeFile(buildBackup({ contacts: [newer] }));
  expect(app.getSnapshot().contacts).toEqual([{ ...newer, cardImageUri: createJpegBytes('card') }]);
});

test('an equally old tag keeps its local name', async () => {
  const tag = buildTag();
  const { tags } = await mergeRecords({ tags: [tag] }, { tags: [{ ...tag, name: 'Renamed' }] });
  expect(tags).toEqual([tag]);
});

test('tags that differ only by case are unified', async () => {
  const [local, incoming] = [buildTag({ name: 'Investor' }), buildTag({ name: 'INVESTOR' })];
  const result = await mergeRecords(
    { tags: [local] },
    { tags: [incoming], contacts: [buildContact({ tagIds: [incoming.id] })] },
  );
  expect(result).toMatchObject({ tags: [local], contacts: [{ tagIds: [local.id] }] });
});

test('an incoming contact keeps a tag that exists only locally', async () => {
  const tag = buildTag();
  const contact = buildContact({ tagIds: [tag.id] });
  expect((await mergeRecords({ tags: [tag] }, { contacts: [contact] })).contacts).toEqual([
    contact,
  ]);
});

describe('resume entries', () => {
  const buildVersion = (resume, heading) => ({
    resumes: [resume],
    resumeEntries: [buildResumeEntry({ resumeId: resume.id, heading })],
  });
  const resume = buildResume();
  const older = buildVersion(resume, 'Older');
  const newer = buildVersion({ ...resume, updatedAt: LATER }, 'Newer');

  test.each([
    ['incoming', older, newer],
    ['local', newer, older],
  ])('follow a winning %s resume as a whole', async (_, local, incoming) => {
    expect((await mergeRecords(local, incoming)).resumeEntries).toEqual(newer.resumeEntries);
  });

  test('stay when a newer local resume only regains its missing photo', async () => {
    const addPhoto = (version) =>
      buildBackup({
        ...version,
        resumes: [{ ...version.resumes[0], photoUri: createJpegDataUri('photo') }],
      });
    const app = await createTestStore();
    await app.replaceWithFile(addPhoto(newer));
    await app.files.remove(app.listImages()[0]);
    await app.mergeFile(addPhoto(older));
    expect(app.getSnapshot()).toMatchObject({
      resumes: [{ photoUri: createJpegBytes('photo') }],
      resumeEntries: newer.resumeEntries,
    });
  });

  test('do not overwrite an entry of another resume that has the same id', async () => {
    const other = buildVersion(buildResume(), 'Other');
    other.resumeEntries[0].id = older.resumeEntries[0].id;
    expect((await mergeRecords(older, other)).resumeEntries).toHaveLength(2);
  });
});
