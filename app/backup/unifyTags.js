import { getTagNameKey } from '../contacts/tags';

/**
 * Matches each of `incomingTags` to a known tag, by id and then by name regardless of case.
 * Returns the unmatched `newTags`, and `remapTags(contact)`, which rewrites `tagIds` to the
 * matched tags and drops the ids that name no incoming tag.
 */
export function unifyTags(existingTags, incomingTags) {
  const existingIds = new Set(existingTags.map((tag) => tag.id));
  const idsByName = new Map(existingTags.map((tag) => [getTagNameKey(tag.name), tag.id]));
  const idMap = new Map();
  const newTags = [];
  for (const tag of incomingTags) {
    const nameKey = getTagNameKey(tag.name);
    if (!existingIds.has(tag.id) && !idsByName.has(nameKey)) {
      idsByName.set(nameKey, tag.id);
      newTags.push(tag);
    }
    idMap.set(tag.id, existingIds.has(tag.id) ? tag.id : idsByName.get(nameKey));
  }
  const remapTags = (contact) => ({
    ...contact,
    tagIds: [...new Set(contact.tagIds.flatMap((tagId) => idMap.get(tagId) ?? []))],
  });
  return { newTags, remapTags };
}
