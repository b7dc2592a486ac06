import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatPhone} from '../../../models/fields';
import {formatVnd} from '../../../models/money';
import {
  type LooseTransfer,
  readMembershipMemo,
  recordMembershipRoute,
} from '../../../models/operatorMemberships';
import {LARGEST_PAGE} from '../../../models/paging';
import {formatDate, formatMoment} from '../../../models/time';
import {
  Card,
  ConfirmSheet,
  ErrorNotice,
  FieldFrame,
  FormField,
  FormNumberField,
  RadioRow,
} from '../../../src/components';
import {useToast} from '../../../src/context/ToastContext';
import {useApiForm} from '../../../src/hooks/useApiForm';
import {
  useLooseTransfersQuery,
  useMembershipSettingsQuery,
  useRecordMembershipMutation,
} from './membershipsApi';

export function RecordSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'memberships'});
  const toast = useToast();
  const settings = useMembershipSettingsQuery();
  const transfers = useLooseTransfersQuery({limit: LARGEST_PAGE});
  const [record] = useRecordMembershipMutation();
  const plans = settings.data?.plans ?? [];
  const loose = transfers.data?.items ?? [];
  const form = useApiForm({
    schema: recordMembershipRoute.body,
    defaultValues: {
      phone: '',
      plan: '1-year',
      referralCode: '',
      reference: '',
      transferId: null,
      ruledOut: [],
    },
    save: typed => record(typed).unwrap(),
    onSaved({userPhone, endsAt}) {
      onClose();
      toast.success(t('record.done', {phone: formatPhone(userPhone), date: formatDate(endsAt)}));
    },
  });
  const {control} = form;
  const plan = useController({control, name: 'plan'});
  const [transferId, ruledOut] = form.watch(['transferId', 'ruledOut']);

  function choose({id, amountVnd, memo}: LooseTransfer): void {
    const {phone = '', referralCode = ''} = readMembershipMemo(memo) ?? {};
    const priced = plans.find(({priceVnd}) => priceVnd === amountVnd)?.id ?? '';
    form.reset({
      transferId: id,
      amountVnd,
      phone: formatPhone(phone),
      referralCode,
      plan: priced,
      reference: '',
    });
  }

  function ruleAllOut(): void {
    form.setValue('transferId', null);
    form.setValue(
      'ruledOut',
      loose.map(({id}) => id),
    );
  }

  return (
    <ConfirmSheet
      visible
      title={t('record.action')}
      message={t('record.hint')}
      confirmLabel={t('record.confirm')}
      onConfirm={form.submit}
      onClose={onClose}>
      <ErrorNotice {...form.failure} />
      <ErrorNotice
        error={settings.error ?? transfers.error}
        onRetry={() => Promise.all([settings.refetch(), transfers.refetch()])}
      />
      {(loose.length > 0 || transferId) && (
        <Card role="radiogroup" label={t('record.which')} aria-label={t('record.which')}>
          {loose.map(one => (
            <RadioRow
              key={one.id}
              title={`${formatVnd(one.amountVnd)} · ${formatMoment(one.at)}`}
              subtitle={one.memo}
              checked={one.id === transferId}
              onPress={() => choose(one)}
            />
          ))}
          <RadioRow
            title={t('record.another')}
            checked={!transferId && !!ruledOut?.length}
            onPress={ruleAllOut}
          />
        </Card>
      )}
      {!transferId && (
        <>
          <FormField
            control={control}
            name="reference"
            label={t('record.reference')}
            hint={t('record.referenceHint')}
          />
          <FormNumberField
            control={control}
            name="amountVnd"
            label={t('record.amount')}
            suffix="₫"
          />
        </>
      )}
      <FormField control={control} name="phone" label={t('record.phone')} inputMode="tel" />
      <FieldFrame label={t('record.plan')} error={plan.fieldState.error?.message}>
        <Card role="radiogroup" aria-label={t('record.plan')}>
          {plans.map(({id, years, priceVnd}) => (
            <RadioRow
              key={id}
              title={`${t('plan', {count: years})} · ${formatVnd(priceVnd)}`}
              checked={id === plan.field.value}
              onPress={() => plan.field.onChange(id)}
            />
          ))}
        </Card>
      </FieldFrame>
      {settings.data?.referralsOn && (
        <FormField control={control} name="referralCode" label={t('record.code')} />
      )}
    </ConfirmSheet>
  );
}
