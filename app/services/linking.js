import { Linking, Platform } from 'react-native';

const MAPS_URL_PREFIX = Platform.select({ ios: 'maps:?q=', android: 'geo:0,0?q=' });

export const linking = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  getMapsUrl: (address) => MAPS_URL_PREFIX + encodeURIComponent(address),
};
