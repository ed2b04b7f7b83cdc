import { buildContact, buildProfile } from '../../fixtures/factories';
import { buildBackup, createJpegBytes, createTestStore } from '../../support/testStore';

const DAY_MS = 24 * 60 * 60 * 1000;
const COLOR = '#16A34A';

let phoneA;
let phoneB;
let lead;
let contactId;

const mergeInto = async (target, source) => target.mergeFile(await source.readBackupText());
const getContact = (phone) => phone.getSnapshot().contacts.find(({ id }) => id === contactId);
const editContact = (phone, changes) => phone.actions.updateContact(contactId, changes);
const getTagNames = (phone, { tagIds } = getContact(phone)) =>
  tagIds.map((tagId) => phone.getState().tags.find(({ id }) => id === tagId).name);
const getImageUri = (phone) =>
  phone.files.getDocumentUri(phone.getState().contacts[0].cardImageUri);

function shiftClock(dayCount) {
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
}

// Both phones start with one contact, which has the tag Lead and a card image.
beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  [phoneA, phoneB] = [await createTestStore(), await createTestStore()];
  lead = await phoneA.actions.saveTag({ name: 'Lead', color: COLOR });
  const imageUri = await phoneA.writeImage('card');
  const values = { fullName: 'Dana', tagIds: [lead.id] };
  contactId = (await phoneA.actions.createContact(values, { imageUri })).id;
  await phoneB.replaceWithFile(await phoneA.readBackupText());
  shiftClock(1);
});
afterEach(() => jest.useRealTimers());

describe.each([
  ['A into B', () => mergeInto(phoneB, phoneA).then(() => phoneB)],
  ['B into A', () => mergeInto(phoneA, phoneB).then(() => phoneA)],
])('merging %s', (_, mergePhones) => {
  test('keeps an edit on A over a later address book export on B', async () => {
    await editContact(phoneA, { notes: 'Edited' });
    shiftClock(1);
    await editContact(phoneB, { exportedToDevice: true });
    expect(getContact(await mergePhones()).notes).toBe('Edited');
  });

  test('keeps a full own card over a later blank one', async () => {
    await phoneA.actions.saveProfile({ fullName: 'Alex Morgan' });
    shiftClock(1);
    await phoneB.actions.saveProfile({ theme: 'marble' });
    expect((await mergePhones()).getState().profile.fullName).toBe('Alex Morgan');
  });

  test('keeps a renamed tag apart from a new tag of its old name', async () => {
    await phoneA.actions.saveTag({ ...lead, name: 'Do not contact' });
    const newLead = await phoneA.actions.saveTag({ name: 'Lead', color: COLOR });
    await phoneA.actions.createContact({ fullName: 'Sam', tagIds: [newLead.id] });
    const phone = await mergePhones();
    expect(phone.getState().contacts.map((contact) => getTagNames(phone, contact))).toEqual([
      ['Lead'],
      ['Do not contact'],
    ]);
  });

  test('numbers one of two tags that were renamed alike', async () => {
    const client = await phoneA.actions.saveTag({ name: 'Client', color: COLOR });
    await mergeInto(phoneB, phoneA);
    shiftClock(1);
    await phoneA.actions.saveTag({ ...lead, name: 'VIP' });
    await phoneB.actions.saveTag({ ...client, name: 'VIP' });
    expect((await mergePhones()).getState().tags).toMatchObject([
      { name: 'VIP' },
      { name: 'VIP 2' },
    ]);
  });

  test.each([
    ['no other change', () => {}],
    ['a later edit', () => editContact(phoneA, { notes: 'Edited' })],
    ['a new tag of that name', () => phoneA.actions.saveTag({ name: 'Lead', color: COLOR })],
  ])('returns a deleted tag to its contact after %s', async (__, changePhone) => {
    await phoneA.actions.deleteTag(lead.id);
    await changePhone();
    expect(getTagNames(await mergePhones())).toEqual(['Lead']);
  });

  test('does not return a tag that was removed from the contact', async () => {
    await editContact(phoneA, { tagIds: [] });
    expect(getTagNames(await mergePhones())).toEqual([]);
  });

  test.each([
    ['missing', (uri) => phoneA.files.remove(uri)],
    ['damaged', (uri) => phoneA.files.writeText(uri, '')],
  ])('keeps the intact image when the newer record’s file is %s', async (__, damageFile) => {
    await editContact(phoneA, { notes: 'Edited' });
    await damageFile(getImageUri(phoneA));
    expect(getContact(await mergePhones())).toMatchObject({
      notes: 'Edited',
      cardImageUri: createJpegBytes('card'),
    });
  });

  test("keeps another phone's later edit over one that a wrong clock dated", async () => {
    shiftClock(365);
    await editContact(phoneA, { notes: 'Dated next year' });
    await editContact(phoneA, { notes: 'Dated next year again' });
    shiftClock(-364);
    await editContact(phoneB, { notes: 'Latest' });
    shiftClock(1);
    expect(getContact(await mergePhones()).notes).toBe('Latest');
  });

  test('keeps an edit that a wrong clock dated over the version before it', async () => {
    shiftClock(365);
    await editContact(phoneA, { notes: 'Latest' });
    shiftClock(-365);
    expect(getContact(await mergePhones()).notes).toBe('Latest');
  });

  test('keeps the newer email template', async () => {
    await phoneB.actions.saveEmailTemplate({ subject: 'Earlier', body: '' });
    shiftClock(1);
    await phoneA.actions.saveEmailTemplate({ subject: 'Latest', body: '' });
    expect((await mergePhones()).getState().emailTemplate.subject).toBe('Latest');
  });

  test('keeps an edit made after a wrong clock was corrected', async () => {
    shiftClock(365);
    await editContact(phoneA, { notes: 'Dated next year' });
    await mergeInto(phoneB, phoneA);
    shiftClock(-364);
    await editContact(phoneA, { notes: 'Latest' });
    expect(getContact(await mergePhones()).notes).toBe('Latest');
  });
});

