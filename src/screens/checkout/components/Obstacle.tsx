import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Line} from '../../../../models/cart';
import {type Action, Button, EventCard, Notice, Stack, Text} from '../../../components';
import {useOnline} from '../../../context/ConnectivityContext';
import {useOpenTab} from '../../../hooks/useOpenTab';
import {failureText} from '../../../utils/failureText';
import {refusalOf} from '../../../utils/refusalOf';
import {nameOf} from '../../orders/components/OrderLines';
import type {CheckoutState} from '../useCheckout';
import type {Parcel} from '../useKnownParcels';
import {PriceChanges} from './PriceChanges';

interface Props {
  checkout: CheckoutState;
  /** In the order that they were sent, which is how a refusal refers to them. */
  lines: Line[];
  parcels: Parcel[];
  onChangeAddress: () => void;
}

/** What stands between the buyer and their order, and the way past it. */
export function Obstacle(props: Props): ReactElement | null {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const online = useOnline();
  const {attempt, quote, quoteError} = props.checkout;
  const error = quoteError ?? attempt?.error;

  if (attempt?.state === 'unanswered') {
    return (
      <Stack role="alert">
        <EventCard
          icon="cloud-question-outline"
          tone="gold"
          title={t('checkout.unanswered.title')}
          subtitle={failureText(error)}>
          <Text>{t('checkout.unanswered.hint')}</Text>
          <Button
            small
            variant="outline"
            label={t('checkout.myOrders')}
            onPress={() => openTab('Orders', {tab: 'all'})}
          />
        </EventCard>
      </Stack>
    );
  }
  if (!online) {
    return <Notice icon="cloud-off-outline" text={t('checkout.offline')} />;
  }
  return error ? (
    <Stack role="alert">
      {attempt && refusalOf(error)?.code === 'total_changed' ? (
        <PriceChanges before={attempt.quote} after={quote} />
      ) : (
        <Blocked {...props} error={error} />
      )}
    </Stack>
  ) : null;
}

function Blocked({
  error,
  checkout,
  lines,
  parcels,
  onChangeAddress,
}: Props & {error: unknown}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const refusal = refusalOf(error);
  const wrongLines = parcels
    .flatMap(parcel => parcel.items)
    .flatMap(item => {
      const index = lines.findIndex(line => line.variantId === item.variantId);
      const problem = refusal?.fields?.[`items.${index}.qty`];
      return problem ? {item, problem} : [];
    });
  const change: Action =
    refusal?.code === 'shipping_unavailable' || refusal?.fields?.addressId
      ? {label: t('checkout.changeAddress'), onPress: onChangeAddress}
      : {label: t('checkout.changeItems'), onPress: () => navigation.goBack()};
  return (
    <EventCard icon="alert-circle-outline" tone="danger" title={failureText(error)}>
      {wrongLines.map(({item, problem}) => (
        <Stack key={item.variantId} gap={0}>
          <Text variant="chip">{nameOf(item)}</Text>
          <Text variant="chip" tone="danger">
            {problem}
          </Text>
        </Stack>
      ))}
      {checkout.quoteError ? (
        <Stack row gap={8} align="stretch">
          <Button
            small
            fill
            variant="outline"
            label={t('common.retry')}
            onPress={checkout.requote}
          />
          {refusal && <Button small fill {...change} />}
        </Stack>
      ) : null}
    </EventCard>
  );
}
