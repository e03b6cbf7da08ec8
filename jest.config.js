const { availableParallelism } = require('node:os');

module.exports = {
  testEnvironment: 'node',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  // These need built bundles, and run from their own configuration.
  testPathIgnorePatterns: ['<rootDir>/test/native/'],
  // Only spells out the `@/` path of tsconfig.json.
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        // The phone's transform profile, which keeps async functions and destructuring native.
        caller: { engine: 'hermes' },
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  // @noble/hashes is published only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!@noble/hashes/)'],
  // Looking a global up through Jest's sandbox is slow.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.ts'],
  testTimeout: 60_000,
  // Jest's default is a single worker on two cores.
  maxWorkers: Math.max(2, availableParallelism() - 1),
};
