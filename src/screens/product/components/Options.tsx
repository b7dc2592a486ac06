import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {groupDigits} from '../../../../models/money';
import type {Variant} from '../../../../models/products';
import {Chip, ChipWrap, Label, Stack, Stepper, Text} from '../../../components';
import {useAppSelector} from '../../../hooks/useStore';
import {selectHeld} from '../../../services/cartApi';
import type {Choice} from '../useChoice';

export function Options({variants, choice}: {variants: Variant[]; choice: Choice}): ReactElement {
  const {t} = useTranslation();
  const held = useAppSelector(state => selectHeld(state, choice.variant?.id));
  return (
    <>
      {variants.some(({label}) => label !== '') && (
        <Stack gap={4}>
          <Label>{t('catalogue.product.variant')}</Label>
          <ChipWrap role="radiogroup" aria-label={t('catalogue.product.variant')}>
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
          </ChipWrap>
        </Stack>
      )}
      {choice.line && (
        <Stack row justify="space-between">
          <Stack fill gap={0}>
            <Label>{t('common.quantity')}</Label>
            {held > 0 && (
              <Text variant="caption" tone="muted">
                {t('catalogue.product.inCart', {units: groupDigits(held)})}
              </Text>
            )}
          </Stack>
          <Stepper
            key={choice.line.variantId}
            value={choice.line.qty}
            max={choice.mostQty}
            onChange={choice.setQty}
          />
        </Stack>
      )}
    </>
  );
}
