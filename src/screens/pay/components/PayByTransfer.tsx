import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {useOnline} from '../../../context/ConnectivityContext';
import {useToast} from '../../../context/ToastContext';
import {
  useCheckoutQuery,
  usePaymentMethodsQuery,
  useRetryPaymentMutation,
} from '../../../services/checkoutApi';
import {failureText} from '../../../utils/failureText';

/** The way on for a buyer whose wallet cannot pay, while transfers are on offer. */
export function PayByTransfer({checkoutId}: {checkoutId: string}): ReactElement | null {
  const {t} = useTranslation();
  const online = useOnline();
  const toast = useToast();
  const [start] = useRetryPaymentMutation();
  const byWallet = useCheckoutQuery({id: checkoutId}).data?.orders[0]?.paymentMethod === 'ewallet';
  const offered = usePaymentMethodsQuery(undefined, {skip: !byWallet}).data?.methods;
  if (!byWallet || !offered?.includes('bank')) {
    return null;
  }

  async function switchToBank(): Promise<void> {
    const {error} = await start({checkoutId, paymentMethod: 'bank'});
    if (error) {
      toast.error(failureText(error));
    }
  }
  return (
    <Button
      variant="outline"
      icon="bank-outline"
      label={t('pay.byTransfer')}
      disabled={!online}
      onPress={switchToBank}
    />
  );
}
