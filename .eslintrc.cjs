/** Each layer may import only the layers after it. */
function oneWay(layers) {
  return layers
    .slice(1)
    .map((target, index) => ({target, from: layers.slice(0, index + 1).flat()}));
}

const extensions = ['.ts', '.tsx', '.js'];
const app = ['./src', './App.tsx', './store.ts'];
const serverLayers = [
  ['./server/main.ts', './server/commands'],
  ['./server/operations', './server/build.ts'],
  './server/createServer.ts',
  ['./server/routes', './server/jobs'],
  './server/usecases',
  './server/records',
  './server/documents',
  './server/partners',
  './server/language',
  './server/platform',
];
const tooling = [['./test', './bench'], './dev'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist/', 'android/', 'ios/', '!.eslintrc.cjs'],
  settings: {
    'import/resolver': {node: {extensions}},
    // Without these, the search for cycles would not read TypeScript and would find none.
    'import/extensions': extensions,
    'import/parsers': {'@typescript-eslint/parser': extensions},
    'import/ignore': ['node_modules'],
  },
  rules: {
    'no-void': ['error', {allowAsStatement: true}],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...oneWay([...tooling, './console', app, './models']),
          ...oneWay([...tooling, './server', './models']),
          ...oneWay([...tooling, './index.js']),
          ...oneWay(serverLayers),
          {target: './server', from: ['./console', ...app]},
          {target: ['./console', ...app, './index.js'], from: './server'},
          {
            target: './src/!(screens|navigations)/**',
            from: './src/screens',
            message: 'What screens share imports no screen.',
          },
          {
            target: ['./console', './dev/browser', './App.tsx', './store.ts', './src/!(device)/**'],
            from: './src/device/phone',
            message: "Only the phone's entries import the phone's services.",
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
        '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      },
    },
    {
      // tsconfig.json's `lib` keeps out the rest of what Hermes lacks, but declares these.
      files: ['src/**', 'models/**', 'App.tsx', 'store.ts', 'dev/phone/**', 'dev/device/**'],
      rules: {
        'no-restricted-properties': [
          'error',
          ...['RelativeTimeFormat', 'DisplayNames', 'Locale'].map(property => ({
            object: 'Intl',
            property,
            message: 'Hermes lacks it.',
          })),
          {property: 'formatToParts', message: 'Hermes lacks it for numbers on iOS.'},
        ],
        'no-restricted-globals': [
          'error',
          ...['FinalizationRegistry', 'SharedArrayBuffer', 'Atomics'].map(name => ({
            name,
            message: 'Hermes lacks it.',
          })),
          {name: 'URL', message: "React Native's URL parses far less than a browser's."},
        ],
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.*'],
      rules: {'import/no-cycle': ['error', {ignoreExternal: true, disableScc: true}]},
    },
    {
      files: ['server/records/*.ts'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: [{group: ['./*'], message: 'A records module imports no other.'}]},
        ],
      },
    },
    {files: ['*.cjs', 'server/**', 'dev/**', 'bench/**', 'test/**'], env: {node: true}},
  ],
};
