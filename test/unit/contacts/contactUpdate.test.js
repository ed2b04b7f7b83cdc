import {
  applyContactChanges,
  createImageChange,
  listContactChanges,
} from '../../../app/contacts/contactUpdate';
import { buildContact, buildTag } from '../../fixtures/factories';

const TODAY = '2026-10-13';
const TAGS = [buildTag({ id: 'a', name: 'Client' }), buildTag({ id: 'b', name: 'Speaker' })];
const OPTIONS = { tags: TAGS, isScan: true, today: TODAY, createId: () => 'new' };

const listChanges = (existingValues, newValues) =>
  listContactChanges(buildContact(existingValues), buildContact(newValues), OPTIONS);

/** Returns the fields that change when the user accepts the dialog as it opens. */
function getUpdatedFields(existingValues, newValues) {
  const changes = listChanges(existingValues, newValues).filter((change) => change.isRecommended);
  return applyContactChanges(buildContact(existingValues), changes);
}

test.each([
  ['phones', '555 0147', '555 0148'],
  ['faxes', '555 0147', '555 0148'],
  ['emails', 'a@example.com', 'b@example.com'],
  ['tagIds', 'a', 'b'],
])('keeps the existing %s and appends the new ones', (name, existingItem, newItem) => {
  const fields = getUpdatedFields({ [name]: [existingItem] }, { [name]: [newItem] });

  expect(fields[name]).toEqual([existingItem, newItem]);
});

test('keeps both notes', () => {
  expect(getUpdatedFields({ notes: 'Likes tea' }, { notes: 'Wants a demo' }).notes).toBe(
    'Likes tea\nWants a demo',
  );
});

test('moves a replaced title to the notes', () => {
  expect(getUpdatedFields({ jobTitle: 'Analyst' }, { jobTitle: 'Director' })).toEqual({
    jobTitle: 'Director',
    notes: 'Earlier job title: Analyst',
  });
});

test.each([
  ['fullName', 'Jan Muller', 'Jan Müller'],
  ['address', 'Lodz', 'Łódź'],
])('a %s gains its accents', (name, before, after) => {
  expect(getUpdatedFields({ [name]: before }, { [name]: after })[name]).toBe(after);
});

test.each([
  ['Jan Müller', 'Jan Muller'],
  ['Jan Muller', 'J. Müller'],
  ["Jan O'Neill", 'Jan O’Neill'],
])('%s is not replaced with %s', (before, after) => {
  expect(listChanges({ fullName: before }, { fullName: after })).toEqual([]);
});

test('accents that a scan adds are offered but not recommended', () => {
  const scanned = { fullName: 'Jan Müller', rawText: 'Jan Müller' };

  expect(listChanges({ fullName: 'Jan Muller' }, scanned)).toMatchObject([
    { isRecommended: false },
  ]);
});

test('moves a replaced follow-up date to the notes', () => {
  expect(getUpdatedFields({ followUpOn: '2026-10-13' }, { followUpOn: '2026-11-02' }).notes).toBe(
    'Earlier follow-up: 13 Oct 2026',
  );
});

test('a replaced address loses its parts', () => {
  const existingValues = { address: 'Ulm', addressParts: { city: 'Ulm' } };

  expect(getUpdatedFields(existingValues, { address: 'Bonn' }).addressParts).toBeNull();
});

test('lists what changes', () => {
  expect(
    listChanges({ jobTitle: 'Analyst' }, { jobTitle: 'Director', tagIds: ['b'] }),
  ).toMatchObject([
    { label: 'Job title', text: 'Director', acceptedCaption: 'Replaces Analyst' },
    { label: 'Tag', text: 'Add Speaker' },
  ]);
});

test.each([
  ['an empty value', { company: 'Northwind' }, {}],
  ['another format of a phone', { phones: ['+44 20 7946 0000'] }, { phones: ['+442079460000'] }],
  ['the national form of a phone', { phones: ['+44 20 7946 0000'] }, { phones: ['020 7946 0000'] }],
  ['a shortened name', { fullName: 'Dana Reyes' }, { fullName: 'D. Reyes' }],
  ['a website with a scheme', { website: 'example.com' }, { website: 'https://www.example.com/' }],
  ['the same event without a date', { metAt: 'Expo', metOn: '2025-05-02' }, { metAt: 'Expo' }],
])('%s changes nothing', (_, existingValues, newValues) => {
  expect(listChanges(existingValues, newValues)).toEqual([]);
});

test('keeps a new extension of a known number', () => {
  expect(
    getUpdatedFields({ phones: ['212 555 0147'] }, { phones: ['212 555 0147 x12'] }).phones,
  ).toHaveLength(2);
});

