import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Earning} from '../../../../../models/earnings';
import {formatVnd} from '../../../../../models/money';
import {formatMoment} from '../../../../../models/time';
import {Badge, Card, Divider, KeyValue, Stack, Text} from '../../../../components';

const tones = {held: 'gold', payable: 'primary', paid: 'success'} as const;

export function EarningCard({
  earning,
  onPress,
}: {
  earning: Earning;
  onPress: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {status, heldFor, refundedVnd} = earning;
  const moment = formatMoment(earning.heldUntil ?? earning.paidAt ?? earning.createdAt);
  return (
    <Card onPress={onPress}>
      <Stack gap={2}>
        <Stack row wrap gap={6} justify="space-between">
          <Text variant="price">{earning.code}</Text>
          <Badge tone={tones[status]} label={t(`payouts.status.${status}`)} />
        </Stack>
        <Text variant="caption" tone="muted">
          {t(`payouts.why.${heldFor ?? (status === 'paid' ? 'paid' : 'payable')}`, {moment})}
        </Text>
      </Stack>
      <Divider />
      <Stack gap={4}>
        <KeyValue label={t('payouts.orderTotal')} value={formatVnd(earning.total)} />
        <KeyValue label={t('payouts.shipping')} value={formatVnd(-earning.shippingFee)} />
        {refundedVnd > 0 && (
          <KeyValue label={t('sellerOrders.refunded')} value={formatVnd(-refundedVnd)} />
        )}
        <KeyValue label={t('payouts.fee')} value={formatVnd(earning.feeVnd)} tone="success" />
        <KeyValue strong label={t('sellerOrders.receives')} value={formatVnd(earning.amountVnd)} />
      </Stack>
    </Card>
  );
}
