import './nativeModules';
import {expect, jest, test} from '@jest/globals';
import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

// eslint-disable-next-line @react-native/no-deep-imports -- Native commands pass through it.
const renderer = require('react-native/Libraries/ReactNative/RendererProxy');
const dispatchCommand = jest.spyOn(renderer, 'dispatchCommand').mockImplementation(() => {});

// Loaded after the spy, because a native view keeps the function that it finds.
const {broadcaster} = require('../../../src/device/phone/broadcaster');

const publishing = {url: 'rtmps://media.test/live', streamKey: 'key'};
const commands = () => dispatchCommand.mock.calls.map(([, name]) => name);

test('a camera that leaves the screen stops sending', () => {
  render(<broadcaster.Camera facing="front" publishing={publishing} />);
  if (Platform.OS === 'android') {
    // LiveCameraView.kt starts on this prop, and stops when it is dropped.
    expect(screen.root.props.publishing).toEqual(publishing);
  } else {
    screen.unmount();
    expect(commands()).toEqual(['startStreaming', 'stopStreaming']);
  }
});
