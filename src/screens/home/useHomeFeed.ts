import {skipToken} from '@reduxjs/toolkit/query';
import type {Product} from '../../../models/products';
import type {PagedQuery} from '../../components/PagedList';
import {useOnline} from '../../context/ConnectivityContext';
import {useRefetchOnReturn} from '../../hooks/useRefetchOnReturn';
import {useUser} from '../../hooks/useStore';
import {useProductsInfiniteQuery, useSuggestionsInfiniteQuery} from '../../services/catalogueApi';
import {usePastEmptyPages} from '../product/usePastEmptyPages';

type Feed = PagedQuery<Product> & {fulfilledTimeStamp?: number; suggested: boolean};

/** The user's suggestions, or the newest goods while there are none or they fail. */
export function useHomeFeed(): Feed {
  const online = useOnline();
  const suggestions = useSuggestionsInfiniteQuery(useUser() ? {} : skipToken);
  const pages = suggestions.currentData?.pages ?? [];
  const down = online && !!suggestions.error && !suggestions.isFetchNextPageError;
  const suggested = !down && pages.some(page => page.items.length > 0);
  const newest = usePastEmptyPages(
    useProductsInfiniteQuery(suggested ? skipToken : {sort: 'newest', discreet: 'true'}),
  );
  // Someone who has scrolled past the first page keeps their place.
  useRefetchOnReturn({...suggestions, refetch: () => pages.length > 1 || suggestions.refetch()});
  return {...(suggested ? suggestions : newest), suggested};
}
