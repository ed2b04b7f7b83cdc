import { hasSideItems } from './gatherSideColumn';
import { isEmailOrPhone, separateInterleavedColumns } from './interleavedColumns';
import { raiseContactDetails } from './raiseContactDetails';
import { findKnownKind } from './splitSections';

const CELL_PATTERN = /\S+(?: \S+)*/g;
const MIN_COLUMN_WIDTH = 14;
// The lines of a column start a few characters apart.
const COLUMN_TOLERANCE = 3;

const listCells = (line) =>
  [...line.matchAll(CELL_PATTERN)].map(({ index, 0: text }) => ({ index, text }));

/** Returns the index at which a second column starts, if each column has a heading or contact details. */
function findColumnIndex(lines) {
  const headingIndexes = lines
    .flatMap(listCells)
    .filter(({ text }) => text === text.toUpperCase() && findKnownKind(text))
    .map(({ index }) => index);
  const hasContactColumn = lines.some((line) => {
    const [cell] = listCells(line);
    return cell?.index === 0 && isEmailOrPhone(cell.text);
  });
  const rightIndexes = headingIndexes.filter((index) => index >= MIN_COLUMN_WIDTH);
  const hasLeftColumn =
    hasContactColumn || headingIndexes.some((index) => index <= COLUMN_TOLERANCE);
  const hasTwoColumns = rightIndexes.length > 0 && hasLeftColumn;
  return hasTwoColumns ? Math.min(...rightIndexes) - COLUMN_TOLERANCE : null;
}

function separatePageColumns(page, pageIndex) {
  const lines = page.split('\n');
  const columnIndex = findColumnIndex(lines);
  if (columnIndex === null) {
    const text = hasSideItems(page) ? page : separateInterleavedColumns(page);
    return pageIndex === 0 ? raiseContactDetails(text) : text;
  }
  const [left, right] = [true, false].map((isLeft) => {
    const columnLines = lines.map((line) =>
      listCells(line)
        .filter(({ index }) => index < columnIndex === isLeft)
        .map(({ text }) => text)
        .join('  '),
    );
    const headingIndex = columnLines.findIndex(findKnownKind);
    const bodyIndex = headingIndex < 0 ? columnLines.length : headingIndex;
    const isSide = headingIndex < 0 || hasSideItems(columnLines.join('\n'));
    return {
      header: columnLines.slice(0, bodyIndex),
      body: columnLines.slice(bodyIndex),
      rank: isSide ? 0 : Math.max(...columnLines.map(({ length }) => length)),
    };
  });
  // The main column, by default the wider one, holds the name, and the next page continues it.
  const [main, side] = left.rank > right.rank ? [left, right] : [right, left];
  return [main.header, side.header, side.body, main.body].flat().filter(Boolean).join('\n');
}

/** Turns two columns, which spaces keep side by side or which alternate, into one column after the other. */
export const separateColumns = (text) => text.split('\f').map(separatePageColumns).join('\n');
