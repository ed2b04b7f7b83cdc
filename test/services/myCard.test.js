import { expoModules } from './support/nativeModules';

import { NativeModules, Platform } from 'react-native';

import { brightness } from '../../app/services/brightness';
import { files } from '../../app/services/files';
import { keepAwake } from '../../app/services/keepAwake';
import { createShortcuts } from '../../app/services/shortcuts';
import { viewCapture } from '../../app/services/viewCapture';

const { ExpoBrightness, ExpoKeepAwake, ExpoQuickActions } = expoModules;

test('brightness sets the level of the window', async () => {
  await brightness.setLevel(1);
  expect(ExpoBrightness.setBrightnessAsync).toHaveBeenCalledWith(1);
});

test('brightness returns to the earlier level on iOS and to the system on Android', async () => {
  await brightness.restoreLevel(0.4);
  expect([
    ExpoBrightness.setBrightnessAsync.mock.calls,
    ExpoBrightness.restoreSystemBrightnessAsync.mock.calls,
  ]).toEqual(Platform.select({ ios: [[[0.4]], []], android: [[], [[]]] }));
});

test('keepAwake releases the tag that it activated', async () => {
  await keepAwake.activate();
  await keepAwake.deactivate();
  expect(ExpoKeepAwake.deactivate.mock.calls).toEqual([[ExpoKeepAwake.activate.mock.calls[0][0]]]);
});

test('viewCapture moves the captured file by its URI', async () => {
  const moveFile = jest.spyOn(files, 'move').mockResolvedValue();
  jest
    .spyOn(NativeModules.RNViewShot, 'captureRef')
    .mockResolvedValue(Platform.select({ ios: '/tmp/a.png', android: 'file:///tmp/a.png' }));
  const uri = await viewCapture.capturePng(7);
  expect(moveFile).toHaveBeenCalledWith('file:///tmp/a.png', uri);
});

describe('shortcuts', () => {
  test('sets items with the icon of the platform', async () => {
    await createShortcuts().setItems([{ id: 'scan', title: 'Scan', symbolName: 'camera' }]);
    const icon = Platform.select({ ios: 'symbol:camera', android: 'ic_launcher' });
    expect(ExpoQuickActions.setItems).toHaveBeenCalledWith([{ id: 'scan', title: 'Scan', icon }]);
  });

  test('delivers the shortcut that launched the app once', () => {
    const shortcuts = createShortcuts();
    const listener = jest.fn();
    shortcuts.subscribe(listener)();
    shortcuts.subscribe(listener);
    expect(listener.mock.calls).toEqual([[ExpoQuickActions.initial.id]]);
  });

  test('buffers a shortcut that arrives before the subscription', () => {
    const shortcuts = createShortcuts();
    const [[, sendEvent]] = ExpoQuickActions.addListener.mock.calls;
    const listener = jest.fn();
    sendEvent({ id: 'early' });
    shortcuts.subscribe(listener);
    expect(listener.mock.calls).toEqual([['early']]);
  });
});
