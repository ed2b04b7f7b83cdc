import { readFile, stat } from 'node:fs/promises';

import { checkFileSize, importResumeFile } from '../../app/resumes/imports/importResumeFile';
import { importParsedResume } from '../../app/resumes/imports/text/parseResumeText';
import { createUniqueTitle } from '../../app/resumes/newResume';
import { createNodeStore } from '../node/createNodeStore';
import { printBackup } from './printBackup';
import { createFileError } from './readBackupFile';

async function importResume(store, filePath) {
  checkFileSize((await stat(filePath)).size);
  const { imported, parsed } = importResumeFile(await readFile(filePath));
  const { resume, entries, notices } = imported ?? importParsedResume(parsed);
  const { resumes, createResume } = store.getState();
  await createResume({ ...resume, title: createUniqueTitle(resume.title, resumes) }, entries);
  return notices;
}

/** The first importer that matches a file's path takes it. `importFile` resolves to its notices. */
const IMPORTERS = [{ pathPattern: /./, importFile: importResume }];

/** Imports each file into an empty app, then prints a backup. */
export async function runCommand(filePaths) {
  const { store, dispose } = await createNodeStore();
  try {
    for (const filePath of filePaths) {
      const { importFile } = IMPORTERS.find(({ pathPattern }) => pathPattern.test(filePath));
      const notices = await importFile(store, filePath).catch((error) => {
        throw createFileError(filePath, error);
      });
      for (const notice of notices) console.error(`${filePath}: ${notice}`);
    }
    await printBackup(store);
  } finally {
    await dispose();
  }
}
