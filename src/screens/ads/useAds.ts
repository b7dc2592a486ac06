import {useEffect, useRef} from 'react';
import type {Ad, AdQuery} from '../../../models/ads';
import {useUser} from '../../hooks/useStore';
import {useAdsQuery, useSeeAdAsUserMutation, useSeeAdMutation} from '../../services/adsApi';

export interface Ads {
  ads?: Ad[];
  noteAd: (id: string, tapped: boolean) => void;
}

/** The ads for a list. One that cannot have them is simply shown without. */
export function useAds(filters: Partial<AdQuery> = {}, skip = false): Ads {
  const {q, category, province, minPrice, maxPrice} = filters;
  const {currentData} = useAdsQuery({q, category, province, minPrice, maxPrice}, {skip});
  const userId = useUser()?.id;
  const [seeAsGuest] = useSeeAdMutation();
  const [seeAsUser] = useSeeAdAsUserMutation();
  const seen = useRef(new Set<string>());
  const tappedAsGuest = useRef(new Set<string>());

  // Many sign in only at checkout, and their order is still the ad's.
  useEffect(() => {
    if (userId) {
      tappedAsGuest.current.forEach(id => seeAsUser({id, tapped: true}));
      tappedAsGuest.current.clear();
    }
  }, [seeAsUser, userId]);

  function noteAd(id: string, tapped: boolean): void {
    if (tapped || !seen.current.has(id)) {
      seen.current.add(id);
      void (userId ? seeAsUser : seeAsGuest)({id, tapped});
    }
    if (tapped && !userId) {
      tappedAsGuest.current.add(id);
    }
  }

  return {ads: currentData?.ads, noteAd};
}
