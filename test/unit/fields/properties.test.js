import fc from 'fast-check';
import { isEmail, parseWebsite } from '../../../app/contacts/links';
import { classifyLines } from '../../../app/scanning/fields/classifyLines';
import { createColumn } from './classifyRows';

const OPTIONS = { seed: 7, numRuns: 100 };
const FRAGMENTS = `Nora Lindqvist Dr. PhD Manager of Tidewell Ltd GmbH Co. Street Suite 12 97301 OR
  Tel Fax: F +44 (0) 555-0134 0171 ext. / | , - @ . ( ) & www. example .com https:// nora@ 王小明 公司
  Address: E-mail O l 8.00 © İ ß \ue000 \ue002 김 Ольга`.split(/\s+/);
const ROWS = [
  '## Nora Lindqvist',
  'Sales Director',
  'Research Department',
  '# Tidewell',
  'Tidewell Marine GmbH',
  'We move your business',
  '410 Quarry Road',
  'Salem, OR 97301',
  'Hafenstraße 4 · 24103 Kiel',
  '503-555-0142 | Fax 503-555-0143',
  'VAT 255501234',
  'nora@tidewell.com',
  'www.tidewell.com',
  'www.example.org',
  'Boats • Engines • Repairs',
];

const textArbitrary = fc.oneof(
  fc.fullUnicodeString(),
  fc
    .array(fc.tuple(fc.constantFrom(...FRAGMENTS), fc.constantFrom(' ', '')))
    .map((parts) => parts.flat().join('')),
);
const boxArbitrary = fc.record({
  x: fc.nat(600),
  y: fc.nat(300),
  width: fc.nat(600),
  height: fc.nat(80),
});
const linesArbitrary = fc.array(
  fc.record({ text: textArbitrary, box: boxArbitrary, confidence: fc.constantFrom(0.5, 1) }),
);
const cardArbitrary = fc.shuffledSubarray(ROWS).map((rows) => createColumn(rows));

const listWords = (text) => text.match(/[\p{L}\d]+/gu) ?? [];

function checkProperty(arbitrary, check) {
  fc.assert(
    fc.property(arbitrary, (lines) => check(classifyLines(lines), lines)),
    OPTIONS,
  );
}

test('gives one list of values per line for any text and boxes', () => {
  checkProperty(linesArbitrary, ({ lineValues }, lines) => {
    expect(lineValues).toHaveLength(lines.length);
  });
});

test('marks every email and website that the contact form rejects', () => {
  checkProperty(linesArbitrary, ({ fields, flaggedFields }) => {
    const invalidPaths = fields.emails.flatMap((email, index) =>
      isEmail(email) ? [] : [`emails.${index}`],
    );
    if (fields.website && !parseWebsite(fields.website)) invalidPaths.push('website');
    expect(flaggedFields).toEqual(expect.arrayContaining(invalidPaths));
  });
});

test('keeps every digit in the raw text', () => {
  const sortDigits = (text) => (text.match(/\d/g) ?? []).sort();
  checkProperty(linesArbitrary, ({ fields }, lines) => {
    expect(sortDigits(fields.rawText)).toEqual(sortDigits(lines.map(({ text }) => text).join('')));
  });
});

test('puts every word but a label in a field or in the notes', () => {
  checkProperty(cardArbitrary, ({ fields: { rawText, phoneLabels, ...fields } }, lines) => {
    const words = listWords(lines.map(({ text }) => text.replace('Fax', '')).join(' '));
    expect(listWords(Object.values(fields).flat().join(' '))).toEqual(
      expect.arrayContaining(words),
    );
  });
});

test('keeps icons out of every field', () => {
  checkProperty(linesArbitrary, ({ fields }) => {
    expect(JSON.stringify(fields)).not.toMatch(/[\ue000-\uf8ff]/);
  });
});

test('does not depend on the order of the lines', () => {
  checkProperty(cardArbitrary, ({ fields }, lines) => {
    expect(classifyLines([...lines].reverse()).fields).toEqual(fields);
  });
});
