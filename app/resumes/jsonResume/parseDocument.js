import { BACKUP_FORMAT } from '../../backup/format';
import { isObject } from '../../records/schemaFields';
import { ResumeImportError } from '../imports/importedResume';
import { documentSchema } from './documentSchema';

/** The keys that had another name before version 1 of JSON Resume, by section. */
const RENAMED_KEYS = {
  basics: { website: 'url', picture: 'image' },
  work: { website: 'url', company: 'name' },
  volunteer: { website: 'url' },
  education: { website: 'url', gpa: 'score' },
  projects: { website: 'url' },
  publications: { website: 'url' },
};

function parseJson(text) {
  if (!text.trim()) throw new ResumeImportError('The file is empty.');
  try {
    return JSON.parse(text.trim());
  } catch (cause) {
    throw new ResumeImportError(
      'Export the resume again, or correct the typing mistake in the file, such as a comment or an extra comma. It isn’t valid JSON.',
      { cause },
    );
  }
}

function rejectOtherFormats(source) {
  if (!isObject(source) || Array.isArray(source)) {
    throw new ResumeImportError(
      'Choose a file that holds a resume. This one isn’t in the JSON Resume format.',
    );
  }
  if (source.format === BACKUP_FORMAT) {
    throw new ResumeImportError('The file is a Deckle backup. Open it with Restore in Settings.');
  }
  if (isObject(source.sections) && Object.values(source.sections).some((item) => item?.items)) {
    throw new ResumeImportError(
      'The file is in Reactive Resume’s own format. Export a PDF there, and paste its text here.',
    );
  }
}

function renameKeys(value, newKeys) {
  if (Array.isArray(value)) return value.map((item) => renameKeys(item, newKeys));
  if (!isObject(value)) return value;
  const item = { ...value };
  for (const [oldKey, newKey] of Object.entries(newKeys)) {
    if (!item[oldKey] || (item[newKey] && item[newKey] !== item[oldKey])) continue;
    item[newKey] = item[oldKey];
    delete item[oldKey];
  }
  return item;
}

/**
 * Returns { source, jsonResume }: the file's own values under the current key names, and their
 * result of `documentSchema`. Throws a ResumeImportError that names the cause.
 */
export function parseDocument(text) {
  const source = parseJson(text);
  rejectOtherFormats(source);
  for (const [key, newKeys] of Object.entries(RENAMED_KEYS)) {
    source[key] = renameKeys(source[key], newKeys);
  }
  const { data, error } = documentSchema.safeParse(source);
  if (data) return { source, jsonResume: data };
  const [{ path, message }] = error.issues;
  const fieldName = path
    .map((key) => (typeof key === 'number' ? `item ${key + 1}` : key))
    .join(' › ');
  throw new ResumeImportError(
    `Correct the file and choose it again: “${fieldName}” must be ${message}.`,
  );
}
