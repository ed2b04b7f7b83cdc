import { createDeletion, createPut } from '../records/changes';
import { COLLECTIONS } from '../records/collections';
import { DataError } from '../records/DataError';
import { omitEmptyValues } from '../records/omitEmptyValues';

const NOT_FOUND_MESSAGES = {
  contacts: 'This contact no longer exists.',
  tags: 'This tag no longer exists.',
  resumes: 'This resume no longer exists.',
  resumeEntries: 'This entry no longer exists.',
  captures: 'This scan no longer exists.',
};

/** Collects the changes of one action. `records` is the state from before the action. */
export function createTransaction({ records, services, imageStorage, createTimestamp }) {
  const { files, device } = services;
  const changes = [];
  const addedImagePaths = [];

  function getRecord(collection, id) {
    const record = records[collection].find((candidate) => candidate.id === id);
    if (!record) throw new DataError('notFound', NOT_FOUND_MESSAGES[collection]);
    return record;
  }

  function putRecord(collection, values) {
    const result = COLLECTIONS[collection].schema.safeParse(omitEmptyValues(values));
    if (!result.success) {
      const message = 'Some of these details can’t be saved. Check them and try again.';
      throw new DataError('invalidRecord', message, result.error);
    }
    changes.push(createPut(collection, result.data));
    return result.data;
  }

  /** Copies the file at `sourceUri` into the image directory and returns its relative path. */
  async function addImage(sourceUri) {
    const path = imageStorage.createImagePath();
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
    deleteRecord: (collection, id) => changes.push(createDeletion(collection, id)),
    addImage,
    createId: () => device.createUuid(),
    createTimestamp,
  };
}
