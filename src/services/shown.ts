import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import {api, type Tag} from '.';

type Thunk<Result> = ThunkAction<
  Result,
  {api: ReturnType<typeof api.reducer>},
  unknown,
  UnknownAction
>;

interface Refetchable {
  initiate(args: unknown, options: {subscribe: false; forceRefetch: true}): Thunk<Promise<unknown>>;
}

/** Whether an open screen is using this cache entry. */
export function isShown(key: string): Thunk<boolean> {
  return dispatch => !!dispatch(api.util.getMiddlewareState())?.getSubscriptionCount(key);
}

/**
 * Fetches again what open screens show, or the part of it under these tags. RTK Query's own
 * `refetchOnFocus` and `invalidateTags` would also drop the answers that are kept for offline.
 */
export function refetchShown(tags?: Tag[]): Thunk<void> {
  return (dispatch, getState) => {
    const endpoints: Record<string, Refetchable> = api.endpoints;
    const tagged = tags && api.util.selectInvalidatedBy(getState(), tags);
    Object.entries(getState().api.queries).forEach(async ([key, entry]) => {
      const endpoint = endpoints[entry?.endpointName ?? ''];
      const outdated =
        !tagged ||
        tagged.some(({queryCacheKey}) => queryCacheKey === key) ||
        // An entry has no tags until its first answer, which may already be old when it comes.
        (entry?.status === 'pending' && entry.data === undefined);
      if (entry && endpoint && outdated && dispatch(isShown(key))) {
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
