import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MOST_ADDRESSES} from '../../../models/places';
import {EmptyState, QueryView} from '../../components';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {useAddressesQuery} from '../../services/placesApi';
import {FormSkeleton} from '../forms/FormSkeleton';
import {AddressForm} from './components/AddressForm';

export function AddressFormScreen({route, navigation}: ScreenProps<'AddressForm'>): ReactElement {
  const {t} = useTranslation();
  const addresses = useAddressesQuery({limit: MOST_ADDRESSES});
  const id = route.params?.id;

  if (!id) {
    return (
      <AppScreen title={t('addresses.new')}>
        <AddressForm staysDefault={addresses.data?.items.length === 0} />
      </AppScreen>
    );
  }
  return (
    <AppScreen title={t('addresses.edit')}>
      <QueryView query={addresses} skeleton={<FormSkeleton />}>
        {({items}) => {
          const address = items.find(item => item.id === id);
          return address ? (
            <AddressForm address={address} staysDefault={address.isDefault} />
          ) : (
            <EmptyState
              icon="map-marker-off-outline"
              title={t('addresses.gone')}
              action={{label: t('common.back'), onPress: navigation.goBack}}
            />
          );
        }}
      </QueryView>
    </AppScreen>
  );
}
