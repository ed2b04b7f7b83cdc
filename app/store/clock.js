/**
 * Returns `createTimestamp(previousTimestamp)`. Its results strictly increase and are later than
 * `previousTimestamp`, so creation order and "the newer record wins" survive equal milliseconds
 * and a device clock that was set back.
 */
export function createClock() {
  let lastTimeMs = 0;
  return (previousTimestamp) => {
    lastTimeMs = Math.max(Date.now(), lastTimeMs + 1);
    const earliestTimeMs = previousTimestamp ? Date.parse(previousTimestamp) + 1 : 0;
    return new Date(Math.max(lastTimeMs, earliestTimeMs)).toISOString();
  };
}
