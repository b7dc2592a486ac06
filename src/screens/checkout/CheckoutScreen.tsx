import {type ReactElement, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {formatVnd} from '../../../models/money';
import type {PaymentMethod} from '../../../models/orderFlow';
import {MOST_ADDRESSES} from '../../../models/places';
import {Button, CardSkeleton, ScrollBody, TotalBar} from '../../components';
import {AppScreen} from '../../navigations/AppScreen';
import {LeaveGuard} from '../../navigations/LeaveGuard';
import type {ScreenProps} from '../../navigations/routes';
import {usePaymentMethodsQuery} from '../../services/checkoutApi';
import {useAddressesQuery} from '../../services/placesApi';
import {OrderTotals} from '../orders/components/OrderTotals';
import {BrowseInstead} from '../product/components/BrowseInstead';
import {AddressCard, AddressSheet} from './components/Address';
import {Awaited} from './components/Awaited';
import {EarlierOrder} from './components/EarlierOrder';
import {Obstacle} from './components/Obstacle';
import {ParcelCard} from './components/ParcelCard';
import {PaymentMethods} from './components/PaymentMethods';
import {useCheckout} from './useCheckout';
import {useKnownParcels} from './useKnownParcels';

export function CheckoutScreen(props: ScreenProps<'Checkout'>): ReactElement {
  const {t} = useTranslation();
  return props.route.params.lines.length > 0 ? (
    <CheckoutForm {...props} />
  ) : (
    <AppScreen title={t('checkout.title')}>
      <BrowseInstead icon="cart-outline" title={t('checkout.nothing')} />
    </AppScreen>
  );
}

function CheckoutForm({route, navigation}: ScreenProps<'Checkout'>): ReactElement {
  const {t} = useTranslation();
  const {lines, buyNow = false, addressId} = route.params;
  const body = useRef<ScrollView>(null);
  const [notes, setNotes] = useState<Record<string, string>>({});
  const [pickedMethod, setPickedMethod] = useState<PaymentMethod>();
  const [pickingAddress, setPickingAddress] = useState(false);

  const addressQuery = useAddressesQuery({limit: MOST_ADDRESSES});
  const addresses = addressQuery.data?.items;
  const picked = addresses?.find(({id}) => id === addressId);
  // An address that was just added is not in the list yet, and the default must not stand in.
  const addressAwaited =
    !addresses || (!!addressId && !picked && addressQuery.status !== 'fulfilled');
  const address = addressAwaited ? undefined : (picked ?? addresses[0]);

  const methodQuery = usePaymentMethodsQuery();
  const methods = methodQuery.data?.methods;
  const refetchChoices = (): unknown =>
    Promise.all([addressQuery.refetch(), methodQuery.refetch()]);
  const paymentMethod = methods?.find(method => method === pickedMethod) ?? methods?.[0];

  const checkout = useCheckout(
    address && paymentMethod && {addressId: address.id, items: lines, paymentMethod},
    {notes, buyNow},
  );
  const {quote, attempt, locked, place} = checkout;
  const known = useKnownParcels(lines, buyNow);
  const parcels = (quote ?? attempt?.quote)?.stores ?? known;
  const failure = checkout.quoteError ?? attempt?.error;
  const checkoutId = attempt?.checkoutId;
  const nextScreen = attempt?.order.paymentMethod === 'cod' ? 'OrderPlaced' : 'Pay';

  useEffect(() => {
    if (failure) {
      body.current?.scrollTo({y: 0});
    }
  }, [failure]);

  useEffect(() => {
    if (checkoutId) {
      navigation.replace(nextScreen, {checkoutId});
    }
  }, [checkoutId, navigation, nextScreen]);

  return (
    <AppScreen
      title={t('checkout.title')}
      footer={
        <TotalBar label={t('orders.total')} total={quote ? formatVnd(quote.total) : '—'}>
          <Button
            label={t(attempt?.state === 'unanswered' ? 'common.retry' : 'checkout.place')}
            disabled={!place}
            onPress={() => place?.()}
          />
        </TotalBar>
      }>
      <ScrollBody ref={body} onRefresh={() => Promise.all([refetchChoices(), checkout.requote()])}>
        <Obstacle
          checkout={checkout}
          lines={lines}
          parcels={parcels}
          onChangeAddress={() => setPickingAddress(true)}
        />
        {!locked && <EarlierOrder lines={lines} />}
        {addressAwaited ? (
          <Awaited query={{...addressQuery, refetch: refetchChoices}} />
        ) : (
          <AddressCard
            address={address}
            onPress={locked ? undefined : () => setPickingAddress(true)}
          />
        )}
        {parcels.map(parcel => (
          <ParcelCard
            key={parcel.storeId}
            parcel={parcel}
            checkout={checkout}
            note={notes[parcel.storeId]}
            onNote={note => setNotes({...notes, [parcel.storeId]: note})}
          />
        ))}
        {parcels.length === 0 && checkout.quoting && <CardSkeleton />}
        {methods ? (
          <PaymentMethods
            methods={methods}
            paused={methodQuery.data?.paused}
            value={paymentMethod}
            disabled={locked}
            onChange={setPickedMethod}
          />
        ) : (
          // One failure is enough to show, and its retry asks for both.
          !(addressAwaited && addressQuery.isError) && <Awaited query={methodQuery} />
        )}
        {quote && <OrderTotals order={quote} />}
      </ScrollBody>
      <AddressSheet
        visible={pickingAddress}
        addresses={addresses}
        value={address?.id}
        onChange={id => navigation.setParams({addressId: id})}
        onClose={() => setPickingAddress(false)}
      />
      <LeaveGuard when={!locked && Object.values(notes).some(Boolean)} />
    </AppScreen>
  );
}
