import { classifyRows } from './classifyRows';

const readText = (row, ...otherRows) => classifyRows([row, ...otherRows]).rawText.split('\n')[0];

describe('correct text is unchanged', () => {
  test.each(['e.maillard@example.com', 'esales@example.com', 'emailer@example.com'])(
    'in the local part of %s',
    (email) => {
      expect(classifyRows(['## Elise Maillard', email]).emails).toEqual([email]);
    },
  );

  test("in a domain that differs from the website's by a letter", () => {
    const rows = ['Tidewell Ltd', 'nora@tidewell{s||}.com', 'www.tidewell.com'];
    expect(classifyRows(rows).emails).toEqual(['nora@tidewells.com']);
  });

  test("in a name with letters that the card's language lacks", () => {
    const rows = ['## Jo{ã||ä}o Sim{õ||ö}es', 'Vertriebsleiter', '', 'Tidewell GmbH'];
    expect(classifyRows(rows).fullName).toBe('João Simões');
  });

  test('in an email with a capital I', () => {
    expect(classifyRows(['JohnIrving@example.com']).emails).toEqual(['johnirving@example.com']);
  });

  test('in a word that would be regular without a probable character', () => {
    expect(readText('MELBOURNE VIC {3||}OOO')).toBe('MELBOURNE VIC 3OOO');
  });

  test('in camel case', () => {
    const row = '951 Brigh{t|t }Well Drive, Salem, OR 97301';
    expect(classifyRows([row]).address).toBe('951 BrightWell Drive, Salem, OR 97301');
  });

  test.each(['Sales Manaqer', 'Tidewell lnc.', 'SchoolofNursing'])(
    'in "%s", which has no other plausible reading',
    (row) => {
      expect(readText(row)).toBe(row);
    },
  );

  test.each([
    ['Krak{o||ó}w', 'Krakow'],
    ['B{2|Z}B Sales', 'B2B Sales'],
    ['{Q|O}orvanta', 'Qorvanta'],
    ['studi{o|0}2014@example.com', 'studio2014@example.com'],
    ['8AM T{O|0} 4PM', '8AM TO 4PM'],
  ])('in "%s", whose runner-up is no better', (row, text) => {
    expect(readText(row)).toBe(text);
  });
});

test.each([
  ['a listed word', 'Sales Mana{q|g}er', 'Sales Manager'],
  ['a legal form', 'Tidewell {l|I}nc.', 'Tidewell Inc.'],
  ['a regular shape', 'TIDEW{0|O}RTH MAR{l|I}NE', 'TIDEWORTH MARINE'],
  ['listed accents', 'Gesch{a|ä}ftsf{u|ü}hrer', 'Geschäftsführer'],
  ['a listed place', 'Bia{t|ł}ystok', 'Białystok'],
  ['an English word without accents', 'Univers{í|i}ty', 'University'],
  ['a top-level domain', 'www.example.co.{i|j}p', 'www.example.co.jp'],
  ['a postcode', 'Harrisburg, PA {I|1}7084', 'Harrisburg, PA 17084'],
  ['a town of the dictionary', 'Sid{e|c}up', 'Sidcup'],
  ['accents of the dictionary', 'Calle 10, Medell{i|í}n', 'Calle 10, Medellín'],
  ['a Vietnamese compound', 'Công ty Thực ph{ấ|ẩ}m Hương Sen', 'Công ty Thực phẩm Hương Sen'],
  ['a lowercase local part', '{I||l}gunderson@example.com', 'lgunderson@example.com'],
  ['an abbreviation in capitals', 'Phase 4, G.{l|I}.D.C.', 'Phase 4, G.I.D.C.'],
  ['a capitalized name', 'Christina {l|I}oannou', 'Christina Ioannou'],
  ['a frequent top-level domain', 'www.example.{c|e}u', 'www.example.eu'],
  ['two listed words', 'SENIO{R|R }MANAGER', 'SENIOR MANAGER'],
])('chooses the runner-up that gives %s', (description, row, text) => {
  expect(readText(row)).toBe(text);
});

test('keeps a digit although another number has its runner-up', () => {
  expect(readText('206 5{6|5}5 0101', '206 555 0102')).toBe('206 565 0101');
});

test('chooses the runner-up that the card repeats', () => {
  expect(readText('Zorva{m|n}ta', 'www.zorvanta.com')).toBe('Zorvanta');
});

test.each([
  ['+48 601 555 214', '{Ž|Ż}uraw', 'Żuraw'],
  ['www.example.com.br', 'Jo{ä|ã}o', 'João'],
  ['+90 216 555 14 03', 'DEM{i|İ}R', 'DEMİR'],
  ['Tidewell GmbH', 'Wei{B|ß}', 'Weiß'],
  ['+420 605 555 012', '{Ž|Ż}uraw', 'Žuraw'],
])('on a card with "%s", reads %s as %s', (otherRow, row, text) => {
  expect(readText(row, otherRow)).toBe(text);
});

test('chooses the runner-up with the likelier spelling in a word that no list holds', () => {
  expect(readText('Zelvanta Hydro{q|p}onics')).toBe('Zelvanta Hydroponics');
});

test('keeps a rare spelling that was read with confidence', () => {
  expect(readText('Hydro{q||p}onics')).toBe('Hydroqonics');
});
