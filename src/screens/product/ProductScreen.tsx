import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CardSkeleton, QueryView, ScrollBody, Skeleton, Stack} from '../../components';
import {useRefetchOnReturn} from '../../hooks/useRefetchOnReturn';
import {useShareActions} from '../../hooks/useShare';
import {useAppSelector} from '../../hooks/useStore';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {selectListed, useProductQuery} from '../../services/catalogueApi';
import {isGone} from '../../utils/refusalOf';
import {layout} from '../../utils/theme';
import {useReporting} from '../reports/useReporting';
import {ProductReviews} from '../reviews/components/ProductReviews';
import {SimilarProducts} from '../suggestions/SimilarProducts';
import {useNoteView} from '../suggestions/useHistory';
import {AskCard} from '../support/components/AskCard';
import {BrowseInstead} from './components/BrowseInstead';
import {BuyBar} from './components/BuyBar';
import {Gallery, useGallerySize} from './components/Gallery';
import {Options} from './components/Options';
import {ProductFacts} from './components/ProductFacts';
import {ProductSummary} from './components/ProductSummary';
import {useChoice} from './useChoice';

export function ProductScreen({route}: ScreenProps<'Product'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = useProductQuery({id});
  const detail = query.currentData;
  const known = useAppSelector(state => detail ?? selectListed(state, id));
  const choice = useChoice(detail?.variants, route.params.variantId);
  const [report, reportSheet] = useReporting('product');
  const share = useShareActions();
  const gone = isGone(query.error);
  useRefetchOnReturn(query);
  useNoteView(detail?.id);

  return (
    <AppScreen
      cart
      actions={known && !gone ? [share.product(known)] : []}
      menu={
        detail && [
          {icon: 'flag-outline', label: t('reports.titles.product'), onPress: () => report(id)},
        ]
      }
      title={t('catalogue.product.title')}
      savedAt={query.fulfilledTimeStamp}>
      {gone ? (
        <BrowseInstead
          icon="package-variant-remove"
          title={t('catalogue.product.gone')}
          message={t('catalogue.product.goneHint')}
        />
      ) : (
        <QueryView query={{...query, currentData: known}} skeleton={<ProductSkeleton />}>
          {product => (
            <>
              <ScrollBody bleed onRefresh={query.refetch}>
                <Gallery key={product.images.join()} images={product.images} />
                <Stack style={styles.margins}>
                  <ProductSummary product={product} variant={choice.variant} />
                  {detail && <Options variants={detail.variants} choice={choice} />}
                  {!detail && query.isFetching && <Skeleton height={layout.target} radius={14} />}
                  <ProductFacts product={product} />
                  <AskCard productId={id} />
                  <ProductReviews product={product} />
                  <SimilarProducts id={id} />
                </Stack>
              </ScrollBody>
              <BuyBar product={product} line={choice.line} />
            </>
          )}
        </QueryView>
      )}
      {reportSheet}
    </AppScreen>
  );
}

function ProductSkeleton(): ReactElement {
  return (
    <Stack>
      <Skeleton {...useGallerySize()} radius={0} />
      <Stack style={styles.margins}>
        <Skeleton width="50%" height={34} />
        <Skeleton width="85%" height={18} />
        <Skeleton width="35%" />
        <CardSkeleton />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({margins: {paddingHorizontal: layout.gutter}});
