import { z } from 'zod';

import { resumeEntrySchema, resumeSchema } from './resumeSchemas';
import {
  calendarDate,
  createNullableSchema,
  id,
  imagePath,
  text,
  textList,
  unknownValues,
  versionShape,
} from './schemas';

export const APPLICATION_STATUSES = ['saved', 'applied', 'interview', 'offer', 'closed'];

// A default would also replace '', which here means that the text is left out.
const tailoredText = z
  .string()
  .nullish()
  .transform((value) => value ?? null);
const letterBlockSchema = z.looseObject({
  text,
  isBold: z.boolean().optional(),
  note: z.string().optional(),
});

/** @typedef {z.infer<typeof applicationSchema>} Application */
export const applicationSchema = z.looseObject({
  id,
  // The resume may have been deleted. `resumeCopy` then takes its place.
  resumeId: createNullableSchema(id),
  company: text,
  role: text,
  link: text,
  jobPosting: text,
  notes: text,
  status: z.string().toLowerCase().pipe(z.enum(APPLICATION_STATUSES)).default('saved'),
  statusDates: z
    .looseObject(Object.fromEntries(APPLICATION_STATUSES.map((status) => [status, calendarDate])))
    .prefault({}),
  nextStep: text,
  nextStepOn: calendarDate,

  // The differences from the resume. Null means the resume's own value.
  hiddenEntryIds: textList,
  hiddenBulletIds: textList,
  // Entries and highlights that the resume hides and this application shows.
  shownIds: textList,
  sectionIds: createNullableSchema(z.array(id)),
  headline: tailoredText,
  summary: tailoredText,

  coverLetter: z
    .looseObject({
      recipient: text,
      greeting: text,
      // Paragraphs, separated by blank lines.
      body: text,
      closing: text,
      // The companies of the earlier letters that this one was started from.
      sourceCompanies: textList,
    })
    .prefault({}),

  // Exceptions to the contacts that match `company`. The id of a deleted contact has no effect.
  linkedContactIds: textList,
  unlinkedContactIds: textList,

  // The untailored resume, as it was when this application was sent or the resume was deleted.
  resumeCopy: createNullableSchema(
    z.looseObject({ resume: resumeSchema, entries: z.array(resumeEntrySchema) }),
  ),
  // The photo of `resumeCopy`. Image cleanup and backups see only top-level fields.
  photoUri: imagePath,
  // Set once the application is sent. `letterBlocks` is empty if it had no letter.
  sent: createNullableSchema(
    z.looseObject({
      letterBlocks: z.array(letterBlockSchema),
      // The job match at that time, if the posting had key terms.
      termCounts: z.looseObject({ found: z.int().min(0), total: z.int().min(1) }).nullish(),
    }),
  ),
  unknownValues,
  ...versionShape,
});
