import { formatCount, joinNonEmpty } from '../../../utils/text';
import { ORGANIZATION_KINDS } from '../../sections';
import { assembleResume, ResumeImportError } from '../importedResume';
import { returnDetachedDates } from './detachedDates';
import { gatherSideColumn } from './gatherSideColumn';
import { hasNoteSeparator } from './lineFeatures';
import { parseEntries } from './parseEntries';
import { parseHeader } from './parseHeader';
import { parseLanguages, parseSkills } from './parseLists';
import { parseMarkedSections } from './parseMarkedSections';
import { parseSideSection } from './parseSideSection';
import { readOrganizationLines } from './readOrganizationLines';
import { restoreReadingOrder } from './restoreReadingOrder';
import { separateColumns } from './separateColumns';
import { joinWrappedText, splitLines } from './splitLines';
import { splitSections } from './splitSections';

/**
 * What was found in a resume's text, for the user to review.
 * @typedef {object} ParsedResume
 * @property {object} personal
 * @property {string} summary
 * @property {?string} language
 * @property {{ id: string, title: string, entries: object[] }[]} sections
 * @property {string[]} unassignedLines
 */

export const MAX_RESUME_TEXT_LENGTH = 100_000;
const UNASSIGNED_SECTION = { id: 'unassigned', title: 'Unassigned text' };
const SECTION_PARSERS = { skill: parseSkills, language: parseLanguages };

function joinParagraphs(lines) {
  return lines.reduce(
    (summary, { text, isMarked }) =>
      isMarked ? joinNonEmpty([summary, `• ${text}`], '\n') : joinWrappedText(summary, text),
    '',
  );
}

/** A heading that repeats after a page break continues its section. Another one is custom. */
function mergeSections(sections) {
  const mergedSections = [];
  for (const section of sections) {
    const sameKind = mergedSections.filter(({ kind }) => kind === section.kind);
    const isList = section.kind === 'summary' || section.kind in SECTION_PARSERS;
    const continued = sameKind.find(({ title }) => isList || title === section.title);
    if (continued) {
      const isRenamed = continued.title !== section.title && section.kind === 'skill';
      const label = isRenamed && `${section.title || 'Skills'}:`;
      continued.lines.push(...(label ? [{ text: label, cells: [label] }] : []), ...section.lines);
      continued.sideBlocks.push(...section.sideBlocks);
      continue;
    }
    const isCustom = section.kind === 'custom' || sameKind.length > 0;
    const id = isCustom ? `custom-${mergedSections.length}` : section.kind;
    mergedSections.push({ ...section, id, lines: [...section.lines] });
  }
  return mergedSections;
}

/**
 * Throws a ResumeImportError above MAX_RESUME_TEXT_LENGTH, or for text with no sign of a resume.
 * @returns {ParsedResume}
 */
export function parseResumeText(text) {
  if (text.length > MAX_RESUME_TEXT_LENGTH) {
    throw new ResumeImportError(
      'The text is over 100,000 characters, which is the limit for a resume.',
    );
  }
  const { mainText, sideSections } = gatherSideColumn(separateColumns(restoreReadingOrder(text)));
  const { headerLines, sections, languageCode } = splitSections(splitLines(mainText), sideSections);
  const contactLines = sections
    .filter(({ kind }) => kind === 'contact')
    .flatMap(({ lines }) => lines);
  const { personal, unassignedLines, summary } = parseHeader([...headerLines, ...contactLines]);
  if (sections.length === 0 && !personal.email && !personal.phone) {
    throw new ResumeImportError(
      'No resume was found in the text. It needs contact details, or headings such as Experience on lines of their own.',
    );
  }

  const mergedSections = mergeSections(sections.filter(({ kind }) => kind !== 'contact'));
  const marked = parseMarkedSections(mergedSections);
  // Two of our templates end the header with the summary, however short, and give it no heading.
  const hasShortSummary =
    marked &&
    !summary &&
    !sections.some(({ kind }) => kind === 'summary') &&
    unassignedLines.at(-1) === headerLines.at(-1)?.text;
  const summaries = [hasShortSummary ? unassignedLines.pop() : summary];
  unassignedLines.push(...(marked?.unassignedLines ?? []));
  const bodySections = (marked?.sections ?? mergedSections).map((section) =>
    ORGANIZATION_KINDS.includes(section.kind)
      ? { ...section, lines: readOrganizationLines(section.lines) }
      : section,
  );
  const sectionLines = bodySections.flatMap(({ lines }) => lines);
  const format = {
    isOwnText: marked !== null,
    hasMarkers: sectionLines.some(({ isMarked }) => isMarked),
    hasSeparators: sectionLines.some(
      (line) => (hasNoteSeparator(line) || line.organizationUrl) && !line.isMarked,
    ),
  };
  const parsedSections = returnDetachedDates(bodySections).map(
    ({ id, kind, title, lines, sideBlocks, entries = [] }) => {
      if (kind === 'summary') {
        summaries.push(joinParagraphs(lines));
        return { id, title, entries: [] };
      }
      const result = (SECTION_PARSERS[kind] ?? parseEntries)(lines, kind, format);
      unassignedLines.push(...result.unassignedLines);
      return {
        id,
        title,
        entries: [...entries, ...result.entries, ...parseSideSection(sideBlocks, kind)],
      };
    },
  );
  return {
    personal,
    summary: joinNonEmpty(summaries, '\n'),
    language: languageCode === 'en' ? null : languageCode,
    sections: parsedSections,
    unassignedLines,
  };
}

/** Returns `parsed` with its unassigned line at `lineIndex` moved into the section `sectionId`. */
export function assignLine(parsed, lineIndex, sectionId) {
  const line = parsed.unassignedLines[lineIndex];
  const remaining = {
    ...parsed,
    unassignedLines: parsed.unassignedLines.filter((_, index) => index !== lineIndex),
  };
  if (sectionId === 'summary')
    return { ...remaining, summary: joinNonEmpty([parsed.summary, line], '\n') };
  const isListed = parsed.sections.some(({ id }) => id === sectionId);
  const sections = isListed
    ? parsed.sections
    : [...parsed.sections, { id: sectionId, title: '', entries: [] }];
  const addEntry = (section) => ({ ...section, entries: [...section.entries, { heading: line }] });
  return {
    ...remaining,
    sections: sections.map((section) => (section.id === sectionId ? addEntry(section) : section)),
  };
}

/**
 * Lines that are still unassigned become the hidden entries of a section of their own.
 * @returns {import('../importedResume').ImportedResume}
 */
export function importParsedResume({ unassignedLines, sections, ...values }) {
  if (unassignedLines.length === 0)
    return { ...assembleResume({ ...values, sections }), notices: [] };
  const entries = unassignedLines.map((heading) => ({ heading, hidden: true }));
  const lineCount = formatCount(unassignedLines.length, 'line');
  return {
    ...assembleResume({ ...values, sections: [...sections, { ...UNASSIGNED_SECTION, entries }] }),
    notices: [`Kept in the hidden section “${UNASSIGNED_SECTION.title}”: ${lineCount}`],
  };
}
