import { z } from 'zod';

import { applyChanges, createPut } from '../records/changes';
import {
  BACKUP_COLLECTION_NAMES,
  COLLECTIONS,
  createEmptyRecords,
  listRecords,
} from '../records/collections';
import { DataError } from '../records/DataError';
import { serializeRecord } from '../records/serializeRecord';
import { createKeyValueStore } from './keyValueStore';

const SCHEMA_VERSION = 1;
const KEY_PREFIX = 'deckle/';
const POINTER_KEY = `${KEY_PREFIX}pointer`;
const DEVICE_PREFIX = `${KEY_PREFIX}device/`;

const pointerSchema = z.object({ schemaVersion: z.int(), generation: z.string().min(1) });

const getGenerationPrefix = (generation) => `${KEY_PREFIX}${generation}/`;
const createPointerEntry = (generation) => [
  POINTER_KEY,
  JSON.stringify({ schemaVersion: SCHEMA_VERSION, generation }),
];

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
    return createPut(collection, COLLECTIONS[collection].schema.parse(JSON.parse(value)));
  } catch {
    return null;
  }
}

/** Stores one record per key, under the generation that the pointer key names. */
export function createRecordStorage({ storage, device }) {
  const keyValueStore = createKeyValueStore(storage, () => device.createUuid());
  let generation = null;
  let unreadableKeys = new Set();
  let staleKeys = [];

  async function readGeneration() {
    const value = await keyValueStore.readValue(POINTER_KEY);
    if (value === null) {
      if ((await storage.getAllKeys()).some((key) => key.startsWith(KEY_PREFIX))) {
        throw new Error(`Storage holds records but no ${POINTER_KEY} key`);
      }
      const firstGeneration = device.createUuid();
      await keyValueStore.writeAtomically([createPointerEntry(firstGeneration)]);
      return firstGeneration;
    }
    const pointer = pointerSchema.parse(JSON.parse(value));
    if (pointer.schemaVersion > SCHEMA_VERSION) {
      throw new DataError(
        'newerSchema',
        'Your data was saved by a newer version of Deckle. Update the app to open it.',
      );
    }
    return pointer.generation;
  }

  async function loadRecords() {
    await keyValueStore.resetPendingSteps();
    generation = await readGeneration();
    const prefix = getGenerationPrefix(generation);
    const snapshot = await keyValueStore.readAll(
      (key) => key.startsWith(prefix) || key.startsWith(DEVICE_PREFIX),
    );
    staleKeys = snapshot.staleKeys.filter(
      (key) => key.startsWith(KEY_PREFIX) && key !== POINTER_KEY,
    );
    unreadableKeys = new Set();
    const puts = [];
    snapshot.values.forEach((value, key) => {
      const put = parseEntry(key, value);
      if (put) puts.push(put);
      else unreadableKeys.add(key);
    });
    const emptyRecords = createEmptyRecords();
    return { ...emptyRecords, ...applyChanges(emptyRecords, puts) };
  }

  /** Writes all of `changes` or none. An unreadable value in their way moves to a new key. */
  async function writeChanges(changes) {
    const entries = new Map(changes.map((change) => createEntry(generation, change)));
    const nextUnreadableKeys = new Set(unreadableKeys);
    for (const key of [...unreadableKeys].filter((key) => entries.has(key))) {
      const newKey = `${getGenerationPrefix(generation)}unreadable/${device.createUuid()}`;
      entries.set(newKey, JSON.stringify({ key, value: await keyValueStore.readValue(key) }));
      nextUnreadableKeys.delete(key);
      nextUnreadableKeys.add(newKey);
    }
    await keyValueStore.writeAtomically([...entries]);
    unreadableKeys = nextUnreadableKeys;
  }

  /** Writes `records` as a new generation and switches the pointer to it. */
  async function writeGeneration(records) {
    const nextGeneration = device.createUuid();
    const entries = BACKUP_COLLECTION_NAMES.flatMap((name) =>
      listRecords(records, name).map((record) =>
        createEntry(nextGeneration, createPut(name, record)),
      ),
    );
    await keyValueStore.writeBehindSwitch(entries, createPointerEntry(nextGeneration));
  }

  async function removeUnreadableRecords() {
    await keyValueStore.removeKeys([...unreadableKeys]);
    unreadableKeys = new Set();
  }

  /** Removes the earlier generations and abandoned journals that the last load found. */
  async function removeStaleKeys() {
    await keyValueStore.removeKeys(staleKeys);
    staleKeys = [];
  }

  return {
    loadRecords,
    writeChanges,
    writeGeneration,
    removeUnreadableRecords,
    removeStaleKeys,
    countUnreadableRecords: () => unreadableKeys.size,
    hasUncertainOutcome: keyValueStore.hasUncertainOutcome,
  };
}
