import { getStringAsync, setStringAsync } from 'expo-clipboard';

export const clipboard = {
  copyText: (text) => setStringAsync(text),
  /** Resolves to '' when the clipboard holds no text, or the user denies pasting on iOS. */
  readText: () => getStringAsync(),
};
