import { z } from 'zod';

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

// `website` and `company` are the names that `url` and `name` had before version 1.
const basics = createObjectSchema(
  ['name', 'label', 'email', 'phone', 'url', 'website', 'summary'],
  {
    location,
    profiles: createListSchema(createObjectSchema(['network', 'username', 'url'])),
  },
);

export const documentSchema = createObjectSchema([], {
  basics: z.preprocess((value) => value ?? {}, basics),
  work: createListSchema(
    createObjectSchema(['position', 'name', 'company', 'startDate', 'endDate', 'summary'], {
      location,
      highlights: textList,
    }),
  ),
  education: createListSchema(
    createObjectSchema(
      ['institution', 'studyType', 'area', 'startDate', 'endDate', 'score', 'summary'],
      { location, courses: textList },
    ),
  ),
  skills: createListSchema(createObjectSchema(['name', 'level'], { keywords: textList })),
  languages: createListSchema(createObjectSchema(['language', 'fluency'])),
  certificates: createListSchema(
    createObjectSchema(['name', 'issuer', 'date', 'expiryDate', 'summary']),
  ),
});
