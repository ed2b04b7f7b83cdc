/**
 * Returns the runs of ones in `mask` as {y, start, end}, `end` exclusive. `indexOf` keeps the
 * per-pixel loop in native code.
 */
function findRuns(mask, width) {
  const runs = [];
  let startIndex = mask.indexOf(1);
  while (startIndex !== -1) {
    const y = Math.floor(startIndex / width);
    const rowIndex = y * width;
    const zeroIndex = mask.indexOf(0, startIndex);
    const endIndex = Math.min(zeroIndex === -1 ? mask.length : zeroIndex, rowIndex + width);
    runs.push({ y, start: startIndex - rowIndex, end: endIndex - rowIndex });
    startIndex = mask.indexOf(1, endIndex);
  }
  return runs;
}

/** Returns the 4-connected components of a row-major mask of zeros and ones, each as its runs. */
export function findComponents(mask, width) {
  const runs = findRuns(mask, width);
  const parents = runs.map((_, index) => index);
  const findRoot = (index) => {
    let root = index;
    while (parents[root] !== root) {
      parents[root] = parents[parents[root]];
      root = parents[root];
    }
    return root;
  };

  let firstCandidateIndex = 0;
  runs.forEach(({ y, start, end }, runIndex) => {
    while (runs[firstCandidateIndex].y < y - 1) firstCandidateIndex += 1;
    for (let index = firstCandidateIndex; runs[index].y < y; index += 1) {
      if (runs[index].start < end && start < runs[index].end) {
        parents[findRoot(runIndex)] = findRoot(index);
      }
    }
  });

  const runsByRoot = new Map();
  runs.forEach((run, runIndex) => {
    const root = findRoot(runIndex);
    if (!runsByRoot.has(root)) runsByRoot.set(root, []);
    runsByRoot.get(root).push(run);
  });
  return [...runsByRoot.values()];
}
