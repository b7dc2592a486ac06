// The one setting of a release build. Metro, Gradle and CocoaPods all read it here.
const {existsSync} = require('node:fs');
const {join} = require('node:path');

const settings = join(__dirname, '.env');
if (existsSync(settings)) {
  process.loadEnvFile(settings);
}

const url = process.env.TANXUONG_SERVER_URL || '';
if (url && !/^https:\/\/\S+[^\s/]$/.test(url)) {
  throw new Error('TANXUONG_SERVER_URL must be an https address with no slash at its end');
}

// A debug build needs no address, and then claims the links of a host that cannot exist.
module.exports = {url, host: url ? new URL(url).hostname : 'unset.invalid'};
