import { readFile } from 'node:fs/promises';
import { matchJobPosting } from '../../app/resumes/jobMatch/matchJobPosting';
import { decodeText } from '../../app/utils/decodeText';
import { createFileError, readBackupFile } from './readBackupFile';

/** Prints { foundTerms, missingTerms } for the backup's first resume, most important first. */
export async function runCommand([backupPath, postingPath]) {
  if (!postingPath) throw new Error('Usage: match BACKUP_JSON POSTING_TEXT_FILE');
  const { resumes, resumeEntries } = await readBackupFile(backupPath);
  const [resume] = resumes;
  if (!resume) throw new Error(`The backup "${backupPath}" has no resume.`);
  const entries = resumeEntries.filter((entry) => entry.resumeId === resume.id);
  try {
    const posting = decodeText(await readFile(postingPath));
    console.log(JSON.stringify(matchJobPosting(posting, resume, entries)));
  } catch (error) {
    throw createFileError(postingPath, error);
  }
}
