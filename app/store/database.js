import { applyChanges } from '../records/changes';
import { COLLECTIONS, collectImagePaths, listRecords } from '../records/collections';
import { convertToDataError, DataError } from '../records/DataError';
import { SHARED_DIRECTORY, TEMPORARY_DIRECTORY } from '../utils/cacheDirectories';
import { selectExistingTagIds } from './actions/tags';
import { createClock } from './clock';
import { createImageStorage } from './imageStorage';
import { createRecordStorage } from './recordStorage';
import { createTransaction } from './transaction';

const CACHE_DIRECTORIES = [SHARED_DIRECTORY, TEMPORARY_DIRECTORY];
const LOAD_FAILED_MESSAGE =
  'Nothing was changed or deleted. Try again, restart your phone, or restore a backup.';
const WRITE_FAILED_MESSAGE =
  'Your phone may be out of storage. Nothing was changed. Free up some space and try again.';

/** Captures and settings outlive a restore, which may have removed the tags that they name. */
function removeMissingEventTags(records) {
  const { tags, captures, settings } = records;
  const updateEvent = (event) =>
    event && { ...event, tagIds: selectExistingTagIds(tags, event.tagIds) };
  return {
    ...records,
    captures: captures.map((capture) => ({ ...capture, event: updateEvent(capture.event) })),
    settings: { ...settings, scanEvent: updateEvent(settings.scanEvent) },
  };
}

/** Returns the image paths of the records that `changes` overwrite or delete. */
function listPreviousImagePaths(records, changes) {
  const changedIds = new Set(changes.map(({ id }) => id));
  return [...new Set(changes.map(({ collection }) => collection))].flatMap((name) =>
    listRecords(records, name)
      .filter(({ id }) => changedIds.has(id))
      .flatMap((record) => COLLECTIONS[name].imageFields.flatMap((field) => record[field] ?? [])),
  );
}

/** Keeps storage, the image directory and the store's state in step. Calls must not overlap. */
export function createDatabase(services, { getState, setState }) {
  const { files } = services;
  const recordStorage = createRecordStorage(services);
  const imageStorage = createImageStorage(services);
  const createTimestamp = createClock();

  /** Whatever cannot be removed now is found again at the next start. */
  async function removeUnreferencedData() {
    if (recordStorage.hasUncertainOutcome()) return;
    await Promise.allSettled([recordStorage.removeStaleKeys()]);
    // Any unreferenced image may belong to an unreadable record.
    if (getState().unreadableRecordCount > 0) return;
    await Promise.allSettled([imageStorage.removeImagesExcept(collectImagePaths(getState()))]);
  }

  async function readState() {
    try {
      const records = removeMissingEventTags(await recordStorage.loadRecords());
      const unreadableRecordCount = recordStorage.countUnreadableRecords();
      return { ...records, status: 'ready', loadError: null, unreadableRecordCount };
    } catch (error) {
      const loadError = convertToDataError(error, 'loadFailed', LOAD_FAILED_MESSAGE);
      return { status: 'failed', loadError };
    }
  }

  async function load() {
    const state = await readState();
    // Screens create temporary files as soon as the state is ready, so these go first.
    if (state.status === 'ready' && getState().status !== 'ready') {
      await Promise.allSettled(
        CACHE_DIRECTORIES.map((directory) => files.remove(files.getCacheUri(directory))),
      );
    }
    setState(state);
    if (state.status === 'ready') await removeUnreferencedData();
  }

  function assertReady() {
    if (getState().status !== 'ready') {
      throw new DataError('notLoaded', 'Your data hasn’t loaded, so nothing can be changed yet.');
    }
  }

  /** Runs `write`. If it fails, removes `addedImagePaths` and rejects in the user's words. */
  async function guardWrite(addedImagePaths, write) {
    try {
      return await write();
    } catch (error) {
      if (!recordStorage.hasUncertainOutcome()) await imageStorage.removeImages(addedImagePaths);
      throw convertToDataError(error, 'writeFailed', WRITE_FAILED_MESSAGE);
    }
  }

  async function removeUnusedImages(candidatePaths) {
    if (candidatePaths.length === 0) return;
    const usedPaths = collectImagePaths(getState());
    await imageStorage.removeImages(candidatePaths.filter((path) => !usedPaths.has(path)));
  }

  /** Saves all changes that `collectChanges(transaction)` makes, or none. Returns its result. */
  async function runTransaction(collectChanges) {
    assertReady();
    const records = getState();
    const transaction = createTransaction({ records, services, imageStorage, createTimestamp });
    const result = await guardWrite(transaction.addedImagePaths, async () => {
      const value = await collectChanges(transaction);
      await recordStorage.writeChanges(transaction.changes);
      return value;
    });
    setState(applyChanges(records, transaction.changes));
    await removeUnusedImages([
      ...transaction.addedImagePaths,
      ...listPreviousImagePaths(records, transaction.changes),
    ]);
    return result;
  }

  /** Replaces every record that a backup holds. Also allowed after a failed load. */
  async function replaceRecords(records, addedImagePaths = []) {
    await guardWrite(addedImagePaths, () => recordStorage.writeGeneration(records));
    await load();
    if (getState().status === 'failed') {
      const message = 'The backup was restored, but it couldn’t be opened. Restart Deckle.';
      throw new DataError('loadFailed', message, getState().loadError);
    }
  }

  async function deleteUnreadableRecords() {
    assertReady();
    await guardWrite([], recordStorage.removeUnreadableRecords);
    setState({ unreadableRecordCount: 0 });
  }

  return {
    load,
    assertReady,
    runTransaction,
    replaceRecords,
    deleteUnreadableRecords,
    imageStorage,
  };
}
