import isEqual from 'fast-deep-equal';

const isEmpty = (value) => value === null || value === undefined || value === '';
export const isObject = (value) => typeof value === 'object' && value !== null;
const isKnownField = (objectSchema, name) => Object.hasOwn(objectSchema.shape, name);

const hasDefault = ({ type }) => type === 'default' || type === 'prefault' || type === 'optional';

const unwrapSchema = (schema) =>
  hasDefault(schema) || schema.type === 'nullable' ? unwrapSchema(schema.unwrap()) : schema;

/**
 * Copies `values` without the null and '' fields, at any depth, for which `schema` has a default.
 * Unknown fields stay as they are.
 */
export function omitEmptyFields(schema, values) {
  if (!isObject(values)) return values;
  const innerSchema = unwrapSchema(schema);
  if (Array.isArray(values)) {
    if (innerSchema.type !== 'array') return values;
    return values.map((item) => omitEmptyFields(innerSchema.element, item));
  }
  if (innerSchema.type === 'record') {
    return Object.fromEntries(Object.entries(values).filter(([, value]) => !isEmpty(value)));
  }
  if (innerSchema.type !== 'object') return values;
  const result = { ...values };
  for (const name of Object.keys(values).filter((key) => isKnownField(innerSchema, key))) {
    const fieldSchema = innerSchema.shape[name];
    const value = values[name];
    if (isObject(value)) result[name] = omitEmptyFields(fieldSchema, value);
    else if (isEmpty(value) && hasDefault(fieldSchema)) delete result[name];
  }
  return result;
}

/** Returns the item of `previousItems` that `items[index]` is an edit of, if any. */
function findPreviousItem(previousItems, items, index) {
  const item = items[index];
  if (item.id) return previousItems.find(({ id }) => id === item.id);
  const isUnchanged = (previous) =>
    Object.keys(item).every((name) => isEqual(item[name], previous[name]));
  const isSameLength = previousItems.length === items.length;
  return previousItems.find(isUnchanged) ?? (isSameLength ? previousItems[index] : undefined);
}

function replaceValue(schema, previous, value) {
  if (!isObject(value)) return value;
  const innerSchema = unwrapSchema(schema);
  if (Array.isArray(value)) {
    if (innerSchema.type !== 'array') return value;
    return value.map((item, index) =>
      isObject(item)
        ? replaceValue(innerSchema.element, findPreviousItem(previous ?? [], value, index), item)
        : item,
    );
  }
  if (innerSchema.type !== 'object') return value;
  const unknownEntries = Object.entries(previous ?? {}).filter(
    ([name]) => !isKnownField(innerSchema, name),
  );
  return {
    ...selectKnownChanges(innerSchema, previous, value),
    ...Object.fromEntries(unknownEntries),
  };
}

/**
 * Returns `record` with the fields of `changes` that `schema` declares. An empty change becomes
 * undefined, so that its default applies. Unknown fields come from `record` only, at any depth: a
 * form neither drops them nor adds its own.
 */
export function applyFieldChanges(schema, record, changes) {
  const knownChanges = selectKnownChanges(schema, record, changes);
  const values = omitEmptyFields(schema, knownChanges);
  const result = { ...record };
  for (const name of Object.keys(knownChanges)) result[name] = values[name];
  return result;
}

function selectKnownChanges(objectSchema, previous, changes) {
  const { shape } = objectSchema;
  const knownChanges = {};
  for (const name of Object.keys(changes)) {
    if (!Object.hasOwn(shape, name)) continue;
    knownChanges[name] = replaceValue(shape[name], previous?.[name], changes[name]);
  }
  return knownChanges;
}
