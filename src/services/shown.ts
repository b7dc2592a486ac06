import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import {api} from '.';
import type {Cache} from './savedCache';

type Thunk<Result> = ThunkAction<Result, {api: Pick<Cache, 'queries'>}, unknown, UnknownAction>;

interface Refetchable {
  initiate(args: unknown, options: {subscribe: false; forceRefetch: true}): Thunk<Promise<unknown>>;
}

/** Whether an open screen is using this cache entry. */
export function isShown(key: string): Thunk<boolean> {
  return dispatch => !!dispatch(api.util.getMiddlewareState())?.getSubscriptionCount(key);
}

/**
 * Fetches again what open screens show. RTK Query's own `refetchOnFocus` would also drop every
 * other answer, and with it what can be read offline.
 */
export function refetchShown(): Thunk<void> {
  return (dispatch, getState) => {
    const endpoints: Record<string, Refetchable> = api.endpoints;
    Object.entries(getState().api.queries).forEach(async ([key, entry]) => {
      const endpoint = endpoints[entry?.endpointName ?? ''];
      if (entry && endpoint && dispatch(isShown(key))) {
        const refetch = endpoint.initiate(entry.originalArgs, {
          subscribe: false,
          forceRefetch: true,
        });
        if (entry.status === 'pending') {
          // This only joins the call under way, which left in the old language or on the old network.
          await dispatch(refetch);
        }
        await dispatch(refetch);
      }
    });
  };
}
