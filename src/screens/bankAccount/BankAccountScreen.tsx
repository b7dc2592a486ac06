import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {MyBankAccount} from '../../../models/bankAccounts';
import {formatMoment} from '../../../models/time';
import {
  BottomBar,
  Button,
  Card,
  Divider,
  EventCard,
  KeyValue,
  QueryView,
  Row,
  ScrollBody,
} from '../../components';
import {AppScreen} from '../../navigations/AppScreen';
import {useBankAccountQuery} from '../../services/bankAccountApi';
import {FormSkeleton} from '../forms/FormSkeleton';
import {BankAccountForm} from './BankAccountForm';

export function BankAccountScreen(): ReactElement {
  const {t} = useTranslation();
  const query = useBankAccountQuery();
  return (
    <AppScreen title={t('bankAccount.title')} savedAt={query.fulfilledTimeStamp}>
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {mine => <Account {...mine} />}
      </QueryView>
    </AppScreen>
  );
}

function Account({account, heldUntil}: MyBankAccount): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'bankAccount'});
  const [editing, setEditing] = useState(!account);
  if (editing || !account) {
    return <BankAccountForm account={account} />;
  }
  return (
    <>
      <ScrollBody>
        {heldUntil && (
          <EventCard
            icon="shield-lock-outline"
            tone="gold"
            title={t('heldUntil', {moment: formatMoment(heldUntil)})}
            subtitle={t('heldHint')}
          />
        )}
        <Card>
          <Row icon="bank-outline" title={account.bankName} subtitle={t('purpose')} />
          <Divider />
          <KeyValue label={t('number')} value={account.number} />
          <KeyValue label={t('holder')} value={account.holder} />
        </Card>
      </ScrollBody>
      <BottomBar>
        <Button
          fill
          variant="outline"
          icon="pencil-outline"
          label={t('change')}
          onPress={() => setEditing(true)}
        />
      </BottomBar>
    </>
  );
}
