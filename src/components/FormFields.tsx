import type {ReactElement} from 'react';
import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {Field, type FieldProps} from './Field';
import {NumberField, type NumberFieldProps} from './NumberField';

type Bound<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** Text is kept exactly as typed: rewriting it would break a Telex keyboard in mid-word. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<FieldProps, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <Field
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

/** Its value in the form is a number, or `null` while it is empty. */
export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<NumberFieldProps, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <NumberField
      {...props}
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
