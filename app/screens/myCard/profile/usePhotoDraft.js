import { useEffect, useState } from 'react';

import { useOverlays } from '../../../hooks/useOverlays';
import { useServices } from '../../../hooks/useServices';
import { useStoredImageSource } from '../../../hooks/useStoredImageSource';

// The card shows the photo at up to 84 points, so this covers a 3x screen with a wide margin.
const MAX_PHOTO_SIDE_PIXELS = 720;
const UNREADABLE_PHOTO_MESSAGE = 'That photo couldn’t be opened. Choose another one.';

/**
 * Holds an unsaved change to the profile photo at the relative path `storedPhotoUri`.
 * `saveOptions` is the second argument of the store's `saveProfile`.
 */
export function usePhotoDraft(storedPhotoUri) {
  const { files, imageManipulator, imagePicker } = useServices();
  const { showError } = useOverlays();
  const storedSource = useStoredImageSource(storedPhotoUri);
  const [saveOptions, setSaveOptions] = useState({});
  const [isLoading, setIsLoading] = useState(false);
  const { imageUri, removePhoto } = saveOptions;

  useEffect(() => {
    if (!imageUri) return undefined;
    return () => {
      files.remove(imageUri).catch(showError);
    };
  }, [files, imageUri, showError]);

  const choosePhoto = async () => {
    const [pickedUri] = await imagePicker.pickImages({ allowsMultiple: false });
    if (!pickedUri) return;
    setIsLoading(true);
    try {
      const image = await imageManipulator.transformImage(pickedUri, {
        maxSide: MAX_PHOTO_SIDE_PIXELS,
      });
      setSaveOptions({ imageUri: image.uri });
    } catch (error) {
      throw new Error(UNREADABLE_PHOTO_MESSAGE, { cause: error });
    } finally {
      setIsLoading(false);
      await files.remove(pickedUri);
    }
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
