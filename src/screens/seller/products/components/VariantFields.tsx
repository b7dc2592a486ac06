import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormNumberField, Stack, useNarrow} from '../../../../components';
import type {ProductValues} from '../listing';
import {AmountField} from './AmountField';

type Term = 'price' | 'memberPrice' | 'stock' | 'weightGrams';

interface Props {
  index: number;
  /** Tells screen readers which option these fields belong to, when there are several. */
  option?: string;
}

export function VariantFields({index, option}: Props): ReactElement {
  const {t} = useTranslation();
  const {control} = useFormContext<ProductValues>();

  function input<Name extends Term>(
    term: Name,
  ): {name: `variants.${number}.${Name}`; label: string; 'aria-label': string} {
    const label = t(`productForm.${term as Term}`);
    return {
      name: `variants.${index}.${term}`,
      label,
      'aria-label': option ? `${label}, ${option}` : label,
    };
  }

  return (
    <>
      <Pair>
        <AmountField
          {...input('price')}
          hint={t('productForm.priceHint')}
          placeholder={t('productForm.priceExample')}
        />
        <AmountField
          {...input('memberPrice')}
          hint={t('productForm.memberPriceHint')}
          placeholder={t('productForm.optional')}
        />
      </Pair>
      <Pair>
        <FormNumberField control={control} {...input('stock')} />
        <FormNumberField
          control={control}
          {...input('weightGrams')}
          suffix="g"
          hint={t('productForm.weightHint')}
        />
      </Pair>
    </>
  );
}

function Pair({children: [first, second]}: {children: [ReactElement, ReactElement]}): ReactElement {
  const roomy = !useNarrow();
  return (
    <Stack row={roomy} align="stretch">
      <Stack fill={roomy}>{first}</Stack>
      <Stack fill={roomy}>{second}</Stack>
    </Stack>
  );
}
