import {Platform} from 'react-native';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import type {CameraAccess} from '../scanner';

export async function requestCamera(): Promise<CameraAccess> {
  const result = await request(PERMISSIONS[Platform.OS === 'ios' ? 'IOS' : 'ANDROID'].CAMERA);
  return result === RESULTS.GRANTED || result === RESULTS.UNAVAILABLE ? result : 'denied';
}
