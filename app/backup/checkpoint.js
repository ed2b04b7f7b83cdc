import { DataError } from '../records/DataError';

const TIME_SLICE_MS = 30;

/**
 * Returns `checkpoint(fraction)` for a long task to await between steps. Once per time slice it
 * reports progress and lets the event loop run. It throws after `signal` is aborted.
 */
export function createCheckpoint({ onProgress, signal } = {}) {
  let sliceStartMs = performance.now();
  return async (fraction) => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      if (fraction !== undefined) onProgress?.(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    if (signal?.aborted) throw new DataError('cancelled', 'Cancelled. Nothing was changed.');
  };
}
