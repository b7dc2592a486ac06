import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CodeSent} from '../../../models/accounts';
import {formatPhone} from '../../../models/fields';
import {Sheet, Text} from '../../components';
import {useSentCode} from '../../hooks/useSentCode';
import {useUser} from '../../hooks/useStore';
import {CodeForm} from '../auth/components/CodeForm';

interface Options<Terms> {
  title: string;
  /** Names the button of an act that cannot be undone. */
  danger?: string;
  request(terms: Terms): Promise<CodeSent>;
  act(terms: Terms & {code: string}): Promise<unknown>;
}

/**
 * An act that takes a fresh code. `confirm` sends one and resolves when the act is done. It rejects
 * with the failure if none could be sent, and with nothing if the user closes the sheet.
 */
export function useCodeSheet<Terms extends object>({
  title,
  danger,
  request,
  act,
}: Options<Terms>): {confirm(terms: Terms): Promise<void>; sheet: ReactElement | undefined} {
  const {t} = useTranslation();
  const phone = formatPhone(useUser()?.phone ?? '');
  // A code is good for one set of terms, as a sign-in code is for one phone.
  const {awaited, send} = useSentCode(terms => request(JSON.parse(terms)));
  const [waiting, setWaiting] = useState<{resolve(): void; reject(): void}>();

  return {
    async confirm(terms) {
      await send(JSON.stringify(terms));
      await new Promise<void>((resolve, reject) => setWaiting({resolve, reject})).finally(() =>
        setWaiting(undefined),
      );
    },
    sheet: waiting && awaited && (
      <Sheet visible title={title} onClose={() => waiting.reject()}>
        <Text tone="muted">{t('security.codeSentTo', {phone})}</Text>
        <CodeForm
          {...awaited}
          danger={danger}
          send={send}
          confirm={code => act({...JSON.parse(awaited.to), code}).then(waiting.resolve)}
        />
      </Sheet>
    ),
  };
}
