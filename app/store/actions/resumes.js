const listSectionEntries = ({ records }, { resumeId, section }) =>
  records.resumeEntries.filter((entry) => entry.resumeId === resumeId && entry.section === section);

export function createResume(transaction, values, entryValues = []) {
  const resume = transaction.putRecord('resumes', {
    ...values,
    id: transaction.createId(),
    updatedAt: transaction.createTimestamp(),
  });
  entryValues.forEach((entry, index) => {
    transaction.putRecord('resumeEntries', {
      ...entry,
      id: transaction.createId(),
      resumeId: resume.id,
      order: entry.order ?? index,
    });
  });
  return resume;
}

export function updateResume(transaction, id, changes) {
  const resume = transaction.getRecord('resumes', id);
  return transaction.putRecord('resumes', {
    ...resume,
    ...changes,
    id,
    updatedAt: transaction.createTimestamp(resume.updatedAt),
  });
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
  const entry = transaction.putRecord('resumeEntries', {
    ...existingEntry,
    ...values,
    id: existingEntry?.id ?? transaction.createId(),
    order: existingEntry?.order ?? lastOrder + 1,
  });
  updateResume(transaction, entry.resumeId, {});
  return entry;
}

export function deleteResumeEntry(transaction, id) {
  updateResume(transaction, transaction.getRecord('resumeEntries', id).resumeId, {});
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
  updateResume(transaction, movedEntry.resumeId, {});
}
