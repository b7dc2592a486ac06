import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {codeCorrectionSchema} from '../../../models/operatorShipping';
import {ConfirmSheet, ErrorNotice, FormField} from '../../../src/components';
import {useToast} from '../../../src/context/ToastContext';
import {useApiForm} from '../../../src/hooks/useApiForm';
import {useCorrectTrackingCodeMutation} from './shippingApi';

export function CodeCorrectionSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'shipping'});
  const toast = useToast();
  const [correct] = useCorrectTrackingCodeMutation();
  const {control, submit, failure} = useApiForm({
    schema: codeCorrectionSchema,
    defaultValues: {mistyped: '', trackingCode: '', note: ''},
    save: correction => correct(correction).unwrap(),
    onSaved() {
      onClose();
      toast.success(t('correction.done'));
    },
  });
  return (
    <ConfirmSheet
      visible
      title={t('correction.action')}
      message={t('correction.message')}
      confirmLabel={t('correction.confirm')}
      onConfirm={submit}
      onClose={onClose}>
      <FormField
        control={control}
        name="mistyped"
        label={t('correction.mistyped')}
        autoCapitalize="characters"
      />
      <FormField
        control={control}
        name="trackingCode"
        label={t('correction.right')}
        autoCapitalize="characters"
      />
      <FormField
        control={control}
        name="note"
        label={t('byHand.note')}
        hint={t('byHand.noteHint')}
      />
      <ErrorNotice {...failure} />
    </ConfirmSheet>
  );
}
