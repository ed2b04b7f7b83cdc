import { files } from '../../../app/services/files';

/** Creates the file that a native module would leave at `relativePath` in the cache. */
export const createCacheFile = async (relativePath, text = 'content') => {
  const uri = files.getCacheUri(relativePath);
  await files.writeText(uri, text);
  return uri;
};
