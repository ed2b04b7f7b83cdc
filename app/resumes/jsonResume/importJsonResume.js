import { BACKUP_FORMAT } from '../../backup/format';
import { getSocialUrl } from '../../contacts/socials';
import { joinNonEmpty } from '../../utils/text';
import { normalizeBullets } from '../highlights';
import { createEmptyEntry, SECTION_TITLES } from '../sections';
import { documentSchema } from './documentSchema';
import { listUnusedFields } from './listUnusedFields';
import { readDates } from './readDates';

export const MAX_IMPORT_BYTE_COUNT = 1_000_000;
const MAX_IMPORT_ENTRY_COUNT = 300;

/** `message` is user-facing text. */
export class ResumeImportError extends Error {}

export function checkImportSize(byteCount) {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new ResumeImportError('The file is larger than 1 MB, which is the limit for a resume.');
  }
}

function parseSource(text) {
  if (!text.trim()) throw new ResumeImportError('The file is empty.');
  try {
    return JSON.parse(text.trim());
  } catch (error) {
    const reason = /^\s*\{/.test(text)
      ? 'It has a syntax error, such as a comment or an extra comma.'
      : 'Choose a JSON Resume file in UTF-8, not a PDF, Word or text document.';
    throw new ResumeImportError(`The file isn’t valid JSON. ${reason}`, { cause: error });
  }
}

function parseDocument(source) {
  if (source?.format === BACKUP_FORMAT) {
    throw new ResumeImportError('The file is a Deckle backup. Open it with Restore in Settings.');
  }
  const { data, error } = documentSchema.safeParse(source);
  if (data) return data;
  const [{ path, message }] = error.issues;
  const fieldName = path
    .map((key) => (typeof key === 'number' ? `item ${key + 1}` : key))
    .join(' › ');
  throw new ResumeImportError(
    fieldName
      ? `In the file, “${fieldName}” must be ${message}.`
      : 'The file isn’t in the JSON Resume format.',
  );
}

const formatLocation = ({ city, region, countryCode }) =>
  joinNonEmpty([city, region, countryCode], ', ');

function readLinks(profiles, notices) {
  return profiles.flatMap(({ network, username, url }) => {
    const linkUrl = url || getSocialUrl({ network, handle: username });
    if (!linkUrl && username)
      notices.push(`Personal info: the profile “${username}” has no web address`);
    return linkUrl ? { label: network, url: linkUrl } : [];
  });
}

function readResume(basics, notices) {
  return {
    title: basics.label || basics.name || 'Imported resume',
    summary: basics.summary,
    personal: {
      name: basics.name,
      headline: basics.label,
      email: basics.email,
      phone: basics.phone,
      location: formatLocation(basics.location),
      website: basics.url || basics.website,
      links: readLinks(basics.profiles, notices),
    },
  };
}

/** A group's name and each of its keywords become one skill each. */
function readSkills(skills) {
  const skillsByKey = new Map();
  for (const { name, level, keywords } of skills) {
    for (const skill of [{ heading: name, level }, ...keywords.map((heading) => ({ heading }))]) {
      const key = skill.heading.toLowerCase();
      if (key && !skillsByKey.get(key)?.level) skillsByKey.set(key, skill);
    }
  }
  return [...skillsByKey.values()];
}

function readSections({ work, education, skills, languages, certificates }) {
  return {
    experience: work.map((job) => ({
      heading: job.position,
      subheading: job.name || job.company,
      place: formatLocation(job.location),
      dateTexts: [job.startDate, job.endDate],
      bullets: [job.summary, ...job.highlights],
    })),
    education: education.map((study) => ({
      heading: joinNonEmpty([study.studyType, study.area], ', '),
      subheading: study.institution,
      place: formatLocation(study.location),
      dateTexts: [study.startDate, study.endDate],
      level: study.score,
      bullets: [
        study.summary,
        study.courses.some(Boolean) ? `Courses: ${joinNonEmpty(study.courses, ', ')}` : '',
      ],
    })),
    skill: readSkills(skills),
    language: languages.map(({ language, fluency }) => ({ heading: language, level: fluency })),
    certification: certificates.map((certificate) => ({
      heading: certificate.name,
      subheading: certificate.issuer,
      dateTexts: [certificate.date, certificate.expiryDate],
      bullets: [certificate.summary],
    })),
  };
}

function readEntries(jsonResume, notices) {
  return Object.entries(readSections(jsonResume)).flatMap(([section, items]) =>
    items
      .filter((item) => Object.values(item).flat().some(Boolean))
      .map(({ dateTexts = ['', ''], bullets = [], ...values }, order) => {
        const entryName = values.heading || values.subheading || SECTION_TITLES[section];
        const dates = readDates(section, ...dateTexts, (text) =>
          notices.push(`${entryName}: ${text}`),
        );
        return {
          ...createEmptyEntry(section),
          ...values,
          ...dates,
          bullets: normalizeBullets(bullets),
          order,
        };
      }),
  );
}

/**
 * Returns { resume, entries, notices } for JSON Resume `text`. `notices` tells the user what was
 * left out or completed. Throws a ResumeImportError when nothing can be imported.
 */
export function importJsonResume(text) {
  checkImportSize(text.length);
  const source = parseSource(text);
  const jsonResume = parseDocument(source);
  const notices = listUnusedFields(source, jsonResume);
  const resume = readResume(jsonResume.basics, notices);
  const entries = readEntries(jsonResume, notices);
  if (entries.length > MAX_IMPORT_ENTRY_COUNT) {
    throw new ResumeImportError(
      `The file has ${entries.length} entries. The limit is ${MAX_IMPORT_ENTRY_COUNT}.`,
    );
  }
  if (
    [entries, resume.summary, ...Object.values(resume.personal)].every(
      (value) => value.length === 0,
    )
  ) {
    throw new ResumeImportError(
      'The file has no personal info or entries in the JSON Resume format.',
    );
  }
  return { resume, entries, notices };
}
