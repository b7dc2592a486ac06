import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type Address, formatPlace, MOST_ADDRESSES} from '../../../models/places';
import {BottomBar, Button, EmptyState, Notice, QueryView, ScrollBody} from '../../components';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {useAddressesQuery, useDeleteAddressMutation} from '../../services/placesApi';
import {DeleteSheet} from '../forms/DeleteSheet';
import {AddressCard} from './components/AddressCard';

export function AddressesScreen({navigation}: ScreenProps<'Addresses'>): ReactElement {
  const {t} = useTranslation();
  const addresses = useAddressesQuery({limit: MOST_ADDRESSES});
  const [deleteAddress] = useDeleteAddressMutation();
  const [deleting, setDeleting] = useState<Address>();
  const count = addresses.currentData?.items.length ?? 0;
  const full = count >= MOST_ADDRESSES;
  const add = {label: t('addresses.add'), onPress: () => navigation.navigate('AddressForm')};
  return (
    <AppScreen
      title={t('addresses.title')}
      savedAt={addresses.fulfilledTimeStamp}
      footer={
        count > 0 && (
          <BottomBar>
            <Button fill icon="plus" disabled={full} {...add} />
          </BottomBar>
        )
      }>
      <QueryView query={addresses}>
        {({items}) => (
          <ScrollBody onRefresh={addresses.refetch}>
            {full && (
              <Notice
                icon="information-outline"
                text={t('addresses.full', {most: MOST_ADDRESSES})}
              />
            )}
            {items.map(address => (
              <AddressCard
                key={address.id}
                address={address}
                onEdit={() => navigation.navigate('AddressForm', {id: address.id})}
                onDelete={() => setDeleting(address)}
              />
            ))}
            {count === 0 && (
              <EmptyState
                icon="map-marker-plus-outline"
                title={t('addresses.none')}
                message={t('addresses.noneHint')}
                action={add}
              />
            )}
          </ScrollBody>
        )}
      </QueryView>
      {deleting && (
        <DeleteSheet
          title={t('addresses.deleteTitle')}
          message={t('addresses.deleteMessage', {place: formatPlace(deleting)})}
          done={t('addresses.deleted')}
          onDelete={() => deleteAddress({id: deleting.id})}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </AppScreen>
  );
}
