import {jest} from '@jest/globals';
import {NativeModules} from 'react-native';

// The mocks that libraries publish.
import '../../../node_modules/@react-native-documents/picker/jest/build/jest/setup';
jest.mock('@mhpdev/react-native-speech', () => require('@mhpdev/react-native-speech/jest'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

// Metro takes these from their sources, and their compiled files lack what codegen reads.
jest.mock('react-native-camera-kit', () => require('react-native-camera-kit/src'));
jest.mock('@api.video/react-native-livestream', () =>
  require('@api.video/react-native-livestream/src'),
);

/** Any method but these does nothing. */
function nativeModule(methods: Record<string, unknown> = {}) {
  return new Proxy(methods, {
    get: (known, name: string) => (known[name] ??= jest.fn(async () => {})),
  });
}

export const passwords = new Map<string, string>();

// The other libraries run their own JavaScript, over stand-ins for the native half.
Object.assign(NativeModules, {
  RNKeychainManager: nativeModule({
    getConstants: () => ({}),
    getSupportedBiometryType: async () => 'FaceID',
    getGenericPasswordForOptions: async ({service}) =>
      passwords.has(service) && {password: passwords.get(service)},
    setGenericPasswordForOptions: async ({service}, _name, password) =>
      passwords.set(service, password),
  }),
  RNShare: nativeModule({getConstants: () => ({})}),
  RNCWebViewModule: nativeModule(),
  RNCameraKitModule: nativeModule(),
  RNCDatePicker: nativeModule(),
  RNCTimePicker: nativeModule(),
  RNCMaterialDatePicker: nativeModule(),
  RNCMaterialTimePicker: nativeModule(),
  RNBackgroundTimer: nativeModule(),
  InCallManager: nativeModule(),
  VoiceKit: nativeModule({isSpeechRecognitionAvailable: async () => true}),
  VoiceKitEventEmitter: nativeModule(),
});
