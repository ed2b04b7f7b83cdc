/** Returns the text of `bytes`, or null if `charset` is unknown or `bytes` are not valid in it. */
export function decodeCharset(bytes, charset) {
  // The TextDecoder of the phone reads only UTF-8. These tables load on first use.
  const { TextDecoder } = require('@exodus/bytes/encoding.js');
  try {
    return new TextDecoder(charset, { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}
