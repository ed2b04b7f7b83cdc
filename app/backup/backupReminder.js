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

/**
 * Returns the number of changed records that no backup holds, or 0 if no reminder is due. It is due
 * from 20 changes on, two weeks after the last backup (without one, after the first record) and
 * two weeks after it was dismissed.
 */
export function countOverdueChanges(state, nowMs = Date.now()) {
  const { lastBackupAt, restoredBackupAt, backupReminderDismissedAt } = state.settings;
  const threshold = new Date(nowMs - REMINDER_DELAY_MS).toISOString();
  const isOverdue = (timestamp) => timestamp <= threshold;
  const backupAt = findLatestTimestamp([lastBackupAt, restoredBackupAt], nowMs);
  const delayStart = findLatestTimestamp([backupAt, backupReminderDismissedAt], nowMs);
  if (delayStart && !isOverdue(delayStart)) return 0;

  const changedRecords = listChangedRecords(state, backupAt);
  if (changedRecords.length < MIN_CHANGE_COUNT) return 0;
  const isDue =
    delayStart !== '' ||
    changedRecords.some(({ createdAt, updatedAt }) => isOverdue(createdAt ?? updatedAt));
  return isDue ? changedRecords.length : 0;
}
