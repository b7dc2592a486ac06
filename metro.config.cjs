const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const serverAddress = require('./serverAddress.cjs');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the address into index.js, so a cached copy would carry an earlier build's.
  cacheVersion: serverAddress.url,
});
