import {useEffect, useEffectEvent, useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useToast} from '../../src/context/ToastContext';
import {type ApiForm, useApiForm} from '../../src/hooks/useApiForm';

export type DraftOptions<Values extends FieldValues> = Pick<
  Parameters<typeof useApiForm<Values, Values, unknown>>[0],
  'schema' | 'defaultValues' | 'save'
>;

export type Draft<Values extends FieldValues> = ApiForm<Values, Values> & {
  /** Forgets the draft. */
  close: () => void;
  /** For a change that is not typed, such as a new row. */
  replace: (values: Values) => void;
};

/** A form whose unsaved text survives a reload, and a visit to another page. */
export function useDraft<Values extends FieldValues>({
  savedText,
  onClose,
  ...options
}: DraftOptions<Values> & {savedText: string; onClose?: () => void}): Draft<Values> {
  const toast = useToast();
  const [key] = useState(`draft ${window.location.hash}`);

  function close(): void {
    sessionStorage.removeItem(key);
    onClose?.();
  }

  const form = useApiForm({
    ...options,
    onSaved() {
      close();
      toast.success(savedText);
    },
  });

  function replace(values: Values): void {
    sessionStorage.setItem(key, JSON.stringify(values));
    form.reset(values, {keepDefaultValues: true});
  }

  // The saved text can arrive after an older copy of it, and what was typed comes before both.
  const fillIn = useEffectEvent((saved: string) => {
    const draft = sessionStorage.getItem(key);
    form.reset(JSON.parse(saved));
    if (draft) {
      replace(JSON.parse(draft));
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
  return {...form, close, replace};
}
