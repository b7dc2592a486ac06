import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {SectionHeading} from '../../../components';
import {useRefetchOnReturn} from '../../../hooks/useRefetchOnReturn';
import {useMemberDealsInfiniteQuery} from '../../../services/membershipApi';
import {layout} from '../../../utils/theme';
import {DealCard} from './DealCard';

/** The best few, for Home. It takes no room while there are none. */
export function DealStrip(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useMemberDealsInfiniteQuery({limit: 8});
  useRefetchOnReturn(query);
  const deals = query.currentData?.pages[0]?.items ?? [];
  return deals.length > 0 ? (
    <>
      <SectionHeading
        title={t('membership.deals.title')}
        action={{label: t('common.seeAll'), onPress: () => navigation.navigate('MemberDeals')}}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.row}>
        {deals.map(deal => (
          <DealCard compact key={deal.id} deal={deal} />
        ))}
      </ScrollView>
    </>
  ) : null;
}

const styles = StyleSheet.create({
  strip: {marginHorizontal: -layout.gutter, marginBottom: 10},
  row: {paddingHorizontal: layout.gutter, gap: 8},
});
