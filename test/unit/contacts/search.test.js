import fc from 'fast-check';
import { createMatchDescriber } from '../../../app/contacts/search/describeMatch';
import { searchContacts } from '../../../app/contacts/search/searchContacts';
import { buildContact } from '../../fixtures/factories';

const OTHER_CONTACT = buildContact({ fullName: 'Someone Else' });

const CALL = { id: 'a', type: 'call', date: '2020-10-02', text: 'Opens the new Victoria depot' };

function listExactMatches(contacts, query, tags) {
  const { names, others } = searchContacts(contacts, query, tags);
  return [...names, ...others];
}

test.each([
  ['an address', { address: 'Wijnhaven 3\nRotterdam' }, 'Rotterdam'],
  ['an abbreviation without its dots', { company: 'K.L. Tern' }, 'kl tern'],
  ['an activity', { activities: [CALL] }, 'depot'],
  ['the next step', { followUpNote: 'Send the quote' }, 'quote'],
  ['the text of the card', { rawText: 'Offices in Perth' }, 'perth'],
  ['a number that is only on the card', { rawText: 'Tel 020 7946 0111' }, '+44 20 7946'],
  ['a website', { website: 'kestrel.example' }, 'kestrel.ex'],
  ['a social handle', { socials: [{ network: 'github', handle: 'inesok' }] }, 'inesok'],
  ['a name without its apostrophe', { fullName: 'Zoë O’Brien' }, 'obrien'],
  ['a name with its apostrophe', { fullName: 'Zoë O’Brien' }, "o'brien"],
  ['a name and part of a number', { phones: ['020 7946 0111'] }, 'dana 0111'],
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

  expect(listExactMatches([OTHER_CONTACT, contact], query)).toEqual([contact]);
});

test.each([
  [{ company: 'K.L. Tern' }, 'kltern'],
  [{ company: 'Tern-Moss & Sons' }, 'ternmoss'],
  [{ fullName: 'Ida van der Berg' }, 'vanderberg'],
])('%j is similar to a query without its spaces and punctuation', (values, query) => {
  const contact = buildContact(values);

  expect(searchContacts([OTHER_CONTACT, contact], query).similar).toEqual([contact]);
});

test('search requires every word', () => {
  expect(listExactMatches([buildContact()], 'dana smith')).toEqual([]);
});

test('search matches the name of a tag', () => {
  const contact = buildContact({ tagIds: ['a'] });

  expect(
    listExactMatches([OTHER_CONTACT, contact], 'invest', [{ id: 'a', name: 'Investor' }]),
  ).toEqual([contact]);
});

test('a short number matches neither phone digits nor a longer number', () => {
  const phone = '+33 7 46 00 01 11';
  const contacts = ['Summit 7', 'Summit 2017', 'Summit 8'].map((metAt) =>
    buildContact({ metAt, phones: [phone], rawText: phone }),
  );

  expect(listExactMatches(contacts, 'Summit 7')).toEqual([contacts[0]]);
});

test('names rank above other fields', () => {
  const resident = buildContact({ address: '48 Victoria Street' });
  const victoria = buildContact({ fullName: 'Victoria Osei' });

  expect(searchContacts([resident, victoria], 'victoria')).toEqual({
    names: [victoria],
    others: [resident],
    similar: [],
  });
});

test('any one typo finds the word', () => {
  const letter = fc.constantFrom(...'abcde');
  const word = fc.array(letter, { minLength: 5, maxLength: 12 });
  const edits = [
    (letters, index) => letters.splice(index, 1),
    (letters, index, other) => letters.splice(index, 1, other),
    (letters, index, other) => letters.splice(index, 0, other),
    (letters, index) => letters.splice(index, 0, ...letters.splice(index + 1, 1)),
  ];
  fc.assert(
    fc.property(
      word,
      fc.constantFrom(...edits),
      fc.nat(),
      letter,
      (letters, edit, index, other) => {
        const contact = buildContact({ notes: `See ${letters.join('')} later` });
        const typedLetters = [...letters];
        edit(typedLetters, index % letters.length, other);
        const ranks = searchContacts([contact], typedLetters.join(''));
        expect(Object.values(ranks).flat()).toEqual([contact]);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('two typos find nothing', () => {
  expect(searchContacts([buildContact({ address: 'Rotterdam' })], 'Ratterdom').similar).toEqual([]);
});

describe('the line that matched', () => {
  const describeRow = (values, query, isSimilar = false) =>
    createMatchDescriber(query)(buildContact(values), {
      title: 'Dana Reyes',
      subtitle: '',
      tags: [],
      isSimilar,
    });

  test('is an excerpt with the word highlighted', () => {
    expect(describeRow({ activities: [CALL] }, 'victoria').line).toEqual({
      label: 'Call, 2 Oct 2020',
      runs: [
        { text: '…the new ', isMatch: false },
        { text: 'Victoria', isMatch: true },
        { text: ' depot', isMatch: false },
      ],
    });
  });

  test('is absent when the row shows the word', () => {
    expect(describeRow({ notes: 'Dana called' }, 'dana').line).toBeNull();
  });

  test('is the phone for a number', () => {
    expect(describeRow({ phones: ['020 7946 0111'] }, '+44 20 7946').line).toEqual({
      label: 'Phone',
      runs: [{ text: '020 7946 0111', isMatch: true }],
    });
  });

  test('has the correct spelling after a typo', () => {
    expect(describeRow({ address: 'Rotterdam' }, 'Roterdam', true).line.runs).toEqual([
      { text: 'Rotterdam', isMatch: true },
    ]);
  });
});

test.each(['anna', 'marek', 'hannah'])('finds %s after any one typo', (name) => {
  const contact = buildContact({ fullName: `Jo ${name}`, company: '', emails: [] });
  const queries = [...name].flatMap((letter, index) => {
    const [before, after] = [name.slice(0, index), name.slice(index + 1)];
    const swapped = before + after.slice(0, 1) + letter + after.slice(1);
    return [`${before}x${after}`, `${before}x${letter}${after}`, before + after, swapped];
  });
  const isMissed = (query) => Object.values(searchContacts([contact], query)).flat().length === 0;
  expect(queries.filter((query) => query.length >= 4 && isMissed(query))).toEqual([]);
});

test('one letter ranks an initial above other text, and omits the rest', () => {
  const contacts = [{ notes: 'Quiz' }, { fullName: 'Ida Moss-Zorn' }, {}].map((values) =>
    buildContact(values),
  );

  expect(searchContacts(contacts, 'Z')).toEqual({
    names: [contacts[1]],
    others: [contacts[0]],
    similar: [],
  });
});

test('the second part of a double name ranks as a name', () => {
  const contact = buildContact({ fullName: 'Ida Moss-Okafor' });
  expect(searchContacts([contact], 'okafor').names).toEqual([contact]);
});
