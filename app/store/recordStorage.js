import { applyChanges, createPut } from '../records/changes';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  createEmptyRecords,
  listRecords,
} from '../records/collections';
import { migrateRecord } from '../records/migrations';
import { serializeRecord } from '../records/serializeRecord';
import { parseWithUnknownValues } from '../records/unknownValues';
import { createYielder, forEachInSlices, mapInSlices } from '../utils/timeSlices';
import { DEVICE_GENERATION, getGenerationPrefix } from './generationPointer';
import { createGenerations } from './generations';
import { findImagePaths } from './imageStorage';
import { createKeyValueStore } from './keyValueStore';

const DEVICE_PREFIX = getGenerationPrefix(DEVICE_GENERATION);

function createEntry(generation, { collection, id, record }) {
  const prefix = COLLECTIONS[collection].isDeviceLocal
    ? DEVICE_PREFIX
    : getGenerationPrefix(generation);
  const key = `${prefix}${collection}/${encodeURIComponent(id ?? '')}`;
  return [key, record && serializeRecord(record)];
}

/** Returns the change that puts the stored record, or null if `value` is not a valid record. */
function parseEntry(key, value) {
  const collection = key.split('/')[2];
  try {
    const values = migrateRecord(collection, JSON.parse(value));
    const result = parseWithUnknownValues(COLLECTIONS[collection].schema, values);
    return result.success ? createPut(collection, result.data) : null;
  } catch {
    return null;
  }
}

/** Stores one record per key, under the generation that the pointer key names. */
export function createRecordStorage({ storage, device }) {
  const createId = () => device.createUuid();
  const keyValueStore = createKeyValueStore(storage, createId);
  const generations = createGenerations(keyValueStore, createId);
  let unreadableKeys = new Set();
  let undoImagePaths = null;

  async function loadRecords() {
    await keyValueStore.resetPendingSteps();
    const yieldIfDue = createYielder();
    const allKeys = await storage.getAllKeys();
    await generations.loadPointer(allKeys);
    const prefix = getGenerationPrefix(generations.getCurrentGeneration());
    const isLive = (key) => key.startsWith(prefix) || key.startsWith(DEVICE_PREFIX);
    const snapshot = await keyValueStore.readAll(allKeys, isLive, yieldIfDue);
    generations.findStaleKeys(snapshot.staleKeys);
    undoImagePaths = null;
    unreadableKeys = new Set();
    const puts = [];
    const collectPut = ([key, value]) => {
      const put = parseEntry(key, value);
      if (put) puts.push(put);
      else unreadableKeys.add(key);
    };
    await forEachInSlices([...snapshot.values], collectPut, yieldIfDue);
    const emptyRecords = createEmptyRecords();
    const records = { ...emptyRecords, ...applyChanges(emptyRecords, puts) };
    await yieldIfDue();
    return records;
  }

  const createEntries = (generation, changes, yieldIfDue) =>
    mapInSlices(changes, (change) => createEntry(generation, change), yieldIfDue);

  const createUnreadableEntry = (generation, key, value) => [
    `${getGenerationPrefix(generation)}unreadable/${createId()}`,
    JSON.stringify({ key, value }),
  ];

  /** Writes all of `changes` or none. An unreadable value in their way moves to a new key. */
  async function writeChanges(changes, yieldIfDue) {
    const generation = generations.getCurrentGeneration();
    const entries = new Map(await createEntries(generation, changes, yieldIfDue));
    const nextUnreadableKeys = new Set(unreadableKeys);
    for (const key of [...unreadableKeys].filter((key) => entries.has(key))) {
      const [newKey, value] = createUnreadableEntry(
        generation,
        key,
        await keyValueStore.readValue(key),
      );
      entries.set(newKey, value);
      nextUnreadableKeys.delete(key);
      nextUnreadableKeys.add(newKey);
    }
    await keyValueStore.writeAtomically([...entries]);
    unreadableKeys = nextUnreadableKeys;
  }

  /** Returns the entries that carry the current generation's unreadable values to `generation`. */
  async function copyUnreadableEntries(generation) {
    const entries = [];
    for (const key of [...unreadableKeys].filter((key) => !key.startsWith(DEVICE_PREFIX))) {
      const [{ value }] = await Promise.allSettled([keyValueStore.readValue(key)]);
      entries.push(createUnreadableEntry(generation, key, value));
    }
    return entries;
  }

  /**
   * Writes `records` as a new generation and switches the pointer to it. With `undoCreatedAt`, the
   * generation that was current becomes the undo copy.
   */
  async function writeGeneration(records, { undoCreatedAt, keepsUnreadableRecords } = {}) {
    // After a failed load the pointer may be readable again, and then names the undo copy.
    if (!generations.isPointerLoaded()) {
      await Promise.allSettled([storage.getAllKeys().then(generations.loadPointer)]);
    }
    const generation = createId();
    const puts = COLLECTION_NAMES.filter((name) => !COLLECTIONS[name].isDeviceLocal).flatMap(
      (name) => listRecords(records, name).map((record) => createPut(name, record)),
    );
    const entries = await createEntries(generation, puts);
    if (keepsUnreadableRecords) entries.push(...(await copyUnreadableEntries(generation)));
    await generations.switchGeneration(generation, entries, undoCreatedAt);
  }

  /** Returns the set of image paths that the undo copy refers to. Reads them once per load. */
  async function collectUndoImagePaths() {
    const undoCopy = generations.getUndoCopy();
    if (!undoCopy) return new Set();
    if (!undoImagePaths) {
      const prefix = getGenerationPrefix(undoCopy.generation);
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const paths = new Set();
      await keyValueStore.visitValues(keys, (value) => {
        for (const path of findImagePaths(value)) paths.add(path);
      });
      undoImagePaths = paths;
    }
    return undoImagePaths;
  }

  async function removeUnreadableRecords() {
    await keyValueStore.removeKeys([...unreadableKeys]);
    unreadableKeys = new Set();
  }

  return {
    loadRecords,
    writeChanges,
    writeGeneration,
    removeUnreadableRecords,
    collectUndoImagePaths,
    generations,
    countUnreadableRecords: () => unreadableKeys.size,
    hasUncertainOutcome: keyValueStore.hasUncertainOutcome,
  };
}
