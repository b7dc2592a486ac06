import {type ComponentProps, type ReactElement, useMemo} from 'react';
import {type Advertised, withAds} from '../../../../models/adPlaces';
import type {Product} from '../../../../models/products';
import {itemsOf, PagedList} from '../../../components';
import type {Ads} from '../../ads/useAds';
import {ProductCard, ProductCardSkeleton} from './ProductCard';

type Props = Pick<ComponentProps<typeof PagedList<Product>>, 'query' | 'header' | 'empty'> &
  Partial<Ads>;

export function ProductGrid({query, ads, noteAd, ...list}: Props): ReactElement {
  const pages = query.currentData?.pages;
  const currentData = useMemo(
    () => pages && {pages: [{items: withAds(itemsOf(pages), ads ?? []), nextCursor: null}]},
    [ads, pages],
  );
  return (
    <PagedList<Advertised>
      {...list}
      query={{...query, currentData}}
      columns={2}
      skeleton={<ProductCardSkeleton />}
      onSeen={noteAd && (({ad}) => ad && noteAd(ad.id, false))}
      renderItem={product => (
        <ProductCard product={product} onTapAd={product.ad && (id => noteAd?.(id, true))} />
      )}
    />
  );
}
