import { useEffect, useState } from 'react';

import { useOverlays } from '../../../hooks/useOverlays';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker';
import { useServices } from '../../../hooks/useServices';

/**
 * Holds an unsaved change to the image at the relative path `storedPath`. `uri` is the file of the
 * image that a save would keep, or null. `format` is that of a picked image: 'jpeg' or 'png'.
 */
export function useImageDraft(storedPath, format) {
  const { files } = useServices();
  const { showError } = useOverlays();
  const [{ pickedUri, isRemoved }, setChange] = useState({});
  const { pickPhoto, isLoading } = usePhotoPicker({ format });

  useEffect(() => {
    if (!pickedUri) return undefined;
    return () => {
      files.remove(pickedUri).catch(showError);
    };
  }, [files, pickedUri, showError]);

  const chooseImage = async () => {
    const uri = await pickPhoto();
    if (uri) setChange({ pickedUri: uri });
  };

  const retainedUri = storedPath && !isRemoved ? files.getDocumentUri(storedPath) : null;
  return {
    uri: pickedUri ?? retainedUri,
    pickedUri,
    isRemoved,
    hasChanges: Boolean(pickedUri || isRemoved),
    isLoading,
    chooseImage,
    clearImage: () => setChange({ isRemoved: Boolean(storedPath) }),
  };
}
