import { decodeSegment } from '../../../app/scanning/qr/decodeSegment';

const NO_ECI = 26;
const toBytes = (byteText) => Uint8Array.from(Buffer.from(byteText, 'latin1'));

test.each([
  ['UTF-8', 'N:M\xc3\xbcller', 'N:Müller'],
  ['Latin-1', 'N:Concei\xe7\xe3o,\xc9lo\xefse', 'N:Conceição,Éloïse'],
  ['Windows-1252', 'N:O\x92Neill', 'N:O’Neill'],
  ['Shift JIS', 'N:\x97\xe9\x96\xd8,\x88\xea\x98Y', 'N:鈴木,一郎'],
  [
    'a declared charset',
    'FN;CHARSET=windows-1251:\xce\xeb\xe5\xe3',
    'FN;CHARSET=windows-1251:Олег',
  ],
])('bytes in %s without an ECI header are decoded', (_, byteText, expectedText) => {
  expect(decodeSegment(toBytes(byteText), NO_ECI)).toBe(expectedText);
});

test('an ECI header selects the charset', () => {
  expect(decodeSegment(toBytes('Pawe\xb3'), 4)).toBe('Paweł');
});

test.each([
  ['Windows-1251', 'N:\xce\xeb\xe5\xe3'],
  ['GBK', 'N:\xcd\xf5;\xce\xc4'],
  ['EUC-KR', 'N:\xb1\xe8\xb9\xce\xc1\xd8'],
])('undeclared %s does not become Latin letters', (_, byteText) => {
  expect(decodeSegment(toBytes(byteText), NO_ECI)).toContain('\ufffd');
});
