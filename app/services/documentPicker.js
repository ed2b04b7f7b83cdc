import { getDocumentAsync } from 'expo-document-picker';

import { moveToTemporaryDirectory } from './temporaryFiles';

export const documentPicker = {
  /** Resolves to the URI of a temporary copy, or to null when the user cancels. */
  pickFile: async () => {
    // Android may label a JSON file as application/octet-stream, so every type is offered.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*' });
    return canceled ? null : moveToTemporaryDirectory(assets[0].uri);
  },
};
