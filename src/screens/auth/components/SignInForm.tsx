import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {requestCodeRoute} from '../../../../models/accounts';
import {formatPhone} from '../../../../models/fields';
import {Button, ErrorNotice, FormField, Stack, Text} from '../../../components';
import {useApiForm} from '../../../hooks/useApiForm';
import {useSentCode} from '../../../hooks/useSentCode';
import {useRequestCodeMutation, useVerifyCodeMutation} from '../../../services/authApi';
import {CodeForm} from './CodeForm';

interface Props {
  /** Links an identity provider's account to the phone. */
  ticket?: string;
  /** Another way in, offered until a code is sent. */
  alternative?: ReactNode;
}

/** A phone number, then the code that was sent to it. The console signs in with it too. */
export function SignInForm({ticket, alternative}: Props): ReactElement {
  const {t} = useTranslation();
  const [requestCode] = useRequestCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();
  const {awaited, lastTo, send, changeAddress} = useSentCode(phone =>
    requestCode({phone}).unwrap(),
  );

  if (!awaited) {
    return (
      <>
        <PhoneStep phone={lastTo} sendCode={send} />
        {alternative}
      </>
    );
  }
  const phone = awaited.to;
  return (
    <Stack>
      <Stack gap={0}>
        <Text role="heading" variant="title">
          {t('auth.enterCode')}
        </Text>
        <Stack row wrap gap={0} justify="space-between">
          <Text tone="muted">{t('auth.codeSentTo', {phone: formatPhone(phone)})}</Text>
          <Button variant="link" label={t('auth.changePhone')} onPress={changeAddress} />
        </Stack>
      </Stack>
      <CodeForm
        {...awaited}
        send={send}
        confirm={code => verifyCode({phone, code, ticket}).unwrap()}
      />
    </Stack>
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
