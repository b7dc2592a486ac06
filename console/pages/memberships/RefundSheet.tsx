import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatPhone} from '../../../models/fields';
import {formatVnd} from '../../../models/money';
import {refundMembershipRoute, type SoldMembership} from '../../../models/operatorMemberships';
import {Card, ConfirmSheet, ErrorNotice, FormField, SwitchRow} from '../../../src/components';
import {useToast} from '../../../src/context/ToastContext';
import {useApiForm} from '../../../src/hooks/useApiForm';
import {useRefundMembershipMutation} from './membershipsApi';

export function RefundSheet({
  sold,
  onClose,
}: {
  sold: SoldMembership;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'memberships.refund'});
  const toast = useToast();
  const [refund] = useRefundMembershipMutation();
  const form = useApiForm({
    schema: refundMembershipRoute.body,
    defaultValues: {reason: '', alreadyReturned: false},
    save: order => refund({id: sold.id, ...order}).unwrap(),
    onSaved() {
      onClose();
      toast.success(t('done'));
    },
  });
  const {field} = useController({control: form.control, name: 'alreadyReturned'});
  const commission = sold.commissionVnd
    ? t('commission', {amount: formatVnd(sold.commissionVnd)})
    : '';
  return (
    <ConfirmSheet
      visible
      danger
      title={t('question', {amount: formatVnd(sold.priceVnd), phone: formatPhone(sold.userPhone)})}
      message={`${t('days')} ${commission}`}
      confirmLabel={t('action')}
      onConfirm={form.submit}
      onClose={onClose}>
      <Card>
        <SwitchRow
          title={t('returned')}
          subtitle={t(field.value ? 'onlyRecorded' : 'queued')}
          checked={!!field.value}
          onChange={field.onChange}
        />
      </Card>
      <FormField control={form.control} name="reason" label={t('reason')} hint={t('reasonHint')} />
      <ErrorNotice {...form.failure} />
    </ConfirmSheet>
  );
}
