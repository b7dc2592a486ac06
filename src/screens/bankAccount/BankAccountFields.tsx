import type {ReactElement} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {BankAccount, BankAccountInput} from '../../../models/bankAccounts';
import {LARGEST_PAGE} from '../../../models/paging';
import {FormField, QueryView, SelectField} from '../../components';
import {useBanksQuery} from '../../services/bankAccountApi';
import {FieldAnchor} from '../forms/FieldAnchor';

export function bankAccountValues(account?: BankAccount | null): BankAccountInput {
  const {bankBin = '', number = '', holder = ''} = account ?? {};
  return {bankBin, number, holder};
}

interface Props {
  /** The start of the fields' paths, where the account is only a part of the form. */
  prefix?: `${string}.`;
}

export function BankAccountFields({prefix}: Props): ReactElement {
  const {t} = useTranslation();
  const {control} = useFormContext<Record<string, string>>();
  const path = (name: keyof BankAccountInput): string => `${prefix ?? ''}${name}`;
  const {field, fieldState} = useController({control, name: path('bankBin')});
  const banks = useBanksQuery({limit: LARGEST_PAGE});
  const options = (banks.data?.items ?? []).map(({bin, shortName, name}) => ({
    value: bin,
    label: shortName,
    detail: name,
  }));
  return (
    <>
      <FieldAnchor ref={field.ref}>
        <SelectField
          label={t('bankAccount.bank')}
          options={options}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
          empty={<QueryView query={banks}>{() => null}</QueryView>}
        />
      </FieldAnchor>
      {/* Some banks put letters in an account's number, so a keypad of digits would not do. */}
      <FormField
        control={control}
        name={path('number')}
        label={t('bankAccount.number')}
        hint={t('bankAccount.numberHint')}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name={path('holder')}
        label={t('bankAccount.holder')}
        hint={t('bankAccount.holderHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
