import { useEffect, useState } from 'react';

import { useOverlays } from '../../../hooks/useOverlays';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker';
import { useServices } from '../../../hooks/useServices';
import { useStoredImageSource } from '../../../hooks/useStoredImageSource';

/**
 * Holds an unsaved change to the profile photo at the relative path `storedPhotoUri`.
 * `saveOptions` is the second argument of the store's `saveProfile`.
 */
export function usePhotoDraft(storedPhotoUri) {
  const { files } = useServices();
  const { showError } = useOverlays();
  const storedSource = useStoredImageSource(storedPhotoUri);
  const [saveOptions, setSaveOptions] = useState({});
  const { pickPhoto, isLoading } = usePhotoPicker();
  const { imageUri, removePhoto } = saveOptions;

  useEffect(() => {
    if (!imageUri) return undefined;
    return () => {
      files.remove(imageUri).catch(showError);
    };
  }, [files, imageUri, showError]);

  const choosePhoto = async () => {
    const pickedUri = await pickPhoto();
    if (pickedUri) setSaveOptions({ imageUri: pickedUri });
  };

  const retainedSource = removePhoto ? null : storedSource;
  return {
    source: imageUri ? files.getImageSource(imageUri) : retainedSource,
    saveOptions,
    hasChanges: Boolean(imageUri || removePhoto),
    isLoading,
    choosePhoto,
    clearPhoto: () => setSaveOptions({ removePhoto: Boolean(storedPhotoUri) }),
  };
}
