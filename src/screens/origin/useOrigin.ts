import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useState} from 'react';
import {v4 as randomId} from 'uuid';
import type {Origin} from '../../../models/origin';
import type {Query} from '../../components/QueryView';
import {useServices} from '../../context/ServicesContext';
import type {KeyValueStore} from '../../device';
import {useUser} from '../../hooks/useStore';
import {useOriginAsGuestQuery, useOriginAsUserQuery} from '../../services/originApi';

const STORAGE_KEY = 'originDeviceId';

async function deviceIdIn(storage: KeyValueStore): Promise<string> {
  const id = (await storage.getItem(STORAGE_KEY)) ?? randomId();
  await storage.setItem(STORAGE_KEY, id);
  return id;
}

/** Checks a code as this phone, so that checking it again is not a second scan. */
export function useOrigin(code: string): Query<Origin> & {fulfilledTimeStamp?: number} {
  const {storage} = useServices();
  const user = useUser();
  const [deviceId, setDeviceId] = useState<string>();
  useEffect(() => {
    void deviceIdIn(storage).then(setDeviceId);
  }, [storage]);

  const check = deviceId ? {code, deviceId} : skipToken;
  const asGuest = useOriginAsGuestQuery(user ? skipToken : check);
  const asUser = useOriginAsUserQuery(user ? check : skipToken);
  return user ? asUser : asGuest;
}
