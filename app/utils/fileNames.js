import sanitizeFileName from 'sanitize-filename';

// 50 code points take at most 200 bytes, which leaves a suffix within the 255-byte file name limit.
const MAX_STEM_LENGTH = 50;
const DEFAULT_STEM = 'Untitled';

/**
 * Returns "<stem><suffix>.<extension>", valid on every file system. `stem` is user text;
 * `suffix` and `extension` are trusted. "%" and "#" are replaced because they are URI syntax.
 */
export function createFileName(stem, extension, suffix = '') {
  const shortStem = Array.from(stem.normalize('NFC').replace(/\s+/g, ' ').trim())
    .slice(0, MAX_STEM_LENGTH)
    .join('');
  const safeStem = sanitizeFileName(shortStem, { replacement: '-' })
    .replace(/[%#]/g, '-')
    .replace(/^[.\s-]+|[.\s-]+$/g, '');
  return `${safeStem || DEFAULT_STEM}${suffix}.${extension}`;
}
