import { pick, releaseSecureAccess } from '@react-native-documents/picker';
import { copyAsync, makeDirectoryAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { TEMPORARY_DIRECTORY } from '../utils/cacheDirectories';
import { device } from './device';
import { awaitDocument } from './documentDialogs';
import { files } from './files';

const TEMPORARY_DIRECTORY_URI = files.getCacheUri(TEMPORARY_DIRECTORY);

/** `File.copy` copies no bytes from a provider that answers with a pipe. `copyAsync` streams. */
async function copyContentUri(fromUri, toUri) {
  await makeDirectoryAsync(TEMPORARY_DIRECTORY_URI, { intermediates: true });
  await copyAsync({ from: fromUri, to: toUri });
}

export async function copyToTemporaryDirectory(uri) {
  const temporaryUri = `${TEMPORARY_DIRECTORY_URI}/${device.createUuid()}`;
  try {
    if (Platform.OS === 'android') await copyContentUri(uri, temporaryUri);
    else await files.copy(uri, temporaryUri);
    return temporaryUri;
  } catch (error) {
    await files.remove(temporaryUri);
    throw error;
  }
}

export const documentPicker = {
  /**
   * Resolves to { uri, name }, or to null when the user cancels. `uri` is a temporary copy, and
   * `name` may be null. `checkSize` gets the byte count before the copy, if the provider reports
   * one, and throws to refuse the file.
   */
  pickFile: async ({ checkSize } = {}) => {
    // In 'open' mode the system makes no copy of its own. Every type is offered, because Android
    // may label a JSON file as application/octet-stream.
    const pickedFile = await awaitDocument(pick({ mode: 'open' }));
    if (!pickedFile) return null;
    try {
      if (typeof pickedFile.size === 'number') checkSize?.(pickedFile.size);
      return { uri: await copyToTemporaryDirectory(pickedFile.uri), name: pickedFile.name };
    } finally {
      await releaseSecureAccess([pickedFile.uri]);
    }
  },
};
