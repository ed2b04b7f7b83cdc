import { createYielder } from '../utils/timeSlices';

// AsyncStorage's multiGet is quadratic in the number of keys of one call.
const READ_BATCH_SIZE = 250;
// iOS rewrites its whole manifest in each call that writes.
const WRITE_BATCH_SIZE = 2000;
const JOURNAL_PREFIX = 'deckle/journal/';
const COMMIT_KEY = 'deckle/commit';
// No stored value is the JSON text `null`, so the journal uses it to record a removal.
const TOMBSTONE = 'null';
const NO_TRANSACTION = 'none';
// iOS keeps a longer value in a file of its own, and all other values in the manifest.
const MAX_INLINE_LENGTH = 1024;

const isStoredInFile = (value) => value?.length > MAX_INLINE_LENGTH;

function splitIntoBatches(items, batchSize) {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/**
 * Adds all-or-nothing writes to `storage`, which is at best atomic for one key. An entry is
 * [key, value], and a null value removes the key. Calls must not overlap.
 *
 * Several entries are first copied to a journal. Writing COMMIT_KEY commits them, and they are
 * then applied to their own keys. Readers overlay a committed journal, so loading never needs a
 * write and works on a full disk.
 */
export function createKeyValueStore(storage, createId) {
  // Lists of entries that must reach storage, in order, before any other write.
  let pendingSteps = [];
  let isOutcomeUncertain = false;

  const readValue = async (key) => (await storage.getItems([key]))[0][1];

  async function writeEntries(entries) {
    const yieldIfDue = createYielder();
    const removedKeys = entries.filter(([, value]) => value === null).map(([key]) => key);
    for (const batch of splitIntoBatches(removedKeys, WRITE_BATCH_SIZE)) {
      await storage.removeItems(batch);
      await yieldIfDue();
    }
    const puts = entries.filter(([, value]) => value !== null);
    for (const batch of splitIntoBatches(puts, WRITE_BATCH_SIZE)) {
      await storage.setItems(batch);
      await yieldIfDue();
    }
  }

  async function flushPendingSteps() {
    while (pendingSteps.length > 0) {
      await writeEntries(pendingSteps[0]);
      pendingSteps.shift();
    }
    isOutcomeUncertain = false;
  }

  /** Call before loading, so that no older step later undoes what the load has read. */
  async function resetPendingSteps() {
    await Promise.allSettled([flushPendingSteps()]);
    pendingSteps = [];
  }

  // iOS keeps the value of a failed write in memory and saves it along with a later write, so a
  // failed write is reverted explicitly.
  async function writeEntry([key, value]) {
    const previousValue = await readValue(key);
    try {
      await writeEntries([[key, value]]);
    } catch (error) {
      const [reading] = await Promise.allSettled([readValue(key)]);
      if (reading.value !== previousValue) {
        pendingSteps = [[[key, previousValue]]];
        isOutcomeUncertain = true;
        await Promise.allSettled([flushPendingSteps()]);
      }
      throw error;
    }
  }

  // On iOS, repeating a failed removal or long write succeeds without saving the manifest. Writing
  // NO_TRANSACTION always saves it, so the journal stays until `entries` are on disk.
  const getApplySteps = (entries, journalKeys) => [
    entries,
    [[COMMIT_KEY, NO_TRANSACTION]],
    [COMMIT_KEY, ...journalKeys].map((key) => [key, null]),
  ];

  /** Writes `stagedEntries`, which no reader sees until `commitEntry` is written after them. */
  async function writeAndCommit(stagedEntries, commitEntry) {
    await flushPendingSteps();
    try {
      await writeEntries(stagedEntries);
      await writeEntry(commitEntry);
    } catch (error) {
      // Keys that remain are unreferenced, and the next start removes them.
      const removals = stagedEntries.map(([key]) => [key, null]);
      if (!isOutcomeUncertain) await Promise.allSettled([writeEntries(removals)]);
      throw error;
    }
  }

  // iOS deletes a value's file before it saves the manifest with the shorter value or the removal.
  const deletesFile = async ([key, value]) =>
    !isStoredInFile(value) && isStoredInFile(await readValue(key));

  async function writeAtomically(entries) {
    if (entries.length === 0) return;
    await flushPendingSteps();
    if (entries.length === 1 && !(await deletesFile(entries[0]))) return writeEntry(entries[0]);
    const transactionId = createId();
    const journalEntries = entries.map(([key, value]) => [
      `${JOURNAL_PREFIX}${transactionId}/${key}`,
      value ?? TOMBSTONE,
    ]);
    await writeAndCommit(journalEntries, [COMMIT_KEY, transactionId]);
    // The change is durable from here on. Steps that fail run again before the next write.
    pendingSteps = getApplySteps(
      entries,
      journalEntries.map(([key]) => key),
    );
    await Promise.allSettled([flushPendingSteps()]);
  }

  /** Removes `keys` without reading them. A failure may leave some of them. */
  async function removeKeys(keys) {
    await flushPendingSteps();
    await writeEntries(keys.map((key) => [key, null]));
  }

  /** Reads a batch, or key by key if that fails. The value of an unreadable key is undefined. */
  async function readBatch(keys) {
    try {
      return await storage.getItems(keys);
    } catch (error) {
      const results = await Promise.allSettled(keys.map(readValue));
      const failureCount = results.filter(({ status }) => status === 'rejected').length;
      if (failureCount > 1 && failureCount === keys.length) throw error;
      return keys.map((key, index) => [key, results[index].value]);
    }
  }

  /** Calls `visitValue(value)` for each of `keys`. The value of an unreadable key is ''. */
  async function visitValues(keys, visitValue) {
    const yieldIfDue = createYielder();
    for (const batch of splitIntoBatches(keys, READ_BATCH_SIZE)) {
      for (const [, value] of await readBatch(batch)) visitValue(value ?? '');
      await yieldIfDue();
    }
  }

  async function readCommittedJournal(allKeys, isLive) {
    const transactionId = await readValue(COMMIT_KEY);
    if (transactionId === null) return { journalKeys: [], entries: [], isCommitted: false };
    const prefix = `${JOURNAL_PREFIX}${transactionId}/`;
    const journalKeys = allKeys.filter((key) => key.startsWith(prefix));
    // Entries of a replaced generation are not read, so Replace recovers from a damaged journal.
    const liveJournalKeys = journalKeys.filter((key) => isLive(key.slice(prefix.length)));
    const entries = [];
    for (const batch of splitIntoBatches(liveJournalKeys, READ_BATCH_SIZE)) {
      for (const [key, value] of await storage.getItems(batch)) {
        if (value === null) throw new Error(`Journal key ${key} has no value`);
        entries.push([key.slice(prefix.length), value === TOMBSTONE ? null : value]);
      }
    }
    return { journalKeys, entries, isCommitted: true };
  }

  /**
   * Returns `values`, a map of those of `allKeys` that `isLive` accepts, and `staleKeys`, all other keys
   * that no committed transaction needs.
   */
  async function readAll(allKeys, isLive, yieldIfDue) {
    const journal = await readCommittedJournal(allKeys, isLive);
    const values = new Map();
    const liveKeys = [];
    const staleKeys = [];
    const reservedKeys = new Set([COMMIT_KEY, ...journal.journalKeys]);
    for (const key of allKeys) {
      if (isLive(key)) liveKeys.push(key);
      else if (!reservedKeys.has(key)) staleKeys.push(key);
    }
    for (const batch of splitIntoBatches(liveKeys, READ_BATCH_SIZE)) {
      for (const [key, value] of await readBatch(batch)) values.set(key, value);
      await yieldIfDue();
    }
    for (const [key, value] of journal.entries) {
      if (value === null) values.delete(key);
      else values.set(key, value);
    }
    if (journal.isCommitted) pendingSteps = getApplySteps(journal.entries, journal.journalKeys);
    return { values, staleKeys };
  }

  return {
    readValue,
    readAll,
    visitValues,
    writeAtomically,
    writeAndCommit,
    resetPendingSteps,
    removeKeys,
    /** True while a rejected write may still be in storage because reverting it failed too. */
    hasUncertainOutcome: () => isOutcomeUncertain,
  };
}
