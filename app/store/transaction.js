import { createDeletion, createPut } from '../records/changes';
import { COLLECTIONS } from '../records/collections';
import { DataError } from '../records/DataError';
import { hasSameContent } from '../records/recordContent';
import { applyFieldChanges, omitEmptyFields } from '../records/schemaFields';
import { getEditTimestamps } from '../records/timestamps';
import { omitReplacedValues } from '../records/unknownValues';
import { createYielder } from '../utils/timeSlices';

function validateRecord(collection, values) {
  const result = COLLECTIONS[collection].schema.safeParse(values);
  if (result.success) return result.data;
  const message = 'Some of these details can’t be saved. Check them and try again.';
  throw new DataError('invalidRecord', message, result.error);
}

/** Returns the valid record that `changes` make of `previous`, which is null for a new record. */
export function buildRecord(collection, previous, changes) {
  const { schema } = COLLECTIONS[collection];
  return omitReplacedValues(
    validateRecord(collection, applyFieldChanges(schema, previous, changes)),
  );
}

/**
 * Collects the changes of one action. `records` is the state from before the action. A loop over
 * many records passes `yieldIfDue` to `forEachInSlices`.
 */
export function createTransaction({ records, services, imageStorage, createTimestamp }) {
  const { files, device } = services;
  const changes = [];
  const addedImagePaths = [];
  let editTimestamp;

  function getRecord(collection, id) {
    const record = records[collection].find((candidate) => candidate.id === id);
    if (record) return record;
    throw new DataError('notFound', `This ${COLLECTIONS[collection].noun} no longer exists.`);
  }

  function putValidRecord(collection, record) {
    changes.push(createPut(collection, record));
    return record;
  }

  function putRecord(collection, values) {
    const { schema } = COLLECTIONS[collection];
    return putValidRecord(collection, validateRecord(collection, omitEmptyFields(schema, values)));
  }

  /** Puts `record` as a later version than `previous`, whether or not its content differs. */
  function putNewVersion(collection, previous, record) {
    editTimestamp ??= createTimestamp();
    const { supersededUpdatedAt, ...fields } = record;
    return putValidRecord(collection, { ...fields, ...getEditTimestamps(previous, editTimestamp) });
  }

  /** Puts `record`, a result of `buildRecord`. `updatedAt` advances only if content changed. */
  function putEditedRecord(collection, previous, record) {
    if (!previous || !hasSameContent(previous, record)) {
      return putNewVersion(collection, previous, record);
    }
    return putValidRecord(collection, { ...record, updatedAt: previous.updatedAt });
  }

  /** Copies the file at `sourceUri` into the image directory and returns its relative path. */
  async function addImage(sourceUri, extension) {
    const path = imageStorage.createImagePath(extension);
    addedImagePaths.push(path);
    await files.copy(sourceUri, files.getDocumentUri(path));
    return path;
  }

  return {
    records,
    changes,
    addedImagePaths,
    getRecord,
    putRecord,
    putValidRecord,
    putEditedRecord,
    putNewVersion,
    deleteRecord: (collection, id) => changes.push(createDeletion(collection, id)),
    addImage,
    createId: () => device.createUuid(),
    createTimestamp,
    yieldIfDue: createYielder(),
  };
}
