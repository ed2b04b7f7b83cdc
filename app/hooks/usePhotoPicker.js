import { useState } from 'react';
import { useServices } from './useServices';

// A photo is at most 84 points wide on a card and 90 on paper, so this covers a 3x screen and print.
const MAX_PHOTO_SIDE_PIXELS = 720;
const UNREADABLE_PHOTO_MESSAGE = 'That photo couldn’t be opened. Choose another one.';

/**
 * Returns { pickPhoto, isLoading }. `pickPhoto` resolves to the URI of a downscaled temporary image
 * that the caller deletes, or to null when the user cancels. The `format` 'png' keeps transparency.
 */
export function usePhotoPicker({ format = 'jpeg' } = {}) {
  const { files, imageManipulator, imagePicker } = useServices();
  const [isLoading, setIsLoading] = useState(false);

  const pickPhoto = async () => {
    const [pickedUri] = await imagePicker.pickImages({ allowsMultiple: false });
    if (!pickedUri) return null;
    setIsLoading(true);
    try {
      const image = await imageManipulator.transformImage(pickedUri, {
        maxSide: MAX_PHOTO_SIDE_PIXELS,
        format,
      });
      return image.uri;
    } catch (error) {
      throw new Error(UNREADABLE_PHOTO_MESSAGE, { cause: error });
    } finally {
      setIsLoading(false);
      await files.remove(pickedUri);
    }
  };

  return { pickPhoto, isLoading };
}
