import { classifyLines } from '../../../app/scanning/fields/classifyLines';
import { classifyRows, createColumn } from './classifyRows';

test.each([
  '+44 (0)20 7946 0321',
  '(415) 555-0132',
  '415.555.0132',
  '02 47 55 50 18',
  '0 89 / 55 50 12-34',
  '+49 (0) 6151 / 5550123',
  '(+84) 905 555 016',
  '555-0134',
  '410-555-0181 ext. 204',
  '1-800-NEW-ROOF',
  '(904) 555-COOL',
  '614-555-DOOR',
])('keeps %s as printed', (phone) => {
  expect(classifyRows([phone]).phones).toEqual([phone]);
});

test.each([
  ['a slash', '5555-0148 / 5555-0149', ['5555-0148', '5555-0149']],
  ['a comma', 'Ph: 040-25550123,25550124', ['040-25550123', '25550124']],
  ['a dash', '02.97.55.50.14 - 06.55.50.14.22', ['02.97.55.50.14', '06.55.50.14.22']],
  ['a space', '98400 55512 94440 55513', ['98400 55512', '94440 55513']],
  ['a plus sign', '+1 206 555 0101 +1 206 555 0102', ['+1 206 555 0101', '+1 206 555 0102']],
])('splits two numbers at %s', (description, row, phones) => {
  expect(classifyRows([row]).phones).toEqual(phones);
});

test.each([
  'Tel: 206 555 0101 Fax: 206 555 0102',
  'T 206 555 0101 | F 206 555 0102',
  'tel. 206 555 0101, faks 206 555 0102',
  '206 555 0101 phone 206 555 0102 fax',
  '206 555 0101 (p) 206 555 0102 (f)',
  '电话：206 555 0101 传真：206 555 0102',
])('separates the fax number of "%s"', (row) => {
  expect(classifyRows([row])).toMatchObject({
    phones: ['206 555 0101'],
    faxes: ['206 555 0102'],
  });
});

test('keeps a number that is both phone and fax', () => {
  expect(classifyRows(['Tel./Fax 058 555 12 40']).phones).toEqual(['058 555 12 40']);
});

test('applies a fax label to each number of its list', () => {
  expect(classifyRows(['Fax: 25550123, 25550124']).faxes).toEqual(['25550123', '25550124']);
});

test('reads labels from a separate column', () => {
  const labels = createColumn(['Telefon', 'Telefax']);
  const numbers = createColumn(['040 555012-0', '040 555012-99'], { x: 200 });
  expect(classifyLines([...labels, ...numbers]).fields).toMatchObject({
    phones: ['040 555012-0'],
    faxes: ['040 555012-99'],
  });
});

test('reads a label above its number', () => {
  expect(classifyRows(['Telefax:', '040 555012-99']).phones).toEqual([]);
});

test.each([
  'NIP 586-555-12-34',
  'P. IVA 05550170481',
  'USt-IdNr. DE 255501234',
  'License #01555012',
  '12.555.012/0001-34',
  '8.00-12.00',
  'ISO 9001-2015',
  '2009 2011 2012',
  '2009/55510',
  '33/555/2007',
])('leaves "%s" in the notes', (row) => {
  expect(classifyRows([row])).toMatchObject({ phones: [], notes: row });
});

test.each(['Salem, OR 97301-1184', 'CEP 13560-230', 'P.O. Box 5550123', 'Ringweg 12 - 80333 Ulm'])(
  'finds no phone number in "%s"',
  (row) => {
    expect(classifyRows([row]).phones).toEqual([]);
  },
);

test('separates a phone number from the postcode before it', () => {
  expect(classifyRows(['12 Elm Street, Salem, OR 97301 503-555-0142'])).toMatchObject({
    phones: ['503-555-0142'],
    address: '12 Elm Street, Salem, OR 97301',
  });
});

test('restores digits that were read as letters', () => {
  expect(classifyRows(['Tel 5O3 555 0l42']).phones).toEqual(['503 555 0142']);
});

test('lists a repeated number once', () => {
  expect(classifyRows(['503-555-0142', 'WhatsApp 503 555 0142']).phones).toHaveLength(1);
});

test('reads a Brazilian mobile number, which has the form of a US postcode', () => {
  expect(classifyRows(['Rua das Flores, 184', '99555-0147']).phones).toEqual(['99555-0147']);
});

