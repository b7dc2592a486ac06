import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Order} from '../../../../models/orders';
import {Button} from '../../../components';
import {canReturn} from '../returnWindow';

export function ReturnButton({order, now}: {order: Order; now: Date}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return canReturn(order, now) ? (
    <Button
      fill
      variant="outline"
      label={t('returns.ask')}
      onPress={() => navigation.navigate('ReturnRequest', {orderId: order.id})}
    />
  ) : null;
}
