const MAX_INLINE_LENGTH = 1024;
const IN_FILE = Symbol('in file');

export const createIosDisk = () => ({ manifest: new Map(), files: new Map() });

/**
 * One process's AsyncStorage on `disk`, with the order of writes of RNCAsyncStorage.mm. Short
 * values are in a manifest, which is saved only by a call that changes it. Each long value has a
 * file. `canWrite(operation)` decides whether a 'manifest', 'file' or 'removal' reaches the disk.
 */
export function createIosStorage(disk, canWrite = () => true) {
  const manifest = new Map(disk.manifest);
  const cache = new Map();

  function removeFile(key) {
    if (manifest.get(key) !== IN_FILE) return;
    cache.delete(key);
    if (canWrite('removal')) disk.files.delete(key);
  }

  function saveManifest() {
    if (!canWrite('manifest')) throw new Error('Failed to write manifest file.');
    disk.manifest = new Map(manifest);
  }

  function readValue(key) {
    if (manifest.get(key) !== IN_FILE) return manifest.get(key) ?? null;
    const value = cache.get(key) ?? disk.files.get(key) ?? null;
    if (value === null) manifest.delete(key);
    return value;
  }

  async function setItems(entries) {
    let isManifestChanged = false;
    let hasFailedFile = false;
    for (const [key, value] of entries) {
      if (value.length <= MAX_INLINE_LENGTH) {
        removeFile(key);
        manifest.set(key, value);
        isManifestChanged = true;
        continue;
      }
      cache.set(key, value);
      if (canWrite('file')) {
        disk.files.set(key, value);
        isManifestChanged ||= manifest.get(key) !== IN_FILE;
        manifest.set(key, IN_FILE);
      } else {
        hasFailedFile = true;
      }
    }
    if (isManifestChanged) saveManifest();
    if (hasFailedFile) throw new Error('Failed to write value.');
  }

  async function removeItems(keys) {
    keys.forEach(removeFile);
    if (keys.filter((key) => manifest.delete(key)).length > 0) saveManifest();
  }

  return {
    getAllKeys: async () => [...manifest.keys()],
    getItems: async (keys) => keys.map((key) => [key, readValue(key)]),
    setItems,
    removeItems,
  };
}
