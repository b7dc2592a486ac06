import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {decideReportRoute, type Report, type ReportOutcome} from '../../../models/reports';
import {ConfirmSheet, ErrorNotice, FormField} from '../../../src/components';
import {useToast} from '../../../src/context/ToastContext';
import {useApiForm} from '../../../src/hooks/useApiForm';
import {useDecideReportMutation} from './reportsApi';

interface Props {
  report: Report;
  outcome: ReportOutcome;
  visible: boolean;
  onClose: () => void;
}

export function VerdictSheet({report: {id, kind}, outcome, ...sheet}: Props): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'reports'});
  const toast = useToast();
  const [decide] = useDecideReportMutation();
  const takingDown = outcome === 'taken_down';
  const form = useApiForm({
    schema: decideReportRoute.body,
    defaultValues: {outcome, reason: ''},
    save: decision => decide({id, ...decision}).unwrap(),
    onSaved() {
      sheet.onClose();
      toast.success(t(`${outcome}.done`));
    },
  });
  return (
    <ConfirmSheet
      {...sheet}
      danger={takingDown}
      title={`${t(`${outcome}.action`)} · ${t(`kinds.${kind}`)}`}
      message={t(
        outcome === 'dismissed' || kind === 'code' ? 'dismissed.any' : `${outcome}.${kind}`,
      )}
      confirmLabel={t(`${outcome}.action`)}
      onConfirm={form.submit}>
      <FormField
        autoFocus
        control={form.control}
        name="reason"
        label={t('reason')}
        hint={t(takingDown ? 'readByAuthor' : 'keptInLog')}
        onSubmitEditing={form.submit}
      />
      <ErrorNotice {...form.failure} />
    </ConfirmSheet>
  );
}
