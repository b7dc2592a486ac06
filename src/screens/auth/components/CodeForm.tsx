import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CODE_DIGITS, verifyCodeRoute} from '../../../../models/accounts';
import {Button, CodeField, ErrorNotice} from '../../../components';
import {useToast} from '../../../context/ToastContext';
import {useApiForm} from '../../../hooks/useApiForm';
import type {SentCode} from '../../../hooks/useSentCode';
import {failureText} from '../../../utils/failureText';

const schema = verifyCodeRoute.body.pick({code: true});

interface Props extends SentCode {
  send: (to: string) => Promise<void>;
  confirm: (code: string) => Promise<unknown>;
  /** Names the button of an act that cannot be undone. The code then waits for a press. */
  danger?: string;
}

/** Takes a one-time code, and sends it as soon as it is whole. */
export function CodeForm({to, resendAt, send, confirm, danger}: Props): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const form = useApiForm({schema, defaultValues: {code: ''}, save: ({code}) => confirm(code)});
  const {field, fieldState} = useController({control: form.control, name: 'code'});

  function type(code: string): void {
    const changed = code !== field.value;
    field.onChange(code);
    if (changed && code.length === CODE_DIGITS && !danger) {
      void form.submit();
    }
  }

  async function resend(): Promise<void> {
    try {
      await send(to);
      form.resetField('code');
      form.setFocus('code');
      toast.success(t('auth.codeResent'));
    } catch (error) {
      toast.error(failureText(error));
    }
  }

  return (
    <>
      <CodeField
        ref={field.ref}
        label={t('auth.code')}
        value={field.value}
        onChangeText={type}
        onSubmitEditing={form.submit}
        error={fieldState.error?.message}
        resendAt={resendAt}
        onResend={resend}
      />
      <ErrorNotice {...form.failure} />
      <Button
        variant={danger ? 'danger' : 'main'}
        label={danger ?? t('auth.confirm')}
        busy={form.formState.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
