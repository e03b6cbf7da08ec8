const baseConfig = require('../../jest.config');

module.exports = {
  ...baseConfig,
  rootDir: '../..',
  roots: ['<rootDir>/test/native'],
  testEnvironment: '<rootDir>/test/native/environment.mjs',
  testPathIgnorePatterns: [],
};
