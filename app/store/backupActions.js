import { createCheckpoint } from '../backup/checkpoint';
import { planMerge } from '../backup/planMerge';
import { readBackup } from '../backup/readBackup';
import { unifyOwnTags } from '../backup/unifyTags';
import { writeBackup } from '../backup/writeBackup';
import { listRecords } from '../records/collections';
import { convertToDataError, DataError } from '../records/DataError';
import { SHARED_DIRECTORY } from '../utils/cacheDirectories';
import { getToday } from '../utils/dates';

const BACKUP_FAILED_MESSAGE =
  'The backup file couldn’t be written. Free up some space on your phone and try again.';
const READ_FAILED_MESSAGE =
  'The file couldn’t be read, or your phone is out of storage. Nothing was changed.';

const countRecords = (records) =>
  Object.fromEntries(
    ['contacts', 'tags', 'resumes', 'profile'].map((name) => [
      name,
      listRecords(records, name).length,
    ]),
  );

/** Entries whose resume is unreadable are left out with it, since Restore would refuse them. */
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
export function createBackupActions({ files, device }, database, getState) {
  const { imageStorage } = database;
  const createId = () => device.createUuid();
  let staged = null;

  async function createBackup(taskOptions) {
    database.assertReady();
    const records = omitOrphanEntries(getState());
    const exportedAt = new Date().toISOString();
    const uri = files.getCacheUri(`${SHARED_DIRECTORY}/Deckle-backup-${getToday()}.json`);
    const checkpoint = createCheckpoint(taskOptions);
    try {
      const result = await writeBackup({ files, uri, records, exportedAt, checkpoint });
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

  async function stageBackup(uri, taskOptions) {
    await discardStagedBackup();
    const imagePaths = [];
    const saveImage = async (base64) => {
      const path = imageStorage.createImagePath();
      imagePaths.push(path);
      await files.writeBase64(files.getDocumentUri(path), base64);
      return path;
    };
    try {
      const checkpoint = createCheckpoint(taskOptions);
      const backup = await readBackup({ files, uri, saveImage, checkpoint });
      staged = { backup, imagePaths };
      return {
        exportedAt: backup.exportedAt,
        missingImageCount: backup.recordsMissingImage.size,
        counts: countRecords(backup.records),
        mergeCounts: planMerge(getState(), backup, createId).counts,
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

  async function mergeStagedBackup() {
    database.assertReady();
    const { backup, imagePaths } = takeStagedBackup();
    return database.runTransaction((transaction) => {
      const plan = planMerge(transaction.records, backup, createId);
      imagePaths.forEach((path) => transaction.addedImagePaths.push(path));
      plan.changes.forEach((change) => transaction.changes.push(change));
      return plan.counts;
    });
  }

  async function replaceWithStagedBackup() {
    const { backup, imagePaths } = takeStagedBackup();
    await database.replaceRecords(unifyOwnTags(backup.records), imagePaths);
  }

  return {
    createBackup,
    stageBackup,
    discardStagedBackup,
    mergeStagedBackup,
    replaceWithStagedBackup,
  };
}
