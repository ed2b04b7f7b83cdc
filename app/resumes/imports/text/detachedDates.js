import { joinNonEmpty } from '../../../utils/text';
import { LIST_KINDS } from '../../sections';
import { isPlaceName } from './classifyText';
import { splitEntries } from './splitEntries';

// A PDF reader may copy the right margin, with places and dates, some lines or even some sections
// after the names beside it. Their order still holds, so the values are matched by counting.

export const UNDATED_KINDS = ['summary', ...LIST_KINDS];

export const isDatesOnly = ({ text, dateRange }) => dateRange?.text === text;

const isDetached = (line, index, lines) =>
  isDatesOnly(line) ||
  (!line.isMarked && isPlaceName(line.text) && lines.slice(index + 1, index + 3).some(isDatesOnly));

const omitDetached = (lines) => lines.filter((line, index) => !isDetached(line, index, lines));

/** Returns the section's blocks with its detached values in order, or null if the counts differ. */
export function splitWithDetachedDates(lines, sectionKind) {
  const blocks = splitEntries(omitDetached(lines), sectionKind);
  const undatedBlocks = blocks.filter(({ dates }) => !dates);
  if (undatedBlocks.length !== lines.filter(isDatesOnly).length) return null;
  for (const line of lines.filter(isDetached)) {
    const [block] = undatedBlocks;
    if (isDatesOnly(line)) undatedBlocks.shift().dates = line.dateRange.fields;
    else block.place = joinNonEmpty([block.place, line.text], ', ');
  }
  return blocks;
}

/** Returns the number of entries without dates, less the number of detached dates. */
function countMissingDates({ kind, lines }) {
  const blocks = UNDATED_KINDS.includes(kind) ? [] : splitEntries(omitDetached(lines), kind);
  return blocks.filter(({ dates }) => !dates).length - lines.filter(isDatesOnly).length;
}

function moveFirstDates(fromLines, toLines) {
  const movedLines = fromLines.filter(isDetached);
  for (const line of movedLines.slice(0, movedLines.findIndex(isDatesOnly) + 1)) {
    toLines.push(...fromLines.splice(fromLines.indexOf(line), 1));
  }
}

/** Moves a section's surplus dates to the nearest entries above it that have none. */
export function returnDetachedDates(allSections) {
  const sections = allSections.map((section) => ({ ...section, lines: [...section.lines] }));
  // The lines of a section, once for each date that it lacks.
  let vacancies = [];
  for (const section of sections) {
    const missingCount = countMissingDates(section);
    if (missingCount < 0) {
      vacancies.slice(missingCount).forEach((lines) => moveFirstDates(section.lines, lines));
      vacancies = [];
    } else vacancies.push(...Array(missingCount).fill(section.lines));
  }
  return sections;
}
