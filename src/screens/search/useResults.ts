import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import type {Product, ProductQuery} from '../../../models/products';
import type {PagedQuery} from '../../components/PagedList';
import type {SearchFilters} from '../../navigations/routes';
import {useProductsInfiniteQuery, useSearchHintsQuery} from '../../services/catalogueApi';
import {usePastEmptyPages} from '../product/usePastEmptyPages';

interface Results {
  products: PagedQuery<Product> & {fulfilledTimeStamp?: number};
  corrected?: string;
  /** Turns the correction down. */
  keepAsTyped: () => void;
  /** The factory whose goods these are. */
  madeBy?: string;
  /** Present while a sort leaves out accessories and other loose matches. */
  showAll?: () => void;
}

/** What the list leaves out: intimate goods until something is asked for, and accessories in a sort. */
function limitsFor(
  {q, category, sort = 'relevance'}: SearchFilters,
  wantsAll: boolean,
): Pick<ProductQuery, 'discreet' | 'match'> {
  if (!q) {
    return category ? {} : {discreet: 'true'};
  }
  return sort === 'relevance' || wantsAll ? {} : {match: 'thing'};
}

/** Words that name one factory and no product give its goods, and are not taken for a typo. */
export function useResults(filters: SearchFilters): Results {
  const {q, ...narrowing} = filters;
  const [widened, setWidened] = useState<string>();
  const [insistedOn, setInsistedOn] = useState<string>();
  const spelling = q && insistedOn === q ? ({asTyped: 'true'} as const) : {};
  const products = usePastEmptyPages(
    useProductsInfiniteQuery({...filters, ...spelling, ...limitsFor(filters, widened === q)}),
  );
  const first = products.currentData?.pages[0];
  const [named, another] = useSearchHintsQuery(q ? {q} : skipToken).currentData?.factories ?? [];
  const unmatched = first?.items.length === 0 || !!first?.correctedQuery;
  const factory = unmatched && !another ? named : undefined;
  const goods = useProductsInfiniteQuery(factory ? {...narrowing, storeId: factory.id} : skipToken);
  const keepAsTyped = (): void => setInsistedOn(q);
  return factory
    ? {products: goods, keepAsTyped, madeBy: factory.name}
    : {
        products,
        keepAsTyped,
        corrected: first?.correctedQuery,
        showAll: first?.narrowed && (() => setWidened(q)),
      };
}
