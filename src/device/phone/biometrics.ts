import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  getGenericPassword,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Biometrics} from '../biometrics';

// The system gives this entry up only to a known face or finger, so reading it is the proof.
const guarded = {service: 'lock', accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET};
const byFinger = [BIOMETRY_TYPE.TOUCH_ID, BIOMETRY_TYPE.FINGERPRINT];

export const biometrics: Biometrics = {
  async kind() {
    const type = await getSupportedBiometryType();
    return type && (byFinger.includes(type) ? 'fingerprint' : 'face');
  },
  async enrol(authenticationPrompt) {
    await resetGenericPassword(guarded);
    return setGenericPassword(guarded.service, 'on', {
      ...guarded,
      authenticationPrompt,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
    }).then(
      () => biometrics.recognise(authenticationPrompt),
      () => false,
    );
  },
  recognise: authenticationPrompt =>
    getGenericPassword({...guarded, authenticationPrompt}).then(Boolean, () => false),
};
