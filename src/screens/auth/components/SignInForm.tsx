import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CODE_DIGITS, requestCodeRoute, verifyCodeRoute} from '../../../../models/accounts';
import {formatPhone} from '../../../../models/fields';
import {SECOND} from '../../../../models/time';
import {Button, CodeField, ErrorNotice, FormField, Stack, Text} from '../../../components';
import {useToast} from '../../../context/ToastContext';
import {useApiForm} from '../../../hooks/useApiForm';
import {useRequestCodeMutation, useVerifyCodeMutation} from '../../../services/authApi';
import {failureText} from '../../../utils/failureText';

interface SentCode {
  phone: string;
  resendAt: number;
}

/** A phone number, then the code that was sent to it. The console signs in with it too. */
export function SignInForm(): ReactElement {
  const [requestCode] = useRequestCodeMutation();
  const [sent, setSent] = useState<SentCode>();
  const [changingPhone, setChangingPhone] = useState(false);

  async function sendCode(phone: string): Promise<void> {
    // Coming back with the same number keeps the code that is already on its way.
    if (phone !== sent?.phone || Date.now() >= sent.resendAt) {
      const {resendInSeconds} = await requestCode({phone}).unwrap();
      setSent({phone, resendAt: Date.now() + resendInSeconds * SECOND});
    }
    setChangingPhone(false);
  }

  return sent && !changingPhone ? (
    <CodeStep {...sent} sendCode={sendCode} onChangePhone={() => setChangingPhone(true)} />
  ) : (
    <PhoneStep phone={sent?.phone ?? ''} sendCode={sendCode} />
  );
}

interface PhoneProps {
  phone: string;
  sendCode: (phone: string) => Promise<void>;
}

function PhoneStep({phone, sendCode}: PhoneProps): ReactElement {
  const {t} = useTranslation();
  const form = useApiForm({
    schema: requestCodeRoute.body,
    defaultValues: {phone: formatPhone(phone)},
    save: values => sendCode(values.phone),
  });
  return (
    <Stack>
      <Text role="heading" variant="title">
        {t('auth.signIn')}
      </Text>
      <FormField
        control={form.control}
        name="phone"
        label={t('auth.phone')}
        placeholder={t('auth.phonePlaceholder')}
        icon="phone-outline"
        inputMode="tel"
        autoComplete="tel"
        autoFocus={phone !== ''}
        onSubmitEditing={form.submit}
      />
      <ErrorNotice {...form.failure} />
      <Button
        label={t('auth.getCode')}
        iconAfter="arrow-right"
        busy={form.formState.isSubmitting}
        onPress={form.submit}
      />
    </Stack>
  );
}

interface CodeProps extends PhoneProps, SentCode {
  onChangePhone: () => void;
}

function CodeStep({phone, resendAt, sendCode, onChangePhone}: CodeProps): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const [verifyCode] = useVerifyCodeMutation();
  const form = useApiForm({
    schema: verifyCodeRoute.body,
    defaultValues: {phone, code: ''},
    save: values => verifyCode(values).unwrap(),
  });
  const {field, fieldState} = useController({control: form.control, name: 'code'});

  function type(code: string): void {
    const changed = code !== field.value;
    field.onChange(code);
    if (changed && code.length === CODE_DIGITS) {
      void form.submit();
    }
  }

  async function resend(): Promise<void> {
    try {
      await sendCode(phone);
      form.resetField('code');
      form.setFocus('code');
      toast.success(t('auth.codeResent'));
    } catch (error) {
      toast.error(failureText(error));
    }
  }

  return (
    <Stack>
      <Stack gap={0}>
        <Text role="heading" variant="title">
          {t('auth.enterCode')}
        </Text>
        <Stack row wrap gap={0} justify="space-between">
          <Text tone="muted">{t('auth.codeSentTo', {phone: formatPhone(phone)})}</Text>
          <Button variant="link" label={t('auth.changePhone')} onPress={onChangePhone} />
        </Stack>
      </Stack>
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
      <Button label={t('auth.confirm')} busy={form.formState.isSubmitting} onPress={form.submit} />
    </Stack>
  );
}
