import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {finishTransfersRoute, type OperatorTransfer} from '../../../models/operatorMoney';
import {
  Checkbox,
  ConfirmSheet,
  ErrorNotice,
  FieldError,
  FormField,
  Sheet,
  Stack,
  Text,
} from '../../../src/components';
import {useToast} from '../../../src/context/ToastContext';
import {useApiForm} from '../../../src/hooks/useApiForm';
import {totalsOf} from './totals';
import {useFailTransfersMutation, useFinishTransfersMutation} from './transfersApi';

export interface Recording {
  outcome: 'paid' | 'failed';
  transfers: OperatorTransfer[];
}

interface Props extends Recording {
  /** All that is being sent now. */
  current: OperatorTransfer[];
  onClose: () => void;
}

export function OutcomeSheet({current, outcome, transfers, onClose}: Props): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'transfers'});
  const toast = useToast();
  const [finish] = useFinishTransfersMutation();
  const [fail] = useFailTransfersMutation();
  const failed = outcome === 'failed';
  const movedOn = !transfers.every(({id, batchId}) =>
    current.some(now => now.id === id && now.batchId === batchId),
  );
  const totals = totalsOf(transfers);
  const form = useApiForm({
    schema: finishTransfersRoute.body.pick({note: true}).extend({
      // A failed transfer is sent again, so this is the one mistake that would pay twice.
      checked: z.boolean().refine(checked => checked || !failed, t('failed.mustCheck')),
    }),
    defaultValues: {note: '', checked: false},
    save: ({note}) =>
      (failed ? fail : finish)({
        ids: transfers.map(({id}) => id),
        batchId: transfers[0]?.batchId,
        note,
      }).unwrap(),
    onSaved() {
      onClose();
      toast.success(t(`${outcome}.done`, totals));
    },
  });
  if (movedOn && !form.formState.isSubmitting) {
    return (
      <Sheet visible title={t('movedOn.title')} onClose={onClose}>
        <Text tone="muted">{t('movedOn.message')}</Text>
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      visible
      danger={failed}
      title={t(`${outcome}.question`, {what: t('batchTotal', totals)})}
      message={t(`${outcome}.consequences`)}
      confirmLabel={t('record')}
      onConfirm={form.submit}
      onClose={onClose}>
      <FormField autoFocus control={form.control} name="note" label={t(`${outcome}.note`)} />
      {failed && (
        <Controller
          control={form.control}
          name="checked"
          render={({field, fieldState: {error}}) => (
            <Stack gap={0}>
              <Checkbox label={t('failed.checked')} checked={field.value} onChange={field.onChange}>
                <Stack fill>
                  <Text>{t('failed.checked')}</Text>
                </Stack>
              </Checkbox>
              <FieldError error={error?.message} />
            </Stack>
          )}
        />
      )}
      <ErrorNotice {...form.failure} />
    </ConfirmSheet>
  );
}
