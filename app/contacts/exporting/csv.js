import { mapInSlices } from '../../utils/timeSlices';
import { escapeFormula } from '../formulaEscape';

const quoteCell = (text) => `"${text.includes('"') ? text.replace(/"/g, '""') : text}"`;

/**
 * Resolves to `records` as RFC 4180 text. A cell that a spreadsheet could run gets a leading
 * apostrophe. Phone cells are validated instead.
 * @param {import('./generalLayout').Layout} layout
 */
export async function buildCsv(records, { columns, getCells }, yieldIfDue) {
  const formatCell = (text, index) =>
    text === '' ? '""' : quoteCell(columns[index].isPhone ? text : escapeFormula(text));
  const formatRecord = (record) => getCells(record).map(formatCell).join(',');
  const lines = await mapInSlices(records, formatRecord, yieldIfDue);
  return [columns.map(({ header }) => quoteCell(header)).join(','), ...lines].join('\r\n');
}
