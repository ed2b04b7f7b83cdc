import { COLLECTIONS, collectImagePaths, isSingleton, listRecords } from '../records/collections';

/** Returns the image paths that `changes` take from `records`. */
export function listPreviousImagePaths(records, changes) {
  const paths = [];
  for (const name of new Set(changes.map(({ collection }) => collection))) {
    const ownChanges = changes.filter(({ collection }) => collection === name);
    const nextRecords = new Map(ownChanges.map(({ id, record }) => [id, record]));
    const getChangeId = (record) => (isSingleton(name) ? undefined : record.id);
    const isChanged = isSingleton(name) ? () => true : ({ id }) => nextRecords.has(id);
    for (const record of listRecords(records, name).filter(isChanged)) {
      const nextRecord = nextRecords.get(getChangeId(record));
      for (const field of COLLECTIONS[name].imageFields) {
        if (record[field] && record[field] !== nextRecord?.[field]) paths.push(record[field]);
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
