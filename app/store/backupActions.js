import { readStoredImage } from '../backup/embeddedImage';
import { DATED_COLLECTION_NAMES } from '../backup/format';
import { planMerge, planReplace } from '../backup/planRestore';
import { readBackup } from '../backup/readBackup';
import { writeBackup } from '../backup/writeBackup';
import { listRecords } from '../records/collections';
import { convertToDataError, DataError } from '../records/DataError';
import { SHARED_DIRECTORY, TEMPORARY_DIRECTORY } from '../utils/cacheDirectories';
import { getToday } from '../utils/dates';
import { createYielder } from '../utils/timeSlices';
import { saveRestoredImage } from './restoredImages';

const BACKUP_FAILED_MESSAGE =
  'Free up some space on your phone and try again. The backup file couldn’t be written.';
const READ_FAILED_MESSAGE =
  'Free up some space on your phone and choose the file again. It couldn’t be read, and nothing was changed.';

/** Returns the number of records by collection. */
const countRecords = (records) =>
  Object.fromEntries(
    DATED_COLLECTION_NAMES.map((name) => [name, listRecords(records, name).length]),
  );

/** Omits the entries of an unreadable resume, since `readBackup` would refuse them. */
function omitOrphanEntries(records) {
  const resumeIds = new Set(records.resumes.map(({ id }) => id));
  const resumeEntries = records.resumeEntries.filter(({ resumeId }) => resumeIds.has(resumeId));
  return { ...records, resumeEntries };
}

/**
 * A restore has two steps. `stageBackup` validates a file and writes its images under new names,
 * where no record refers to them yet. Merging or replacing then commits the staged records.
 * `taskOptions` is {onProgress(fraction), signal}.
 */
export function createBackupActions(services, database, getState) {
  const { files, device } = services;
  const { imageStorage } = database;
  const createId = () => device.createUuid();
  let staged = null;

  async function createBackup(taskOptions) {
    database.assertReady();
    const records = omitOrphanEntries(getState());
    const exportedAt = new Date().toISOString();
    const uri = files.getCacheUri(`${SHARED_DIRECTORY}/Deckle-backup-${getToday()}.json`);
    const yieldIfDue = createYielder(taskOptions);
    try {
      const result = await writeBackup({ files, uri, records, exportedAt, yieldIfDue });
      const orphanCount = getState().resumeEntries.length - records.resumeEntries.length;
      return {
        ...result,
        uri,
        exportedAt,
        counts: countRecords(records),
        omittedRecordCount: records.unreadableRecordCount + orphanCount,
        pendingCaptureCount: records.captures.length,
      };
    } catch (error) {
      await Promise.allSettled([files.remove(uri)]);
      throw convertToDataError(error, 'backupFailed', BACKUP_FAILED_MESSAGE);
    }
  }

  async function discardStagedBackup() {
    const imagePaths = staged?.imagePaths ?? [];
    staged = null;
    await imageStorage.removeImages(imagePaths);
  }

  /** A file with the size of its counterpart in the backup counts as intact without being read. */
  async function isImageDamaged(localPath, incomingPath) {
    const getSize = (path) => files.getSize(files.getDocumentUri(path));
    if ((await getSize(localPath)) === (await getSize(incomingPath))) return false;
    return (await readStoredImage(files, localPath)) === null;
  }

  const planMergeWithStore = (incoming, yieldIfDue = createYielder()) =>
    planMerge({ local: getState(), incoming, createId, isImageDamaged, yieldIfDue });

  /** Returns {exportedAt, missingImageCount, counts, mergeEffects, isPhoneEmpty}. */
  async function stageBackup(uri, taskOptions) {
    await discardStagedBackup();
    const imagePaths = [];
    const createPath = (extension) => {
      const path = imageStorage.createImagePath(extension);
      imagePaths.push(path);
      return path;
    };
    const saveImage = (image) => saveRestoredImage(services, image, createPath);
    try {
      const yieldIfDue = createYielder(taskOptions);
      const scratchUri = files.getCacheUri(`${TEMPORARY_DIRECTORY}/restore-chunk.txt`);
      const { records, exportedAt, missingImageCount } = await readBackup({
        files,
        uri,
        scratchUri,
        saveImage,
        yieldIfDue,
      });
      const { effects } = await planMergeWithStore(records, yieldIfDue);
      const isPhoneEmpty = Object.values(countRecords(getState())).every((count) => count === 0);
      staged = { records, imagePaths };
      return {
        exportedAt,
        missingImageCount,
        counts: countRecords(records),
        mergeEffects: effects,
        isPhoneEmpty,
      };
    } catch (error) {
      await imageStorage.removeImages(imagePaths);
      throw convertToDataError(error, 'readFailed', READ_FAILED_MESSAGE);
    }
  }

  /** The staged backup is used once: a failed attempt removes its images. */
  function takeStagedBackup() {
    if (!staged) throw new DataError('notStaged', 'Choose the backup file again.');
    const stagedBackup = staged;
    staged = null;
    return stagedBackup;
  }

  /** Returns the MergeEffects by collection. A Merge without changes keeps the earlier undo copy. */
  async function mergeStagedBackup() {
    database.assertReady();
    const { records, imagePaths } = takeStagedBackup();
    const { changes, effects } = await planMergeWithStore(records);
    await database.runTransaction(
      (transaction) => {
        imagePaths.forEach((path) => transaction.addedImagePaths.push(path));
        changes.forEach((change) => transaction.changes.push(change));
      },
      { keepUndoCopy: changes.length > 0 },
    );
    return effects;
  }

  async function replaceWithStagedBackup() {
    const { records, imagePaths } = takeStagedBackup();
    const plannedRecords = await planReplace(getState(), records);
    await database.replaceRecords(plannedRecords, imagePaths, { keepUndoCopy: true });
  }

  return {
    createBackup,
    stageBackup,
    discardStagedBackup,
    mergeStagedBackup,
    replaceWithStagedBackup,
  };
}
