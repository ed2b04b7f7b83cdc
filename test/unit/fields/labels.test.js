import { classifyLines } from '../../../app/scanning/fields/classifyLines';
import { parseFieldValue } from '../../../app/scanning/fields/parseFieldValue';
import { classifyRows, createColumn } from './classifyRows';

const NUMBER = '020 7946 0321';

test.each([
  ['Tel:', 'work'],
  ['Mobile', 'mobile'],
  ['Tel. kom.', 'mobile'],
  ['Res.', 'home'],
  ['Tel/Fax', 'work'],
  ['\ue000', 'work'],
  ['\ue001', 'mobile'],
  ['моб. тел.:', 'mobile'],
  ['Τηλ.:', 'work'],
  ['DĐ:', 'mobile'],
  ['携帯', 'mobile'],
  ['휴대폰', 'mobile'],
])('"%s" labels a number as %s', (label, phoneLabel) => {
  expect(classifyRows([`${label} ${NUMBER}`]).phoneLabels).toEqual({ [NUMBER]: phoneLabel });
});

test.each(['\ue002', 'Факс:', 'Φαξ', '팩스', '傳真:'])('"%s" labels a fax number', (label) => {
  expect(classifyRows([`${label} ${NUMBER}`])).toMatchObject({ phones: [], faxes: [NUMBER] });
});

test('an unlabelled number gets no label', () => {
  expect(classifyRows([NUMBER]).phoneLabels).toEqual({});
});

test('an icon that is detected apart labels the number beside it', () => {
  const lines = [...createColumn(['\ue002']), ...createColumn([NUMBER], { x: 90 })];
  expect(classifyLines(lines).fields.faxes).toEqual([NUMBER]);
});

test('"E." is a label on a card whose other labels are initials', () => {
  expect(classifyRows([`T. ${NUMBER}`, 'E.mara@example.com']).emails).toEqual(['mara@example.com']);
});

test('the notes hold no icon or fragment', () => {
  const rows = [
    '## Nora Lindqvist',
    '',
    '\ue005',
    'Qx',
    '\ue003 nora@example.com',
    'VAT 255501234',
  ];
  expect(classifyRows(rows).notes).toBe('VAT 255501234');
});

test.each([
  ['phones', `Tel: ${NUMBER}`, NUMBER],
  ['phones', `Fax: ${NUMBER}`, NUMBER],
  ['emails', 'E-mail: Mara@example.com', 'mara@example.com'],
  ['fullName', 'Dr. NORA MCKAY', 'Nora McKay'],
  ['website', 'no link', 'no link'],
])('the %s value of "%s" is "%s"', (fieldName, text, value) => {
  expect(parseFieldValue(fieldName, text)).toBe(value);
});
