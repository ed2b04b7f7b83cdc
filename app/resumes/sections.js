import { RESUME_SECTION_IDS } from '../records/resumeSchemas';
import { LANGUAGES } from './languages';

/**
 * A custom section has an id of its own. Any other has its kind as its id. `title` is the user's
 * heading, or '' for the heading of the resume's language.
 * @typedef {{ id: string, title: string }} Section
 */

export const SECTION_TITLES = LANGUAGES.en.headings;
export const OPTIONAL_SECTION_IDS = ['project', 'volunteering', 'award', 'publication'];
export const BUILT_IN_SECTION_IDS = ['summary', ...RESUME_SECTION_IDS, ...OPTIONAL_SECTION_IDS];
/** The kinds whose entries name their organization first. */
export const ORGANIZATION_KINDS = ['experience', 'volunteering', 'education'];
/** The kinds that print as one list of names. */
export const LIST_KINDS = ['skill', 'language'];

const UNTITLED_SECTION_TITLE = 'Other';

/** Returns `sectionId` for a built-in section, and otherwise 'custom'. */
export const getSectionKind = (sectionId) =>
  BUILT_IN_SECTION_IDS.includes(sectionId) ? sectionId : 'custom';

export const isRemovableSection = (sectionId) =>
  sectionId !== 'summary' && !RESUME_SECTION_IDS.includes(sectionId);

export const getEntrySectionId = (entry) => entry.extraSectionId ?? entry.section;

/** Returns the fields that put an entry into the section `sectionId`. */
export function getEntrySectionFields(sectionId) {
  if (RESUME_SECTION_IDS.includes(sectionId)) return { section: sectionId, extraSectionId: null };
  return { section: 'certification', extraSectionId: sectionId };
}

export function createEmptyEntry(sectionId) {
  return {
    ...getEntrySectionFields(sectionId),
    heading: '',
    subheading: '',
    place: '',
    url: '',
    startDate: null,
    startPrecision: 'month',
    endDate: null,
    endPrecision: 'month',
    current: false,
    description: '',
    bullets: [],
    bulletIds: [],
    hiddenBulletIds: [],
    level: '',
    group: '',
    hidden: false,
  };
}

/**
 * Returns the sections in order: always the summary and the standard five, and any that an entry
 * refers to.
 * @returns {Section[]}
 */
export function getSections(resume, entries) {
  const listedIds = resume.sections.map(({ id }) => id);
  const sectionIds = new Set([
    ...(listedIds.includes('summary') ? [] : ['summary']),
    ...listedIds,
    ...resume.sectionOrder,
    ...entries.map(getEntrySectionId),
  ]);
  return [...sectionIds].map((id) => resume.sections[listedIds.indexOf(id)] ?? { id, title: '' });
}

/** Returns the resume fields that store `sections`. */
export function getSectionFields(sections) {
  const sectionOrder = sections.map(({ id }) => id).filter((id) => RESUME_SECTION_IDS.includes(id));
  return { sections, sectionOrder };
}

export function getSectionTitle({ id, title }, languageCode = 'en') {
  if (title.trim()) return title.trim();
  if (getSectionKind(id) === 'custom') return UNTITLED_SECTION_TITLE;
  return LANGUAGES[languageCode].headings[id];
}

/** Returns the entries of one section of one resume, in their display order. */
export function getSectionEntries(entries, sectionId) {
  return entries
    .filter((entry) => getEntrySectionId(entry) === sectionId)
    .sort((first, second) => first.order - second.order);
}

/** Returns [{ name, entries }] in order of first appearance. Ungrouped skills have the name ''. */
export function groupSkills(skillEntries) {
  const names = new Set(skillEntries.map(({ group }) => group.trim()));
  return [...names].map((name) => ({
    name,
    entries: skillEntries.filter(({ group }) => group.trim() === name),
  }));
}
