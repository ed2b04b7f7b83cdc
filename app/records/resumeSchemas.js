import { z } from 'zod';

import {
  createListSchema,
  createNullableSchema,
  flag,
  id,
  imagePath,
  text,
  textList,
  unknownValues,
  versionShape,
} from './schemas';

export const RESUME_TEMPLATE_IDS = ['modern', 'clean', 'classic', 'ats', 'executive'];
/** What this release writes to `section` and `sectionOrder`. Another id opens as a custom section. */
export const RESUME_SECTION_IDS = ['experience', 'education', 'skill', 'language', 'certification'];
const RESUME_ACCENT_IDS = ['teal', 'blue', 'violet', 'rose', 'rust', 'bronze', 'slate'];
const RESUME_SPACING_IDS = ['tight', 'normal', 'roomy'];
export const RESUME_LANGUAGE_CODES = ['en', 'de', 'fr', 'es', 'pt', 'it', 'nl', 'pl', 'ar', 'he'];

const month = createNullableSchema(z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/));
// With 'year', the month of the date is never shown. It is 01 for a start and 12 for an end.
const datePrecision = z.enum(['month', 'year']).default('month');
const jsonObject = z.record(z.string(), z.unknown());
// See resumes/jsonResume/sourcePatch.js.
const jsonResumePatch = createNullableSchema(
  z.looseObject({ written: jsonObject, source: jsonObject }),
);

/** @typedef {z.infer<typeof resumeSchema>} Resume */
export const resumeSchema = z.looseObject({
  id,
  title: text,
  template: z.enum(RESUME_TEMPLATE_IDS).default('modern'),
  personal: z
    .looseObject({
      name: text,
      headline: text,
      email: text,
      phone: text,
      location: text,
      website: text,
      links: createListSchema(z.looseObject({ label: text, url: text })),
    })
    .prefault({}),
  summary: text,
  jobPosting: text,
  paperSize: createNullableSchema(z.enum(['a4', 'letter'])),
  sectionOrder: createListSchema(id).transform((sections) => [
    ...new Set([...sections, ...RESUME_SECTION_IDS]),
  ]),
  // Every section in order; overrides `sectionOrder`. An empty title means the language's heading.
  // Read and written through resumes/sections.js.
  sections: createListSchema(z.looseObject({ id, title: text })),
  // Null follows the script of the resume's text.
  language: createNullableSchema(z.enum(RESUME_LANGUAGE_CODES)),
  // Null means the template's own accent. The same holds for `textSize`, which is in points.
  accent: createNullableSchema(z.enum(RESUME_ACCENT_IDS)),
  textSize: createNullableSchema(z.number().min(8).max(14)),
  spacing: z.enum(RESUME_SPACING_IDS).default('normal'),
  // The page count to fit into.
  pageTarget: createNullableSchema(z.int().positive()),
  photoUri: imagePath,
  jsonResumePatch,
  // The top-level keys of an imported JSON Resume file that belong to no section.
  jsonResumeExtras: createNullableSchema(jsonObject),
  unknownValues,
  ...versionShape,
});

/** @typedef {z.infer<typeof resumeEntrySchema>} ResumeEntry */
export const resumeEntrySchema = z.looseObject({
  id,
  resumeId: id,
  section: id,
  // Set for an entry of any other section; `section` is then 'certification'.
  extraSectionId: createNullableSchema(id),
  order: z.int().default(0),
  heading: text,
  subheading: text,
  place: text,
  url: text,
  startDate: month,
  startPrecision: datePrecision,
  endDate: month,
  endPrecision: datePrecision,
  current: flag,
  description: text,
  bullets: textList,
  // One id for each of `bullets`. Both lists are read and written through resumes/highlights.js.
  bulletIds: textList,
  hiddenBulletIds: textList,
  // The grade of an education entry.
  level: text,
  // The name of a skill's group.
  group: text,
  hidden: flag,
  jsonResumePatch,
});
