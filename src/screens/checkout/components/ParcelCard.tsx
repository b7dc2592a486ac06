import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {LONGEST_NOTE, type Quote} from '../../../../models/checkout';
import {formatVnd} from '../../../../models/money';
import {Button, Card, Divider, Field, KeyValue, Loading, Skeleton} from '../../../components';
import {refusalOf} from '../../../utils/refusalOf';
import {OrderLines} from '../../orders/components/OrderLines';
import type {CheckoutState} from '../useCheckout';
import type {Parcel} from '../useKnownParcels';

interface Props {
  parcel: Parcel;
  checkout: CheckoutState;
  note?: string;
  onNote: (note: string) => void;
}

export function ParcelCard({parcel, checkout, note = '', onNote}: Props): ReactElement {
  const {t} = useTranslation();
  const [writing, setWriting] = useState(false);
  const quoted = checkout.quote?.stores.find(({storeId}) => storeId === parcel.storeId);
  return (
    <Card label={parcel.storeName}>
      <OrderLines items={parcel.items} />
      <Divider />
      {quoted && <Shipping {...quoted} />}
      {!quoted && checkout.quoting && (
        <Loading>
          <Skeleton height={20} />
        </Loading>
      )}
      {writing || note ? (
        <Field
          autoFocus={writing}
          label={t('orders.note')}
          aria-label={t('checkout.noteFor', {store: parcel.storeName})}
          placeholder={t('checkout.noteHint')}
          enterKeyHint="done"
          maxLength={LONGEST_NOTE}
          readOnly={checkout.locked}
          error={refusalOf(checkout.attempt?.error)?.fields?.[`notes.${parcel.storeId}`]}
          value={note}
          onChangeText={onNote}
        />
      ) : (
        <Button
          small
          variant="link"
          icon="message-text-outline"
          label={t('checkout.addNote')}
          disabled={checkout.locked}
          style={styles.addNote}
          onPress={() => setWriting(true)}
        />
      )}
    </Card>
  );
}

function Shipping({
  deliveryDays: {least, most},
  shippingFee,
}: Quote['stores'][number]): ReactElement {
  const {t} = useTranslation();
  const days = least === most ? most : `${least}–${most}`;
  return (
    <KeyValue
      label={t('checkout.deliveryIn', {count: most, days})}
      value={formatVnd(shippingFee)}
    />
  );
}

const styles = StyleSheet.create({addNote: {alignSelf: 'flex-start', marginVertical: -10}});
