import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';

/** Fetches a query again when the user comes back to its screen, which stays mounted meanwhile. */
export function useRefetchOnReturn(query: {
  refetch: () => unknown;
  isUninitialized: boolean;
}): void {
  const focused = useIsFocused();
  const left = useRef(false);
  const refetch = useEffectEvent(() => query.isUninitialized || query.refetch());
  useEffect(() => {
    if (focused && left.current) {
      refetch();
    }
    left.current = !focused;
  }, [focused]);
}
