import Papa from 'papaparse';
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
// A spreadsheet keeps leading zeros in a cell that is written as ="0123".
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

function cleanCell(cell) {
  if (cell === '') return cell;
  return removeFormulaEscape(cell.trim().replace(TEXT_FORMULA_PATTERN, '$1')).trim();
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

/** Returns the non-empty rows from `firstRowIndex` on, without repetitions of `headers`. */
function readRows(text, { delimiter, firstRowIndex, headers }) {
  const rows = [];
  let rowNumber = 0;
  function readRow({ data, errors }, parser) {
    rowNumber += 1;
    if (rowNumber <= firstRowIndex) return;
    if (errors.length > 0) {
      throw createImportError(
        `A quotation mark in row ${rowNumber} isn’t closed properly. Fix that row, or export the file again.`,
      );
    }
    const cells = data.map(cleanCell);
    const isHeader = headers.every((header, index) => header === cells[index]);
    if (!isHeader && cells.some(Boolean)) rows.push({ rowNumber, cells });
    if (rows.length > MAX_CONTACT_COUNT) parser.abort();
  }
  Papa.parse(text, { delimiter, newline: '\n', step: readRow });
  return rows;
}

/** @returns {CsvTable} Text above the header is ignored. */
export function readCsvTable(fileText) {
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  if (!header) checkContactCount(0);
  const { delimiter, rowIndex, cells } = header;
  if (cells.length > MAX_COLUMN_COUNT) {
    throw createImportError(`The file has more than ${MAX_COLUMN_COUNT} columns. Remove some.`);
  }
  const isData = cells.some((cell) => isEmail(cell) || /^\+?[\d ()-]{7,}$/.test(cell));
  const headers = isData ? cells.map(() => '') : cells;
  const rows = readRows(text, { delimiter, headers, firstRowIndex: rowIndex + (isData ? 0 : 1) });
  checkContactCount(rows.length);
  return { columns: inferColumns(headers, rows), rows };
}
