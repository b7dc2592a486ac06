import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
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
  const canSuggest = !down && pages.some(page => page.items.length > 0);
  const [suggested, setSuggested] = useState(canSuggest);
  const newest = usePastEmptyPages(
    useProductsInfiniteQuery(suggested ? skipToken : {sort: 'newest', discreet: 'true'}),
  );
  const shown = suggested ? suggestions : newest;
  // Someone who has scrolled past the first page keeps their list and place, until they refresh.
  if (suggested !== canSuggest && (shown.currentData?.pages.length ?? 0) <= 1) {
    setSuggested(canSuggest);
  }
  useRefetchOnReturn({...suggestions, refetch: () => pages.length > 1 || suggestions.refetch()});
  function refetch(): unknown {
    setSuggested(canSuggest);
    return shown.refetch();
  }
  return {...shown, suggested, refetch};
}
