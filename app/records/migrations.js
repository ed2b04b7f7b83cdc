/** The first release stored `doubtfulFields`, and for each line only the name of its field. */
function migrateReviewFlags(capture) {
  if (!capture.scan?.doubtfulFields) return capture;
  const { doubtfulFields, lineFields, ...scan } = capture.scan;
  return {
    ...capture,
    scan: {
      ...scan,
      flaggedFields: doubtfulFields,
      fieldEvidence: Object.fromEntries(
        doubtfulFields.map((path) => [path, { reason: 'unknown' }]),
      ),
      isReady: scan.lines.length > 0 && doubtfulFields.length === 0,
      lineValues: scan.lines.map(({ text }, index) => [
        { text, kind: 'text', path: lineFields[index] },
      ]),
    },
  };
}

/**
 * The steps that upgrade a record of an earlier release, by collection name and oldest first. The
 * backup format stays at version 1, so a step recognizes old `values` by their shape and returns
 * all other values unchanged.
 */
const MIGRATIONS = { captures: [migrateReviewFlags] };

/** Returns `values`, read from storage or a backup and not yet validated, in today's shape. */
export function migrateRecord(collection, values) {
  if (typeof values !== 'object' || values === null) return values;
  return (MIGRATIONS[collection] ?? []).reduce((record, migrate) => migrate(record), values);
}
