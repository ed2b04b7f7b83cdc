import { planContactUpdate } from '../../../app/contacts/contactUpdate';
import { buildContact, buildTag } from '../../fixtures/factories';

const TAGS = [buildTag({ id: 'a', name: 'Client' }), buildTag({ id: 'b', name: 'Speaker' })];
const planUpdate = (existingValues, newValues) =>
  planContactUpdate(buildContact(existingValues), buildContact(newValues), TAGS);

test.each([
  ['phones', '555 0147', '555 0148'],
  ['emails', 'a@example.com', 'b@example.com'],
  ['tagIds', 'a', 'b'],
])('keeps the existing %s and appends the new ones', (name, existingItem, newItem) => {
  const { changes } = planUpdate({ [name]: [existingItem] }, { [name]: [newItem] });

  expect(changes[name]).toEqual([existingItem, newItem]);
});

test('does not repeat a phone that is only formatted differently', () => {
  expect(
    planUpdate({ phones: ['+44 20 7946 0000'] }, { phones: ['+442079460000'] }).differences,
  ).toEqual([]);
});

test('keeps both notes', () => {
  expect(planUpdate({ notes: 'Likes tea' }, { notes: 'Wants a demo' }).changes.notes).toBe(
    'Likes tea\nWants a demo',
  );
});

test('moves the earlier meeting to the notes', () => {
  const { changes } = planUpdate(
    { metAt: 'Expo', metOn: '2025-05-02' },
    { metAt: 'Summit', metOn: '2026-10-13' },
  );

  expect(changes).toMatchObject({
    metAt: 'Summit',
    metOn: '2026-10-13',
    notes: 'Met earlier: Expo, 2 May 2025',
  });
});

test('a scan without an event does not displace the known event', () => {
  const { changes } = planUpdate({ metAt: 'Expo', metOn: '2025-05-02' }, { metOn: '2026-10-13' });

  expect(changes).not.toHaveProperty('metAt');
});

test('moves a replaced title to the notes', () => {
  const { changes } = planUpdate({ jobTitle: 'Analyst' }, { jobTitle: 'Director' });

  expect(changes).toMatchObject({ jobTitle: 'Director', notes: 'Earlier job title: Analyst' });
});

test('an empty new value erases nothing', () => {
  expect(planUpdate({ company: 'Northwind' }, {}).changes).not.toHaveProperty('company');
});

test('lists what changes', () => {
  expect(
    planUpdate({ jobTitle: 'Analyst' }, { jobTitle: 'Director', tagIds: ['b'] }).differences,
  ).toEqual([
    { label: 'Job title', before: 'Analyst', after: 'Director' },
    { label: 'Tag', after: 'Speaker' },
  ]);
});

test.each([
  ['the national form of a phone', { phones: ['+44 20 7946 0000'] }, { phones: ['020 7946 0000'] }],
  ['a shortened name', { fullName: 'Dana Reyes' }, { fullName: 'D. Reyes' }],
  ['a website with a scheme', { website: 'example.com' }, { website: 'https://www.example.com/' }],
  ['the same event without a date', { metAt: 'Expo', metOn: '2025-05-02' }, { metAt: 'Expo' }],
])('%s changes nothing', (_, existingValues, newValues) => {
  expect(planUpdate(existingValues, newValues).differences).toEqual([]);
});

test('keeps a new extension of a known number', () => {
  const { changes } = planUpdate({ phones: ['212 555 0147'] }, { phones: ['212 555 0147 x12'] });

  expect(changes.phones).toHaveLength(2);
});

test('moves a replaced follow-up date to the notes', () => {
  const { changes } = planUpdate({ followUpOn: '2026-10-13' }, { followUpOn: '2026-11-02' });

  expect(changes.notes).toBe('Earlier follow-up: 13 Oct 2026');
});

test('a second scan on one day does not repeat the note of the meeting', () => {
  const notes = 'Met again: 13 Oct 2026';

  expect(planUpdate({ metAt: 'Expo', notes }, { metOn: '2026-10-13' }).changes.notes).toBe(notes);
});
