import { z } from 'zod';
import { emailSchema, websiteSchema } from '../contacts/formSchemas';
import { collapseWhitespace } from '../utils/text';
import { MAX_POSTING_LENGTH } from './jobMatch/postingLimit';
import { getHighlightFields, getHighlights, normalizeBullets } from './highlights';

const MAX_NAME_LENGTH = 80;

const lineSchema = z.string().overwrite(collapseWhitespace);

/** The form of a resume's title, a section's heading or a group's name, which `label` names. */
export function createNameFormSchema(label, { isOptional }) {
  const name = lineSchema
    .min(isOptional ? 0 : 1, `Enter a ${label.toLowerCase()}`)
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`);
  return z.object({ name });
}

export const summaryFormSchema = z.object({ summary: z.string().trim() });

function createPersonalSchema(createFieldSchema) {
  return z.object({
    personal: z.object({
      name: lineSchema,
      headline: lineSchema,
      email: createFieldSchema(emailSchema),
      phone: lineSchema,
      location: lineSchema,
      website: createFieldSchema(websiteSchema),
      links: z
        .array(z.object({ label: lineSchema, url: createFieldSchema(websiteSchema) }))
        .transform((links) => links.filter(({ label, url }) => label || url)),
    }),
  });
}

/** Highlights an invalid address in the personal info. */
export const personalFormSchema = createPersonalSchema((schema) => schema);

/** Keeps an invalid address as typed, because personal info is saved while it is being typed. */
export const personalDraftSchema = createPersonalSchema((schema) => schema.or(lineSchema));

export const postingFormSchema = z.object({
  jobPosting: z
    .string()
    .max(
      MAX_POSTING_LENGTH,
      'This is over 20,000 characters. Paste only the role and its requirements.',
    ),
});

const hasReversedDates = ({ startDate, endDate, current }) =>
  Boolean(!current && startDate && endDate && endDate < startDate);

const entryFieldsSchema = z.object({
  heading: lineSchema,
  subheading: lineSchema,
  place: lineSchema,
  level: lineSchema,
  group: lineSchema,
  url: lineSchema,
  description: z.string().trim(),
  startDate: z.string().nullable(),
  startPrecision: z.string(),
  endDate: z.string().nullable(),
  endPrecision: z.string(),
  current: z.boolean(),
  hidden: z.boolean(),
  // react-hook-form gives each row an `id` of its own.
  highlights: z.array(z.object({ highlightId: z.string(), text: z.string(), hidden: z.boolean() })),
});

/** A row with a pasted list becomes a highlight per line, and the first keeps the row's id. */
function splitHighlights(rows) {
  const usedIds = new Set(rows.map(({ highlightId }) => highlightId));
  const createId = (id) => {
    if (usedIds.has(id)) return createId(`${id}+`);
    usedIds.add(id);
    return id;
  };
  return rows.flatMap(({ highlightId, text, hidden }) =>
    normalizeBullets([text]).map((line, index) => ({
      id: index === 0 ? highlightId : createId(highlightId),
      text: line,
      hidden,
    })),
  );
}

const toEntryValues = ({ highlights, ...values }) => ({
  ...values,
  endDate: values.current ? null : values.endDate,
  ...getHighlightFields(splitHighlights(highlights)),
});

/** Turns the values of the entry form into record values. */
export const entryFormSchema = entryFieldsSchema
  .extend({ url: websiteSchema })
  .refine((values) => Boolean(values.heading || values.subheading || values.description), {
    path: ['heading'],
    message: 'Fill this in to save the entry',
  })
  .refine((values) => !hasReversedDates(values), {
    path: ['endDate'],
    message: 'The end date can’t be before the start date',
  })
  .transform(toEntryValues);

/** Returns the record values of an unfinished form. Reversed dates fall back to `storedEntry`'s. */
export function toEntryDraft(formValues, storedEntry) {
  const values = entryFieldsSchema.parse(formValues);
  const { startDate, startPrecision, endDate, endPrecision, current } = hasReversedDates(values)
    ? storedEntry
    : values;
  return toEntryValues({ ...values, startDate, startPrecision, endDate, endPrecision, current });
}

export function toEntryFormValues(entry) {
  const highlights = getHighlights(entry).map(({ id, ...highlight }) => ({
    highlightId: id,
    ...highlight,
  }));
  return entryFieldsSchema.parse({ ...entry, highlights });
}
