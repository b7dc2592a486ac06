import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {formatVnd} from '../../../../../models/money';
import {sayProblem} from '../../../../../models/problems';
import {NumberField} from '../../../../components';
import {useSettings} from '../../../../hooks/useStore';
import type {ProductValues} from '../listing';

interface Props {
  name: `variants.${number}.${'price' | 'memberPrice'}`;
  label: string;
  'aria-label': string;
  placeholder: string;
  hint: string;
}

/** Takes đồng as people type them, such as "150k" or "1tr2", and shows what it understood. */
export function AmountField({name, hint, ...input}: Props): ReactElement {
  const [{language}] = useSettings();
  const {field, fieldState} = useController<ProductValues, Props['name']>({name});
  const [typing, setTyping] = useState(false);
  const unreadable = fieldState.invalid && Number.isNaN(field.value);
  return (
    <NumberField
      {...input}
      ref={field.ref}
      value={field.value}
      onChange={amount => {
        setTyping(true);
        field.onChange(amount);
      }}
      onBlur={() => {
        setTyping(false);
        field.onBlur();
      }}
      suffix="₫"
      hint={typing && field.value ? `= ${formatVnd(field.value)}` : hint}
      error={unreadable ? sayProblem('amount', language) : fieldState.error?.message}
      // The digit pad has no "k" or "tr".
      inputMode={undefined}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
