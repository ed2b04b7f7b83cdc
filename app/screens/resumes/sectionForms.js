import { formatCompactEntryDates } from '../../resumes/months';
import {
  getEntrySectionId,
  getSectionKind,
  getSectionTitle,
  groupSkills,
} from '../../resumes/sections';
import { formatCount, joinNonEmpty } from '../../utils/text';

const WORD_JOINER = '\u2060';
const PERIOD_LABELS = { startDate: 'Start', endDate: 'End' };

/**
 * How each kind of section is edited. `labels` names the fields that its form shows; `bullet` is
 * the noun for one bullet, and `levels` holds suggestions for the level.
 */
const SECTION_FORMS = {
  summary: { icon: 'text' },
  experience: {
    icon: 'briefcase-outline',
    noun: 'experience',
    labels: {
      heading: 'Job title',
      subheading: 'Company',
      place: 'Location',
      ...PERIOD_LABELS,
      current: 'I work here now',
      bullet: 'Highlight',
    },
  },
  education: {
    icon: 'school-outline',
    noun: 'education',
    labels: {
      heading: 'Degree',
      subheading: 'School',
      place: 'Location',
      level: 'Grade',
      ...PERIOD_LABELS,
      current: 'I study here now',
      bullet: 'Detail',
    },
  },
  skill: {
    icon: 'star-four-points-outline',
    noun: 'skill',
    labels: { heading: 'Skill', level: 'Level', group: 'Group' },
    levels: ['Beginner', 'Intermediate', 'Advanced', 'Expert'],
  },
  language: {
    icon: 'translate',
    noun: 'language',
    labels: { heading: 'Language', level: 'Level' },
    levels: ['Basic', 'Intermediate', 'Fluent', 'Native'],
  },
  certification: {
    icon: 'certificate-outline',
    noun: 'certification',
    labels: {
      heading: 'Certification',
      subheading: 'Issuer',
      startDate: 'Issued',
      endDate: 'Expires',
      bullet: 'Detail',
    },
  },
  project: {
    icon: 'lightbulb-outline',
    noun: 'project',
    labels: {
      heading: 'Project',
      subheading: 'Your role',
      ...PERIOD_LABELS,
      current: 'Ongoing',
      description: 'Description',
      bullet: 'Highlight',
    },
  },
  volunteering: {
    icon: 'hand-heart-outline',
    noun: 'role',
    labels: {
      heading: 'Role',
      subheading: 'Organization',
      place: 'Location',
      ...PERIOD_LABELS,
      current: 'I volunteer here now',
      bullet: 'Highlight',
    },
  },
  award: {
    icon: 'trophy-outline',
    noun: 'award',
    labels: {
      heading: 'Award',
      subheading: 'Awarded by',
      startDate: 'Date',
      description: 'Description',
    },
  },
  publication: {
    icon: 'book-open-outline',
    noun: 'publication',
    labels: {
      heading: 'Title',
      subheading: 'Publisher',
      startDate: 'Published',
      description: 'Description',
    },
  },
  custom: {
    icon: 'pencil-outline',
    noun: 'entry',
    labels: {
      heading: 'Title',
      subheading: 'Organization',
      place: 'Location',
      ...PERIOD_LABELS,
      current: 'Ongoing',
      description: 'Description',
      bullet: 'Detail',
    },
  },
};

export const getSectionForm = (sectionId) => SECTION_FORMS[getSectionKind(sectionId)];

/** Returns the labels of the section's fields and of any other field that an import has filled. */
export function getFieldLabels(entry) {
  const values = { ...entry, bullet: entry.bullets.length > 0 };
  const allLabels = { ...SECTION_FORMS.custom.labels, level: 'Level' };
  const filledLabels = Object.entries(allLabels).filter(([name]) => values[name]);
  return {
    ...Object.fromEntries(filledLabels),
    ...getSectionForm(getEntrySectionId(entry)).labels,
  };
}

/** Returns { id, title, icon } for each section, for a list of rows. */
export const getSectionItems = (sections, languageCode) =>
  sections.map((section) => ({
    id: section.id,
    title: getSectionTitle(section, languageCode),
    icon: getSectionForm(section.id).icon,
  }));

/** Returns { title, subtitle } for an entry's row. */
export function describeEntry(entry) {
  const title = entry.heading || entry.subheading || entry.description || entry.bullets[0];
  const dates = formatCompactEntryDates(entry).replace('–', `–${WORD_JOINER}`);
  const details = joinNonEmpty([entry.heading && entry.subheading, dates || entry.level], ' · ');
  return { title: title || 'Untitled', subtitle: entry.hidden ? 'Hidden from the PDF' : details };
}

export function describeSummary(summary) {
  const wordCount = summary.match(/\S+/g)?.length;
  return wordCount ? formatCount(wordCount, 'word') : '';
}

/** Returns "4", "3 of 4" when one is hidden, or "2 groups". */
export function describeEntryCount(entries) {
  const groupCount = groupSkills(entries).length;
  if (groupCount > 1) return formatCount(groupCount, 'group');
  const visibleCount = entries.filter((entry) => !entry.hidden).length;
  if (visibleCount < entries.length) return `${visibleCount} of ${entries.length}`;
  return entries.length > 0 ? String(entries.length) : '';
}
