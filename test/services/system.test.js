import { expoModules } from './support/nativeModules';

import { AccessibilityInfo, Linking, Platform } from 'react-native';

import { haptics } from '../../app/services/haptics';
import { linking } from '../../app/services/linking';
import { screenReader } from '../../app/services/screenReader';
import { sharing } from '../../app/services/sharing';
import { createSplashScreen } from '../../app/services/splashScreen';

test('sharing passes the MIME type and the title', async () => {
  await sharing.shareFile('file:///a.pdf', { mimeType: 'application/pdf', title: 'CV' });
  expect(expoModules.ExpoSharing.shareAsync).toHaveBeenCalledWith('file:///a.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'CV',
  });
});

test.each([
  ['signalSelection', 'selectionAsync', []],
  ['signalSuccess', 'notificationAsync', ['success']],
  ['signalImpact', 'impactAsync', ['light']],
])('haptics.%s calls %s', (methodName, nativeMethodName, expectedArguments) => {
  haptics[methodName]();
  expect(expoModules.ExpoHaptics[nativeMethodName]).toHaveBeenCalledWith(...expectedArguments);
});

test('screenReader.moveFocus sends a focus event to the view', () => {
  const hostView = {};
  screenReader.moveFocus(hostView);
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(hostView, 'focus');
});

describe('splashScreen', () => {
  const { hide, preventAutoHideAsync } = expoModules.ExpoSplashScreen;

  test('stays up once it is created', () => {
    createSplashScreen();
    expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  });

  test('hides on request', async () => {
    await createSplashScreen().hide();
    expect(hide).toHaveBeenCalledTimes(1);
  });
});

describe('linking', () => {
  test("a maps URL uses the platform's scheme and keeps the address as text", () => {
    const prefix = Platform.select({ ios: 'maps:?q=', android: 'geo:0,0?q=' });
    expect(linking.getMapsUrl('1 A&B St #2')).toBe(`${prefix}1%20A%26B%20St%20%232`);
  });

  test('rejects when no app opens the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No activity'));
    await expect(linking.openUrl('tel:1')).rejects.toThrow('No activity');
  });

  test('opens the settings of the app', async () => {
    await linking.openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
