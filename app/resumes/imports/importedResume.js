import { formatNumber } from '../../utils/text';
import { createEmptyEntry, getSectionFields } from '../sections';

/**
 * The result of every import: the arguments of the store's `createResume`, and one line for the
 * user about each part that was left out or changed.
 * @typedef {{ resume: object, entries: object[], notices: string[] }} ImportedResume
 */

export const MAX_IMPORT_BYTE_COUNT = 1_000_000;
const MAX_IMPORT_ENTRY_COUNT = 500;
const MAX_TITLE_LENGTH = 80;

/** `message` is user-facing text. `code` is 'document' for a PDF or Word file. */
export class ResumeImportError extends Error {
  constructor(message, { code, cause } = {}) {
    super(message, { cause });
    this.code = code;
  }
}

export function checkTextSize(byteCount) {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new ResumeImportError('The file is larger than 1 MB, which is the limit for a resume.');
  }
}

function getTitle({ headline, name }) {
  return [headline, name].find((text) => text && text.length <= MAX_TITLE_LENGTH);
}

/**
 * Returns { resume, entries } for `sections`, an ordered list of { id, title, entries } whose
 * entries need only their filled fields. Throws a ResumeImportError above the entry limit.
 */
export function assembleResume({ sections, ...resumeValues }) {
  const entries = sections.flatMap((section) =>
    section.entries.map((values, order) => ({ ...createEmptyEntry(section.id), ...values, order })),
  );
  if (entries.length > MAX_IMPORT_ENTRY_COUNT) {
    throw new ResumeImportError(
      `The resume has ${formatNumber(entries.length)} entries. The limit is ${MAX_IMPORT_ENTRY_COUNT}.`,
    );
  }
  const resume = {
    title: getTitle(resumeValues.personal) ?? 'Imported resume',
    ...resumeValues,
    ...getSectionFields(sections.map(({ id, title = '' }) => ({ id, title }))),
  };
  return { resume, entries };
}

export function isEmptyResume({ resume, entries }) {
  return [entries, resume.summary, ...Object.values(resume.personal)].every(
    (value) => value.length === 0,
  );
}
