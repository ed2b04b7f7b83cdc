const isEmpty = (value) => value === null || value === undefined || value === '';

/**
 * Copies `value` without the object properties that are null, undefined or '', so that a schema
 * fills in its own default for each. Descends `depth` levels of objects and arrays.
 */
export function omitEmptyValues(value, depth = 3) {
  if (depth === 0 || typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map((item) => omitEmptyValues(item, depth - 1));
  return Object.fromEntries(
    Object.entries(value)
      .filter(([, property]) => !isEmpty(property))
      .map(([key, property]) => [key, omitEmptyValues(property, depth - 1)]),
  );
}
