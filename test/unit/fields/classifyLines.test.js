import { classifyLines } from '../../../app/scanning/fields/classifyLines';
import { classifyRows, createColumn } from './classifyRows';

test('classifies a plain card', () => {
  const rows = [
    'Dana Reyes',
    'Product Manager',
    'Northwind Ltd',
    '+44 20 7946 0000',
    'user@example.com',
  ];
  expect(classifyRows(rows)).toEqual({
    fullName: 'Dana Reyes',
    jobTitle: 'Product Manager',
    alternateName: '',
    department: '',
    company: 'Northwind Ltd',
    phoneLabels: {},
    faxes: [],
    phones: ['+44 20 7946 0000'],
    emails: ['user@example.com'],
    website: '',
    socials: [],
    address: '',
    notes: '',
    rawText: rows.join('\n'),
  });
});

test('gives empty fields for no lines', () => {
  const { phoneLabels, ...fields } = classifyLines([]).fields;
  expect([...Object.values(fields).flat(), ...Object.keys(phoneLabels)].join('')).toBe('');
});

test('lists the values of each line without their labels', () => {
  const lines = createColumn([
    '# Nora Lindqvist',
    '',
    'Tel 555-0134 Fax 555-0135',
    'VAT 255501234',
  ]);
  expect(classifyLines(lines).lineValues).toEqual([
    [{ text: 'Nora Lindqvist', kind: 'text', path: 'fullName' }],
    [
      { text: '555-0134', kind: 'phone', path: 'phones.0' },
      { text: '555-0135', kind: 'fax', path: 'faxes.0' },
    ],
    [{ text: 'VAT 255501234', kind: 'text', path: null }],
  ]);
});

test('reads a column to its end before the next', () => {
  expect(classifyRows(['one', 'two'], ['three', 'four']).rawText).toBe('one\ntwo\nthree\nfour');
});

test('joins words that were detected separately', () => {
  const lines = [...createColumn(['+44 20']), ...createColumn(['7946 0321'], { x: 120 })];
  expect(classifyLines(lines).fields.phones).toEqual(['+44 20 7946 0321']);
});
