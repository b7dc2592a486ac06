import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatPhone} from '../../../../models/fields';
import type {Order} from '../../../../models/orders';
import {formatPlace, type Place} from '../../../../models/places';
import {Card, Row} from '../../../components';

export function placeTexts(place: Place): {title: string; subtitle: string} {
  const lines = [place.phone && formatPhone(place.phone), formatPlace(place)];
  return {title: place.recipient, subtitle: lines.filter(Boolean).join('\n')};
}

/** Where an order goes, and the buyer's note. */
export function Delivery({order}: {order: Order}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card label={t('orders.deliverTo')}>
      <Row
        icon="map-marker-outline"
        {...placeTexts(order.address)}
        {...(!order.address.phone && {title: t('security.deletedBuyer')})}
      />
      {order.note ? (
        <Row
          icon="message-text-outline"
          tone="gold"
          title={t('orders.note')}
          subtitle={order.note}
        />
      ) : null}
    </Card>
  );
}
