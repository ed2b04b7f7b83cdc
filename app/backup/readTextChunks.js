import { isExactDecoding } from '../utils/decodeText';
import { createNotBackupError } from './errors';

// Below this size, writing a scratch file costs more than decoding in JavaScript.
const MIN_NATIVE_BYTE_COUNT = 16 * 1024;
const MAX_CHARACTER_BYTE_COUNT = 4;

const isContinuationByte = (byte) => (byte & 0xc0) === 0x80;

/** Returns the index at which the last character of `bytes` starts, if it may be incomplete. */
function findSplitIndex(bytes) {
  if (bytes.at(-1) < 0x80) return bytes.length;
  const minIndex = Math.max(0, bytes.length - MAX_CHARACTER_BYTE_COUNT);
  let index = bytes.length - 1;
  while (index > minIndex && isContinuationByte(bytes[index])) index -= 1;
  return index;
}

function concatenateBytes(first, second) {
  if (first.length === 0) return second;
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

function decodeStrictly(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
  } catch (cause) {
    throw createNotBackupError('This one isn’t UTF-8 text.', { cause });
  }
}

async function decodeThroughFile(files, scratchUri, bytes) {
  await files.writeBytes(scratchUri, bytes);
  const text = await files.readText(scratchUri).catch(() => '');
  return isExactDecoding(text, bytes) ? text : decodeStrictly(bytes);
}

/**
 * Yields {text, byteCount} for consecutive parts of the UTF-8 file at `uri`, without its byte order
 * mark. Writes to `scratchUri` and removes it.
 */
export async function* readTextChunks(files, uri, scratchUri) {
  let remainder = new Uint8Array(0);
  let isAtStart = true;
  let hasScratchFile = false;
  try {
    for await (const chunk of files.readChunks(uri)) {
      const bytes = concatenateBytes(remainder, chunk);
      const completeBytes = bytes.subarray(0, findSplitIndex(bytes));
      remainder = bytes.slice(completeBytes.length);
      const isLarge = completeBytes.length >= MIN_NATIVE_BYTE_COUNT;
      hasScratchFile ||= isLarge;
      const text = isLarge
        ? await decodeThroughFile(files, scratchUri, completeBytes)
        : decodeStrictly(completeBytes);
      yield { text: isAtStart ? text.replace(/^\ufeff/, '') : text, byteCount: chunk.length };
      isAtStart &&= text === '';
    }
    // A JSON object ends in ASCII, so the parser reports a file that ends in anything else.
    if (remainder.length > 0) yield { text: new TextDecoder().decode(remainder), byteCount: 0 };
  } finally {
    if (hasScratchFile) await Promise.allSettled([files.remove(scratchUri)]);
  }
}
