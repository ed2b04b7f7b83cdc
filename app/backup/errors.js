import { DataError } from '../records/DataError';

const CHOOSE_BACKUP = 'Choose a backup file made by Deckle.';

/** A reason to refuse a backup file. Its `message` says what to do, and then names the cause. */
class BackupFileError extends DataError {
  constructor({ code, title, advice, reason, cause }) {
    super(code, `${advice} ${reason}`, cause);
    this.title = title;
  }
}

export const createNotBackupError = (reason, { advice = CHOOSE_BACKUP, cause } = {}) =>
  new BackupFileError({
    code: 'notBackup',
    title: "This file isn't an app backup",
    advice,
    reason,
    cause,
  });

export const createDamagedError = (reason) =>
  new BackupFileError({
    code: 'damagedBackup',
    title: 'This backup is damaged',
    advice: 'Choose another backup, or make a new one.',
    reason,
  });

export const createTooLargeError = (reason) =>
  new BackupFileError({
    code: 'backupTooLarge',
    title: 'This file is too large',
    advice: CHOOSE_BACKUP,
    reason,
  });
