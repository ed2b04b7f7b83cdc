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

function decodeUtf8(bytes) {
  const text = new TextDecoder().decode(bytes);
  return text.includes('\ufffd') ? null : text;
}

/**
 * Returns the `text` of the `bytes` of a code's segment under the ECI assignment number `eci`, and
 * whether it `hasGuessedCharset`. Bytes of an unknown charset become U+FFFD.
 */
export function decodeSegment(bytes, eci) {
  const declaredText =
    eci in ECI_CHARSETS
      ? decodeCharset(bytes, ECI_CHARSETS[eci])
      : (decodeUtf8(bytes) ?? decodeDeclaredCharset(bytes));
  if (declaredText !== null) return { text: declaredText, hasGuessedCharset: false };
  const charset = detectCharset(bytes);
  const text = (charset && decodeCharset(bytes, charset)) ?? new TextDecoder().decode(bytes);
  return { text, hasGuessedCharset: true };
}
