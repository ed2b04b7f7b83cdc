import { z } from 'zod';

const CARD_THEME_IDS = ['ivory', 'obsidianGold', 'emerald', 'cyberDark', 'marble'];

// These schemas check types and fill in defaults. Rules about content belong to each form, so
// that a restored contact with an unusual email address still loads. Objects keep unknown keys, so
// that this release loses nothing that a later one wrote.
export const id = z.string().min(1);
export const text = z.string().default('');
export const flag = z.boolean().default(false);
const timestamp = z.iso.datetime();
export const createListSchema = (itemSchema) => z.array(itemSchema).default(() => []);
export const createNullableSchema = (schema) => schema.nullable().default(null);
export const textList = createListSchema(z.string());
export const calendarDate = createNullableSchema(z.iso.date());
export const imagePath = createNullableSchema(z.string());

const namePartsSchema = z.looseObject({
  prefix: text,
  givenName: text,
  middleName: text,
  familyName: text,
  suffix: text,
});

const addressPartsSchema = z.looseObject({
  street: text,
  city: text,
  region: text,
  postalCode: text,
  country: text,
});

/**
 * A contact, an own card or the `fields` of a scan.
 * @typedef {z.infer<typeof personSchema>} Person
 */
export const personSchema = z.looseObject({
  fullName: text,
  // The name in a second script.
  alternateName: text,
  // Null unless a file or the user supplied the parts. The same holds for `addressParts`.
  nameParts: createNullableSchema(namePartsSchema),
  jobTitle: text,
  department: text,
  company: text,
  phones: textList,
  // Maps a number in `phones` to 'mobile', 'work', 'home' or a label of a later release.
  phoneLabels: z.record(z.string(), z.string()).default(() => ({})),
  faxes: textList,
  emails: textList,
  website: text,
  socials: createListSchema(z.looseObject({ network: z.string().default('other'), handle: text })),
  address: text,
  addressParts: createNullableSchema(addressPartsSchema),
});

export const PERSON_FIELD_NAMES = Object.keys(personSchema.shape);

const activitySchema = z.looseObject({
  id,
  // 'meeting', 'call', 'email', 'note', 'nextStep' (a completed follow-up), or a type of a later
  // release.
  type: z.string().default('note'),
  date: z.iso.date(),
  text,
});

// See timestamps.js for `supersededUpdatedAt` and `baseUpdatedAt`.
export const versionShape = {
  updatedAt: timestamp,
  supersededUpdatedAt: timestamp.optional(),
  baseUpdatedAt: timestamp.optional(),
};

// See unknownValues.js. Only records in memory have this field.
export const unknownValues = z
  .array(
    z.object({
      path: z.array(z.string()),
      original: z.string(),
      substitute: z.string().nullable(),
    }),
  )
  .optional();

const eventShape = { metAt: text, metOn: calendarDate, tagIds: textList };

export const contactSchema = z.looseObject({
  id,
  ...personSchema.shape,
  ...eventShape,
  notes: text,
  activities: createListSchema(activitySchema),
  followUpOn: calendarDate,
  followUpNote: text,
  cardImageUri: imagePath,
  cardBackImageUri: imagePath,
  rawText: text,
  exportedToDevice: flag,
  createdAt: timestamp,
  ...versionShape,
});

export const tagSchema = z.looseObject({
  id,
  name: z.string().min(1),
  color: z.string(),
  ...versionShape,
  // A tag without it is older than a tag with it.
  updatedAt: createNullableSchema(timestamp),
});

/** The first own card. One of the first release has no `id` until it is edited. */
export const profileSchema = z.looseObject({
  id: id.optional(),
  label: text,
  ...personSchema.shape,
  photoUri: imagePath,
  logoUri: imagePath,
  // See contacts/sharedDetails.js.
  excludedValues: textList,
  theme: z.enum(CARD_THEME_IDS).default('ivory'),
  unknownValues,
  ...versionShape,
});

export const additionalProfileSchema = profileSchema.extend({ id, order: z.number().default(0) });

