import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Payment} from '../../../../models/payments';
import {EmptyState, ScrollBody, Stack} from '../../../components';
import {useOnline} from '../../../context/ConnectivityContext';
import {useTheme} from '../../../context/ThemeContext';
import {useStartPaymentMutation} from '../../../services/checkoutApi';
import {refusalOf} from '../../../utils/refusalOf';
import {PageSkeleton, PageUnavailable, PaymentPage} from './PaymentPage';

interface Props {
  checkoutId: string;
  onReturn: () => void;
}

/** Gets the page that pays what is due, in the app's theme and language, and shows it. */
export function Paying({checkoutId, onReturn}: Props): ReactElement {
  const {t, i18n} = useTranslation();
  const online = useOnline();
  const theme = useTheme().dark ? 'dark' : 'light';
  const [start, {data, error}] = useStartPaymentMutation();
  // Kept while asking again, and while offline, so that nothing typed in a gateway's page is lost.
  const [payment, setPayment] = useState<Payment>();
  if (data && data !== payment) {
    setPayment(data);
  }

  // Asking again on reconnecting would count as a retry, had the payment failed meanwhile.
  const ready = online || payment !== undefined;
  useEffect(() => {
    if (ready) {
      void start({checkoutId, theme});
    }
  }, [checkoutId, i18n.language, ready, start, theme]);

  const meanwhile = error ? (
    <PageUnavailable
      checkoutId={checkoutId}
      reason={refusalOf(error)?.message}
      onRetry={() => start({checkoutId, theme})}
    />
  ) : (
    <PageSkeleton />
  );
  return (
    <>
      <Stack fill gap={0} style={!online && styles.hidden}>
        {payment ? (
          <PaymentPage key={payment.url} payment={payment} onReturn={onReturn} />
        ) : (
          meanwhile
        )}
      </Stack>
      {!online && (
        <ScrollBody bleed>
          <EmptyState
            icon="wifi-off"
            title={t('pay.offline.title')}
            message={t('pay.offline.hint')}
          />
        </ScrollBody>
      )}
    </>
  );
}

const styles = StyleSheet.create({hidden: {display: 'none'}});
