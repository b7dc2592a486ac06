import type {FlashListProps} from '@shopify/flash-list';
import {useEffect, useEffectEvent, useLayoutEffect, useRef, useState} from 'react';
import type {Failure} from '../../models/refusals';
import {useAppDispatch} from '../hooks/useStore';
import {type HeldPage, idsOf, shelvedPage} from '../services/heldPages';
import {bringBack, type ListName, replacePages} from '../services/shelving';
import type {Query} from './QueryView';

/** In pages, on either side of those in view. The gap keeps a page from going to and fro. */
const [FETCHED_WITHIN, KEPT_WITHIN] = [1, 2];
const viewabilityConfig = {minimumViewTime: 0, itemVisiblePercentThreshold: 0};

/** What an RTK Query result says of its place in the cache. */
export interface CachedList extends Partial<ListName> {
  requestId?: string;
}

interface NearPages {
  viewability: FlashListProps<unknown>['viewabilityConfigCallbackPairs'];
  /** Why rows that are in view could not be brought back. */
  failure?: Failure;
  retry: () => void;
}

/** Two open screens can show one list at different places, and neither may shelve the other's. */
const readers = new Set<{key: string; keeps: (at: number) => boolean}>();

/** Keeps the first page and those near the view, shelves the rest, and brings them back in time. */
export function useNearPages<Item extends {id: string}>(
  query: Query<{pages: HeldPage<Item>[]}> & CachedList,
  pageOfRow: number[],
  whole = false,
): NearPages {
  const dispatch = useAppDispatch();
  const {endpointName, originalArgs, requestId, isFetching} = query;
  const list = endpointName && {endpointName, originalArgs};
  const key = JSON.stringify(list);
  const pages = query.currentData?.pages ?? [];

  const rowsInView = useRef<number[]>([]);
  const [first, setFirst] = useState(0);
  const [last, setLast] = useState(0);
  function look(): void {
    const inView = rowsInView.current.flatMap(at => pageOfRow[at] ?? []);
    if (inView.length > 0) {
      setFirst(Math.min(...inView));
      setLast(Math.max(...inView));
    }
  }
  useEffect(look, [pageOfRow]);

  const distanceTo = (at: number): number => Math.max(first - at, at - last, 0);
  const keeps = (at: number): boolean => whole || at === 0 || distanceTo(at) <= KEPT_WITHIN;

  // Before any list's other effects, so that each finds all the readers.
  useLayoutEffect(() => {
    const reader = {key, keeps};
    readers.add(reader);
    return () => {
      readers.delete(reader);
    };
  });
  useEffect(() => {
    const isKept = (at: number): boolean =>
      [...readers].some(other => other.key === key && other.keeps(at));
    const far = new Map<number, HeldPage<Item>[]>();
    pages.forEach((page, at) => {
      if (page.items.length > 0 && !isKept(at)) {
        far.set(at, [shelvedPage(page, idsOf(page))]);
      }
    });
    if (list && far.size > 0) {
      dispatch(replacePages(list, far));
    }
  });

  const shelvedWithin = (distance: number): number =>
    pages.findIndex((page, at) => page.shelved && distanceTo(at) <= distance);
  const missing = shelvedWithin(0);
  const wanted = missing < 0 ? shelvedWithin(whole ? Infinity : FETCHED_WITHIN) : missing;
  const held = pages[wanted];
  // A page is asked for once, and again when the view reaches another or the list is refetched.
  const occasion = [requestId, first, last].join();
  const [tried, setTried] = useState<{held: unknown; occasion: string; failure?: Failure}>();
  const outcome = tried?.held === held && tried?.occasion === occasion ? tried : undefined;
  const [busy, setBusy] = useState(false);
  const fetchWanted = useEffectEvent(async () => {
    if (list) {
      setBusy(true);
      setTried({held, occasion, failure: await dispatch(bringBack(list, wanted))});
      setBusy(false);
    }
  });
  const due = !busy && !isFetching && !outcome && held;
  useEffect(() => {
    if (due) {
      void fetchWanted();
    }
  }, [due]);

  return {
    viewability: [
      {
        viewabilityConfig,
        onViewableItemsChanged({viewableItems}) {
          rowsInView.current = viewableItems.flatMap(({index}) => index ?? []);
          look();
        },
      },
    ],
    failure: missing < 0 ? undefined : outcome?.failure,
    retry: () => setTried(undefined),
  };
}
