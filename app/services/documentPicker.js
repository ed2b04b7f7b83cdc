import { getDocumentAsync } from 'expo-document-picker';

import { files } from './files';
import { moveToTemporaryDirectory } from './temporaryFiles';

export const documentPicker = {
  pickFile: async () => {
    // Android may label a JSON file as application/octet-stream, so every type is offered.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*' });
    if (canceled) return null;
    const uri = await moveToTemporaryDirectory(assets[0].uri);
    // The size of the copy, because an Android document provider may report none.
    return { uri, name: assets[0].name, size: await files.getSize(uri) };
  },
};
