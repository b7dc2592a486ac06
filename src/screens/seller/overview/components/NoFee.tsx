import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatVnd} from '../../../../../models/money';
import {feeAt, type Overview, setComparisonRoute} from '../../../../../models/overview';
import {
  Card,
  ConfirmSheet,
  Divider,
  ErrorNotice,
  EventCard,
  FormNumberField,
  KeyValue,
} from '../../../../components';
import {useApiForm} from '../../../../hooks/useApiForm';
import {useSetComparisonMutation} from '../../../../services/salesApi';

export function NoFee({
  comparison: {percent, keptVnd},
  current: {revenueVnd},
}: Overview): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'overview.fee'});
  const [open, setOpen] = useState(false);
  return (
    <>
      <EventCard
        icon="hand-coin-outline"
        tone="success"
        title={t('title', {fee: formatVnd(0)})}
        subtitle={keptVnd > 0 ? t('kept', {amount: formatVnd(keptVnd), percent}) : t('keepAll')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <RateSheet percent={percent} revenueVnd={revenueVnd} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

interface SheetProps {
  percent: number;
  revenueVnd: number;
  onClose: () => void;
}

function RateSheet({percent, revenueVnd, onClose}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const [setComparison] = useSetComparisonMutation();
  const form = useApiForm({
    schema: setComparisonRoute.body,
    defaultValues: {percent},
    save: rate => setComparison(rate).unwrap(),
    onSaved: onClose,
  });
  const typed = setComparisonRoute.body.safeParse(form.watch()).data?.percent ?? percent;
  return (
    <ConfirmSheet
      visible
      title={t('overview.fee.compare')}
      message={t('overview.fee.explanation')}
      confirmLabel={t('common.save')}
      onConfirm={form.submit}
      onClose={onClose}>
      <FormNumberField
        control={form.control}
        name="percent"
        label={t('overview.fee.rate')}
        suffix="%"
      />
      <Card>
        <KeyValue label={t('overview.revenue')} value={formatVnd(revenueVnd)} />
        <KeyValue label={t('overview.fee.ours')} value={formatVnd(0)} />
        <Divider />
        <KeyValue
          strong
          tone="success"
          label={t('overview.fee.difference', {percent: typed})}
          value={formatVnd(feeAt(typed, revenueVnd))}
        />
      </Card>
      <ErrorNotice {...form.failure} />
    </ConfirmSheet>
  );
}
