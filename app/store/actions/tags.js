import { createTagSchema } from '../../contacts/tags';
import { DataError } from '../../records/DataError';
import { forEachInSlices } from '../../utils/timeSlices';
import { buildRecord } from '../transaction';

/** Returns the distinct `tagIds` that identify one of `tags`. */
export const selectExistingTagIds = (tags, tagIds) =>
  [...new Set(tagIds)].filter((tagId) => tags.some((tag) => tag.id === tagId));

/** Captures and settings outlive a restore, which may have removed the tags that they name. */
export function removeMissingEventTags(records) {
  const { tags, captures, settings } = records;
  const updateEvent = (event) =>
    event && { ...event, tagIds: selectExistingTagIds(tags, event.tagIds) };
  return {
    ...records,
    captures: captures.map((capture) => ({ ...capture, event: updateEvent(capture.event) })),
    settings: { ...settings, scanEvent: updateEvent(settings.scanEvent) },
  };
}

export function saveTag(transaction, { id, name, color }) {
  const tag = id ? transaction.getRecord('tags', id) : null;
  const result = createTagSchema(transaction.records.tags, id).safeParse({ name, color });
  if (!result.success) throw new DataError('invalidTag', result.error.issues[0].message);
  const edited = buildRecord('tags', tag, { ...result.data, id: id || transaction.createId() });
  return transaction.putEditedRecord('tags', tag, edited);
}

export async function deleteTag(transaction, id) {
  const { contacts, captures, settings } = transaction.records;
  const hasTag = (owner) => Boolean(owner?.tagIds.includes(id));
  const removeTag = (owner) => ({ ...owner, tagIds: owner.tagIds.filter((tagId) => tagId !== id) });

  transaction.deleteRecord('tags', id);
  // updatedAt stays: otherwise Merge would prefer this copy to one with real edits.
  await forEachInSlices(
    contacts.filter(hasTag),
    (contact) => transaction.putValidRecord('contacts', removeTag(contact)),
    transaction.yieldIfDue,
  );
  for (const capture of captures.filter(({ event }) => hasTag(event))) {
    transaction.putRecord('captures', { ...capture, event: removeTag(capture.event) });
  }
  if (hasTag(settings.scanEvent)) {
    transaction.putRecord('settings', { ...settings, scanEvent: removeTag(settings.scanEvent) });
  }
}
