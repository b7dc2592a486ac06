import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {QueryView, ScrollBody, Skeleton, Stack} from '../../components';
import {useAfterFirstFrame} from '../../hooks/useAfterFirstFrame';
import {useRefetchOnReturn} from '../../hooks/useRefetchOnReturn';
import {useShareActions} from '../../hooks/useShare';
import {useAppSelector} from '../../hooks/useStore';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {useProductQuery} from '../../services/catalogueApi';
import {isGone} from '../../utils/refusalOf';
import {layout} from '../../utils/theme';
import {useReporting} from '../reports/useReporting';
import {ProductReviews} from '../reviews/components/ProductReviews';
import {SimilarProducts} from '../suggestions/SimilarProducts';
import {useNoteView} from '../suggestions/useHistory';
import {AskCard} from '../support/components/AskCard';
import {BrowseInstead} from './components/BrowseInstead';
import {BuyBar} from './components/BuyBar';
import {Gallery} from './components/Gallery';
import {Options} from './components/Options';
import {ProductFacts} from './components/ProductFacts';
import {ProductSkeleton} from './components/ProductSkeleton';
import {ProductSummary} from './components/ProductSummary';
import {useChoice} from './useChoice';

export function ProductScreen({route}: ScreenProps<'Product'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = useProductQuery({id});
  const detail = query.currentData;
  const tapped = useAppSelector(state => state.glimpses.find(product => product.id === id));
  const known = detail ?? (tapped && 'images' in tapped ? tapped : undefined);
  // The outline is much quicker to draw than the page, so it always goes first.
  const outlined = !useAfterFirstFrame() || (!known && !query.isError);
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
      ) : tapped && outlined ? (
        <ProductSkeleton known={known ?? tapped} />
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
              <BuyBar product={product} variants={detail?.variants} line={choice.line} />
            </>
          )}
        </QueryView>
      )}
      {reportSheet}
    </AppScreen>
  );
}

const styles = StyleSheet.create({margins: {paddingHorizontal: layout.gutter}});
