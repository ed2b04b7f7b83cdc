import { listRecords } from '../records/collections';
import { isInFuture } from '../records/timestamps';
import { DATED_COLLECTION_NAMES } from './format';

const MIN_CHANGE_COUNT = 20;
const REMINDER_DELAY_MS = 14 * 24 * 60 * 60 * 1000;

/** Returns the records that were created or edited after the timestamp `since`. */
export const listChangedRecords = (records, since) =>
  DATED_COLLECTION_NAMES.flatMap((name) =>
    listRecords(records, name).filter(({ updatedAt }) => updatedAt && updatedAt > since),
  );

/** Returns the latest of `timestamps` that a correct clock can have written, or ''. */
const findLatestTimestamp = (timestamps, nowMs) =>
  timestamps
    .filter((timestamp) => timestamp && !isInFuture(timestamp, nowMs))
    .sort()
    .pop() ?? '';

const getBackupTimestamp = ({ lastBackupAt, restoredBackupAt }, nowMs) =>
  findLatestTimestamp([lastBackupAt, restoredBackupAt], nowMs);

const getDeletionCount = ({ deletions }, backupAt) =>
  deletions?.backupAt === backupAt ? deletions.count : 0;

/**
 * Returns `settings.deletions` after `changes` to `records`, or null if they delete no record that
 * the last backup holds.
 */
export function addDeletions(records, changes, nowMs = Date.now()) {
  const backupAt = getBackupTimestamp(records.settings, nowMs);
  const deletedIds = new Set(changes.filter(({ record }) => !record).map(({ id }) => id));
  if (!backupAt || deletedIds.size === 0) return null;
  const isDeletedFromBackup = ({ id, createdAt }) => deletedIds.has(id) && !(createdAt > backupAt);
  const { length } = DATED_COLLECTION_NAMES.flatMap((name) =>
    listRecords(records, name).filter(isDeletedFromBackup),
  );
  if (length === 0) return null;
  return { backupAt, count: getDeletionCount(records.settings, backupAt) + length };
}

/**
 * Returns the number of changed and deleted records since the last backup, or 0 if no reminder is
 * due. It is due from 20 changes on, two weeks after the last backup (without one, after the first
 * record) and two weeks after it was dismissed.
 */
export function countOverdueChanges(state, nowMs = Date.now()) {
  const { backupReminderDismissedAt } = state.settings;
  const threshold = new Date(nowMs - REMINDER_DELAY_MS).toISOString();
  const isOverdue = (timestamp) => timestamp <= threshold;
  const backupAt = getBackupTimestamp(state.settings, nowMs);
  const delayStart = findLatestTimestamp([backupAt, backupReminderDismissedAt], nowMs);
  if (delayStart && !isOverdue(delayStart)) return 0;

  const changedRecords = listChangedRecords(state, backupAt);
  const changeCount = changedRecords.length + getDeletionCount(state.settings, backupAt);
  if (changeCount < MIN_CHANGE_COUNT) return 0;
  const isDue =
    delayStart !== '' ||
    changedRecords.some(({ createdAt, updatedAt }) => isOverdue(createdAt ?? updatedAt));
  return isDue ? changeCount : 0;
}