describe('an incoming record that is dated in the future', () => {
  test.each([
    ['before', 0, 364],
    ['after', 365, -1],
  ])(
    'loses to a later edit if it was backed up %s the clock was corrected',
    async (_, ...dayCounts) => {
      shiftClock(365);
      await editContact(phoneA, { notes: 'Dated next year' });
      shiftClock(-dayCounts[0]);
      const backupText = await phoneA.readBackupText();
      shiftClock(-dayCounts[1]);
      await editContact(phoneB, { notes: 'Latest' });
      await phoneB.mergeFile(backupText);
      expect(getContact(phoneB).notes).toBe('Latest');
    },
  );

  test('wins over a version that is older than its backup', async () => {
    shiftClock(365);
    await editContact(phoneA, { notes: 'Latest' });
    shiftClock(-365);
    await mergeInto(phoneB, phoneA);
    expect(getContact(phoneB).notes).toBe('Latest');
  });
});

describe('a local record that release 1.0 dated in the future', () => {
  const getTimestamp = (dayCount) => new Date(Date.now() + dayCount * DAY_MS).toISOString();
  const buildVersion = (notes, dayCount) =>
    buildBackup({
      exportedAt: getTimestamp(dayCount),
      contacts: [
        buildContact({
          id: contactId,
          notes,
          createdAt: getTimestamp(-30),
          updatedAt: getTimestamp(dayCount),
        }),
      ],
    });

  beforeEach(async () => {
    await phoneB.replaceWithFile(buildVersion('Dated next year', 365));
    await phoneB.actions.updateSettings({ lastBackupAt: getTimestamp(-10) });
  });

  test('loses to an edit from another phone', async () => {
    await phoneB.mergeFile(buildVersion('Latest', -1));
    expect(getContact(phoneB).notes).toBe('Latest');
  });

  test('wins over an earlier version if the last backup is misdated too', async () => {
    await phoneB.actions.updateSettings({ lastBackupAt: getTimestamp(366) });
    await phoneB.mergeFile(buildVersion('Earlier', -20));
    expect(getContact(phoneB).notes).toBe('Dated next year');
  });

  test("wins over its earlier version in this phone's last backup", async () => {
    await phoneB.mergeFile(buildVersion('Earlier', -20));
    expect(getContact(phoneB).notes).toBe('Dated next year');
  });
});

test('a tag that release 1.0 renamed stays apart from a new tag of its old name', async () => {
  const oldTag = { id: 'old', name: 'Lead', color: COLOR };
  const contact = buildContact({ id: contactId, tagIds: ['old'] });
  await phoneB.replaceWithFile(buildBackup({ tags: [oldTag], contacts: [contact] }));
  const tags = [
    { ...oldTag, name: 'Do not contact' },
    { ...oldTag, id: 'new' },
  ];
  await phoneB.mergeFile(buildBackup({ tags, contacts: [contact] }));
  expect(getTagNames(phoneB)).toEqual(['Do not contact']);
});

test('a blank own card is added to a phone that has none', async () => {
  await phoneB.mergeFile(buildBackup({ profile: buildProfile({ fullName: '', theme: 'marble' }) }));
  expect(phoneB.getState().profile.theme).toBe('marble');
});

describe('“In phone contacts”', () => {
  beforeEach(() => editContact(phoneA, { exportedToDevice: true }));

  describe.each(['replaceWithFile', 'mergeFile'])('after %s', (restoreFile) => {
    test('is not carried to another phone', async () => {
      const newPhone = await createTestStore();
      await newPhone[restoreFile](await phoneA.readBackupText());
      expect(getContact(newPhone).exportedToDevice).toBe(false);
    });

    test.each([
      [true, 'notes', 'Edited'],
      [false, 'phones', ['+44 20 7946 0000']],
    ])('is %s on its phone when the file changes %s', async (expected, field, value) => {
      await editContact(phoneB, { [field]: value });
      await phoneA[restoreFile](await phoneB.readBackupText());
      expect(getContact(phoneA)).toMatchObject({ [field]: value, exportedToDevice: expected });
    });
  });
});

test('a restore on a new phone brings the email template', async () => {
  const template = await phoneA.actions.saveEmailTemplate({ subject: 'Hello', body: 'Hi' });
  await phoneB.replaceWithFile(await phoneA.readBackupText());
  expect(phoneB.getState().emailTemplate).toEqual(template);
});
