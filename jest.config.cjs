const publishedUncompiled = [
  '@?react-native',
  '@api.video',
  '@react-navigation',
  '@shopify/flash-list',
  'react-redux',
  'immer',
  'uuid',
];

// The largest of those. One that calls Reanimated's hooks needs its Babel plugin, and cannot be here.
const needingNoBabel = [
  '@react-navigation/[^/]+/lib',
  '@shopify/flash-list/dist',
  'react-native-(reanimated|screens|svg|worklets)/lib',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/screens'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    [`node_modules/(${needingNoBabel.join('|')})/.+\\.js$`]:
      '<rootDir>/test/screens/support/builtLibrary.cjs',
  },
  // Gesture Handler reaches into the sources, which would load Reanimated a second time.
  moduleNameMapper: {'^react-native-reanimated/src/(.+)$': 'react-native-reanimated/lib/module/$1'},
  transformIgnorePatterns: [`node_modules/(?!${publishedUncompiled.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
  // Waiting costs no real time, and neither a slow machine nor the hour can make a test fail.
  fakeTimers: {
    enableGlobally: true,
    now: Date.parse('2027-01-11T10:00:00+07:00'),
    doNotFake: ['nextTick', 'queueMicrotask'],
  },
  // A global is slow to reach from Jest's sandbox, unless it is handed in.
  sandboxInjectedGlobals: 'Array Error JSON Map Math Object Reflect Set String WeakMap'.split(' '),
  // It runs beside Vitest, and a second worker would compile React Native again.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 120000,
};