test('leaves a US postcode that wraps to its own line in the address', () => {
  expect(classifyRows(['12 Elm Street, Salem, OR', '97301-1184']).phones).toEqual([]);
});

test('reads a number after a word that can also label an identifier', () => {
  expect(classifyRows(['Tax Consultant 98400 55512']).phones).toEqual(['98400 55512']);
});

test('does not take the state of Washington for a WhatsApp label', () => {
  expect(classifyRows(['Tacoma, WA 98402-1184']).phones).toEqual([]);
});

test('does not read the office label "(O)" as a trunk prefix', () => {
  expect(classifyRows(['(O) 0281-2555014']).phones).toEqual(['0281-2555014']);
});

test.each(['206-555-0101 • nora@example.org', 'nora@example.org | 206-555-0101'])(
  'an email address is no label of the number in "%s"',
  (row) => {
    expect(classifyRows([row]).phones).toEqual(['206-555-0101']);
  },
);

test.each([
  ['Phone: 555012, 555013', ['555012', '555013']],
  ['55-50-12', ['55-50-12']],
  ['Office: 804-806, Lake Tower', []],
  ['D.No. 55-50-12, Lake Road', []],
  ['Salem Dt. - 636 101', []],
])('reads the six-digit numbers of "%s" as %j', (row, phones) => {
  expect(classifyRows([row]).phones).toEqual(phones);
});

test.each([
  'Phone: 206 555 0101 (4 lines)',
  '24/7 206 555 0101',
  'Oak Road 11 • 206 555 0101',
  '206 555 0101 · 7am-2pm',
])('leaves the other digits of "%s" out of the number', (row) => {
  expect(classifyRows([row]).phones).toEqual(['206 555 0101']);
});

test('reads a number in Han numerals', () => {
  expect(classifyRows(['電話 〇三ー五五五〇ー一二三四']).phones).toEqual(['03-5550-1234']);
});

test('does not read a post box and a postcode as a number', () => {
  expect(classifyRows(['Postfach 10 55 50 · 44714 Bochum']).phones).toEqual([]);
});

test('keeps a number whose groups are separated by bullets', () => {
  expect(classifyRows(['206 • 555 • 0101']).phones).toEqual(['206 555 0101']);
});

test('reads a mobile number that is also a WeChat account', () => {
  expect(classifyRows(['Mob/WeChat: 138 5550 1234']).phones).toEqual(['138 5550 1234']);
});

test.each([
  ['+48 • 601 555 123', '+48 601 555 123'],
  ['Tel. 089 · 5550 1234-10', '089 5550 1234-10'],
])('keeps the dialling code before the bullet of "%s"', (row, phone) => {
  expect(classifyRows([row]).phones).toEqual([phone]);
});

test.each([
  ['03・5550・1234', ['03 5550 1234']],
  ['03-5550-1234・03-5550-1235', ['03-5550-1234', '03-5550-1235']],
  ['TEL 03-5550-1234・1235', ['03-5550-1234']],
])('reads the middle dots of "%s" as %j', (row, phones) => {
  expect(classifyRows([row]).phones).toEqual(phones);
});

test('keeps the last group of a number before the word "lines"', () => {
  expect(classifyRows(['Tel 01 55 50 12 34 lines open']).phones).toEqual(['01 55 50 12 34']);
});

test.each([
  'Office 101-102',
  'Head Office - 400 001',
  'Business No. 123456',
  'Sort code: 20-45-77',
  'Date: 12-05-26',
])('does not read the six digits of "%s" as a number', (row) => {
  expect(classifyRows([row]).phones).toEqual([]);
});

test.each([
  'Rejestracja 8.00-18.00',
  'Sáb y Dom 10.00 - 14.00',
  'Booking 12.05.2026',
  'Bookings 2024-2025',
])('does not read the time or date of "%s" as a number', (row) => {
  expect(classifyRows([row]).phones).toEqual([]);
});

test('finds a local number in pairs after an unknown label', () => {
  expect(classifyRows(['касса 255-50-14']).phones).toEqual(['255-50-14']);
});

test('the boxes of a loyalty card are no number', () => {
  expect(classifyRows(['1 2 3 4 5 6 7 8 9']).phones).toEqual([]);
});
