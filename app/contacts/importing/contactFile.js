import { decodeText, TextEncodingError } from '../../utils/decodeText';
import { createRowReader } from './csvRows';
import { readCsvTable } from './csvTable';
import { decodeDeclaredCharset } from './decodeCharset';
import { checkContactCount, checkImportSize, createImportError } from './importLimits';
import { parseVCard } from './parseVCard';
import { hasVCard, splitVCards } from './vCardProperties';

/**
 * Either the text of each vCard, or a table whose mapping the user may change.
 * @typedef {{ cards: string[] } | import('./csvTable').CsvTable} ContactFile
 */

const SNIFFED_LENGTH = 4096;

const isZipFile = (bytes) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 0x09;

function decodeFile(bytes, nativeText) {
  try {
    return decodeText(bytes, nativeText);
  } catch (error) {
    if (!(error instanceof TextEncodingError)) throw error;
    const text = decodeDeclaredCharset(bytes);
    if (text === null) throw createImportError(error.message, error);
    return text;
  }
}

/**
 * Recognizes a .vcf or CSV file by its content. Rejects with a DataError for any other file.
 * `nativeText` is that of `decodeText`.
 * @returns {Promise<ContactFile>}
 */
export async function openContactFile(bytes, nativeText) {
  checkImportSize(bytes.length);
  if (isZipFile(bytes)) {
    throw createImportError(
      'This is a workbook or an archive. Save the sheet as “CSV UTF-8”, or unzip the archive, and choose that file.',
    );
  }
  const text = decodeFile(bytes, nativeText);
  const start = text.slice(0, SNIFFED_LENGTH);
  if (/^\s*(?:\{|<|%PDF)/.test(start)) {
    throw createImportError(
      'Choose a contact file (.vcf) or a spreadsheet (.csv). To open a backup, use Restore in Settings.',
    );
  }
  // A note in a CSV file can hold a vCard too.
  if (!hasVCard(start) || start.slice(0, start.search(/BEGIN:VCARD/i)).includes('"')) {
    return readCsvTable(text);
  }
  const cards = splitVCards(text);
  checkContactCount(cards.length);
  return { cards };
}

function readCard(cardText, index) {
  const { isComplete, ...result } = parseVCard(cardText);
  return { ...result, location: `Card ${index + 1}`, problem: isComplete ? undefined : 'Cut off' };
}

/** Returns `items`, and `readItem(item, index)`, which gives { values, warnings, location, problem? }. */
export function createItemReader(file) {
  return file.cards
    ? { items: file.cards, readItem: readCard }
    : { items: file.rows, readItem: createRowReader(file) };
}
