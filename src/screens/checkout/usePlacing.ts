import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {NewCheckout, Quote} from '../../../models/checkout';
import {useToast} from '../../context/ToastContext';
import {useAppDispatch} from '../../hooks/useStore';
import {checkoutApi, usePlaceOrderMutation} from '../../services/checkoutApi';
import {refusalOf} from '../../utils/refusalOf';

export interface Attempt {
  /** `unanswered` means that the order may or may not exist. */
  state: 'sending' | 'unanswered' | 'refused' | 'placed';
  order: NewCheckout;
  /** What the buyer saw when they pressed the button. */
  quote: Quote;
  error?: unknown;
  checkoutId?: string;
}

interface Placing {
  attempt?: Attempt;
  send: (order: NewCheckout, quote: Quote) => Promise<void>;
}

export function usePlacing(): Placing {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [placeOrder] = usePlaceOrderMutation();
  const [attempt, setAttempt] = useState<Attempt>();

  async function send(order: NewCheckout, quote: Quote): Promise<void> {
    const repeated = attempt?.state === 'unanswered';
    setAttempt(repeated ? attempt : {state: 'sending', order, quote});
    const {data: placed, error} = await placeOrder(order);
    if (placed) {
      const {checkoutId} = placed;
      // The confirmation must not depend on a second answer getting through.
      dispatch(
        checkoutApi.util.upsertQueryEntries([
          {endpointName: 'checkout', arg: {id: checkoutId}, value: placed},
        ]),
      );
      setAttempt({state: 'placed', order, quote, checkoutId});
    } else {
      const refusal = refusalOf(error);
      // Being told to slow down says nothing of the first attempt.
      const settled = refusal && !(repeated && refusal.code === 'too_many_requests');
      setAttempt({state: settled ? 'refused' : 'unanswered', order, quote, error});
    }
    // A buyer who left without waiting still hears how it went.
    if (!navigation.isFocused()) {
      toast[placed ? 'success' : 'error'](
        placed
          ? t('checkout.placed.title')
          : (refusalOf(error)?.message ?? t('checkout.unanswered.title')),
      );
    }
  }

  return {attempt, send};
}
