/** The tests that render React Native. Those of the phone adapters run once as each platform. */
const ES_MODULE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@rnmapbox',
  'immer',
  'p-limit',
  'react-redux',
  'uuid',
  'yocto-queue',
];

const createProject = (platform, testDirectories) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: testDirectories.map(directory => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`),
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jest-setup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
});

module.exports = {
  projects: [
    createProject('ios', ['app', 'native']),
    createProject('android', ['android', 'native']),
  ],
  // A file's first render also compiles the libraries that React Native loads lazily.
  testTimeout: 300_000,
};
