/**
 * How each section is edited. `labels` names the fields that its form shows; `bullet` is the noun
 * for one bullet, and `levels` holds suggestions for the level.
 */
export const SECTION_FORMS = {
  experience: {
    icon: 'briefcase-outline',
    noun: 'experience',
    labels: {
      heading: 'Job title',
      subheading: 'Company',
      place: 'Location',
      startDate: 'Start',
      endDate: 'End',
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
      startDate: 'Start',
      endDate: 'End',
      current: 'I study here now',
      bullet: 'Detail',
    },
  },
  skill: {
    icon: 'star-four-points-outline',
    noun: 'skill',
    labels: { heading: 'Skill', level: 'Level' },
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
};

const FALLBACK_LABELS = {
  subheading: 'Organization',
  place: 'Location',
  level: 'Level',
  startDate: 'Start',
  endDate: 'End',
  current: 'Ongoing',
  bullet: 'Detail',
};

/** Returns the labels of the section's fields and of any other field that a backup has filled. */
export function getFieldLabels(entry) {
  const values = { ...entry, bullet: entry.bullets.length > 0 };
  const filledLabels = Object.entries(FALLBACK_LABELS).filter(([name]) => values[name]);
  return { ...Object.fromEntries(filledLabels), ...SECTION_FORMS[entry.section].labels };
}
