import { findDuplicate } from '../../../app/contacts/duplicates';
import { createDuplicateIndex } from '../../../app/contacts/importing/duplicateIndex';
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
  [
    'a new family name with the same mailbox',
    { emails: ['dana@example.com'] },
    { fullName: 'Dana Okafor', emails: ['dana@example.com'] },
  ],
  [
    'a nickname with a mailbox made of the name',
    { fullName: 'Robert King', emails: ['rking@example.com'] },
    { fullName: 'Bob King', emails: ['rking@example.com'] },
  ],
  [
    'a misread name with the same email',
    { emails: ['user@example.com'] },
    { fullName: 'Dana Reyos', emails: ['user@example.com'] },
  ],
  [
    'an unread name with the same email',
    { emails: ['user@example.com'] },
    { fullName: '', company: 'Northwind', emails: ['user@example.com'] },
  ],
  [
    'a card whose company the user corrected',
    { company: 'Tern Freight', rawText: 'Dana Reyes\nTem Frelqht' },
    { company: 'Tem Frelqht', rawText: 'Dana Reyes\nTem Frelqht\nSince 1990' },
  ],
  [
    'a card whose name the user corrected',
    { ...OFFICE, rawText: 'Oana Rayes\nNorthwind Ltd' },
    { ...OFFICE, fullName: 'Oana Rayes', rawText: 'Oana Rayes\nNorthwind' },
  ],
  [
    'a card whose every field the user corrected',
    { company: 'Tern', rawText: 'Oana Rayes\nTem Frelqht' },
    { fullName: 'Oana Rayes', company: 'Tem Frelqht', rawText: 'Oana Rayes\nTem Frelqht' },
  ],
  [
    'a middle initial',
    { fullName: 'Omar A. Khan', ...OFFICE },
    { fullName: 'Omar Ali Khan', ...OFFICE },
  ],
  [
    'a Chinese name with a space',
    { fullName: '王小明', ...OFFICE },
    { fullName: '王 小明', ...OFFICE },
  ],
  [
    'another name with a mailbox named after the saved one',
    { emails: ['dreyes@example.com'] },
    { fullName: 'Product Team', emails: ['dreyes@example.com'] },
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
  [
    'colleagues who share a mailbox of any name',
    { emails: ['lettings@example.com'] },
    { fullName: 'Tomas Achebe', emails: ['lettings@example.com'] },
  ],
  [
    'relatives who share the family mailbox',
    { emails: ['reyes@example.com'] },
    { fullName: 'Tomas Reyes', emails: ['reyes@example.com'] },
  ],
  [
    'a father and his son',
    { fullName: 'John King Sr.', ...OFFICE },
    { fullName: 'John King Jr.', ...OFFICE },
  ],
  [
    'colleagues with different middle names',
    { fullName: 'Maria Jose Garcia', ...OFFICE },
    { fullName: 'Maria Luisa Garcia', ...OFFICE },
  ],
  [
    'namesakes whose phones differ in the area code',
    { phones: ['212 555 0147'] },
    { phones: ['312 555 0147'] },
  ],
  ...['Mohammed Ali Khan', 'Mohammed A. Khan', 'Mohammed Khan'].map((fullName) => [
    `${fullName} and a namesake with another middle name and mailbox`,
    { ...OFFICE, fullName, emails: ['ali@example.com'] },
    { ...OFFICE, fullName: 'Mohammed Asif Khan', emails: ['asif@example.com'] },
  ]),
  ...[
    ['Mario', 'Maria', 'rossi'],
    ['Mario', 'Maria', 'm.rossi'],
    ['Mario', 'Maria', 'mario.rossi'],
    ['Daniel', 'Daniela', 'drossi'],
    ['Paul', 'Pauline', 'paul'],
    ['Marco', 'Mario', 'mrossi'],
  ].map(([givenName, otherGivenName, mailbox]) => [
    `${givenName} and ${otherGivenName} Rossi with the mailbox ${mailbox}`,
    { ...OFFICE, fullName: `${givenName} Rossi`, emails: [`${mailbox}@example.com`] },
    { ...OFFICE, fullName: `${otherGivenName} Rossi`, emails: [`${mailbox}@example.com`] },
  ]),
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

describe.each([
  ['Olga Smirnova', 'Ольга Смирнова', 'СМИРНОВА Ольга'],
  ['Taro Yamada', '山田 太郎', '山田太郎'],
  ['Minjun Kim', '김민준', '김 민준'],
  ['Maria Antoniou', 'Μαρία Αντωνίου', 'ΜΑΡΙΑ ΑΝΤΩΝΙΟΥ'],
])('%s with a name in a second script', (fullName, alternateName, printedName) => {
  const bilingual = buildContact({ ...OFFICE, fullName, alternateName });
  const monolingual = buildContact({ ...OFFICE, fullName: printedName });

  test('is found by a card with only that name', () => {
    expect(findDuplicate([bilingual], monolingual)).toBe(bilingual);
  });

  test('finds a contact with only that name', () => {
    expect(findDuplicate([monolingual], bilingual)).toBe(monolingual);
  });

  test('is found by that name during an import', () => {
    const index = createDuplicateIndex();
    index.add(bilingual);

    expect(index.find(monolingual, index.listKeys(monolingual))).toBe(bilingual);
  });
});

test('colleagues with one nickname are no duplicates', () => {
  const [first, second] = ['Alexander Hale', 'Alexandra Orr'].map((fullName) =>
    buildContact({ ...OFFICE, fullName, alternateName: 'Alex' }),
  );

  expect(findDuplicate([first], second)).toBeNull();
});
