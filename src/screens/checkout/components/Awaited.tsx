import type {ReactElement} from 'react';
import {CardSkeleton, ErrorNotice, Loading} from '../../../components';
import type {Query} from '../../../components/QueryView';
import {useOnline} from '../../../context/ConnectivityContext';

/** Holds the place of one card that has not loaded. Offline, the banner already says why. */
export function Awaited({query}: {query: Query<unknown>}): ReactElement | null {
  const online = useOnline();
  if (query.isFetching) {
    return (
      <Loading>
        <CardSkeleton />
      </Loading>
    );
  }
  return online ? <ErrorNotice error={query.error} onRetry={query.refetch} /> : null;
}
