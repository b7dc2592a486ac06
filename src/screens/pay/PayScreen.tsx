import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Checkout} from '../../../models/checkout';
import {awaitsPayment, isOverdue} from '../../../models/orderFlow';
import {SECOND} from '../../../models/time';
import {QueryView, Stack} from '../../components';
import {useOnline} from '../../context/ConnectivityContext';
import {useServices} from '../../context/ServicesContext';
import {useServerNow} from '../../hooks/useServerNow';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {useCheckoutQuery} from '../../services/checkoutApi';
import {layout} from '../../utils/theme';
import {CountdownCard} from './components/Countdown';
import {Closed, Failed} from './components/Outcomes';
import {Paying} from './components/Paying';

// The socket brings the outcome at once. This is for a network that lets no socket through.
const ASK_EVERY = 10 * SECOND;

function isSettled({orders}: Checkout): boolean {
  return orders.some(order => order.status !== 'cancelled' && !awaitsPayment(order));
}

/** Only the server's word on the checkout moves this screen on, never anything that a page does. */
export function PayScreen({route, navigation}: ScreenProps<'Pay'>): ReactElement {
  const {t} = useTranslation();
  const {checkoutId} = route.params;
  const focused = useIsFocused();
  const online = useOnline();
  const query = useCheckoutQuery(
    {id: checkoutId},
    {pollingInterval: focused && online ? ASK_EVERY : 0},
  );
  const now = useServerNow(query, useServices().backgroundTicker);
  const method = query.currentData?.orders[0]?.paymentMethod;
  const settled = query.currentData && isSettled(query.currentData);

  useEffect(() => {
    if (settled && focused) {
      navigation.replace('OrderPlaced', {checkoutId});
    }
  }, [checkoutId, focused, navigation, settled]);

  function show(checkout: Checkout): ReactElement {
    const {payBy, paymentFailed, dueVnd} = checkout;
    if (!payBy || isOverdue({deadline: payBy}, now)) {
      return <Closed checkout={checkout} now={now} />;
    }
    return (
      <>
        <Stack style={styles.margins}>
          <CountdownCard deadline={payBy} now={now} checkout={checkout} />
        </Stack>
        {paymentFailed ? (
          <Failed checkout={checkout} />
        ) : (
          <Paying key={`${method} ${dueVnd}`} checkoutId={checkoutId} onReturn={query.refetch} />
        )}
      </>
    );
  }

  return (
    <AppScreen title={t(method ? `orders.method.${method}` : 'orders.payment')}>
      <QueryView query={query}>{checkout => !settled && show(checkout)}</QueryView>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  margins: {paddingHorizontal: layout.gutter, paddingTop: layout.gutter},
});
