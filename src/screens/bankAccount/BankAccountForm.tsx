import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type BankAccount,
  type BankAccountInput,
  bankAccountInputSchema,
  redirectsMoney,
} from '../../../models/bankAccounts';
import {Button, Notice} from '../../components';
import {useToast} from '../../context/ToastContext';
import {useApiForm} from '../../hooks/useApiForm';
import {
  useRequestBankCodeMutation,
  useSaveBankAccountMutation,
} from '../../services/bankAccountApi';
import {FormBody} from '../forms/FormBody';
import {useCodeSheet} from '../security/useCodeSheet';
import {BankAccountFields, bankAccountValues} from './BankAccountFields';

export function BankAccountForm({account}: {account: BankAccount | null}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [save] = useSaveBankAccountMutation();
  const [requestCode] = useRequestBankCodeMutation();
  const {confirm, sheet} = useCodeSheet<BankAccountInput>({
    title: t('bankAccount.confirm'),
    request: values => requestCode(values).unwrap(),
    act: values => save(values).unwrap(),
  });
  const form = useApiForm({
    schema: bankAccountInputSchema,
    defaultValues: bankAccountValues(account),
    save: (values): Promise<unknown> =>
      redirectsMoney(account, values) ? confirm(values) : save(values).unwrap(),
    onSaved() {
      toast.success(t('bankAccount.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormBody
      form={form}
      buttons={<Button fill label={t('bankAccount.save')} onPress={form.submit} />}>
      {account ? (
        <Notice icon="shield-lock-outline" tone="gold" text={t('bankAccount.changeHolds')} />
      ) : (
        <Notice icon="bank-outline" text={t('bankAccount.purpose')} />
      )}
      <BankAccountFields />
      {sheet}
    </FormBody>
  );
}
