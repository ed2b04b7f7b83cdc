import { classifyRows } from './classifyRows';

test.each([
  ['the domain of the website', ['mara.quist{O|@}example.com', 'www.example.com'], 'example.com'],
  ['a webmail domain', ['mara.quist{e|@}gmail.com'], 'gmail.com'],
  ['a label', ['Email: mara.quist{Q|@}example.com'], 'example.com'],
])('restores a misread at sign from %s', (description, rows, domain) => {
  expect(classifyRows(rows).emails).toEqual([`mara.quist@${domain}`]);
});

test('restores the dot before a country code', () => {
  expect(classifyRows(['mara@example.com pl']).emails).toEqual(['mara@example.com.pl']);
});

test('joins an email address that wraps inside its domain', () => {
  expect(classifyRows(['mara@example.', 'co.uk']).emails).toEqual(['mara@example.co.uk']);
});

test('reads a letter-spaced website', () => {
  expect(classifyRows(['w w w . e x a m p l e . c o m']).website).toBe('www.example.com');
});

test('finds no email address in a brand name', () => {
  expect(classifyRows(['Coffee@Home']).emails).toEqual([]);
});

test('finds no website in an abbreviation', () => {
  expect(classifyRows(['12 Rep.de Chile']).website).toBe('');
});

test('reads a LinkedIn path without its domain', () => {
  expect(classifyRows(['in/maraquist']).socials).toEqual([
    { network: 'linkedin', handle: 'maraquist' },
  ]);
});
