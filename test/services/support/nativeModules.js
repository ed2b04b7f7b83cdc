// Import this file before an adapter: libraries look up their native module while they load.
// expo-file-system, expo-asset, expo-crypto and expo-localization ship their own native mocks.
import { NativeModules } from 'react-native';

const createMock = (methodNames, members = {}) => ({
  ...Object.fromEntries(methodNames.map((methodName) => [methodName, jest.fn()])),
  ...members,
});

class NativeContact {
  static create = jest.fn();
  getId() {}
}

export const expoModules = {
  ExpoBrightness: createMock([
    'getBrightnessAsync',
    'setBrightnessAsync',
    'restoreSystemBrightnessAsync',
  ]),
  ExpoCalendar: createMock(['createEventInCalendarAsync', 'requestCalendarPermissionsAsync']),
  ExpoCamera: createMock(['getCameraPermissionsAsync', 'requestCameraPermissionsAsync']),
  ExpoContactsNext: createMock(['requestPermissionsAsync'], { Contact: NativeContact }),
  ExpoHaptics: createMock(['selectionAsync', 'notificationAsync', 'impactAsync']),
  ExpoImage: createMock(['loadAsync', 'clearDiskCache']),
  ExpoImageManipulator: createMock(['manipulate']),
  ExpoKeepAwake: createMock(['activate', 'deactivate']),
  ExponentImagePicker: createMock(['launchImageLibraryAsync']),
  ExpoPrint: createMock(['print', 'printToFileAsync']),
  ExpoQuickActions: createMock(['setItems', 'addListener'], { initial: { id: 'launch' } }),
  ExpoSharing: createMock(['shareAsync']),
  ExpoSplashScreen: createMock(['preventAutoHideAsync', 'hide']),
  ExpoSystemUI: createMock(['setBackgroundColorAsync']),
  NightMode: createMock(['setSchemeAsync']),
};

export const turboModules = {
  Appearance: createMock(['getColorScheme', 'setColorScheme', 'addListener', 'removeListeners']),
  NativePdfUtil: createMock(['getPageCount']),
  Onnxruntime: createMock(['install']),
  RNCAsyncStorage: createMock(['getAllKeys', 'multiGet', 'multiSet', 'multiRemove']),
  RNCDatePicker: createMock(['open', 'dismiss']),
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  RNDocumentPicker: createMock(['pick', 'releaseSecureAccess', 'saveDocument', 'writeDocuments']),
};

Object.assign(globalThis.expo.modules, expoModules);
Object.assign(NativeModules, turboModules);

/** An error as Expo modules reject with it. */
export const createNativeError = (code) => Object.assign(new Error(code), { code });

beforeEach(() => jest.clearAllMocks());
