import { Buffer } from 'node:buffer';
import path from 'node:path';

import plist from '@expo/plist';

import { createImageStorage } from '../../../app/store/imageStorage';
import { DARK_PALETTE } from '../../../app/theme/palettes';
import { createNativeProject } from './prebuild';

let project;

beforeAll(() => {
  project = createNativeProject('ios');
});

afterAll(() => project.remove());

const readPlist = (fileName) => plist.parse(project.readFile(`ios/Deckle/${fileName}`));

test("the app is named Deckle and follows the system's color scheme", () => {
  expect(readPlist('Info.plist')).toMatchObject({
    CFBundleDisplayName: 'Deckle',
    UIUserInterfaceStyle: 'Automatic',
  });
});

test('the splash screen has a dark background', () => {
  const { colors } = JSON.parse(
    project.readFile('ios/Deckle/Images.xcassets/SplashScreenBackground.colorset/Contents.json'),
  );
  const { red, green, blue } = colors.find(({ appearances }) => appearances).color.components;
  const hexDigits = Buffer.from([red, green, blue].map((value) => Math.round(value * 255)));
  expect(`#${hexDigits.toString('hex').toUpperCase()}`).toBe(DARK_PALETTE.colors.background);
});

test('the app opens a copy of a .vcf file', () => {
  expect(readPlist('Info.plist')).toMatchObject({
    CFBundleDocumentTypes: [{ LSItemContentTypes: ['public.vcard'] }],
    LSSupportsOpeningDocumentsInPlace: false,
  });
});

test("the scene manifest names Expo's scene delegate", () => {
  const { UISceneConfigurations } = readPlist('Info.plist').UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

test('the app delegate leaves the start of React Native to the scene', () => {
  const appDelegate = project.readFile('ios/Deckle/AppDelegate.swift');
  expect(appDelegate).toMatch(/class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  expect(appDelegate).not.toContain('startReactNative');
});

test('usage texts cover only the calendar, camera, contacts and photos', () => {
  // A build phase of expo-dev-launcher removes its local network text from a release.
  const usageTexts = Object.entries(readPlist('Info.plist')).filter(
    ([key, text]) => key.endsWith('UsageDescription') && !text.startsWith('Expo Dev Launcher'),
  );
  expect(Object.fromEntries(usageTexts)).toEqual({
    NSCalendarsUsageDescription: expect.stringMatching(/^Deckle /),
    NSCameraUsageDescription: expect.stringMatching(/^Deckle /),
    NSContactsUsageDescription: expect.stringMatching(/^Deckle /),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Deckle /),
  });
});

test('the privacy manifest declares no tracking and no collection', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the app has no entitlement, so no iCloud container', () => {
  expect(readPlist('Deckle.entitlements')).toEqual({});
});

test("the store's image directory is excluded from backup at launch", () => {
  const imagePath = createImageStorage({ device: { createUuid: () => 'a' } }).createImagePath();
  expect(project.readFile('ios/Deckle/AppDelegate.swift')).toMatch(
    new RegExp(
      `didFinishLaunchingWithOptions[^}]+appendingPathComponent\\("${path.dirname(imagePath)}"[^}]+isExcludedFromBackup = true`,
    ),
  );
});

test('the barcode scanner is left out', () => {
  expect(JSON.parse(project.readFile('ios/Podfile.properties.json'))).toMatchObject({
    'expo.camera.barcode-scanner-enabled': 'false',
  });
});

test('ONNX Runtime is autolinked', () => {
  const { dependencies } = project.runAutolinking('react-native-config');
  expect(dependencies['onnxruntime-react-native'].platforms.ios.podspecPath).toMatch(/\.podspec$/);
});
