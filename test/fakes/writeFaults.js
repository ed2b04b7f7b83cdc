/**
 * Counts writes and fails chosen ones. Give the storage and files fakes the same instance to
 * number their writes in one sequence. `writeNumber` 1 is the next write.
 */
export const createWriteFaults = () => {
  let writeCount = 0;
  let firstFailure = Infinity;
  let lastFailure = Infinity;

  return {
    getWriteCount: () => writeCount,
    /** Fails one write; later writes succeed. */
    failWrite: (writeNumber = 1) => {
      firstFailure = writeCount + writeNumber;
      lastFailure = firstFailure;
    },
    /** Fails one write and all later ones, so that cleanup code has no effect either. */
    crashFromWrite: (writeNumber = 1) => {
      firstFailure = writeCount + writeNumber;
      lastFailure = Infinity;
    },
    recover: () => {
      firstFailure = Infinity;
    },
    /** Called by a fake before each write. `writePartially` runs if this is the first to fail. */
    registerWrite: (target, writePartially) => {
      writeCount += 1;
      if (writeCount === firstFailure) writePartially?.();
      if (writeCount >= firstFailure && writeCount <= lastFailure) {
        throw new Error(`No space left on device: ${target}`);
      }
    },
  };
};
