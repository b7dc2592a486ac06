import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '../../../../../models/orders';
import {Button} from '../../../../components';
import {useOnline} from '../../../../context/ConnectivityContext';
import {useToast} from '../../../../context/ToastContext';
import {useAcceptOrderMutation} from '../../../../services/sellerOrdersApi';
import {failureText} from '../../../../utils/failureText';

interface Props {
  order: Order;
  small?: boolean;
  onDecline: () => void;
}

/** A button for each thing that the server says the factory may do with an order. */
export function OrderActions({order: {id, code, actions}, small, onDecline}: Props): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const [acceptOrder] = useAcceptOrderMutation();
  const shared = {fill: true, small, disabled: !useOnline()};

  async function accept(): Promise<void> {
    const {error} = await acceptOrder({id});
    if (error) {
      toast.error(failureText(error));
    } else {
      toast.success(t('sellerOrders.accepted', {code}));
    }
  }

  return (
    <>
      {actions.includes('decline') && (
        <Button
          {...shared}
          variant="outline"
          label={t('sellerOrders.decline')}
          aria-label={`${t('sellerOrders.decline')} ${code}`}
          onPress={onDecline}
        />
      )}
      {actions.includes('accept') && (
        <Button
          {...shared}
          label={t('sellerOrders.accept')}
          aria-label={`${t('sellerOrders.accept')} ${code}`}
          onPress={accept}
        />
      )}
    </>
  );
}
