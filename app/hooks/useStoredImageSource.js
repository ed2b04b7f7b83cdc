import { useMemo } from 'react';
import { useServices } from './useServices';

/** Returns the image source of a record's relative image path, or null without a path. */
export function useStoredImageSource(relativePath) {
  const { files } = useServices();
  return useMemo(
    () => (relativePath ? files.getImageSource(files.getDocumentUri(relativePath)) : null),
    [files, relativePath],
  );
}
