import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {CampaignInput} from '../../../../../models/ads';
import {formatVnd} from '../../../../../models/money';
import {LONGEST_QUERY, type Product} from '../../../../../models/products';
import {smallPicture} from '../../../../../models/uploads';
import {
  Button,
  itemsOf,
  Picture,
  QueryView,
  RadioRow,
  SearchBox,
  SelectBox,
  Sheet,
  Text,
} from '../../../../components';
import {useDebounced} from '../../../../hooks/useDebounced';
import {useMyProductsInfiniteQuery} from '../../../../services/sellerProductsApi';
import {FieldAnchor} from '../../../forms/FieldAnchor';

export function ProductField({firstTitle}: {firstTitle?: string}): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController<CampaignInput, 'productId'>({name: 'productId'});
  const [title, setTitle] = useState(firstTitle);
  const [open, setOpen] = useState(false);

  function choose(product: Product): void {
    field.onChange(product.id);
    setTitle(product.title);
    setOpen(false);
  }

  return (
    <FieldAnchor ref={field.ref}>
      <SelectBox
        label={t('ads.product')}
        chosen={title}
        error={fieldState.error?.message}
        open={open}
        onOpen={() => setOpen(true)}
      />
      {open && (
        <ProductSheet chosenId={field.value} onChoose={choose} onClose={() => setOpen(false)} />
      )}
    </FieldAnchor>
  );
}

interface SheetProps {
  chosenId: string;
  onChoose: (product: Product) => void;
  onClose: () => void;
}

function ProductSheet({chosenId, onChoose, onClose}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const query = useMyProductsInfiniteQuery({q, status: 'active'});
  const products = itemsOf(query.currentData?.pages);
  return (
    <Sheet
      visible
      title={t('ads.product')}
      onClose={onClose}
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
          products.length === 0 && (
            <Text center tone="muted">
              {t(q ? 'common.noMatches' : 'ads.noProducts')}
            </Text>
          )
        }
      </QueryView>
      {products.map(product => (
        <RadioRow
          key={product.id}
          leading={<Picture uri={product.images[0] && smallPicture(product.images[0])} size={48} />}
          title={product.title}
          subtitle={product.stock > 0 ? formatVnd(product.price) : t('catalogue.product.soldOut')}
          disabled={product.stock === 0}
          checked={product.id === chosenId}
          onPress={() => onChoose(product)}
        />
      ))}
      {query.hasNextPage && (
        <Button
          small
          variant="link"
          label={t('ads.moreProducts')}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Sheet>
  );
}
