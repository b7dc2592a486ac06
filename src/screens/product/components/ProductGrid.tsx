import type {ComponentProps, ReactElement} from 'react';
import type {Product} from '../../../../models/products';
import {PagedList} from '../../../components';
import {ProductCard, ProductCardSkeleton} from './ProductCard';

type Props = Pick<ComponentProps<typeof PagedList<Product>>, 'query' | 'header' | 'empty'>;

export function ProductGrid(list: Props): ReactElement {
  return (
    <PagedList
      {...list}
      columns={2}
      skeleton={<ProductCardSkeleton />}
      renderItem={product => <ProductCard product={product} />}
    />
  );
}
