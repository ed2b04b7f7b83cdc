import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export const appearance = {
  /** Applies 'light' or 'dark' to native pickers and the iOS keyboard. Null follows the system. */
  overrideScheme: (scheme) => Appearance.setColorScheme(scheme ?? 'unspecified'),
  /** The root view shows during screen transitions and behind the keyboard. */
  setRootBackground: (color) => setBackgroundColorAsync(color),
};
