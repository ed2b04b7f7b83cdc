import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDataUri } from '../../app/backup/embeddedImage';
import { readBackup } from '../../app/backup/readBackup';
import { applyChanges, createPut } from '../../app/records/changes';
import { createEmptyRecords } from '../../app/records/collections';
import { createYielder } from '../../app/utils/timeSlices';
import { createNodeFiles } from '../node/nodeFiles';

/** Returns an Error for the terminal that names `filePath` and holds the app's whole message. */
export const createFileError = (filePath, error) =>
  new Error(`${filePath}: ${error.title ? `${error.title}. ` : ''}${error.message}`, {
    cause: error,
  });

/** Returns the validated records of a backup file, with images as data URIs. */
export async function readBackupFile(filePath) {
  try {
    const { records } = await readBackup({
      files: createNodeFiles(tmpdir()),
      uri: path.resolve(filePath),
      scratchUri: path.join(tmpdir(), `deckle-${randomUUID()}`),
      saveImage: createDataUri,
      yieldIfDue: createYielder(),
    });
    const entryPuts = records.resumeEntries.map((entry) => createPut('resumeEntries', entry));
    // Entries get the order that they have in the store.
    return { ...records, ...applyChanges(createEmptyRecords(), entryPuts) };
  } catch (error) {
    throw createFileError(filePath, error);
  }
}
