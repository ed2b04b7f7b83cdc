import { createDeletion, createPut } from '../records/changes';
import { listRecords } from '../records/collections';
import { unifyTags } from './unifyTags';

/** Returns the `incoming` records that are absent from `local` or strictly newer. */
function selectWinners(local, incoming, collection) {
  const localById = new Map(listRecords(local, collection).map((record) => [record.id, record]));
  const winners = listRecords(incoming, collection).filter(
    ({ id, updatedAt }) => !localById.has(id) || updatedAt > localById.get(id).updatedAt,
  );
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
 * Returns the `changes` that merge the `incoming` records into the `local` ones, and `counts`:
 * {added, updated} for each of contacts, tags, resumes and profile.
 */
export function planMerge(local, incoming, createId) {
  const { newTags, remapTags } = unifyTags(local.tags, incoming.tags);
  const contacts = selectWinners(local, incoming, 'contacts');
  const resumes = selectWinners(local, incoming, 'resumes');
  const profile = selectWinners(local, incoming, 'profile');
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
