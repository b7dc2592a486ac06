import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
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
import {useToast} from '../../context/ToastContext';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {useBankAccountQuery} from '../../services/bankAccountApi';
import {FormSkeleton} from '../forms/FormSkeleton';
import {BankAccountForm} from './BankAccountForm';

export function BankAccountScreen({navigation}: ScreenProps<'BankAccount'>): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const query = useBankAccountQuery();
  const [changing, setChanging] = useState(false);

  function leave(): void {
    toast.success(t('bankAccount.saved'));
    navigation.goBack();
  }

  return (
    <AppScreen title={t('bankAccount.title')} savedAt={query.fulfilledTimeStamp}>
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {({account, heldUntil}) =>
          account && !changing ? (
            <>
              <ScrollBody onRefresh={query.refetch}>
                {heldUntil && (
                  <EventCard
                    icon="shield-lock-outline"
                    tone="gold"
                    title={t('bankAccount.heldUntil', {moment: formatMoment(heldUntil)})}
                    subtitle={t('bankAccount.heldHint')}
                  />
                )}
                <Card>
                  <Row
                    icon="bank-outline"
                    title={account.bankName}
                    subtitle={t('bankAccount.purpose')}
                  />
                  <Divider />
                  <KeyValue label={t('bankAccount.number')} value={account.number} />
                  <KeyValue label={t('bankAccount.holder')} value={account.holder} />
                </Card>
              </ScrollBody>
              <BottomBar>
                <Button
                  fill
                  variant="outline"
                  icon="pencil-outline"
                  label={t('bankAccount.change')}
                  onPress={() => setChanging(true)}
                />
              </BottomBar>
            </>
          ) : (
            <BankAccountForm account={account} onSaved={leave} />
          )
        }
      </QueryView>
    </AppScreen>
  );
}
