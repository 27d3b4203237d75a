const path = require('node:path');

// Jest runs on Node, which has no XMLHttpRequest for these libraries' phone builds to use.
const nodeBuildOf = (name, file) =>
  path.join(path.dirname(require.resolve(`${name}/package.json`)), file);

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/testing/environment.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/testing/nativeModules.js',
    '<rootDir>/testing/chatModules.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  moduleNameMapper: { '^axios$': nodeBuildOf('axios', 'dist/node/axios.cjs') },
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/testing/startServer.js',
  globalTeardown: '<rootDir>/testing/stopServer.js',
  testTimeout: 120_000,
};
