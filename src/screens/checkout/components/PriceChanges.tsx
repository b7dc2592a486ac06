import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Quote} from '../../../../models/checkout';
import {formatVnd} from '../../../../models/money';
import {EventCard, Stack, Text} from '../../../components';
import {nameOf} from '../../orders/components/OrderLines';

/** Every amount that differs between two quotes of the same basket. */
export function PriceChanges({before, after}: {before: Quote; after?: Quote}): ReactElement {
  const {t} = useTranslation();

  function amountsOf(quote: Quote): {key: string; name: string; amount: number}[] {
    return [
      ...quote.stores.flatMap(({storeId, storeName, items, shippingFee}) => [
        ...items.map(line => ({key: line.variantId, name: nameOf(line), amount: line.unitPrice})),
        {
          key: storeId,
          name: t('checkout.changed.shipping', {store: storeName}),
          amount: shippingFee,
        },
      ]),
      {key: 'total', name: t('orders.total'), amount: quote.total},
    ];
  }

  const earlier = new Map(amountsOf(before).map(({key, amount}) => [key, amount]));
  const changes = amountsOf(after ?? before)
    .map(now => ({...now, was: earlier.get(now.key) ?? now.amount}))
    .filter(({was, amount}) => was !== amount);
  return (
    <EventCard
      icon="swap-vertical"
      tone="gold"
      title={t('checkout.changed.title')}
      subtitle={t('checkout.changed.hint')}>
      {changes.map(({key, name, was, amount}) => (
        <Stack key={key} gap={0}>
          <Text variant="chip" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="strong" tone={amount > was ? 'danger' : 'success'}>
            <Text struck tone="muted">
              {formatVnd(was)}
            </Text>
            {` → ${formatVnd(amount)}`}
          </Text>
        </Stack>
      ))}
    </EventCard>
  );
}
