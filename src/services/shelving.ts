import type {Failure} from '../../models/refusals';
import type {AppThunk} from '../../store';
import {api} from '.';
import {type HeldPage, shelvedIds} from './heldPages';
import type {Outcome} from './http';

type Page = HeldPage<{id?: string}>;
type Pages = {pages: Page[]; pageParams: unknown[]};

/** Names a list in the cache. */
export interface ListName {
  endpointName: string;
  originalArgs?: unknown;
}

/** The API as it is with its endpoints injected, which its own type does not know of. */
const lists = api as unknown as {
  endpoints: Record<
    string,
    {
      initiate(args: unknown, options: typeof ONCE): AppThunk<Promise<Outcome<Pages>>>;
      select(args: unknown): (state: unknown) => {data?: Pages; requestId?: string};
    }
  >;
  util: {
    updateQueryData(name: string, args: unknown, change: (data: Pages) => void): AppThunk<void>;
    removeQueryData(name: string, args: unknown): AppThunk<void>;
  };
};

const ONCE = {subscribe: false, forceRefetch: true} as const;

/** Puts pages in the place of those that the list has under these numbers. */
export function replacePages(list: ListName, replacements: Map<number, Page>): AppThunk<void> {
  return lists.util.updateQueryData(list.endpointName, list.originalArgs, ({pages, pageParams}) =>
    replacements.forEach((page, at) => {
      if (at < pages.length) {
        pages[at] = page;
        if (page.nextCursor === null) {
          pages.splice(at + 1);
          pageParams.splice(at + 1);
        }
      }
    }),
  );
}

/** Asks for the same list from a cursor on, as an entry that lasts only until its answer. */
function fetchPage(list: ListName, cursor: string): AppThunk<Promise<Outcome<Pages> | undefined>> {
  return async dispatch => {
    const args = {...(list.originalArgs as object), cursor};
    const endpoint = lists.endpoints[list.endpointName];
    const outcome = endpoint && (await dispatch(endpoint.initiate(args, ONCE)));
    dispatch(lists.util.removeQueryData(list.endpointName, args));
    return outcome;
  };
}

function endAlike(fresh: Page, held: Page): boolean {
  const lastId = held.items.at(-1)?.id ?? shelvedIds(held).at(-1);
  // A cursor that counts rows stays the same when the rows move.
  return fresh.nextCursor === held.nextCursor && !!lastId && fresh.items.at(-1)?.id === lastId;
}

/**
 * Fetches a shelved page again. If it now ends elsewhere, the pages held after it no longer follow
 * on, so they are fetched too and all change together.
 */
export function bringBack(list: ListName, first: number): AppThunk<Promise<Failure | undefined>> {
  return async (dispatch, getState) => {
    const endpoint = lists.endpoints[list.endpointName];
    const select = endpoint?.select(list.originalArgs);
    const {data: {pages = []} = {}, requestId} = select?.(getState()) ?? {};
    const fetched = new Map<number, Page>();
    let cursor = pages[first - 1]?.nextCursor;
    for (const held of pages.slice(first)) {
      const isWanted = fetched.size === 0 ? held.shelved : !held.shelved;
      if (!cursor || !isWanted) {
        break;
      }
      const {data, error} = (await dispatch(fetchPage(list, cursor))) ?? {};
      const fresh = data?.pages[0];
      if (error || !fresh) {
        return error;
      }
      fetched.set(first + fetched.size, fresh);
      cursor = endAlike(fresh, held) ? null : fresh.nextCursor;
    }
    // A refetch that began meanwhile may follow a change that these pages do not have.
    if (endpoint && select?.(getState()).requestId === requestId) {
      dispatch(replacePages(list, fetched));
      // The first page is never shelved, so it is out of date if the second now starts elsewhere.
      const second = fetched.get(1);
      if (second && second.items[0]?.id !== shelvedIds(pages[1])[0]) {
        void dispatch(endpoint.initiate(list.originalArgs, ONCE));
      }
    }
    return undefined;
  };
}
