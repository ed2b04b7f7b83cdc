import { separateInterleavedColumns } from './interleavedColumns';
import { findKnownKind } from './splitSections';

const CELL_PATTERN = /\S+(?: \S+)*/g;
const MIN_COLUMN_WIDTH = 20;
// The lines of a column start a few characters apart.
const COLUMN_TOLERANCE = 3;

const listCells = (line) =>
  [...line.matchAll(CELL_PATTERN)].map(({ index, 0: text }) => ({ index, text }));

/** Returns the index at which a second column starts, if each column has a heading. */
function findColumnIndex(lines) {
  const headingIndexes = lines
    .flatMap(listCells)
    .filter(({ text }) => text === text.toUpperCase() && findKnownKind(text))
    .map(({ index }) => index);
  const rightIndexes = headingIndexes.filter((index) => index >= MIN_COLUMN_WIDTH);
  const hasTwoColumns =
    rightIndexes.length > 0 && headingIndexes.some((index) => index <= COLUMN_TOLERANCE);
  return hasTwoColumns ? Math.min(...rightIndexes) - COLUMN_TOLERANCE : null;
}

function separatePageColumns(page) {
  const lines = page.split('\n');
  const columnIndex = findColumnIndex(lines);
  if (columnIndex === null) return separateInterleavedColumns(page);
  const [left, right] = [true, false].map((isLeft) => {
    const columnLines = lines.map((line) =>
      listCells(line)
        .filter(({ index }) => index < columnIndex === isLeft)
        .map(({ text }) => text)
        .join('  '),
    );
    const headingIndex = columnLines.findIndex(findKnownKind);
    const width = Math.max(...columnLines.map(({ length }) => length));
    return {
      header: columnLines.slice(0, headingIndex),
      body: columnLines.slice(headingIndex),
      width,
    };
  });
  // The wider column holds the name, and its last section is the one that the next page continues.
  const [main, side] = left.width > right.width ? [left, right] : [right, left];
  return [main.header, side.header, side.body, main.body].flat().join('\n');
}

/** Turns two columns, which spaces keep side by side or which alternate, into one column after the other. */
export const separateColumns = (text) => text.split('\f').map(separatePageColumns).join('\n');
