import { createSharedFileUri } from '../utils/cacheDirectories';
import { useServices } from './useServices';

/** Returns a function that writes `text` to a temporary file and opens the share sheet for it. */
export function useTextFileSharing() {
  const { device, files, sharing } = useServices();

  return async ({ fileName, text, mimeType }) => {
    const uri = createSharedFileUri({ device, files }, fileName);
    await files.writeText(uri, text);
    await sharing.shareFile(uri, { mimeType, title: fileName });
  };
}
