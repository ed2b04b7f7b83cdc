import sanitizeFileName from 'sanitize-filename';
import truncateBytes from 'truncate-utf8-bytes';
import { collapseWhitespace } from './text';

// Leaves room for a suffix and an extension within the 255-byte limit of a file name.
const MAX_STEM_BYTE_COUNT = 200;
const DEFAULT_STEM = 'Untitled';

/**
 * Returns "<stem><suffix>.<extension>", valid on every file system. `stem` is user text;
 * `suffix` and `extension` are trusted. "%" and "#" are replaced because they are URI syntax.
 */
export function createFileName(stem, extension, suffix = '') {
  const shortStem = truncateBytes(collapseWhitespace(stem.normalize('NFC')), MAX_STEM_BYTE_COUNT);
  const safeStem = sanitizeFileName(shortStem, { replacement: '-' })
    .replace(/[%#]/g, '-')
    .replace(/^[.\s-]+|[.\s-]+$/g, '');
  return `${safeStem || DEFAULT_STEM}${suffix}.${extension}`;
}

export const getFileName = (uri) => decodeURIComponent(uri.split('/').at(-1));
