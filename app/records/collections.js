import { z } from 'zod';

import { applicationSchema } from './applicationSchemas';
import { resumeEntrySchema, resumeSchema } from './resumeSchemas';
import {
  additionalProfileSchema,
  captureSchema,
  contactSchema,
  profileSchema,
  settingsSchema,
  storedEmailTemplateSchema,
  tagSchema,
  unknownKeyPartSchema,
} from './schemas';

const compareValues = (left, right) => (left < right ? -1 : left > right ? 1 : 0);

/**
 * Every kind of record, by its name in the store's state. A collection without `compare` holds a
 * single record. `isDeviceLocal` collections are left out of backups and survive a restore.
 * `noun` names a record in messages. Storage, state and image cleanup follow from this table.
 */
export const COLLECTIONS = {
  contacts: {
    noun: 'contact',
    // Compiled, because a load or a bulk edit validates thousands.
    schema: z.compile(contactSchema),
    imageFields: ['cardImageUri', 'cardBackImageUri'],
    compare: (a, b) => compareValues(b.createdAt, a.createdAt) || compareValues(a.id, b.id),
  },
  tags: {
    noun: 'tag',
    schema: tagSchema,
    imageFields: [],
    compare: (a, b) => a.name.localeCompare(b.name) || compareValues(a.id, b.id),
  },
  profile: { noun: 'own card', schema: profileSchema, imageFields: ['photoUri', 'logoUri'] },
  additionalProfiles: {
    noun: 'own card',
    schema: additionalProfileSchema,
    imageFields: ['photoUri', 'logoUri'],
    compare: (a, b) => a.order - b.order || compareValues(a.id, b.id),
  },
  resumes: {
    noun: 'resume',
    schema: resumeSchema,
    imageFields: ['photoUri'],
    compare: (a, b) => compareValues(b.updatedAt, a.updatedAt) || compareValues(a.id, b.id),
  },
  resumeEntries: {
    noun: 'entry',
    schema: resumeEntrySchema,
    imageFields: [],
    compare: (a, b) => a.order - b.order || compareValues(a.id, b.id),
  },
  applications: {
    noun: 'application',
    schema: applicationSchema,
    imageFields: ['photoUri'],
    compare: (a, b) => compareValues(b.updatedAt, a.updatedAt) || compareValues(a.id, b.id),
  },
  emailTemplate: { noun: 'email template', schema: storedEmailTemplateSchema, imageFields: [] },
  unknownKeyParts: {
    schema: unknownKeyPartSchema,
    imageFields: [],
    compare: (a, b) => Number(a.id) - Number(b.id),
  },
  captures: {
    noun: 'scan',
    schema: captureSchema,
    imageFields: ['photoUri', 'cardImageUri'],
    compare: (a, b) => compareValues(a.createdAt, b.createdAt) || compareValues(a.id, b.id),
    isDeviceLocal: true,
  },
  settings: {
    schema: settingsSchema,
    imageFields: [],
    isDeviceLocal: true,
    hasDefaultRecord: true,
  },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);
export const BACKUP_COLLECTION_NAMES = COLLECTION_NAMES.filter(
  (name) => !COLLECTIONS[name].isDeviceLocal,
);

export const isSingleton = (collectionName) => !COLLECTIONS[collectionName].compare;

function createEmptyCollection(collectionName) {
  if (!isSingleton(collectionName)) return [];
  const { schema, hasDefaultRecord } = COLLECTIONS[collectionName];
  return hasDefaultRecord ? schema.parse({}) : null;
}

export const createEmptyRecords = () =>
  Object.fromEntries(COLLECTION_NAMES.map((name) => [name, createEmptyCollection(name)]));

/** Returns the collection as an array, also when it holds a single record or is absent. */
export function listRecords(records, collectionName) {
  const value = records[collectionName];
  if (!value) return [];
  return isSingleton(collectionName) ? [value] : value;
}

/** Returns the set of relative image paths that `records` refer to. */
export function collectImagePaths(records) {
  const paths = new Set();
  for (const name of COLLECTION_NAMES) {
    for (const field of COLLECTIONS[name].imageFields) {
      for (const record of listRecords(records, name)) {
        if (record[field]) paths.add(record[field]);
      }
    }
  }
  return paths;
}
