import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {complaintAbout, reasonsToReport, type ReportKind} from '../../../models/reports';
import {
  Card,
  ConfirmSheet,
  ErrorNotice,
  FieldFrame,
  FormField,
  RadioRow,
  Stack,
} from '../../components';
import {useToast} from '../../context/ToastContext';
import {useApiForm} from '../../hooks/useApiForm';
import {useReportCodeMutation, useReportContentMutation} from '../../services/reportsApi';

interface Props {
  kind: ReportKind;
  subject: string;
  visible: boolean;
  onClose: () => void;
}

export function ReportSheet({kind, subject, ...sheet}: Props): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const [reportContent] = useReportContentMutation();
  const [reportCode] = useReportCodeMutation();
  const form = useApiForm({
    schema: complaintAbout(kind),
    defaultValues: {note: ''},
    save: complaint =>
      kind === 'code'
        ? reportCode({...complaint, code: subject}).unwrap()
        : reportContent({...complaint, kind, subject}).unwrap(),
    onSaved() {
      sheet.onClose();
      toast.success(t('reports.sent'));
    },
  });
  const {field, fieldState} = useController({control: form.control, name: 'reason'});
  return (
    <ConfirmSheet
      {...sheet}
      title={t(`reports.titles.${kind}`)}
      message={t('reports.consequences')}
      confirmLabel={t('reports.send')}
      onConfirm={form.submit}>
      <FieldFrame label={t('reports.reason')} error={fieldState.error && t('reports.chooseReason')}>
        <Card role="radiogroup" aria-label={t('reports.reason')}>
          <Stack gap={0}>
            {reasonsToReport[kind].map(reason => (
              <RadioRow
                key={reason}
                title={t(`reports.reasons.${reason}`)}
                checked={reason === field.value}
                onPress={() => field.onChange(reason)}
              />
            ))}
          </Stack>
        </Card>
      </FieldFrame>
      <FormField
        multiline
        control={form.control}
        name="note"
        label={t('reports.note')}
        placeholder={kind === 'code' ? t('reports.codeExample') : undefined}
      />
      <ErrorNotice {...form.failure} />
    </ConfirmSheet>
  );
}
