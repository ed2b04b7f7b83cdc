import { countUtf8Bytes } from './text';

/** `message` is user-facing text. */
export class TextEncodingError extends Error {}

const SAVE_AGAIN_ADVICE = 'Open the file and save it again with the encoding UTF-8.';
const SNIFFED_BYTE_COUNT = 512;

function describeOtherEncoding(bytes) {
  const [first, second] = bytes;
  const hasUtf16Mark = (first === 0xff && second === 0xfe) || (first === 0xfe && second === 0xff);
  const hasUtf16Letter = (first === 0) !== (second === 0) && bytes[2] * bytes[3] === 0;
  if (hasUtf16Mark || hasUtf16Letter) return `${SAVE_AGAIN_ADVICE} It is now in UTF-16.`;
  if (bytes.subarray(0, SNIFFED_BYTE_COUNT).includes(0))
    return 'Choose another file. This one doesn’t hold text.';
  return `${SAVE_AGAIN_ADVICE} It is now in an older one, such as Windows-1252, so some letters would be wrong.`;
}

/**
 * On a phone TextDecoder is a JavaScript polyfill that visits each byte, and the only native
 * decoder reads whole files. That one may replace invalid bytes, guess another encoding or drop a
 * byte order mark, so its `nativeText` counts only if it accounts for every one of `bytes`.
 */
export const isExactDecoding = (nativeText, bytes) =>
  countUtf8Bytes(nativeText) === bytes.length && !nativeText.includes('\ufffd');

function decodeUtf8(bytes, nativeText) {
  const hasByteOrderMark = bytes[0] === 0xef && bytes[1] === 0xbb && bytes[2] === 0xbf;
  const text = nativeText.replace(/^\ufeff/, '');
  if (isExactDecoding(text, bytes.subarray(hasByteOrderMark ? 3 : 0))) return text;
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new TextEncodingError(describeOtherEncoding(bytes), { cause });
  }
}

/**
 * Returns the UTF-8 text of `bytes`, without a byte order mark. Throws a TextEncodingError that
 * names the encoding of any other file. `nativeText`, the result of `files.readText` for the same
 * file, avoids the decoding of a large one.
 */
export function decodeText(bytes, nativeText = '') {
  const text = decodeUtf8(bytes, nativeText);
  // UTF-16 without a byte order mark is valid UTF-8 as long as its letters are ASCII.
  if (text.includes('\0')) throw new TextEncodingError(describeOtherEncoding(bytes));
  return text;
}
