import { createTagSchema } from '../../../app/contacts/tags';

const TAGS = [
  { id: 'a', name: 'Key account' },
  { id: 'b', name: 'Keyaccount' },
];
const getError = (name, editedTagId) =>
  createTagSchema(TAGS, editedTagId).safeParse({ name, color: '#16A34A' }).error?.issues[0].message;

test.each(['Key  account', 'key\u00a0account', 'K ey account', 'Key\u200b account'])(
  '%j is the name of an existing tag',
  (name) => {
    expect(getError(name)).toBe('You already have a tag with this name');
  },
);

test.each(['\u200b', '\u3164', ' \u2060 ', '\u2800'])('the invisible name %j is empty', (name) => {
  expect(getError(name)).toBe('Enter a name');
});

test('a stored tag keeps a name that differs from another only in spaces', () => {
  expect(getError('Keyaccount', 'b')).toBeUndefined();
});
