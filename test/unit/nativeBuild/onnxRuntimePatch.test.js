import fs from 'node:fs';
import path from 'node:path';

// Later native runtimes send telemetry by default.
const PINNED_VERSION = '1.24.3';

const readPackageFile = (relativePath) =>
  fs.readFileSync(
    path.join(__dirname, '../../../node_modules/onnxruntime-react-native', relativePath),
    'utf8',
  );

test('the Android runtime is pinned', () => {
  expect(readPackageFile('android/build.gradle')).toContain(
    `onnxruntime-android:${PINNED_VERSION}@aar`,
  );
});

test('the iOS runtime is pinned', () => {
  expect(readPackageFile('onnxruntime-react-native.podspec')).toContain(
    `"onnxruntime-c", "${PINNED_VERSION}"`,
  );
});

test('the Gradle script avoids the class that Gradle 9 removed', () => {
  expect(readPackageFile('android/build.gradle')).not.toContain('VersionNumber');
});

test('the Android library is linked for 16 KB pages', () => {
  expect(readPackageFile('android/CMakeLists.txt')).toContain('max-page-size=16384');
});
