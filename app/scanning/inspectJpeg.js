const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
// Baseline, extended and progressive frames.
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];

const readUint16 = (bytes, offset) => bytes[offset] * 256 + bytes[offset + 1];

/** Searches backwards, because a motion photo appends its video after the marker. */
function hasEndMarker(bytes, scanOffset) {
  let offset = bytes.lastIndexOf(END_OF_IMAGE);
  while (offset > scanOffset && bytes[offset - 1] !== MARKER_PREFIX) {
    offset = bytes.lastIndexOf(END_OF_IMAGE, offset - 1);
  }
  return offset > scanOffset;
}

/**
 * Returns { width, height, isTruncated } of a JPEG without decoding it, or null for other `bytes`.
 * Decoders fill in the missing rows of a truncated JPEG and report no error.
 */
export function inspectJpeg(bytes) {
  if (bytes[0] !== MARKER_PREFIX || bytes[1] !== START_OF_IMAGE) return null;
  let size = null;
  let offset = 2;
  while (bytes[offset] === MARKER_PREFIX) {
    const marker = bytes[offset + 1];
    if (marker === START_OF_SCAN) {
      return size && { ...size, isTruncated: !hasEndMarker(bytes, offset) };
    }
    if (START_OF_FRAME_MARKERS.includes(marker)) {
      size = { width: readUint16(bytes, offset + 7), height: readUint16(bytes, offset + 5) };
    }
    const isPadding = marker === MARKER_PREFIX;
    offset += isPadding ? 1 : 2 + readUint16(bytes, offset + 2);
  }
  return null;
}
