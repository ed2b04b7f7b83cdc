import { launchImageLibraryAsync } from 'expo-image-picker';

import { moveToTemporaryDirectory } from './temporaryFiles';

export const imagePicker = {
  pickImages: async ({ allowsMultiple = false } = {}) => {
    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      // With any other values, the picker decodes the full-size photo to re-encode it.
      quality: 1,
      preferredAssetRepresentationMode: 'current',
      allowsMultipleSelection: allowsMultiple,
    });
    if (canceled) return [];
    // Android returns an item of unknown type uncopied, as the URI of the user's original.
    const images = assets.filter(({ type }) => type === 'image');
    return Promise.all(images.map(({ uri }) => moveToTemporaryDirectory(uri)));
  },
};
