import {type ComponentProps, type ReactElement, useCallback} from 'react';
import {type Advertised, withAds} from '../../../../models/adPlaces';
import type {Product} from '../../../../models/products';
import {PagedList} from '../../../components';
import type {Arrange} from '../../../components/listRows';
import {useAfterFirstFrame} from '../../../hooks/useAfterFirstFrame';
import type {Ads} from '../../ads/useAds';
import {ProductCard, ProductCardSkeleton} from './ProductCard';

/** About a screenful. The list would draw several before showing any. */
const FIRST_DRAWN = 4;

type Props = Pick<ComponentProps<typeof PagedList<Product>>, 'query' | 'header' | 'empty'> &
  Partial<Ads>;

export function ProductGrid({query, ads, noteAd, ...list}: Props): ReactElement {
  const drawn = useAfterFirstFrame();
  const arrange = useCallback<Arrange<Advertised>>(
    cells => withAds(cells, ads ?? []).slice(0, drawn ? undefined : FIRST_DRAWN),
    [ads, drawn],
  );
  return (
    <PagedList<Advertised>
      {...list}
      query={{...query, hasNextPage: drawn && query.hasNextPage}}
      arrange={arrange}
      columns={2}
      skeleton={<ProductCardSkeleton />}
      onSeen={noteAd && (({ad}) => ad && noteAd(ad.id, false))}
      renderItem={product => (
        <ProductCard product={product} onTapAd={product.ad && (id => noteAd?.(id, true))} />
      )}
    />
  );
}
