const path = require('node:path');

/** Jest settings for tests that run in plain Node, without React Native. */
module.exports = {
  rootDir: path.resolve(__dirname, '../..'),
  testEnvironment: '<rootDir>/test/support/nodeEnvironment.js',
  transform: { '\\.jsx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
  // These packages have only ES modules.
  transformIgnorePatterns: ['node_modules/(?!qr/|@exodus/bytes)'],
};
