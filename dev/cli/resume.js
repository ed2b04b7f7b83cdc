import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getDocuments } from '../../app/resumes/applications/documents';
import { findStoredSource, getSource } from '../../app/resumes/applications/tailoring';
import { buildResumeDocument } from '../../app/resumes/buildResumeDocument';
import { getPaperSize } from '../../app/resumes/paperSizes';
import {
  getExportFileName,
  getMissingExportField,
  listAddressProblems,
} from '../../app/resumes/resumeExport';
import { launchChromium } from '../launchChromium';
import { printWithChromium } from '../printWithChromium';
import { readBackupFile } from './readBackupFile';

/** Returns a file name that differs from `usedNames` on a case-insensitive file system too. */
function reserveFileName(resume, usedNames) {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const fileName = getExportFileName(resume, 'pdf', copyNumber);
    if (!usedNames.has(fileName.toLowerCase())) {
      usedNames.add(fileName.toLowerCase());
      return fileName;
    }
  }
}

/** Returns { resume, entries, letter? } for each resume, tailored resume and cover letter. */
function listDocuments(records) {
  const applicationDocuments = records.applications.flatMap((application) => {
    const source = getSource(application, findStoredSource(records, application.resumeId));
    if (!source) {
      console.error(`The application to "${application.company}" has no resume.`);
      return [];
    }
    const { resume, letter } = getDocuments(application, source);
    return letter ? [resume, letter] : [resume];
  });
  return [
    ...records.resumes.map(({ id }) => findStoredSource(records, id)),
    ...applicationDocuments,
  ];
}

async function printDocuments(documents, outputDirectory) {
  const usedNames = new Set();
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const { resume, entries, letter } of documents) {
      const resumeDocument = buildResumeDocument(resume, entries, {
        paperSize: getPaperSize(resume, null),
        photoUrl: resume.photoUri,
        letter,
      });
      const outputPath = path.join(outputDirectory, reserveFileName(resume, usedNames));
      await writeFile(outputPath, await printWithChromium(page, resumeDocument));
      console.log(outputPath);
      for (const problem of listAddressProblems(resume)) console.error(`${outputPath}: ${problem}`);
    }
  } finally {
    await browser.close();
  }
}

/** Writes one PDF per exportable document and prints its path. Throws afterwards if one was skipped. */
export async function runCommand([backupPath, outputDirectory]) {
  if (!outputDirectory) throw new Error('Usage: resume BACKUP_JSON OUTPUT_DIRECTORY');
  const documents = listDocuments(await readBackupFile(backupPath));
  await mkdir(outputDirectory, { recursive: true });
  await printDocuments(
    documents.filter(({ resume }) => !getMissingExportField(resume)),
    outputDirectory,
  );
  const messages = documents
    .map(({ resume }) => resume)
    .filter(getMissingExportField)
    .map(
      (resume) =>
        `Resume "${resume.title || resume.id}" was not exported: it has no ${getMissingExportField(resume)}`,
    );
  if (messages.length > 0) throw new Error(messages.join('\n'));
}
