/**
 * Calls `processChunk` with `chunkSize` of `items` at a time. Each call has its own task, so touches
 * and rendering run in between. Returns a function that cancels the remaining calls.
 */
export function processInChunks(items, chunkSize, processChunk) {
  let timer;

  function scheduleChunk(startIndex) {
    if (startIndex >= items.length) return;
    timer = setTimeout(() => {
      scheduleChunk(startIndex + chunkSize);
      processChunk(items.slice(startIndex, startIndex + chunkSize));
    });
  }

  scheduleChunk(0);
  return () => clearTimeout(timer);
}
