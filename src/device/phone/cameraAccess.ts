import {Platform} from 'react-native';
import {type Permission, PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import type {DeviceAccess} from '../access';

async function ask(ios: Permission, android: Permission): Promise<DeviceAccess> {
  const result = await request(Platform.OS === 'ios' ? ios : android);
  return result === RESULTS.GRANTED || result === RESULTS.UNAVAILABLE ? result : 'denied';
}

export function requestCamera(): Promise<DeviceAccess> {
  return ask(PERMISSIONS.IOS.CAMERA, PERMISSIONS.ANDROID.CAMERA);
}

export function requestMicrophone(): Promise<DeviceAccess> {
  return ask(PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.ANDROID.RECORD_AUDIO);
}
