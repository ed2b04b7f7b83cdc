import { addDeletions } from '../backup/backupReminder';
import { applyChanges } from '../records/changes';
import { COLLECTIONS } from '../records/collections';
import { convertToDataError, DataError } from '../records/DataError';
import { createClock } from './clock';
import { createImageCleanup, listPreviousImagePaths } from './imageCleanup';
import { createImageStorage } from './imageStorage';
import { createRecordStorage } from './recordStorage';
import { createStateLoader } from './stateLoader';
import { createTransaction } from './transaction';

const WRITE_FAILED_MESSAGE =
  'Your phone may be out of storage. Nothing was changed. Free up some space and try again.';

/** Adds the transaction's deletions to the count that the backup reminder reads. */
function countDeletions({ records, changes, putValidRecord }) {
  const deletions = addDeletions(records, changes);
  if (!deletions) return;
  const settingsChange = changes.findLast(({ collection }) => collection === 'settings');
  putValidRecord('settings', { ...(settingsChange?.record ?? records.settings), deletions });
}

/** Commits changes to storage, the image directory and the store's state. Calls must not overlap. */
export function createDatabase(services, { getState, setState }) {
  const { files } = services;
  const recordStorage = createRecordStorage(services);
  const imageStorage = createImageStorage(services);
  const imageCleanup = createImageCleanup({ imageStorage, recordStorage });
  const load = createStateLoader({ files, recordStorage, imageCleanup, getState, setState });
  const createTimestamp = createClock();

  function assertReady() {
    if (getState().status !== 'ready') {
      throw new DataError('notLoaded', 'Your data hasn’t loaded, so nothing can be changed yet.');
    }
  }

  /** Runs `write`. If it fails, removes `addedImagePaths` and rejects with a DataError. */
  async function guardWrite(addedImagePaths, write) {
    try {
      return await write();
    } catch (error) {
      // After an uncertain outcome, the next load may find a record that refers to the images.
      if (!recordStorage.hasUncertainOutcome()) await imageStorage.removeImages(addedImagePaths);
      throw convertToDataError(error, 'writeFailed', WRITE_FAILED_MESSAGE);
    }
  }

  async function loadAfterSwitch() {
    await load();
    if (getState().status === 'failed') {
      const message = 'Your data was restored, but it couldn’t be opened. Restart Deckle.';
      throw new DataError('loadFailed', message, getState().loadError);
    }
  }

  async function commitChanges({ records, changes, addedImagePaths, yieldIfDue }) {
    await guardWrite(addedImagePaths, () => recordStorage.writeChanges(changes, yieldIfDue));
    await yieldIfDue();
    const updatedRecords = applyChanges(records, changes);
    await yieldIfDue();
    setState(updatedRecords);
    await yieldIfDue();
    const imagePaths = [...addedImagePaths, ...listPreviousImagePaths(records, changes)];
    // The change is saved, and the next start removes the images that remain.
    await Promise.allSettled([imageCleanup.removeUnreferencedImages(getState(), imagePaths)]);
  }

  /** Writes the changed records as a new generation, so that the current one stays intact. */
  async function commitWithUndoCopy({ records, changes, addedImagePaths, yieldIfDue }) {
    await guardWrite(addedImagePaths, async () => {
      if (changes.some(({ collection }) => COLLECTIONS[collection].isDeviceLocal)) {
        throw new Error('keepUndoCopy does not support changes to device-local collections');
      }
      await yieldIfDue();
      const nextRecords = { ...records, ...applyChanges(records, changes) };
      await yieldIfDue();
      const options = { undoCreatedAt: createTimestamp(), keepsUnreadableRecords: true };
      await recordStorage.writeGeneration(nextRecords, options);
    });
    await loadAfterSwitch();
  }

  /** Saves all changes that `collectChanges(transaction)` makes, or none. Returns its result. */
  async function runTransaction(collectChanges, { keepUndoCopy = false } = {}) {
    assertReady();
    const records = getState();
    const transaction = createTransaction({ records, services, imageStorage, createTimestamp });
    const result = await guardWrite(transaction.addedImagePaths, () => collectChanges(transaction));
    if (!keepUndoCopy) countDeletions(transaction);
    await (keepUndoCopy ? commitWithUndoCopy(transaction) : commitChanges(transaction));
    return result;
  }

  /** Replaces every record that is not device-local. Also allowed after a failed load. */
  async function replaceRecords(records, addedImagePaths = [], { keepUndoCopy = false } = {}) {
    const undoCreatedAt = keepUndoCopy ? createTimestamp() : null;
    await guardWrite(addedImagePaths, () =>
      recordStorage.writeGeneration(records, { undoCreatedAt }),
    );
    await loadAfterSwitch();
  }

  /** Returns to the records from before the last restore, and removes all later changes. */
  async function undoRestore() {
    assertReady();
    const { undoCopy } = getState();
    if (!undoCopy) throw new DataError('notFound', 'This restore can no longer be undone.');
    await guardWrite([], () => recordStorage.generations.switchGeneration(undoCopy.generation, []));
    await loadAfterSwitch();
  }

  async function discardUndoCopy() {
    assertReady();
    await guardWrite([], recordStorage.generations.discardUndoCopy);
    await load();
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
    undoRestore,
    discardUndoCopy,
    deleteUnreadableRecords,
    imageStorage,
  };
}
