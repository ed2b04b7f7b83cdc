import { ENTRY_MARKER, ROLE_MARKER } from '../../printedMarks';
import { ORGANIZATION_KINDS } from '../../sections';
import { assignMarginDates } from './assignMarginDates';
import { isDatesOnly, UNDATED_KINDS } from './detachedDates';
import { canWrap, endsSentence } from './lineFeatures';
import { MIN_TEXT_WRAP_LENGTH, readMarkedEntries } from './readMarkedEntries';

const BLOCK_MARKERS = [ENTRY_MARKER, ROLE_MARKER];
// Letters differ in width, so a full line can have fewer of them than the longest one.
const FULL_LINE_SHARE = 0.85;

const getFirstLine = ({ lines }) => lines.find((line) => line.isMarked || !isDatesOnly(line));
const isMarkedSection = (section) =>
  !UNDATED_KINDS.includes(section.kind) && getFirstLine(section)?.marker === ENTRY_MARKER;

/** Dates right below an entry's first line are its own, and one date can end a wrapped paragraph. */
function isMarginDates(line, index, lines) {
  if (!isDatesOnly(line) || line.isMarked) return false;
  if (index === 0 || line.isAfterBlankLine) return true;
  const previousLine = lines[index - 1];
  const { endDate, current } = line.dateRange.fields;
  const isWrapped =
    !endDate &&
    !current &&
    canWrap(previousLine, line, MIN_TEXT_WRAP_LENGTH) &&
    !endsSentence(previousLine.text);
  return !isWrapped && previousLine.marker !== ENTRY_MARKER;
}

/** Other resumes use the marker for highlights or lists, but not for an organization alone. */
function isOwnText(sections) {
  const firstSection = sections.find(
    (section) => ORGANIZATION_KINDS.includes(section.kind) && getFirstLine(section),
  );
  if (!firstSection) return sections.some(isMarkedSection);
  const isPlainList = firstSection.lines.every(({ marker }) => marker === ENTRY_MARKER);
  return isMarkedSection(firstSection) && !isPlainList;
}

/** Our markers stand apart from their text, so an attached one is the user's, on a wrapped line. */
function restoreAttachedMarkers(lines) {
  if (getFirstLine({ lines }).isMarkerAttached) return lines;
  return lines.map((line) =>
    line.isMarkerAttached && BLOCK_MARKERS.includes(line.marker)
      ? { ...line, text: line.marker + line.text, isMarked: false, marker: '' }
      : line,
  );
}

/** Returns { blocks, leadingDates }, with one block of { lines, laterDates } for each entry. */
function splitAtMarkers(sectionLines) {
  const blocks = [];
  const leadingDates = [];
  sectionLines.forEach((line, index) => {
    if (BLOCK_MARKERS.includes(line.marker)) blocks.push({ lines: [], laterDates: [] });
    if (isMarginDates(line, index, sectionLines))
      (blocks.at(-1)?.laterDates ?? leadingDates).push(line.dateRange);
    else blocks.at(-1).lines.push(line);
  });
  return { blocks, leadingDates };
}

function getWrapLength(sections) {
  const longestLength = sections
    .flatMap(({ lines }) => lines)
    .reduce((length, { text }) => Math.max(length, text.length), 0);
  return Math.max(MIN_TEXT_WRAP_LENGTH, longestLength * FULL_LINE_SHARE);
}

/** A list has no dates of its own, so those among its lines belong to entries above it. */
function readSection(section, wrapLength) {
  const { kind, lines } = section;
  if (isMarkedSection(section)) {
    const { blocks, leadingDates } = splitAtMarkers(restoreAttachedMarkers(lines));
    const results = readMarkedEntries(blocks, kind, wrapLength);
    return { ...section, lines: [], leadingDates, results };
  }
  const isList = UNDATED_KINDS.includes(kind) || getFirstLine(section)?.isMarked;
  const dateLines = new Set(isList ? lines.filter(isMarginDates) : []);
  return {
    ...section,
    lines: lines.filter((line) => !dateLines.has(line)),
    leadingDates: Array.from(dateLines, ({ dateRange }) => dateRange),
    results: [],
  };
}

/**
 * Reads the entries that our templates printed. Returns { sections, unassignedLines }, where each
 * section has those `entries` and its remaining `lines`, or null for the text of another resume.
 */
export function parseMarkedSections(allSections) {
  if (!isOwnText(allSections)) return null;
  const wrapLength = getWrapLength(allSections.filter(isMarkedSection));
  const datedSections = allSections.map((section) => readSection(section, wrapLength));
  const unassignedDates = assignMarginDates(datedSections);
  return {
    sections: datedSections.map(({ results, leadingDates, ...section }) => ({
      ...section,
      entries: results.map(({ entry }) => entry),
    })),
    unassignedLines: unassignedDates.map(({ text }) => text),
  };
}
