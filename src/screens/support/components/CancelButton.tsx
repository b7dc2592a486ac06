import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ChatMessage} from '../../../../models/chat';
import {Button} from '../../../components';
import {useOnline} from '../../../context/ConnectivityContext';
import {useAttempt} from '../../../hooks/useAttempt';
import {useCancelOrderMutation} from '../../../services/ordersApi';

/** Shown for as long as the order that the assistant offered to cancel still can be. */
export function CancelButton({message}: {message: ChatMessage}): ReactElement | null {
  const {t} = useTranslation();
  const online = useOnline();
  const attempt = useAttempt();
  const [cancel] = useCancelOrderMutation();
  const order = message.orders.find(({id}) => id === message.confirmCancel?.orderId);
  if (!order?.actions.includes('cancel')) {
    return null;
  }
  const {id, code} = order;
  return (
    <Button
      small
      variant="dangerOutline"
      label={t('support.confirmCancel', {code})}
      disabled={!online}
      onPress={() => attempt(() => cancel({id}).unwrap(), t('orders.cancel.done', {code}))}
    />
  );
}
