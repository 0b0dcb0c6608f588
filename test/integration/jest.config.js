const { transform } = require('jest-expo/ios/jest-preset');

const unitTestConfig = require('../../jest.config');

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/integration'],
  testEnvironment: 'node',
  moduleNameMapper: unitTestConfig.moduleNameMapper,
  transform: { ...transform, ...unitTestConfig.transform },
  transformIgnorePatterns: unitTestConfig.transformIgnorePatterns,
  // Each file runs a Blender, and concurrent ones would delay each other's heartbeats on a small machine.
  maxWorkers: 1,
  testTimeout: 120_000,
};
