import {
  createInactiveGenerationsEntry,
  createPointerEntry,
  getGenerationPrefix,
  getKeyGeneration,
  INACTIVE_GENERATIONS_KEY,
  KEY_PREFIX,
  POINTER_KEY,
  resolvePointer,
} from './generationPointer';

const UNDO_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

const getExpiryTimeMs = (undoCopy) => Date.parse(undoCopy.createdAt) + UNDO_LIFETIME_MS;

/** Tracks which generation is current and which is the undo copy, and removes all others. */
export function createGenerations(keyValueStore, createId) {
  /** @type {import('./generationPointer').Pointer | null} */
  let pointer = null;
  let isPointerStored = false;
  let staleKeys = [];

  /** Changes the pointer in memory. `repairStorage` stores it. */
  function updatePointer(changes) {
    pointer = { ...pointer, ...changes };
    isPointerStored = false;
  }

  async function loadPointer(allKeys) {
    const resolution = await resolvePointer(keyValueStore, allKeys, createId);
    pointer = resolution.pointer;
    isPointerStored = !resolution.isRecovered;
    if (pointer.undoCopy && getExpiryTimeMs(pointer.undoCopy) <= Date.now()) {
      updatePointer({ undoCopy: undefined });
    }
  }

  /** `otherKeys` are all keys that the current records do not need. */
  function findStaleKeys(otherKeys) {
    const { undoCopy, keptGenerations = [] } = pointer;
    const keptPrefixes = [
      POINTER_KEY,
      INACTIVE_GENERATIONS_KEY,
      ...[...keptGenerations, ...(undoCopy ? [undoCopy.generation] : [])].map(getGenerationPrefix),
    ];
    staleKeys = otherKeys.filter(
      (key) => key.startsWith(KEY_PREFIX) && !keptPrefixes.some((prefix) => key.startsWith(prefix)),
    );
  }

  /** Marks the generations of `staleKeys` and `addedGenerations` as never to be recovered. */
  async function markInactiveGenerations(addedGenerations, undoCopy) {
    const generations = new Set([...staleKeys.map(getKeyGeneration), ...addedGenerations]);
    // An abandoned journal names the current generation, and some keys name none.
    const incomplete = [...generations].filter((name) => name && name !== pointer?.generation);
    const [key, value] = createInactiveGenerationsEntry(pointer?.generation, incomplete, undoCopy);
    if (value !== (await keyValueStore.readValue(key))) {
      await keyValueStore.writeAtomically([[key, value]]);
    }
  }

  /**
   * Writes `entries` to `generation` and makes it current. With `undoCreatedAt`, the generation
   * that was current becomes the undo copy. A load must follow.
   */
  async function switchGeneration(generation, entries, undoCreatedAt) {
    const { generation: previous, undoCopy, keepsUnreferencedImages } = pointer ?? {};
    const isUndo = generation === undoCopy?.generation;
    await markInactiveGenerations([generation], isUndo ? undefined : undoCopy);
    const nextPointer = { generation, replacedGeneration: previous, keepsUnreferencedImages };
    if (undoCreatedAt && previous) {
      nextPointer.undoCopy = { generation: previous, createdAt: undoCreatedAt };
    }
    await keyValueStore.writeAndCommit(entries, createPointerEntry(nextPointer));
  }

  /** Stores a changed pointer, and removes the stale generations and abandoned journals. */
  async function repairStorage() {
    if (!isPointerStored) await keyValueStore.writeAtomically([createPointerEntry(pointer)]);
    isPointerStored = true;
    await markInactiveGenerations([], pointer.undoCopy);
    await keyValueStore.removeKeys(staleKeys);
    staleKeys = [];
    await markInactiveGenerations([], pointer.undoCopy);
  }

  /** Returns { generation, createdAt, expiresAt }, or null. */
  function getUndoCopy() {
    const { undoCopy } = pointer;
    if (!undoCopy) return null;
    return { ...undoCopy, expiresAt: new Date(getExpiryTimeMs(undoCopy)).toISOString() };
  }

  return {
    loadPointer,
    findStaleKeys,
    switchGeneration,
    repairStorage,
    getUndoCopy,
    isPointerLoaded: () => pointer !== null,
    getCurrentGeneration: () => pointer.generation,
    /** A load must follow. */
    discardUndoCopy: () =>
      keyValueStore.writeAtomically([createPointerEntry({ ...pointer, undoCopy: undefined })]),
    keepsUnreferencedImages: () => Boolean(pointer.keepsUnreferencedImages),
    releaseUnreferencedImages: () => updatePointer({ keepsUnreferencedImages: false }),
  };
}
