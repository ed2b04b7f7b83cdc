import isEqual from 'fast-deep-equal';
import { z } from 'zod';

const isEmpty = (value) => value === null || value === undefined || value === '';
const isObject = (value) => typeof value === 'object' && value !== null;
const isKnownField = (objectSchema, name) => Object.hasOwn(objectSchema.shape, name);

const hasDefault = (schema) =>
  schema instanceof z.ZodDefault ||
  schema instanceof z.ZodPrefault ||
  schema instanceof z.ZodOptional;

const unwrapSchema = (schema) =>
  hasDefault(schema) || schema instanceof z.ZodNullable ? unwrapSchema(schema.unwrap()) : schema;

/**
 * Copies `values` without the null and '' fields, at any depth, for which `schema` has a default.
 * Unknown fields stay as they are.
 */
export function omitEmptyFields(schema, values) {
  if (!isObject(values)) return values;
  const innerSchema = unwrapSchema(schema);
  if (Array.isArray(values)) {
    if (!(innerSchema instanceof z.ZodArray)) return values;
    return values.map((item) => omitEmptyFields(innerSchema.element, item));
  }
  if (innerSchema instanceof z.ZodRecord) {
    return Object.fromEntries(Object.entries(values).filter(([, value]) => !isEmpty(value)));
  }
  if (!(innerSchema instanceof z.ZodObject)) return values;
  const result = { ...values };
  for (const [name, fieldSchema] of Object.entries(innerSchema.shape)) {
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
    if (!(innerSchema instanceof z.ZodArray)) return value;
    return value.map((item, index) =>
      isObject(item)
        ? replaceValue(innerSchema.element, findPreviousItem(previous ?? [], value, index), item)
        : item,
    );
  }
  if (!(innerSchema instanceof z.ZodObject)) return value;
  const unknownEntries = Object.entries(previous ?? {}).filter(
    ([name]) => !isKnownField(innerSchema, name),
  );
  return {
    ...selectKnownChanges(innerSchema, previous, value),
    ...Object.fromEntries(unknownEntries),
  };
}

/**
 * Returns `record` with the fields of `changes` that `schema` declares. Unknown fields come from
 * `record` only, at any depth: a form neither drops them nor adds its own.
 */
export function applyFieldChanges(schema, record, changes) {
  return { ...record, ...selectKnownChanges(schema, record, changes) };
}

function selectKnownChanges(objectSchema, previous, changes) {
  return Object.fromEntries(
    Object.entries(changes)
      .filter(([name]) => isKnownField(objectSchema, name))
      .map(([name, value]) => [
        name,
        replaceValue(objectSchema.shape[name], previous?.[name], value),
      ]),
  );
}
