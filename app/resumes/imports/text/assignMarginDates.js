import { sumBy } from '../../../utils/numbers';
import { ORGANIZATION_KINDS } from '../../sections';

// Poppler copies dates at the far margin as lines of their own, in order but possibly some entries
// or sections late. Our templates print dates there only if every entry of the section has them.

/**
 * @typedef {object} DatedSection
 * @property {string} kind
 * @property {object[]} leadingDates Results of `findDateRange` that were copied above its first entry.
 * @property {{ entry: object, dates: ?object, laterDates: object[] }[]} results Each entry with the
 *   date fields beside its name, and with the ranges that were copied below it.
 */

// A name that wraps is followed by its dates in any section.
const MIN_WRAPPED_LENGTH = 45;

const countUndated = ({ results }) => results.filter(({ dates }) => !dates).length;
const countLaterDates = ({ results }) => sumBy(results, ({ laterDates }) => laterDates.length);

/** The lower the rank, the likelier the section has no dates at the margin. */
function rankSection(section) {
  const hasInlineDates = ({ entry, dates }) => dates && entry.heading.length < MIN_WRAPPED_LENGTH;
  if (section.results.some(hasInlineDates)) return 0;
  if (countLaterDates(section) >= countUndated(section)) return 3;
  return ORGANIZATION_KINDS.includes(section.kind) ? 2 : 1;
}

/** Returns the sections that account for the entries for which no dates were copied. */
function findUndatedSections(sections) {
  let surplusCount = sumBy(
    sections,
    (section) => countUndated(section) - countLaterDates(section) - section.leadingDates.length,
  );
  const candidates = [...sections]
    .reverse()
    .sort((a, b) => rankSection(a) - rankSection(b) || countUndated(b) - countUndated(a));
  const undatedSections = [];
  for (const section of candidates) {
    if (countUndated(section) > surplusCount) continue;
    surplusCount -= countUndated(section);
    undatedSections.push(section);
  }
  return undatedSections;
}

/**
 * Assigns the date fields of each entry in `sections`. Returns the ranges that belong to no entry.
 * @param {DatedSection[]} sections
 */
export function assignMarginDates(sections) {
  const undatedSections = findUndatedSections(sections);
  const undatedEntries = [];
  const unassignedDates = [];
  const assignRange = (range) => {
    if (undatedEntries.length > 0) Object.assign(undatedEntries.shift(), range.fields);
    else unassignedDates.push(range);
  };
  for (const section of sections) {
    section.leadingDates.forEach(assignRange);
    for (const { entry, dates, laterDates } of section.results) {
      if (dates) Object.assign(entry, dates);
      else if (!undatedSections.includes(section)) undatedEntries.push(entry);
      laterDates.forEach(assignRange);
    }
  }
  return unassignedDates;
}
