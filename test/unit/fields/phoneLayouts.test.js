import { classifyLines } from '../../../app/scanning/fields/classifyLines';
import { classifyRows, createColumn } from './classifyRows';

/** Returns the phones of a card with one column per [x, rows] pair. */
function getTablePhones(columns) {
  return classifyLines(columns.flatMap(([x, rows]) => createColumn(rows, { x }))).fields.phones;
}

test('reads a column of labels after the numbers', () => {
  const columns = [
    [40, ['206 555 0101', '206 555 0102']],
    [290, ['office', 'fax']],
  ];
  expect(getTablePhones(columns)).toEqual(['206 555 0101']);
});

test('reads a column of labels far before the numbers', () => {
  const columns = [
    [40, ['Phone', 'PC-Fax']],
    [340, ['206 555 0101', '206 555 0102']],
  ];
  expect(getTablePhones(columns)).toEqual(['206 555 0101']);
});

test('pairs the labels and numbers that alternate in a row', () => {
  const columns = [
    [40, ['t']],
    [75, ['206 555 0101']],
    [248, ['f']],
    [285, ['206 555 0102']],
  ];
  expect(getTablePhones(columns)).toEqual(['206 555 0101']);
});

test('continues a list of fax numbers on the next line', () => {
  expect(classifyRows(['Fax: 206 555 0102', '206 555 0103']).phones).toEqual([]);
});

test('keeps a different number below a fax number', () => {
  expect(classifyRows(['Fax: 206 555 0102', '425 555 0188']).phones).toEqual(['425 555 0188']);
});

test('ignores a fax number that is repeated after an unreadable label', () => {
  expect(classifyRows(['uWnd. 206 555 0102', '', 'Fax 206 555 0102']).phones).toEqual([]);
});

test.each([
  ['a remark on the number before', 'Tel 206 555 0101 (Office), Fax 206 555 0102'],
  ['a spaced label', 'Tel 206 555 0101 F a x 206 555 0102'],
  ['a misread label', 'Tel 206 555 0101 Facsimlle 206 555 0102'],
  ['an F read as an E', 'T 206 555 0101 E 206 555 0102'],
  ['two joined tax labels', '206 555 0101 P.IVA e C.F. 01555120153'],
  ['an IBAN', '206 555 0101 | NL55 RABO 0155 5123 45'],
  ['opening hours', '206 555 0101 24 Hours'],
  ['a register and its town', '206 555 0101 - RCS Nantes 555 123 456'],
  ['a registration number', '206 555 0101 Reg No: M2-0055512-3'],
  ['a bank account', '206 555 0101, PL 12 1020 2892 0000 5555 0123 4567'],
  ['coordinates', '206 555 0101 | 98.96755'],
])('finds one phone number beside %s', (description, row) => {
  expect(classifyRows([row]).phones).toEqual(['206 555 0101']);
});

test.each([
  ['letters for digits', '(2O6) 555-O1l8', '(206) 555-0118'],
  ['phone and fax labels joined by a word', 'Tfno. y Fax 96 555 12 34', '96 555 12 34'],
  ['an unknown label', 'Radio 5555 8890', '5555 8890'],
  ['another ending', '(54-11) 4555-1234 / 5678', '(54-11) 4555-1234'],
  ['a direct extension', '(8610) 6555 1234-808', '(8610) 6555 1234-808'],
  ['a grouped extension', '03-555-6688 Ext.712-3456', '03-555-6688 Ext.712-3456'],
])('reads a number with %s', (description, row, phone) => {
  expect(classifyRows([row]).phones).toEqual([phone]);
});
