import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {handEventSchema, parcelEventCodes} from '../../../models/operatorShipping';
import {addDays, formatDate, vietnamDay} from '../../../models/time';
import {
  ConfirmSheet,
  ErrorNotice,
  FormField,
  FormNumberField,
  SelectField,
} from '../../../src/components';
import {useToast} from '../../../src/context/ToastContext';
import {useApiForm} from '../../../src/hooks/useApiForm';
import {useRecordParcelEventMutation} from './shippingApi';

const DAYS_OFFERED = 60;

export function HandEventSheet({
  isCash,
  onClose,
}: {
  isCash: boolean;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'shipping'});
  const toast = useToast();
  const [record] = useRecordParcelEventMutation();
  const today = vietnamDay(new Date());
  const form = useApiForm({
    schema: handEventSchema,
    defaultValues: {
      trackingCode: '',
      code: isCash ? 'cod_remitted' : undefined,
      day: today,
      amountVnd: null,
      note: '',
    },
    save: event => record(event).unwrap(),
    onSaved() {
      onClose();
      toast.success(t('byHand.done'));
    },
  });
  const {control} = form;
  const code = useController({control, name: 'code'});
  const day = useController({control, name: 'day'});
  const days = Array.from({length: DAYS_OFFERED}, (_, ago) => addDays(today, -ago));
  return (
    <ConfirmSheet
      visible
      title={t('byHand.title')}
      message={t('byHand.message')}
      confirmLabel={t('byHand.confirm')}
      onConfirm={form.submit}
      onClose={onClose}>
      <FormField
        control={control}
        name="trackingCode"
        label={t('byHand.trackingCode')}
        autoCapitalize="characters"
      />
      <SelectField
        label={t('byHand.event')}
        hint={code.field.value && t(`stepHints.${code.field.value}`)}
        options={parcelEventCodes.map(value => ({value, label: t(`steps.${value}`)}))}
        value={code.field.value}
        onChange={chosen => {
          code.field.onChange(chosen);
          form.resetField('amountVnd');
        }}
        error={code.fieldState.error?.message}
      />
      {code.field.value === 'cod_remitted' && (
        <FormNumberField control={control} name="amountVnd" label={t('byHand.amount')} suffix="₫" />
      )}
      <SelectField
        label={t('byHand.day')}
        options={days.map(value => ({value, label: formatDate(value)}))}
        value={day.field.value}
        onChange={day.field.onChange}
        error={day.fieldState.error?.message}
      />
      <FormField
        control={control}
        name="note"
        label={t('byHand.note')}
        hint={t('byHand.noteHint')}
      />
      <ErrorNotice {...form.failure} />
    </ConfirmSheet>
  );
}
