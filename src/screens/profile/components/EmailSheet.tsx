import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {requestEmailCodeRoute} from '../../../../models/accounts';
import {Button, ErrorNotice, EventCard, FormField, Sheet, Text} from '../../../components';
import {useToast} from '../../../context/ToastContext';
import {useApiForm} from '../../../hooks/useApiForm';
import {useSentCode} from '../../../hooks/useSentCode';
import {useUser} from '../../../hooks/useStore';
import {
  useConfirmEmailMutation,
  useRemoveEmailMutation,
  useRequestEmailCodeMutation,
} from '../../../services/authApi';
import {failureText} from '../../../utils/failureText';
import {CodeForm} from '../../auth/components/CodeForm';

/** It stays mounted while closed, so a code that is on its way can still be entered on reopening. */
export function EmailSheet(sheet: {visible: boolean; onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const confirmed = useUser()?.email;
  const [changing, setChanging] = useState(false);
  const [requestCode] = useRequestEmailCodeMutation();
  const [confirmEmail] = useConfirmEmailMutation();
  const {awaited, send, changeAddress, forget} = useSentCode(email =>
    requestCode({email}).unwrap(),
  );
  const form = useApiForm({
    schema: requestEmailCodeRoute.body,
    defaultValues: {email: ''},
    save: ({email}) => send(email),
  });

  function close(): void {
    setChanging(false);
    sheet.onClose();
  }

  async function confirm(email: string, code: string): Promise<void> {
    await confirmEmail({email, code}).unwrap();
    close();
    forget();
    form.reset({email: ''});
    toast.success(t('notifications.email.added', {email}));
  }

  function step(): ReactElement {
    if (awaited) {
      return (
        <>
          <Text tone="muted">{t('notifications.email.codeSentTo', {email: awaited.to})}</Text>
          <CodeForm {...awaited} send={send} confirm={code => confirm(awaited.to, code)} />
          <Button variant="link" label={t('notifications.email.change')} onPress={changeAddress} />
        </>
      );
    }
    if (confirmed && !changing) {
      return <Confirmed email={confirmed} onChange={() => setChanging(true)} onRemoved={close} />;
    }
    return (
      <>
        <FormField
          autoFocus
          control={form.control}
          name="email"
          label={t('notifications.email.address')}
          icon="email-outline"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={form.submit}
        />
        <ErrorNotice {...form.failure} />
        <Button
          label={t('auth.getCode')}
          busy={form.formState.isSubmitting}
          onPress={form.submit}
        />
      </>
    );
  }

  return (
    <Sheet visible={sheet.visible} onClose={close} title={t('notifications.email.title')}>
      {!awaited && <Text tone="muted">{t('notifications.email.explanation')}</Text>}
      {step()}
    </Sheet>
  );
}

interface ConfirmedProps {
  email: string;
  onChange: () => void;
  onRemoved: () => void;
}

function Confirmed({email, onChange, onRemoved}: ConfirmedProps): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const [removeEmail] = useRemoveEmailMutation();

  async function remove(): Promise<void> {
    try {
      await removeEmail().unwrap();
      onRemoved();
      toast.success(t('notifications.email.removed'));
    } catch (error) {
      toast.error(failureText(error));
    }
  }

  return (
    <>
      <EventCard
        icon="email-check-outline"
        tone="success"
        title={email}
        subtitle={t('notifications.email.confirmed')}
      />
      <Button variant="outline" label={t('notifications.email.change')} onPress={onChange} />
      <Button variant="dangerOutline" label={t('notifications.email.remove')} onPress={remove} />
    </>
  );
}
