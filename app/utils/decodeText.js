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
 * Returns the UTF-8 text of `bytes`, without a byte order mark. Throws a TextEncodingError that
 * names the encoding of any other file.
 */
export function decodeText(bytes) {
  let text;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new TextEncodingError(describeOtherEncoding(bytes), { cause });
  }
  // UTF-16 without a byte order mark is valid UTF-8 as long as its letters are ASCII.
  if (text.includes('\0')) throw new TextEncodingError(describeOtherEncoding(bytes));
  return text;
}
