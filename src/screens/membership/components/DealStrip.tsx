import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAfterFirstFrame} from '../../../hooks/useAfterFirstFrame';
import {useRefetchOnReturn} from '../../../hooks/useRefetchOnReturn';
import {useMemberDealsInfiniteQuery} from '../../../services/membershipApi';
import {Strip} from '../../home/components/Strip';
import {DealCard} from './DealCard';

const IN_VIEW = 2;

/** The best few, for Home. */
export function DealStrip(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useMemberDealsInfiniteQuery({limit: 8});
  const drawn = useAfterFirstFrame();
  useRefetchOnReturn(query);
  return (
    <Strip title={t('membership.deals.title')} onSeeAll={() => navigation.navigate('MemberDeals')}>
      {query.currentData?.pages[0]?.items.slice(0, drawn ? undefined : IN_VIEW).map(deal => (
        <DealCard compact key={deal.id} deal={deal} />
      ))}
    </Strip>
  );
}
