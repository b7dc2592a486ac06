import {StackActions, useNavigation} from '@react-navigation/native';
import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Checkout} from '../../../../models/checkout';
import {TIME_TO_PAY} from '../../../../models/orderFlow';
import {later} from '../../../../models/time';
import {BottomBar, Button, EmptyState, ScrollBody, Stack} from '../../../components';
import {useOnline} from '../../../context/ConnectivityContext';
import {useOpenTab} from '../../../hooks/useOpenTab';
import {useRetryPaymentMutation} from '../../../services/checkoutApi';
import {failureText} from '../../../utils/failureText';
import {refusalOf} from '../../../utils/refusalOf';
import {PayByTransfer} from './PayByTransfer';

interface OutcomeProps extends ComponentProps<typeof EmptyState> {
  /** Buttons. */
  children: ReactNode;
  /** A button on a line of its own, above the others. */
  otherWay?: ReactNode;
}

/** Takes the place of the payment's page. */
export function Outcome({children, otherWay, ...state}: OutcomeProps): ReactElement {
  return (
    <>
      <ScrollBody bleed>
        <EmptyState {...state} />
      </ScrollBody>
      <BottomBar>
        <Stack fill gap={10}>
          {otherWay}
          <Stack row align="stretch" gap={10}>
            {children}
          </Stack>
        </Stack>
      </BottomBar>
    </>
  );
}

function SeeOrders({checkout}: {checkout: Checkout}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const [first, second] = checkout.orders;
  const open = (): void =>
    first && !second
      ? navigation.dispatch(StackActions.popTo('Order', {id: first.id}))
      : openTab('Orders', {tab: 'all'});
  return <Button fill variant="outline" label={t('pay.seeOrder')} onPress={open} />;
}

export function Failed({checkout}: {checkout: Checkout}): ReactElement {
  const {t} = useTranslation();
  const online = useOnline();
  const [retry, {error}] = useRetryPaymentMutation();
  const soldOut = refusalOf(error)?.code === 'out_of_stock';
  const reason = error ? failureText(error) : t('pay.failed.hint');
  return (
    <Outcome
      tone="danger"
      icon={soldOut ? 'package-variant-remove' : 'credit-card-remove-outline'}
      title={soldOut ? reason : t('pay.failed.title')}
      message={soldOut ? t('pay.soldOut') : reason}
      otherWay={!soldOut && <PayByTransfer checkoutId={checkout.checkoutId} />}>
      <SeeOrders checkout={checkout} />
      <Button
        fill
        label={t('common.retry')}
        disabled={!online}
        onPress={() => retry({checkoutId: checkout.checkoutId})}
      />
    </Outcome>
  );
}

export function Closed({checkout, now}: {checkout: Checkout; now: Date}): ReactElement {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const expired = checkout.orders.some(
    order => order.paymentStatus === 'unpaid' && now > later(order.createdAt, TIME_TO_PAY),
  );
  const state: Omit<OutcomeProps, 'children'> = checkout.awaitsStatement
    ? {
        tone: 'gold',
        icon: 'bank-outline',
        title: t('pay.awaitsStatement.title'),
        message: t('pay.awaitsStatement.hint'),
      }
    : {
        tone: 'danger',
        icon: expired ? 'timer-off-outline' : 'close-circle-outline',
        title: t(expired ? 'pay.expired' : 'pay.cancelled'),
        message: t('pay.sendNoMore'),
      };
  return (
    <Outcome {...state}>
      <SeeOrders checkout={checkout} />
      <Button fill label={t('checkout.placed.keepShopping')} onPress={() => openTab('Home')} />
    </Outcome>
  );
}