test('the international form replaces the national one and keeps its label', () => {
  const existingValues = { phones: ['020 7946 0111'], phoneLabels: { '020 7946 0111': 'home' } };

  expect(getUpdatedFields(existingValues, { phones: ['+44 20 7946 0111'] })).toMatchObject({
    phones: ['+44 20 7946 0111'],
    phoneLabels: { '+44 20 7946 0111': 'home' },
  });
});

describe('a rescan', () => {
  test.each([
    ['company', 'Northwind Ltd', 'Northwlnd Ltd'],
    ['company', 'Tern Freight', 'Since 1990'],
    ['company', '', 'Since 1990'],
    ['fullName', 'Dana Reyes', 'Oana Rayes'],
    ['jobTitle', 'Senior Buyer', 'Buyer'],
    ['website', 'tern.example', 'tem.example'],
    ['address', '12 Elm St', '72 Elm St'],
    ['emails', ['dana@example.com'], ['dona@example.com']],
    ['phones', ['555 0147'], ['555 0747']],
    ['notes', '', 'Since 1990'],
  ])('keeps the correction of %s to %j', (name, correctedValue, scannedValue) => {
    const rawText = `Card\n${scannedValue}`;

    expect(
      getUpdatedFields({ [name]: correctedValue, rawText }, { [name]: scannedValue, rawText }),
    ).toEqual({});
  });

  test('does not replace a correct value with a new misreading', () => {
    const createScan = (company) => ({ company, rawText: company });

    expect(getUpdatedFields(createScan('Northwind'), createScan('Northwlnd'))).toEqual({});
  });

  test('takes the title of a new card', () => {
    const createScan = (jobTitle) => ({ jobTitle, rawText: jobTitle });

    expect(getUpdatedFields(createScan('Vice President'), createScan('President')).jobTitle).toBe(
      'President',
    );
  });

  test('takes a correction that the user made in this review', () => {
    const rawText = 'Northwlnd';

    expect(
      getUpdatedFields({ company: 'Northwlnd', rawText }, { company: 'Northwind', rawText })
        .company,
    ).toBe('Northwind');
  });

  test.each([
    ['', false],
    ['Dana', false],
    ['Dana Reyes\nNorthwind', true],
  ])('with the text %j replaces the image: %s', (rawText, isRecommended) => {
    const contact = buildContact({ cardImageUri: 'a.jpg', rawText: 'Dana Reyes\nNorthwind Ltd' });

    expect(createImageChange(contact, { rawText }).isRecommended).toBe(isRecommended);
  });
});

describe('meetings', () => {
  const EXPO = { metAt: 'Expo', metOn: '2025-05-02' };
  const SUMMIT = { metAt: 'Summit', metOn: TODAY };
  const SUMMIT_ACTIVITY = { id: 'new', type: 'meeting', date: TODAY, text: 'Summit' };

  test.each([
    [EXPO, TODAY],
    [EXPO, '2026-10-12'],
    [{ metOn: '2026-10-12' }, TODAY],
    [{}, TODAY],
  ])('a scan without an event leaves %j unchanged on %s', (existingValues, metOn) => {
    expect(getUpdatedFields(existingValues, { metOn })).toEqual({});
  });

  test('a later meeting becomes an activity', () => {
    expect(getUpdatedFields(EXPO, SUMMIT)).toEqual({ activities: [SUMMIT_ACTIVITY] });
  });

  test('an earlier meeting becomes the first', () => {
    expect(getUpdatedFields(SUMMIT, EXPO)).toEqual({ ...EXPO, activities: [SUMMIT_ACTIVITY] });
  });

  test('an event completes a first meeting of the same day', () => {
    expect(getUpdatedFields({ metOn: TODAY }, SUMMIT)).toEqual(SUMMIT);
  });

  test('a second scan at one event does not repeat its activity', () => {
    expect(listChanges({ ...EXPO, activities: [SUMMIT_ACTIVITY] }, SUMMIT)).toEqual([]);
  });
});

describe('names in two scripts', () => {
  const BILINGUAL = { fullName: 'Olga Smirnova', alternateName: 'Ольга Смирнова' };
  const CYRILLIC = { fullName: 'Ольга Смирнова' };

  test('a card with only the second name changes neither', () => {
    expect(getUpdatedFields(BILINGUAL, CYRILLIC)).toEqual({});
  });

  test('a bilingual card adds the name that the contact lacks', () => {
    expect(getUpdatedFields(CYRILLIC, BILINGUAL)).toEqual({ alternateName: 'Olga Smirnova' });
  });
});
