import fc from 'fast-check';
import { listPhoneFields, listPhones, toPhoneFields } from '../../../app/contacts/person';
import { isSamePhone } from '../../../app/contacts/phoneComparison';
import {
  formatForDialler,
  getDialNumber,
  isPossiblePhone,
} from '../../../app/contacts/phoneDialling';
import { parsePhones } from '../../../app/contacts/phoneNumbers';

test.each([
  ['020 7946 0111', '+44 20 7946 0111'],
  ['0044 20 7946 0111', '+44 (0)20 7946 0111'],
  ['8 (495) 555-01-47', '+7 495 555 01 47'],
  ['06 30 555 0147', '+36 30 555 0147'],
  ['1-212-555-0147', '+1 212 555 0147'],
  ['555 0147', '(212) 555-0147'],
  ['212 555 0147 x12', '212 555 0147'],
])('%s is the same number as %s', (first, second) => {
  expect(isSamePhone(first, second)).toBe(true);
});

test.each([
  ['+44 20 7946 0111', '+49 20 7946 0111'],
  ['212 555 0147', '312 555 0147'],
  ['212 555 0147 x12', '212 555 0147 x13'],
  ['0147', '212 555 0147'],
])('%s is not the same number as %s', (first, second) => {
  expect(isSamePhone(first, second)).toBe(false);
});

test.each([
  ['+44 20 7946 0111', true],
  ['+44 20 7946 011122', false],
  ['+999 555 0147', false],
])('the length of %s is possible: %s', (phone, isPossible) => {
  expect(isPossiblePhone(phone)).toBe(isPossible);
});

test('the digits of a parsed number are in its text', () => {
  fc.assert(
    fc.property(
      fc.stringOf(fc.constantFrom(...'0123456789 +()/,-x'), { maxLength: 40 }),
      (text) => {
        for (const { number } of parsePhones(text)) {
          expect(text.replace(/\D/g, '')).toContain(number.replace(/\D/g, ''));
        }
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('lists both numbers of one field with its label', () => {
  const field = '020 7946 0111 / 020 7946 0112';

  expect(listPhones({ phones: [field], phoneLabels: { [field]: 'work' } })).toEqual([
    { number: '020 7946 0111', label: 'work' },
    { number: '020 7946 0112', label: 'work' },
  ]);
});

test('labelled phones convert back to the same fields', () => {
  const fields = { phones: ['101', 'constructor'], phoneLabels: { 101: 'home' }, faxes: ['101'] };

  expect(toPhoneFields(listPhoneFields(fields))).toEqual(fields);
});

test.each([
  ['020 7946 0111-3', '02079460111'],
  ['(212) 555-0147-49', '2125550147'],
  ['03-5555-0141–0145', '0355550141'],
  ['011-23456781-84', '01123456781'],
  ['022 24567890-95', '02224567890'],
  ['0124-4567891-3', '01244567891'],
  ['2555 0141-3', '25550141'],
  ['06221 555012-15', '0622155501215'],
  ['030 5550141-0', '03055501410'],
  ['089 123456-12', '08912345612'],
  ['0711 1234-35', '0711123435'],
  ['089 555 0147-0', '08955501470'],
  ['089 55501471-2', '089555014712'],
  ['040 55501471-2', '040555014712'],
  ['0755 8555 0147-8001', '0755855501478001'],
])('the national number %s dials %s', (text, expectedNumber) => {
  expect(getDialNumber(parsePhones(text)[0])).toBe(expectedNumber);
});

test.each([
  '040 55501478-79',
  '(040) 5550 1478-79',
  '04055501478-79',
  '0221-5550147-8',
  '0711 555 0147-48',
  '0049 40 55501478-79',
  '+49 40 55501478-79',
  '01 555 0147-9',
  '02 55501478-79',
])('%s may be a direct-dial number and keeps its ending', (text) => {
  expect(formatForDialler(text)).toBe(text);
  expect(getDialNumber(parsePhones(text)[0])).toBe(text.replace(/[^\d+]/g, ''));
});

test("another app's dialler gets the start of a national range", () => {
  expect(formatForDialler('020 7946 0111-3')).toBe('020 7946 0111');
});

test.each([
  ['212 555 0147 9-17', '212 555 0147'],
  ['2125550147 9-17', '2125550147'],
  ['01 55 50 01 47 09–18', '01 55 50 01 47'],
  ['020 7946 0111 8.30 - 5.30', '020 7946 0111'],
  ['+1 212 555 0147 10-18', '+1 212 555 0147'],
])('%s is dialled without its opening hours', (text, expectedNumber) => {
  expect(formatForDialler(text)).toBe(expectedNumber);
});

test.each([
  '8 495 555 09-17',
  '+380 44 555 10-18',
  '0049 6221 5550 9-17',
  '0711 55 50 47 7-15',
  '0711 555 047 7-10',
  '+49 221 555 088 9-17',
])('the ending of %s is not taken for opening hours', (text) => {
  expect(formatForDialler(text)).toBe(text);
});

test.each([
  ['+91-22-24567890-95', '+912224567890'],
  ['+62 812-5550-5551', '+6281255505551'],
  ['+49 30 5550 1234-5', '+4930555012345'],
  ['+86 21 6555 0147-0148', '+862165550147'],
])('the international number %s dials %s', (text, expectedNumber) => {
  expect(getDialNumber(parsePhones(text)[0])).toBe(expectedNumber);
});
