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
    company: 'Northwind Ltd',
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
  expect(Object.values(classifyLines([]).fields).flat().join('')).toBe('');
});

test('names the field that uses each line', () => {
  const lines = createColumn(['# Nora Lindqvist', '', '555-0134', 'Fax 555-0135']);
  expect(classifyLines(lines).lineFields).toEqual(['fullName', 'phones', null]);
});

test('reads a column to its end before the next', () => {
  expect(classifyRows(['one', 'two'], ['three', 'four']).rawText).toBe('one\ntwo\nthree\nfour');
});

test('joins words that were detected separately', () => {
  const lines = [...createColumn(['+44 20']), ...createColumn(['7946 0321'], { x: 120 })];
  expect(classifyLines(lines).fields.phones).toEqual(['+44 20 7946 0321']);
});
