import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CardSkeleton, QueryView, Row, Sheet, Text} from '../../../components';
import {useAttempt} from '../../../hooks/useAttempt';
import {usePaymentMethodsQuery} from '../../../services/checkoutApi';
import {usePreferPaymentMutation} from '../../../services/preferencesApi';
import {PaymentMethods} from '../../checkout/components/PaymentMethods';

/** The server lists the preferred method first. */
export function PaymentPreference(): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const query = usePaymentMethodsQuery();
  const [prefer, saving] = usePreferPaymentMutation();
  const [choosing, setChoosing] = useState(false);
  const close = (): void => setChoosing(false);
  const first = query.data?.methods[0];
  return (
    <>
      <Row
        icon="credit-card-check-outline"
        title={t('profile.payment')}
        subtitle={first && t(`orders.method.${first}`)}
        onPress={() => setChoosing(true)}
      />
      <Sheet visible={choosing} title={t('profile.payment')} onClose={close}>
        <Text tone="muted">{t('profile.paymentHint')}</Text>
        <QueryView query={query} skeleton={<CardSkeleton />}>
          {choices => (
            <PaymentMethods
              {...choices}
              value={saving.isLoading ? saving.originalArgs?.paymentMethod : first}
              disabled={saving.isLoading}
              onChange={paymentMethod =>
                attempt(() => prefer({paymentMethod}).unwrap().then(close))
              }
            />
          )}
        </QueryView>
      </Sheet>
    </>
  );
}
