import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {maskedAccount} from '../../../../models/bankAccounts';
import {Card, CardSkeleton, RadioRow, Row} from '../../../components';
import {BankAccountFields} from '../../bankAccount/BankAccountFields';
import type {ReturnForm} from './useReturnForm';

export function WalletDestination(): ReactElement {
  const {t} = useTranslation();
  return (
    <Card label={t('returns.refund.to')}>
      <Row
        icon="wallet-outline"
        title={t('returnForm.wallet')}
        subtitle={t('returnForm.walletHint')}
      />
    </Card>
  );
}

export function BankDestination({
  savedAccount,
  typesAccount,
  setToOtherAccount,
}: ReturnForm): ReactElement {
  const {t} = useTranslation();
  if (savedAccount === undefined) {
    return <CardSkeleton />;
  }
  return (
    <Card label={t('returns.refund.to')}>
      {savedAccount ? (
        <>
          <RadioRow
            icon="bank-outline"
            title={maskedAccount(savedAccount)}
            subtitle={savedAccount.holder}
            checked={!typesAccount}
            onPress={() => setToOtherAccount(false)}
          />
          <RadioRow
            icon="bank-plus"
            title={t('returnForm.otherAccount')}
            subtitle={t('returnForm.otherAccountHint')}
            checked={typesAccount}
            onPress={() => setToOtherAccount(true)}
          />
        </>
      ) : (
        <Row
          icon="bank-outline"
          title={t('returnForm.account')}
          subtitle={t('returnForm.accountHint')}
        />
      )}
      {typesAccount && <BankAccountFields prefix="refundAccount." />}
    </Card>
  );
}
