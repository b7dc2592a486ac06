import {type ReactElement, type ReactNode, useEffect, useEffectEvent, useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  BottomBar,
  Button,
  ErrorNotice,
  LeaveSheet,
  ScrollBody,
  Stack,
} from '../../../src/components';
import {useToast} from '../../../src/context/ToastContext';
import {type ApiForm, useApiForm} from '../../../src/hooks/useApiForm';
import {goTo} from '../../frame/address';
import {BackHeading} from '../../frame/parts';

type Options<Values extends FieldValues> = Pick<
  Parameters<typeof useApiForm<Values, Values, unknown>>[0],
  'schema' | 'defaultValues' | 'save'
>;
type Draft<Values extends FieldValues> = ApiForm<Values, Values> & {close: () => void};

/** A form whose unsaved text survives a reload, and a visit to another page. */
export function useDraft<Values extends FieldValues>(options: Options<Values>): Draft<Values> {
  const {t} = useTranslation('console');
  const toast = useToast();
  const [key] = useState(`draft ${window.location.hash}`);

  function close(): void {
    sessionStorage.removeItem(key);
    goTo('courses');
  }

  const form = useApiForm({
    ...options,
    onSaved() {
      close();
      toast.success(t('courses.saved'));
    },
  });

  // The saved text can arrive after an older copy of it, and what was typed comes before both.
  const fillIn = useEffectEvent((saved: string) => {
    const draft = sessionStorage.getItem(key);
    form.reset(JSON.parse(saved));
    if (draft) {
      form.reset(JSON.parse(draft), {keepDefaultValues: true});
    }
  });
  const saved = JSON.stringify(options.defaultValues);
  useEffect(() => fillIn(saved), [saved]);

  const {watch} = form;
  useEffect(
    () =>
      watch(
        (values, {type}) =>
          type === 'change' && sessionStorage.setItem(key, JSON.stringify(values)),
      ).unsubscribe,
    [key, watch],
  );
  return {...form, close};
}

interface Props<Values extends FieldValues> {
  title: string;
  form: Draft<Values>;
  children: ReactNode;
}

export function Editor<Values extends FieldValues>({
  title,
  form,
  children,
}: Props<Values>): ReactElement {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);
  const leave = (): void => (form.unsaved ? setAsking(true) : form.close());
  return (
    <>
      <ScrollBody>
        <BackHeading title={title} onBack={leave} />
        {children}
      </ScrollBody>
      <BottomBar>
        <Stack fill>
          <ErrorNotice {...form.failure} />
          <Stack row>
            <Button fill variant="outline" label={t('common.cancel')} onPress={leave} />
            <Button fill label={t('common.save')} onPress={form.submit} />
          </Stack>
        </Stack>
      </BottomBar>
      <LeaveSheet visible={asking} onLeave={form.close} onStay={() => setAsking(false)} />
    </>
  );
}
