import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Variant} from '../../../../models/products';
import {Chip, Label, Stack, Stepper} from '../../../components';
import type {Choice} from '../useChoice';

export function Options({variants, choice}: {variants: Variant[]; choice: Choice}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {variants.some(({label}) => label !== '') && (
        <Stack gap={4}>
          <Label>{t('catalogue.product.variant')}</Label>
          <Stack row wrap gap={6} role="radiogroup" aria-label={t('catalogue.product.variant')}>
            {variants.map(({id, label, stock}) => (
              <Chip
                key={id}
                role="radio"
                label={label}
                selected={id === choice.variant?.id}
                unavailable={stock === 0}
                onPress={() => choice.setVariantId(id)}
              />
            ))}
          </Stack>
        </Stack>
      )}
      {choice.line && (
        <Stack row justify="space-between">
          <Label>{t('common.quantity')}</Label>
          <Stepper value={choice.line.qty} max={choice.mostQty} onChange={choice.setQty} />
        </Stack>
      )}
    </>
  );
}
