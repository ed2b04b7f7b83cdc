// Fractions of the page's height that a page break may leave empty above the bottom margin.
const MAX_PREFERRED_GAP = 0.07;
const MAX_GAP = 0.11;

/** Returns how many of `rows`, from `startIndex`, fit into `height`. At least one always does. */
function countFittingRows(rows, startIndex, height) {
  let usedHeight = rows[startIndex].height;
  let index = startIndex + 1;
  for (; index < rows.length; index += 1) {
    usedHeight += rows[index].gap + rows[index].height;
    if (usedHeight > height) break;
  }
  return index - startIndex;
}

/** Returns the last index in (startIndex, endIndex] that `isBreak` accepts within `maxGap`, or null. */
function findBreakIndex(rows, startIndex, endIndex, maxGap, isBreak) {
  let gap = 0;
  for (let index = endIndex; index > startIndex && gap <= maxGap; index -= 1) {
    if (isBreak(rows[index])) return index;
    gap += rows[index - 1].gap + rows[index - 1].height;
  }
  return null;
}

/**
 * Returns the index of the row that starts the next page, given a page that starts at `startIndex`
 * and has `availableHeight`.
 * @param {import('./rows').Row[]} rows
 */
export function findPageEnd(rows, startIndex, { availableHeight, pageHeight, preferredBreakKind }) {
  if (startIndex === rows.length) return startIndex;
  const endIndex = startIndex + countFittingRows(rows, startIndex, availableHeight);
  if (endIndex === rows.length) return endIndex;
  const findBreak = (maxGapFraction, isBreak) =>
    findBreakIndex(rows, startIndex, endIndex, maxGapFraction * pageHeight, isBreak);
  // A break inside an entry is preferred for the sake of parsers, which justifies a larger gap.
  const preferredGap = preferredBreakKind === 'text' ? MAX_GAP : MAX_PREFERRED_GAP;
  return (
    findBreak(preferredGap, (row) => row.breakKind === preferredBreakKind) ??
    findBreak(MAX_GAP, (row) => row.breakKind) ??
    endIndex
  );
}
