import { pick, releaseSecureAccess } from '@react-native-documents/picker';

import { TEMPORARY_DIRECTORY } from '../utils/cacheDirectories';
import { device } from './device';
import { awaitDocument } from './documentDialogs';
import { files } from './files';

async function copyToTemporaryDirectory({ uri, size }) {
  const temporaryUri = files.getCacheUri(`${TEMPORARY_DIRECTORY}/${device.createUuid()}`);
  try {
    await files.copy(uri, temporaryUri);
    // On Android, expo-file-system copies no bytes from a provider that answers with a pipe.
    if (size !== 0 && (await files.getSize(temporaryUri)) === 0) {
      throw new Error(`The copy of a document of size ${size} is empty`);
    }
    return temporaryUri;
  } catch (error) {
    await files.remove(temporaryUri);
    throw error;
  }
}

export const documentPicker = {
  /**
   * Resolves to the URI of a temporary copy, or to null when the user cancels. `checkSize` gets
   * the byte count before the copy, if the provider reports one, and throws to refuse the file.
   */
  pickFile: async ({ checkSize } = {}) => {
    // In 'open' mode the system makes no copy of its own. Every type is offered, because Android
    // may label a JSON file as application/octet-stream.
    const document = await awaitDocument(pick({ mode: 'open' }));
    if (!document) return null;
    try {
      if (typeof document.size === 'number') checkSize?.(document.size);
      return await copyToTemporaryDirectory(document);
    } finally {
      await releaseSecureAccess([document.uri]);
    }
  },
};
