// The fraction of a page's height that a break may leave empty. With the bottom margin, it is
// below a fifth.
const MAX_GAP = 0.135;
// Page breaks in order of preference.
const BREAK_RULES = [
  { kinds: ['job', 'entry'], maxGap: 0.1 },
  { kinds: ['job', 'entry', 'paragraph'], maxGap: MAX_GAP },
  { kinds: ['line'], maxGap: MAX_GAP },
];
const INSIDE_ENTRY_BREAK_RULES = ['paragraph', 'line', 'entry', 'remnant', 'job'].map((kind) => ({
  kinds: [kind],
  maxGap: MAX_GAP,
}));

/** Returns the height that remains after each row from `startIndex` that fits. The first always does. */
function listRemainingHeights(rows, startIndex, height) {
  const remainingHeights = [height - rows[startIndex].height];
  for (let index = startIndex + 1; index < rows.length; index += 1) {
    const remainingHeight = remainingHeights.at(-1) - rows[index].gap - rows[index].height;
    if (remainingHeight < 0) break;
    remainingHeights.push(remainingHeight);
  }
  return remainingHeights;
}

/** Parsers join a page's first line to the one before it, and then miss a job right below it. */
const canBreakAt = (rows, index, kinds) =>
  kinds.includes(rows[index].breakKind) && rows[index + 1]?.breakKind !== 'job';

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
  const remainingHeights = listRemainingHeights(rows, startIndex, availableHeight);
  const endIndex = startIndex + remainingHeights.length;
  if (endIndex === rows.length) return endIndex;
  for (const { kinds, maxGap } of breaksInsideEntries ? INSIDE_ENTRY_BREAK_RULES : BREAK_RULES) {
    const lastOffset = remainingHeights.findLastIndex(
      (height, offset) =>
        height <= maxGap * pageHeight && canBreakAt(rows, startIndex + offset + 1, kinds),
    );
    if (lastOffset >= 0) return startIndex + lastOffset + 1;
  }
  return endIndex;
}
