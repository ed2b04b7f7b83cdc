import { DataError } from '../records/DataError';

const TIME_SLICE_MS = 20;

/** Resolves in a later task, so that touches and rendering run first. */
export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/**
 * Returns `yieldIfDue(fraction)`, which a long task awaits between its steps. Once per time slice
 * it passes `fraction`, if given, to `onProgress` and yields to the event loop. It throws a
 * DataError whose `code` is 'cancelled' after `signal` is aborted.
 */
export function createYielder({ onProgress, signal } = {}) {
  let sliceStartMs = performance.now();

  function assertNotAborted() {
    if (signal?.aborted) throw new DataError('cancelled', 'Cancelled. Nothing was changed.');
  }

  async function endSlice(fraction) {
    if (fraction !== undefined) onProgress?.(fraction);
    await yieldToEventLoop();
    sliceStartMs = performance.now();
    assertNotAborted();
  }

  return function yieldIfDue(fraction) {
    assertNotAborted();
    return performance.now() - sliceStartMs >= TIME_SLICE_MS ? endSlice(fraction) : undefined;
  };
}

/**
 * Calls the synchronous `visitItem(item, index)` for each of `items`, and yields between time
 * slices. Pass one `yieldIfDue` to the consecutive loops of a task, so that they share a slice.
 */
export async function forEachInSlices(items, visitItem, yieldIfDue = createYielder()) {
  for (let index = 0; index < items.length; index += 1) {
    visitItem(items[index], index);
    const pendingYield = yieldIfDue(index / items.length);
    // An await costs more than most items.
    if (pendingYield) await pendingYield;
  }
}

/** Runs `forEachInSlices` from a later task on, for an effect. Returns a function that stops it. */
export function startInSlices(items, visitItem) {
  let isStopped = false;
  const visitUnlessStopped = (item, index) => isStopped || visitItem(item, index);
  const timer = setTimeout(() => forEachInSlices(items, visitUnlessStopped));
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}

/** Returns `items.map(mapItem)`, computed as `forEachInSlices` does. */
export async function mapInSlices(items, mapItem, yieldIfDue) {
  const results = [];
  await forEachInSlices(items, (item, index) => results.push(mapItem(item, index)), yieldIfDue);
  return results;
}
