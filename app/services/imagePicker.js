import { launchImageLibraryAsync } from 'expo-image-picker';

import { moveToTemporaryDirectory } from './temporaryFiles';

export const imagePicker = {
  pickImages: async ({ allowsMultiple = false } = {}) => {
    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: allowsMultiple,
    });
    if (canceled) return [];
    // Android returns an item of unknown type uncopied, as the URI of the user's original.
    const images = assets.filter(({ type }) => type === 'image');
    return Promise.all(images.map(({ uri }) => moveToTemporaryDirectory(uri)));
  },
};
