// Two phones' clocks may differ by this much, for example through a wrong time zone.
const MAX_CLOCK_SKEW_MS = 24 * 60 * 60 * 1000;

export const isInFuture = (timestamp, nowMs = Date.now()) =>
  Date.parse(timestamp) > nowMs + MAX_CLOCK_SKEW_MS;

/**
 * Returns the timestamp fields of an edit of `previous` made at the timestamp `now`. If `previous`
 * is dated in the future, one of the two clocks was wrong: the edit gets `now`, and
 * `supersededUpdatedAt` records which version it replaced.
 */
export function getEditTimestamps(previous, now) {
  const nowMs = Date.parse(now);
  const { updatedAt, supersededUpdatedAt } = previous ?? {};
  const futureTimestamp = [supersededUpdatedAt, updatedAt]
    .filter((timestamp) => timestamp && isInFuture(timestamp, nowMs))
    .sort()
    .pop();
  const isSlightlyAhead = updatedAt >= now && !isInFuture(updatedAt, nowMs);
  return {
    updatedAt: isSlightlyAhead ? new Date(Date.parse(updatedAt) + 1).toISOString() : now,
    ...(futureTimestamp && { supersededUpdatedAt: futureTimestamp }),
  };
}

function supersedesRecord({ supersededUpdatedAt }, other, nowMs) {
  if (!supersededUpdatedAt || supersededUpdatedAt === other.supersededUpdatedAt) return false;
  if (other.updatedAt > supersededUpdatedAt) return false;
  // While `supersededUpdatedAt` is in the future, a plausible `other.updatedAt` may be a later edit.
  return isInFuture(other.updatedAt, nowMs) || !isInFuture(supersededUpdatedAt, nowMs);
}

/** True if `record` is a strictly later version than `other`. A missing `updatedAt` is oldest. */
export function isNewerRecord(record, other, nowMs = Date.now()) {
  if (!record.updatedAt || !other.updatedAt) return Boolean(record.updatedAt);
  if (supersedesRecord(record, other, nowMs)) return true;
  if (supersedesRecord(other, record, nowMs)) return false;
  return record.updatedAt > other.updatedAt;
}
