import { getTagColor } from '../../../app/contacts/tagColors';
import { countContactsByTag, createTagSchema } from '../../../app/contacts/tags';
import { buildContact, buildTag } from '../../fixtures/factories';
import { createTestStore } from '../../support/testStore';

const color = '#16A34A';

describe('the tag schema', () => {
  const tag = buildTag({ name: 'Café' });
  const isAccepted = (name, editedTagId) =>
    createTagSchema([tag], editedTagId).safeParse({ name, color }).success;

  test.each([
    ['a blank name', '  ', false],
    ['24 characters', 'x'.repeat(24), true],
    ['25 characters', 'x'.repeat(25), false],
    ['24 emoji', '🎉'.repeat(24), true],
    ['a used name in another case', ' CAFÉ ', false],
    ['a used name with a combining accent', 'Cafe\u0301', false],
  ])('checks %s', (_, name, expected) => {
    expect(isAccepted(name)).toBe(expected);
  });

  test('lets a tag keep its own name', () => {
    expect(isAccepted('CAFÉ', tag.id)).toBe(true);
  });
});

test.each([
  ['#16a34a', 'green'],
  ['#0F0', 'green'],
  ['#3B82F6', 'blue'],
  ['#FF0010', 'red'],
  ['#888888', 'gray'],
  ['unknown', 'gray'],
])('the color %s is shown as %s', (hex, expectedName) => {
  expect(getTagColor(hex).name).toBe(expectedName);
});

test('contacts are counted by tag', () => {
  const contacts = [buildContact({ tagIds: ['a', 'b'] }), buildContact({ tagIds: ['a'] })];
  expect(Object.fromEntries(countContactsByTag(contacts))).toEqual({ a: 2, b: 1 });
});

test('the store refuses a second tag with the same name', async () => {
  const { actions } = await createTestStore();
  await actions.saveTag({ name: 'Investor', color });
  await expect(actions.saveTag({ name: 'investor', color })).rejects.toThrow('already have');
});

test('deleting a tag removes it from contacts, captures and the scan event', async () => {
  const app = await createTestStore();
  const { id } = await app.actions.saveTag({ name: 'Investor', color });
  const event = { tagIds: [id] };
  await app.actions.createContact({ fullName: 'Dana', ...event });
  await app.actions.addCapture({ imageUri: await app.writeImage('photo'), event });
  await app.actions.updateSettings({ scanEvent: event });
  await app.actions.deleteTag(id);
  expect(JSON.stringify([...app.storage.items])).not.toContain(id);
});

test('a contact is saved without a tag that was deleted meanwhile', async () => {
  const { actions } = await createTestStore();
  expect((await actions.createContact({ tagIds: ['deleted'] })).tagIds).toEqual([]);
});
