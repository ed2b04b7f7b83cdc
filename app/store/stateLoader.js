import { convertToDataError } from '../records/DataError';
import { SHARED_DIRECTORY, TEMPORARY_DIRECTORY } from '../utils/cacheDirectories';
import { removeMissingEventTags } from './actions/tags';

const CACHE_DIRECTORIES = [SHARED_DIRECTORY, TEMPORARY_DIRECTORY];
const LOAD_FAILED_MESSAGE =
  'Nothing was changed or deleted. Try again, restart your phone, or restore a backup.';

/** Returns `load()`, which reads storage into the state and then removes what nothing needs. */
export function createStateLoader({ files, recordStorage, imageCleanup, getState, setState }) {
  const { generations } = recordStorage;

  /** Returns the images whose records were lost along with the pointer. */
  async function listRecoveredImagePaths(records) {
    // Any unreferenced image may belong to an unreadable record.
    if (!generations.keepsUnreferencedImages() || recordStorage.countUnreadableRecords() > 0)
      return [];
    const paths = await imageCleanup.listUnreferencedPaths(records);
    if (paths.length === 0) generations.releaseUnreferencedImages();
    return paths;
  }

  async function readState() {
    try {
      const records = removeMissingEventTags(await recordStorage.loadRecords());
      return {
        ...records,
        status: 'ready',
        loadError: null,
        unreadableRecordCount: recordStorage.countUnreadableRecords(),
        undoCopy: generations.getUndoCopy(),
        recoveredImagePaths: await listRecoveredImagePaths(records).catch(() => []),
      };
    } catch (error) {
      const loadError = convertToDataError(error, 'loadFailed', LOAD_FAILED_MESSAGE);
      return { status: 'failed', loadError };
    }
  }

  const removeCacheDirectories = () =>
    Promise.allSettled(
      CACHE_DIRECTORIES.map((directory) => files.remove(files.getCacheUri(directory))),
    );

  async function removeUnreferencedData(state) {
    // The stored pointer must drop an expired undo copy before its images are removed.
    await generations.repairStorage();
    if (state.unreadableRecordCount > 0 || generations.keepsUnreferencedImages()) return;
    await imageCleanup.removeUnreferencedImages(state);
  }

  return async function load() {
    const state = await readState();
    // Screens create temporary files as soon as the state is ready, so these go first.
    if (state.status === 'ready' && getState().status !== 'ready') await removeCacheDirectories();
    setState(state);
    if (state.status !== 'ready' || recordStorage.hasUncertainOutcome()) return;
    // The next start repeats a step that fails.
    await Promise.allSettled([removeUnreferencedData(state)]);
  };
}
