// Page breaks in order of preference. `maxGap` is the fraction of the page's height that a break
// may leave empty above the bottom margin.
const BREAK_RULES = [
  { kinds: ['entry'], maxGap: 0.07 },
  { kinds: ['entry', 'paragraph'], maxGap: 0.11 },
  { kinds: ['line'], maxGap: 0.11 },
];
const INSIDE_ENTRY_BREAK_RULES = ['paragraph', 'line', 'entry'].map((kind) => ({
  kinds: [kind],
  maxGap: 0.11,
}));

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

/** Returns the last index in (startIndex, endIndex] with a break of `kinds` within `maxGap`, or null. */
function findBreakIndex(rows, startIndex, endIndex, maxGap, kinds) {
  let gap = 0;
  for (let index = endIndex; index > startIndex && gap <= maxGap; index -= 1) {
    if (kinds.includes(rows[index].breakKind)) return index;
    gap += rows[index - 1].gap + rows[index - 1].height;
  }
  return null;
}

/**
 * Returns the index of the row that starts the next page, given a page that starts at `startIndex`
 * and has `availableHeight`.
 * @param {import('./rows').Row[]} rows
 */
export function findPageEnd(
  rows,
  startIndex,
  { availableHeight, pageHeight, breaksInsideEntries },
) {
  if (startIndex === rows.length) return startIndex;
  const endIndex = startIndex + countFittingRows(rows, startIndex, availableHeight);
  if (endIndex === rows.length) return endIndex;
  for (const { kinds, maxGap } of breaksInsideEntries ? INSIDE_ENTRY_BREAK_RULES : BREAK_RULES) {
    const breakIndex = findBreakIndex(rows, startIndex, endIndex, maxGap * pageHeight, kinds);
    if (breakIndex !== null) return breakIndex;
  }
  return endIndex;
}
