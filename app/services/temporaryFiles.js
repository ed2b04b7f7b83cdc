import { Paths } from 'expo-file-system';

import { TEMPORARY_DIRECTORY } from '../utils/cacheDirectories';
import { files } from './files';

/**
 * Moves a library's output file out of that library's cache directory and into the one that the
 * store empties at every start, so that a crash leaves no photo or document behind.
 */
export const moveToTemporaryDirectory = async (uri) => {
  const temporaryUri = files.getCacheUri(`${TEMPORARY_DIRECTORY}/${Paths.basename(uri)}`);
  await files.move(uri, temporaryUri);
  return temporaryUri;
};
