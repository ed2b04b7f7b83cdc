import { getSocialUrl } from '../../contacts/socials';
import { isObject } from '../../records/schemaFields';
import { getHighlightFields } from '../highlights';
import {
  assembleResume,
  checkTextSize,
  isEmptyResume,
  ResumeImportError,
} from '../imports/importedResume';
import { documentSchema } from './documentSchema';
import { listUnusedFields } from './listUnusedFields';
import { parseDocument } from './parseDocument';
import {
  formatLocation,
  getSectionFormat,
  readItem,
  SECTION_FORMATS,
  writeBasics,
} from './sectionFormats';
import { compactValue, createSourcePatch, omitKeys } from './sourcePatch';

const DATE_KEYS = ['startDate', 'endDate', 'date', 'releaseDate', 'expiryDate'];
const ISO_DAY_PATTERN = /^\d{4}-\d\d-\d\d$/;

function readLinks(profiles, notices) {
  return profiles.flatMap(({ network, username, url }) => {
    const linkUrl = url || getSocialUrl({ network, handle: username });
    if (linkUrl) return { label: network, url: linkUrl };
    if (username) notices.push(`Personal info: the profile “${username}” has no web address`);
    return network && !username ? { label: network, url: '' } : [];
  });
}

function readBasics(basics, sourceBasics, notices) {
  const values = {
    summary: basics.summary,
    personal: {
      name: basics.name,
      headline: basics.label,
      email: basics.email,
      phone: basics.phone,
      location: formatLocation(basics.location),
      website: basics.url,
      links: readLinks(basics.profiles, notices),
    },
  };
  // An embedded photo would be written again with each change to the resume.
  const source = omitKeys(sourceBasics, /^data:/.test(sourceBasics.image) ? ['image'] : []);
  return { ...values, jsonResumePatch: createSourcePatch(writeBasics(values), source) };
}

/** An item with keywords is a group of skills. Any other is one skill. */
function readSkills(items) {
  return items.flatMap(({ name, level, keywords, custom }) => {
    const hidden = custom?.deckle?.hidden ?? false;
    const headings = [...new Set(keywords.filter(Boolean))];
    if (headings.length === 0) return name ? { heading: name, level, hidden } : [];
    return headings.map((heading) => ({ heading, group: name, level, hidden }));
  });
}

/** Of the file's dates, an export repeats only those in the standard form with a day. */
function createEntryPatch(writtenItem, sourceItem) {
  const source = { ...sourceItem };
  for (const key of DATE_KEYS.filter((dateKey) => dateKey in writtenItem)) {
    if (!ISO_DAY_PATTERN.test(source[key])) source[key] = writtenItem[key];
  }
  if (isObject(source.custom)) source.custom = omitKeys(source.custom, ['deckle']);
  return createSourcePatch(writtenItem, source);
}

function readEntry({ sectionId, item, sourceItem, index }, notices) {
  const { hiddenBulletIndexes = [], ...overrides } = item.custom?.deckle ?? {};
  const entry = { ...readItem(sectionId, item, (text) => notices.push(text)), ...overrides };
  const highlights = entry.bullets.map((text, bulletIndex) => ({
    id: `${sectionId}:${index}:${bulletIndex}`,
    text,
    hidden: hiddenBulletIndexes.includes(bulletIndex),
  }));
  return {
    ...entry,
    ...(hiddenBulletIndexes.length > 0 && getHighlightFields(highlights)),
    jsonResumePatch:
      sourceItem && createEntryPatch(getSectionFormat(sectionId).write(entry), sourceItem),
  };
}

function readSections({ source, jsonResume }, notices) {
  const listedSections = jsonResume.custom?.deckle?.sections ?? [];
  const sectionIds = new Set([
    ...listedSections.map(({ id }) => id),
    ...Object.keys(SECTION_FORMATS),
  ]);
  return [...sectionIds].flatMap((id) => {
    const { key, title } = getSectionFormat(id);
    const listedSection = listedSections.find((section) => section.id === id);
    if (id === 'summary') return { ...listedSection, entries: [] };
    const items = key ? jsonResume[key] : listedSection.items;
    const readFilledItem = (item, index) => {
      if (Object.keys(compactValue(item)).length === 0) return [];
      const sourceItem = key ? source[key][index] : null;
      return readEntry({ sectionId: id, item, sourceItem, index }, notices);
    };
    const entries = id === 'skill' ? readSkills(items) : items.flatMap(readFilledItem);
    return entries.length > 0 ? { id, title: listedSection?.title ?? title, entries } : [];
  });
}

/** Returns the top-level keys that belong to no section, such as `meta`, or null. */
function readExtras(source) {
  const extras = compactValue({
    ...omitKeys(source, Object.keys(documentSchema.shape)),
    custom: isObject(source.custom) ? omitKeys(source.custom, ['deckle']) : null,
  });
  return Object.keys(extras).length > 0 ? extras : null;
}

/**
 * Throws a ResumeImportError when nothing can be imported.
 * @returns {import('../imports/importedResume').ImportedResume}
 */
export function importJsonResume(text) {
  checkTextSize(text.length);
  const { source, jsonResume } = parseDocument(text);
  const notices = listUnusedFields(source, jsonResume);
  const importedResume = assembleResume({
    ...readBasics(jsonResume.basics, source.basics ?? {}, notices),
    language: jsonResume.custom?.deckle?.language ?? null,
    jsonResumeExtras: readExtras(source),
    sections: readSections({ source, jsonResume }, notices),
  });
  if (isEmptyResume(importedResume)) {
    throw new ResumeImportError(
      'Choose a file that holds a resume. This one has no personal info or entries in the JSON Resume format.',
    );
  }
  return { ...importedResume, notices };
}
