// React Native's preset plays iOS. This runs the phone's own tests again as Android.
module.exports = Object.assign({}, require('../../../jest.config.cjs'), {
  rootDir: '../../..',
  roots: ['<rootDir>/test/screens/phone'],
  haste: {defaultPlatform: 'android', platforms: ['android', 'ios', 'native']},
});
