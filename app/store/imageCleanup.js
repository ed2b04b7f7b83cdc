import { COLLECTIONS, collectImagePaths, isSingleton, listRecords } from '../records/collections';

/** Returns the image paths of the `records` that `changes` overwrite or delete. */
export function listPreviousImagePaths(records, changes) {
  const changedIds = new Set(changes.map(({ id }) => id));
  const paths = [];
  for (const name of new Set(changes.map(({ collection }) => collection))) {
    for (const record of listRecords(records, name)) {
      if (!isSingleton(name) && !changedIds.has(record.id)) continue;
      for (const field of COLLECTIONS[name].imageFields) {
        if (record[field]) paths.push(record[field]);
      }
    }
  }
  return paths;
}

/** Finds and removes the stored images that neither `records` nor the undo copy refer to. */
export function createImageCleanup({ imageStorage, recordStorage }) {
  async function selectUnreferencedPaths(records, paths) {
    if (paths.length === 0) return [];
    const usedPaths = collectImagePaths(records);
    const unusedPaths = paths.filter((path) => !usedPaths.has(path));
    if (unusedPaths.length === 0) return [];
    const undoPaths = await recordStorage.collectUndoImagePaths();
    return unusedPaths.filter((path) => !undoPaths.has(path));
  }

  const listUnreferencedPaths = async (records) =>
    selectUnreferencedPaths(records, await imageStorage.listImagePaths());

  /** Considers `paths`, or without them every stored image. */
  async function removeUnreferencedImages(records, paths) {
    const candidatePaths = paths ?? (await imageStorage.listImagePaths());
    await imageStorage.removeImages(await selectUnreferencedPaths(records, candidatePaths));
  }

  return { listUnreferencedPaths, removeUnreferencedImages };
}
