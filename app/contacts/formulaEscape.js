// A spreadsheet may run a cell that starts with one of these signs, even after white space. Text
// that already looks escaped is escaped again, so that removing one apostrophe restores any text.
const FORMULA_PATTERN = /^'*(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

export const escapeFormula = (text) => (FORMULA_PATTERN.test(text) ? `'${text}` : text);

export const removeFormulaEscape = (cell) =>
  cell[0] === "'" && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
