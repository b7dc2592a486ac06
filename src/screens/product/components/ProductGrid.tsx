import {type ComponentProps, type ReactElement, useMemo} from 'react';
import {type Advertised, withAds} from '../../../../models/adPlaces';
import type {Product} from '../../../../models/products';
import {itemsOf, PagedList} from '../../../components';
import {useAfterFirstFrame} from '../../../hooks/useAfterFirstFrame';
import type {Ads} from '../../ads/useAds';
import {ProductCard, ProductCardSkeleton} from './ProductCard';

/** About a screenful. The list would draw several before showing any. */
const FIRST_DRAWN = 4;

type Props = Pick<ComponentProps<typeof PagedList<Product>>, 'query' | 'header' | 'empty'> &
  Partial<Ads>;

export function ProductGrid({query, ads, noteAd, ...list}: Props): ReactElement {
  const pages = query.currentData?.pages;
  const drawn = useAfterFirstFrame();
  const currentData = useMemo(
    () =>
      pages && {
        pages: [
          {
            items: withAds(itemsOf(pages), ads ?? []).slice(0, drawn ? undefined : FIRST_DRAWN),
            nextCursor: null,
          },
        ],
      },
    [ads, drawn, pages],
  );
  return (
    <PagedList<Advertised>
      {...list}
      query={{...query, currentData, hasNextPage: drawn && query.hasNextPage}}
      columns={2}
      skeleton={<ProductCardSkeleton />}
      onSeen={noteAd && (({ad}) => ad && noteAd(ad.id, false))}
      renderItem={product => (
        <ProductCard product={product} onTapAd={product.ad && (id => noteAd?.(id, true))} />
      )}
    />
  );
}
