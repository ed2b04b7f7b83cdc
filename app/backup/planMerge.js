import { createDeletion, createPut } from '../records/changes';
import { COLLECTIONS, listRecords } from '../records/collections';
import { unifyTags } from './unifyTags';

/**
 * Returns the backup's records that are absent from `local` or strictly newer. One whose image
 * the file names but does not embed takes the local record's image.
 */
function selectWinners(local, { records, recordsMissingImage }, collection) {
  const localById = new Map(listRecords(local, collection).map((record) => [record.id, record]));
  const [imageField] = COLLECTIONS[collection].imageFields;
  const keepLocalImage = (record) =>
    recordsMissingImage.has(record) && localById.has(record.id)
      ? { ...record, [imageField]: localById.get(record.id)[imageField] }
      : record;
  const winners = listRecords(records, collection)
    .filter(({ id, updatedAt }) => !localById.has(id) || updatedAt > localById.get(id).updatedAt)
    .map(keepLocalImage);
  const updatedCount = winners.filter(({ id }) => localById.has(id)).length;
  return { winners, counts: { added: winners.length - updatedCount, updated: updatedCount } };
}

/** A winning resume's entries replace all local entries of that resume. */
function planEntryChanges(local, incoming, resumes, createId) {
  const resumeIds = new Set(resumes.map(({ id }) => id));
  const isReplaced = (entry) => resumeIds.has(entry.resumeId);
  const retainedIds = new Set(
    local.resumeEntries.filter((entry) => !isReplaced(entry)).map(({ id }) => id),
  );
  return [
    ...local.resumeEntries.filter(isReplaced).map(({ id }) => createDeletion('resumeEntries', id)),
    ...incoming.resumeEntries
      .filter(isReplaced)
      .map((entry) => (retainedIds.has(entry.id) ? { ...entry, id: createId() } : entry))
      .map((entry) => createPut('resumeEntries', entry)),
  ];
}

/**
 * Returns the `changes` that merge `backup`, a result of `readBackup`, into the `local` records,
 * and `counts`: {added, updated} for each of contacts, tags, resumes and profile.
 */
export function planMerge(local, backup, createId) {
  const incoming = backup.records;
  const { newTags, remapTags } = unifyTags(local.tags, incoming.tags);
  const contacts = selectWinners(local, backup, 'contacts');
  const resumes = selectWinners(local, backup, 'resumes');
  const profile = selectWinners(local, backup, 'profile');
  return {
    changes: [
      ...newTags.map((tag) => createPut('tags', tag)),
      ...contacts.winners.map((contact) => createPut('contacts', remapTags(contact))),
      ...profile.winners.map((record) => createPut('profile', record)),
      ...resumes.winners.map((resume) => createPut('resumes', resume)),
      ...planEntryChanges(local, incoming, resumes.winners, createId),
    ],
    counts: {
      contacts: contacts.counts,
      tags: { added: newTags.length, updated: 0 },
      resumes: resumes.counts,
      profile: profile.counts,
    },
  };
}
