import { COLLECTIONS, createEmptyRecords, isSingleton } from './collections';

// A change is {collection, id, record}. `record` is null for a deletion, and `id` is undefined in
// a collection that holds a single record.
export const createPut = (collection, record) => ({
  collection,
  id: isSingleton(collection) ? undefined : record.id,
  record,
});
export const createDeletion = (collection, id) => ({ collection, id, record: null });

/** Returns the number of items of `sortedItems` that do not sort after `item`. */
function findInsertionIndex(sortedItems, item, compare) {
  let [start, end] = [0, sortedItems.length];
  while (start < end) {
    const middle = (start + end) >> 1;
    if (compare(item, sortedItems[middle]) < 0) end = middle;
    else start = middle + 1;
  }
  return start;
}

function mergeSortedLists(left, right, compare) {
  const merged = [];
  let leftIndex = 0;
  for (const item of right) {
    const endIndex = findInsertionIndex(left, item, compare);
    while (leftIndex < endIndex) merged.push(left[leftIndex++]);
    merged.push(item);
  }
  return merged.concat(left.slice(leftIndex));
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
