import { z } from 'zod';
import { HEX_COLOR_PATTERN } from './tagColors';

export const MAX_TAG_NAME_LENGTH = 24;

/** Two tag names are the same name when their keys are equal. */
export const getTagNameKey = (name) => name.trim().normalize('NFC').toUpperCase().toLowerCase();

/** The rules of the tag form. `editedTagId` exempts that tag from the uniqueness check. */
export function createTagSchema(existingTags, editedTagId) {
  const isUnused = (name) =>
    !existingTags.some(
      (tag) => tag.id !== editedTagId && getTagNameKey(tag.name) === getTagNameKey(name),
    );
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, 'Enter a name')
      .refine(
        (name) => [...name].length <= MAX_TAG_NAME_LENGTH,
        `Use ${MAX_TAG_NAME_LENGTH} characters or fewer`,
      )
      .refine(isUnused, 'You already have a tag with this name'),
    color: z.string().regex(HEX_COLOR_PATTERN, 'Choose a color'),
  });
}

/** Returns a map from tag id to the number of contacts that have the tag. */
export function countContactsByTag(contacts) {
  const counts = new Map();
  for (const contact of contacts) {
    for (const tagId of contact.tagIds) counts.set(tagId, (counts.get(tagId) ?? 0) + 1);
  }
  return counts;
}
