import { decodeCharset, decodeDeclaredCharset } from '../../contacts/importing/decodeCharset';
import { detectCharset } from './detectCharset';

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

/**
 * Returns the text of the `bytes` of a code's segment under the ECI assignment number `eci`. Bytes
 * of an unknown charset become U+FFFD, since a guess would count as an exact value.
 */
export function decodeSegment(bytes, eci) {
  const utf8Text = new TextDecoder().decode(bytes);
  if (eci in ECI_CHARSETS) return decodeCharset(bytes, ECI_CHARSETS[eci]) ?? utf8Text;
  if (!utf8Text.includes('\ufffd')) return utf8Text;
  const charset = detectCharset(bytes);
  return decodeDeclaredCharset(bytes) ?? (charset && decodeCharset(bytes, charset)) ?? utf8Text;
}
