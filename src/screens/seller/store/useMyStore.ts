import {useIsFocused} from '@react-navigation/native';
import type {Store} from '../../../../models/stores';
import {SECOND} from '../../../../models/time';
import type {Query} from '../../../components/QueryView';
import {useRefetchOnReturn} from '../../../hooks/useRefetchOnReturn';
import {useMyStoreQuery} from '../../../services/storeApi';

const ASK_EVERY = 10 * SECOND;

/** The seller's store. Until it is approved, the screen in view keeps asking whether it is. */
export function useMyStore(): Query<Store> & {fulfilledTimeStamp?: number} {
  const store = useMyStoreQuery();
  const waiting = useIsFocused() && !!store.data && store.data.status !== 'approved';
  useMyStoreQuery(undefined, {
    skip: !waiting,
    pollingInterval: ASK_EVERY,
    refetchOnMountOrArgChange: false,
  });
  useRefetchOnReturn(store);
  return store;
}
