import { getWebsiteUrl } from '../../contacts/links';
import { normalizeBullets } from '../highlights';
import { getSectionEntries } from '../sections';

const toUrl = (website) => getWebsiteUrl(website) ?? website;

/** In JSON Resume a start without an end means "ongoing", so a single month is written twice. */
function getDateRange({ startDate, endDate, current }) {
  return { startDate, endDate: current ? null : (endDate ?? startDate) };
}

const SECTION_WRITERS = {
  work: [
    'experience',
    (entry) => ({
      position: entry.heading,
      name: entry.subheading,
      location: entry.place,
      ...getDateRange(entry),
      highlights: entry.bullets,
    }),
  ],
  education: [
    'education',
    (entry) => ({
      studyType: entry.heading,
      institution: entry.subheading,
      location: entry.place,
      ...getDateRange(entry),
      score: entry.level,
      summary: entry.bullets.join('\n'),
    }),
  ],
  skills: [
    'skill',
    (entry) => ({
      name: entry.heading,
      level: entry.level,
      keywords: [entry.subheading, ...entry.bullets].filter(Boolean),
    }),
  ],
  languages: ['language', (entry) => ({ language: entry.heading, fluency: entry.level })],
  certificates: [
    'certification',
    (entry) => ({
      name: entry.heading,
      issuer: entry.subheading,
      date: entry.startDate,
      expiryDate: entry.endDate,
      summary: entry.bullets.join('\n'),
    }),
  ],
};

function getBasics({ personal, summary }) {
  return {
    name: personal.name,
    label: personal.headline,
    email: personal.email,
    phone: personal.phone,
    url: toUrl(personal.website),
    summary,
    location: personal.location.trim() && { city: personal.location },
    profiles: personal.links
      .filter(({ url }) => url.trim())
      .map(({ label, url }) => ({ network: label, url: toUrl(url) })),
  };
}

function omitEmptyValue(key, value) {
  const trimmedValue = typeof value === 'string' ? value.trim() : value;
  return trimmedValue === null || trimmedValue.length === 0 ? undefined : trimmedValue;
}

/** Returns the resume as JSON Resume text. Like the PDF, it leaves out hidden entries. */
export function exportJsonResume(resume, entries) {
  const visibleEntries = entries
    .filter((entry) => !entry.hidden)
    .map((entry) => ({ ...entry, bullets: normalizeBullets(entry.bullets) }));
  const sections = Object.entries(SECTION_WRITERS).map(([key, [section, writeEntry]]) => [
    key,
    getSectionEntries(visibleEntries, section).map(writeEntry),
  ]);
  const jsonResume = { basics: getBasics(resume), ...Object.fromEntries(sections) };
  return `${JSON.stringify(jsonResume, omitEmptyValue, 2)}\n`;
}
