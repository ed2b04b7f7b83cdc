import { createDeletion, createPut } from '../records/changes';
import { isNewerRecord } from '../records/timestamps';
import { FILE_COLLECTION_NAMES } from './format';

const KNOWN_KEYS = new Set(['format', 'version', 'exportedAt', ...FILE_COLLECTION_NAMES]);
// A stored record is limited to 1 MB, and a later release may embed images under an unknown key.
const PART_LENGTH = 150_000;

/** Returns the `unknownKeyParts` records that store those [key, value] `entries` that are unknown. */
export function createUnknownKeyParts(entries) {
  const unknownEntries = entries.filter(([key]) => !KNOWN_KEYS.has(key));
  if (unknownEntries.length === 0) return [];
  const text = JSON.stringify(unknownEntries);
  return Array.from({ length: Math.ceil(text.length / PART_LENGTH) }, (_, index) => ({
    id: String(index),
    text: text.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH),
  }));
}

/** Returns the [key, value] entries that `parts` store. */
export function parseUnknownKeyParts(parts) {
  try {
    return JSON.parse(parts.map(({ text }) => text).join('')).filter(
      ([key]) => !KNOWN_KEYS.has(key),
    );
  } catch {
    // There are no parts, or one is unreadable, which `unreadableRecordCount` reports.
    return [];
  }
}

const isRecordList = (value) =>
  Array.isArray(value) && value.every((item) => typeof item?.id === 'string');

/** Lists of records merge by id and `updatedAt`. For any other value the local one stays. */
function mergeValues(localValue, incomingValue) {
  if (!isRecordList(localValue) || !isRecordList(incomingValue)) return localValue ?? incomingValue;
  const itemsById = new Map(localValue.map((item) => [item.id, item]));
  for (const item of incomingValue) {
    const localItem = itemsById.get(item.id);
    if (!localItem || isNewerRecord(item, localItem)) itemsById.set(item.id, item);
  }
  return [...itemsById.values()];
}

/** Returns the changes that merge the keys in `incomingParts` into those in `localParts`. */
export function planUnknownKeyChanges(localParts, incomingParts) {
  if (incomingParts.length === 0) return [];
  const values = new Map(parseUnknownKeyParts(localParts));
  for (const [key, value] of parseUnknownKeyParts(incomingParts)) {
    values.set(key, mergeValues(values.get(key), value));
  }
  const parts = createUnknownKeyParts([...values]);
  return [
    ...localParts
      .filter(({ id }) => Number(id) >= parts.length)
      .map(({ id }) => createDeletion('unknownKeyParts', id)),
    ...parts
      .filter(({ text }, index) => text !== localParts[index]?.text)
      .map((part) => createPut('unknownKeyParts', part)),
  ];
}
