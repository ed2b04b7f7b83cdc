import fs from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { DARK_PALETTE, LIGHT_PALETTE } from '../../../app/theme/palettes';
import { createNativeProject } from './prebuild';

const PATCH_FILE_NAMES = fs.readdirSync(path.join(__dirname, '../../../patches'));
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

let project;
let expoModules;
let libraries;

beforeAll(() => {
  project = createNativeProject('android');
  expoModules = project.runAutolinking('resolve');
  libraries = project.runAutolinking('react-native-config').dependencies;
});

afterAll(() => project.remove());

const readXml = (filePath) => XML.parseXMLAsync(project.readFile(filePath));
const readApplication = async () =>
  AndroidConfig.Manifest.getMainApplicationOrThrow(await readXml(MAIN_MANIFEST));

const findLibraryFiles = (relativePath) =>
  [
    ...expoModules.modules.flatMap((module) => module.projects ?? []),
    ...Object.values(libraries).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, relativePath))
    .filter((filePath) => fs.existsSync(filePath));

/** Applies the manifests as Gradle does: the libraries, then main, then the build type. */
const mergePermissions = async (buildType) => {
  const libraryManifests = findLibraryFiles('src/main/AndroidManifest.xml');
  const buildTypeManifest = `android/app/src/${buildType}/AndroidManifest.xml`;

  const permissions = new Set();
  for (const filePath of [...libraryManifests, MAIN_MANIFEST, buildTypeManifest]) {
    const { manifest } = await readXml(filePath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const name = attributes['android:name'].replace('android.permission.', '');
      if (attributes['tools:node'] === 'remove') permissions.delete(name);
      else permissions.add(name);
    }
  }
  return [...permissions].sort();
};

test.each(['text/vcard', 'text/x-vcard'])('the app opens a file of type %s', async (mimeType) => {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readXml(MAIN_MANIFEST));
  expect(activity['intent-filter']).toContainEqual(
    expect.objectContaining({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      category: [{ $: { 'android:name': 'android.intent.category.DEFAULT' } }],
      data: expect.arrayContaining([
        { $: { 'android:scheme': 'content', 'android:mimeType': mimeType } },
      ]),
    }),
  );
});

test('a release asks only for the camera, contacts and vibration', async () => {
  expect(await mergePermissions('release')).toEqual([
    'CAMERA',
    'READ_CONTACTS',
    'VIBRATE',
    'WRITE_CONTACTS',
  ]);
});

test('a development build can reach Metro', async () => {
  expect(await mergePermissions('debug')).toContain('INTERNET');
});

test('the application disables backup and names the extraction rules', async () => {
  expect((await readApplication()).$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes records and images', async (mode) => {
  const rules = await readXml('android/app/src/main/res/xml/data_extraction_rules.xml');
  const domains = rules['data-extraction-rules'][mode][0].exclude.map(({ $ }) => $.domain);
  expect(domains).toEqual(expect.arrayContaining(['database', 'file']));
});

test('expo-camera is built from source without ML Kit', () => {
  expect(expoModules.configuration.buildFromSource).toContain('expo-camera');
  expect(project.readFile('android/gradle.properties')).toMatch(
    /^expo\.camera\.barcode-scanner-enabled=false$/m,
  );
});

test('every patched Expo module is built from source', () => {
  const patchedModules = expoModules.modules
    .map(({ packageName }) => packageName)
    .filter((name) => PATCH_FILE_NAMES.some((fileName) => fileName.startsWith(`${name}+`)));
  expect(patchedModules).toContain('expo-print');
  expect(expoModules.configuration.buildFromSource).toEqual(expect.arrayContaining(patchedModules));
});

test('no library puts a test framework in the app', () => {
  const runtimeDependencies = findLibraryFiles('build.gradle').flatMap(
    (filePath) => project.readFile(filePath).match(/^\s*(api|implementation)\b.*/gm) ?? [],
  );
  expect(runtimeDependencies.filter((line) => /junit|mockito/i.test(line))).toEqual([]);
});

test('Google Play is not asked to install the barcode module', async () => {
  expect((await readApplication())['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' },
  });
});

test('the database may grow to 512 MB', () => {
  expect(project.readFile('android/gradle.properties')).toMatch(
    /^AsyncStorage_db_size_in_MB=512$/m,
  );
});

test('ONNX Runtime is autolinked', () => {
  expect(libraries['onnxruntime-react-native'].platforms.android.packageInstance).toBe(
    'new OnnxruntimePackage()',
  );
});

test('the night mode module is autolinked', () => {
  const { projects: gradleProjects } = expoModules.modules.find(
    ({ packageName }) => packageName === 'night-mode',
  );
  expect(gradleProjects[0].modules).toMatchObject([
    { classifier: 'app.deckle.nightmode.NightModeModule' },
  ]);
});

test('no update client is linked', () => {
  expect(expoModules.modules.map(({ packageName }) => packageName)).not.toContain('expo-updates');
});

test("the app follows the system's color scheme", () => {
  expect(project.readFile('android/app/src/main/res/values/strings.xml')).toMatch(
    /"expo_system_ui_user_interface_style"[^>]*>automatic</,
  );
});

test('a change of color scheme does not restart the activity', async () => {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readXml(MAIN_MANIFEST));
  expect(activity.$['android:configChanges']).toContain('uiMode');
});

test.each([
  ['values', LIGHT_PALETTE],
  ['values-night', DARK_PALETTE],
])('%s holds the colors of its palette', async (directoryName, { colors }) => {
  const resources = await readXml(`android/app/src/main/res/${directoryName}/colors.xml`);
  expect(AndroidConfig.Colors.getColorsAsObject(resources)).toMatchObject({
    activityBackground: colors.background,
    splashscreen_background: colors.background,
    colorAccent: colors.accent,
  });
});

test('native dialogs take the scheme and the accent from the app theme', () => {
  const styles = project.readFile('android/app/src/main/res/values/styles.xml');
  expect(styles).toMatch(/name="AppTheme" parent="Theme.AppCompat.DayNight/);
  expect(styles).toContain('<item name="colorAccent">@color/colorAccent</item>');
  expect(styles).not.toContain('.Light.');
});

test('the launcher icon is adaptive', () => {
  expect(project.readFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
    '@mipmap/ic_launcher_foreground',
  );
});
