import isEqual from 'fast-deep-equal';
import { getHighlights, normalizeBullets } from '../highlights';
import { getSectionEntries, getSections, groupSkills } from '../sections';
import { documentSchema, ENTRY_FIELD_NAMES } from './documentSchema';
import { getSectionFormat, readItem, SECTION_FORMATS, writeBasics } from './sectionFormats';
import { applySourcePatch, compactValue } from './sourcePatch';

function selectHighlights(entry, includesHidden) {
  const highlights = getHighlights(entry)
    .filter(({ hidden }) => includesHidden || !hidden)
    .flatMap(({ text, hidden }) => normalizeBullets([text]).map((line) => ({ line, hidden })));
  return {
    bullets: highlights.map(({ line }) => line),
    hiddenBulletIndexes: highlights.flatMap(({ hidden }, index) => (hidden ? index : [])),
  };
}

function parseItem(key, item) {
  if (key) return documentSchema.shape[key].parse([item])[0];
  const custom = { deckle: { sections: [{ id: 'custom', items: [item] }] } };
  return documentSchema.shape.custom.parse(custom).deckle.sections[0].items[0];
}

/** Adds as `custom.deckle` each field of `entry` that an import of the item would not restore. */
function writeEntry(sectionId, entry) {
  const { key, write } = getSectionFormat(sectionId);
  const item = applySourcePatch(write(entry), entry.jsonResumePatch);
  const restoredEntry = readItem(sectionId, parseItem(key, item));
  const overrides = ENTRY_FIELD_NAMES.filter(
    (name) => !isEqual(restoredEntry[name], compactValue(entry[name])),
  ).map((name) => [name, entry[name]]);
  if (entry.hiddenBulletIndexes.length > 0) {
    overrides.push(['hiddenBulletIndexes', entry.hiddenBulletIndexes]);
  }
  if (overrides.length === 0) return item;
  return { ...item, custom: { ...item.custom, deckle: Object.fromEntries(overrides) } };
}

/** Neighbors in a group share an item if they have the same level and visibility. */
function writeSkills(entries) {
  const items = [];
  for (const skill of groupSkills(entries).flatMap((group) => group.entries)) {
    const { heading, level, hidden } = skill;
    const group = skill.group.trim();
    const details = [skill.subheading, ...skill.bullets];
    const item = { name: group || heading, level, custom: hidden ? { deckle: { hidden } } : null };
    const keywords = group ? [heading, ...details] : details;
    const lastItem = items.at(-1);
    if (group && isEqual(lastItem, { ...item, keywords: lastItem?.keywords })) {
      lastItem.keywords.push(...keywords);
    } else items.push({ ...item, keywords });
  }
  return compactValue(items);
}

/** True if an import would give `sections` these titles and this order without being told. */
function hasDefaultLayout(sections) {
  const defaultLayout = [['summary', {}], ...Object.entries(SECTION_FORMATS)]
    .map(([id, { title = '' }]) => ({ id, title }))
    .filter(({ id }) => sections.some((section) => section.id === id));
  return isEqual(
    sections.map(({ id, title }) => ({ id, title })),
    defaultLayout,
  );
}

/** Returns the resume as JSON Resume text. Like the PDF, it has nothing hidden by default. */
export function exportJsonResume(resume, entries, { includesHidden = false } = {}) {
  const selectedEntries = entries
    .filter((entry) => includesHidden || !entry.hidden)
    .map((entry) => ({ ...entry, ...selectHighlights(entry, includesHidden) }));
  const sections = getSections(resume, entries)
    .map(({ id, title }) => {
      const sectionEntries = getSectionEntries(selectedEntries, id);
      const items =
        id === 'skill'
          ? writeSkills(sectionEntries)
          : sectionEntries.map((entry) => writeEntry(id, entry));
      return { id, title, key: getSectionFormat(id).key, items };
    })
    .filter(({ id, items }) => id === 'summary' || items.length > 0);

  const extras = resume.jsonResumeExtras ?? {};
  const jsonResume = {
    basics: applySourcePatch(writeBasics(resume), resume.jsonResumePatch),
    ...Object.fromEntries(sections.filter(({ key }) => key).map(({ key, items }) => [key, items])),
    ...extras,
  };
  const deckle = {};
  if (resume.language) deckle.language = resume.language;
  if (!hasDefaultLayout(sections)) {
    deckle.sections = sections.map(({ id, title, key, items }) => ({
      id,
      title: title || undefined,
      items: key || items.length === 0 ? undefined : items,
    }));
  }
  if (Object.keys(deckle).length > 0) jsonResume.custom = { ...extras.custom, deckle };
  return `${JSON.stringify(jsonResume, null, 2)}\n`;
}
