module.exports = {
  dependencies: {
    // Its Android half is not built for 16 KB pages, which Google Play demands. See LiveCameraView.kt.
    '@api.video/react-native-livestream': {platforms: {android: null}},
    // For debug builds only. Android cannot autolink by build type, so it is linked by hand there.
    '@notifee/react-native': {platforms: {android: null, ios: {configurations: ['Debug']}}},
  },
};
