const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {existsSync} = require('node:fs');

if (existsSync('.env')) {
  process.loadEnvFile('.env');
}

const serverUrl = process.env.TANXUONG_SERVER_URL || '';
if (serverUrl && !/^https:\/\/\S+[^\s/]$/.test(serverUrl)) {
  throw new Error('TANXUONG_SERVER_URL must be an https address with no slash at its end');
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the address into index.js, so a cached copy would carry an earlier build's.
  cacheVersion: serverUrl,
});
