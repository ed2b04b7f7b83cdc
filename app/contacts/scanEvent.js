// After a longer pause between two photos, a batch is over.
const MAX_BATCH_PAUSE_MS = 3 * 60 * 60 * 1000;

export const isSameEvent = (first, second) =>
  first.metAt === second.metAt &&
  first.metOn === second.metOn &&
  first.tagIds.join() === second.tagIds.join();

/**
 * Returns the meeting details for a scan made `today`. An event set on an earlier day is over,
 * unless the latest of the waiting `captures` was taken at it shortly before `now`.
 */
export function getScanEvent({ scanEvent, captures = [] }, today, now = Date.now()) {
  const noEvent = { metAt: '', metOn: today, tagIds: [] };
  if (!scanEvent) return noEvent;
  const { metAt, metOn, tagIds, setOn } = scanEvent;
  const event = { metAt, metOn: metOn ?? setOn, tagIds };
  const latestCapture = captures.at(-1);
  const isMidBatch =
    latestCapture &&
    isSameEvent(latestCapture.event, event) &&
    now - Date.parse(latestCapture.createdAt) < MAX_BATCH_PAUSE_MS;
  return setOn === today || isMidBatch ? event : noEvent;
}
