import Papa from 'papaparse';
import { createYielder } from '../../utils/timeSlices';
import { removeFormulaEscape } from '../formulaEscape';
import { isEmail } from '../links';
import { inferColumns, recognizeHeader } from './csvColumns';
import { checkContactCount, createImportError, MAX_CONTACT_COUNT } from './importLimits';

/**
 * @typedef {object} CsvTable
 * @property {import('./csvColumns').CsvColumn[]} columns
 * @property {{ rowNumber: number, cells: string[] }[]} rows Numbered as a spreadsheet shows them.
 */

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 50_000;
const MAX_COLUMN_COUNT = 500;
const CHUNK_LENGTH = 128_000;
// A spreadsheet keeps leading zeros in a cell that is written as ="0123".
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

function cleanCell(cell) {
  if (cell === '') return cell;
  const text = cell.trim();
  if (text[0] !== '=' && text[0] !== "'") return text;
  return removeFormulaEscape(text.replace(TEXT_FORMULA_PATTERN, '$1')).trim();
}

/** Finds the row, and its delimiter, that names the most fields, or else the first widest row. */
function findHeader(text) {
  const start = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse(start, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT }).data.map(
      (cells, rowIndex) => ({ delimiter, rowIndex, cells: cells.map(cleanCell) }),
    ),
  );
  const getScore = ({ cells }) => {
    if (cells.some(isEmail)) return 0;
    return new Set(cells.map(recognizeHeader).filter(Boolean)).size;
  };
  const getWidth = ({ cells }) => cells.filter(Boolean).length;
  const findBest = (measure) => {
    const values = candidates.map(measure);
    const maximum = Math.max(...values);
    return maximum > 0 ? candidates[values.indexOf(maximum)] : undefined;
  };
  return findBest(getScore) ?? findBest(getWidth);
}

/**
 * Passes each of Papa's results for a chunk of `text` to `readChunk`, which returns false to stop,
 * and yields between time slices.
 */
function parseInChunks(text, delimiter, readChunk) {
  const yieldIfDue = createYielder();
  return new Promise((resolve, reject) => {
    async function handleChunk(results, parser) {
      parser.pause();
      if (!readChunk(results)) return parser.abort();
      await yieldIfDue();
      return parser.resume();
    }
    Papa.parse(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: (results, parser) => handleChunk(results, parser).catch(reject),
      complete: resolve,
    });
  });
}

/** Resolves to the non-empty rows from `firstRowIndex` on, without repetitions of `headers`. */
async function readRows(text, { delimiter, firstRowIndex, headers }) {
  const rows = [];
  let rowNumber = 0;
  function readRow(rawCells, hasError) {
    rowNumber += 1;
    if (rowNumber <= firstRowIndex) return;
    if (hasError) {
      throw createImportError(
        `A quotation mark in row ${rowNumber} isn’t closed properly. Fix that row, or export the file again.`,
      );
    }
    const cells = rawCells.map(cleanCell);
    const isHeader = headers.every((header, index) => header === cells[index]);
    if (!isHeader && cells.some(Boolean)) rows.push({ rowNumber, cells });
  }
  await parseInChunks(text, delimiter, ({ data, errors }) => {
    const errorIndexes = new Set(errors.map(({ row }) => row));
    data.forEach((rawCells, index) => readRow(rawCells, errorIndexes.has(index)));
    return rows.length <= MAX_CONTACT_COUNT;
  });
  return rows;
}

/** @returns {Promise<CsvTable>} Text above the header is ignored. */
export async function readCsvTable(fileText) {
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  if (!header) checkContactCount(0);
  const { delimiter, rowIndex, cells } = header;
  if (cells.length > MAX_COLUMN_COUNT) {
    throw createImportError(`The file has more than ${MAX_COLUMN_COUNT} columns. Remove some.`);
  }
  const isData = cells.some((cell) => isEmail(cell) || /^\+?[\d ()-]{7,}$/.test(cell));
  const headers = isData ? cells.map(() => '') : cells;
  const rows = await readRows(text, {
    delimiter,
    headers,
    firstRowIndex: rowIndex + (isData ? 0 : 1),
  });
  checkContactCount(rows.length);
  return { columns: inferColumns(headers, rows), rows };
}
