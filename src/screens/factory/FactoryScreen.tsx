import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {groupDigits} from '../../../models/money';
import {QueryView, SectionHeading, Stack} from '../../components';
import {useShareActions} from '../../hooks/useShare';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {useFactoryQuery, useProductsInfiniteQuery} from '../../services/catalogueApi';
import {isGone} from '../../utils/refusalOf';
import {layout} from '../../utils/theme';
import {BrowseInstead} from '../product/components/BrowseInstead';
import {ProductGrid} from '../product/components/ProductGrid';
import {FactoryRating} from '../reviews/components/FactoryRating';
import {FactoryCard} from './components/FactoryCard';

export function FactoryScreen({route}: ScreenProps<'Factory'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = useFactoryQuery({id});
  const products = useProductsInfiniteQuery({storeId: id});
  const refetch = (): Promise<unknown> => Promise.all([query.refetch(), products.refetch()]);
  const share = useShareActions();
  const gone = isGone(query.error);
  return (
    <AppScreen
      cart
      actions={query.currentData && !gone ? [share.store(query.currentData)] : []}
      title={t('catalogue.factory.title')}
      savedAt={query.fulfilledTimeStamp}>
      {gone ? (
        <BrowseInstead icon="store-off-outline" title={t('catalogue.factory.gone')} />
      ) : (
        <QueryView query={{...query, refetch}}>
          {factory => (
            <ProductGrid
              query={{...products, refetch}}
              header={
                <Stack style={styles.header}>
                  <FactoryCard factory={factory} />
                  <FactoryRating factory={factory} />
                  <SectionHeading
                    title={t('catalogue.factory.products', {
                      count: factory.productCount,
                      units: groupDigits(factory.productCount),
                    })}
                  />
                </Stack>
              }
              empty={<BrowseInstead icon="package-variant" title={t('catalogue.factory.empty')} />}
            />
          )}
        </QueryView>
      )}
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: layout.gutter, paddingTop: layout.gutter},
});
