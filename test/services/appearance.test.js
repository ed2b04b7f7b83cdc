import { expoModules, turboModules } from './support/nativeModules';

import { processColor } from 'react-native';

import { appearance } from '../../app/services/appearance';

test.each([
  ['dark', 'dark'],
  [null, 'unspecified'],
])('the scheme %s reaches the native module as %s', (scheme, expectedScheme) => {
  appearance.overrideScheme(scheme);
  expect(turboModules.Appearance.setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

test.each([
  ['dark', 'dark'],
  [null, 'system'],
])('the launch scheme %s reaches the native module as %s', async (scheme, expectedScheme) => {
  await appearance.setLaunchScheme(scheme);
  expect(expoModules.NightMode.setSchemeAsync).toHaveBeenCalledWith(expectedScheme);
});

test('the launch scheme needs no native module', async () => {
  const replacedProperty = jest.replaceProperty(globalThis.expo.modules, 'NightMode', undefined);
  await expect(appearance.setLaunchScheme('dark')).resolves.toBeUndefined();
  replacedProperty.restore();
});

test('the root background reaches the native module as a number', async () => {
  await appearance.setRootBackground('#0B0F17');
  expect(expoModules.ExpoSystemUI.setBackgroundColorAsync).toHaveBeenCalledWith(
    processColor('#0B0F17'),
  );
});
