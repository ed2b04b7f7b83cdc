import { findDuplicate } from '../../../app/contacts/duplicates';
import { buildContact } from '../../fixtures/factories';

const OFFICE = {
  company: 'Northwind Ltd',
  phones: ['+44 20 7946 0000'],
  emails: ['info@example.com'],
};

test.each([
  [
    'the same email in another case',
    { emails: ['dana@example.com'] },
    { fullName: 'D. Reyes', emails: ['Dana@Example.com'] },
  ],
  [
    'the same name and phone in national form',
    { phones: ['+44 20 7946 0000'] },
    { phones: ['020 7946 0000'] },
  ],
  [
    'the same name and company without its legal form',
    { company: 'Northwind Ltd.' },
    { company: 'NORTHWIND' },
  ],
  [
    'a name with a title and without accents',
    { fullName: 'José García', ...OFFICE },
    { fullName: 'Dr. Jose GARCIA', company: 'Northwind' },
  ],
  ['a shop card scanned twice', { fullName: '', ...OFFICE }, { fullName: '', ...OFFICE }],
])('finds %s', (_, existingValues, newValues) => {
  const contact = buildContact(existingValues);

  expect(findDuplicate([contact], buildContact(newValues))).toBe(contact);
});

test.each([
  [
    'colleagues who share a switchboard and a mailbox',
    OFFICE,
    { fullName: 'Tomas Achebe', ...OFFICE },
  ],
  ['relatives in one company', OFFICE, { fullName: 'Daniel Reyes', ...OFFICE }],
  ['namesakes with nothing else in common', { company: 'Northwind' }, { company: 'Kestrel' }],
  ['namesakes without other details', {}, {}],
  ['a person and the card of their office', OFFICE, { fullName: '', ...OFFICE }],
  [
    'two branches of a shop',
    { fullName: '', ...OFFICE },
    { fullName: '', company: OFFICE.company, phones: ['0161 496 0312'] },
  ],
])('does not match %s', (_, existingValues, newValues) => {
  expect(findDuplicate([buildContact(existingValues)], buildContact(newValues))).toBeNull();
});
