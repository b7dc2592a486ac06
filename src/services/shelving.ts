import type {Failure} from '../../models/refusals';
import type {AppThunk} from '../../store';
import {api} from '.';
import {type HeldPage, idsOf, shelvedPage} from './heldPages';
import type {Outcome} from './http';

type Page = HeldPage<{id: string}>;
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

/** How far one attempt follows a list that has grown. */
const MOST_PAGES_AT_ONCE = 10;

/** Puts one page or several in the place of each that the list has under these numbers. */
export function replacePages(list: ListName, replacements: Map<number, Page[]>): AppThunk<void> {
  // In place and from the end, since a new array would be patched in as a copy of every page.
  return lists.util.updateQueryData(list.endpointName, list.originalArgs, ({pages, pageParams}) => {
    for (const [at, fresh] of [...replacements].sort(([a], [b]) => b - a)) {
      if (at < pages.length) {
        const count = fresh.at(-1)?.nextCursor === null ? pages.length : 1;
        pages.splice(at, count, ...fresh);
        // A refetch uses only the first of these, and their number.
        pageParams.splice(at, count, ...fresh.map(() => pageParams[at]));
      }
    }
  });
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

/**
 * Fetches a shelved page again. If items were added, it fetches on until it meets the pages after
 * it, which stay as they are, since the user may be looking at them.
 */
export function bringBack(list: ListName, at: number): AppThunk<Promise<Failure | undefined>> {
  return async (dispatch, getState) => {
    const endpoint = lists.endpoints[list.endpointName];
    const select = endpoint?.select(list.originalArgs);
    const {data: {pages = []} = {}, requestId} = select?.(getState()) ?? {};
    const [held, next] = pages.slice(at);
    const meeting = new Set([...idsOf(held).slice(-1), ...pages.slice(at + 1).flatMap(idsOf)]);
    const fetched: Page[] = [];
    let cursor = held?.shelved && pages[at - 1]?.nextCursor;
    while (cursor && fetched.length < MOST_PAGES_AT_ONCE) {
      const {data, error} = (await dispatch(fetchPage(list, cursor))) ?? {};
      const fresh = data?.pages[0];
      if (error || !fresh) {
        return error;
      }
      fetched.push(fresh);
      cursor = !next || fresh.items.some(({id}) => meeting.has(id)) ? null : fresh.nextCursor;
    }
    // A refetch that began meanwhile may follow a change that these pages do not have.
    const now = select?.(getState());
    if (
      endpoint &&
      fetched.length > 0 &&
      now?.requestId === requestId &&
      now?.data?.pages[at] === held
    ) {
      const replacements = new Map([[at, fetched]]);
      if (cursor && next) {
        // They have not met, so the next page must go on from here.
        replacements.set(at + 1, [shelvedPage(next, idsOf(next))]);
      }
      dispatch(replacePages(list, replacements));
      // The first page is never shelved, so it is out of date if the second now starts elsewhere.
      if (at === 1 && idsOf(fetched[0])[0] !== idsOf(held)[0]) {
        void dispatch(endpoint.initiate(list.originalArgs, ONCE));
      }
    }
    return undefined;
  };
}
