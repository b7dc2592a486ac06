import {Platform} from 'react-native';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import type {DeviceAccess} from '../access';

export async function requestCamera(): Promise<DeviceAccess> {
  const result = await request(PERMISSIONS[Platform.OS === 'ios' ? 'IOS' : 'ANDROID'].CAMERA);
  return result === RESULTS.GRANTED || result === RESULTS.UNAVAILABLE ? result : 'denied';
}