/** The follow-up email. There is no record until the user changes the default. */
export const storedEmailTemplateSchema = z.looseObject({
  subject: text,
  body: text,
  ...versionShape,
});

/** A part of the JSON text that holds the unknown top-level keys of restored backups. */
export const unknownKeyPartSchema = z.looseObject({ id, text });

const sizeShape = { width: z.number(), height: z.number() };
const boxSchema = z.object({ x: z.number(), y: z.number(), ...sizeShape });

/**
 * The stored part of a CardReading (scanning/readCard.js). Lines drop their other keys, since the
 * probabilities of each character would multiply the size of a capture.
 */
const scanSchema = z.looseObject({
  cardSize: z.object(sizeShape),
  lines: z.array(z.object({ text, box: boxSchema, imageBox: boxSchema.optional() })),
  fields: personSchema.extend({ notes: text, rawText: text }),
  flaggedFields: z.array(z.string()),
  isReady: z.boolean(),
  omission: createNullableSchema(z.string()),
  qrCodes: textList,
  fieldEvidence: z
    .record(
      z.string(),
      z.looseObject({
        lineIndexes: createListSchema(z.int()),
        alternatives: textList,
        reason: z.string().optional(),
      }),
    )
    .default(() => ({})),
  lineValues: z.array(
    z.array(z.looseObject({ text, kind: z.string(), path: createNullableSchema(z.string()) })),
  ),
});

/**
 * A photo of a batch. It has `corners` once its card is located, and a `scan` once it is read. A
 * photo of several cards stays 'outlined', with its original pixels, until the user confirms them.
 */
export const captureSchema = z.looseObject({
  id,
  createdAt: timestamp,
  photoUri: z.string(),
  status: z.enum(['queued', 'outlined', 'recognized', 'failed']).default('queued'),
  event: z.looseObject(eventShape).prefault({}),
  // Set on the photo of a card's back: the capture of its front.
  frontId: createNullableSchema(id),
  corners: createNullableSchema(z.array(z.tuple([z.number(), z.number()])).length(4)),
  hasWeakOutline: flag,
  // The number of cards that were found in the photo.
  cardCount: z.int().default(1),
  cardImageUri: imagePath,
  scan: createNullableSchema(scanSchema),
  photoDefect: createNullableSchema(z.enum(['blurred', 'truncated'])),
  // Attempts at the current step that were started and never ended.
  attemptCount: z.int().default(0),
  // Null if the status is 'failed' only because the photo has no text.
  failure: createNullableSchema(
    z.object({ reason: z.enum(['photo', 'recognizer', 'interrupted']), message: text }),
  ),
});

export const settingsSchema = z.looseObject({
  lastBackupAt: createNullableSchema(timestamp),
  // The `exportedAt` of the backup that supplied all records, through Replace or a first Merge.
  restoredBackupAt: createNullableSchema(timestamp),
  backupReminderDismissedAt: createNullableSchema(timestamp),
  // The number of records that the backup of `backupAt` holds and that were deleted since.
  deletions: createNullableSchema(z.looseObject({ backupAt: timestamp, count: z.int() })),
  selectedOwnCardId: createNullableSchema(id),
  // The gestures on My Card that no longer need a hint: 'tilt' and 'flip'.
  learnedGestures: textList,
  exportFormatId: text,
  // 'system', 'light' or 'dark'.
  appearance: z.string().default('system'),
  contactSortOrder: z.string().default('recent'),
  scanEvent: createNullableSchema(z.looseObject({ ...eventShape, setOn: calendarDate })),
  // The last import of contacts, until it is undone or dismissed. The contacts that it created are
  // those whose `createdAt` is between `startedAt` and `endedAt`.
  contactImport: createNullableSchema(
    z.looseObject({
      startedAt: timestamp,
      endedAt: timestamp,
      createdCount: z.int(),
      updatedCount: z.int(),
      createdTagIds: textList,
    }),
  ),
  // The progress of copying picked photos into the batch. It outlives an interrupted import.
  captureImport: createNullableSchema(
    z.looseObject({ totalCount: z.int(), addedCount: z.int(), isInterrupted: flag }),
  ),
});
