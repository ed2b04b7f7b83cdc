import { mapInSlices } from '../../utils/timeSlices';
import { escapeFormula } from '../formulaEscape';

const quoteCell = (text) => `"${text.includes('"') ? text.replace(/"/g, '""') : text}"`;

/**
 * Resolves to `records` as RFC 4180 text. A cell that a spreadsheet could run gets a leading
 * apostrophe. Phone cells are validated instead.
 * @param {import('./generalLayout').Layout} layout
 */
export async function buildCsv(records, layout, yieldIfDue) {
  const rows = await mapInSlices(records, layout.getCells, yieldIfDue);
  const hasOverflow = rows.some((cells) => cells.length > layout.columns.length);
  const columns = hasOverflow ? [...layout.columns, layout.overflowColumn] : layout.columns;
  const formatCell = (text, { isPhone }) =>
    text ? quoteCell(isPhone ? text : escapeFormula(text)) : '""';
  const formatRow = (cells) =>
    columns.map((column, index) => formatCell(cells[index], column)).join(',');
  const lines = await mapInSlices(rows, formatRow, yieldIfDue);
  return [columns.map(({ header }) => quoteCell(header)).join(','), ...lines].join('\r\n');
}
