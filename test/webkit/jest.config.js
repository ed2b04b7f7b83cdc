const e2eConfig = require('../e2e/jest.config');

module.exports = { ...e2eConfig, testMatch: ['<rootDir>/test/webkit/**/*.test.js'] };
