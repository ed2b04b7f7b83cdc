import { hasSameContent } from '../../records/recordContent';
import { getHighlightFields, getHighlights } from '../../resumes/highlights';
import { getEntrySectionId } from '../../resumes/sections';
import { buildRecord } from '../transaction';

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
    const highlights = getHighlights(entry);
    const selected = highlights.filter(({ id }) => highlightIds.includes(id));
    if (selected.length === 0) continue;
    const changed = highlights.map((item) =>
      selected.includes(item) ? { ...item, hidden } : item,
    );
    transaction.putRecord('resumeEntries', { ...entry, ...getHighlightFields(changed) });
  }
  advanceResumeVersion(transaction, resumeId);
}

export function deleteResume(transaction, id) {
  transaction.deleteRecord('resumes', id);
  for (const entry of transaction.records.resumeEntries) {
    if (entry.resumeId === id) transaction.deleteRecord('resumeEntries', entry.id);
  }
}

export function saveResumeEntry(transaction, values) {
  const existingEntry = values.id ? transaction.getRecord('resumeEntries', values.id) : null;
  const lastOrder = listSectionEntries(transaction, values).pop()?.order ?? -1;
  const entry = buildRecord('resumeEntries', existingEntry, {
    ...values,
    id: existingEntry?.id ?? transaction.createId(),
    order: existingEntry?.order ?? lastOrder + 1,
  });
  if (existingEntry && hasSameContent(existingEntry, entry)) return existingEntry;
  advanceResumeVersion(transaction, entry.resumeId);
  return transaction.putValidRecord('resumeEntries', entry);
}

export function deleteResumeEntry(transaction, id) {
  advanceResumeVersion(transaction, transaction.getRecord('resumeEntries', id).resumeId);
  transaction.deleteRecord('resumeEntries', id);
}

/** Moves an entry by `offset` (-1 or 1) within its section. Does nothing past either end. */
export function moveResumeEntry(transaction, id, offset) {
  const movedEntry = transaction.getRecord('resumeEntries', id);
  const entries = listSectionEntries(transaction, movedEntry);
  const index = entries.indexOf(movedEntry);
  if (!entries[index + offset]) return;
  entries[index] = entries[index + offset];
  entries[index + offset] = movedEntry;
  entries.forEach((entry, order) => {
    if (entry.order !== order) transaction.putRecord('resumeEntries', { ...entry, order });
  });
  advanceResumeVersion(transaction, movedEntry.resumeId);
}
