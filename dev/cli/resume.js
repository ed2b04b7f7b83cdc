import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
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

async function printResumes(resumes, resumeEntries, outputDirectory) {
  const usedNames = new Set();
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const resume of resumes) {
      const entries = resumeEntries.filter((entry) => entry.resumeId === resume.id);
      const resumeDocument = buildResumeDocument(resume, entries, {
        paperSize: getPaperSize(resume, null),
        photoUrl: resume.photoUri,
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

/** Writes one PDF per exportable resume and prints its path. Throws afterwards if one was skipped. */
export async function runCommand([backupPath, outputDirectory]) {
  if (!outputDirectory) throw new Error('Usage: resume BACKUP_JSON OUTPUT_DIRECTORY');
  const { resumes, resumeEntries } = await readBackupFile(backupPath);
  await mkdir(outputDirectory, { recursive: true });
  await printResumes(
    resumes.filter((resume) => !getMissingExportField(resume)),
    resumeEntries,
    outputDirectory,
  );
  const messages = resumes
    .filter(getMissingExportField)
    .map(
      (resume) =>
        `Resume "${resume.title || resume.id}" was not exported: it has no ${getMissingExportField(resume)}`,
    );
  if (messages.length > 0) throw new Error(messages.join('\n'));
}
