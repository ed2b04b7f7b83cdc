const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises the 6 MB limit of AsyncStorage's database on Android. */
module.exports = (config, { sizeInMegabytes }) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return modConfig;
  });
