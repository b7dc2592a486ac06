import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isMember} from '../../../models/pricing';
import {Notice, PagedList} from '../../components';
import {useUser} from '../../hooks/useStore';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {useMemberDealsInfiniteQuery} from '../../services/membershipApi';
import {layout} from '../../utils/theme';
import {BrowseInstead} from '../product/components/BrowseInstead';
import {DealCard} from './components/DealCard';

export function MemberDealsScreen({navigation}: ScreenProps<'MemberDeals'>): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'membership'});
  const user = useUser();
  const deals = useMemberDealsInfiniteQuery();
  const join = {
    label: t('buy'),
    onPress: () => navigation.navigate('Membership', undefined, {pop: true, merge: true}),
  };
  return (
    <AppScreen cart title={t('deals.title')} savedAt={deals.fulfilledTimeStamp}>
      <PagedList
        query={deals}
        header={
          user && isMember(user, new Date()) ? undefined : (
            <Notice
              icon="crown"
              tone="gold"
              text={t('deals.forMembers')}
              action={join}
              style={styles.notice}
            />
          )
        }
        renderItem={deal => <DealCard deal={deal} />}
        empty={
          <BrowseInstead
            icon="tag-heart-outline"
            title={t('deals.none')}
            message={t('deals.noneHint')}
          />
        }
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: layout.gutter, marginTop: layout.gutter},
});
