import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {type Address, addressInputSchema} from '../../../../models/places';
import {Button, Card, SwitchRow} from '../../../components';
import {useToast} from '../../../context/ToastContext';
import {useApiForm} from '../../../hooks/useApiForm';
import {useUser} from '../../../hooks/useStore';
import {useAddAddressMutation, useEditAddressMutation} from '../../../services/placesApi';
import {FormBody} from '../../forms/FormBody';
import {PlaceFields, placeValues} from './PlaceFields';

interface Props {
  address?: Address;
  /** One address is always the default, so only choosing another can change that. */
  staysDefault: boolean;
}

export function AddressForm({address, staysDefault}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [add] = useAddAddressMutation();
  const [edit] = useEditAddressMutation();
  const form = useApiForm({
    schema: addressInputSchema,
    defaultValues: {...placeValues(address, useUser()), isDefault: false},
    save: values => (address ? edit({id: address.id, ...values}) : add(values)).unwrap(),
    onSaved({id}) {
      toast.success(t('addresses.saved'));
      if (navigation.getState()?.routes.at(-2)?.name === 'Checkout') {
        navigation.dispatch(StackActions.popTo('Checkout', {addressId: id}, {merge: true}));
      } else {
        navigation.goBack();
      }
    },
  });
  return (
    <FormBody
      form={form}
      buttons={<Button fill label={t('addresses.save')} onPress={form.submit} />}>
      <PlaceFields saved={address} recipientLabel={t('addresses.recipient')} />
      <Card>
        <Controller
          control={form.control}
          name="isDefault"
          render={({field}) => (
            <SwitchRow
              title={t('addresses.makeDefault')}
              subtitle={t(staysDefault ? 'addresses.staysDefault' : 'addresses.defaultHint')}
              checked={staysDefault || !!field.value}
              disabled={staysDefault}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
    </FormBody>
  );
}
