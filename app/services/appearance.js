import { requireOptionalNativeModule } from 'expo';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export const appearance = {
  /** Applies 'light' or 'dark' to native pickers and the iOS keyboard. Null follows the system. */
  overrideScheme: (scheme) => Appearance.setColorScheme(scheme ?? 'unspecified'),
  /**
   * Stores the scheme of later splash screens, through modules/night-mode. iOS has no such
   * setting, so the module is absent there.
   */
  setLaunchScheme: async (scheme) => {
    await requireOptionalNativeModule('NightMode')?.setSchemeAsync(scheme ?? 'system');
  },
  /** The root view shows during screen transitions and behind the keyboard. */
  setRootBackground: (color) => setBackgroundColorAsync(color),
};
