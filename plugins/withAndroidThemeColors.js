const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;

const assignColors = (colors) => (modConfig) => {
  for (const [name, value] of Object.entries(colors)) {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, { name, value });
  }
  return modConfig;
};

function assignAccentStyle(modConfig) {
  modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  });
  return modConfig;
}

/**
 * Sets the accent of native dialogs, and the window background at night. The date picker's own
 * plugin is not used, because it gives its dialog a light theme in both schemes.
 */
module.exports = (config, { accent, darkAccent, darkBackground }) =>
  withPlugins(config, [
    [withAndroidColors, assignColors({ colorAccent: accent })],
    [
      withAndroidColorsNight,
      assignColors({ colorAccent: darkAccent, activityBackground: darkBackground }),
    ],
    [withAndroidStyles, assignAccentStyle],
  ]);
