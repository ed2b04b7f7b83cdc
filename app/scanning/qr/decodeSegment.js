import { decodeCharset, decodeDeclaredCharset } from '../../contacts/importing/decodeCharset';

/** By the ECI assignment numbers of ISO/IEC 18004. UTF-8 (26) also stands for no ECI header. */
const ECI_CHARSETS = {
  1: 'iso-8859-1',
  3: 'iso-8859-1',
  4: 'iso-8859-2',
  7: 'iso-8859-5',
  9: 'iso-8859-7',
  11: 'iso-8859-9',
  15: 'iso-8859-13',
  17: 'iso-8859-15',
  20: 'shift_jis',
  21: 'windows-1250',
  22: 'windows-1251',
  23: 'windows-1252',
  25: 'utf-16be',
  28: 'big5',
  29: 'gbk',
  30: 'euc-kr',
};

// These patterns match bytes. Only Shift JIS starts adjacent characters with 0x81 to 0x9f.
const SHIFT_JIS_PATTERN = /[\x81-\x9f][\x40-\xfc] ?[\x81-\x9f]/;
// Western text has accented letters and a few signs, at most two in a row and then within a word.
const NON_WESTERN_PATTERN =
  /(?![\x92\x96\xa0\xaa\xb0\xb7\xba])[\x80-\xbf]|[\x80-\xff]{3}|(?<![a-z])[\x80-\xff]{2}(?![a-z])/i;

/** The standard's default is Latin-1, and Japanese generators write Shift JIS without a header. */
function decodeUndeclaredCharset(bytes) {
  const byteText = String.fromCharCode(...bytes);
  if (SHIFT_JIS_PATTERN.test(byteText)) return decodeCharset(bytes, 'shift_jis');
  return NON_WESTERN_PATTERN.test(byteText) ? null : decodeCharset(bytes, 'windows-1252');
}

/**
 * Returns the text of the `bytes` of a code's segment under the ECI assignment number `eci`. Bytes
 * of an unknown charset become U+FFFD, since a guess would count as an exact value.
 */
export function decodeSegment(bytes, eci) {
  const utf8Text = new TextDecoder().decode(bytes);
  if (eci in ECI_CHARSETS) return decodeCharset(bytes, ECI_CHARSETS[eci]) ?? utf8Text;
  if (!utf8Text.includes('\ufffd')) return utf8Text;
  return decodeDeclaredCharset(bytes) ?? decodeUndeclaredCharset(bytes) ?? utf8Text;
}
