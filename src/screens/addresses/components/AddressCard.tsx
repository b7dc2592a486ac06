import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Address} from '../../../../models/places';
import {Badge, Button, Card, Divider, Row, Stack} from '../../../components';
import {placeTexts} from '../../orders/components/Delivery';

interface Props {
  address: Address;
  onEdit: () => void;
  onDelete: () => void;
}

export function AddressCard({address, onEdit, onDelete}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      <Row icon="map-marker-outline" {...placeTexts(address)} />
      <Divider />
      <Stack row gap={8}>
        <Stack fill>
          {address.isDefault && <Badge tone="success" label={t('addresses.default')} />}
        </Stack>
        <Button
          small
          variant="dangerOutline"
          label={t('common.delete')}
          aria-label={`${t('common.delete')} ${address.line}`}
          onPress={onDelete}
        />
        <Button
          small
          variant="outline"
          icon="pencil-outline"
          label={t('common.edit')}
          aria-label={`${t('common.edit')} ${address.line}`}
          onPress={onEdit}
        />
      </Stack>
    </Card>
  );
}
