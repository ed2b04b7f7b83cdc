import { getToday } from '../utils/dates';
import { createFileName } from '../utils/fileNames';

/** Returns 'name' or 'title' when that required value is blank, otherwise null. */
export function getMissingExportField(resume) {
  if (!resume.personal.name.trim()) return 'name';
  return resume.title.trim() ? null : 'title';
}

/** Returns "<title>-<yyyy-mm-dd>.<extension>" with the local date; a later copy ends in " (2)". */
export function getExportFileName(resume, extension, copyNumber = 1) {
  const copySuffix = copyNumber > 1 ? ` (${copyNumber})` : '';
  return createFileName(resume.title, extension, `-${getToday()}${copySuffix}`);
}
