import {useEffect, useEffectEvent, useState} from 'react';
import {useDebounced} from '../../hooks/useDebounced';

/**
 * The search box's text. It becomes the query at a pause in typing, and follows a query that was
 * set elsewhere. Its own query never comes back to it, which would break a Telex word.
 */
export function useTypedQuery(
  query: string,
  onQuery: (query: string) => void,
): [text: string, setText: (text: string) => void] {
  const [text, setText] = useState(query);
  const settled = useDebounced(text).trim();

  const publish = useEffectEvent(() => settled !== query && onQuery(settled));
  useEffect(() => {
    publish();
  }, [settled]);

  const follow = useEffectEvent(() => settled !== query && setText(query));
  useEffect(() => {
    follow();
  }, [query]);

  return [text, setText];
}
