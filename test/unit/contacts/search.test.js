import { filterContacts } from '../../../app/contacts/search';
import { buildContact } from '../../fixtures/factories';

const OTHER_CONTACT = buildContact({ fullName: 'Someone Else' });

test.each([
  ['name', { fullName: 'Ines Okafor' }, 'okaf'],
  ['company', { company: 'Kestrel Capital' }, 'kestrel'],
  ['notes', { notes: 'Wants a demo' }, 'demo'],
  ['title', { jobTitle: 'Treasurer' }, 'treas'],
  ['event', { metAt: 'Harbour Summit' }, 'harbour'],
  ['email', { emails: ['ines@kestrel.example'] }, '@kestrel'],
  ['phone digits across separators', { phones: ['+44 20 7946-0000'] }, '79460000'],
  ['a national number', { phones: ['+44 (0)20 7946 0000'] }, '020 7946'],
  ['an international number', { phones: ['020 7946 0000'] }, '+44 20 7946 0000'],
  ['the start of an international number', { phones: ['020 7946 0000'] }, '+44 20 794'],
  ['the second number of a field', { phones: ['020 7946 0000 / 020 7946 0555'] }, '7946 0555'],
  ['a fax', { faxes: ['020 7946 0000'] }, '79460000'],
  ['a department', { department: 'Logistics' }, 'logist'],
  ['a name in another script', { alternateName: '雷丹娜' }, '丹娜'],
  ['any case', { fullName: 'Ines Okafor' }, 'OKAFOR'],
  ['a name without its accents', { fullName: 'Jan Müller' }, 'muller'],
  ['a letter that has no decomposition', { fullName: 'Łukasz Søren' }, 'lukasz soren'],
  ['decomposed accents', { fullName: 'Jan Müller' }, 'Mu\u0308ller'],
  [
    'words from different fields',
    { fullName: 'Ines Okafor', company: 'Kestrel' },
    ' kestrel  ines ',
  ],
  ['pattern syntax as text', { notes: 'Knows C++ (senior)' }, 'c++ ('],
])('search matches %s', (_, values, query) => {
  const contact = buildContact(values);

  expect(filterContacts([OTHER_CONTACT, contact], { query })).toEqual([contact]);
});

test('search requires every word', () => {
  expect(filterContacts([buildContact()], { query: 'dana smith' })).toEqual([]);
});

test('the tag filter and the search combine', () => {
  const taggedContact = buildContact({ tagIds: ['a'] });
  const contacts = [buildContact(), taggedContact, { ...OTHER_CONTACT, tagIds: ['a'] }];

  expect(filterContacts(contacts, { query: 'dana', tagId: 'a' })).toEqual([taggedContact]);
});

test('the due filter keeps follow-ups of today and earlier', () => {
  const contacts = ['2026-03-01', '2026-03-02', '2026-03-03', null].map((followUpOn) =>
    buildContact({ followUpOn }),
  );

  expect(filterContacts(contacts, { dueBy: '2026-03-02' })).toEqual(contacts.slice(0, 2));
});
