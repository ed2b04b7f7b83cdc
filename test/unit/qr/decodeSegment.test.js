import { decodeSegment } from '../../../app/scanning/qr/decodeSegment';

const NO_ECI = 26;
const toBytes = (byteText) => Uint8Array.from(Buffer.from(byteText, 'latin1'));

test.each([
  ['UTF-8', 'N:M\xc3\xbcller', 'N:Müller'],
  ['Latin-1', 'N:Concei\xe7\xe3o,\xc9lo\xefse', 'N:Conceição,Éloïse'],
  ['Windows-1252', 'N:O\x92Neill', 'N:O’Neill'],
  ['Shift JIS', 'N:\x97\xe9\x96\xd8,\x88\xea\x98Y', 'N:鈴木,一郎'],
  ['Windows-1251', 'N:\xcf\xee\xef\xee\xe2\xe0,\xc8\xf0\xe8\xed\xe0', 'N:Попова,Ирина'],
  [
    'GBK beside a Chinese number',
    'N:\xc0\xee,\xc3\xf7;TEL:+8613800138000',
    'N:李,明;TEL:+8613800138000',
  ],
  [
    'GBK with a company form',
    'ORG:\xd4\xb6\xc9\xbd\xbf\xc6\xbc\xbc\xd3\xd0\xcf\xde\xb9\xab\xcb\xbe',
    'ORG:远山科技有限公司',
  ],
  [
    'EUC-KR beside a Korean number',
    'N:\xb1\xe8\xb9\xce\xc1\xd8;TEL:010-5550-0142',
    'N:김민준;TEL:010-5550-0142',
  ],
  [
    'EUC-KR of some length',
    'N:\xb1\xe8\xb9\xce\xc1\xd8;ORG:\xc7\xd1\xba\xfb\xc0\xfc\xc0\xda \xc1\xd6\xbd\xc4\xc8\xb8\xbb\xe7',
    'N:김민준;ORG:한빛전자 주식회사',
  ],
  [
    'a declared charset',
    'FN;CHARSET=windows-1251:\xce\xeb\xe5\xe3',
    'FN;CHARSET=windows-1251:Олег',
  ],
])('bytes in %s without an ECI header are decoded', (_, byteText, expectedText) => {
  expect(decodeSegment(toBytes(byteText), NO_ECI).text).toBe(expectedText);
});

test('an ECI header selects the charset', () => {
  expect(decodeSegment(toBytes('Pawe\xb3'), 4)).toEqual({
    text: 'Paweł',
    hasGuessedCharset: false,
  });
});

test.each([
  ['Windows-1251', 'N:\xce\xeb\xe5\xe3'],
  ['GBK', 'N:\xcd\xf5;\xce\xc4'],
  ['EUC-KR', 'N:\xb1\xe8\xb9\xce\xc1\xd8'],
  ['Windows-1253', 'N:\xd0\xe1\xf0\xe1\xe4\xdc\xea\xe7\xf2,\xcd\xe9\xea\xfc\xeb\xe1\xef\xf2'],
  [
    'EUC-JP',
    'N:\xce\xeb\xcc\xda,\xb0\xec\xcf\xba;ORG:\xc0\xc4\xcd\xd5\xbe\xa6\xbb\xf6\xb3\xf4\xbc\xb0\xb2\xf1\xbc\xd2',
  ],
])('undeclared %s is not guessed without enough evidence', (_, byteText) => {
  expect(decodeSegment(toBytes(byteText), NO_ECI).text).toContain('\ufffd');
});

test.each([
  [false, 'UTF-8', 'N:M\xc3\xbcller'],
  [false, 'a declared charset', 'FN;CHARSET=windows-1250:Dvo\xf8\xe1k'],
  [true, 'an undeclared charset', 'FN:Dvo\xf8\xe1k'],
])('hasGuessedCharset is %s for %s', (expected, _, byteText) => {
  expect(decodeSegment(toBytes(byteText), NO_ECI).hasGuessedCharset).toBe(expected);
});
