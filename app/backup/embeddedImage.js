const DATA_URI_PREFIX = 'data:image/jpeg;base64,';
const DATA_URI_PATTERN = /^\s*data:[^,]{0,100};base64,/i;
const JPEG_START_MARKER = '\xff\xd8\xff';
const JPEG_END_MARKER = '\xff\xd9';
const MAX_REFERENCE_LENGTH = 2048;
// A URI scheme other than data:, a path separator at the start, or a file extension.
const REFERENCE_PATTERN = /^(?!data:|\/9j\/)([a-z][a-z\d+.-]*:|\.*[/\\]|.*\.\w+$)/i;

export const createDataUri = (base64) => DATA_URI_PREFIX + base64;

/** True if `value` names a file elsewhere, as a path or a URL, and holds no image data. */
export const isImageReference = (value) =>
  value.length <= MAX_REFERENCE_LENGTH && REFERENCE_PATTERN.test(value);

/**
 * Returns the canonical base64 text of the JPEG in `value`, a data URI or bare base64. Returns
 * null if `value` is not base64, not a JPEG, or a JPEG without its end.
 */
export function extractJpegBase64(value) {
  const base64 = value.replace(DATA_URI_PATTERN, '');
  let binary;
  try {
    binary = atob(base64);
  } catch {
    return null;
  }
  if (!binary.startsWith(JPEG_START_MARKER) || binary.lastIndexOf(JPEG_END_MARKER) < 0) return null;
  // iOS cannot decode base64 that lacks its padding. Encoding only the last group is much faster
  // than encoding the whole image.
  const groupCount = Math.ceil(binary.length / 3);
  const isCanonical =
    base64.length === groupCount * 4 && base64.endsWith(btoa(binary.slice(groupCount * 3 - 3)));
  return isCanonical ? base64 : btoa(binary);
}
