// A larger step back is a correction of the device clock, which new timestamps must follow.
const MAX_LEAD_MS = 60_000;

/** Returns `createTimestamp()`, whose results keep their order within one millisecond. */
export function createClock() {
  let lastTimeMs = 0;
  return function createTimestamp() {
    const nowMs = Date.now();
    lastTimeMs = lastTimeMs - nowMs > MAX_LEAD_MS ? nowMs : Math.max(nowMs, lastTimeMs + 1);
    return new Date(lastTimeMs).toISOString();
  };
}
