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

test('the root background reaches the native module as a number', async () => {
  await appearance.setRootBackground('#0B0F17');
  expect(expoModules.ExpoSystemUI.setBackgroundColorAsync).toHaveBeenCalledWith(
    processColor('#0B0F17'),
  );
});
