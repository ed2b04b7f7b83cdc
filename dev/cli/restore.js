import path from 'node:path';

import { createNodeStore } from '../node/createNodeStore';
import { printBackup } from './printBackup';
import { createFileError } from './readBackupFile';

async function restoreFile(actions, filePath, isFirstFile) {
  try {
    const { missingImageCount } = await actions.stageBackup(path.resolve(filePath));
    if (missingImageCount > 0) {
      console.error(`${filePath}: images named but not embedded: ${missingImageCount}`);
    }
    await (isFirstFile ? actions.replaceWithStagedBackup() : actions.mergeStagedBackup());
  } catch (error) {
    throw createFileError(filePath, error);
  }
}

/** Restores the first file with Replace and the others with Merge, then prints a backup. */
export async function runCommand(filePaths) {
  const { store, dispose } = await createNodeStore();
  try {
    const actions = store.getState();
    for (const [index, filePath] of filePaths.entries()) {
      await restoreFile(actions, filePath, index === 0);
    }
    await printBackup(store);
  } finally {
    await dispose();
  }
}
