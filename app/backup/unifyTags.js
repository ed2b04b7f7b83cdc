import { getTagNameKey } from '../contacts/tags';

/**
 * Matches each of `incomingTags` to a known tag, by id and then by name regardless of case.
 * Returns the unmatched `newTags`, and `remapTags(contact)`, which rewrites `tagIds` to the
 * matched tags and drops the ids that name no tag.
 */
export function unifyTags(existingTags, incomingTags) {
  const idsByName = new Map(existingTags.map((tag) => [getTagNameKey(tag.name), tag.id]));
  const idMap = new Map(existingTags.map((tag) => [tag.id, tag.id]));
  const newTags = [];
  for (const tag of incomingTags.filter(({ id }) => !idMap.has(id))) {
    const nameKey = getTagNameKey(tag.name);
    if (!idsByName.has(nameKey)) {
      idsByName.set(nameKey, tag.id);
      newTags.push(tag);
    }
    idMap.set(tag.id, idsByName.get(nameKey));
  }
  const remapTags = (contact) => ({
    ...contact,
    tagIds: [...new Set(contact.tagIds.flatMap((tagId) => idMap.get(tagId) ?? []))],
  });
  return { newTags, remapTags };
}

/** Returns `records` with one tag per name, and with `tagIds` that all name one of its tags. */
export function unifyOwnTags(records) {
  const { newTags, remapTags } = unifyTags([], records.tags);
  return { ...records, tags: newTags, contacts: records.contacts.map(remapTags) };
}
