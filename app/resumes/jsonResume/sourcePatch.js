import isEqual from 'fast-deep-equal';
import { isObject } from '../../records/schemaFields';

// An imported item often holds more than Deckle's fields: the day of a date, a degree's subject, a
// list of courses, or keys of another tool. A patch remembers where the file differs from what an
// export would write, and restores it for as long as the user has not edited those fields.

const isEmpty = (value) =>
  isObject(value) ? Object.keys(value).length === 0 : [null, undefined, ''].includes(value);

/** Copies `value` with its text trimmed, and without null, '', [] or {} at any depth. */
export function compactValue(value) {
  if (typeof value === 'string') return value.trim();
  if (Array.isArray(value)) return value.map(compactValue).filter((item) => !isEmpty(item));
  if (!isObject(value)) return value;
  const entries = Object.entries(value).map(([key, property]) => [key, compactValue(property)]);
  return Object.fromEntries(entries.filter(([, property]) => !isEmpty(property)));
}

const pickKeys = (object, keys) =>
  Object.fromEntries(Object.entries(object).filter(([key]) => keys.includes(key)));

export const omitKeys = (object, keys) =>
  Object.fromEntries(Object.entries(object).filter(([key]) => !keys.includes(key)));

/** Returns the patch that turns `writtenItem` into `sourceItem`, or null if they are equal. */
export function createSourcePatch(writtenItem, sourceItem) {
  const [written, source] = [writtenItem, sourceItem].map(compactValue);
  const keys = Object.keys({ ...written, ...source }).filter(
    (key) => !isEqual(written[key], source[key]),
  );
  if (keys.length === 0) return null;
  return { written: pickKeys(written, keys), source: pickKeys(source, keys) };
}

export function applySourcePatch(writtenItem, patch) {
  const item = compactValue(writtenItem);
  if (!patch) return item;
  const keys = Object.keys({ ...patch.written, ...patch.source });
  if (!isEqual(pickKeys(item, keys), patch.written)) return item;
  return { ...omitKeys(item, keys), ...patch.source };
}
