import { readFile, stat } from 'node:fs/promises';

import { openContactFile } from '../../app/contacts/importing/contactFile';
import { checkImportSize } from '../../app/contacts/importing/importLimits';
import { planImport } from '../../app/contacts/importing/importPlan';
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

async function importContacts(store, filePath) {
  checkImportSize((await stat(filePath)).size);
  const plan = await planImport(
    await openContactFile(await readFile(filePath)),
    store.getState().contacts,
  );
  const { newRows, duplicateRows, problems, warnings } = plan;
  const formatNotice = ({ location, reason, sample }) =>
    sample ? `${location}: ${reason} (${sample}).` : `${location}: ${reason}.`;
  const problemNotices = problems.map((problem) => `${formatNotice(problem)} Left out.`);
  if (newRows.length + duplicateRows.length === 0) throw new Error(problemNotices.join('\n'));
  await store.getState().importContacts(plan, { duplicateChoice: 'update' });
  return [
    `${newRows.length} new, ${duplicateRows.length} already here, ${problems.length} with problems`,
    ...problemNotices,
    ...warnings.map((warning) => `${formatNotice(warning)} Kept in the notes.`),
  ];
}

/** The first importer that matches a file's path takes it. `importFile` resolves to its notices. */
const IMPORTERS = [
  { pathPattern: /\.(?:vcf|vcard|csv|tsv)$/i, importFile: importContacts },
  { pathPattern: /./, importFile: importResume },
];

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
