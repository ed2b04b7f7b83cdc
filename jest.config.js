const nodeProject = require('./test/support/nodeProject');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  '@exodus/bytes',
  '@?expo',
  'nativewind',
  'onnxruntime-react-native',
  'qr/',
  'react-error-boundary',
  'standard-navigation',
];

const createPhoneProject = (platform, directory, settings) => ({
  displayName: `${directory}-${platform}`,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/test/${directory}/**/*.test.js?(x)`],
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  resolver: 'react-native-worklets/jest/resolver',
  ...settings,
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...nodeProject, displayName: 'unit', testMatch: ['<rootDir>/test/unit/**/*.test.js'] },
    ...['ios', 'android'].flatMap((platform) => [
      createPhoneProject(platform, 'screens', {
        setupFilesAfterEnv: ['<rootDir>/test/support/setupScreens.js'],
      }),
      createPhoneProject(platform, 'services'),
    ]),
  ],
};
