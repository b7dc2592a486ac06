import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Address} from '../../../../models/places';
import {Button, Card, EventCard, RadioRow, Row, Sheet, Stack} from '../../../components';
import {placeTexts} from '../../orders/components/Delivery';

export function AddressCard({
  address,
  onPress,
}: {
  address?: Address;
  onPress?: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return address ? (
    <Card label={t('orders.deliverTo')}>
      <Row icon="map-marker-outline" {...placeTexts(address)} onPress={onPress} />
    </Card>
  ) : (
    <EventCard
      icon="map-marker-plus-outline"
      title={t('checkout.addAddress')}
      subtitle={t('checkout.addAddressHint')}
      onPress={() => navigation.navigate('AddressForm')}
    />
  );
}

interface SheetProps {
  visible: boolean;
  addresses?: Address[];
  value?: string;
  onChange: (addressId: string) => void;
  onClose: () => void;
}

export function AddressSheet({
  visible,
  addresses,
  value,
  onChange,
  onClose,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  function add(): void {
    onClose();
    navigation.navigate('AddressForm');
  }

  return (
    <Sheet
      picker
      visible={visible}
      title={t('orders.deliverTo')}
      onClose={onClose}
      footer={
        <Button fill variant="outline" icon="plus" label={t('checkout.addAddress')} onPress={add} />
      }>
      <Stack role="radiogroup" aria-label={t('orders.deliverTo')}>
        {addresses?.map(address => (
          <RadioRow
            key={address.id}
            {...placeTexts(address)}
            checked={address.id === value}
            onPress={() => {
              onChange(address.id);
              onClose();
            }}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
