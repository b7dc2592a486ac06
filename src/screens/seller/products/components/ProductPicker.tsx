import {Fragment, type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LONGEST_QUERY, type Product} from '../../../../../models/products';
import {Button, EmptyState, itemsOf, QueryView, SearchBox, Sheet} from '../../../../components';
import {useDebounced} from '../../../../hooks/useDebounced';
import {useMyProductsInfiniteQuery} from '../../../../services/sellerProductsApi';

interface Props {
  title: string;
  renderRow: (product: Product) => ReactNode;
  footer?: ReactNode;
  onClose: () => void;
}

/** A sheet that searches what the store has on sale. */
export function ProductPicker({renderRow, ...sheet}: Props): ReactElement {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  // The limit keeps it apart from the Products tab's list, whose far pages may be shelved.
  const query = useMyProductsInfiniteQuery({q, status: 'active', limit: 20});
  const products = itemsOf(query.currentData?.pages);
  return (
    <Sheet
      visible
      picker
      {...sheet}
      pinned={
        <SearchBox
          placeholder={t('sellerProducts.search')}
          maxLength={LONGEST_QUERY}
          value={typed}
          onChangeText={setTyped}
        />
      }>
      <QueryView query={query}>
        {() =>
          products.length > 0 ? (
            products.map(product => <Fragment key={product.id}>{renderRow(product)}</Fragment>)
          ) : (
            <EmptyState
              icon="tag-outline"
              title={t(q ? 'sellerProducts.noMatch' : 'sellerProducts.noneOnSale')}
              message={q ? undefined : t('sellerProducts.noneOnSaleHint')}
            />
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          small
          variant="link"
          label={t('sellerProducts.more')}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Sheet>
  );
}
