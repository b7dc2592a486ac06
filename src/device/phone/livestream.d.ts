// The package's `types` entry names a file that it does not ship.
declare module '@api.video/react-native-livestream' {
  import type {ComponentType, Ref} from 'react';
  import type {ViewStyle} from 'react-native';

  export interface ApiVideoLiveStreamMethods {
    startStreaming(streamKey: string, url?: string): Promise<boolean>;
    stopStreaming(): void;
  }

  export const ApiVideoLiveStreamView: ComponentType<{
    ref: Ref<ApiVideoLiveStreamMethods>;
    camera: 'front' | 'back';
    isMuted: boolean;
    onConnectionFailed?: (code: string) => void;
    onDisconnect?: () => void;
    style: ViewStyle;
  }>;
}
