import { DataError } from '../records/DataError';

const TIME_SLICE_MS = 20;
// An await costs more than most steps.
const ITEMS_PER_CLOCK_CHECK = 16;

/** Resolves in a later task, so that touches and rendering run first. */
export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/**
 * Returns `yieldIfDue(fraction)`, which a long task awaits between its steps. Once per time slice
 * it passes `fraction`, if given, to `onProgress` and yields to the event loop. It rejects with a
 * DataError whose `code` is 'cancelled' after `signal` is aborted.
 */
export function createYielder({ onProgress, signal } = {}) {
  let sliceStartMs = performance.now();
  return async function yieldIfDue(fraction) {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      if (fraction !== undefined) onProgress?.(fraction);
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
    if (signal?.aborted) throw new DataError('cancelled', 'Cancelled. Nothing was changed.');
  };
}

/**
 * Calls the synchronous `visitItem(item, index)` for each of `items`, and yields between time
 * slices. Pass one `yieldIfDue` to the consecutive loops of a task, so that they share a slice.
 */
export async function forEachInSlices(items, visitItem, yieldIfDue = createYielder()) {
  for (let index = 0; index < items.length; index += 1) {
    visitItem(items[index], index);
    if (index % ITEMS_PER_CLOCK_CHECK === 0) await yieldIfDue(index / items.length);
  }
}

/** Returns `items.map(mapItem)`, computed as `forEachInSlices` does. */
export async function mapInSlices(items, mapItem, yieldIfDue) {
  const results = [];
  await forEachInSlices(items, (item, index) => results.push(mapItem(item, index)), yieldIfDue);
  return results;
}
