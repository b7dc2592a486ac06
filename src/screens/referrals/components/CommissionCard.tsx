import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatVnd} from '../../../../models/money';
import type {Commission} from '../../../../models/referrals';
import {formatDate} from '../../../../models/time';
import {Badge, Card, IconTile, Stack, Text} from '../../../components';

export const commissionLooks = {
  pending: {icon: 'timer-sand', tone: 'gold'},
  payable: {icon: 'cash-check', tone: 'success'},
  paid: {icon: 'bank-check', tone: 'primary'},
  reversed: {icon: 'cash-refund', tone: 'danger'},
} as const;

export function CommissionCard({commission}: {commission: Commission}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'referrals'});
  const {status, reversedAt, paidAt, payableAt} = commission;
  const {icon, tone} = commissionLooks[status];
  return (
    <Card role="article">
      <Stack row>
        <IconTile name={icon} tone={tone} />
        <Stack fill gap={2}>
          <Stack row wrap gap={4} justify="space-between">
            <Text variant="price" struck={status === 'reversed'}>
              {formatVnd(commission.amountVnd)}
            </Text>
            <Badge tone={tone} label={t(`status.${status}`)} />
          </Stack>
          <Text variant="caption">
            {t('bought', {
              digits: commission.memberPhoneEnd,
              date: formatDate(commission.createdAt),
            })}
          </Text>
          <Text variant="caption" tone="muted">
            {t(`when.${status}`, {date: formatDate(reversedAt ?? paidAt ?? payableAt)})}
          </Text>
        </Stack>
      </Stack>
    </Card>
  );
}
