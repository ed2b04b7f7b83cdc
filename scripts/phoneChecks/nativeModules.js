import { randomUUID } from 'node:crypto';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const SAFE_AREA = {
  frame: { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Returns an object with `members`, whose other methods are `defaultMethod`. */
export const createStub = (members = {}, defaultMethod = () => {}) =>
  new Proxy(members, {
    get: (target, name) => (name in target || name === 'then' ? target[name] : defaultMethod),
  });

const createTurboModule = (constants = {}, methods = {}) =>
  createStub({ getConstants: () => constants, ...methods });

const createStubs = (names, create) => Object.fromEntries(names.map((name) => [name, create()]));

function createAsyncStorage() {
  const values = new Map();
  return {
    getAllKeys: (callback) => callback(null, [...values.keys()]),
    multiGet: (keys, callback) =>
      callback(
        null,
        keys.map((key) => [key, values.get(key) ?? null]),
      ),
    multiSet(entries, callback) {
      for (const [key, value] of entries) values.set(key, value);
      callback(null);
    },
    multiRemove(keys, callback) {
      for (const key of keys) values.delete(key);
      callback(null);
    },
  };
}

/** Returns React Native's modules on a new phone, by name. An unlisted module is not linked. */
export const createTurboModules = ({ platform, onError }) => ({
  ...createStubs(
    [
      'AccessibilityInfo',
      'AccessibilityManager',
      'DeviceEventManager',
      'ImageLoader',
      'KeyboardController',
      'KeyboardObserver',
      'NativeAnimatedModule',
      'NativeAnimatedTurboModule',
      'NativeDOMCxx',
      'NativeIdleCallbacksCxx',
      'NativePdfUtil',
      'NativeReactNativeFeatureFlagsCxx',
      'RNCDatePicker',
      'RNCMaterialDatePicker',
      'RNCMaterialTimePicker',
      'RNCTimePicker',
      'RNDocumentPicker',
      'RNGestureHandlerModule',
      'RNSModule',
      'StatusBarManager',
      'WorkletsModule',
    ],
    createTurboModule,
  ),
  [platform === 'ios' ? 'LinkingManager' : 'IntentAndroid']: createStub({
    getInitialURL: async () => null,
  }),
  Appearance: createTurboModule({}, { getColorScheme: () => 'light' }),
  AppState: createTurboModule({ initialAppState: 'active' }),
  DeviceInfo: createTurboModule({ Dimensions: { window: WINDOW, screen: WINDOW } }),
  ExceptionsManager: { reportException: ({ message }) => onError(new Error(message)) },
  NativeMicrotasksCxx: { queueMicrotask },
  PlatformConstants: createTurboModule({
    reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    ...(platform === 'ios' ? { osVersion: '27.0', interfaceIdiom: 'phone' } : { Version: 36 }),
  }),
  ReanimatedModule: { installTurboModule: () => true },
  RNCAsyncStorage: createAsyncStorage(),
  RNCSafeAreaContext: createTurboModule({ initialWindowMetrics: SAFE_AREA }),
  SourceCode: createTurboModule({ scriptURL: 'file:///app/main.jsbundle' }),
});

/** The events that a native view sends when it is mounted, as [name, payload] by view name. */
export const MOUNT_EVENTS = { RNCSafeAreaProvider: ['topInsetsChange', SAFE_AREA] };

class NativeObject {
  addListener = () => ({ remove() {} });
}

class MissingPath {
  exists = false;
  constructor(uri) {
    this.uri = uri;
  }
  validatePath() {}
}

const createExpoModule = (members = {}) =>
  createStub({ ...new NativeObject(), ...members }, async () => null);

/** Returns the `expo` global of a new phone. */
export const createExpoGlobal = ({ onSplashScreenHidden }) => ({
  EventEmitter: NativeObject,
  NativeModule: NativeObject,
  SharedObject: NativeObject,
  SharedRef: NativeObject,
  getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  uuidv4: randomUUID,
  modules: {
    ...createStubs(
      [
        'ExpoBrightness',
        'ExpoCalendar',
        'ExpoCamera',
        'ExpoClipboard',
        'ExpoHaptics',
        'ExpoImageManipulator',
        'ExponentImagePicker',
        'ExpoKeepAwake',
        'ExpoNavigationBar',
        'ExpoPrint',
        'ExpoSharing',
        'ExpoSystemUI',
      ],
      createExpoModule,
    ),
    ExpoAsset: createExpoModule({ downloadAsync: async (uri) => uri }),
    ExpoContactsNext: createExpoModule({ Contact: NativeObject }),
    ExpoCrypto: createExpoModule({ randomUUID }),
    ExpoCryptoAES: { EncryptionKey: NativeObject, SealedData: NativeObject },
    ExpoFontLoader: createExpoModule({ getLoadedFonts: () => [] }),
    ExpoImage: createExpoModule({ Image: NativeObject }),
    ExpoLocalization: createExpoModule({
      getLocales: () => [{ languageTag: 'en-US', languageCode: 'en', regionCode: 'US' }],
    }),
    ExpoQuickActions: createExpoModule({ initial: null }),
    ExpoSplashScreen: createExpoModule({ hide: onSplashScreenHidden }),
    FileSystem: createExpoModule({
      cacheDirectory: 'file:///cache/',
      documentDirectory: 'file:///documents/',
      FileSystemDirectory: MissingPath,
      FileSystemFile: MissingPath,
      info: () => ({ exists: false }),
    }),
  },
});
