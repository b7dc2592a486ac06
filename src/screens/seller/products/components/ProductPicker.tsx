import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LONGEST_QUERY, type Product} from '../../../../../models/products';
import {EmptyState, PagedList, SearchBox, Sheet, Skeleton, Stack} from '../../../../components';
import {useDebounced} from '../../../../hooks/useDebounced';
import {useMyProductsInfiniteQuery} from '../../../../services/sellerProductsApi';

interface Props {
  title: string;
  renderRow: (product: Product) => ReactElement;
  chosenId?: string;
  footer?: ReactNode;
  onClose: () => void;
}

function RowSkeleton(): ReactElement {
  return (
    <Stack row>
      <Skeleton width={48} height={48} radius={12} />
      <Stack fill gap={10}>
        <Skeleton width="85%" />
        <Skeleton width="40%" />
      </Stack>
    </Stack>
  );
}

/** A sheet that searches what the store has on sale. */
export function ProductPicker({renderRow, chosenId, ...sheet}: Props): ReactElement {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const query = useMyProductsInfiniteQuery({q, status: 'active'});
  return (
    <Sheet
      visible
      {...sheet}
      pinned={
        <SearchBox
          placeholder={t('sellerProducts.search')}
          maxLength={LONGEST_QUERY}
          value={typed}
          onChangeText={setTyped}
        />
      }
      list={
        <PagedList
          key={q}
          query={query}
          renderItem={renderRow}
          opensAt={chosenId}
          skeleton={<RowSkeleton />}
          empty={
            <EmptyState
              icon="tag-outline"
              title={t(q ? 'sellerProducts.noMatch' : 'sellerProducts.noneOnSale')}
              message={q ? undefined : t('sellerProducts.noneOnSaleHint')}
            />
          }
        />
      }
    />
  );
}
