import { createTagSchema } from '../../contacts/tags';
import { DataError } from '../../records/DataError';

/** Returns the distinct `tagIds` that identify one of `tags`. */
export const selectExistingTagIds = (tags, tagIds) =>
  [...new Set(tagIds)].filter((tagId) => tags.some((tag) => tag.id === tagId));

export function saveTag(transaction, { id, name, color }) {
  if (id) transaction.getRecord('tags', id);
  const result = createTagSchema(transaction.records.tags, id).safeParse({ name, color });
  if (!result.success) throw new DataError('invalidTag', result.error.issues[0].message);
  return transaction.putRecord('tags', { ...result.data, id: id || transaction.createId() });
}

export function deleteTag(transaction, id) {
  const { contacts, captures, settings } = transaction.records;
  const hasTag = (owner) => Boolean(owner?.tagIds.includes(id));
  const removeTag = (owner) => ({ ...owner, tagIds: owner.tagIds.filter((tagId) => tagId !== id) });

  transaction.deleteRecord('tags', id);
  // updatedAt stays: otherwise Merge would prefer this copy to one with real edits.
  for (const contact of contacts.filter(hasTag)) {
    transaction.putRecord('contacts', removeTag(contact));
  }
  for (const capture of captures.filter(({ event }) => hasTag(event))) {
    transaction.putRecord('captures', { ...capture, event: removeTag(capture.event) });
  }
  if (hasTag(settings.scanEvent)) {
    transaction.putRecord('settings', { ...settings, scanEvent: removeTag(settings.scanEvent) });
  }
}
