import { z } from 'zod';

const CARD_THEME_IDS = ['ivory', 'obsidianGold', 'emerald', 'cyberDark', 'marble'];
export const RESUME_TEMPLATE_IDS = ['modern', 'clean', 'classic', 'ats', 'executive'];
export const RESUME_SECTION_IDS = ['experience', 'education', 'skill', 'language', 'certification'];

// These schemas check types and fill in defaults. Rules about content belong to each form, so
// that a restored contact with an unusual email address still loads.
const id = z.string().min(1);
const text = z.string().default('');
const flag = z.boolean().default(false);
const timestamp = z.iso.datetime();
const createListSchema = (itemSchema) => z.array(itemSchema).default(() => []);
const createNullableSchema = (schema) => schema.nullable().default(null);
const textList = createListSchema(z.string());
const calendarDate = createNullableSchema(z.iso.date());
const month = createNullableSchema(z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/));
const imagePath = createNullableSchema(z.string());

const personShape = {
  fullName: text,
  jobTitle: text,
  company: text,
  phones: textList,
  emails: textList,
  website: text,
  socials: createListSchema(z.object({ network: z.string().default('other'), handle: text })),
  address: text,
};

const eventShape = { metAt: text, metOn: calendarDate, tagIds: textList };

export const contactSchema = z.object({
  id,
  ...personShape,
  ...eventShape,
  notes: text,
  followUpOn: calendarDate,
  cardImageUri: imagePath,
  rawText: text,
  exportedToDevice: flag,
  createdAt: timestamp,
  updatedAt: timestamp,
});

export const tagSchema = z.object({ id, name: z.string().min(1), color: z.string() });

export const profileSchema = z.object({
  ...personShape,
  photoUri: imagePath,
  theme: z.enum(CARD_THEME_IDS).default('ivory'),
  updatedAt: timestamp,
});

export const resumeSchema = z.object({
  id,
  title: text,
  template: z.enum(RESUME_TEMPLATE_IDS).default('modern'),
  personal: z
    .object({
      name: text,
      headline: text,
      email: text,
      phone: text,
      location: text,
      website: text,
      links: createListSchema(z.object({ label: text, url: text })),
    })
    .prefault({}),
  summary: text,
  jobPosting: text,
  paperSize: createNullableSchema(z.enum(['a4', 'letter'])),
  sectionOrder: createListSchema(z.enum(RESUME_SECTION_IDS)).transform((sections) => [
    ...new Set([...sections, ...RESUME_SECTION_IDS]),
  ]),
  updatedAt: timestamp,
});

export const resumeEntrySchema = z.object({
  id,
  resumeId: id,
  section: z.enum(RESUME_SECTION_IDS),
  order: z.int().default(0),
  heading: text,
  subheading: text,
  place: text,
  startDate: month,
  endDate: month,
  current: flag,
  bullets: textList,
  level: text,
  hidden: flag,
});

export const captureSchema = z.object({
  id,
  createdAt: timestamp,
  photoUri: z.string(),
  status: z.enum(['queued', 'recognized', 'failed']).default('queued'),
  event: z.object(eventShape).prefault({}),
  corners: createNullableSchema(z.array(z.tuple([z.number(), z.number()])).length(4)),
  cardImageUri: imagePath,
  scan: createNullableSchema(z.looseObject({})),
});

export const settingsSchema = z.object({
  lastBackupAt: createNullableSchema(timestamp),
  scanEvent: createNullableSchema(z.object({ ...eventShape, setOn: calendarDate })),
});
