import { findPageEnd } from './paginate';
import { getRowsHeight, stackRows, updateFirstRow } from './rows';
import { hasRightToLeftText } from './wrapText';

const MIRRORED_ALIGNMENTS = { left: 'right', center: 'center', right: 'left' };
const FIRST_LETTER_PATTERN = /\p{L}/u;
const YEAR_RANGE_PATTERN = /^\d{4} – \d{4}$/;

/**
 * @typedef {object} Page
 * @property {import('./rows').Item[]} items In reading order. Text also has a `direction`.
 * @property {number} contentHeight The height of the page's flowing text.
 */

function getTextDirection(paragraph, pageDirection) {
  if (pageDirection === 'ltr' && !hasRightToLeftText(paragraph)) return 'ltr';
  if (YEAR_RANGE_PATTERN.test(paragraph)) return pageDirection;
  const sample = pageDirection === 'rtl' ? paragraph : paragraph.match(FIRST_LETTER_PATTERN)?.[0];
  return hasRightToLeftText(sample ?? '') ? 'rtl' : 'ltr';
}

function mirrorItem(item, pageWidth) {
  const [topLeft, topRight, bottomRight, bottomLeft] = item.radii ?? [];
  return {
    ...item,
    x: pageWidth - item.x - item.width,
    align: MIRRORED_ALIGNMENTS[item.align],
    radii: item.radii && [topRight, topLeft, bottomLeft, bottomRight],
  };
}

function applyDirection(items, direction, pageWidth) {
  return items
    .map((item) => (direction === 'rtl' ? mirrorItem(item, pageWidth) : item))
    .map((item) =>
      item.type === 'text'
        ? { ...item, direction: getTextDirection(item.paragraph, direction) }
        : item,
    );
}

/** Returns the rows from `startIndex`, in which each block not yet begun comes from `laterBlocks`. */
function getRemainingRows(blocks, laterBlocks, startIndex) {
  let blockStartIndex = 0;
  return blocks.flatMap((block, blockIndex) => {
    const placedRowCount = startIndex - blockStartIndex;
    blockStartIndex += block.length;
    return placedRowCount > 0 ? block.slice(placedRowCount) : laterBlocks[blockIndex];
  });
}

/** Puts the side column's text before a section that continues on the next page, never inside it. */
function stackFirstPage(rows, top, sideItems, nextRow) {
  const isSectionSplit = nextRow && !nextRow.startsSection;
  const sideIndex = isSectionSplit ? rows.findLastIndex((row) => row.startsSection) : rows.length;
  const leadingRows = rows.slice(0, sideIndex);
  return [
    ...stackRows(leadingRows, top),
    ...sideItems,
    ...stackRows(rows.slice(sideIndex), top + getRowsHeight(leadingRows)),
  ];
}

/**
 * Flows text below a template's header onto as many pages as it needs.
 * @param {import('../templates').Template} template
 * @param {object} body
 * @param {import('../templates').Header} body.header
 * @param {(column: import('./rows').Column) => import('./rows').Row[][]} body.layOutBlocks Returns
 *   the same number of blocks for any column.
 * @param {import('./rows').Item[]} body.sideItems The first page's side column.
 * @returns {Page[]}
 */
export function layOutPages(template, design, direction, { header, layOutBlocks, sideItems }) {
  const { verticalMargin, column, pageItems = [], breaksInsideEntries } = template;
  const findEnd = (rows, startIndex, top) =>
    findPageEnd(rows, startIndex, {
      availableHeight: design.height - verticalMargin - top,
      pageHeight: design.height,
      breaksInsideEntries,
    });
  const createPage = (items, rows) => ({
    items: applyDirection([...pageItems, ...items], direction, design.width),
    contentHeight: getRowsHeight(rows),
  });

  const firstColumn = (sideItems.length > 0 && template.columnBesideSide) || column;
  const blocks = layOutBlocks(firstColumn);
  const rows = blocks.flat();
  const firstEndIndex = findEnd(rows, 0, header.bottom + (rows[0]?.gap ?? 0));
  const firstRows = rows.slice(0, firstEndIndex);
  const firstItems = stackFirstPage(firstRows, header.bottom, sideItems, rows[firstEndIndex]);
  const pages = [createPage([...header.items, ...firstItems], firstRows)];
  if (firstEndIndex === rows.length) return pages;

  const laterBlocks = firstColumn === column ? blocks : layOutBlocks(column);
  const laterRows = getRemainingRows(blocks, laterBlocks, firstEndIndex);
  for (let startIndex = 0; startIndex < laterRows.length;) {
    const endIndex = findEnd(laterRows, startIndex, verticalMargin);
    const pageRows = updateFirstRow(laterRows.slice(startIndex, endIndex), { gap: 0 });
    pages.push(createPage(stackRows(pageRows, verticalMargin), pageRows));
    startIndex = endIndex;
  }
  return pages;
}
