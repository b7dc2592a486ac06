const publishedUncompiled = [
  '@?react-native',
  '@api.video',
  '@react-navigation',
  '@shopify/flash-list',
  'react-redux',
  'immer',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/screens'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {'\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
  transformIgnorePatterns: [`node_modules/(?!${publishedUncompiled.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
  // Waiting costs no real time, and a slow machine cannot make a test fail.
  fakeTimers: {enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask']},
  // Jest would leave a core idle, which is half of a small machine.
  maxWorkers: 2,
  testTimeout: 120000,
};
