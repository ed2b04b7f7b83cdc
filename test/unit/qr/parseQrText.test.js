import fc from 'fast-check';

import { parseQrText } from '../../../app/scanning/qr/parseQrText';

test.each(['2.1', '3.0', '4.0'])('a vCard %s gives its fields', (version) => {
  const text = `BEGIN:VCARD\nVERSION:${version}\nFN:Wen Calloway\nTEL;TYPE=CELL:+44 7700 900142\nEND:VCARD`;

  expect(parseQrText(text).fields).toMatchObject({
    fullName: 'Wen Calloway',
    phoneLabels: { '+44 7700 900142': 'mobile' },
  });
});

test('a MECARD gives its fields', () => {
  const text = String.raw`MECARD:N:Calloway,Wen;ORG:Tide\; Well;TEL:+447700900142;EMAIL:wen@tidewell.example;URL:https\://tidewell.example;ADR:,,4 Quay St,Leeds,,LS1 4AB,;;`;

  expect(parseQrText(text).fields).toMatchObject({
    fullName: 'Wen Calloway',
    company: 'Tide; Well',
    phones: ['+447700900142'],
    emails: ['wen@tidewell.example'],
    website: 'https://tidewell.example',
    address: '4 Quay St, Leeds, LS1 4AB',
  });
});

test.each([
  ['mailto:wen+fair%40tidewell.example?subject=Hello', { emails: ['wen+fair@tidewell.example'] }],
  ['TEL:+44%207700%20900142', { phones: ['+44 7700 900142'] }],
])('%s gives its value', (text, fields) => {
  expect(parseQrText(text).fields).toMatchObject(fields);
});

test('a web address is a link', () => {
  expect(parseQrText(' https://tidewell.example/wen ')).toEqual({
    link: 'https://tidewell.example/wen',
  });
});

test.each([
  'WIFI:S:Guest;T:WPA;P:secret;;',
  'javascript:alert(1)',
  'Lot 4471',
  'tel:none',
  'MECARD:;;',
  '',
])('"%s" holds no contact details', (text) => {
  expect(parseQrText(text)).toBeNull();
});

test('a vCard whose lines are all indented is read', () => {
  const text = 'BEGIN:VCARD\n  VERSION:3.0\n  FN:Jo Doe\n  TEL:030 5550 1234\n  END:VCARD';

  expect(parseQrText(text).fields).toMatchObject({ fullName: 'Jo Doe', phones: ['030 5550 1234'] });
});

test('an unescaped semicolon does not end a MECARD value', () => {
  expect(parseQrText('MECARD:N:Doe;Jo;ORG:Hale; Orr;;').fields).toMatchObject({
    fullName: 'Jo Doe',
    company: 'Hale; Orr',
  });
});

test('a value in an unknown charset is left out', () => {
  expect(parseQrText('MECARD:N:M\ufffdller,Jo;TEL:030 5550 1234;;').fields).toMatchObject({
    fullName: '',
    phones: ['030 5550 1234'],
  });
});

test('no text makes the parser throw', () => {
  const prefix = fc.constantFrom('', 'MECARD:', 'MECARD:N:', 'mailto:', 'tel:%', 'BEGIN:VCARD\n');
  fc.assert(
    fc.property(prefix, fc.string({ unit: 'grapheme' }), (start, rest) => {
      expect(() => parseQrText(start + rest)).not.toThrow();
    }),
    { seed: 1, numRuns: 200 },
  );
});
