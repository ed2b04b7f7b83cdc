import { collapseWhitespace } from '../../../utils/text';
import { hasListMarker, removeListMarker } from '../../highlights';
import { findDateRange } from './findDateRange';

/**
 * A line of pasted text, without its list marker.
 * @typedef {object} Line
 * @property {string} text
 * @property {string[]} cells The parts between tabs, wide gaps and separators such as " | ".
 * @property {boolean} isMarked True if it had a list marker.
 * @property {string} [marker] That marker, or ''.
 * @property {boolean} [isMarkerAttached] True if no space followed the marker.
 * @property {boolean} isAfterBlankLine
 * @property {?object} dateRange A result of `findDateRange`.
 * @property {string} [organizationUrl] See `readOrganizationLines`.
 * @property {boolean} [startsEntry] See `joinWrappedTitles`.
 */

const CELL_SEPARATOR_PATTERN = /\t+| {2,}|\s[|·•◆❖]\s|\s[|·•]$/;
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const LIGATURE_PATTERN = /[\ufb00-\ufb06]/g;
const RULE_PATTERN = /^[\s=_~*#|–—-]*$/;
const PAGE_NUMBER_PATTERN = /^(?:page \d+(?: of \d+)?|\d ?\/ ?\d)$/i;

function cleanText(text) {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(LIGATURE_PATTERN, (ligature) => ligature.normalize('NFKC'))
    .replace(/^#+ |\*\*/gm, '');
}

const splitCells = (text) =>
  text.split(CELL_SEPARATOR_PATTERN).map(collapseWhitespace).filter(Boolean);

/** @returns {Line[]} */
export function splitLines(pastedText) {
  const lines = [];
  // Some PDF readers copy a marker as a line of its own.
  let pendingMarker = '';
  let isAfterBlankLine = false;
  for (const rawLine of cleanText(pastedText).split(/\r\n|[\r\n\f\v\u2028\u2029]/)) {
    const marker = hasListMarker(rawLine) ? rawLine.trim()[0] : pendingMarker;
    const content = removeListMarker(rawLine);
    if (!content) pendingMarker = marker;
    if (!rawLine.trim()) isAfterBlankLine = true;
    if (RULE_PATTERN.test(content) || PAGE_NUMBER_PATTERN.test(content)) continue;
    const text = collapseWhitespace(content);
    lines.push({
      text,
      cells: splitCells(content),
      isMarked: Boolean(marker),
      marker,
      isMarkerAttached: Boolean(marker) && rawLine.trim() === marker + content,
      isAfterBlankLine,
      dateRange: findDateRange(text),
    });
    pendingMarker = '';
    isAfterBlankLine = false;
  }
  return lines;
}

/** Appends the next line of a wrapped paragraph. A line that ends in a hyphen broke inside a word. */
export const joinWrappedText = (text, nextLine) =>
  `${text}${!text || /\p{L}-$/u.test(text) ? '' : ' '}${nextLine}`;
