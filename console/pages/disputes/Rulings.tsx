import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import type {Dispute, Ruling} from '../../../models/disputes';
import {formatVnd} from '../../../models/money';
import {returnReasonSchema} from '../../../models/returns';
import {
  BottomBar,
  Button,
  ConfirmSheet,
  ErrorNotice,
  FormField,
  FormNumberField,
  Notice,
} from '../../../src/components';
import {useToast} from '../../../src/context/ToastContext';
import {useApiForm} from '../../../src/hooks/useApiForm';
import {useMovedOnToast} from '../../../src/screens/returns/useMovedOnToast';
import {useDecideDisputeMutation} from './disputesApi';

export function Rulings({dispute}: {dispute: Dispute}): ReactElement {
  return (
    <BottomBar>
      {dispute.rulings.map(ruling => (
        <RulingButton key={ruling} dispute={dispute} ruling={ruling} />
      ))}
    </BottomBar>
  );
}

function RulingButton({dispute, ruling}: {dispute: Dispute; ruling: Ruling}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'disputes'});
  const toast = useToast();
  const sayIfMovedOn = useMovedOnToast();
  const [decide] = useDecideDisputeMutation();
  const [asking, setAsking] = useState(false);
  const {id, refundVnd, orderCode} = dispute;
  const amount = formatVnd(refundVnd);
  const form = useApiForm({
    schema: returnReasonSchema.extend({amountVnd: z.int().min(1).max(refundVnd)}),
    defaultValues: {reason: '', amountVnd: refundVnd},
    save: decision =>
      decide({id, ruling, ...decision})
        .unwrap()
        .catch(sayIfMovedOn),
    onSaved() {
      setAsking(false);
      toast.success(t('decided', {code: orderCode}));
    },
  });
  return (
    <>
      <Button
        fill
        variant={ruling === 'reject' ? 'dangerOutline' : 'outline'}
        label={t(`${ruling}.action`)}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        danger={ruling === 'reject'}
        title={t(`${ruling}.question`)}
        message={t(`${ruling}.consequences`, {amount})}
        confirmLabel={t('confirm')}
        onConfirm={form.submit}
        onClose={() => setAsking(false)}>
        {ruling === 'refund' && (
          <FormNumberField
            control={form.control}
            name="amountVnd"
            suffix="₫"
            label={t('amount')}
            hint={t('amountHint', {amount})}
          />
        )}
        <FormField
          multiline
          control={form.control}
          name="reason"
          label={t('reason')}
          hint={t('reasonHint')}
        />
        <Notice icon="gavel" tone="gold" text={t('final')} />
        <ErrorNotice {...form.failure} />
      </ConfirmSheet>
    </>
  );
}
