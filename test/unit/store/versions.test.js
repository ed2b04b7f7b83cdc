import { isNewerRecord } from '../../../app/records/timestamps';
import { createTestStore } from '../../support/testStore';

const TODAY = '2026-10-13T09:00:00.000Z';
const TOMORROW = '2026-10-14T12:00:00.000Z';
const NEXT_YEAR = '2027-10-13T09:00:00.000Z';

const setClock = (timestamp) => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(timestamp));

let app;
beforeEach(async () => {
  setClock(TODAY);
  app = await createTestStore();
});
afterEach(() => jest.restoreAllMocks());

// `save(record, text)` creates the record when `record` is undefined, and returns the saved one.
const RECORD_KINDS = {
  contact: (contact, notes) =>
    contact
      ? app.actions.updateContact(contact.id, { notes })
      : app.actions.createContact({ notes }),
  tag: (tag, name) => app.actions.saveTag({ id: tag?.id, name, color: '#16A34A' }),
  profile: (_, fullName) => app.actions.saveProfile({ fullName }),
  resume: (resume, title) =>
    resume ? app.actions.updateResume(resume.id, { title }) : app.actions.createResume({ title }),
};

describe.each(Object.entries(RECORD_KINDS))('a %s', (_, save) => {
  const saveAt = (timestamp, record, text) => {
    setClock(timestamp);
    return save(record, text);
  };

  test('advances updatedAt when its content changes', async () => {
    const record = await saveAt(TODAY, undefined, 'A');
    expect((await saveAt(TOMORROW, record, 'B')).updatedAt).toBe(TOMORROW);
  });

  test('advances updatedAt within one millisecond', async () => {
    const record = await saveAt(TODAY, undefined, 'A');
    expect(isNewerRecord(await saveAt(TODAY, record, 'B'), record)).toBe(true);
  });

  test('keeps updatedAt when it is saved unchanged', async () => {
    const record = await saveAt(TODAY, undefined, 'A');
    expect((await saveAt(TOMORROW, record, 'A')).updatedAt).toBe(TODAY);
  });

  test('gets the true time after a clock that ran a year ahead is corrected', async () => {
    const record = await saveAt(NEXT_YEAR, undefined, 'A');
    expect((await saveAt(TODAY, record, 'B')).updatedAt).toBe(TODAY);
  });

  test('edited after that correction is newer than its version from next year', async () => {
    const record = await saveAt(NEXT_YEAR, undefined, 'A');
    const edited = await saveAt(TOMORROW, await saveAt(TODAY, record, 'B'), 'C');
    expect([isNewerRecord(edited, record), isNewerRecord(record, edited)]).toEqual([true, false]);
  });

  test("edited after that correction is older than another phone's later edit", async () => {
    const edited = await saveAt(TODAY, await saveAt(NEXT_YEAR, undefined, 'A'), 'B');
    setClock(TOMORROW);
    expect(isNewerRecord({ updatedAt: TOMORROW }, edited)).toBe(true);
  });

  test('edited while the clock was set back is newer than its earlier versions', async () => {
    const first = await saveAt(TODAY, undefined, 'A');
    const edited = await saveAt('2001-01-01T00:00Z', await saveAt(TOMORROW, first, 'B'), 'C');
    setClock(TOMORROW);
    expect(isNewerRecord(edited, first)).toBe(true);
  });
});

test('a new contact gets the true time after the clock is corrected', async () => {
  setClock(NEXT_YEAR);
  await app.actions.createContact({});
  setClock(TODAY);
  expect((await app.actions.createContact({})).createdAt).toBe(TODAY);
});

test('a tag without updatedAt is older than one with it', () => {
  expect(isNewerRecord({ updatedAt: TODAY }, { updatedAt: null })).toBe(true);
});

test.each([
  ['a changed', 'Sketch', TOMORROW],
  ['an unchanged', 'Figma', TODAY],
])('saving %s entry gives its resume the expected updatedAt', async (_, heading, expected) => {
  await app.actions.createResume({}, [{ section: 'skill', heading: 'Figma' }]);
  setClock(TOMORROW);
  await app.actions.saveResumeEntry({ ...app.getState().resumeEntries[0], heading });
  expect(app.getState().resumes[0].updatedAt).toBe(expected);
});

describe('exportedToDevice', () => {
  let contact;
  beforeEach(async () => {
    const { id } = await app.actions.createContact({ fullName: 'Dana', phones: ['555 0147'] });
    setClock(TOMORROW);
    contact = await app.actions.updateContact(id, { exportedToDevice: true });
  });

  test('does not advance updatedAt', () => {
    expect(contact).toMatchObject({ exportedToDevice: true, updatedAt: TODAY });
  });

  test.each([
    [{ fullName: 'Dana Reyes' }, false],
    [{ phoneLabels: { '555 0147': 'mobile' } }, false],
    [{ address: '12 Harbour Street' }, false],
    [{ phones: ['555 0147'] }, true],
    [{ notes: 'Private' }, true],
  ])('after the change %j is %s', async (changes, expected) => {
    expect((await app.actions.updateContact(contact.id, changes)).exportedToDevice).toBe(expected);
  });
});
