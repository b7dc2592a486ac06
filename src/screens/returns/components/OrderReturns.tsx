import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatVnd} from '../../../../models/money';
import type {Side} from '../../../../models/orderFlow';
import type {OrderDetail} from '../../../../models/orders';
import {formatDate} from '../../../../models/time';
import {Card, Row} from '../../../components';
import {describeWindow} from '../returnWindow';
import {stageLooks} from './ReturnStatus';

interface Props {
  order: OrderDetail;
  side: Side;
  /** Given to show the time left for asking. */
  now?: Date;
}

/** A delivered order's return window, and a link to each of its returns. */
export function OrderReturns({order, side, now}: Props): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasUnclaimed = order.deliveredAt && order.items.some(line => line.claimedQty < line.qty);
  const timeToAsk = now && hasUnclaimed ? describeWindow(t, order, now) : undefined;
  return timeToAsk || order.returns.length > 0 ? (
    <Card>
      {timeToAsk && <Row {...timeToAsk} tone={timeToAsk.share === undefined ? 'muted' : 'gold'} />}
      {order.returns.map(({id, stage, refundVnd, createdAt}) => (
        <Row
          key={id}
          {...stageLooks[stage]}
          title={t('returns.askedOn', {date: formatDate(createdAt)})}
          subtitle={`${t(`returns.stage.${stage}`)} · ${formatVnd(refundVnd)}`}
          onPress={() => navigation.navigate(side === 'buyer' ? 'Return' : 'SellerReturn', {id})}
        />
      ))}
    </Card>
  ) : null;
}
