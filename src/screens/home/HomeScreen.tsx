import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton, SearchButton, SectionHeading, Stack} from '../../components';
import {useOpenTab} from '../../hooks/useOpenTab';
import {useAppDispatch} from '../../hooks/useStore';
import {AppScreen} from '../../navigations/AppScreen';
import {refetchShown} from '../../services/shown';
import {layout} from '../../utils/theme';
import {useAds} from '../ads/useAds';
import {LiveStrip} from '../live/components/LiveStrip';
import {DealStrip} from '../membership/components/DealStrip';
import {ProductGrid} from '../product/components/ProductGrid';
import {ConsentCard} from '../suggestions/ConsentCard';
import {Categories} from './components/Categories';
import {NoProducts} from './components/NoProducts';
import {useHomeFeed} from './useHomeFeed';

function PlainSections({
  suggested,
  hasProducts,
  failed,
}: {
  suggested: boolean;
  hasProducts: boolean;
  failed: boolean;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Stack gap={4} style={styles.header}>
      <LiveStrip />
      {!suggested && <Categories failureShown={failed} />}
      <DealStrip />
      {hasProducts && <ConsentCard />}
      {!failed && (
        <SectionHeading title={t(suggested ? 'suggestions.title' : 'catalogue.home.newest')} />
      )}
    </Stack>
  );
}
const Sections = memo(PlainSections);

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const products = useHomeFeed();
  const ads = useAds();
  const dispatch = useAppDispatch();

  /** Every section of Home has a query of its own. */
  function refetch(): unknown {
    dispatch(refetchShown());
    return products.refetch();
  }

  return (
    <AppScreen
      cart
      title={t('common.appName')}
      savedAt={products.fulfilledTimeStamp}
      beneathTitle={
        <SearchButton
          placeholder={t('catalogue.searchHint')}
          onPress={() => openTab('Search', {typing: true})}>
          <IconButton
            icon="qrcode-scan"
            size={20}
            tone="primary"
            label={t('origin.title')}
            onPress={() => navigation.navigate('Scan')}
          />
        </SearchButton>
      }>
      <ProductGrid
        {...ads}
        query={{...products, refetch}}
        header={
          <Sections
            suggested={products.suggested}
            failed={!!products.error && !products.currentData}
            hasProducts={!!products.currentData?.pages[0]?.items.length}
          />
        }
        empty={<NoProducts />}
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({header: {paddingHorizontal: layout.gutter, paddingTop: 4}});
