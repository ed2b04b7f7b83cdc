// Two phones' clocks may differ by this much, for example through a wrong time zone.
const MAX_CLOCK_SKEW_MS = 24 * 60 * 60 * 1000;

export const isInFuture = (timestamp, nowMs = Date.now()) =>
  Date.parse(timestamp) > nowMs + MAX_CLOCK_SKEW_MS;

const addMillisecond = (timestamp) => new Date(Date.parse(timestamp) + 1).toISOString();

/**
 * Returns the timestamp fields of an edit of `previous` made at the timestamp `now`.
 *
 * If `previous` is dated in the future, one of the two clocks was wrong: the edit gets `now`, and
 * `supersededUpdatedAt` records which version it replaced. If it is more than a day old, the clock
 * may be ahead: `baseUpdatedAt` records that version, until the next such gap.
 */
export function getEditTimestamps(previous, now) {
  if (!previous?.updatedAt) return { updatedAt: now };
  const { updatedAt, supersededUpdatedAt } = previous;
  const nowMs = Date.parse(now);
  const ageMs = nowMs - Date.parse(updatedAt);
  const isFarAhead = ageMs < -MAX_CLOCK_SKEW_MS;
  const timestamps = { updatedAt: ageMs <= 0 && !isFarAhead ? addMillisecond(updatedAt) : now };
  if (ageMs > MAX_CLOCK_SKEW_MS) timestamps.baseUpdatedAt = updatedAt;
  if (supersededUpdatedAt > updatedAt && isInFuture(supersededUpdatedAt, nowMs)) {
    timestamps.supersededUpdatedAt = supersededUpdatedAt;
  } else if (isFarAhead) {
    timestamps.supersededUpdatedAt = updatedAt;
  }
  return timestamps;
}

/**
 * Returns the earliest true time of the last edit of `record` if a wrong clock dated it in the
 * future, and otherwise null. Also null if the version before that edit is unknown.
 */
export function getEarliestEditTimestamp({ updatedAt, baseUpdatedAt }, nowMs = Date.now()) {
  const isKnown =
    baseUpdatedAt && isInFuture(updatedAt, nowMs) && !isInFuture(baseUpdatedAt, nowMs);
  return isKnown ? addMillisecond(baseUpdatedAt) : null;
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
  if (isInFuture(record.updatedAt, nowMs) && isInFuture(other.updatedAt, nowMs)) {
    return record.updatedAt > other.updatedAt;
  }
  const getTimestamp = (version) => getEarliestEditTimestamp(version, nowMs) ?? version.updatedAt;
  return getTimestamp(record) > getTimestamp(other);
}
