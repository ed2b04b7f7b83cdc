const DATA_URI_PATTERN = /^\s*data:[^,]{0,100};base64,/i;
const IMAGE_FORMATS = [
  { extension: 'jpg', mimeType: 'image/jpeg', signature: '\xff\xd8\xff', endMarker: '\xff\xd9' },
  {
    extension: 'png',
    mimeType: 'image/png',
    signature: '\x89PNG\r\n\x1a\n',
    endMarker: 'IEND\xae\x42\x60\x82',
  },
];
const MAX_REFERENCE_LENGTH = 2048;
// A URI scheme other than data:, a path separator at the start, or a file extension.
const REFERENCE_PATTERN = /^(?!data:|\/9j\/)([a-z][a-z\d+.-]*:|\.*[/\\]|.*\.\w+$)/i;

/**
 * A complete JPEG or PNG file. `base64` is padded and has no white space.
 * @typedef {{ base64: string, extension: string, mimeType: string }} EmbeddedImage
 */

export const createDataUri = ({ mimeType, base64 }) => `data:${mimeType};base64,${base64}`;

/** Returns an upper bound of the length of the data URI of an image file of `byteCount` bytes. */
export const getDataUriLength = (byteCount) =>
  'data:image/jpeg;base64,'.length + Math.ceil(byteCount / 3) * 4;

/** True if `value` names a file elsewhere, as a path or a URL, and holds no image data. */
export const isImageReference = (value) =>
  value.length <= MAX_REFERENCE_LENGTH && REFERENCE_PATTERN.test(value);

/**
 * Returns the EmbeddedImage in `value`, a data URI or bare base64. Returns null if `value` is not
 * base64, has another format, or is truncated.
 */
export function parseEmbeddedImage(value) {
  const base64 = value.replace(DATA_URI_PATTERN, '');
  let binary;
  try {
    binary = atob(base64);
  } catch {
    return null;
  }
  const format = IMAGE_FORMATS.find(({ signature }) => binary.startsWith(signature));
  if (!format || binary.lastIndexOf(format.endMarker) < 0) return null;
  // iOS cannot decode base64 that lacks its padding. Encoding only the last group is much faster
  // than encoding the whole image.
  const groupCount = Math.ceil(binary.length / 3);
  const isCanonical =
    base64.length === groupCount * 4 && base64.endsWith(btoa(binary.slice(groupCount * 3 - 3)));
  const { extension, mimeType } = format;
  return { base64: isCanonical ? base64 : btoa(binary), extension, mimeType };
}

/** Returns the EmbeddedImage at `path` in the document directory, or null if missing or damaged. */
export const readStoredImage = (files, path) =>
  files.readBase64(files.getDocumentUri(path)).then(parseEmbeddedImage, () => null);
