module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod 4 uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    [
      'module:react-native-dotenv',
      {allowlist: ['TANXUONG_SERVER_URL'], allowUndefined: false, quiet: true},
    ],
    'react-native-worklets/plugin',
  ],
};
