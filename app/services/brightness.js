import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';

/** Levels are from 0 to 1. On Android they apply to the app's window, which needs no permission. */
export const brightness = {
  getLevel: () => getBrightnessAsync(),
  setLevel: (level) => setBrightnessAsync(level),
  /** Setting `level` on Android would keep the window from following the system's brightness. */
  restoreLevel: (level) =>
    Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(level),
};
