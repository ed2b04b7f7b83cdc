import { z } from 'zod';
import { collapseWhitespace } from '../utils/text';
import { HEX_COLOR_PATTERN } from './tagColors';

export const MAX_TAG_NAME_LENGTH = 24;

// Whitespace, format characters, and the letters and marks that draw nothing.
const BLANK_PATTERN = /[\s\p{Cc}\p{Cf}\u115f\u1160\u2800\u3164\uffa0]|\u034f|[\ufe00-\ufe0f]/gu;

/** Two tag names are the same name when their keys are equal. */
export const getTagNameKey = (name) =>
  name.replace(BLANK_PATTERN, '').normalize('NFC').toUpperCase().toLowerCase();

/** The rules of the tag form. `editedTagId` exempts that tag from the uniqueness check. */
export function createTagSchema(existingTags, editedTagId) {
  // Two stored names can have one key, because release 1.0 compared names with their spaces.
  const storedName = existingTags.find((tag) => tag.id === editedTagId)?.name;
  const isUnused = (name) =>
    name === storedName ||
    !existingTags.some(
      (tag) => tag.id !== editedTagId && getTagNameKey(tag.name) === getTagNameKey(name),
    );
  return z.object({
    name: z
      .string()
      .overwrite(collapseWhitespace)
      .refine((name) => getTagNameKey(name) !== '', 'Enter a name')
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
