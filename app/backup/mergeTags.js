import { getTagNameKey, MAX_TAG_NAME_LENGTH } from '../contacts/tags';
import { isNewerRecord } from '../records/timestamps';

const getNameKey = (tag) => getTagNameKey(tag.name);

/** Returns `name` with the lowest number after it whose key is not in `usedKeys`: "Lead 2". */
function createNumberedName(name, usedKeys) {
  for (let number = 2; ; number += 1) {
    const suffix = ` ${number}`;
    const stem = [...name].slice(0, MAX_TAG_NAME_LENGTH - suffix.length).join('');
    if (!usedKeys.has(getTagNameKey(stem + suffix))) return stem + suffix;
  }
}

/**
 * Returns the versions of each tag, matched by id, with the preferred version first. The order of
 * the tags is their priority for a name that two of them would have.
 */
function listTagVersions(localTags, incomingTags) {
  const incomingById = new Map(incomingTags.map((tag) => [tag.id, tag]));
  const [unchanged, overwritten, tied] = [[], [], []];
  for (const local of localTags) {
    const incoming = incomingById.get(local.id);
    incomingById.delete(local.id);
    if (!incoming || isNewerRecord(local, incoming)) unchanged.push([local]);
    else if (isNewerRecord(incoming, local)) overwritten.push([incoming]);
    else if (getNameKey(incoming) === getNameKey(local)) unchanged.push([local]);
    // Release 1.0 renamed a tag without dating it, so either name may be the newer one.
    else tied.push([local, incoming]);
  }
  const added = [...incomingById.values()].map((tag) => [tag]);
  return [...unchanged, ...overwritten, ...added, ...tied];
}

/**
 * Merges two lists of tags. Renames apply first; a tag that only the file has then joins the tag
 * of its name. Two local tags never become one: the second gets a number.
 *
 * Returns `tags`, in which an unchanged local tag is the same object, and `mapTagIds(tagIds)`,
 * which returns the ids of the merged tags.
 */
export function mergeTags(localTags, incomingTags) {
  const idMap = new Map(localTags.map(({ id }) => [id, id]));
  const reservedKeys = new Set([...localTags, ...incomingTags].map(getNameKey));
  const tagsByName = new Map();
  for (const versions of listTagVersions(localTags, incomingTags)) {
    const [preferred] = versions;
    let tag = versions.find((version) => !tagsByName.has(getNameKey(version)));
    tag ??= idMap.has(preferred.id)
      ? { ...preferred, name: createNumberedName(preferred.name, reservedKeys) }
      : tagsByName.get(getNameKey(preferred));
    tagsByName.set(getNameKey(tag), tag);
    reservedKeys.add(getNameKey(tag));
    idMap.set(preferred.id, tag.id);
  }
  const mapTagIds = (tagIds) => [...new Set(tagIds.flatMap((tagId) => idMap.get(tagId) ?? []))];
  return { tags: [...tagsByName.values()], mapTagIds };
}
