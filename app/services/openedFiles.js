import { getInfoAsync } from 'expo-file-system/legacy';
import { Linking, Platform } from 'react-native';

import { copyToTemporaryDirectory } from './documentPicker';
import { files } from './files';

// Other URLs, such as those of the development client, are not files.
const FILE_SCHEME = Platform.select({ ios: 'file:', android: 'content:' });

let takenInitialUrl = null;

const getSize = async (uri) =>
  Platform.OS === 'android' ? (await getInfoAsync(uri)).size : files.getSize(uri);

export const openedFiles = {
  /** Calls `listener(uri)` for each file that another app opens, even if that started Deckle. */
  subscribe(listener) {
    const handleUrl = (url) => url?.startsWith(FILE_SCHEME) && listener(url);
    Linking.getInitialURL().then((url) => {
      if (url !== takenInitialUrl) handleUrl(url);
      takenInitialUrl = url;
    });
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  },

  /** Resolves to the URI of a temporary copy. `checkSize` throws to refuse the file before that. */
  async takeFile(uri, { checkSize }) {
    try {
      checkSize(await getSize(uri));
      return await copyToTemporaryDirectory(uri);
    } finally {
      // iOS hands over a copy in the app's Inbox directory, and never deletes it.
      const isInboxCopy = Platform.OS === 'ios' && /Inbox\/[^/]+$/.test(uri);
      if (isInboxCopy) await Promise.allSettled([files.remove(uri)]);
    }
  },
};
