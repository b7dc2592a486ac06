import {useEffect, useEffectEvent, useState} from 'react';

export interface GrowingList {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

/**
 * Gives a list's `onEndReached`. FlashList calls it once for each `end`, perhaps during a refetch
 * or offline, so the next page stays wanted until it has come.
 */
export function useNextPage(query: GrowingList, end: string): () => void {
  const [reached, setReached] = useState<string>();
  const due =
    reached === end && query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;
  const fetchNextPage = useEffectEvent(() => query.fetchNextPage());
  useEffect(() => {
    if (due) {
      fetchNextPage();
    }
  }, [due, end]);
  return () => setReached(query.hasNextPage ? end : undefined);
}
