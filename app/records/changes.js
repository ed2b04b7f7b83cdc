import { COLLECTIONS, createEmptyRecords, isSingleton } from './collections';

// A change is {collection, id, record}. `record` is null for a deletion, and `id` is undefined in
// a collection that holds a single record.
export const createPut = (collection, record) => ({
  collection,
  id: isSingleton(collection) ? undefined : record.id,
  record,
});
export const createDeletion = (collection, id) => ({ collection, id, record: null });

function mergeSortedLists(left, right, compare) {
  const merged = [];
  let rightIndex = 0;
  for (const item of left) {
    while (rightIndex < right.length && compare(right[rightIndex], item) < 0) {
      merged.push(right[rightIndex++]);
    }
    merged.push(item);
  }
  return merged.concat(right.slice(rightIndex));
}

/** Returns the collections of `records` that `changes` affect, updated and still sorted. */
export function applyChanges(records, changes) {
  const updated = {};
  for (const name of new Set(changes.map((change) => change.collection))) {
    const ownChanges = changes.filter((change) => change.collection === name);
    if (isSingleton(name)) {
      updated[name] = ownChanges[ownChanges.length - 1].record ?? createEmptyRecords()[name];
      continue;
    }
    const { compare } = COLLECTIONS[name];
    const recordsById = new Map(ownChanges.map(({ id, record }) => [id, record]));
    updated[name] = mergeSortedLists(
      records[name].filter((record) => !recordsById.has(record.id)),
      [...recordsById.values()].filter(Boolean).sort(compare),
      compare,
    );
  }
  return updated;
}
