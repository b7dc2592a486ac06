import {useEffect, useState} from 'react';
import {itemsOf} from '../components/listRows';
import type {PagedQuery} from '../components/PagedList';
import {type Selection, useSelection} from './useSelection';

/**
 * Ticks in a `PagedList`, which must be `whole` while there are any. New items can push a ticked
 * one past the pages that are held, so it stays ticked and is looked for until it is known to be gone.
 */
export function useListSelection<Item extends {id: string}>(
  query: PagedQuery<Item>,
  canChoose: (item: Item) => boolean,
  most: number,
): Selection<Item> & {choices: Item[]} {
  const {hasNextPage, isFetching, error, fetchNextPage} = query;
  const pages = query.currentData?.pages;
  const items = itemsOf(pages);
  const ids = new Set(items.map(({id}) => id));
  const isHeld = ({id}: Item): boolean => ids.has(id);
  const hasGaps = pages?.some(page => page.shelved);

  const [before, setBefore] = useState({pages, items, sought: [] as Item[]});
  // A missing item has left if one that came after it is still here.
  const passed = hasGaps ? 0 : before.items.map(isHeld).lastIndexOf(true) + 1;
  const unseen =
    pages && (hasGaps || hasNextPage)
      ? [...before.items.slice(passed), ...before.sought].filter(item => !isHeld(item))
      : [];
  const choices = [...items, ...unseen].filter(canChoose);
  const selection = useSelection(choices, most);
  const sought = selection.chosen.filter(item => !isHeld(item));
  if (before.pages !== pages || before.sought.length !== sought.length) {
    setBefore({pages, items, sought});
  }

  const looksFurther = sought.length > 0 && !hasGaps && !isFetching && !error;
  useEffect(() => {
    if (looksFurther) {
      fetchNextPage();
    }
  }, [looksFurther, pages, fetchNextPage]);

  return {...selection, choices};
}
