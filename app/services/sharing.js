import { shareAsync } from 'expo-sharing';

export const sharing = {
  /** Resolves when the share sheet closes, whether or not the user chose a destination. */
  shareFile: (uri, { mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),
};
