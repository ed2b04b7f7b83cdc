const DECLARED_CHARSET_PATTERN = /;CHARSET="?(?!utf-?8)([\w-]+)/i;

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

/** Outlook writes a vCard in the charset that its properties declare. Returns null without one. */
export function decodeDeclaredCharset(bytes) {
  const charset = DECLARED_CHARSET_PATTERN.exec(new TextDecoder().decode(bytes))?.[1];
  return charset ? decodeCharset(bytes, charset) : null;
}
