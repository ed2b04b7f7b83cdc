import { seedRecords } from '../../../dev/seedRecords';
import { buildContact, buildResume, buildTag } from '../../fixtures/factories';
import { createTestStore } from '../../support/testStore';

const UNKNOWN = { rating: { stars: 5, comment: '' }, pinnedAt: null };
const SOCIALS = ['dana', 'reyes'].map((handle) => ({ network: 'other', handle }));

async function createStoreWith(records) {
  const app = await createTestStore();
  await seedRecords(app, records);
  return app.restart();
}

async function editContact(storedFields, changes) {
  const app = await createStoreWith({ contacts: [buildContact({ id: 'a', ...storedFields })] });
  await app.actions.updateContact('a', changes);
  return (await app.restart()).getState().contacts[0];
}

test('an edit keeps the unknown keys of a contact', async () => {
  expect(await editContact(UNKNOWN, { notes: 'New' })).toMatchObject(UNKNOWN);
});

test('an edit keeps an unknown phone label and activity type', async () => {
  const storedFields = {
    phoneLabels: { '555 0147': 'pager' },
    activities: [{ id: 'visit', type: 'visit', date: '2026-10-13', text: '' }],
  };
  expect(await editContact(storedFields, { notes: 'New' })).toMatchObject(storedFields);
});

test('removing a list item keeps the unknown keys of the others', async () => {
  const socials = [SOCIALS[0], { ...SOCIALS[1], ...UNKNOWN }];
  expect((await editContact({ socials }, { socials: [SOCIALS[1]] })).socials).toEqual([socials[1]]);
});

test('editing a list item keeps its unknown keys', async () => {
  const socials = [{ ...SOCIALS[0], ...UNKNOWN }];
  const contact = await editContact({ socials }, { socials: [SOCIALS[1]] });
  expect(contact.socials).toEqual([{ ...SOCIALS[1], ...UNKNOWN }]);
});

test('editing a nested object keeps its unknown keys', async () => {
  const app = await createStoreWith({ resumes: [buildResume({ id: 'a', personal: UNKNOWN })] });
  const resume = await app.actions.updateResume('a', { personal: { name: 'Alex' } });
  expect(resume.personal).toMatchObject({ name: 'Alex', ...UNKNOWN });
});

test('renaming a tag keeps its unknown keys', async () => {
  const tag = buildTag(UNKNOWN);
  const app = await createStoreWith({ tags: [tag] });
  const renamed = await app.actions.saveTag({ id: tag.id, name: 'Lead', color: tag.color });
  expect(renamed).toMatchObject(UNKNOWN);
});

test("a caller's own keys are not stored", async () => {
  expect(await editContact({}, { isExpanded: true })).not.toHaveProperty('isExpanded');
});
