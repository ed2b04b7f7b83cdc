export const SECTION_TITLES = {
  experience: 'Experience',
  education: 'Education',
  skill: 'Skills',
  language: 'Languages',
  certification: 'Certifications',
};

export function createEmptyEntry(section) {
  return {
    section,
    heading: '',
    subheading: '',
    place: '',
    startDate: null,
    endDate: null,
    current: false,
    bullets: [],
    level: '',
    hidden: false,
  };
}

/** Returns the entries of one section of one resume, in their display order. */
export function getSectionEntries(entries, section) {
  return entries
    .filter((entry) => entry.section === section)
    .sort((first, second) => first.order - second.order);
}
