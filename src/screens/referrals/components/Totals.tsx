import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatVnd, groupDigits} from '../../../../models/money';
import type {CommissionTotals} from '../../../../models/referrals';
import {Stack, StatCard} from '../../../components';
import {commissionLooks} from './CommissionCard';

export function Totals({
  totals,
  onPress,
}: {
  totals: CommissionTotals;
  onPress?: () => void;
}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'referrals'});
  return (
    <Stack row>
      {(['pending', 'payable'] as const).map(status => (
        <StatCard
          key={status}
          {...commissionLooks[status]}
          label={t(`status.${status}`)}
          value={formatVnd(totals[status].amountVnd)}
          footer={{label: t('cards'), value: groupDigits(totals[status].count), tone: 'success'}}
          onPress={onPress}
        />
      ))}
    </Stack>
  );
}
