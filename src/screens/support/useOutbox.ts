import {useEffect} from 'react';
import {useOnline} from '../../context/ConnectivityContext';
import {messageFailed} from '../../features/supportSlice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {askSupport} from '../../services/supportApi';

/** Sends queued messages one by one, whichever screen is open. The app mounts it once. */
export function useOutbox(): void {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const next = useAppSelector(state => state.support.outbox.find(({failure}) => !failure));

  useEffect(() => {
    if (next && online) {
      const {question} = next;
      void dispatch(askSupport(question)).then(
        ({error}) => error && dispatch(messageFailed({question, failure: error})),
      );
    }
  }, [dispatch, next, online]);
}
