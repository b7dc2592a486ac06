import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {approveStoreRoute, suspendStoreRoute, type ReviewedStore} from '../../../models/operator';
import {ConfirmSheet, ErrorNotice, FormField} from '../../../src/components';
import {useToast} from '../../../src/context/ToastContext';
import {useApiForm} from '../../../src/hooks/useApiForm';
import {letsSell, type Decision} from './decisions';
import {useApproveStoreMutation, useSuspendStoreMutation} from './storesApi';

const noteSchema = approveStoreRoute.body.pick({reason: true});

interface Props {
  /** As the operator saw it on choosing the decision. */
  store: ReviewedStore;
  decision: Decision;
  visible: boolean;
  onClose: () => void;
  onDecided: () => void;
}

export function DecisionSheet({
  store: {id, name, regNumber},
  decision,
  onDecided,
  ...sheet
}: Props): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'stores'});
  const toast = useToast();
  const [approve] = useApproveStoreMutation();
  const [suspend] = useSuspendStoreMutation();
  const approving = letsSell(decision);
  const form = useApiForm({
    schema: approving ? noteSchema : suspendStoreRoute.body,
    defaultValues: {reason: ''},
    save: ({reason}) =>
      (approving
        ? approve({id, reason, checked: {name, regNumber}})
        : suspend({id, reason})
      ).unwrap(),
    onSaved() {
      onDecided();
      toast.success(t(`${decision}.done`, {name}));
    },
  });
  return (
    <ConfirmSheet
      {...sheet}
      danger={!approving}
      title={t(`${decision}.question`, {name})}
      message={t(`${decision}.consequences`, {regNumber})}
      confirmLabel={t(`${decision}.action`)}
      onConfirm={form.submit}>
      <FormField
        multiline
        autoFocus={!approving}
        control={form.control}
        name="reason"
        label={t(approving ? 'note' : 'reason')}
        hint={t(approving ? 'noteHint' : 'reasonHint')}
      />
      <ErrorNotice {...form.failure} />
    </ConfirmSheet>
  );
}
