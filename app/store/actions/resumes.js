import { hasSameContent } from '../../records/recordContent';
import { getHighlightFields, getHighlights, withHighlightsHidden } from '../../resumes/highlights';
import { getEntrySectionFields, getEntrySectionId, groupSkills } from '../../resumes/sections';
import { moveItem } from '../../utils/moveItem';
import { buildRecord } from '../transaction';
import { copyResumeToApplications } from './applicationLinks';

const listSectionEntries = ({ records }, sibling) =>
  records.resumeEntries.filter(
    (entry) =>
      entry.resumeId === sibling.resumeId &&
      getEntrySectionId(entry) === getEntrySectionId(sibling),
  );

/** Entries have no version of their own, so a change to one is a change to its resume. */
function advanceResumeVersion(transaction, resumeId) {
  const resume = transaction.getRecord('resumes', resumeId);
  transaction.putNewVersion('resumes', resume, resume);
}

export function createResume(transaction, values, entryValues = []) {
  const { createId, createTimestamp, putValidRecord } = transaction;
  const resume = buildRecord('resumes', null, {
    ...values,
    id: createId(),
    updatedAt: createTimestamp(),
  });
  putValidRecord('resumes', resume);
  entryValues.forEach((entry, index) => {
    const changes = { ...entry, id: createId(), resumeId: resume.id, order: entry.order ?? index };
    putValidRecord('resumeEntries', buildRecord('resumeEntries', null, changes));
  });
  return resume;
}

export function updateResume(transaction, id, changes) {
  const resume = transaction.getRecord('resumes', id);
  const edited = buildRecord('resumes', resume, { ...changes, id });
  return transaction.putEditedRecord('resumes', resume, edited);
}

/** Stores a copy of the image at `imageUri` as the resume's photo. Null removes the photo. */
export async function setResumePhoto(transaction, id, imageUri) {
  const photoUri = imageUri && (await transaction.addImage(imageUri));
  return updateResume(transaction, id, { photoUri });
}

/** Hides or shows the highlights with `highlightIds`, in any entries of the resume. */
export function setHighlightsHidden(transaction, resumeId, highlightIds, hidden) {
  for (const entry of transaction.records.resumeEntries) {
    if (entry.resumeId !== resumeId) continue;
    if (!getHighlights(entry).some(({ id }) => highlightIds.includes(id))) continue;
    transaction.putRecord('resumeEntries', withHighlightsHidden(entry, highlightIds, hidden));
  }
  advanceResumeVersion(transaction, resumeId);
}

export function deleteResume(transaction, id) {
  copyResumeToApplications(transaction, id);
  transaction.deleteRecord('resumes', id);
  for (const entry of transaction.records.resumeEntries) {
    if (entry.resumeId === id) transaction.deleteRecord('resumeEntries', entry.id);
  }
}

const addHighlightIds = (entry) => ({ ...entry, ...getHighlightFields(getHighlights(entry)) });

export function saveResumeEntry(transaction, values) {
  const existingEntry = values.id ? transaction.getRecord('resumeEntries', values.id) : null;
  const lastOrder = listSectionEntries(transaction, values).pop()?.order ?? -1;
  const entry = buildRecord('resumeEntries', existingEntry, {
    ...values,
    id: existingEntry?.id ?? transaction.createId(),
    order: existingEntry?.order ?? lastOrder + 1,
  });
  if (existingEntry && hasSameContent(addHighlightIds(existingEntry), addHighlightIds(entry)))
    return existingEntry;
  advanceResumeVersion(transaction, entry.resumeId);
  return transaction.putValidRecord('resumeEntries', entry);
}

export function deleteResumeEntry(transaction, id) {
  advanceResumeVersion(transaction, transaction.getRecord('resumeEntries', id).resumeId);
  transaction.deleteRecord('resumeEntries', id);
}

function putEntriesInOrder(transaction, entries) {
  entries.forEach((entry, order) => {
    if (entry.order !== order) transaction.putRecord('resumeEntries', { ...entry, order });
  });
  advanceResumeVersion(transaction, entries[0].resumeId);
}

/** Moves an entry by `offset` (-1 or 1) within its section and group. Does nothing past either end. */
export function moveResumeEntry(transaction, id, offset) {
  const movedEntry = transaction.getRecord('resumeEntries', id);
  const groups = groupSkills(listSectionEntries(transaction, movedEntry));
  const group = groups.find(({ entries }) => entries.includes(movedEntry));
  const index = group.entries.indexOf(movedEntry);
  if (!group.entries[index + offset]) return;
  group.entries = moveItem(group.entries, index, offset);
  putEntriesInOrder(
    transaction,
    groups.flatMap(({ entries }) => entries),
  );
}

/** Deletes an optional or custom section with its entries. */
export function deleteResumeSection(transaction, resumeId, sectionId) {
  const resume = transaction.getRecord('resumes', resumeId);
  for (const entry of listSectionEntries(transaction, {
    resumeId,
    ...getEntrySectionFields(sectionId),
  })) {
    transaction.deleteRecord('resumeEntries', entry.id);
  }
  const sections = resume.sections.filter(({ id }) => id !== sectionId);
  transaction.putNewVersion('resumes', resume, { ...resume, sections });
}

const listSkills = (transaction, resumeId) =>
  listSectionEntries(transaction, { resumeId, section: 'skill' });

const listGroupSkills = (transaction, resumeId, groupName) =>
  listSkills(transaction, resumeId).filter(({ group }) => group.trim() === groupName);

/** Appends a skill for each of `headings` to the group `groupName`, which is '' for no group. */
export function addSkills(transaction, resumeId, groupName, headings) {
  const lastOrder = listSkills(transaction, resumeId).at(-1)?.order ?? -1;
  headings.forEach((heading, index) => {
    const skill = {
      resumeId,
      section: 'skill',
      group: groupName,
      heading,
      order: lastOrder + 1 + index,
    };
    transaction.putRecord('resumeEntries', { id: transaction.createId(), ...skill });
  });
  advanceResumeVersion(transaction, resumeId);
}

export function renameSkillGroup(transaction, resumeId, groupName, newName) {
  for (const skill of listGroupSkills(transaction, resumeId, groupName)) {
    transaction.putRecord('resumeEntries', { ...skill, group: newName });
  }
  advanceResumeVersion(transaction, resumeId);
}

export function moveSkillGroup(transaction, resumeId, groupName, offset) {
  const groups = groupSkills(listSkills(transaction, resumeId));
  const index = groups.findIndex(({ name }) => name === groupName);
  putEntriesInOrder(
    transaction,
    moveItem(groups, index, offset).flatMap(({ entries }) => entries),
  );
}

export function deleteSkillGroup(transaction, resumeId, groupName) {
  for (const { id } of listGroupSkills(transaction, resumeId, groupName)) {
    transaction.deleteRecord('resumeEntries', id);
  }
  advanceResumeVersion(transaction, resumeId);
}
