import type {Store} from '../../../../models/stores';
import type {Query} from '../../../components/QueryView';
import {useRefetchOnReturn} from '../../../hooks/useRefetchOnReturn';
import {useMyStoreQuery} from '../../../services/storeApi';

export function useMyStore(): Query<Store> & {fulfilledTimeStamp?: number} {
  const store = useMyStoreQuery();
  useRefetchOnReturn(store);
  return store;
}
