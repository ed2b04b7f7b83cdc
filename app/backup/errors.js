import { DataError } from '../records/DataError';

const TITLES = {
  notBackup: "This file isn't an app backup",
  damagedBackup: 'This backup is damaged',
  backupTooLarge: 'This file is too large',
};

/** A reason to refuse a backup file. `title` and `message` are both written for the user. */
class BackupFileError extends DataError {
  constructor(code, message, cause) {
    super(code, message, cause);
    this.title = TITLES[code];
  }
}

export const createNotBackupError = (message, cause) =>
  new BackupFileError('notBackup', message, cause);

export const createDamagedError = (message) => new BackupFileError('damagedBackup', message);

export const createTooLargeError = (message) => new BackupFileError('backupTooLarge', message);
