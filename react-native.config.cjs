module.exports = {
  dependencies: {
    // Its Kotlin does not compile from React Native 0.81 on. LiveCameraView.kt uses the same SDK.
    '@api.video/react-native-livestream': {platforms: {android: null}},
  },
};
