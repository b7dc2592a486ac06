import {
  type ApiVideoLiveStreamMethods,
  ApiVideoLiveStreamView,
} from '@api.video/react-native-livestream';
import {type ReactElement, useEffect, useEffectEvent, useLayoutEffect, useRef} from 'react';
import {Linking, Platform, requireNativeComponent, StyleSheet, type ViewStyle} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {useInForeground} from '../../hooks/useSocket';
import type {Broadcaster, CameraProps} from '../broadcaster';
import {requestCamera, requestMicrophone} from './cameraAccess';

type NativeProps = CameraProps & {style: ViewStyle};

function IosCamera({facing, muted = false, publishing, onDrop, style}: NativeProps): ReactElement {
  const view = useRef<ApiVideoLiveStreamMethods>(null);
  const {url, streamKey} = publishing ?? {};
  const drop = useEffectEvent(() => onDrop?.());
  // A plain effect is cleaned up after the view has gone, too late to stop it sending.
  useLayoutEffect(() => {
    const stream = view.current;
    if (!stream || !streamKey) {
      return;
    }
    stream.startStreaming(streamKey, url).catch(() => drop());
    return () => stream.stopStreaming();
  }, [streamKey, url]);
  return (
    <ApiVideoLiveStreamView
      ref={view}
      camera={facing}
      isMuted={muted}
      onConnectionFailed={onDrop}
      onDisconnect={onDrop}
      style={style}
    />
  );
}

const NativeCamera =
  Platform.OS === 'ios' ? IosCamera : requireNativeComponent<NativeProps>('LiveCamera');

function Camera({publishing, ...props}: CameraProps): ReactElement {
  // Both systems take the camera from an app in the background.
  const inForeground = useInForeground();
  useEffect(() => {
    if (!publishing) {
      return;
    }
    InCallManager.setKeepScreenOn(true);
    return () => InCallManager.setKeepScreenOn(false);
  }, [publishing]);
  return (
    <NativeCamera
      {...props}
      publishing={inForeground ? publishing : undefined}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const broadcaster: Broadcaster = {
  async requestAccess() {
    const camera = await requestCamera();
    return camera === 'granted' ? requestMicrophone() : camera;
  },
  openSettings: () => Linking.openSettings(),
  Camera,
};
