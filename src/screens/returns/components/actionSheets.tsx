import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {returnReasonSchema} from '../../../../models/returns';
import {ConfirmSheet, ErrorNotice, FormField} from '../../../components';
import {useApiForm} from '../../../hooks/useApiForm';
import type {ActionProps} from './ReturnActions';

type SheetProps = ActionProps['sheet'];

/** Asks for nothing but a yes. */
export function PlainSheet({
  send,
  ...sheet
}: SheetProps & {send: () => Promise<void>}): ReactElement {
  const [failure, setFailure] = useState<unknown>();
  return (
    <ConfirmSheet {...sheet} onConfirm={() => send().catch(setFailure)}>
      <ErrorNotice error={failure} />
    </ConfirmSheet>
  );
}

interface ReasonProps extends SheetProps {
  placeholder: string;
  send: (reason: string) => Promise<void>;
}

export function ReasonSheet({placeholder, send, ...sheet}: ReasonProps): ReactElement {
  const {t} = useTranslation();
  const form = useApiForm({
    schema: returnReasonSchema,
    defaultValues: {reason: ''},
    save: ({reason}) => send(reason),
  });
  return (
    <ConfirmSheet {...sheet} onConfirm={form.submit}>
      <FormField
        multiline
        control={form.control}
        name="reason"
        label={t('returns.reason')}
        placeholder={placeholder}
      />
      <ErrorNotice error={form.failure.error} />
    </ConfirmSheet>
  );
}
