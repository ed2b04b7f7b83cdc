// The choices of appearance, to which a later release may add values. Each has a default.
const EXTENSIBLE_FIELDS = new Set([
  'theme',
  'template',
  'accent',
  'spacing',
  'language',
  'paperSize',
]);

const getValue = (record, path) => path.reduce((parent, key) => parent?.[key], record);

const setValue = (parent, [key, ...path], value) => ({
  ...parent,
  [key]: path.length > 0 ? setValue(parent[key], path, value) : value,
});

/**
 * Returns the result of `schema.safeParse(values)`. An unknown value in one of EXTENSIBLE_FIELDS
 * is no error: the field gets its default, and the record's `unknownValues` hold the original.
 */
export function parseWithUnknownValues(schema, values) {
  const result = schema.safeParse(values);
  if (result.success) return result;
  const originals = result.error.issues
    .filter(({ code, path }) => code === 'invalid_value' && EXTENSIBLE_FIELDS.has(path.at(-1)))
    .map(({ path }) => ({ path, original: getValue(values, path) }))
    .filter(({ original }) => typeof original === 'string');
  const retried = schema.safeParse(
    originals.reduce((record, { path }) => setValue(record, path, undefined), values),
  );
  if (!retried.success) return retried;
  const unknownValues = originals.map((item) => ({
    ...item,
    substitute: getValue(retried.data, item.path),
  }));
  return { success: true, data: { ...retried.data, unknownValues } };
}

/** Returns `record` without the `unknownValues` of fields that no longer hold their substitute. */
export function omitReplacedValues(record) {
  if (!record.unknownValues) return record;
  const isSubstituted = ({ path, substitute }) => getValue(record, path) === substitute;
  return { ...record, unknownValues: record.unknownValues.filter(isSubstituted) };
}

/** Returns `record` as storage and backups hold it, with the original of each unknown value. */
export function restoreUnknownValues(record) {
  if (!record.unknownValues) return record;
  const { unknownValues, ...fields } = omitReplacedValues(record);
  return unknownValues.reduce(
    (result, { path, original }) => setValue(result, path, original),
    fields,
  );
}
