import { isEmail } from '../../../contacts/links';
import { hasNoLowercase, isPlaceName } from './classifyText';
import { isEmailOrPhone } from './interleavedColumns';
import { findKnownKind } from './splitSections';

const MAX_CONTACT_LINE_COUNT = 12;
const PHONE_PATTERN = /(?:\d[ ().-]*){9}/;

const getHeadingKind = (line) => (hasNoLowercase(line) ? findKnownKind(line) : null);

/** Returns the indexes of the lines from `startIndex` up to a blank line, or [] if none is near. */
function listBlockIndexes(lines, startIndex) {
  const lineCount = lines.slice(startIndex, startIndex + MAX_CONTACT_LINE_COUNT).indexOf('');
  return Array.from({ length: Math.max(0, lineCount) }, (_, offset) => startIndex + offset);
}

/** A town between blank lines is the person's own if the header has none and no other is found. */
function listTownIndexes(lines, headerLines) {
  const indexes = [...lines.keys()].filter(
    (index) =>
      !lines[index - 1] &&
      !lines[index + 1] &&
      lines[index].includes(',') &&
      isPlaceName(lines[index]),
  );
  return indexes.length === 1 && !headerLines.some(isPlaceName) ? indexes : [];
}

/**
 * Poppler's readers can copy contact details that stand beside other text after the first heading.
 * Returns `text` with those that the header lacks above that heading.
 */
export function raiseContactDetails(text) {
  const rawLines = text.split('\n');
  const lines = rawLines.map((line) => line.trim());
  const headingIndex = lines.findIndex(getHeadingKind);
  if (headingIndex < 0) return text;
  const header = lines.slice(0, headingIndex).join('\n');
  const isMissing = (line) => (isEmail(line) ? !header.includes('@') : !PHONE_PATTERN.test(header));
  // Under these headings they are already found, or belong to a referee.
  const endIndex = lines.findIndex((line) => ['contact', 'custom'].includes(findKnownKind(line)));
  const searchedLines = lines.slice(0, endIndex < 0 ? undefined : endIndex);
  const raisedIndexes = new Set(
    searchedLines.flatMap((line, index) =>
      index > headingIndex && isEmailOrPhone(line) && isMissing(line)
        ? listBlockIndexes(lines, index)
        : [],
    ),
  );
  const isInHeader = (line, index) => index < headingIndex || raisedIndexes.has(index);
  if (lines.filter(isInHeader).some(isEmailOrPhone))
    listTownIndexes(searchedLines, lines.filter(isInHeader)).forEach((index) =>
      raisedIndexes.add(index),
    );
  return [
    ...rawLines.filter(isInHeader),
    ...rawLines.filter((line, index) => !isInHeader(line, index)),
  ].join('\n');
}
