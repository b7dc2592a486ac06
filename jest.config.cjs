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
  // It runs beside Vitest, and a second worker would compile React Native again.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 120000,
};
