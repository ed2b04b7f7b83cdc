import fc from 'fast-check';
import { searchContacts } from '../../../app/contacts/search/searchContacts';
import { buildContact } from '../../fixtures/factories';

// Few letters make near matches frequent. No default value of a contact has a word of these.
const LETTERS = [...'qxzж'];

const createWord = (minLength) =>
  fc.string({ unit: fc.constantFrom(...LETTERS), minLength, maxLength: 7 });
const text = fc
  .array(fc.tuple(createWord(1), fc.constantFrom(' ', '-', '7', '@')), { maxLength: 4 })
  .map((parts) => parts.flat().join(''));
const contactList = fc
  .array(fc.record({ company: text, notes: text }), { maxLength: 10 })
  .map((records) => records.map((values) => buildContact(values)));
const termList = fc.array(createWord(4), { minLength: 1, maxLength: 2 });

function listEdits(term) {
  return [...term, ''].flatMap((letter, index) => {
    const [before, after] = [term.slice(0, index), term.slice(index + 1)];
    return [
      before + after,
      before + after.slice(0, 1) + letter + after.slice(1),
      ...LETTERS.flatMap((other) => [before + other + after, before + other + letter + after]),
    ];
  });
}

const hasTerm = ({ company, notes }, term) => `${company} ${notes}`.includes(term);

function hasSimilarTerm(contact, term) {
  const words = `${contact.company} ${contact.notes}`.split(/[ 7@-]/);
  const isWord = (edit) =>
    words.some((word) => (term.length > 4 ? word.startsWith(edit) : word === edit));
  return (
    hasTerm(contact, term) ||
    contact.company.replace(/[ -]/g, '').includes(term) ||
    listEdits(term).some(isWord)
  );
}

test('search returns what a comparison of every word returns', () => {
  fc.assert(
    fc.property(contactList, termList, (contacts, terms) => {
      const selectMatches = (isMatch) =>
        contacts.filter((contact) => terms.every((term) => isMatch(contact, term)));
      const others = selectMatches(hasTerm);
      const similar = selectMatches(hasSimilarTerm).filter((contact) => !others.includes(contact));

      expect(searchContacts(contacts, terms.join(' '))).toEqual({ names: [], others, similar });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('an edited contact is not found by its former text', () => {
  const contact = buildContact({ address: 'Rotterdam' });
  searchContacts([contact], 'rotterdam');

  expect(searchContacts([{ ...contact, address: 'Utrecht' }], 'rotterdam')).toEqual({
    names: [],
    others: [],
    similar: [],
  });
});
