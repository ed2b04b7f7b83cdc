const nodeProject = require('../support/nodeProject');

module.exports = {
  ...nodeProject,
  testMatch: ['<rootDir>/test/e2e/**/*.test.js'],
  testTimeout: 240_000,
  maxWorkers: 2,
};
