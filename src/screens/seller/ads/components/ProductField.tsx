import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {CampaignInput} from '../../../../../models/ads';
import {formatVnd} from '../../../../../models/money';
import type {Product} from '../../../../../models/products';
import {smallPicture} from '../../../../../models/uploads';
import {Picture, RadioRow, SelectBox} from '../../../../components';
import {FieldAnchor} from '../../../forms/FieldAnchor';
import {ProductPicker} from '../../products/components/ProductPicker';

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
        <ProductPicker
          title={t('ads.product')}
          chosenId={field.value}
          onClose={() => setOpen(false)}
          renderRow={product => (
            <RadioRow
              leading={
                <Picture uri={product.images[0] && smallPicture(product.images[0])} size={48} />
              }
              title={product.title}
              subtitle={
                product.stock > 0 ? formatVnd(product.price) : t('catalogue.product.soldOut')
              }
              disabled={product.stock === 0}
              checked={product.id === field.value}
              onPress={() => choose(product)}
            />
          )}
        />
      )}
    </FieldAnchor>
  );
}
