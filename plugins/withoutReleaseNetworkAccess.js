const withAndroidSourceFile = require('./withAndroidSourceFile');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove"/>
</manifest>
`;

/** `android.blockedPermissions` would also disconnect development builds from Metro. */
module.exports = (config) =>
  withAndroidSourceFile(config, {
    sourcePath: 'release/AndroidManifest.xml',
    contents: RELEASE_MANIFEST,
  });
