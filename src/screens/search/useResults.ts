import {skipToken} from '@reduxjs/toolkit/query';
import type {Product} from '../../../models/products';
import type {PagedQuery} from '../../components/PagedList';
import type {SearchFilters} from '../../navigations/routes';
import {useProductsInfiniteQuery, useSearchHintsQuery} from '../../services/catalogueApi';
import {usePastEmptyPages} from '../product/usePastEmptyPages';

interface Results {
  products: PagedQuery<Product> & {fulfilledTimeStamp?: number};
  corrected?: string;
  /** The factory whose goods these are. */
  madeBy?: string;
}

/** Words that name one factory and no product give its goods, and are not taken for a typo. */
export function useResults(filters: SearchFilters): Results {
  const {q, ...narrowing} = filters;
  const products = usePastEmptyPages(
    useProductsInfiniteQuery(q || filters.category ? filters : {...filters, discreet: 'true'}),
  );
  const first = products.currentData?.pages[0];
  const [named, another] = useSearchHintsQuery(q ? {q} : skipToken).currentData?.factories ?? [];
  const unmatched = first?.items.length === 0 || !!first?.correctedQuery;
  const factory = unmatched && !another ? named : undefined;
  const goods = useProductsInfiniteQuery(factory ? {...narrowing, storeId: factory.id} : skipToken);
  return factory
    ? {products: goods, madeBy: factory.name}
    : {products, corrected: first?.correctedQuery};
}
