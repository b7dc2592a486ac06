import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type {z} from 'zod';
import {wordedIn} from '../../models/problems';
import {isFailure} from '../utils/failureText';
import {useSettings} from './useStore';

interface Options<Input extends FieldValues, Output, Answer> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** Rejects with a `Failure`, as a mutation's `unwrap()` does. */
  save: (values: Output) => Promise<Answer>;
  /** Runs once `unsaved` is false, so it can leave the screen without a question. */
  onSaved?: (answer: Answer) => void;
}

export interface ApiForm<Input extends FieldValues, Output> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  submit: () => Promise<void>;
  /** Props for an `ErrorNotice`: the server's message, with a retry unless it refused. */
  failure: {error: unknown; onRetry?: () => Promise<void>};
  unsaved: boolean;
}

/** A form that is checked by the server's own schema, and shows the server's refusals in place. */
export function useApiForm<Input extends FieldValues, Output, Answer>({
  schema,
  defaultValues,
  save,
  onSaved,
}: Options<Input, Output, Answer>): ApiForm<Input, Output> {
  const [{language}] = useSettings();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, wordedIn(language)),
    defaultValues,
  });
  const [error, setError] = useState<unknown>();
  const [saved, setSaved] = useState<{answer: Answer}>();
  const submitting = useRef<Promise<void>>(undefined);

  const announce = useEffectEvent((answer: Answer) => onSaved?.(answer));
  useEffect(() => {
    if (saved) {
      announce(saved.answer);
    }
  }, [saved]);

  // Problems already on show are worded again in the new language.
  const reword = useEffectEvent(() => form.formState.isSubmitted && form.trigger());
  useEffect(() => {
    void reword();
  }, [language]);

  function show(failure: unknown): void {
    const refusal = isFailure(failure) && failure.kind === 'refused' ? failure : undefined;
    const wrong = (Object.entries(refusal?.fields ?? {}) as [Path<Input>, string][]).filter(
      ([path]) => form.getValues(path) !== undefined,
    );
    wrong.forEach(([path, message], at) => form.setError(path, {message}, {shouldFocus: at === 0}));
    const saidBesideField = wrong.some(([, message]) => message === refusal?.message);
    setError(saidBesideField ? undefined : failure);
  }

  async function send(values: Output): Promise<void> {
    try {
      const answer = await save(values);
      form.reset(form.getValues(), {keepValues: true});
      setSaved({answer});
    } catch (failure) {
      show(failure);
    }
  }

  // The keyboard's Enter and the button can both ask; they share one call.
  function submit(): Promise<void> {
    setError(undefined);
    submitting.current ??= form
      .handleSubmit(send)()
      .finally(() => {
        submitting.current = undefined;
      });
    return submitting.current;
  }

  const refused = isFailure(error) && error.kind === 'refused';
  return {
    ...form,
    submit,
    failure: {error, onRetry: refused ? undefined : submit},
    unsaved: form.formState.isDirty,
  };
}
