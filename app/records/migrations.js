/**
 * The steps that upgrade a record of an earlier release, by collection name and oldest first. The
 * backup format stays at version 1, so a step recognizes old `values` by their shape and returns
 * all other values unchanged.
 */
const MIGRATIONS = {};

/** Returns `values`, read from storage or a backup and not yet validated, in today's shape. */
export function migrateRecord(collection, values) {
  if (typeof values !== 'object' || values === null) return values;
  return (MIGRATIONS[collection] ?? []).reduce((record, migrate) => migrate(record), values);
}
