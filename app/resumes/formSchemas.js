import { z } from 'zod';
import { emailSchema, websiteSchema } from '../contacts/formSchemas';
import { collapseWhitespace } from '../utils/text';
import { MAX_POSTING_LENGTH } from './jobMatch/postingLimit';
import { normalizeBullets } from './highlights';

const MAX_TITLE_LENGTH = 80;

const lineSchema = z.string().overwrite(collapseWhitespace);

export const titleFormSchema = z.object({
  title: lineSchema
    .min(1, 'Enter a title')
    .max(MAX_TITLE_LENGTH, `Use ${MAX_TITLE_LENGTH} characters or fewer`),
});

function createDetailsSchema(createFieldSchema) {
  return z.object({
    summary: z.string().trim(),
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
export const detailsFormSchema = createDetailsSchema((schema) => schema);

/** Keeps an invalid address as typed, because personal info is saved while it is being typed. */
export const detailsDraftSchema = createDetailsSchema((schema) => schema.or(lineSchema));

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

// react-hook-form lists hold objects, so each bullet is a { text } row in the form.
const entryFieldsSchema = z.object({
  heading: lineSchema,
  subheading: lineSchema,
  place: lineSchema,
  level: lineSchema,
  startDate: z.string().nullable(),
  endDate: z.string().nullable(),
  current: z.boolean(),
  bullets: z.array(z.object({ text: z.string() })),
});

const toEntryValues = (values) => ({
  ...values,
  endDate: values.current ? null : values.endDate,
  bullets: normalizeBullets(values.bullets.map(({ text }) => text)),
});

/** Turns the values of the entry form into record values. */
export const entryFormSchema = entryFieldsSchema
  .refine((values) => Boolean(values.heading || values.subheading), {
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
  const { startDate, endDate, current } = hasReversedDates(values) ? storedEntry : values;
  return toEntryValues({ ...values, startDate, endDate, current });
}

export function toEntryFormValues(entry) {
  return entryFieldsSchema.parse({ ...entry, bullets: entry.bullets.map((text) => ({ text })) });
}
