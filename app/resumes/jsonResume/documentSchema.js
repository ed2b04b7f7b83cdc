import { z } from 'zod';
import { RESUME_LANGUAGE_CODES, resumeEntrySchema } from '../../records/resumeSchemas';

// The part of JSON Resume that the app reads. Parsing drops every other key, which is how
// listUnusedFields finds them. Files written by hand have null for "none" and numbers for text.

/** The format allows inline Markdown, which a template would print as typed. */
function removeMarkdown(value) {
  return value
    .replace(/\[([^[\]]+)\]\((https?:[^\s()]+)\)/g, '$1 ($2)')
    .replace(/(^|[\s(])(\*\*|\*|`)([^\s*`](?:[^*`\n]*[^\s*`])?)\2(?=$|[\s.,;:!?)])/g, '$1$3');
}

const text = z
  .union([z.string(), z.number()], { error: 'text' })
  .nullish()
  .transform((value) => removeMarkdown(String(value ?? '')).trim());

const createListSchema = (itemSchema) =>
  z
    .array(itemSchema, { error: 'a list' })
    .nullish()
    .transform((items) => items ?? []);

const createObjectSchema = (textKeys, shape = {}) =>
  z.object(
    { ...Object.fromEntries(textKeys.map((key) => [key, text])), ...shape },
    { error: 'an object' },
  );

const textList = createListSchema(text);

const location = z.preprocess(
  (value) => (typeof value === 'string' ? { city: value } : (value ?? {})),
  createObjectSchema(['city', 'region', 'countryCode']),
);

/** `custom.deckle` holds what JSON Resume has no field for. Other tools' data may sit beside it. */
const createCustomSchema = (schema) =>
  z.looseObject({ deckle: schema.optional() }).optional().catch(undefined);

export const ENTRY_FIELD_NAMES = `heading subheading place url startDate startPrecision endDate
endPrecision current description bullets level hidden`.split(/\s+/);

const entryOverrides = z.object({
  ...Object.fromEntries(
    ENTRY_FIELD_NAMES.map((name) => [name, resumeEntrySchema.shape[name].unwrap().optional()]),
  ),
  hiddenBulletIndexes: z.array(z.int()).optional(),
});

const createItemListSchema = (textKeys, shape) =>
  createListSchema(
    createObjectSchema(textKeys, { ...shape, custom: createCustomSchema(entryOverrides) }),
  );

const PERIOD_KEYS = ['url', 'startDate', 'endDate', 'summary'];
const roleShape = { location, highlights: textList };

const basics = createObjectSchema(['name', 'label', 'email', 'phone', 'url', 'summary'], {
  location,
  profiles: createListSchema(createObjectSchema(['network', 'username', 'url'])),
});

const customSection = z.object({
  id: z.string().min(1),
  title: z.string().default(''),
  items: createItemListSchema(['name', 'organization', ...PERIOD_KEYS], roleShape),
});

export const documentSchema = createObjectSchema([], {
  basics: z.preprocess((value) => value ?? {}, basics),
  work: createItemListSchema(['position', 'name', 'description', ...PERIOD_KEYS], {
    ...roleShape,
    keywords: textList,
  }),
  volunteer: createItemListSchema(['position', 'organization', ...PERIOD_KEYS], roleShape),
  education: createItemListSchema(['institution', 'studyType', 'area', 'score', ...PERIOD_KEYS], {
    ...roleShape,
    courses: textList,
  }),
  projects: createItemListSchema(['name', 'description', 'entity', ...PERIOD_KEYS], {
    ...roleShape,
    roles: textList,
    keywords: textList,
  }),
  awards: createItemListSchema(['title', 'awarder', 'date', 'url', 'summary']),
  certificates: createItemListSchema(['name', 'issuer', 'date', 'expiryDate', 'url', 'summary'], {
    highlights: textList,
  }),
  publications: createItemListSchema(['name', 'publisher', 'releaseDate', 'url', 'summary']),
  skills: createItemListSchema(['name', 'level'], { keywords: textList }),
  languages: createItemListSchema(['language', 'fluency']),
  interests: createItemListSchema(['name'], { keywords: textList }),
  references: createItemListSchema(['name', 'reference']),
  custom: createCustomSchema(
    z.object({
      language: z.enum(RESUME_LANGUAGE_CODES).optional(),
      sections: z.array(customSection).optional(),
    }),
  ),
});
