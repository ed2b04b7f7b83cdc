import { decodeText, TextEncodingError } from '../../utils/decodeText';
import { importJsonResume } from '../jsonResume/importJsonResume';
import { checkTextSize, ResumeImportError } from './importedResume';
import { importLinkedInArchive } from './importLinkedInArchive';
import { parseResumeText } from './text/parseResumeText';

const MAX_FILE_BYTE_COUNT = 50_000_000;
const DOCUMENT_SIGNATURES = ['%PDF', '{\\rtf', '\xd0\xcf\x11\xe0'];
const ZIP_SIGNATURE = 'PK\x03\x04';
// A comment is not JSON, but a file that starts with one was meant to be.
const JSON_START_PATTERN = /^\s*(?:\{|\[\s*[{\]"]|\/[/*])/;

// Chat apps put a fence around the code that they write.
const CODE_FENCE_PATTERN = /^```\w*\r?$/gm;

const hasSignature = (bytes, signature) =>
  [...signature].every((character, index) => bytes[index] === character.charCodeAt(0));

export function checkFileSize(byteCount) {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new ResumeImportError(
      'The file is larger than 50 MB. For LinkedIn, choose the archive whose name starts with “Basic”.',
    );
  }
}

function readFile(bytes) {
  if (DOCUMENT_SIGNATURES.some((signature) => hasSignature(bytes, signature))) {
    throw new ResumeImportError(
      'Open the PDF or Word file, select all of its text, copy it, and import that text.',
      { code: 'document' },
    );
  }
  if (hasSignature(bytes, ZIP_SIGNATURE)) return { imported: importLinkedInArchive(bytes) };
  checkTextSize(bytes.length);
  const text = decodeText(bytes).replace(CODE_FENCE_PATTERN, '');
  if (!text.trim()) throw new ResumeImportError('The file is empty.');
  if (JSON_START_PATTERN.test(text)) return { imported: importJsonResume(text) };
  return { text, parsed: parseResumeText(text) };
}

/**
 * Tells a file's format from its `bytes`. Returns { imported }, an ImportedResume, for JSON Resume
 * and a LinkedIn archive, and { text, parsed }, which needs a review, for a resume's plain text.
 * Throws a ResumeImportError for anything else.
 */
export function importResumeFile(bytes) {
  checkFileSize(bytes.length);
  try {
    return readFile(bytes);
  } catch (cause) {
    if (cause instanceof TextEncodingError) throw new ResumeImportError(cause.message, { cause });
    throw cause;
  }
}
