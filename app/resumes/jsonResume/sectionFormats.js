import { getWebsiteUrl } from '../../contacts/links';
import { joinNonEmpty } from '../../utils/text';
import { normalizeBullets, splitDescription } from '../highlights';
import { readDates } from '../imports/readDates';
import { createEmptyEntry } from '../sections';

export const formatLocation = ({ city, region, countryCode }) =>
  joinNonEmpty([city, region, countryCode], ', ');

const writeUrl = (website) => getWebsiteUrl(website) ?? website;

const joinItems = (items) => joinNonEmpty(items, ', ');
const formatList = (label, items) => (items.some(Boolean) ? `${label}: ${joinItems(items)}` : '');
/** Some files describe each course in a sentence. */
const formatCourses = (courses) =>
  courses.every((course) => course.endsWith('.')) ? courses : [formatList('Courses', courses)];
const writeDate = (month, precision) => (precision === 'year' ? month?.slice(0, 4) : month);
const writeStart = (entry) => writeDate(entry.startDate, entry.startPrecision);
const writeEnd = (entry) => writeDate(entry.endDate, entry.endPrecision);

const readPeriod = (item) => ({
  place: formatLocation(item.location),
  url: item.url,
  dates: { startText: item.startDate, endText: item.endDate, isOpenEnded: true },
  description: item.summary,
  bullets: item.highlights,
});

/** In JSON Resume a start without an end means "ongoing", so a single month is written twice. */
const writePeriod = (entry) => ({
  location: entry.place,
  url: writeUrl(entry.url),
  startDate: writeStart(entry),
  endDate: entry.current ? null : (writeEnd(entry) ?? writeStart(entry)),
  summary: entry.description,
  highlights: entry.bullets,
});

/** Returns the format of a section whose items have one date and no highlights. */
const createEventFormat = (key, [headingKey, subheadingKey, dateKey]) => ({
  key,
  read: (item) => ({
    heading: item[headingKey],
    subheading: item[subheadingKey],
    url: item.url,
    dates: { startText: item[dateKey] },
    description: item.summary,
  }),
  write: (entry) => ({
    [headingKey]: entry.heading,
    [subheadingKey]: entry.subheading,
    url: writeUrl(entry.url),
    [dateKey]: writeStart(entry),
    summary: joinNonEmpty([entry.description, ...entry.bullets], '\n'),
  }),
});

/**
 * How each section maps to the list `key` of JSON Resume, by section id and in print order. `read`
 * takes an item of `documentSchema`. Skills have no `read` or `write`, since an item holds many.
 */
export const SECTION_FORMATS = {
  experience: {
    key: 'work',
    read: (item) => ({
      ...readPeriod(item),
      heading: item.position,
      subheading: item.name,
      description: joinNonEmpty([item.description, item.summary], '\n'),
      bullets: [...item.highlights, formatList('Keywords', item.keywords)],
    }),
    write: (entry) => ({ position: entry.heading, name: entry.subheading, ...writePeriod(entry) }),
  },
  project: {
    key: 'projects',
    read: (item) => ({
      ...readPeriod(item),
      heading: item.name,
      subheading: joinItems([...item.roles, item.entity]),
      description: joinNonEmpty([item.summary, item.description], '\n'),
      bullets: [...item.highlights, formatList('Keywords', item.keywords)],
    }),
    write: (entry) => ({
      name: entry.heading,
      roles: [entry.subheading],
      ...writePeriod(entry),
      summary: null,
      description: entry.description,
    }),
  },
  education: {
    key: 'education',
    read: (item) => ({
      ...readPeriod(item),
      heading: joinItems([item.studyType, item.area]),
      subheading: item.institution,
      level: item.score,
      bullets: [...item.highlights, ...formatCourses(item.courses)],
    }),
    write: (entry) => ({
      studyType: entry.heading,
      institution: entry.subheading,
      score: entry.level,
      ...writePeriod(entry),
    }),
  },
  skill: { key: 'skills' },
  language: {
    key: 'languages',
    read: (item) => ({ heading: item.language, level: item.fluency }),
    write: (entry) => ({ language: entry.heading, fluency: entry.level }),
  },
  certification: {
    key: 'certificates',
    read: (item) => ({
      heading: item.name,
      subheading: item.issuer,
      url: item.url,
      dates: { startText: item.date, endText: item.expiryDate },
      description: item.summary,
      bullets: item.highlights,
    }),
    write: (entry) => ({
      name: entry.heading,
      issuer: entry.subheading,
      url: writeUrl(entry.url),
      date: writeStart(entry),
      expiryDate: writeEnd(entry),
      summary: entry.description,
      highlights: entry.bullets,
    }),
  },
  volunteering: {
    key: 'volunteer',
    read: (item) => ({
      ...readPeriod(item),
      heading: item.position,
      subheading: item.organization,
    }),
    write: (entry) => ({
      position: entry.heading,
      organization: entry.subheading,
      ...writePeriod(entry),
    }),
  },
  award: createEventFormat('awards', ['title', 'awarder', 'date']),
  publication: createEventFormat('publications', ['name', 'publisher', 'releaseDate']),
  interests: {
    key: 'interests',
    title: 'Interests',
    read: (item) => ({ heading: item.name, description: joinItems(item.keywords) }),
    write: (entry) => ({
      name: entry.heading,
      keywords: [...entry.description.split(', '), ...entry.bullets],
    }),
  },
  references: {
    key: 'references',
    title: 'References',
    read: (item) => ({ heading: item.name, description: item.reference }),
    write: (entry) => ({ name: entry.heading, reference: entry.description }),
  },
};

const CUSTOM_SECTION_FORMAT = {
  read: (item) => ({ ...readPeriod(item), heading: item.name, subheading: item.organization }),
  write: (entry) => ({
    name: entry.heading,
    organization: entry.subheading,
    ...writePeriod(entry),
  }),
};

/** The format of any other section has no `key`. */
export const getSectionFormat = (sectionId) =>
  Object.hasOwn(SECTION_FORMATS, sectionId) ? SECTION_FORMATS[sectionId] : CUSTOM_SECTION_FORMAT;

/** Returns the entry that the standard fields of `item` describe. */
export function readItem(sectionId, item, addNotice) {
  const { dates = {}, bullets = [], ...values } = getSectionFormat(sectionId).read(item);
  // Files made from a LinkedIn profile have a job's list in its summary.
  const summary =
    bullets.some(Boolean) || !values.description
      ? { bullets }
      : splitDescription(values.description);
  const entryName = values.heading || values.subheading || 'An entry';
  return {
    ...createEmptyEntry(sectionId),
    ...values,
    ...readDates(dates, (text) => addNotice?.(`${entryName}: ${text}`)),
    ...summary,
    bullets: normalizeBullets(summary.bullets),
  };
}

export function writeBasics({ personal, summary }) {
  return {
    name: personal.name,
    label: personal.headline,
    email: personal.email,
    phone: personal.phone,
    url: writeUrl(personal.website),
    summary,
    location: { city: personal.location },
    profiles: personal.links.map(({ label, url }) => ({ network: label, url: writeUrl(url) })),
  };
}
