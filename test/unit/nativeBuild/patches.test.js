import fs from 'node:fs';
import path from 'node:path';

const readInstalledFile = (relativePath) =>
  fs.readFileSync(path.join(__dirname, '../../../node_modules', relativePath), 'utf8');

describe('onnxruntime-react-native', () => {
  // Later native runtimes send telemetry by default.
  const PINNED_VERSION = '1.24.3';
  const readPackageFile = (relativePath) =>
    readInstalledFile(`onnxruntime-react-native/${relativePath}`);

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
});

describe('expo-print on Android', () => {
  const readSource = (fileName) =>
    readInstalledFile(`expo-print/android/src/main/java/expo/modules/print/${fileName}`);

  test('the module holds a render task until it settles, then releases it', () => {
    expect(readSource('PrintModule.kt')).toMatch(
      /activeRenderTasks\.add\(renderTask\)\s+try \{[^]+finally \{\s+activeRenderTasks\.remove\(renderTask\)\s+renderTask\.release\(\)/,
    );
  });

  test('a released task destroys its WebView', () => {
    expect(readSource('PrintPDFRenderTask.kt')).toMatch(
      /fun release\(\) \{[^}]+webView\.destroy\(\)/,
    );
  });

  test('a failed write does not resume the continuation again', () => {
    expect(readSource('PrintDocumentAdapter.kt')).not.toContain('continuation.resume');
  });
});

describe('the save dialog on Android', () => {
  const source = readInstalledFile(
    '@react-native-documents/picker/android/src/main/java/com/reactnativedocumentpicker/FileOperations.kt',
  );

  test('truncates a document that it replaces', () => {
    expect(source).toContain('openOutputStream(targetUri, "wt")');
  });

  test('deletes a partly written document', () => {
    expect(source).toMatch(
      /catch \(e: IOException\) \{[^}]+deleteDocument\(contentResolver, targetUri\)/,
    );
  });
});
