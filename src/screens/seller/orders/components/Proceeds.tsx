import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {earnedFrom} from '../../../../../models/earnings';
import {formatVnd} from '../../../../../models/money';
import type {OrderDetail} from '../../../../../models/orders';
import {Divider, KeyValue} from '../../../../components';
import {OrderTotals} from '../../../orders/components/OrderTotals';

export function Proceeds({order}: {order: OrderDetail}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'sellerOrders'});
  const earned = earnedFrom(order);
  const refunded = order.refundedVnd > 0;
  return (
    <OrderTotals order={order}>
      {(earned > 0 || refunded) && (
        <>
          <Divider />
          {refunded && <KeyValue label={t('refunded')} value={formatVnd(-order.refundedVnd)} />}
          <KeyValue strong tone="success" label={t('receives')} value={formatVnd(earned)} />
        </>
      )}
    </OrderTotals>
  );
}
