import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {KeyValueStore} from '..';

export const keychain: KeyValueStore = {
  async getItem(service) {
    const found = await getGenericPassword({service});
    return found ? found.password : null;
  },
  async setItem(service, value) {
    await setGenericPassword(service, value, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeItem(service) {
    await resetGenericPassword({service});
  },
};
