import {useEffect, useEffectEvent} from 'react';
import type {Product} from '../../../models/products';
import type {PagedQuery} from '../../components/PagedList';
import {idsOf} from '../../services/heldPages';

/** A discreet list can begin with empty pages. It counts as loading until it has a product or ends. */
export function usePastEmptyPages<Query extends PagedQuery<Product>>(query: Query): Query {
  const pages = query.currentData?.pages ?? [];
  const blank = query.hasNextPage && pages.every(page => idsOf(page).length === 0);
  const due = blank && !query.isFetching && !query.error;
  const readOn = useEffectEvent(() => query.fetchNextPage());
  useEffect(() => {
    if (due) {
      readOn();
    }
  }, [due, pages.length]);
  return blank ? {...query, currentData: undefined} : query;
}
