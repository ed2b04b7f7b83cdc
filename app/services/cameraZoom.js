import { Platform } from 'react-native';

/**
 * expo-camera's `zoom` setting, and the least magnification that it gives. The setting is relative
 * to the phone's maximum zoom, which the library does not report.
 *
 * iOS magnifies by `maximum ** setting`: 1.5 to 2.2 for a maximum from 16 to 190. Android magnifies
 * by `maximum * setting`, so no setting suits both a maximum of 4 and one of 30.
 */
export const CAMERA_ZOOM = Platform.select({
  ios: { setting: 0.15, minFactor: 1.5 },
  default: { setting: 0, minFactor: 1 },
});
